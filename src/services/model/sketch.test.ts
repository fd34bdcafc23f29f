import fc from 'fast-check';
import {
  buildHelixRows,
  buildModel,
  buildSource,
  DIPOLE_ROW,
} from '../../../test/support/editorModels';
import { createSketch, decodeSketch } from './sketch';

const drawRows = (rows, options) => decodeSketch(createSketch(buildModel(rows, options)));

test('an upright square in a diagonal plane is drawn face on', () => {
  const { width, height } = drawRows([
    [0, 0, 0, 3, 4, 0],
    [3, 4, 0, 3, 4, 5],
    [3, 4, 5, 0, 0, 5],
    [0, 0, 5, 0, 0, 0],
  ]);
  expect(width).toBe(height);
});

test('a centre source is drawn at the middle of its wire', () => {
  const { width, height, sources } = drawRows([DIPOLE_ROW], { sources: [buildSource(0)] });
  expect(Math.hypot(sources[0].x - width / 2, sources[0].y - height / 2)).toBeLessThan(1);
});

test('parallel elements along X get a boom', () => {
  expect(drawRows([DIPOLE_ROW, [3, -5, 0, 3, 5, 0]]).supports).toHaveLength(1);
});

test('two stacked beams get no boom', () => {
  const rows = [0, 8].flatMap(z => [0, 3].map(x => [x, -5, z, x, 5, z]));
  expect(drawRows(rows).supports).toEqual([]);
});

test('upright wires 1% of their length apart are drawn visibly apart', () => {
  const { width, height } = drawRows([
    [0, 0, 0, 0, 0, 1],
    [0, 0.01, 0, 0, 0.01, 0.3],
  ]);
  expect(width / height).toBeGreaterThan(0.1);
});

test('a model without wires has an empty drawing', () => {
  expect(drawRows([], { sources: [buildSource(0)] })).toMatchObject({ wires: [], sources: [] });
});

test('the sketch of a 2000-wire helix is under 500 bytes as JSON', () => {
  expect(JSON.stringify(createSketch(buildModel(buildHelixRows(2000)))).length).toBeLessThan(500);
});

test('the sketch of any model is under 500 valid characters', () => {
  const row = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 6, maxLength: 6 });
  const property = fc.property(fc.array(row, { maxLength: 300, size: 'max' }), rows => {
    const sources = rows.map((_, wireIndex) => buildSource(wireIndex));
    expect(createSketch(buildModel(rows, { sources, loads: sources }))).toMatch(
      /^[0-9a-z |]{2,497}$/,
    );
  });
  fc.assert(property, { numRuns: 25 });
});

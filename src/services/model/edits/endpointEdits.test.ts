import { buildModel, LOOP_ROWS } from '../../../../test/support/editorModels';
import { findLinkedEnds, joinEnds, moveWire } from './endpointEdits';
import { duplicateWire } from './wireEdits';

const LOOP = buildModel(LOOP_ROWS);
const [BOTTOM_WIRE] = LOOP.geometry.wires;

test('a linked end follows the end that moves', () => {
  const moved = moveWire(
    LOOP,
    0,
    { ...BOTTOM_WIRE, y2: 6 },
    findLinkedEnds(LOOP.geometry.wires, 0),
  );
  expect(moved.geometry.wires[1]).toMatchObject({ y1: 6, y2: 5 });
});

test('a linked end that has been separated no longer follows', () => {
  const separated = moveWire(LOOP, 0, { ...BOTTOM_WIRE, y2: 4 }, []);
  const moved = moveWire(
    separated,
    0,
    { ...BOTTOM_WIRE, y2: 3 },
    findLinkedEnds(LOOP.geometry.wires, 0),
  );
  expect(moved.geometry.wires[1].y1).toBe(5);
});

test('a duplicate has no linked ends', () => {
  expect(findLinkedEnds(duplicateWire(LOOP, 0).geometry.wires, 4)).toEqual([]);
});

test('joining moves every end of the junction', () => {
  const model = buildModel([...LOOP_ROWS, [0, 5.001, 0, 3, 5, 0]]);
  const { wires } = joinEnds(model, { wireIndex: 0, end: 2 }, { wireIndex: 4, end: 1 }).geometry;
  expect([wires[0].y2, wires[1].y1]).toEqual([5.001, 5.001]);
});

test('joining does not lift a grounded end', () => {
  const model = buildModel(
    [
      [0, 0, 0, 0, 0, 5],
      [0, 0, 0.001, 3, 0, 5],
    ],
    { groundType: 'perfect' },
  );
  const { wires } = joinEnds(model, { wireIndex: 0, end: 1 }, { wireIndex: 1, end: 1 }).geometry;
  expect(wires.map(({ z1 }) => z1)).toEqual([0, 0]);
});

import fc from 'fast-check';
import {
  buildCoil,
  buildModel,
  buildSource,
  DIPOLE_ROW,
  LOOP_ROWS,
  STEPPED_DIPOLE_ROW,
} from '../../../../test/support/editorModels';
import { findElements } from '../connectivity';
import { getWireSections } from '../taperSections';
import { computeDistance } from '../vector';
import { getPointOnWire } from '../wireGeometry';
import { updateEnvironment } from './itemEdits';
import { joinEndToWire, splitWire } from './splitWire';

function listPoints({ geometry: { wires, sources, loads } }) {
  return [...sources, ...loads].map(({ wireIndex, positionPct }) =>
    getPointOnWire(wires[wireIndex], positionPct),
  );
}

test('a source at 33% stays at its point when the frequency doubles and the wire is split', () => {
  const model = updateEnvironment(buildModel([DIPOLE_ROW], { sources: [buildSource(0, 33)] }), {
    frequencyMHz: 28.4,
  });
  expect(listPoints(splitWire(model, { wireIndex: 0, positionPct: 50 }))[0].y).toBeCloseTo(
    -1.7,
    12,
  );
});

test('sources and loads stay at their points wherever any wire is split', () => {
  const createPositionArbitrary = (min, max) => fc.tuple(fc.nat(3), fc.integer({ min, max }));
  fc.assert(
    fc.property(
      createPositionArbitrary(0, 100),
      createPositionArbitrary(0, 100),
      createPositionArbitrary(1, 99),
      (source, load, [wireIndex, positionPct]) => {
        const model = buildModel(LOOP_ROWS, {
          sources: [buildSource(...source)],
          loads: [buildCoil(...load)],
        });
        const points = listPoints(splitWire(model, { wireIndex, positionPct }));
        return listPoints(model).every(
          (point, index) => computeDistance(point, points[index]) < 1e-12,
        );
      },
    ),
  );
});

test('both parts run in the direction of the wire, which keeps the polarity of a source', () => {
  const { wires } = splitWire(buildModel([DIPOLE_ROW]), { wireIndex: 0, positionPct: 25 }).geometry;
  expect(wires).toMatchObject([
    { y1: -5, y2: -2.5 },
    { y1: -2.5, y2: 5 },
  ]);
});

test.each([
  ['share a count that has a pulse at the split', DIPOLE_ROW, 20, [6, 14]],
  ['get no longer segments than a fixed count gave', DIPOLE_ROW, 21, [7, 15]],
  ['keep the count per section of stepped tubing', STEPPED_DIPOLE_ROW, 4, [4, 4]],
  ['are tapered at both ends when the wire was tapered at one', DIPOLE_ROW, -2, [-1, -1]],
])('the parts %s', (_name, row, segments, expectedSegments) => {
  const model = buildModel([[...row.slice(0, 6), { ...row[6], segments }]]);
  const { wires } = splitWire(model, { wireIndex: 0, positionPct: 30 }).geometry;
  expect(wires.map(wire => wire.segments)).toEqual(expectedSegments);
});

test('tubing steps stay at their points', () => {
  const { wires } = splitWire(buildModel([STEPPED_DIPOLE_ROW]), {
    wireIndex: 0,
    positionPct: 20,
  }).geometry;
  const tubes = wires.map(wire =>
    getWireSections(wire).map(({ endM, radiusMm }) => `${radiusMm} to ${endM}`),
  );
  expect(tubes).toEqual([
    ['6 to 1', '8 to 2'],
    ['8 to 1', '10 to 5', '8 to 7', '6 to 8'],
  ]);
});

test('an end on the side of an earlier wire is joined into a T', () => {
  const model = buildModel([DIPOLE_ROW, [0, 1.1, 0, 0, 1.1, -4]]);
  const joined = joinEndToWire(model, { wireIndex: 1, end: 1 }, { wireIndex: 0, positionPct: 61 });
  expect(findElements(joined.geometry.wires)).toEqual([[0, 1, 2]]);
});

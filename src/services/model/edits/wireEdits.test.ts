import {
  buildCoil,
  buildModel,
  buildSource,
  DIPOLE_ROW,
} from '../../../../test/support/editorModels';
import { validateModel } from '../../solver/validation/validateModel';
import { findElements } from '../connectivity';
import { addLoad, addSource } from './positionEdits';
import { addWire, duplicateWire, extendWire, mirrorWire } from './wireEdits';

const LEG = buildModel([[0, 0, 10, 0, 7, 3]], {
  sources: [buildSource(0, 0)],
  loads: [buildCoil(0, 60)],
});
const GROUND_PLANE = buildModel([
  [0, 0, 0, 0, 0, 5],
  [0, 0, 0, 5, 0, 0],
  [0, 0, 0, -5, 0, 0],
  [0, 0, 0, 0, 5, 0],
  [0, 0, 0, 0, -5, 0],
]);

test.each([
  { frequencyMHz: 0.137 },
  { frequencyMHz: 2437 },
  { groundType: 'perfect', groundHeightM: 0 },
])('two new wires and a source can be calculated in %j', environment => {
  const model = addSource(addWire(addWire(buildModel([], environment))), 0);
  expect(validateModel(model)).toMatchObject({ errors: [], warnings: [] });
});

test('a new source feeds a grounded wire at its base', () => {
  const model = addSource(buildModel([[0, 0, 5, 0, 0, 0]], { groundType: 'perfect' }), 0);
  expect(model.geometry.sources[0].positionPct).toBe(100);
});

test('the first load switches the loads on', () => {
  const model = addLoad(buildModel([DIPOLE_ROW], { loadsEnabled: false }), 0);
  expect(model.environment.loadsEnabled).toBe(true);
});

test('an extension is joined to its wire', () => {
  const model = extendWire(buildModel([DIPOLE_ROW]), { wireIndex: 0, end: 2 });
  expect(findElements(model.geometry.wires)).toEqual([[0, 1]]);
});

test('a mirror image shares the end that is in the mirror plane', () => {
  expect(mirrorWire(LEG, 0, 'y').geometry.wires[1]).toMatchObject({ y1: 0, z1: 10, y2: -7, z2: 3 });
});

test('a mirror image gets the loads of the wire but not its source', () => {
  expect(mirrorWire(LEG, 0, 'y').geometry).toMatchObject({
    sources: [buildSource(0, 0)],
    loads: [buildCoil(0, 60), buildCoil(1, 60)],
  });
});

test('a vertical and four radials joined at one point have no warning', () => {
  expect(validateModel(GROUND_PLANE).warnings).toEqual([]);
});

test('two thick tubes end to end have no warning', () => {
  const model = buildModel([
    [0, -5, 0, 0, 0, 0, { radiusMm: 25 }],
    [0, 0, 0, 0, 5, 0, { radiusMm: 25 }],
  ]);
  expect(validateModel(model).warnings).toEqual([]);
});

test('a duplicated radial gets an overlap warning', () => {
  expect(validateModel(duplicateWire(GROUND_PLANE, 1)).warnings).toEqual([
    { code: 'overlappingWires', wireIndex: 5, otherWireIndex: 1 },
  ]);
});

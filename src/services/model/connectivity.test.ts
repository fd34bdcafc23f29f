import { buildModel, DIPOLE_ROW, LOOP_ROWS } from '../../../test/support/editorModels';
import { computeConnectivity, findElements, isGrounded } from './connectivity';
import { DEFAULT_ENVIRONMENT } from './defaults';

const buildWires = rows => buildModel(rows).geometry.wires;
const countGroups = rows => computeConnectivity(buildWires(rows)).groups.length;

test('a closed loop of four wires has four junctions of two ends', () => {
  const { groups } = computeConnectivity(buildWires(LOOP_ROWS));
  expect(groups.map(({ ends }) => ends.length)).toEqual([2, 2, 2, 2]);
});

test('ends that differ by a nanometre are not joined', () => {
  expect(countGroups([DIPOLE_ROW, [0, 5 + 1e-9, 0, 1, 5, 0]])).toBe(4);
});

test('0 and −0 are the same coordinate', () => {
  expect(
    countGroups([
      [0, 0, 0, 0, 1, 0],
      [-0, -0, -0, 1, 0, 0],
    ]),
  ).toBe(3);
});

test('an element holds wires that are joined only through a later wire', () => {
  const rows = [LOOP_ROWS[0], [9, 0, 0, 9, 1, 0], LOOP_ROWS[2], LOOP_ROWS[1]];
  expect(findElements(buildWires(rows))).toEqual([[0, 2, 3], [1]]);
});

test('an insulator does not connect two elements', () => {
  const rows = [LOOP_ROWS[0], [...LOOP_ROWS[1], { radiusMm: 0 }], LOOP_ROWS[2]];
  expect(findElements(buildWires(rows))).toEqual([[0], [2]]);
});

test.each([
  ['perfect', -3, true],
  ['perfect', 0, false],
  ['free', -3, false],
])('with %s ground and a height of 3 m, z = %d is grounded: %s', (groundType, z, expected) => {
  const environment = { ...DEFAULT_ENVIRONMENT, groundType, groundHeightM: 3 };
  expect(isGrounded({ x: 0, y: 0, z }, environment)).toBe(expected);
});

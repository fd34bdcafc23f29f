import { exportTouchstone } from './exportTouchstone';
import { parseMeasurement } from './readMeasurement';

const POINT = { frequencyMHz: 7.1, zR: 30, zX: 40 };

function reimportPoints(projectName, points) {
  return parseMeasurement(exportTouchstone(projectName, points).bytes, 'sweep.s1p').points;
}

test('30 + j40 Ω is written as Γ = j0.5 at 50 Ω, with the frequency in Hz', () => {
  const text = new TextDecoder().decode(exportTouchstone('Dipole', [POINT]).bytes);
  expect(text).toContain('# Hz S RI R 50\r\n7100000 0.000000000000 0.500000000000\r\n');
});

test('the resistance of a very small antenna is equal after export and import', () => {
  const points = [{ frequencyMHz: 0.137, zR: 0.02, zX: -9000 }];
  expect(reimportPoints('Whip', points)[0].zR).toBeCloseTo(0.02, 5);
});

test('a line break in the name cannot add an option line', () => {
  expect(reimportPoints('Name\n# GHz Z MA R 1', [POINT])).toEqual([POINT]);
});

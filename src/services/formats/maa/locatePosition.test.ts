import { DIPOLE_WIRE_ROW, importSections } from '../../../../test/support/maaFiles';

// Every wire has 10 segments, so its pulses are at multiples of 10%.
const STARTS_ON_FIRST_WIRE = '0, 5, 0, 10, 5, 0, 0.001, 10';
const ENDS_ON_FIRST_WIRE = '10, 5, 0, 0, 5, 0, 0.001, 10';
const VERTICAL_WIRE = '0, 0, -2, 0, 0, 8, 0.001, 10';

function locateSource(position, wires = [DIPOLE_WIRE_ROW], ground = '0, 0') {
  const [source] = importSections({ wires, ground, sources: [`${position}, 0, 1`] }).geometry
    .sources;
  return [source.wireIndex, source.positionPct];
}

test.each([
  ['w1c', 50],
  ['W1C', 50],
  ['w1\u0441', 50],
  ['w1c2', 70],
  ['w1c+1', 60],
  ['w1c-1', 40],
  ['w1b', 10],
  ['w1b3', 40],
  ['w1e', 90],
  ['w1e1', 80],
  ['3', 30],
])('%s on a free wire is at %i%%', (position, expectedPct) => {
  expect(locateSource(position)).toEqual([0, expectedPct]);
});

test.each([1, 15])('w1c on a wire of %i segments is at 50%%', segmentCount => {
  expect(locateSource('w1c', [`0, -5, 0, 0, 5, 0, 0.001, ${segmentCount}`])).toEqual([0, 50]);
});

test('a wire owns the pulse where it touches an earlier wire', () => {
  expect(locateSource('w2b', [DIPOLE_WIRE_ROW, STARTS_ON_FIRST_WIRE])).toEqual([1, 0]);
});

test('a wire does not own the pulse where a later wire touches it', () => {
  expect(locateSource('w1e', [DIPOLE_WIRE_ROW, STARTS_ON_FIRST_WIRE])).toEqual([0, 90]);
});

test('touching an insulator gives no pulse', () => {
  expect(locateSource('w2b', ['0, -5, 0, 0, 5, 0, 0, 10', STARTS_ON_FIRST_WIRE])).toEqual([1, 10]);
});

test('the centre pulse is off centre when only end 2 has a pulse', () => {
  expect(locateSource('w2c', [DIPOLE_WIRE_ROW, ENDS_ON_FIRST_WIRE])).toEqual([1, 60]);
});

test('an end that the height puts on the ground has a pulse', () => {
  expect(locateSource('w1b', [VERTICAL_WIRE], '1, 2')).toEqual([0, 0]);
});

test('an absolute pulse number continues on the next wire', () => {
  expect(locateSource('11', [DIPOLE_WIRE_ROW, STARTS_ON_FIRST_WIRE])).toEqual([1, 10]);
});

test('an offset that reaches a junction gives the pulse at that junction', () => {
  expect(locateSource('w1c5', [DIPOLE_WIRE_ROW, ENDS_ON_FIRST_WIRE])).toEqual([1, 100]);
});

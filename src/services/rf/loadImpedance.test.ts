import { computeLoadImpedance } from './loadImpedance';

/** ω = 10⁷ rad/s, at which 10 µH is +j100 Ω and 1000 pF is −j100 Ω. */
const FREQUENCY_MHZ = 10 / (2 * Math.PI);

const buildRlc = fields => ({
  type: 'RLC',
  topology: 'series',
  r: 0,
  l: 0,
  c: 0,
  qualityFactor: 0,
  ...fields,
});

test.each([
  ['R + jX', { type: 'RX', r: 30, x: -20 }, 30, -20],
  ['a series RLC', buildRlc({ r: 5, l: 10, c: 2000 }), 5, 50],
  ['a coil with Q', buildRlc({ l: 10, qualityFactor: 50 }), 2, 100],
  ['a capacitor with Q', buildRlc({ c: 1000, qualityFactor: 50 }), 2, -100],
  ['a lone parallel capacitor', buildRlc({ topology: 'parallel', c: 1000 }), 0, -100],
  ['a resistor across a capacitor', buildRlc({ topology: 'parallel', r: 100, c: 1000 }), 50, -50],
  [
    'a trap at resonance',
    buildRlc({ topology: 'parallel', l: 10, c: 1000, qualityFactor: 50 }),
    5000,
    -100,
  ],
  [
    'a Laplace series RLC',
    { type: 'Laplace', numerator: [1, 1e-8, 2e-14], denominator: [0, 2e-9] },
    5,
    50,
  ],
])('the impedance of %s', (_, load, resistanceOhm, reactanceOhm) => {
  const { re, im } = computeLoadImpedance(load, FREQUENCY_MHZ);
  expect([re, im]).toEqual([expect.closeTo(resistanceOhm), expect.closeTo(reactanceOhm)]);
});

test('a lossless trap at resonance is a finite open circuit', () => {
  const magnitudeOhm = computeLoadImpedance(
    buildRlc({ topology: 'parallel', l: 10, c: 1000 }),
    FREQUENCY_MHZ,
  ).abs();
  expect(magnitudeOhm).toBeGreaterThan(1e9);
  expect(magnitudeOhm).toBeLessThan(Infinity);
});

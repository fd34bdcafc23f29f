import fc from 'fast-check';
import { findBandsInRange, getSweepFrequencies, suggestSweepRange } from './sweepRange';

function suggestRange(frequencyMHz, qualityFactor = 10, swr = 1.4) {
  return suggestSweepRange({ frequencyMHz, swr }, qualityFactor, 2);
}

test('sweep frequencies are exact decimals from start to stop', () => {
  const range = { startMHz: 7, stopMHz: 7.3, pointCount: 4 };
  expect(getSweepFrequencies(range)).toEqual([7, 7.1, 7.2, 7.3]);
});

test('the suggested sweep covers a band that is wider than ±5%', () => {
  const { startMHz, stopMHz } = suggestRange(3.55);
  expect(startMHz).toBeLessThanOrEqual(3.5);
  expect(stopMHz).toBeGreaterThanOrEqual(4);
});

test('the suggested sweep reaches the dip of a detuned high-Q antenna', () => {
  // With Q = 1000, a resonance 30 kHz from 7.1 MHz gives X / R = 8.45, which is SWR 73.
  const { startMHz, stopMHz } = suggestRange(7.1, 1000, 73);
  expect(startMHz).toBeLessThan(7.07);
  expect(stopMHz).toBeGreaterThan(7.13);
});

describe('for any frequency and Q, the suggested sweep', () => {
  const frequencies = fc
    .integer({ min: 10, max: 3_000_000 })
    .map(frequencyKHz => frequencyKHz / 1000);
  const qualityFactors = fc.integer({ min: 1, max: 10_000 });

  test('is within the limits of the form', () => {
    fc.assert(
      fc.property(frequencies, qualityFactors, (frequencyMHz, qualityFactor) => {
        const { startMHz, stopMHz, pointCount } = suggestRange(frequencyMHz, qualityFactor);
        expect(startMHz).toBeGreaterThanOrEqual(0.01);
        expect(stopMHz).toBeGreaterThan(startMHz);
        expect(stopMHz).toBeLessThanOrEqual(3000);
        expect(pointCount).toBeLessThanOrEqual(201);
      }),
    );
  });

  test('has a point at the design frequency', () => {
    fc.assert(
      fc.property(frequencies, qualityFactors, (frequencyMHz, qualityFactor) => {
        expect(getSweepFrequencies(suggestRange(frequencyMHz, qualityFactor))).toContain(
          frequencyMHz,
        );
      }),
    );
  });
});

test('a wide sweep marks every amateur band in it, the design band first', () => {
  const bands = findBandsInRange({ startMHz: 6, stopMHz: 15 }, 14.2, 1);
  expect(bands.map(band => band.name)).toEqual(['20 m', '40 m', '30 m']);
});

test('a Wi-Fi antenna marks Wi-Fi in place of the 13 cm band that overlaps it', () => {
  const bands = findBandsInRange({ startMHz: 2300, stopMHz: 2600 }, 2437, 1);
  expect(bands.map(band => band.name)).toEqual(['Wi-Fi']);
});

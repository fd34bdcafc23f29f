import Complex from 'complex.js';
import { range } from 'd3-array';
import { sweepAdaptively } from './adaptiveSweep';

const FREQUENCIES_MHZ = range(201).map(index => 10 + index / 100);

/** Sweeps a one-port. Returns the indices solved directly, and the largest relative error. */
function sweepAdmittance(getAdmittance) {
  const solvedIndices = [];
  const errors = [];
  sweepAdaptively({
    frequenciesMHz: FREQUENCIES_MHZ,
    voltages: { re: Float64Array.of(1), im: Float64Array.of(0) },
    solveDirectly(pointIndex) {
      solvedIndices.push(pointIndex);
      const { re, im } = getAdmittance(FREQUENCIES_MHZ[pointIndex]);
      return { re: Float64Array.of(re), im: Float64Array.of(im) };
    },
    onSolution(pointIndex, { re, im }) {
      errors[pointIndex] = new Complex(re[0], im[0])
        .div(getAdmittance(FREQUENCIES_MHZ[pointIndex]))
        .sub(1)
        .abs();
    },
  });
  return {
    solvedIndices,
    largestError: Math.max(...FREQUENCIES_MHZ.map((_, index) => errors[index])),
  };
}

test('a resonance narrower than one step is recovered from under ten solutions', () => {
  const { solvedIndices, largestError } = sweepAdmittance(frequencyMHz =>
    new Complex(1, 500 * (frequencyMHz - 10.7031)).inverse(),
  );
  expect(solvedIndices.length).toBeLessThan(10);
  expect(largestError).toBeLessThan(1e-6);
});

test('a response that cannot be interpolated is solved once at every point', () => {
  const { solvedIndices, largestError } = sweepAdmittance(
    frequencyMHz => new Complex(2, Math.sin(1e5 * frequencyMHz ** 3)),
  );
  expect(solvedIndices.sort((first, second) => first - second)).toEqual(range(201));
  expect(largestError).toBeLessThan(1e-12);
});

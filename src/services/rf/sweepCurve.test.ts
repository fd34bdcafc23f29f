import Complex from 'complex.js';
import { createFormModel } from '../../../test/support/templateModels';
import { NO_OP_CONTROL } from '../solver/jobControl';
import { solveModel } from '../solver/solveModel';
import { findLowestSwrIndex, findSwrBandwidths } from './sweepAnalysis';
import { createSweepCurve } from './sweepCurve';
import { getSweepFrequencies } from './sweepRange';
import { computeSwr } from './swr';

/** A resonator of 50 Ω and Q = 100 at 10 MHz. Its 2:1 range lies between two of the points. */
function sweepResonator(topology) {
  return [9.2, 9.7, 10.2, 10.7].map(frequencyMHz => {
    const normalized = new Complex(1, 100 * (frequencyMHz / 10 - 10 / frequencyMHz));
    const { re: zR, im: zX } = (topology === 'series' ? normalized : normalized.inverse()).mul(50);
    return { frequencyMHz, zR, zX, swr: computeSwr({ zR, zX }, 50) };
  });
}

function sweepDipole(startMHz, stopMHz, pointCount) {
  const model = createFormModel('half-wave-dipole', { frequencyMHz: 14.2 });
  const frequenciesMHz = getSweepFrequencies({ startMHz, stopMHz, pointCount });
  return solveModel({ ...model, frequenciesMHz, patternDetail: 'none' }, NO_OP_CONTROL).points;
}

describe.each(['series', 'parallel'])('a %s resonance between two points', topology => {
  const { points } = createSweepCurve(sweepResonator(topology), 50);

  test('has its lowest SWR within 5 kHz of the resonant frequency', () => {
    expect(points[findLowestSwrIndex(points)].frequencyMHz).toBeCloseTo(10, 2);
  });

  test('has a 2:1 bandwidth within 1% of f / (Q·√2)', () => {
    const expectedBandwidthMHz = 10 / (100 * Math.SQRT2);
    const [{ startMHz, stopMHz }] = findSwrBandwidths(points);
    expect(Math.abs((stopMHz - startMHz) / expectedBandwidthMHz - 1)).toBeLessThan(0.01);
  });
});

test('steps of 1 MHz give the 2:1 range of a dipole within 20 kHz of that from fine steps', () => {
  const [expected] = findSwrBandwidths(sweepDipole(10, 20, 201));
  const [actual] = findSwrBandwidths(createSweepCurve(sweepDipole(10, 20, 11), 50).points);
  expect(Math.abs(actual.startMHz - expected.startMHz)).toBeLessThan(0.02);
  expect(Math.abs(actual.stopMHz - expected.stopMHz)).toBeLessThan(0.02);
});

test('steps that skip whole resonances are unresolved', () => {
  expect(createSweepCurve(sweepDipole(5, 105, 6), 50).isResolved).toBe(false);
});

test('two points are not interpolated', () => {
  const points = sweepDipole(13, 15, 2);
  expect(createSweepCurve(points, 50)).toEqual({ points, isResolved: false });
});

test('a sweep of 15 Hz is resolved', () => {
  expect(createSweepCurve(sweepDipole(14.2, 14.200015, 201), 50).isResolved).toBe(true);
});

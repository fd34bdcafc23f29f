import { findSwrBandwidths, interpolateImpedance } from './sweepAnalysis';
import { getSweepFrequencies } from './sweepRange';
import { computeSwr } from './swr';

/** A series resonator of 50 Ω and Q = 20 at 10 MHz. */
function sweepResonator(startMHz, stopMHz, pointCount) {
  return getSweepFrequencies({ startMHz, stopMHz, pointCount }).map(frequencyMHz => {
    const zX = 50 * 20 * (frequencyMHz / 10 - 10 / frequencyMHz);
    return { frequencyMHz, swr: computeSwr({ zR: 50, zX }, 50) };
  });
}

function createPoints(swrs) {
  return swrs.map((swr, index) => ({ frequencyMHz: index + 1, swr }));
}

test('the 2:1 bandwidth is within 1% even when the step is wider than it', () => {
  // A matched resonator's 2:1 bandwidth is f / (Q·√2).
  const expectedBandwidthMHz = 10 / (20 * Math.SQRT2);
  const [{ startMHz, stopMHz }] = findSwrBandwidths(sweepResonator(9, 11, 5));
  expect(Math.abs((stopMHz - startMHz) / expectedBandwidthMHz - 1)).toBeLessThan(0.01);
});

test('a bandwidth that leaves the sweep is open at that end', () => {
  expect(findSwrBandwidths(sweepResonator(9.95, 11, 22))).toMatchObject([
    { startMHz: 9.95, isStartOpen: true, isStopOpen: false },
  ]);
});

test('each dip of a multiband sweep has its own bandwidth', () => {
  expect(findSwrBandwidths(createPoints([5, 1.2, 6, 8, 1.5, 1.9, 4]))).toHaveLength(2);
});

test('a sweep that stays above SWR 2 has no bandwidth', () => {
  expect(findSwrBandwidths(createPoints([5, 2.01, 6]))).toEqual([]);
});

describe('interpolateImpedance', () => {
  const points = [
    { frequencyMHz: 7, zR: 40, zX: -20 },
    { frequencyMHz: 8, zR: 60, zX: 20 },
  ];

  test('is linear between two points', () => {
    expect(interpolateImpedance(points, 7.25)).toEqual({ frequencyMHz: 7.25, zR: 45, zX: -10 });
  });

  test.each(points)('includes the end at $frequencyMHz MHz', point => {
    expect(interpolateImpedance(points, point.frequencyMHz)).toEqual(point);
  });

  test.each([6.9, 8.1])('does not extrapolate to %d MHz', frequencyMHz => {
    expect(interpolateImpedance(points, frequencyMHz)).toBeNull();
  });
});

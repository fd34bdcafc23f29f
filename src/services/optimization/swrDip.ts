import { least } from 'd3-array';
import { clampValue } from '../model/scalars';
import type { ImpedancePoint } from '../model/types';
import { computeSwr, convertSwrToReflectionMagnitude } from '../rf/swr';

/** A minimum above this SWR is cable ripple or noise, not a resonance to trim. */
const MAX_DIP_SWR = 10;
/** |Γ| must rise by this on both sides of a dip, and by a multiple of the trace's noise. */
const MIN_PROMINENCE = 0.003;
const PROMINENCE_PER_NOISE = 4;
/** Bounds the noise estimate of a coarse sweep, whose second differences are curvature. */
const MAX_PROMINENCE = 0.06;

/** The median absolute second difference. */
function estimateNoise(values: number[]): number {
  const differences = values
    .slice(2)
    .map((value, index) => Math.abs(value - 2 * values[index + 1] + values[index]))
    .sort((first, second) => first - second);
  return differences[Math.floor((differences.length - 1) / 2)] ?? 0;
}

/** The nearest index at which values has risen by prominence; null if it first falls, or ends. */
function findShoulderIndex(
  values: number[],
  dipIndex: number,
  direction: -1 | 1,
  prominence: number,
): number | null {
  for (let index = dipIndex + direction; index in values; index += direction) {
    if (values[index] < values[dipIndex]) return null;
    if (values[index] >= values[dipIndex] + prominence) return index;
  }
  return null;
}

function findParabolaVertex([x0, x1, x2]: number[], [y0, y1, y2]: number[]): number {
  const leftSlope = (y1 - y0) / (x1 - x0);
  const rightSlope = (y2 - y1) / (x2 - x1);
  return (x0 + x1) / 2 + ((leftSlope / (leftSlope - rightSlope)) * (x2 - x0)) / 2;
}

/**
 * The frequency of the SWR minimum nearest to targetMHz, or null if `points`, in order of frequency,
 * have none between their ends. It interpolates SWR + 1/SWR, which near a resonance is a parabola
 * in frequency however narrow the dip is.
 */
export function findSwrDipMHz(
  points: ImpedancePoint[],
  refImpedanceOhm: number,
  targetMHz: number,
): number | null {
  const swrs = points.map(point => computeSwr(point, refImpedanceOhm));
  const magnitudes = swrs.map(convertSwrToReflectionMagnitude);
  const noiseProminence = PROMINENCE_PER_NOISE * estimateNoise(magnitudes);
  const prominence = clampValue(noiseProminence, MIN_PROMINENCE, MAX_PROMINENCE);

  const dipFrequenciesMHz = swrs.flatMap((swr, dipIndex) => {
    if (swr > MAX_DIP_SWR) return [];
    const leftIndex = findShoulderIndex(magnitudes, dipIndex, -1, prominence);
    const rightIndex = findShoulderIndex(magnitudes, dipIndex, 1, prominence);
    if (leftIndex === null || rightIndex === null) return [];
    const indices = [leftIndex, dipIndex, rightIndex];
    return findParabolaVertex(
      indices.map(index => points[index].frequencyMHz),
      indices.map(index => swrs[index] + 1 / swrs[index]),
    );
  });
  return least(dipFrequenciesMHz, frequencyMHz => Math.abs(frequencyMHz - targetMHz)) ?? null;
}

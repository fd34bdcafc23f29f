import { bisector, minIndex } from 'd3-array';
import { interpolateNumber } from 'd3-interpolate';
import type { ImpedancePoint } from '../model/types';

export const BANDWIDTH_SWR = 2;

export interface FrequencyRange {
  startMHz: number;
  stopMHz: number;
}

/** An open end is the end of the sweep: the SWR is still under the limit there. */
export interface SwrBandwidth extends FrequencyRange {
  isStartOpen: boolean;
  isStopOpen: boolean;
}

/** Every function here requires points in ascending order of frequency. */
export interface SwrPoint {
  frequencyMHz: number;
  swr: number;
}

const frequencyBisector = bisector((point: { frequencyMHz: number }) => point.frequencyMHz);

export function containsFrequency(range: FrequencyRange, frequencyMHz: number): boolean {
  return range.startMHz <= frequencyMHz && frequencyMHz <= range.stopMHz;
}

export function doRangesOverlap(first: FrequencyRange, second: FrequencyRange): boolean {
  return first.startMHz < second.stopMHz && second.startMHz < first.stopMHz;
}

/** Requires at least one point. */
export function getFrequencyRange(points: { frequencyMHz: number }[]): FrequencyRange {
  return { startMHz: points[0].frequencyMHz, stopMHz: points[points.length - 1].frequencyMHz };
}

export function findNearestPointIndex(points: SwrPoint[], frequencyMHz: number): number {
  return frequencyBisector.center(points, frequencyMHz);
}

/** −1 when `points` is empty. */
export function findLowestSwrIndex(points: SwrPoint[]): number {
  return minIndex(points, point => point.swr);
}

/**
 * (SWR − 1) / √SWR. For a matched series or parallel resonator this equals 2·Q·|Δf| / f, so unlike
 * the SWR it is linear in frequency.
 */
export function convertSwrToDetuning(swr: number): number {
  return (swr - 1) / Math.sqrt(swr);
}

function interpolateCrossingMHz(inside: SwrPoint, outside: SwrPoint | undefined): number {
  if (outside === undefined) return inside.frequencyMHz;
  const insideDetuning = convertSwrToDetuning(inside.swr);
  const fraction =
    (convertSwrToDetuning(BANDWIDTH_SWR) - insideDetuning) /
    (convertSwrToDetuning(outside.swr) - insideDetuning);
  return interpolateNumber(inside.frequencyMHz, outside.frequencyMHz)(fraction);
}

/** Every range in which the SWR is at most BANDWIDTH_SWR. A multiband antenna has several. */
export function findSwrBandwidths(points: SwrPoint[]): SwrBandwidth[] {
  const isInside = (index: number): boolean => points[index]?.swr <= BANDWIDTH_SWR;
  const bandwidths: SwrBandwidth[] = [];
  let firstIndex = 0;
  points.forEach((point, index) => {
    if (!isInside(index)) return;
    if (!isInside(index - 1)) firstIndex = index;
    if (isInside(index + 1)) return;
    bandwidths.push({
      startMHz: interpolateCrossingMHz(points[firstIndex], points[firstIndex - 1]),
      stopMHz: interpolateCrossingMHz(point, points[index + 1]),
      isStartOpen: firstIndex === 0,
      isStopOpen: index === points.length - 1,
    });
  });
  return bandwidths;
}

/** Linear in R and X. Returns null outside the range of `points`. */
export function interpolateImpedance(
  points: ImpedancePoint[],
  frequencyMHz: number,
): ImpedancePoint | null {
  const upperIndex = frequencyBisector.left(points, frequencyMHz);
  const [lower, upper] = [points[upperIndex - 1], points[upperIndex]];
  if (upper?.frequencyMHz === frequencyMHz) return upper;
  if (lower === undefined || upper === undefined) return null;
  const fraction = (frequencyMHz - lower.frequencyMHz) / (upper.frequencyMHz - lower.frequencyMHz);
  return {
    frequencyMHz,
    zR: interpolateNumber(lower.zR, upper.zR)(fraction),
    zX: interpolateNumber(lower.zX, upper.zX)(fraction),
  };
}

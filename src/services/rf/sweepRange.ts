import { tickStep } from 'd3-array';
import { interpolateNumber, quantize } from 'd3-interpolate';
import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import { roundToDigits } from '../model/scalars';
import type { AnalysisResult, ImpedanceAnalysis } from '../solver/resultTypes';
import { findBand, getAmateurBands, type Band, type IaruRegion } from './bands';
import { convertSwrToDetuning, doRangesOverlap, type FrequencyRange } from './sweepAnalysis';

/** Half-widths of a sweep, as fractions of the design frequency. */
const DEFAULT_HALF_SPAN = 0.05;
const MAX_NARROW_HALF_SPAN = 0.02;
/** Five times the detuning at SWR 2, so that the 2:1 bandwidth takes a fifth of a narrow sweep. */
const EDGE_DETUNING = 3.5;
/** Rounding the step changes the count by up to 60%. */
const TARGET_STEP_COUNT = 40;

export interface SweepRange extends FrequencyRange {
  pointCount: number;
}

type DesignPoint = Pick<ImpedanceAnalysis, 'frequencyMHz' | 'swr'>;

export function getSweepFrequencies({ startMHz, stopMHz, pointCount }: SweepRange): number[] {
  return quantize(interpolateNumber(startMHz, stopMHz), pointCount).map(frequencyMHz =>
    roundToDigits(frequencyMHz),
  );
}

/** The inverse of getSweepFrequencies. */
export function getSweepRange(frequenciesMHz: number[]): SweepRange {
  const pointCount = frequenciesMHz.length;
  return { startMHz: frequenciesMHz[0], stopMHz: frequenciesMHz[pointCount - 1], pointCount };
}

export function getSavedSweepRange({ sweep }: AnalysisResult): SweepRange | null {
  return sweep.length === 0 ? null : getSweepRange(sweep.map(point => point.frequencyMHz));
}

/** A sweep with a round step that covers coveredMHz and has a point at frequencyMHz. */
export function createCoveringSweep(frequencyMHz: number, coveredMHz: number[]): SweepRange {
  const lowMHz = Math.min(frequencyMHz, ...coveredMHz);
  const highMHz = Math.max(frequencyMHz, ...coveredMHz);
  const stepMHz = tickStep(lowMHz, highMHz, TARGET_STEP_COUNT);
  const countSteps = (spanMHz: number, maxSpanMHz: number): number =>
    Math.min(Math.ceil(roundToDigits(spanMHz / stepMHz)), Math.floor(maxSpanMHz / stepMHz));
  const lowerStepCount = countSteps(frequencyMHz - lowMHz, frequencyMHz - MIN_FREQUENCY_MHZ);
  const upperStepCount = countSteps(highMHz - frequencyMHz, MAX_FREQUENCY_MHZ - frequencyMHz);
  return {
    startMHz: roundToDigits(frequencyMHz - lowerStepCount * stepMHz),
    stopMHz: roundToDigits(frequencyMHz + upperStepCount * stepMHz),
    pointCount: lowerStepCount + upperStepCount + 1,
  };
}

/**
 * The design frequency ± 5% and all of its band. The dip of a high-Q antenna would fall between
 * two of those points, so it gets a few bandwidths instead. qualityFactor is null when unknown.
 */
export function suggestSweepRange(
  { frequencyMHz, swr }: DesignPoint,
  qualityFactor: number | null,
  region: IaruRegion,
): SweepRange {
  const getEdgesMHz = (halfSpan: number): number[] => [
    frequencyMHz * (1 - halfSpan),
    frequencyMHz * (1 + halfSpan),
  ];
  if (qualityFactor !== null && qualityFactor > 0) {
    // The detuning at the design frequency bounds the distance to the dip.
    const halfSpan = (convertSwrToDetuning(swr) + EDGE_DETUNING) / (2 * qualityFactor);
    if (halfSpan < MAX_NARROW_HALF_SPAN) {
      return createCoveringSweep(frequencyMHz, getEdgesMHz(halfSpan));
    }
  }
  const band = findBand(frequencyMHz, region);
  const bandEdgesMHz = band ? [band.startMHz, band.stopMHz] : [];
  return createCoveringSweep(frequencyMHz, [...getEdgesMHz(DEFAULT_HALF_SPAN), ...bandEdgesMHz]);
}

/** The bands to mark on a chart: the design band, and the amateur bands that don't overlap it. */
export function findBandsInRange(
  range: FrequencyRange,
  designFrequencyMHz: number,
  region: IaruRegion,
): Band[] {
  const designBand = findBand(designFrequencyMHz, region);
  const amateurBands = getAmateurBands(region);
  const bands = designBand
    ? [designBand, ...amateurBands.filter(band => !doRangesOverlap(band, designBand))]
    : amateurBands;
  return bands.filter(band => doRangesOverlap(band, range));
}

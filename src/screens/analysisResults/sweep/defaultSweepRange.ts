import type { Environment } from '../../../services/model/types';
import type { IaruRegion } from '../../../services/rf/bands';
import { estimateQualityFactor } from '../../../services/rf/qualityFactor';
import { containsFrequency } from '../../../services/rf/sweepAnalysis';
import {
  createCoveringSweep,
  suggestSweepRange,
  type SweepRange,
} from '../../../services/rf/sweepRange';
import type { ResultProps } from '../resultTabProps';

/** A measured minimum further than this fraction from the design frequency is another resonance. */
const MAX_COVERED_OFFSET = 0.2;

/** Extends `range` to show a measured minimum. Returns `range` itself when there is no need. */
export function includeMeasuredMinimum(
  range: SweepRange,
  minimumMHz: number | null,
  { frequencyMHz }: Environment,
): SweepRange {
  if (minimumMHz === null || containsFrequency(range, minimumMHz)) return range;
  const offsetMHz = minimumMHz - frequencyMHz;
  if (Math.abs(offsetMHz) > MAX_COVERED_OFFSET * frequencyMHz) return range;
  return createCoveringSweep(frequencyMHz, [
    range.startMHz,
    range.stopMHz,
    minimumMHz + offsetMHz / 3,
  ]);
}

interface DefaultRangeOptions {
  isStale: boolean;
  region: IaruRegion;
  measuredMinimumMHz: number | null;
}

/** The range for a project's first sweep. */
export function getDefaultSweepRange(
  { project, result }: ResultProps,
  { isStale, region, measuredMinimumMHz }: DefaultRangeOptions,
): SweepRange {
  const { frequencyMHz } = project.environment;
  const qualityFactor = isStale ? null : estimateQualityFactor(project, result);
  const range = suggestSweepRange({ ...result, frequencyMHz }, qualityFactor, region);
  return includeMeasuredMinimum(range, measuredMinimumMHz, project.environment);
}

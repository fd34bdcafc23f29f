import type { IaruRegion } from '../../../services/rf/bands';
import { estimateQualityFactor } from '../../../services/rf/qualityFactor';
import { containsFrequency } from '../../../services/rf/sweepAnalysis';
import {
  createCoveringSweep,
  getSweepRange,
  suggestSweepRange,
  type SweepRange,
} from '../../../services/rf/sweepRange';
import type { AnalysisResult } from '../../../services/solver/resultTypes';
import type { ResultTabProps } from '../resultTabProps';

/** A measured minimum further than this fraction from the design frequency is another resonance. */
const MAX_COVERED_OFFSET = 0.2;

export function getSavedSweepRange({ sweep }: AnalysisResult): SweepRange | null {
  return sweep.length === 0 ? null : getSweepRange(sweep.map(point => point.frequencyMHz));
}

/** Extends `range` to show a measured minimum. Returns `range` itself when there is no need. */
export function includeMeasuredMinimum(
  range: SweepRange,
  minimumMHz: number | null,
  { project, result }: ResultTabProps,
): SweepRange {
  const { frequencyMHz } = project.environment;
  if (minimumMHz === null || containsFrequency(range, minimumMHz)) return range;
  const offsetMHz = minimumMHz - frequencyMHz;
  if (Math.abs(offsetMHz) > MAX_COVERED_OFFSET * frequencyMHz) return range;
  return createCoveringSweep({ ...result, frequencyMHz }, [
    range.startMHz,
    range.stopMHz,
    minimumMHz + offsetMHz / 3,
  ]);
}

/** The saved sweep's range, unless the design frequency has changed since; else a suggestion. */
export function getDefaultSweepRange(
  { project, result }: ResultTabProps,
  {
    isStale,
    region,
    measuredMinimumMHz,
  }: { isStale: boolean; region: IaruRegion; measuredMinimumMHz: number | null },
): SweepRange {
  const { frequencyMHz } = project.environment;
  const savedRange = getSavedSweepRange(result);
  if (savedRange && result.frequencyMHz === frequencyMHz) return savedRange;
  const qualityFactor = isStale ? null : estimateQualityFactor(project, result);
  const range = suggestSweepRange({ ...result, frequencyMHz }, qualityFactor, region);
  return includeMeasuredMinimum(range, measuredMinimumMHz, { project, result });
}

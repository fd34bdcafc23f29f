import { findCutPeakAngleDeg, getCutGains, getCutIndex } from '../../services/rf/patternSampling';
import type { CutPlane } from '../../services/rf/patternScale';
import type { Analysis } from '../../services/solver/resultTypes';
import type { Units } from '../../services/units/quantities';
import { joinFormattedValue } from '../../services/units/quantity';
import { formatAngle, PLANE_LABELS } from './resultText';

interface CutDescription {
  title: string;
  /** Where the cut was taken: "at 16° elevation" or "toward 90°". */
  position: string;
  peakAngleDeg: number;
  spokenSummary: string;
}

export function describeCut(analysis: Analysis, plane: CutPlane, units: Units): CutDescription {
  const title = PLANE_LABELS[plane];
  const position =
    plane === 'azimuth'
      ? `at ${formatAngle(analysis.azimuthCutElevationDeg)} elevation`
      : `toward ${formatAngle(getCutIndex(analysis.azimuthMaxDeg))}`;
  const peakAngleDeg = findCutPeakAngleDeg(analysis, plane);
  const peakGainDbi = getCutGains(analysis, plane, 'total')[getCutIndex(peakAngleDeg)];
  const peak = `${joinFormattedValue(units.formatGain(peakGainDbi))} at ${formatAngle(peakAngleDeg)}`;
  return {
    title,
    position,
    peakAngleDeg,
    spokenSummary: `${title} pattern ${position}, peak ${peak}`,
  };
}

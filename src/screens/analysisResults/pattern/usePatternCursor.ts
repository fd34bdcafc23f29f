import { useState } from 'react';
import { isHalfCircleCut } from '../../../components/charts/polar/polarLayout';
import {
  findCutPeakAngleDeg,
  getCutGains,
  getCutIndex,
  getPeakDirection,
  sampleGain,
} from '../../../services/rf/patternSampling';
import type { CutPlane } from '../../../services/rf/patternScale';
import type { Direction } from '../../../services/rf/sphereGrid';
import type { Analysis, Polarization } from '../../../services/solver/resultTypes';

export type PatternView = 'surface' | CutPlane;

/** In the elevation view, `elevationDeg` continues past the zenith to 180°. */
export interface PatternCursor extends Direction {
  gainDbi: number;
  peakGainDbi: number;
  isInterpolated: boolean;
  /** True on the envelope of the ground lobes. */
  isUpperBound: boolean;
  /** The plane in which the cursor moves, with its angle in that plane and the angle's limits. */
  plane: CutPlane;
  angleDeg: number;
  angleRange: { minimum: number; maximum: number };
  setAngle: (angleDeg: number) => void;
  /** null in a cut, which has only one plane. */
  setPlane: ((plane: CutPlane) => void) | null;
}

/** It extends below 0°, so that the slider reaches both sides of a beam along +X. */
const AZIMUTH_RANGE = { minimum: -180, maximum: 360 };

export function showsLobeEnvelope(analysis: Analysis, view: PatternView): boolean {
  return analysis.hasLobeEnvelope === true && view !== 'azimuth';
}

function getPeakDirections(analysis: Analysis): Record<PatternView, Direction> {
  const peak = getPeakDirection(analysis);
  const azimuth = {
    azimuthDeg: findCutPeakAngleDeg(analysis, 'azimuth'),
    elevationDeg: Math.round(analysis.azimuthCutElevationDeg),
  };
  return { surface: peak, azimuth, elevation: peak };
}

/** Each view keeps its own cursor, which starts at the peak. */
export function usePatternCursor(
  analysis: Analysis,
  view: PatternView,
  polarization: Polarization,
): PatternCursor {
  const [directions, setDirections] = useState(() => getPeakDirections(analysis));
  const [surfacePlane, setSurfacePlane] = useState<CutPlane>('elevation');
  const isSurface = view === 'surface';
  const plane = isSurface ? surfacePlane : view;
  const direction = directions[view];
  const angleDeg = direction[`${plane}Deg`];
  const maxElevationDeg = isSurface ? 90 : 180;
  const minElevationDeg = isHalfCircleCut(analysis.patternEl) ? 0 : -maxElevationDeg;
  const sample = isSurface
    ? sampleGain(analysis, polarization, direction)
    : {
        gainDbi: getCutGains(analysis, plane, polarization)[getCutIndex(angleDeg)],
        isInterpolated: false,
      };

  return {
    ...direction,
    ...sample,
    peakGainDbi: analysis.gainDbi,
    isUpperBound: showsLobeEnvelope(analysis, view),
    plane,
    angleDeg,
    angleRange:
      plane === 'azimuth' ? AZIMUTH_RANGE : { minimum: minElevationDeg, maximum: maxElevationDeg },
    setAngle: nextAngleDeg =>
      setDirections({ ...directions, [view]: { ...direction, [`${plane}Deg`]: nextAngleDeg } }),
    setPlane: isSurface ? setSurfacePlane : null,
  };
}

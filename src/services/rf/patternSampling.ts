import { maxIndex, range } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../model/scalars';
import {
  SPHERE_STEP_DEG,
  type Analysis,
  type CutAnalysis,
  type Polarization,
} from '../solver/resultTypes';
import type { CutPlane } from './patternScale';
import { createSphereGrid, interpolateGridGain, type Direction } from './sphereGrid';

const HALF_POWER_DB = 3;
/** Gains that differ by less display as equal. */
const GAIN_TOLERANCE_DB = 0.05;
/** A component with this share of the power names the polarization. */
const DOMINANT_POWER_SHARE = 0.9;
/** A gain this far below the peak is a null. */
const NULL_DEPTH_DB = 70;

export function getCutGains(
  analysis: Analysis,
  plane: CutPlane,
  polarization: Polarization,
): number[] {
  const [totalGains, components] =
    plane === 'azimuth'
      ? [analysis.patternAz, analysis.azimuthComponents]
      : [analysis.patternEl, analysis.elevationComponents];
  return polarization === 'total' ? totalGains : components[polarization];
}

/** The index in a cut of an angle from −360°. */
export function getCutIndex(angleDeg: number): number {
  return (Math.round(angleDeg) + 360) % 360;
}

/** The direction of the peak, to the 1° resolution of the cuts. */
export function getPeakDirection({
  azimuthMaxDeg,
  elevMaxDeg,
  hasLobeEnvelope,
}: Analysis): Direction {
  // The lowest lobe of an envelope can round to 0°, which is a null.
  const elevationDeg = hasLobeEnvelope ? Math.max(elevMaxDeg, 1) : elevMaxDeg;
  return { azimuthDeg: getCutIndex(azimuthMaxDeg), elevationDeg };
}

/** `elevMaxDeg` is in whole degrees. An azimuth cut through the peak has the unrounded angle. */
export function getPeakElevationDeg({ elevMaxDeg, azimuthCutElevationDeg }: CutAnalysis): number {
  return Math.round(azimuthCutElevationDeg) === elevMaxDeg ? azimuthCutElevationDeg : elevMaxDeg;
}

export function isNullGain(gainDbi: number, peakGainDbi: number): boolean {
  return gainDbi < peakGainDbi - NULL_DEPTH_DB;
}

/** An azimuth cut that passes below the peak has its own maximum, which can be elsewhere. */
export function findCutPeakAngleDeg(analysis: Analysis, plane: CutPlane): number {
  const { azimuthDeg, elevationDeg } = getPeakDirection(analysis);
  if (plane === 'elevation') return elevationDeg;
  const { patternAz } = analysis;
  const maxAzimuthDeg = maxIndex(patternAz);
  return patternAz[maxAzimuthDeg] - patternAz[azimuthDeg] > GAIN_TOLERANCE_DB
    ? maxAzimuthDeg
    : azimuthDeg;
}

/** The first angle on each side of peakAngleDeg where the cut is 3 dB lower, if there is one. */
export function findHalfPowerAnglesDeg(gainsDbi: number[], peakAngleDeg: number): number[] {
  const thresholdDbi = gainsDbi[getCutIndex(peakAngleDeg)] - HALF_POWER_DB;
  return [-1, 1].flatMap(
    sign =>
      range(1, 360)
        .map(offsetDeg => getCutIndex(peakAngleDeg + sign * offsetDeg))
        .find(angleDeg => gainsDbi[angleDeg] <= thresholdDbi) ?? [],
  );
}

function findGainOnCuts(
  analysis: Analysis,
  polarization: Polarization,
  { azimuthDeg, elevationDeg }: Direction,
): number | null {
  const elevationGains = getCutGains(analysis, 'elevation', polarization);
  const azimuthOffsetDeg = getCutIndex(azimuthDeg - analysis.azimuthMaxDeg);
  if (azimuthOffsetDeg === 0) return elevationGains[getCutIndex(elevationDeg)];
  if (azimuthOffsetDeg === 180) return elevationGains[180 - elevationDeg];
  if (elevationDeg !== Math.round(analysis.azimuthCutElevationDeg)) return null;
  // The cut can be 0.5° from elevationDeg, which matters on a narrow ground lobe.
  const offsetDb =
    analysis.patternEl[getCutIndex(elevationDeg)] -
    analysis.patternAz[getCutIndex(analysis.azimuthMaxDeg)];
  return getCutGains(analysis, 'azimuth', polarization)[getCutIndex(azimuthDeg)] + offsetDb;
}

/** `direction` is in whole degrees. The gain is exact on the two cuts and on the sphere's grid. */
export function sampleGain(
  analysis: Analysis,
  polarization: Polarization,
  direction: Direction,
): { gainDbi: number; isInterpolated: boolean } {
  const cutGainDbi = findGainOnCuts(analysis, polarization, direction);
  const grid = createSphereGrid(analysis.sphere[polarization]);
  const isOnGrid =
    direction.azimuthDeg % SPHERE_STEP_DEG === 0 && direction.elevationDeg % grid.rowStepDeg === 0;
  return {
    gainDbi: cutGainDbi ?? interpolateGridGain(grid, direction),
    isInterpolated: cutGainDbi === null && !isOnGrid,
  };
}

/** The component with most of the power at the peak; null when there is none. */
export function findPeakPolarization(analysis: Analysis): Polarization | null {
  const { elevMaxDeg, patternEl, elevationComponents } = analysis;
  const peakIndex = getCutIndex(getPeakDirection(analysis).elevationDeg);
  const getPowerShare = (component: keyof typeof elevationComponents): number =>
    10 ** ((elevationComponents[component][peakIndex] - patternEl[peakIndex]) / 10);
  if (getPowerShare('rightHand') >= DOMINANT_POWER_SHARE) return 'rightHand';
  if (getPowerShare('leftHand') >= DOMINANT_POWER_SHARE) return 'leftHand';
  // The `vertical` component is E_θ, which tilts with the elevation and is level at the zenith.
  const zAxisShare = getPowerShare('vertical') * Math.cos(elevMaxDeg * RADIANS_PER_DEGREE) ** 2;
  if (1 - zAxisShare >= DOMINANT_POWER_SHARE) return 'horizontal';
  return getPowerShare('vertical') >= DOMINANT_POWER_SHARE ? 'vertical' : null;
}

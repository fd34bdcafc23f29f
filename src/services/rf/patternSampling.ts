import { maxIndex, range } from 'd3-array';
import { interpolateNumber } from 'd3-interpolate';
import { SPHERE_STEP_DEG, type Analysis, type Polarization } from '../solver/resultTypes';
import { convertGainToRadius, convertRadiusToGain, type CutPlane } from './patternScale';

export const SPHERE_COLUMN_COUNT = 360 / SPHERE_STEP_DEG;

const HALF_POWER_DB = 3;
/** Gains that differ by less display as equal. */
const GAIN_TOLERANCE_DB = 0.05;

export interface Direction {
  azimuthDeg: number;
  elevationDeg: number;
}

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
export function getPeakDirection({ azimuthMaxDeg, elevMaxDeg }: Analysis): Direction {
  return { azimuthDeg: getCutIndex(azimuthMaxDeg), elevationDeg: Math.round(elevMaxDeg) };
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

/** Bilinear in the plotted radius, because in decibels a null would dominate its neighbours. */
function interpolateSphereGain(gainsDbi: number[], direction: Direction): number {
  const row = (90 - direction.elevationDeg) / SPHERE_STEP_DEG;
  const column = direction.azimuthDeg / SPHERE_STEP_DEG;
  const [upperRadius, lowerRadius] = [Math.floor(row), Math.ceil(row)].map(rowIndex => {
    const [firstRadius, secondRadius] = [Math.floor(column), Math.ceil(column)].map(columnIndex =>
      convertGainToRadius(
        gainsDbi[rowIndex * SPHERE_COLUMN_COUNT + (columnIndex % SPHERE_COLUMN_COUNT)],
      ),
    );
    return interpolateNumber(firstRadius, secondRadius)(column % 1);
  });
  return convertRadiusToGain(interpolateNumber(upperRadius, lowerRadius)(row % 1));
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
  return getCutGains(analysis, 'azimuth', polarization)[getCutIndex(azimuthDeg)];
}

/** `direction` is in whole degrees. The gain is exact on the two cuts and on the sphere's grid. */
export function sampleGain(
  analysis: Analysis,
  polarization: Polarization,
  direction: Direction,
): { gainDbi: number; isInterpolated: boolean } {
  const cutGainDbi = findGainOnCuts(analysis, polarization, direction);
  const isOnGrid =
    direction.azimuthDeg % SPHERE_STEP_DEG === 0 && direction.elevationDeg % SPHERE_STEP_DEG === 0;
  return {
    gainDbi: cutGainDbi ?? interpolateSphereGain(analysis.sphere[polarization], direction),
    isInterpolated: cutGainDbi === null && !isOnGrid,
  };
}

/** The component with at least 90% of the power at the peak; null when there is none. */
export function findPeakPolarization(analysis: Analysis): Polarization | null {
  const peakIndex = getCutIndex(analysis.elevMaxDeg);
  const minGainDbi = analysis.patternEl[peakIndex] + 10 * Math.log10(0.9);
  const components = ['horizontal', 'vertical', 'rightHand', 'leftHand'] as const;
  return (
    components.find(name => analysis.elevationComponents[name][peakIndex] >= minGainDbi) ?? null
  );
}

import { clampValue, RADIANS_PER_DEGREE } from '../../model/scalars';
import { computeNorm } from '../../model/vector';
import type { FarField } from './farField';
import type { Interference } from './fieldVector';
import type { Lobe } from './lobe';

/** Up to this electrical radius, a peak is within 0.05 dB of the nearest whole degree. */
const WHOLE_DEGREE_RADIUS_RAD = 12;

export const MAX_STEP_DEG = 8;
const SUCCESSES_PER_DOUBLING = 8;
/** Ends a slow walk along a narrow, almost level ridge. */
const MAX_SUCCESS_COUNT = 300;
/** The neighbours of a direction: two in azimuth, two in elevation, then the diagonal ones. */
const ELEVATION_STEPS = [0, 0, 1, -1, 1, 1, -1, -1];
const AZIMUTH_STEPS = [1, -1, 0, 0, 1, -1, 1, -1];
/** A step must gain more than rounding error, or it would drift along a ring. */
const MIN_IMPROVEMENT = 1 + 1e-9;

/** Directions are multiples of 1°, or of 0.1° or less where lobes are only a few degrees wide. */
function countStepsPerDegree({ extentRad, heightRad, isElevated }: FarField): number {
  const radiusRad = computeNorm(extentRad) + (isElevated ? heightRad : 0);
  return 10 ** Math.max(Math.ceil(Math.log10(radiusRad / WHOLE_DEGREE_RADIUS_RAD)), 0);
}

interface ClimbOptions {
  initialStepDeg: number;
  interference?: Interference;
  isElevationFixed?: boolean;
}

function countNeighbors(isElevationFixed: boolean, includesDiagonals: boolean): number {
  if (isElevationFixed) return 2;
  return includesDiagonals ? 8 : 4;
}

/** Hill climbing: moves to any higher neighbour, and halves the step when there is none. */
export function climbLobe(
  farField: FarField,
  start: Lobe,
  { initialStepDeg, interference, isElevationFixed = false }: ClimbOptions,
): Lobe {
  const scale = countStepsPerDegree(farField);
  const fullTurn = 360 * scale;
  const maxElevation = 90 * scale;
  const minElevation = farField.hasGround ? 0 : -maxElevation;
  // Adding 0 turns −0 into 0.
  let elevation = Math.round(start.elevationDeg * scale) + 0;
  let azimuth = Math.round(start.azimuthDeg * scale) % fullTurn;
  let eirpW = farField.computeEirpW(elevation / scale, azimuth / scale, interference);
  let step = 2 ** Math.max(Math.floor(Math.log2(initialStepDeg * scale)), 0);
  for (let neighbor = 0, failureCount = 0, successCount = 0; step >= 1;) {
    // Meridians converge toward a pole, and at the pole every neighbour is on a different one.
    const isAtPole = Math.abs(elevation) === maxElevation;
    const azimuthStep = Math.min(
      Math.round(step / Math.cos((elevation / scale) * RADIANS_PER_DEGREE)),
      fullTurn / 8,
    );
    const elevationSteps = isAtPole ? -Math.sign(elevation) : ELEVATION_STEPS[neighbor];
    const azimuthSteps = isAtPole ? neighbor : AZIMUTH_STEPS[neighbor];
    const nextElevation = clampValue(elevation + elevationSteps * step, minElevation, maxElevation);
    const nextAzimuth = (azimuth + azimuthSteps * azimuthStep + fullTurn) % fullTurn;
    const nextEirpW = farField.computeEirpW(
      nextElevation / scale,
      nextAzimuth / scale,
      interference,
    );
    if (nextEirpW > eirpW * MIN_IMPROVEMENT) {
      elevation = nextElevation;
      azimuth = nextAzimuth;
      eirpW = nextEirpW;
      failureCount = 0;
      if (++successCount % SUCCESSES_PER_DOUBLING === 0 && step < MAX_STEP_DEG * scale) step *= 2;
      if (successCount === MAX_SUCCESS_COUNT) break;
      continue;
    }
    const neighborCount = countNeighbors(isElevationFixed, step === 1 || isAtPole);
    neighbor = (neighbor + 1) % neighborCount;
    if (++failureCount >= neighborCount) {
      step /= 2;
      failureCount = 0;
    }
  }
  return { elevationDeg: elevation / scale, azimuthDeg: azimuth / scale, eirpW };
}

const SAMPLES_PER_FRINGE = 6;

/**
 * An elevated antenna's first interference maximum above (side 1) or below (side −1) a direction. They
 * repeat whenever sin(elevation) changes by π / kh.
 */
function findAdjacentFringe(
  farField: FarField,
  { elevationDeg, azimuthDeg }: Lobe,
  side: number,
): Lobe {
  const sineStep = Math.PI / farField.heightRad / SAMPLES_PER_FRINGE;
  let best = { elevationDeg, azimuthDeg, eirpW: 0 };
  for (let index = 0; index < SAMPLES_PER_FRINGE; index++) {
    const sine = Math.sin(elevationDeg * RADIANS_PER_DEGREE) + side * (index + 0.5) * sineStep;
    const sampleDeg = Math.asin(clampValue(sine, 0, 1)) / RADIANS_PER_DEGREE;
    const eirpW = farField.computeEirpW(sampleDeg, azimuthDeg);
    if (eirpW > best.eirpW) best = { elevationDeg: sampleDeg, azimuthDeg, eirpW };
  }
  return climbLobe(farField, best, { initialStepDeg: sineStep / RADIANS_PER_DEGREE });
}

/** The peaks near a local maximum of `surveyLobes`. */
export function refineLobe(farField: FarField, sample: Lobe): Lobe[] {
  const initialStepDeg = Math.min(
    1 / computeNorm(farField.extentRad) / RADIANS_PER_DEGREE,
    MAX_STEP_DEG,
  );
  if (!farField.isElevated) return [climbLobe(farField, sample, { initialStepDeg })];
  const envelopePeak = climbLobe(farField, sample, { initialStepDeg, interference: 'envelope' });
  // Any soil reflects fully at grazing incidence, in a range that can be too narrow for the survey.
  const lowestFringe = findAdjacentFringe(farField, { ...envelopePeak, elevationDeg: 0 }, 1);
  if (envelopePeak.elevationDeg === 0) return [lowestFringe];
  return [lowestFringe, ...[-1, 1].map(side => findAdjacentFringe(farField, envelopePeak, side))];
}

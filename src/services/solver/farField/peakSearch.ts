import { type ProgressCallback, splitProgress } from '../progress';
import type { FarField } from './farField';
import { isTied, type Lobe, mergeTiedLobes, normalizeAzimuthDeg } from './lobe';
import { climbLobe, MAX_STEP_DEG, refineLobe } from './lobeRefinement';
import { surveyLobes } from './lobeSurvey';

/** A lobe whose sample is below this fraction of the largest sample cannot be the peak. */
const MIN_LOBE_RATIO = 0.3;
const MAX_LOBE_COUNT = 16;

/** The distinct lobes that could be the peak, strongest first. */
export function findMajorLobes(farField: FarField, onProgress: ProgressCallback): Lobe[] {
  const [onSurveyProgress, onRefineProgress] = splitProgress(onProgress, [4, 1]);
  const samples = mergeTiedLobes(surveyLobes(farField, MIN_LOBE_RATIO, onSurveyProgress));
  const lobes = samples.slice(0, MAX_LOBE_COUNT).flatMap((sample, index, { length }) => {
    onRefineProgress(index / length);
    return refineLobe(farField, sample);
  });
  return mergeTiedLobes(lobes);
}

/**
 * Where the peak is a ring or has symmetric copies, moves it to the elevation nearest 0° and then to
 * the lowest azimuth.
 */
export function resolvePeakTies(farField: FarField, strongest: Lobe): Lobe {
  let peak = strongest;
  function tryDirection(elevationDeg: number, azimuthDeg: number): void {
    const lobe = {
      elevationDeg,
      azimuthDeg,
      eirpW: farField.computeEirpW(elevationDeg, azimuthDeg),
    };
    if (isTied(strongest, lobe)) peak = lobe;
  }

  if (peak.elevationDeg !== 0 && !farField.hasGround) {
    const options = { initialStepDeg: MAX_STEP_DEG, isElevationFixed: true };
    const horizonLobe = climbLobe(farField, { ...peak, elevationDeg: 0 }, options);
    if (isTied(strongest, horizonLobe)) peak = horizonLobe;
  }
  const { azimuthDeg } = peak;
  for (const candidateDeg of [0, -azimuthDeg, 180 - azimuthDeg, 180 + azimuthDeg].map(
    normalizeAzimuthDeg,
  )) {
    if (candidateDeg < peak.azimuthDeg) tryDirection(peak.elevationDeg, candidateDeg);
    const canInvert = !farField.hasGround && peak.elevationDeg !== 0;
    if (candidateDeg < peak.azimuthDeg && canInvert) tryDirection(-peak.elevationDeg, candidateDeg);
  }
  if (peak.elevationDeg < 0) tryDirection(-peak.elevationDeg, peak.azimuthDeg);
  return peak;
}

export function findPeak(farField: FarField, onProgress: ProgressCallback): Lobe {
  return resolvePeakTies(farField, findMajorLobes(farField, onProgress)[0]);
}

import { RADIANS_PER_DEGREE } from '../../model/scalars';
import { computeNorm } from '../../model/vector';
import type { FarField } from '../farField/farField';
import { compareDirections, isTied, type Lobe, mergeTiedLobes } from '../farField/lobe';
import { climbLobe } from '../farField/lobeRefinement';
import { findMajorLobes, resolvePeakTies } from '../farField/peakSearch';
import { computeInnerProduct, type ComplexVector } from '../numerics/complexVector';
import type { ProgressCallback } from '../progress';

/**
 * The bound on the field's change between surveys, as a fraction of the peak. Every point is within half
 * of that from a survey, which is too little to lift a minor lobe above the peak.
 */
const MAX_FIELD_CHANGE = 0.8;
const MAX_TRACKED_POINT_COUNT = 32;

export interface PatternPoint {
  farField: FarField;
  solution: ComplexVector;
  onPeak(peak: Lobe): void;
}

interface TrackedPoint extends PatternPoint {
  /** Strongest first. */
  lobes: Lobe[];
}

/** The change in the shape of the currents, plus the mean change in the phase of their paths. */
function estimateDrift(surveyed: TrackedPoint, { solution, farField }: PatternPoint): number {
  const overlap = computeInnerProduct(surveyed.solution, solution);
  const normProduct =
    computeInnerProduct(solution, solution).re *
    computeInnerProduct(surveyed.solution, surveyed.solution).re;
  const shapeChange = Math.sqrt(Math.max(1 - (overlap.re ** 2 + overlap.im ** 2) / normProduct, 0));
  const sizeChangeRad = computeNorm(farField.extentRad) - computeNorm(surveyed.farField.extentRad);
  const heightChangeRad = farField.isElevated
    ? farField.heightRad - surveyed.farField.heightRad
    : 0;
  return (
    shapeChange +
    sizeChangeRad / 2 +
    heightChangeRad * Math.sin(surveyed.lobes[0].elevationDeg * RADIANS_PER_DEGREE)
  );
}

function followLobes(farField: FarField, lobes: Lobe[]): Lobe[] {
  return mergeTiedLobes(lobes.map(lobe => climbLobe(farField, lobe, { initialStepDeg: 0 })));
}

/** Adds the lobes that appear at a point to the earlier points, for as long as they are distinct there. */
function followBackward(earlierPoints: TrackedPoint[], lobes: Lobe[]): void {
  let newLobes = lobes;
  for (let index = earlierPoints.length - 1; index >= 0 && newLobes.length > 0; index--) {
    const point = earlierPoints[index];
    const movedLobes = newLobes.filter(lobe =>
      point.lobes.every(other => compareDirections(lobe, other) !== 0),
    );
    newLobes = followLobes(point.farField, movedLobes).filter(
      lobe => !point.lobes.some(other => isTied(lobe, other)),
    );
    if (newLobes.length > 0) point.lobes = mergeTiedLobes(point.lobes.concat(newLobes));
  }
}

/**
 * Finds the peak at each point of a sweep. It surveys the whole pattern only when the currents have
 * drifted since the last survey. In between, it follows the major lobes from point to point.
 */
export class PeakTracker {
  private surveyed: TrackedPoint | null = null;
  private maxDrift = 0;
  /** The points since `surveyed`. A later point can still reveal a higher lobe in them. */
  private pending: TrackedPoint[] = [];

  /** Points are added in order of frequency. Each `onPeak` is called in that order, by the last point. */
  addPoint(point: PatternPoint, isLast: boolean, onProgress: ProgressCallback): void {
    const { surveyed, pending } = this;
    const { farField, solution, onPeak } = point;
    const canFollow =
      surveyed !== null &&
      !isLast &&
      pending.length < MAX_TRACKED_POINT_COUNT &&
      estimateDrift(surveyed, point) <= this.maxDrift;
    const lobes = canFollow
      ? followLobes(farField, (pending[pending.length - 1] ?? surveyed).lobes)
      : findMajorLobes(farField, onProgress);
    followBackward(pending, lobes);
    pending.push({ farField, solution, onPeak, lobes });
    if (canFollow) return;

    this.surveyed = pending[pending.length - 1];
    // The more the currents cancel each other, the smaller the change that reshapes the pattern.
    this.maxDrift = MAX_FIELD_CHANGE * Math.sqrt(lobes[0].eirpW / farField.computeMaxEirpW());
    this.pending = [];
    for (const finished of pending) {
      finished.onPeak(resolvePeakTies(finished.farField, finished.lobes[0]));
    }
  }
}

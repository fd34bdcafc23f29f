import {
  addScaledVector,
  computeEuclideanNorm,
  computeInnerProduct,
  type ComplexValue,
  type ComplexVector,
} from '../numerics/complexVector';
import { MAX_SAMPLE_COUNT, RationalInterpolant } from './rationalInterpolant';

/** A band with no more unsolved points than this is solved directly. */
const MAX_DIRECT_POINT_COUNT = 5;
/**
 * The limit on a prediction's relative error in the currents, and in the complex power as a fraction of
 * the real power. The second bounds ΔΓ by half this value, for any reference impedance.
 */
const TOLERANCE = 5e-4;
/** This many consecutive predictions must be confirmed by direct solutions. */
const REQUIRED_CONFIRMATION_COUNT = 2;

export interface SweepProblem {
  /** Strictly ascending. */
  frequenciesMHz: number[];
  /** The right side V of the system, with which a solution I has the complex power conj(V)·I. */
  voltages: ComplexVector;
  solveDirectly(pointIndex: number): ComplexVector;
  /** Receives the solution at every point, in ascending order. */
  onSolution(pointIndex: number, solution: ComplexVector): void;
}

/** Overwrites `prediction` with its error. */
function isAccurate(
  prediction: ComplexVector,
  solution: ComplexVector,
  voltages: ComplexVector,
): boolean {
  addScaledVector(prediction, solution, { re: -1, im: 0 });
  const powerError = computeInnerProduct(voltages, prediction);
  return (
    computeEuclideanNorm(prediction) <= TOLERANCE * computeEuclideanNorm(solution) &&
    Math.hypot(powerError.re, powerError.im) <=
      TOLERANCE * Math.abs(computeInnerProduct(voltages, solution).re)
  );
}

/** The interpolant of the points in pointIndices, which are consecutive. */
class Band {
  readonly interpolant = new RationalInterpolant();
  private readonly samplePowers: ComplexValue[] = [];
  private readonly predictedPowers: (ComplexValue | undefined)[] = [];
  private readonly centerMHz: number;
  private readonly halfSpanMHz: number;

  constructor(
    private readonly problem: SweepProblem,
    pointIndices: number[],
  ) {
    const startMHz = problem.frequenciesMHz[pointIndices[0]];
    this.halfSpanMHz =
      (problem.frequenciesMHz[pointIndices[pointIndices.length - 1]] - startMHz) / 2;
    this.centerMHz = startMHz + this.halfSpanMHz;
  }

  addSample(pointIndex: number, solution: ComplexVector): void {
    this.interpolant.addSample(this.getPosition(pointIndex), solution);
    this.samplePowers.push(computeInnerProduct(this.problem.voltages, solution));
  }

  predictSolution(pointIndex: number): ComplexVector {
    return this.interpolant.evaluate(this.getPosition(pointIndex));
  }

  /**
   * Predicts the complex power at each of pointIndices. `isStable` is whether every prediction is within
   * the tolerance of the previous call's, which exposes a spurious pole from the latest sample. The
   * interpolation error is proportional to 1/|denominator|, and matters most where the power is low.
   */
  assessPoints(pointIndices: number[]): { isStable: boolean; leastCertainIndex: number } {
    let isStable = true;
    const certainties = pointIndices.map(pointIndex => {
      const power = this.interpolant.evaluateScalar(
        this.getPosition(pointIndex),
        this.samplePowers,
      );
      const previous = this.predictedPowers[pointIndex];
      this.predictedPowers[pointIndex] = power;
      const realPower = Math.abs(power.re);
      isStable &&=
        previous !== undefined &&
        Math.hypot(power.re - previous.re, power.im - previous.im) <= TOLERANCE * realPower;
      return realPower * power.denominatorMagnitude || 0;
    });
    return {
      isStable,
      leastCertainIndex: pointIndices[certainties.indexOf(Math.min(...certainties))],
    };
  }

  private getPosition(pointIndex: number): number {
    return (this.problem.frequenciesMHz[pointIndex] - this.centerMHz) / this.halfSpanMHz;
  }
}

/**
 * Adds direct solutions where the interpolant is least certain, until it predicts them. Returns null
 * when the band needs more than MAX_SAMPLE_COUNT.
 */
function fitBand(
  problem: SweepProblem,
  pointIndices: number[],
  solutions: Map<number, ComplexVector>,
): Band | null {
  const band = new Band(problem, pointIndices);
  solutions.forEach((solution, pointIndex) => {
    if (pointIndices.includes(pointIndex)) band.addSample(pointIndex, solution);
  });
  let unsolvedIndices = pointIndices.filter(pointIndex => !solutions.has(pointIndex));
  let confirmationCount = 0;
  while (unsolvedIndices.length > 0) {
    const { isStable, leastCertainIndex: pointIndex } = band.assessPoints(unsolvedIndices);
    if (isStable && confirmationCount >= REQUIRED_CONFIRMATION_COUNT) break;
    const { sampleCount } = band.interpolant;
    if (sampleCount >= MAX_SAMPLE_COUNT && unsolvedIndices.length > MAX_DIRECT_POINT_COUNT)
      return null;
    const solution = problem.solveDirectly(pointIndex);
    const isConfirmed =
      sampleCount > 1 && isAccurate(band.predictSolution(pointIndex), solution, problem.voltages);
    confirmationCount = isConfirmed ? confirmationCount + 1 : 0;
    solutions.set(pointIndex, solution);
    band.addSample(pointIndex, solution);
    unsolvedIndices = unsolvedIndices.filter(index => index !== pointIndex);
  }
  return band;
}

function sweepBand(
  problem: SweepProblem,
  pointIndices: number[],
  solutions: Map<number, ComplexVector>,
): void {
  const band = fitBand(problem, pointIndices, solutions);
  if (band === null) {
    const middle = Math.floor(pointIndices.length / 2);
    sweepBand(problem, pointIndices.slice(0, middle), solutions);
    sweepBand(problem, pointIndices.slice(middle), solutions);
    return;
  }
  for (const pointIndex of pointIndices) {
    problem.onSolution(pointIndex, solutions.get(pointIndex) ?? band.predictSolution(pointIndex));
    solutions.delete(pointIndex);
  }
}

/**
 * Finds the solution at every frequency from direct solutions at a few of them. No point is solved
 * twice, so where interpolation cannot be confirmed, the cost approaches that of solving every point.
 */
export function sweepAdaptively(problem: SweepProblem): void {
  sweepBand(
    problem,
    problem.frequenciesMHz.map((_, index) => index),
    new Map(),
  );
}

import type Complex from 'complex.js';
import { range } from 'd3-array';
import { interpolateNumber } from 'd3-interpolate';
import type { ImpedancePoint } from '../model/types';
import { computeReflectionCoefficient, computeSwr } from './swr';

/** The curve has at least this many intervals, which locates a minimum to 0.13% of the span. */
const MIN_INTERVAL_COUNT = 400;
/** Half the angle through which Γ may turn between two points of the curve. */
const MAX_HALF_ARC_RAD = 0.03;
/** A fraction of one step. It ends the subdivision at a pole. */
const MIN_INTERVAL = 1e-6;
/** The two estimates of a step must agree to this ΔΓ. */
const MAX_GAMMA_ERROR = 0.03;

export interface SwrImpedancePoint extends ImpedancePoint {
  swr: number;
}

export interface SweepCurve {
  /** The calculated points, and interpolated ones between them, in order of frequency. */
  points: SwrImpedancePoint[];
  /** False when a step is too long to interpolate, so that it may hide or distort a minimum. */
  isResolved: boolean;
}

interface GammaPoint {
  frequencyMHz: number;
  gamma: Complex;
}

type Step = [start: GammaPoint, end: GammaPoint];

/**
 * At fraction t of a step, Γ(t) = ((1 − t)·Γ₁ + w·t·Γ₂) / (1 − t + w·t). That is an arc of a circle,
 * which is the locus of both a series and a parallel resonance. This is the weight w for which the
 * arc also passes through `neighbor`.
 */
function fitWeight([start, end]: Step, neighbor: GammaPoint): Complex {
  return start.gamma
    .sub(neighbor.gamma)
    .div(neighbor.gamma.sub(end.gamma))
    .mul((end.frequencyMHz - neighbor.frequencyMHz) / (neighbor.frequencyMHz - start.frequencyMHz));
}

function computeDenominator(weight: Complex, fraction: number): Complex {
  return weight.mul(fraction).add(1 - fraction);
}

function evaluateArc([start, end]: Step, weight: Complex, fraction: number): GammaPoint {
  const numerator = start.gamma.mul(1 - fraction).add(end.gamma.mul(weight).mul(fraction));
  return {
    frequencyMHz: interpolateNumber(start.frequencyMHz, end.frequencyMHz)(fraction),
    gamma: numerator.div(computeDenominator(weight, fraction)),
  };
}

/** Fractions strictly between `lower` and `upper`, closer together where the arc turns faster. */
function listFractions(weight: Complex, maxInterval: number, lower = 0, upper = 1): number[] {
  const halfArcRad = computeDenominator(weight, upper).div(computeDenominator(weight, lower)).arg();
  const limit = Math.abs(halfArcRad) > MAX_HALF_ARC_RAD ? MIN_INTERVAL : maxInterval;
  if (upper - lower <= limit) return [];
  const middle = (lower + upper) / 2;
  return [
    ...listFractions(weight, maxInterval, lower, middle),
    middle,
    ...listFractions(weight, maxInterval, middle, upper),
  ];
}

/**
 * The points inside the step that follows points[index]. Each of the two nearest other points gives
 * an estimate; null unless they agree.
 */
function interpolateStep(points: GammaPoint[], index: number): GammaPoint[] | null {
  const step: Step = [points[index], points[index + 1]];
  const neighbors = [-1, 2, -2, 3].flatMap(offset => points[index + offset] ?? []);
  if (neighbors.length < 2) return null;

  const [firstWeight, secondWeight] = [
    fitWeight(step, neighbors[0]),
    fitWeight(step, neighbors[1]),
  ];
  const meanWeight = firstWeight.add(secondWeight).div(2);
  const fractions = listFractions(meanWeight, (points.length - 1) / MIN_INTERVAL_COUNT);
  const doEstimatesAgree = fractions.every(fraction => {
    const { gamma } = evaluateArc(step, firstWeight, fraction);
    return gamma.sub(evaluateArc(step, secondWeight, fraction).gamma).abs() <= MAX_GAMMA_ERROR;
  });
  if (!doEstimatesAgree) return null;
  return fractions.map(fraction => evaluateArc(step, meanWeight, fraction));
}

/** Z = Z₀·(1 + Γ) / (1 − Γ). */
function convertGammaPoint(
  { frequencyMHz, gamma }: GammaPoint,
  refImpedanceOhm: number,
): SwrImpedancePoint {
  const { re: zR, im: zX } = gamma.add(1).div(gamma.neg().add(1)).mul(refImpedanceOhm);
  return { frequencyMHz, zR, zX, swr: computeSwr({ zR, zX }, refImpedanceOhm) };
}

/**
 * Fills in the impedance between the points of a sweep, so that the lowest SWR and the bandwidth do
 * not depend on where the steps fall.
 */
export function createSweepCurve(points: SwrImpedancePoint[], refImpedanceOhm: number): SweepCurve {
  const gammaPoints = points.map(point => ({
    frequencyMHz: point.frequencyMHz,
    gamma: computeReflectionCoefficient(point, refImpedanceOhm),
  }));
  const steps = range(points.length - 1).map(index => interpolateStep(gammaPoints, index));
  return {
    points: points.flatMap((point, index) => [
      point,
      ...(steps[index] ?? []).map(gammaPoint => convertGammaPoint(gammaPoint, refImpedanceOhm)),
    ]),
    isResolved: !steps.includes(null),
  };
}

import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import type { VariableValues } from './designSpace';
import type { SearchSpace } from './searchSpace';

interface LeastSquaresProblem {
  space: SearchSpace;
  /** Returns null for an invalid design. The origin of `space` must be valid. */
  computeResiduals(values: VariableValues): number[] | null;
  /** The search ends when the cost, or its decrease in one step, is below this. */
  costTolerance: number;
  maxStepCount: number;
}

interface Minimum {
  values: VariableValues;
  /** Whether a limit of `space` stopped the search. */
  isAtLimit: boolean;
}

/** All in units of the SearchSpace. */
const DIFFERENCE_STEP = 0.02;
const INITIAL_STEP_LIMIT = 4;
const MIN_STEP_LIMIT = 0.05;
const MAX_COORDINATE_STEP = 4;

const STEP_LIMIT_GROWTH = 3;
const STEP_LIMIT_REDUCTION = 4;
const INVALID_DESIGN_RESIDUAL = 1e6;

export function computeCost(residuals: number[]): number {
  return residuals.reduce((sum, residual) => sum + residual * residual, 0);
}

/**
 * Caches each point, because the library evaluates some of them repeatedly, and appends a residual
 * that is large for an invalid design. Its derivative holds a variable that borders on one.
 */
function createResidualFunction(problem: LeastSquaresProblem): (point: number[]) => number[] {
  const residualsByPoint = new Map<string, number[]>();
  let lastValidResiduals: number[] = [];
  return point => {
    const cachedResiduals = residualsByPoint.get(point.join());
    if (cachedResiduals !== undefined) return cachedResiduals;
    const validResiduals = problem.computeResiduals(problem.space.getValues(point));
    lastValidResiduals = validResiduals ?? lastValidResiduals;
    const residuals = [...lastValidResiduals, validResiduals ? 0 : INVALID_DESIGN_RESIDUAL];
    residualsByPoint.set(point.join(), residuals);
    return residuals;
  };
}

/**
 * One Levenberg-Marquardt step, which returns `point` unless the cost falls. The damping
 * ‖r‖² / (4·stepLimit²) bounds the step's length by stepLimit, whatever the scale of the residuals r.
 */
function takeStep(
  getResiduals: (point: number[]) => number[],
  { minimums, maximums }: SearchSpace,
  point: number[],
  stepLimit: number,
): number[] {
  const residuals = getResiduals(point);
  return levenbergMarquardt(
    { x: residuals.map((_, index) => index), y: residuals.map(() => 0) },
    trialPoint => {
      const trialResiduals = getResiduals(trialPoint);
      return index => trialResiduals[index];
    },
    {
      initialValues: point,
      minValues: point.map((value, axis) => Math.max(value - MAX_COORDINATE_STEP, minimums[axis])),
      maxValues: point.map((value, axis) => Math.min(value + MAX_COORDINATE_STEP, maximums[axis])),
      gradientDifference: point.map((value, axis) =>
        value + DIFFERENCE_STEP > maximums[axis] ? -DIFFERENCE_STEP : DIFFERENCE_STEP,
      ),
      damping: computeCost(residuals) / (4 * stepLimit ** 2),
      errorTolerance: 0,
      maxIterations: 1,
    },
  ).parameterValues;
}

/**
 * Minimises the sum of the squared residuals. A step costs one evaluation for each axis and one
 * more; a step that is retried with a lower limit costs only one.
 */
export function minimizeResiduals(problem: LeastSquaresProblem): Minimum {
  const { space, costTolerance, maxStepCount } = problem;
  const getResiduals = createResidualFunction(problem);
  let point = space.minimums.map(() => 0);
  let stepLimit = INITIAL_STEP_LIMIT;

  for (let stepIndex = 0; stepIndex < maxStepCount && stepLimit >= MIN_STEP_LIMIT; stepIndex++) {
    const cost = computeCost(getResiduals(point));
    if (cost < costTolerance) break;
    point = takeStep(getResiduals, space, point, stepLimit);
    const costDecrease = cost - computeCost(getResiduals(point));
    if (costDecrease > 0 && costDecrease < costTolerance) break;
    stepLimit = costDecrease > 0 ? stepLimit * STEP_LIMIT_GROWTH : stepLimit / STEP_LIMIT_REDUCTION;
  }
  return {
    values: space.getValues(point),
    isAtLimit: point.some(
      (value, axis) => value === space.minimums[axis] || value === space.maximums[axis],
    ),
  };
}

import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import { clampValue } from '../model/scalars';
import type { Model } from '../model/types';
import type { DesignAnalyzer } from './designAnalyzer';
import type { VariableValues } from './designSpace';
import { minimizeResiduals } from './minimizeResiduals';
import { computeMismatchResiduals } from './objectives';
import { createProportionalSpace, type SearchSpace } from './searchSpace';

/** The SWR minimum of a model. */
interface ModelDip {
  frequencyMHz: number;
  swr: number;
}

const MAX_DIP_OFFSET = 0.15;
const DIP_COST_TOLERANCE = 1e-6;
const MAX_DIP_STEP_COUNT = 16;
/** In units of the SearchSpace. */
const PROBE_COORDINATE = 1;
const MAX_SECANT_STEP_COUNT = 4;
/** A secant step that changes the coordinate by less than this fraction is the last. */
const SECANT_TOLERANCE = 0.1;
/** A change that raises the lowest SWR by more than this factor spoils the match. */
const MAX_SWR_FACTOR = 1.15;

/** Descends the SWR curve from expectedMHz. Returns null if it is still falling 15% away. */
export function findModelDip(
  analyzer: DesignAnalyzer,
  model: Model,
  expectedMHz: number,
): ModelDip | null {
  const limitFrequency = (factor: number): number =>
    clampValue(factor * expectedMHz, MIN_FREQUENCY_MHZ, MAX_FREQUENCY_MHZ);
  const [minimum, value, maximum] = [1 - MAX_DIP_OFFSET, 1, 1 + MAX_DIP_OFFSET].map(limitFrequency);
  const { values, isAtLimit } = minimizeResiduals({
    space: createProportionalSpace([{ id: 'frequencyMHz', minimum, value, maximum }]),
    computeResiduals: ({ frequencyMHz }) =>
      computeMismatchResiduals(
        analyzer.analyzeAt(model, frequencyMHz, 'none'),
        model.environment.refImpedanceOhm,
      ),
    costTolerance: DIP_COST_TOLERANCE,
    maxStepCount: MAX_DIP_STEP_COUNT,
  });
  if (isAtLimit) return null;
  const { frequencyMHz, swr } = analyzer.analyzeAt(model, values.frequencyMHz, 'none');
  return { frequencyMHz, swr };
}

interface DipShift {
  values: VariableValues;
  keepsMatch: boolean;
}

/**
 * The values on the one axis of `space` that move startDip to targetMHz, by the secant method. It
 * works on wavelengths, which are nearly linear in a length. Returns null if the minimum does not
 * follow the axis that far.
 */
export function solveDipShift(
  analyzer: DesignAnalyzer,
  space: SearchSpace,
  startDip: ModelDip,
  targetMHz: number,
): DipShift | null {
  const getWavelengthChange = (frequencyMHz: number): number =>
    1 / frequencyMHz - 1 / startDip.frequencyMHz;
  let coordinate = Math.sign(getWavelengthChange(targetMHz)) * PROBE_COORDINATE;
  for (let stepIndex = 0; stepIndex < MAX_SECANT_STEP_COUNT; stepIndex++) {
    const model = analyzer.buildValidModel(space.getValues([coordinate]));
    const dip =
      model && findModelDip(analyzer, model, stepIndex === 0 ? startDip.frequencyMHz : targetMHz);
    if (dip === null) return null;
    const factor = getWavelengthChange(targetMHz) / getWavelengthChange(dip.frequencyMHz);
    coordinate *= factor;
    if (factor <= 0 || coordinate < space.minimums[0] || coordinate > space.maximums[0])
      return null;
    if (Math.abs(factor - 1) < SECANT_TOLERANCE || Math.abs(coordinate) < PROBE_COORDINATE) {
      return {
        values: space.getValues([coordinate]),
        keepsMatch: dip.swr <= MAX_SWR_FACTOR * startDip.swr,
      };
    }
  }
  return null;
}

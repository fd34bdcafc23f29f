import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import type { Model } from '../model/types';
import type { DesignAnalyzer } from './designAnalyzer';
import type { VariableValues } from './designSpace';
import type { SearchSpace } from './searchSpace';
import { findSwrDipMHz } from './swrDip';

/** The SWR minimum of a model. */
export interface ModelDip {
  frequencyMHz: number;
  swr: number;
}

const SWEEP_HALF_SPAN = 0.15;
const SWEEP_POINT_COUNT = 120;
/** In units of the SearchSpace. */
const PROBE_COORDINATE = 1;
const MAX_SECANT_STEP_COUNT = 4;
/** A secant step that changes the coordinate by less than this fraction is the last. */
const SECANT_TOLERANCE = 0.1;
/** A change that raises the lowest SWR by more than this factor spoils the match. */
const MAX_SWR_FACTOR = 1.15;

function listSweepFrequencies(centerMHz: number): number[] {
  const startMHz = Math.max(centerMHz * (1 - SWEEP_HALF_SPAN), MIN_FREQUENCY_MHZ);
  const stopMHz = Math.min(centerMHz * (1 + SWEEP_HALF_SPAN), MAX_FREQUENCY_MHZ);
  const stepMHz = (stopMHz - startMHz) / SWEEP_POINT_COUNT;
  return Array.from({ length: SWEEP_POINT_COUNT }, (_, index) => startMHz + index * stepMHz);
}

export function findModelDip(
  analyzer: DesignAnalyzer,
  model: Model,
  expectedMHz: number,
): ModelDip | null {
  const points = analyzer.sweepModel(model, listSweepFrequencies(expectedMHz));
  const frequencyMHz = findSwrDipMHz(points, model.environment.refImpedanceOhm, expectedMHz);
  if (frequencyMHz === null) return null;
  return { frequencyMHz, swr: analyzer.analyzeAt(model, frequencyMHz, 'none').swr };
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

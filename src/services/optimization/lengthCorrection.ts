import { MAX_FREQUENCY_MHZ, MIN_FREQUENCY_MHZ } from '../model/limits';
import type { Measurement, Model, ParametricModel } from '../model/types';
import type { JobControl } from '../solver/jobControl';
import { solveModel } from '../solver/solveModel';
import type { LengthCorrection } from '../templates/template';
import { createDesignAnalyzer, omitProgress } from './designAnalyzer';
import {
  listVariableChanges,
  selectVariables,
  type VariableChange,
  type VariableValues,
} from './designSpace';
import { createDesignSpace } from './designVariables';
import { findMeasuredDip } from './measuredDip';
import { createIndependentSpace, createProportionalSpace, type SearchSpace } from './searchSpace';
import { findSwrDipMHz } from './swrDip';
import { selectTrimCandidate } from './trimCandidates';

export type CorrectionAdvice =
  | { status: 'noMinimum' }
  /** `noSensitivity`: the model has no SWR minimum that its lengths move by the required amount. */
  | { status: 'tooFar' | 'onFrequency' | 'noSensitivity'; measuredMHz: number }
  | { status: 'changePart'; measuredMHz: number; part: LengthCorrection; change: VariableChange }
  | { status: 'scaleLengths'; measuredMHz: number; changes: VariableChange[] };

/** A larger offset indicates a fault, not a wire that needs trimming. */
export const MAX_FREQUENCY_OFFSET = 0.15;
/** A smaller offset is 5 mm on each leg of a 40 m dipole. */
const MIN_FREQUENCY_OFFSET = 0.0005;
const SECANT_STEP_COUNT = 2;
/** In units of the SearchSpace. */
const PROBE_CORRECTION = 1;

const SWEEP_HALF_SPAN = 0.2;
const SWEEP_POINT_COUNT = 161;

function findModelDipMHz(
  { geometry, environment }: Model,
  expectedMHz: number,
  control: JobControl<never>,
): number | null {
  const startMHz = Math.max(expectedMHz * (1 - SWEEP_HALF_SPAN), MIN_FREQUENCY_MHZ);
  const stopMHz = Math.min(expectedMHz * (1 + SWEEP_HALF_SPAN), MAX_FREQUENCY_MHZ);
  const frequenciesMHz = Array.from(
    { length: SWEEP_POINT_COUNT },
    (_, index) => startMHz + ((stopMHz - startMHz) * index) / SWEEP_POINT_COUNT,
  );
  const result = solveModel(
    { geometry, environment, frequenciesMHz, patternDetail: 'none' },
    omitProgress(control),
  );
  const points = result.type === 'sweep' ? result.points : [];
  return findSwrDipMHz(points, environment.refImpedanceOhm, expectedMHz);
}

/**
 * The coordinate in `space` that multiplies the frequency of the SWR minimum by frequencyRatio, by
 * two secant steps: the first measures the sensitivity, and the second corrects it over the whole
 * change. Returns null where the minimum does not follow the variable.
 */
function solveCorrection(
  space: SearchSpace,
  frequencyRatio: number,
  getDipRatio: (values: VariableValues) => number | null,
): number | null {
  let coordinate = frequencyRatio > 1 ? -PROBE_CORRECTION : PROBE_CORRECTION;
  for (let stepIndex = 0; stepIndex < SECANT_STEP_COUNT; stepIndex++) {
    const dipRatio = getDipRatio(space.getValues([coordinate]));
    if (dipRatio === null) return null;
    // The resonant wavelength, not the frequency, is linear in a length.
    const factor = (1 - frequencyRatio) / (1 / dipRatio - 1);
    coordinate *= factor;
    if (factor <= 0 || coordinate < space.minimums[0] || coordinate > space.maximums[0])
      return null;
    if (Math.abs(coordinate) < PROBE_CORRECTION) break;
  }
  return coordinate;
}

/** What to change on the built antenna to move its measured SWR minimum to the model's frequency. */
export function computeLengthCorrection(
  { model, measurement }: { model: ParametricModel; measurement: Measurement },
  control: JobControl<never>,
): CorrectionAdvice {
  const targetMHz = model.environment.frequencyMHz;
  const dip = findMeasuredDip(measurement, model.environment);
  if (dip.status === 'noMinimum') return dip;
  const measuredMHz = dip.frequencyMHz;
  const frequencyOffset = Math.abs(measuredMHz / targetMHz - 1);
  if (frequencyOffset > MAX_FREQUENCY_OFFSET) return { status: 'tooFar', measuredMHz };
  if (frequencyOffset < MIN_FREQUENCY_OFFSET) return { status: 'onFrequency', measuredMHz };

  const space = createDesignSpace(model);
  const analyzer = createDesignAnalyzer(space, {}, control);
  const part = selectTrimCandidate(space, analyzer, targetMHz);
  const modelDipMHz = part && findModelDipMHz(model, targetMHz, control);
  if (part === null || modelDipMHz === null) return { status: 'noSensitivity', measuredMHz };

  const getDipRatio = (values: VariableValues): number | null => {
    const changedModel = analyzer.buildValidModel(values);
    const changedDipMHz = changedModel && findModelDipMHz(changedModel, targetMHz, control);
    return changedDipMHz && changedDipMHz / modelDipMHz;
  };
  const listChanges = (searchSpace: SearchSpace): VariableChange[] | null => {
    const coordinate = solveCorrection(searchSpace, targetMHz / measuredMHz, getDipRatio);
    if (coordinate === null) return null;
    return listVariableChanges(space.variables, searchSpace.getValues([coordinate]));
  };

  const partVariables = selectVariables(space.variables, [part.variableId]);
  const partChanges = listChanges(createIndependentSpace(partVariables, targetMHz));
  if (partChanges !== null)
    return { status: 'changePart', measuredMHz, part, change: partChanges[0] };
  const changes = listChanges(
    createProportionalSpace(space.variables.filter(({ kind }) => kind === 'length')),
  );
  return changes === null
    ? { status: 'noSensitivity', measuredMHz }
    : { status: 'scaleLengths', measuredMHz, changes };
}

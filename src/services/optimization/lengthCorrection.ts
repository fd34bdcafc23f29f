import type { DesignVariable } from '../model/designVariable';
import type { Measurement, ParametricModel } from '../model/types';
import type { JobControl } from '../solver/jobControl';
import type { LengthCorrection } from '../templates/template';
import { createDesignAnalyzer } from './designAnalyzer';
import {
  assignValues,
  listVariableChanges,
  selectVariables,
  type DesignSpace,
  type VariableChange,
  type VariableValues,
} from './designSpace';
import { createDesignSpace } from './designVariables';
import { findModelDip, solveDipShift } from './dipSensitivity';
import { findMeasuredDip } from './measuredDip';
import { createIndependentSpace, createProportionalSpace } from './searchSpace';
import { selectTrimCandidate } from './trimCandidates';

type Correction =
  /** `noSensitivity`: the model has no SWR minimum that its lengths move by the required amount. */
  | { status: 'tooFar' | 'onFrequency' | 'noSensitivity' }
  | { status: 'changePart'; part: LengthCorrection; change: VariableChange }
  | { status: 'scaleLengths'; changes: VariableChange[] };

export type CorrectionAdvice = { status: 'noMinimum' } | (Correction & { measuredMHz: number });

/** A larger offset indicates a fault, not a wire that needs trimming. */
export const MAX_FREQUENCY_OFFSET = 0.15;
/** This offset is 5 mm on each leg of a 40 m dipole. */
const MIN_FREQUENCY_OFFSET = 0.0005;

function selectLengths(variables: DesignVariable[]): DesignVariable[] {
  return variables.filter(({ kind }) => kind === 'length');
}

/** The likeliest cause of an offset, such as insulation, makes every length wrong by one factor. */
function estimateBuiltValues({ variables }: DesignSpace, lengthFactor: number): VariableValues {
  return Object.fromEntries(
    selectLengths(variables).map(({ id, value, minimum }) => [
      id,
      Math.max(value * lengthFactor, minimum),
    ]),
  );
}

/** Prefers changing one part. Where that would spoil a beam's match, every element changes. */
function findCorrection(
  model: ParametricModel,
  frequencyRatio: number,
  control: JobControl<never>,
): Correction {
  const { frequencyMHz } = model.environment;
  const space = createDesignSpace(model);
  const designAnalyzer = createDesignAnalyzer(space, {}, control);
  const part = selectTrimCandidate(space, designAnalyzer, frequencyMHz);
  if (part === null) return { status: 'noSensitivity' };

  const estimatedValues = estimateBuiltValues(space, frequencyRatio);
  const builtValues = designAnalyzer.buildValidModel(estimatedValues) ? estimatedValues : {};
  const analyzer = createDesignAnalyzer(space, builtValues, control);
  const dip = findModelDip(analyzer, space.buildModel(builtValues), frequencyMHz / frequencyRatio);
  if (dip === null) return { status: 'noSensitivity' };

  const targetMHz = frequencyRatio * dip.frequencyMHz;
  const variables = assignValues(space.variables, builtValues);
  const partSpace = createIndependentSpace(
    selectVariables(variables, [part.variableId]),
    frequencyMHz,
  );
  const partShift = solveDipShift(analyzer, partSpace, dip, targetMHz);
  const lengths = selectLengths(variables);
  if (!partShift?.keepsMatch && lengths.length > 1) {
    const shift = solveDipShift(analyzer, createProportionalSpace(lengths), dip, targetMHz);
    if (shift !== null)
      return { status: 'scaleLengths', changes: listVariableChanges(variables, shift.values) };
  }
  if (partShift === null) return { status: 'noSensitivity' };
  return {
    status: 'changePart',
    part,
    change: listVariableChanges(variables, partShift.values)[0],
  };
}

/** What to change on the built antenna to move its measured SWR minimum to the model's frequency. */
export function computeLengthCorrection(
  { model, measurement }: { model: ParametricModel; measurement: Measurement },
  control: JobControl<never>,
): CorrectionAdvice {
  const dip = findMeasuredDip(measurement, model.environment);
  if (dip.status === 'noMinimum') return dip;
  const measuredMHz = dip.frequencyMHz;
  const targetMHz = model.environment.frequencyMHz;
  const frequencyOffset = Math.abs(measuredMHz / targetMHz - 1);
  if (frequencyOffset > MAX_FREQUENCY_OFFSET) return { status: 'tooFar', measuredMHz };
  if (frequencyOffset < MIN_FREQUENCY_OFFSET) return { status: 'onFrequency', measuredMHz };
  return { ...findCorrection(model, targetMHz / measuredMHz, control), measuredMHz };
}

import type { DesignVariable } from '../model/designVariable';
import type { ParametricModel } from '../model/types';
import type { LengthCorrection, TrimStep } from '../templates/template';

/** Values of design variables by id. A variable that is omitted keeps its value. */
export type VariableValues = Record<string, number>;

export interface TrimCandidate extends LengthCorrection {
  /** Weights the candidate's sensitivity: 1 for a part that is easy to adjust, less for others. */
  preference: number;
}

/** The models that one model's design variables can reach. */
export interface DesignSpace {
  variables: DesignVariable[];
  /** Empty when the proportions must not change; null when one of trimCandidates is trimmed. */
  trimPlan: TrimStep[] | null;
  /** The parts that a builder can change to move the resonance. */
  trimCandidates: TrimCandidate[];
  buildModel(values: VariableValues): ParametricModel;
}

export interface VariableChange {
  /** Holds the value before the change. */
  variable: DesignVariable;
  value: number;
}

export function listVariableChanges(
  variables: DesignVariable[],
  values: VariableValues,
): VariableChange[] {
  return variables
    .map(variable => ({ variable, value: values[variable.id] ?? variable.value }))
    .filter(({ variable, value }) => value !== variable.value);
}

export function selectVariables(variables: DesignVariable[], ids: string[]): DesignVariable[] {
  return variables.filter(variable => ids.includes(variable.id));
}

export function assignValues(
  variables: DesignVariable[],
  values: VariableValues,
): DesignVariable[] {
  return variables.map(variable => ({ ...variable, value: values[variable.id] ?? variable.value }));
}

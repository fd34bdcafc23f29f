import type { DesignVariable } from '../model/designVariable';
import type { TrimStep } from '../templates/template';
import type { DesignAnalyzer } from './designAnalyzer';
import { selectVariables, type DesignSpace } from './designSpace';
import { createIndependentSpace, createProportionalSpace, type SearchSpace } from './searchSpace';
import { selectTrimCandidate } from './trimCandidates';

export interface TrimSearch {
  goal: TrimStep['goal'];
  frequencyMHz: number;
  searchSpace: SearchSpace;
  isFallback?: boolean;
}

/** Scales all lengths and spacings together. */
export function planScalingSearch(variables: DesignVariable[], frequencyMHz: number): TrimSearch {
  const sizes = variables.filter(({ kind }) => kind === 'length' || kind === 'spacing');
  return { goal: 'minimumSwr', frequencyMHz, searchSpace: createProportionalSpace(sizes) };
}

function deriveTrimPlan(
  space: DesignSpace,
  analyzer: DesignAnalyzer,
  frequencyMHz: number,
): TrimStep[] {
  const candidate = selectTrimCandidate(space, analyzer, frequencyMHz);
  return candidate === null ? [] : [{ goal: 'minimumSwr', variableIds: [candidate.variableId] }];
}

/**
 * Follows the template's trim plan. An empty plan scales the whole antenna, and a model without a
 * template is trimmed at the part to which its impedance is most sensitive.
 */
export function planTrimSearches(
  space: DesignSpace,
  analyzer: DesignAnalyzer,
  modelFrequencyMHz: number,
): TrimSearch[] {
  if (space.trimPlan?.length === 0) return [planScalingSearch(space.variables, modelFrequencyMHz)];
  const steps = space.trimPlan ?? deriveTrimPlan(space, analyzer, modelFrequencyMHz);
  return steps.map(({ goal, variableIds, isFallback, frequencyMHz = modelFrequencyMHz }) => {
    const variables = selectVariables(space.variables, variableIds);
    return {
      goal,
      frequencyMHz,
      isFallback,
      searchSpace: createIndependentSpace(variables, frequencyMHz),
    };
  });
}

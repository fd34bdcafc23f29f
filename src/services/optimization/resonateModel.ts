import type { ParametricModel } from '../model/types';
import { computeSwr } from '../rf/swr';
import type { JobControl } from '../solver/jobControl';
import type { ImpedanceAnalysis, SourceImpedance } from '../solver/resultTypes';
import type { TrimStep } from '../templates/template';
import { findTemplate } from '../templates/templateRegistry';
import { createDesignAnalyzer, type DesignAnalyzer } from './designAnalyzer';
import {
  listVariableChanges,
  selectVariables,
  type DesignSpace,
  type VariableChange,
  type VariableValues,
} from './designSpace';
import { createDesignSpace } from './designVariables';
import { minimizeResiduals } from './minimizeResiduals';
import { computeMismatchResiduals } from './objectives';
import { createIndependentSpace, createProportionalSpace, type SearchSpace } from './searchSpace';
import { selectTrimCandidate } from './trimCandidates';

export interface ResonateInput {
  model: ParametricModel;
  /** Seeks the lowest SWR where the trim plan seeks X = 0. The two differ when R is far from Z₀. */
  minimizesSwr?: boolean;
}

export interface ResonateOutput {
  /** The best model found. Calculate gives exactly `impedance` for it. */
  model: ParametricModel;
  startImpedance: SourceImpedance;
  impedance: SourceImpedance;
  changes: VariableChange[];
  /** Whether a variable reached its limit before the goal. */
  isAtLimit: boolean;
}

interface Search {
  goal: TrimStep['goal'];
  frequencyMHz: number;
  searchSpace: SearchSpace;
}

/** Corresponds to a reactance of 0.6% of the resistance, or about 0.04% of a dipole's length. */
const COST_TOLERANCE = 1e-5;
const MAX_STEP_COUNT = 16;
/** Progress passes one half after this many solves for each variable. */
const HALFWAY_SOLVE_COUNT = 3;
const REF_IMPEDANCE_DIGIT_COUNT = 4;

function planSearches(
  space: DesignSpace,
  analyzer: DesignAnalyzer,
  modelFrequencyMHz: number,
): Search[] {
  if (space.trimPlan?.length === 0) {
    const sizes = space.variables.filter(({ kind }) => kind === 'length' || kind === 'spacing');
    const searchSpace = createProportionalSpace(sizes);
    return [{ goal: 'minimumSwr', frequencyMHz: modelFrequencyMHz, searchSpace }];
  }
  const steps = space.trimPlan ?? deriveTrimPlan(space, analyzer, modelFrequencyMHz);
  return steps.map(({ goal, variableIds, frequencyMHz = modelFrequencyMHz }) => {
    const variables = selectVariables(space.variables, variableIds);
    return { goal, frequencyMHz, searchSpace: createIndependentSpace(variables, frequencyMHz) };
  });
}

function deriveTrimPlan(
  space: DesignSpace,
  analyzer: DesignAnalyzer,
  frequencyMHz: number,
): TrimStep[] {
  const candidate = selectTrimCandidate(space, analyzer, frequencyMHz);
  return candidate === null ? [] : [{ goal: 'minimumSwr', variableIds: [candidate.variableId] }];
}

function getSourceImpedance({ zR, zX }: SourceImpedance, refImpedanceOhm: number): SourceImpedance {
  return { zR, zX, swr: computeSwr({ zR, zX }, refImpedanceOhm) };
}

/**
 * Trims a model by its template's trim plan. An empty plan scales the whole antenna, and a model
 * without a template is trimmed at the part to which its impedance is most sensitive.
 */
export function resonateModel(
  { model, minimizesSwr = false }: ResonateInput,
  control: JobControl<{ fraction: number }>,
): ResonateOutput {
  const { environment } = model;
  const usesResonantResistance = findTemplate(model.templateId)?.usesResonantResistance ?? false;
  const space = createDesignSpace(model);
  const analyzer = createDesignAnalyzer(space, {}, control);
  const searches = planSearches(space, analyzer, environment.frequencyMHz);
  const axisCount = searches.flatMap(search => search.searchSpace.minimums).length;

  const analysesByDesign = new Map<string, ImpedanceAnalysis>();
  function analyzeDesign(values: VariableValues, frequencyMHz: number): ImpedanceAnalysis {
    const key = [frequencyMHz, space.variables.map(({ id, value }) => values[id] ?? value)].join();
    const analysis =
      analysesByDesign.get(key) ??
      analyzer.analyzeAt(space.buildModel(values), frequencyMHz, 'none');
    analysesByDesign.set(key, analysis);
    control.reportProgress({
      fraction: 1 - 0.5 ** (analysesByDesign.size / HALFWAY_SOLVE_COUNT / axisCount),
    });
    return analysis;
  }

  let values: VariableValues = {};
  let isAtLimit = false;
  for (const { goal, frequencyMHz, searchSpace } of searches) {
    const seeksZeroReactance = usesResonantResistance || (goal === 'resonance' && !minimizesSwr);
    const minimum = minimizeResiduals({
      space: searchSpace,
      costTolerance: COST_TOLERANCE,
      maxStepCount: MAX_STEP_COUNT,
      computeResiduals(searchValues) {
        const trialValues = { ...values, ...searchValues };
        if (analyzer.buildValidModel(trialValues) === null) return null;
        const analysis = analyzeDesign(trialValues, frequencyMHz);
        return computeMismatchResiduals(
          analysis,
          seeksZeroReactance ? analysis.zR : environment.refImpedanceOhm,
        );
      },
    });
    values = { ...values, ...minimum.values };
    isAtLimit ||= minimum.isAtLimit;
  }

  const analysis = analyzeDesign(values, environment.frequencyMHz);
  const refImpedanceOhm = usesResonantResistance
    ? Number(analysis.zR.toPrecision(REF_IMPEDANCE_DIGIT_COUNT))
    : environment.refImpedanceOhm;
  return {
    model: { ...space.buildModel(values), environment: { ...environment, refImpedanceOhm } },
    startImpedance: getSourceImpedance(
      analyzeDesign({}, environment.frequencyMHz),
      environment.refImpedanceOhm,
    ),
    impedance: getSourceImpedance(analysis, refImpedanceOhm),
    changes: listVariableChanges(space.variables, values),
    isAtLimit,
  };
}

import type { ParametricModel } from '../model/types';
import type { JobControl } from '../solver/jobControl';
import type { CutAnalysis } from '../solver/resultTypes';
import { createDesignAnalyzer } from './designAnalyzer';
import { assignValues, selectVariables, type VariableValues } from './designSpace';
import { createDesignSpace } from './designVariables';
import { findConnectedElements } from './derived/connectedElements';
import { computeCost, minimizeResiduals } from './minimizeResiduals';
import {
  computeObjectiveResiduals,
  isObjectiveFigureWorse,
  OBJECTIVE_WEIGHTS,
  type Objective,
  type ObjectiveWeights,
} from './objectives';
import { createIndependentSpace } from './searchSpace';

export interface OptimizeInput {
  model: ParametricModel;
  /** The design to start from, as changes to `model`. */
  startValues: VariableValues;
  /** The variables that may change; at least one. */
  variableIds: string[];
  objective: Objective;
  bandEdgesMHz: [number, number];
}

interface OptimizedDesign {
  /** Includes `startValues`. */
  values: VariableValues;
  /** At the design frequency. */
  analysis: CutAnalysis;
  /** The highest SWR at the design frequency and the band edges. */
  bandSwr: number;
}

/** Both the progress and the output of `optimizeModel`. */
export interface Optimization {
  designCount: number;
  /** null while no design is noticeably better than the start. */
  best: OptimizedDesign | null;
}

/** Of the design frequency and the two band edges. */
const FREQUENCY_WEIGHTS = [0.5, 0.25, 0.25];
/** The cost of 0.005 dB and 0.02 dB of gain in the balanced objective. */
const COST_TOLERANCE = 0.001;
const MIN_COST_DECREASE = 0.004;
const MAX_STEP_COUNT = 40;
const MIN_DIRECTIONAL_FB_DB = 3;

/** A dipole or a vertical has no back lobe to suppress, unless the objective asks for one. */
function selectWeights({ model, objective }: OptimizeInput, start: CutAnalysis): ObjectiveWeights {
  const isDirectional =
    start.fbDb > MIN_DIRECTIONAL_FB_DB || findConnectedElements(model).some(({ isFed }) => !isFed);
  const weights = OBJECTIVE_WEIGHTS[objective];
  return isDirectional || objective === 'frontBack' ? weights : { ...weights, backLobe: 0 };
}

/** Minimises a weighted cost of mismatch, back lobe and gain over the band. */
export function optimizeModel(
  input: OptimizeInput,
  control: JobControl<Optimization>,
): Optimization {
  const { startValues, objective } = input;
  const space = createDesignSpace(input.model);
  const analyzer = createDesignAnalyzer(space, startValues, control);
  const startModel = space.buildModel(startValues);
  const { frequencyMHz } = startModel.environment;
  const start = analyzer.analyzeAt(startModel, frequencyMHz, 'cuts');
  const weights = selectWeights(input, start);

  const getResiduals = (analysis: CutAnalysis): number[] =>
    computeObjectiveResiduals(analysis, weights, start.gainDbi);
  /** Better band edges do not justify a design that is worse at its own frequency. */
  const isWorseThanStart = (analysis: CutAnalysis): boolean =>
    isObjectiveFigureWorse(objective, analysis, start) ||
    computeCost(getResiduals(analysis)) > computeCost(getResiduals(start));

  let optimization: Optimization = { designCount: 0, best: null };
  let costLimit: number | undefined;

  function computeResiduals(values: VariableValues): number[] | null {
    const model = analyzer.buildValidModel(values);
    if (model === null) return null;
    const analyses = [frequencyMHz, ...input.bandEdgesMHz].map(judgedMHz =>
      analyzer.analyzeAt(model, judgedMHz, 'cuts'),
    );
    const residuals = analyses.flatMap((analysis, index) =>
      getResiduals(analysis).map(residual => residual * Math.sqrt(FREQUENCY_WEIGHTS[index])),
    );
    recordDesign(values, analyses, computeCost(residuals));
    return residuals;
  }

  function recordDesign(values: VariableValues, analyses: CutAnalysis[], cost: number): void {
    // The first design that the minimiser evaluates is the start.
    costLimit ??= cost - MIN_COST_DECREASE;
    let { best } = optimization;
    if (cost < costLimit && !isWorseThanStart(analyses[0])) {
      costLimit = cost;
      const bandSwr = Math.max(...analyses.map(({ swr }) => swr));
      best = { values: { ...startValues, ...values }, analysis: analyses[0], bandSwr };
    }
    optimization = { designCount: optimization.designCount + 1, best };
    control.reportProgress(optimization);
  }

  const variables = selectVariables(assignValues(space.variables, startValues), input.variableIds);
  minimizeResiduals({
    space: createIndependentSpace(variables, frequencyMHz),
    computeResiduals,
    costTolerance: COST_TOLERANCE,
    maxStepCount: MAX_STEP_COUNT,
  });
  return optimization;
}

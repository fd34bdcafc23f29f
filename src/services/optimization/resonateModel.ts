import type { ParametricModel } from '../model/types';
import { computeSwr, getMatchQuality } from '../rf/swr';
import type { JobControl } from '../solver/jobControl';
import type { SourceImpedance } from '../solver/resultTypes';
import { findTemplate } from '../templates/templateRegistry';
import { createDesignAnalyzer, type DesignAnalyzer } from './designAnalyzer';
import {
  listVariableChanges,
  type DesignSpace,
  type VariableChange,
  type VariableValues,
} from './designSpace';
import { createDesignSpace } from './designVariables';
import { minimizeResiduals } from './minimizeResiduals';
import { computeMismatchResiduals } from './objectives';
import { planScalingSearch, planTrimSearches, type TrimSearch } from './trimSearches';

interface ResonateInput {
  model: ParametricModel;
  /**
   * Seeks the lowest SWR even where the trim plan seeks X = 0, and scales the whole antenna where
   * trimming leaves a poor match, as it does after a beam's frequency has changed.
   */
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

type ResonateControl = JobControl<{ fraction: number }>;

/** Corresponds to a reactance of 0.6% of the resistance, or about 0.04% of a dipole's length. */
const COST_TOLERANCE = 1e-5;
const MAX_STEP_COUNT = 16;
/** The number of solves is unknown in advance, so the remaining progress halves after this many. */
const HALVING_SOLVE_COUNT = 3;
const REF_IMPEDANCE_DIGIT_COUNT = 4;
/** Scaling also changes a beam's pattern, so it must lower the SWR by more than trimming does. */
const MAX_SCALED_SWR_FACTOR = 0.7;

function getSourceImpedance({ zR, zX }: SourceImpedance, refImpedanceOhm: number): SourceImpedance {
  return { zR, zX, swr: computeSwr({ zR, zX }, refImpedanceOhm) };
}

/** Runs searches on one model, and solves each design only once. */
class ModelTrimmer {
  readonly space: DesignSpace;
  readonly analyzer: DesignAnalyzer;
  private readonly usesResonantResistance: boolean;
  private readonly impedancesByDesign = new Map<string, SourceImpedance>();

  constructor(
    private readonly input: ResonateInput,
    private readonly control: ResonateControl,
  ) {
    this.space = createDesignSpace(input.model);
    this.analyzer = createDesignAnalyzer(this.space, {}, control);
    this.usesResonantResistance =
      findTemplate(input.model.templateId)?.usesResonantResistance ?? false;
  }

  /** Each search starts from the result of the one before. */
  runSearches(searches: TrimSearch[]): ResonateOutput {
    let values: VariableValues = {};
    let isAtLimit = false;
    for (const search of searches) {
      const minimum = minimizeResiduals({
        space: search.searchSpace,
        computeResiduals: trialValues =>
          this.computeResiduals({ ...values, ...trialValues }, search),
        costTolerance: COST_TOLERANCE,
        maxStepCount: MAX_STEP_COUNT,
      });
      values = { ...values, ...minimum.values };
      isAtLimit ||= minimum.isAtLimit;
    }
    return this.createOutput(values, isAtLimit);
  }

  private computeResiduals(
    values: VariableValues,
    { goal, frequencyMHz }: TrimSearch,
  ): number[] | null {
    if (this.analyzer.buildValidModel(values) === null) return null;
    const { model, minimizesSwr } = this.input;
    const impedance = this.solveImpedance(values, frequencyMHz);
    const seeksZeroReactance =
      this.usesResonantResistance || (goal === 'resonance' && !minimizesSwr);
    return computeMismatchResiduals(
      impedance,
      seeksZeroReactance ? impedance.zR : model.environment.refImpedanceOhm,
    );
  }

  private solveImpedance(values: VariableValues, frequencyMHz: number): SourceImpedance {
    const { space, analyzer, impedancesByDesign } = this;
    const key = [frequencyMHz, space.variables.map(({ id, value }) => values[id] ?? value)].join();
    const impedance =
      impedancesByDesign.get(key) ??
      analyzer.analyzeAt(space.buildModel(values), frequencyMHz, 'none');
    impedancesByDesign.set(key, impedance);
    this.control.reportProgress({
      fraction: 1 - 0.5 ** (impedancesByDesign.size / HALVING_SOLVE_COUNT),
    });
    return impedance;
  }

  private createOutput(values: VariableValues, isAtLimit: boolean): ResonateOutput {
    const { environment } = this.input.model;
    const startImpedance = this.solveImpedance({}, environment.frequencyMHz);
    const impedance = this.solveImpedance(values, environment.frequencyMHz);
    const refImpedanceOhm = this.usesResonantResistance
      ? Number(impedance.zR.toPrecision(REF_IMPEDANCE_DIGIT_COUNT))
      : environment.refImpedanceOhm;
    return {
      model: { ...this.space.buildModel(values), environment: { ...environment, refImpedanceOhm } },
      startImpedance: getSourceImpedance(startImpedance, environment.refImpedanceOhm),
      impedance: getSourceImpedance(impedance, refImpedanceOhm),
      changes: listVariableChanges(this.space.variables, values),
      isAtLimit,
    };
  }
}

/** Trims a model to its frequency. Throws SolverError if the model is invalid. */
export function resonateModel(input: ResonateInput, control: ResonateControl): ResonateOutput {
  const { frequencyMHz } = input.model.environment;
  const trimmer = new ModelTrimmer(input, control);
  const trimmed = trimmer.runSearches(
    planTrimSearches(trimmer.space, trimmer.analyzer, frequencyMHz),
  );
  if (!input.minimizesSwr || getMatchQuality(trimmed.impedance.swr) === 'good') return trimmed;
  const scaled = trimmer.runSearches([planScalingSearch(trimmer.space, frequencyMHz)]);
  const isMatched = !scaled.isAtLimit && getMatchQuality(scaled.impedance.swr) === 'good';
  return isMatched && scaled.impedance.swr < MAX_SCALED_SWR_FACTOR * trimmed.impedance.swr
    ? scaled
    : trimmed;
}

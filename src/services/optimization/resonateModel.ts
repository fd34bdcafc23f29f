import { roundToDigits } from '../model/scalars';
import type { ParametricModel } from '../model/types';
import { computeSwr, getMatchQuality } from '../rf/swr';
import type { JobControl } from '../solver/jobControl';
import type { SourceImpedance } from '../solver/resultTypes';
import { findTemplate } from '../templates/templateRegistry';
import { computeBeamCosts, findBestBeamScale } from './beamScaling';
import { computeElementLayout } from './derived/elementLayout';
import { isBeam } from './derived/elementNames';
import { createDesignAnalyzer, type DesignAnalyzer } from './designAnalyzer';
import {
  assignValues,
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
   * trimming leaves a poor match or pattern, as it does after a beam's frequency has changed.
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
/** A step changes a capacitor by up to 12%, and a magnetic loop's can grow twentyfold. */
const MAX_CAPACITOR_STEP_COUNT = 200;
/** The number of solves is unknown in advance, so the remaining progress halves after this many. */
const HALVING_SOLVE_COUNT = 3;
const REF_IMPEDANCE_DIGIT_COUNT = 3;
/** Scaling changes every dimension, so it must beat a trim's SWR, or a beam's cost, by these factors. */
const MAX_SCALED_SWR_FACTOR = 0.7;
const MAX_SCALED_COST_FACTOR = 0.9;

function getSourceImpedance({ zR, zX }: SourceImpedance, refImpedanceOhm: number): SourceImpedance {
  return { zR, zX, swr: computeSwr({ zR, zX }, refImpedanceOhm) };
}

function isMatched({ impedance, isAtLimit }: ResonateOutput): boolean {
  return !isAtLimit && getMatchQuality(impedance.swr) === 'good';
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
      if (search.isFallback && isMatched(this.createOutput(values, isAtLimit))) continue;
      const minimum = minimizeResiduals({
        space: search.searchSpace,
        computeResiduals: trialValues =>
          this.computeResiduals({ ...values, ...trialValues }, search),
        costTolerance: COST_TOLERANCE,
        maxStepCount: this.usesResonantResistance ? MAX_CAPACITOR_STEP_COUNT : MAX_STEP_COUNT,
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
      ? roundToDigits(impedance.zR, REF_IMPEDANCE_DIGIT_COUNT)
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

function isScalingBetter(
  analyzer: DesignAnalyzer,
  scaled: ResonateOutput,
  trimmed: ResonateOutput,
  isBeamModel: boolean,
): boolean {
  if (scaled.isAtLimit) return false;
  const isSwrLower = scaled.impedance.swr < MAX_SCALED_SWR_FACTOR * trimmed.impedance.swr;
  if (isMatched(scaled) && !isMatched(trimmed) && (trimmed.isAtLimit || isSwrLower)) return true;
  if (!isBeamModel || scaled.impedance.swr >= scaled.startImpedance.swr) return false;
  const [scaledCost, trimmedCost] = computeBeamCosts(analyzer, [scaled.model, trimmed.model]);
  return scaledCost < MAX_SCALED_COST_FACTOR * trimmedCost;
}

/** Trims a model to its frequency. Throws SolverError if the model is invalid. */
export function resonateModel(input: ResonateInput, control: ResonateControl): ResonateOutput {
  const { frequencyMHz } = input.model.environment;
  const trimmer = new ModelTrimmer(input, control);
  const { space, analyzer } = trimmer;
  const trimmed = trimmer.runSearches(planTrimSearches(space, analyzer, frequencyMHz));
  if (!input.minimizesSwr) return trimmed;

  const isBeamModel = isBeam(computeElementLayout(input.model));
  if (isMatched(trimmed) && !isBeamModel) return trimmed;
  const { searchSpace } = planScalingSearch(space.variables, frequencyMHz);
  const startValues = isBeamModel ? findBestBeamScale(analyzer, searchSpace) : {};
  const scaled = trimmer.runSearches([
    planScalingSearch(assignValues(space.variables, startValues), frequencyMHz),
  ]);
  return isScalingBetter(analyzer, scaled, trimmed, isBeamModel) ? scaled : trimmed;
}

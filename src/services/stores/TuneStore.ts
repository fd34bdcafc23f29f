import { rollup } from 'd3-array';
import { dequal } from 'dequal';
import { actionBound, computed, makeObservable, observableRef } from 'mobx';
import type { Solver } from '../jobs/solver';
import type { ModelError, ModelValidation, ModelWarning } from '../model/modelIssue';
import type { ParametricModel } from '../model/types';
import type { DesignSpace, VariableValues } from '../optimization/designSpace';
import { createDesignSpace } from '../optimization/designVariables';
import type { CutAnalysis } from '../solver/resultTypes';
import { validateModel } from '../solver/validation/validateModel';
import { LiveAnalysisStore } from './LiveAnalysisStore';

function countWarningsByCode(warnings: ModelWarning[]): Map<ModelWarning['code'], number> {
  return rollup(
    warnings,
    group => group.length,
    warning => warning.code,
  );
}

/** Changes to a model that are solved as they are made. It never writes to a project. */
export class TuneStore {
  readonly space: DesignSpace;
  /** Holds only the variables that the user has set. */
  values: VariableValues = {};
  private readonly startWarnings: ModelWarning[];
  private readonly startSolves: LiveAnalysisStore;
  private readonly changedSolves: LiveAnalysisStore;

  constructor(
    solver: Solver,
    readonly startModel: ParametricModel,
  ) {
    this.space = createDesignSpace(startModel);
    this.startWarnings = validateModel(startModel).warnings;
    this.startSolves = new LiveAnalysisStore(solver);
    this.changedSolves = new LiveAnalysisStore(solver);
    makeObservable<this, 'validation'>(this, {
      values: observableRef,
      model: computed,
      isChanged: computed,
      validation: computed,
      modelError: computed,
      newWarning: computed,
      status: computed,
      setValue: actionBound,
      resetValues: actionBound,
      requestSolves: actionBound,
      cancelSolves: actionBound,
    });
  }

  get model(): ParametricModel {
    return this.space.buildModel(this.values);
  }

  get isChanged(): boolean {
    return !dequal(this.model, this.startModel);
  }

  get modelError(): ModelError | null {
    return this.validation.errors[0] ?? null;
  }

  /** A warning of `model` whose kind is more frequent there than at the start. */
  get newWarning(): ModelWarning | null {
    const { warnings } = this.validation;
    const [startCounts, counts] = [this.startWarnings, warnings].map(countWarningsByCode);
    return (
      warnings.find(({ code }) => (counts.get(code) ?? 0) > (startCounts.get(code) ?? 0)) ?? null
    );
  }

  get status(): 'invalid' | 'solving' | 'failed' | 'solved' {
    if (this.modelError !== null) return 'invalid';
    const statuses = [this.startSolves.status, this.isChanged ? this.changedSolves.status : 'idle'];
    if (statuses.includes('failed')) return 'failed';
    return statuses.includes('solving') || this.analysis === null ? 'solving' : 'solved';
  }

  get startAnalysis(): CutAnalysis | null {
    return this.startSolves.latest?.analysis ?? null;
  }

  /** The latest analysis. Unless `status` is `solved`, it is that of an earlier position. */
  get analysis(): CutAnalysis | null {
    return (this.isChanged ? this.changedSolves.latest?.analysis : null) ?? this.startAnalysis;
  }

  get solveDurationMs(): number {
    return (this.changedSolves.latest ?? this.startSolves.latest)?.durationMs ?? 0;
  }

  setValue(variableId: string, value: number): void {
    this.values = { ...this.values, [variableId]: value };
    this.requestSolves();
  }

  resetValues(): void {
    this.values = {};
    this.requestSolves();
  }

  requestSolves(): void {
    if (this.startAnalysis === null && this.startSolves.status !== 'solving') {
      this.startSolves.requestSolve(this.startModel);
    }
    if (!this.isChanged) this.changedSolves.clearAnalysis();
    else if (this.modelError === null) this.changedSolves.requestSolve(this.model);
    else this.changedSolves.cancelSolves();
  }

  cancelSolves(): void {
    this.startSolves.cancelSolves();
    this.changedSolves.cancelSolves();
  }

  private get validation(): ModelValidation {
    return validateModel(this.model);
  }
}

import { action, actionBound, computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Drawing } from '../drawing/drawing';
import type { Solver } from '../jobs/solver';
import { DEFAULT_ENVIRONMENT } from '../model/defaults';
import type { Environment, ParametricModel } from '../model/types';
import type { Settings } from '../storage/settingsRecord';
import { createClosedFormDrawing } from '../templates/closedFormModel';
import { resolveForm, type EnteredValues, type FormState } from '../templates/formParameters';
import { generateProject, type GeneratedProject } from '../templates/generateProject';
import type { AnyParameters, ParameterValue } from '../templates/parameterField';
import { getReopenedValues } from '../templates/reopenedForm';
import { findAlternativeFeed, type Template } from '../templates/template';
import { findFeedAdvice, getTemplateModel } from '../templates/templateModel';

/** `running` lasts from a tap on Generate until the form's design has been solved. */
type GenerationStatus = 'idle' | 'running' | 'failed' | 'completed';

interface SolverRun {
  abortController: AbortController;
  result: Promise<GeneratedProject | null>;
}

/** The Parametric Form of one template. `reopenedModel` is null for a new project. */
export class TemplateFormStore {
  form: FormState;
  /** The drawing keeps these while the form has an error. */
  lastValidParameters: AnyParameters;
  /** What Generate gives for `lastValidParameters`; null until that has been solved. */
  solution: GeneratedProject | null = null;
  progressFraction = 0;
  generationStatus: GenerationStatus = 'idle';

  private enteredValues: EnteredValues;
  private run: SolverRun | null = null;

  constructor(
    readonly template: Template,
    private readonly solver: Solver,
    private readonly settings: Settings,
    readonly reopenedModel: ParametricModel | null,
  ) {
    this.enteredValues = reopenedModel
      ? getReopenedValues(template, reopenedModel, settings.lengthUnit)
      : {};
    this.form = this.resolveEnteredValues();
    this.lastValidParameters = this.form.parameters;
    makeObservable<this, 'setGenerationStatus' | 'setProgress'>(this, {
      form: observableRef,
      lastValidParameters: observableRef,
      solution: observableRef,
      progressFraction: observableRef,
      generationStatus: observableRef,
      drawing: computed,
      feedAdvice: computed,
      setValue: actionBound,
      cancelGeneration: actionBound,
      setGenerationStatus: action,
      setProgress: actionBound,
    });
  }

  /** Has the closed-form dimensions at once, and the trimmed ones when they have been solved. */
  get drawing(): Drawing {
    const solvedDrawing = this.solution && getTemplateModel(this.solution.draft)?.drawing;
    return solvedDrawing ?? createClosedFormDrawing(this.template, this.lastValidParameters);
  }

  get feedAdvice(): string {
    const solvedAdvice = this.solution && findFeedAdvice(this.solution.draft);
    return solvedAdvice ?? this.template.getFeed(this.lastValidParameters).advice;
  }

  /** Also cancels a running generation, whose result would no longer match the form. */
  setValue(fieldId: string, value: ParameterValue): void {
    this.cancelGeneration();
    this.enteredValues = { ...this.enteredValues, [fieldId]: value };
    this.form = this.resolveEnteredValues();
    if (!this.form.isValid) return;
    this.lastValidParameters = this.form.parameters;
    this.solution = null;
  }

  /**
   * Sets `solution`. Calls for the same entries share one solver run. Resolves to null when the
   * form is invalid, and after a cancellation or a failure.
   */
  async solveForm(): Promise<GeneratedProject | null> {
    if (!this.form.isValid) return null;
    const run = (this.run ??= this.startRun());
    const solution = await run.result;
    if (run.abortController.signal.aborted) return null;
    if (solution === null) this.run = null;
    runInAction(() => (this.solution = solution));
    return solution;
  }

  /** As `solveForm`, except that a second tap resolves to null, so it creates no second project. */
  async generateProject(): Promise<GeneratedProject | null> {
    if (!this.form.isValid || ['running', 'completed'].includes(this.generationStatus)) return null;
    this.setGenerationStatus('running');
    const { signal } = (this.run ??= this.startRun()).abortController;
    const solution = await this.solveForm();
    if (!signal.aborted) this.setGenerationStatus(solution === null ? 'failed' : 'completed');
    return solution;
  }

  cancelGeneration(): void {
    this.run?.abortController.abort();
    this.run = null;
    this.generationStatus = 'idle';
  }

  private startRun(): SolverRun {
    const abortController = new AbortController();
    const request = {
      template: this.template,
      parameters: this.form.parameters,
      baseEnvironment: this.getBaseEnvironment(),
      iaruRegion: this.settings.iaruRegion,
    };
    this.setProgress({ fraction: 0 });
    const result = generateProject(request, this.solver, abortController.signal, this.setProgress);
    return { abortController, result: result.catch(() => null) };
  }

  private setProgress({ fraction }: { fraction: number }): void {
    this.progressFraction = fraction;
  }

  private setGenerationStatus(status: GenerationStatus): void {
    this.generationStatus = status;
  }

  private resolveEnteredValues(): FormState {
    const { defaultGroundType, lengthUnit } = this.settings;
    const startsOverGround = !this.reopenedModel && defaultGroundType !== 'free';
    return resolveForm(this.template, this.enteredValues, { startsOverGround, lengthUnit });
  }

  private getBaseEnvironment(): Environment {
    const { defaultGroundType: groundType, defaultRefImpedanceOhm: refImpedanceOhm } =
      this.settings;
    if (this.reopenedModel === null) return { ...DEFAULT_ENVIRONMENT, groundType, refImpedanceOhm };
    const { environment } = this.reopenedModel;
    // An alternative feed suited the previous entries, so Generate selects the feed again.
    const hasAlternativeFeed =
      findAlternativeFeed(this.template, environment.refImpedanceOhm) !== undefined;
    return hasAlternativeFeed ? { ...environment, refImpedanceOhm } : environment;
  }
}

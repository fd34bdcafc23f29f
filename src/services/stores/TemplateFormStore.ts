import { action, actionBound, computed, makeObservable, observableRef } from 'mobx';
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
import type { Template } from '../templates/template';

type FinalStatus = 'idle' | 'failed' | 'completed';
type GenerationState = { status: FinalStatus } | { status: 'running'; fraction: number };

/** The Parametric Form of one template. `reopenedModel` is null for a new project. */
export class TemplateFormStore {
  form: FormState;
  /** The drawing keeps these while the form has an error. */
  lastValidParameters: AnyParameters;
  generation: GenerationState = { status: 'idle' };

  private enteredValues: EnteredValues;
  private abortController: AbortController | null = null;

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
    makeObservable<this, 'setGeneration'>(this, {
      form: observableRef,
      lastValidParameters: observableRef,
      generation: observableRef,
      drawing: computed,
      setValue: actionBound,
      cancelGeneration: actionBound,
      setGeneration: action,
    });
  }

  get drawing(): Drawing {
    return createClosedFormDrawing(this.template, this.lastValidParameters);
  }

  /** Also cancels a running generation, whose result would no longer match the form. */
  setValue(fieldId: string, value: ParameterValue): void {
    this.cancelGeneration();
    this.enteredValues = { ...this.enteredValues, [fieldId]: value };
    this.form = this.resolveEnteredValues();
    if (this.form.isValid) this.lastValidParameters = this.form.parameters;
  }

  /** Resolves to null when the form is invalid, and after a cancellation or a failure. */
  async generateProject(): Promise<GeneratedProject | null> {
    const { status } = this.generation;
    // A second tap must not create a second project.
    if (!this.form.isValid || status === 'running' || status === 'completed') return null;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const request = {
      template: this.template,
      parameters: this.form.parameters,
      baseEnvironment: this.getBaseEnvironment(),
      iaruRegion: this.settings.iaruRegion,
    };
    const onProgress = ({ fraction }: { fraction: number }): void =>
      this.setGeneration({ status: 'running', fraction });
    onProgress({ fraction: 0 });
    const generated = await generateProject(request, this.solver, signal, onProgress).catch(
      () => null,
    );
    if (signal.aborted) return null;
    this.endGeneration(generated === null ? 'failed' : 'completed');
    return generated;
  }

  cancelGeneration(): void {
    this.endGeneration('idle');
  }

  /** After a finished job, the abort discards progress that the solver thread delivers late. */
  private endGeneration(status: FinalStatus): void {
    this.abortController?.abort();
    this.setGeneration({ status });
  }

  private setGeneration(generation: GenerationState): void {
    this.generation = generation;
  }

  private resolveEnteredValues(): FormState {
    const { defaultGroundType, lengthUnit } = this.settings;
    const startsOverGround = !this.reopenedModel && defaultGroundType !== 'free';
    return resolveForm(this.template, this.enteredValues, { startsOverGround, lengthUnit });
  }

  private getBaseEnvironment(): Environment {
    if (this.reopenedModel) return this.reopenedModel.environment;
    const { defaultGroundType, defaultRefImpedanceOhm } = this.settings;
    return {
      ...DEFAULT_ENVIRONMENT,
      groundType: defaultGroundType,
      refImpedanceOhm: defaultRefImpedanceOhm,
    };
  }
}

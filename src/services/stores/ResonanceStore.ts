import { actionBound, makeObservable, observableRef, reaction } from 'mobx';
import type { Solver } from '../jobs/solver';
import { getModelHash } from '../model/modelHash';
import { classifyResonance } from '../optimization/resonanceOutcome';
import type { ResonateOutput } from '../optimization/resonateModel';
import { pickParametricModel } from '../storage/projectLifecycle';
import type { CalculationStore } from './CalculationStore';
import { JobStore } from './JobStore';
import type { OpenProjectStore } from './OpenProjectStore';

/** Resonates the open project. Its state outlives the recalculation, and ends with the next edit. */
export class ResonanceStore {
  readonly job: JobStore<'resonateModel'>;
  /** The output that produced the current model. */
  appliedOutput: ResonateOutput | null = null;

  constructor(
    solver: Solver,
    private readonly openProjectStore: OpenProjectStore,
    private readonly calculationStore: CalculationStore,
  ) {
    this.job = new JobStore(solver, 'resonateModel');
    makeObservable<this, 'setAppliedOutput' | 'resetState'>(this, {
      appliedOutput: observableRef,
      setAppliedOutput: actionBound,
      resetState: actionBound,
    });
    reaction(() => {
      const { project } = openProjectStore;
      return project && `${project.id} ${getModelHash(project)}`;
    }, this.resetState);
  }

  /** Applies a successful result as one undoable edit, and recalculates. It never rejects. */
  async resonateProject(): Promise<void> {
    const { project } = this.openProjectStore;
    if (project === null) return;
    const output = await this.job.runJob({
      model: pickParametricModel(project),
      minimizesSwr: true,
    });
    if (output === null || classifyResonance(output) !== 'resonated') return;
    // The edit runs resetState, so appliedOutput is set after it.
    this.openProjectStore.applyEdit('The antenna was resonated', () => output.model);
    this.setAppliedOutput(output);
    await this.calculationStore.runAnalysis();
  }

  undoResonance(): Promise<void> {
    this.openProjectStore.undoEdit();
    return this.calculationStore.runAnalysis();
  }

  private setAppliedOutput(output: ResonateOutput): void {
    this.appliedOutput = output;
  }

  private resetState(): void {
    this.appliedOutput = null;
    this.job.resetJob();
  }
}

import { actionBound, makeObservable, observableRef } from 'mobx';
import type { Solver } from '../jobs/solver';
import type { DesignVariable } from '../model/designVariable';
import { getBandEdgesMHz } from '../optimization/bandEdges';
import { assignValues } from '../optimization/designSpace';
import type { Objective } from '../optimization/objectives';
import type { Optimization } from '../optimization/optimizeModel';
import type { IaruRegion } from '../rf/bands';
import { JobStore } from './JobStore';
import type { TuneStore } from './TuneStore';

const NO_OPTIMIZATION: Optimization = { designCount: 0, best: null };
/** Each step of the search solves the model three times for each variable. */
const MAX_DEFAULT_VARIABLE_COUNT = 16;

/** Optimises the design that a TuneStore holds when this store is created. */
export class OptimizeStore {
  /** The variables that can be allowed to change, at their starting values. */
  readonly variables: DesignVariable[];
  readonly bandEdgesMHz: [number, number];
  readonly job: JobStore<'optimizeModel'>;
  objective: Objective = 'balanced';
  selectedIds: string[];

  constructor(
    solver: Solver,
    private readonly tuneStore: TuneStore,
    iaruRegion: IaruRegion,
  ) {
    const { frequencyMHz, groundType } = tuneStore.model.environment;
    this.variables = assignValues(tuneStore.space.variables, tuneStore.values).filter(
      ({ kind }) => kind !== 'frequency' && !(kind === 'height' && groundType === 'free'),
    );
    this.selectedIds = this.variables
      .filter(({ kind }) => kind === 'length')
      .slice(0, MAX_DEFAULT_VARIABLE_COUNT)
      .map(({ id }) => id);
    this.bandEdgesMHz = getBandEdgesMHz(frequencyMHz, iaruRegion);
    this.job = new JobStore(solver, 'optimizeModel');
    makeObservable(this, {
      objective: observableRef,
      selectedIds: observableRef,
      setObjective: actionBound,
      setSelectedIds: actionBound,
    });
  }

  /** The result so far. Cancelling keeps it. */
  get optimization(): Optimization {
    const { state } = this.job;
    if (state.status === 'completed') return state.output;
    return ('progress' in state ? state.progress : null) ?? NO_OPTIMIZATION;
  }

  /** Discards the result, which belongs to the previous objective. */
  setObjective(objective: Objective): void {
    if (objective === this.objective) return;
    this.objective = objective;
    this.job.resetJob();
  }

  /** Discards the result, which belongs to the previous selection. */
  setSelectedIds(selectedIds: string[]): void {
    this.selectedIds = selectedIds;
    this.job.resetJob();
  }

  setSelected(variableId: string, isSelected: boolean): void {
    const otherIds = this.selectedIds.filter(id => id !== variableId);
    this.setSelectedIds(isSelected ? [...otherIds, variableId] : otherIds);
  }

  async runOptimization(): Promise<void> {
    await this.job.runJob({
      model: this.tuneStore.startModel,
      startValues: this.tuneStore.values,
      variableIds: this.selectedIds,
      objective: this.objective,
      bandEdgesMHz: this.bandEdgesMHz,
    });
  }
}

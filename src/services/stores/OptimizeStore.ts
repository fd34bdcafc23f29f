import { actionBound, makeObservable, observableRef } from 'mobx';
import type { Solver } from '../jobs/solver';
import type { DesignVariable } from '../model/designVariable';
import { getBandEdgesMHz } from '../optimization/bandEdges';
import { assignValues, type DesignSpace } from '../optimization/designSpace';
import type { Objective } from '../optimization/objectives';
import type { Optimization } from '../optimization/optimizeModel';
import type { IaruRegion } from '../rf/bands';
import { JobStore } from './JobStore';
import type { TuneStore } from './TuneStore';

const NO_OPTIMIZATION: Optimization = { designCount: 0, best: null };
/** Each step of the search solves the model three times for each variable. */
const MAX_DEFAULT_VARIABLE_COUNT = 16;
/** Three frequencies in each of about eight steps. */
const TYPICAL_SOLVES_PER_VARIABLE = 24;

/** The lengths and trimmable parts, except any that tune another band, which the search ignores. */
function listDefaultIds(
  { variables, trimPlan, trimCandidates }: DesignSpace,
  frequencyMHz: number,
): string[] {
  const trimIds = trimCandidates.map(({ variableId }) => variableId);
  const otherBandIds = (trimPlan ?? [])
    .filter(step => (step.frequencyMHz ?? frequencyMHz) !== frequencyMHz)
    .flatMap(step => step.variableIds);
  return variables
    .filter(
      ({ id, kind }) => (kind === 'length' || trimIds.includes(id)) && !otherBandIds.includes(id),
    )
    .slice(0, MAX_DEFAULT_VARIABLE_COUNT)
    .map(({ id }) => id);
}

/** Optimises the design that a TuneStore holds when this store is created. */
export class OptimizeStore {
  /** The variables that can be allowed to change, at their starting values. */
  readonly variables: DesignVariable[];
  readonly bandEdgesMHz: [number, number];
  readonly job: JobStore<'optimizeModel'>;
  objective: Objective = 'balanced';
  selectedIds: string[];
  private earlierRuns = NO_OPTIMIZATION;

  constructor(
    solver: Solver,
    private readonly tuneStore: TuneStore,
    iaruRegion: IaruRegion,
  ) {
    const { frequencyMHz, groundType } = tuneStore.model.environment;
    this.variables = assignValues(tuneStore.space.variables, tuneStore.values).filter(
      ({ kind }) => kind !== 'frequency' && !(kind === 'height' && groundType === 'free'),
    );
    this.selectedIds = listDefaultIds(
      tuneStore.space,
      tuneStore.startModel.environment.frequencyMHz,
    );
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
    if (state.status === 'idle') return NO_OPTIMIZATION;
    if (state.status === 'failed') return this.earlierRuns;
    const run = (state.status === 'completed' ? state.output : state.progress) ?? NO_OPTIMIZATION;
    return {
      designCount: this.earlierRuns.designCount + run.designCount,
      best: run.best ?? this.earlierRuns.best,
    };
  }

  get estimatedDurationMs(): number {
    const solveCount = TYPICAL_SOLVES_PER_VARIABLE * (this.selectedIds.length + 1);
    return solveCount * this.tuneStore.solveDurationMs;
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

  /** Continues from the best design so far, because the search is deterministic. */
  async runOptimization(): Promise<void> {
    this.earlierRuns = this.optimization;
    await this.job.runJob({
      model: this.tuneStore.startModel,
      startValues: this.earlierRuns.best?.values ?? this.tuneStore.values,
      variableIds: this.selectedIds,
      objective: this.objective,
      bandEdgesMHz: this.bandEdgesMHz,
    });
  }
}

import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { Solver } from '../jobs/solver';
import { requestAnalysis } from '../jobs/solverRequests';
import type { Model } from '../model/types';
import type { CutAnalysis } from '../solver/resultTypes';

/** A shorter solve runs to its end, so that the figures keep changing while a slider moves. */
const MAX_UNINTERRUPTED_SOLVE_MS = 400;

interface SolvedModel {
  model: Model;
  analysis: CutAnalysis;
  durationMs: number;
}

/** Analyses a model that keeps changing. One solve runs at a time, and only the newest one waits. */
export class LiveAnalysisStore {
  latest: SolvedModel | null = null;
  status: 'idle' | 'solving' | 'failed' = 'idle';
  private pendingModel: Model | null = null;
  private run: { abortController: AbortController; startTimeMs: number } | null = null;

  constructor(private readonly solver: Solver) {
    makeObservable(this, {
      latest: observableRef,
      status: observableRef,
      requestSolve: action,
      clearAnalysis: action,
    });
  }

  requestSolve(model: Model): void {
    this.pendingModel = model;
    this.status = 'solving';
    if (this.run === null) void this.solvePendingModels();
    else if (this.estimateDurationMs() > MAX_UNINTERRUPTED_SOLVE_MS)
      this.run.abortController.abort();
  }

  /** Also cancels any solve. */
  clearAnalysis(): void {
    this.cancelSolves();
    this.latest = null;
  }

  cancelSolves(): void {
    this.pendingModel = null;
    this.run?.abortController.abort();
  }

  private estimateDurationMs(): number {
    const elapsedMs = this.run === null ? 0 : Date.now() - this.run.startTimeMs;
    return Math.max(elapsedMs, this.latest?.durationMs ?? 0);
  }

  private async solvePendingModels(): Promise<void> {
    let hasFailed = false;
    while (this.pendingModel !== null) {
      const model = this.pendingModel;
      this.pendingModel = null;
      const run = { abortController: new AbortController(), startTimeMs: Date.now() };
      this.run = run;
      try {
        const analysis = await requestAnalysis(this.solver, model, run.abortController.signal, {
          patternDetail: 'cuts',
        });
        runInAction(
          () => (this.latest = { model, analysis, durationMs: Date.now() - run.startTimeMs }),
        );
        hasFailed = false;
      } catch {
        hasFailed = !run.abortController.signal.aborted;
      }
    }
    this.run = null;
    runInAction(() => (this.status = hasFailed ? 'failed' : 'idle'));
  }
}

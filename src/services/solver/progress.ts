import { type JobControl, throwIfCancelled } from './jobControl';
import type { SolveProgress } from './resultTypes';

/**
 * Reports the completed fraction of a task, from 0 to 1, and throws JobCancelledError after a
 * cancellation. Long loops call it about once per matrix row.
 */
export type ProgressCallback = (fraction: number) => void;

/** Maps the progress of a subtask onto the range from startFraction to endFraction. */
export function mapProgress(
  onProgress: ProgressCallback,
  startFraction: number,
  endFraction: number,
): ProgressCallback {
  return fraction => onProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Returns one callback per consecutive subtask, with ranges in proportion to `costs`. */
export function splitProgress(onProgress: ProgressCallback, costs: number[]): ProgressCallback[] {
  const totalCost = costs.reduce((sum, cost) => sum + cost, 0);
  let completedCost = 0;
  return costs.map(cost => {
    const startFraction = completedCost / totalCost;
    completedCost += cost;
    return mapProgress(onProgress, startFraction, completedCost / totalCost);
  });
}

/** Connects the consecutive tasks of one job to its control. The reported fraction never falls. */
export class ProgressReporter {
  /** Partial results. Every later report repeats them, because the caller can drop reports. */
  impedance: SolveProgress['impedance'];
  sweepPoints: SolveProgress['sweepPoints'];

  private fraction = 0;
  private allocatedFraction = 0;

  constructor(readonly control: JobControl<SolveProgress>) {}

  /** Starts a task that is expected to take `share`, from 0 to 1, of the job's remaining time. */
  startTask(share: number): ProgressCallback {
    const startFraction = this.allocatedFraction;
    const span = share * (1 - startFraction);
    this.allocatedFraction += span;
    return taskFraction => {
      throwIfCancelled(this.control);
      const fraction = Math.max(this.fraction, startFraction + taskFraction * span);
      this.fraction = fraction;
      this.control.reportProgress({
        fraction,
        impedance: this.impedance,
        sweepPoints: this.sweepPoints,
      });
    };
  }
}

/**
 * Reports the completed fraction of a task, from 0 to 1, and throws JobCancelledError after a
 * cancellation. Long loops call it about once per matrix row.
 */
export type ProgressCallback = (fraction: number) => void;

export const IGNORE_PROGRESS: ProgressCallback = () => {};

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

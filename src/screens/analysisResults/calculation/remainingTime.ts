/** Below this fraction, start-up time dominates the extrapolation. */
const MIN_FRACTION = 0.05;

/** "About 2 s left", or null while it is too early to tell. */
export function describeRemainingTime(fraction: number, elapsedMs: number): string | null {
  if (fraction < MIN_FRACTION) return null;
  const remainingS = Math.max(Math.ceil((elapsedMs / fraction - elapsedMs) / 1000), 1);
  return remainingS < 90
    ? `About ${remainingS} s left`
    : `About ${Math.round(remainingS / 60)} min left`;
}

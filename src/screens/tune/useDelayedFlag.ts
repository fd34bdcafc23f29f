import { useEffect, useState } from 'react';
import { DURATIONS_MS } from '../../components/theme/metrics';

/** True once isActive has been true for the progress delay, so that a short wait shows nothing. */
export function useDelayedFlag(isActive: boolean, restartKey: unknown): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timeoutId = setTimeout(() => setHasElapsed(true), DURATIONS_MS.progressDelay);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [isActive, restartKey]);
  return isActive && hasElapsed;
}

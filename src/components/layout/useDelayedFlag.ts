import { useEffect, useState } from 'react';

/** True once `isSet` has been true for delayMs, and false as soon as it is false. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isSet, delayMs]);
  return isSet && hasDelayElapsed;
}

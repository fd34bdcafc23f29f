import { klona } from 'klona';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';
import type { Job, JobOutcome } from '../jobs/jobTypes';
import { runJob } from '../jobs/runJob';

/** Hermes collects garbage only when it allocates, so an idle runtime would keep a 64 MB matrix. */
function collectGarbage(): void {
  (globalThis as { gc?: () => void }).gc?.();
}

/** Runs on the solver runtime. onProgress is a handle to a function of the app's runtime. */
export function runWorkletJob(
  job: Job,
  cancelFlag: Synchronizable<boolean>,
  onProgress: (progress: unknown) => void,
): JobOutcome {
  try {
    return runJob(job, {
      isCancelled: () => cancelFlag.getDirty(),
      // Without the copy, an array that is mutated between reports arrives with its first values.
      reportProgress: progress => scheduleOnRN(onProgress, klona(progress)),
    });
  } finally {
    collectGarbage();
  }
}

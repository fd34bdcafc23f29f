import { klona } from 'klona';
import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type Synchronizable,
  type WorkletRuntime,
} from 'react-native-worklets';
import type { Job, JobOutcome } from '../jobs/jobTypes';
import { createSolver, type Solver } from '../jobs/solver';
import { runWorkletJob } from './runWorkletJob';

/**
 * babel.config.js lists this file under importForwarding, so the solver runtime loads
 * runWorkletJob and its imports from the bundle.
 */
function runSolverJob(
  job: Job,
  cancelFlag: Synchronizable<boolean>,
  onProgress: (progress: unknown) => void,
): JobOutcome {
  'worklet';
  return runWorkletJob(job, cancelFlag, onProgress);
}

/** Runs jobs one at a time on a worklet runtime, which has its own thread and heap. */
export function createWorkletSolver(): Solver {
  let runtime: WorkletRuntime | undefined;

  return createSolver(async (job, signal, onProgress) => {
    // Creating a runtime evaluates the bundle, so it is deferred from launch to the first job.
    runtime ??= createWorkletRuntime({ name: 'solver', enableNetworking: false });
    const cancelFlag = createSynchronizable(signal.aborted, { fixedType: true });
    const cancelJob = (): void => cancelFlag.setBlocking(true);
    signal.addEventListener('abort', cancelJob);
    try {
      // Worklets caches transferred objects by identity and freezes them in debug builds.
      return await runOnRuntimeAsync(runtime, runSolverJob, klona(job), cancelFlag, onProgress);
    } finally {
      signal.removeEventListener('abort', cancelJob);
    }
  });
}

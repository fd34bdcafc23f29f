import { runJob } from '../../src/services/jobs/runJob';
import { createSolver } from '../../src/services/jobs/solver';

/** The real solver, run on the calling thread. */
export function createInProcessSolver() {
  return createSolver(async (job, signal, reportProgress) =>
    runJob(job, { isCancelled: () => signal.aborted, reportProgress }),
  );
}

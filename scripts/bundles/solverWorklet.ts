import assert from 'node:assert/strict';
import type { Job, JobOutcome } from '../../src/services/jobs/jobTypes';
import runJobs from './jobsEntry';
import type { ReleaseBundle } from './releaseBundle';
import { SAMPLE_JOBS } from './sampleJobs';
import { loadWorkerContext } from './workerContext';

/** The module into which the Worklets plugin extracts runSolverJob. */
const SOLVER_WORKLET_PATH_PREFIX = 'src/services/device/workletSolver.inline-';

/** These run once per job or per progress report, so an inline require costs nothing there. */
const TRANSPORT_PATH_PATTERN = /^(src\/services\/device|node_modules\/react-native-worklets)\//;

type SolverWorklet = (
  job: Job,
  cancelFlag: { getDirty(): boolean },
  onProgress: (progress: unknown) => void,
) => JobOutcome;

/** Runs every sample job out of the release bundle, and compares it with the TypeScript source. */
export function checkSolverWorklet(bundle: ReleaseBundle): string {
  const context = loadWorkerContext(bundle);
  const runSolverJob = context.requireModule(SOLVER_WORKLET_PATH_PREFIX).default as SolverWorklet;

  let reportCount = 0;
  const countReport = (): number => reportCount++;
  const outcomes = SAMPLE_JOBS.map(job =>
    runSolverJob(job, { getDirty: () => false }, countReport),
  );
  // Like the transfer between runtimes, structuredClone does not preserve class instances.
  assert.deepEqual(structuredClone(outcomes), runJobs(SAMPLE_JOBS));
  assert.deepEqual(new Set(outcomes.map(({ status }) => status)), new Set(['completed']));
  assert(reportCount > 0, 'No job reported progress');

  let pollCount = 0;
  const { status } = runSolverJob(SAMPLE_JOBS[0], { getDirty: () => pollCount++ > 0 }, countReport);
  assert.equal(status, 'cancelled');

  const slowPaths = context
    .getInlineRequirePaths()
    .filter(path => !TRANSPORT_PATH_PATTERN.test(path));
  assert(slowPaths.length === 0, `Solver modules use inline requires: ${slowPaths.join(', ')}`);
  return `${outcomes.length} jobs`;
}

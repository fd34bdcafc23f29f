import { createSolver } from '../../src/services/jobs/solver';
import { createFakeAnalysis, createFakeSweep } from './fakeAnalysis';

function createOutput({ name, input }) {
  if (name !== 'solveModel') throw new Error(`The fake solver has no output for job=${name}`);
  return input.frequenciesMHz.length === 1
    ? { type: 'analysis', analysis: createFakeAnalysis(input) }
    : { type: 'sweep', points: createFakeSweep(input, input.frequenciesMHz) };
}

/**
 * A Solver with fixed results. `behavior`, which a test can change between runs, is one of:
 * - `immediate`: completes at once;
 * - `slow`: reports 50% and waits for `finishJob()` or an abort;
 * - `failing`: rejects with an unexpected error;
 * - `refusing`: rejects with a SolverError of `refusalErrors`.
 */
export function createFakeSolver({
  behavior = 'immediate',
  refusalErrors = [{ code: 'noSource' }],
} = {}) {
  let slowJob = null;

  async function sendJob(job, signal, onProgress) {
    fakeSolver.jobs.push(job);
    if (fakeSolver.behavior === 'slow') {
      await new Promise(resolve => {
        slowJob = { resolve, onProgress };
        signal.addEventListener('abort', resolve);
        onProgress({ fraction: 0.5 });
      });
    }
    if (signal.aborted) return { status: 'cancelled' };
    if (fakeSolver.behavior === 'failing') throw new Error('Injected solver failure');
    if (fakeSolver.behavior === 'refusing') {
      return { status: 'failed', failure: { code: 'invalidModel', errors: refusalErrors } };
    }
    return { status: 'completed', output: createOutput(job) };
  }

  const fakeSolver = {
    ...createSolver(sendJob),
    behavior,
    /** Every `{name, input}` that was submitted. */
    jobs: [],
    reportProgress: progress => slowJob.onProgress(progress),
    finishJob: () => slowJob.resolve(),
  };
  return fakeSolver;
}

import { JobCancelledError, type JobControl } from '../solver/jobControl';
import { SolverError } from '../solver/solverError';
import { JOB_HANDLERS } from './jobHandlers';
import type { Job, JobOutcome } from './jobTypes';

const PROGRESS_INTERVAL_MS = 50;

function throttleProgress(control: JobControl<unknown>): JobControl<unknown> {
  let lastReportTimeMs = Date.now();
  return {
    isCancelled: control.isCancelled,
    reportProgress(progress) {
      const timeMs = Date.now();
      if (timeMs - lastReportTimeMs < PROGRESS_INTERVAL_MS) return;
      lastReportTimeMs = timeMs;
      control.reportProgress(progress);
    },
  };
}

/** The entry point of the solver thread. An unexpected exception propagates to the transport. */
export function runJob({ name, input }: Job, control: JobControl<unknown>): JobOutcome {
  if (control.isCancelled()) return { status: 'cancelled' };
  const runHandler = JOB_HANDLERS[name] as (
    input: unknown,
    control: JobControl<unknown>,
  ) => unknown;
  try {
    return { status: 'completed', output: runHandler(input, throttleProgress(control)) };
  } catch (error) {
    if (error instanceof JobCancelledError) return { status: 'cancelled' };
    if (error instanceof SolverError) return { status: 'failed', failure: error.failure };
    throw error;
  }
}

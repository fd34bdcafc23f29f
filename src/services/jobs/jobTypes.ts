import type { SolverFailure } from '../solver/solverError';
import type { JOB_HANDLERS } from './jobHandlers';

type JobHandlers = typeof JOB_HANDLERS;

export type JobName = keyof JobHandlers;
export type JobInput<Name extends JobName> = Parameters<JobHandlers[Name]>[0];
export type JobOutput<Name extends JobName> = ReturnType<JobHandlers[Name]>;
export type JobProgress<Name extends JobName> = Parameters<
  Parameters<JobHandlers[Name]>[1]['reportProgress']
>[0];

/** Plain data only: it is copied to the solver thread. */
export interface Job {
  name: JobName;
  input: unknown;
}

/** Expected failures are values, because an exception loses its fields between threads. */
export type JobOutcome =
  | { status: 'completed'; output: unknown }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: SolverFailure };

/** Calls `runJob` on the solver thread. Each entry point supplies its own. */
export type JobTransport = (
  job: Job,
  signal: AbortSignal,
  onProgress: (progress: unknown) => void,
) => Promise<JobOutcome>;

import type { Environment, Geometry } from '../model/types';
import { JobCancelledError } from '../solver/jobControl';
import type { PatternDetail, Result, SolveProgress } from '../solver/resultTypes';
import { SolverError } from '../solver/solverError';
import type { JobInput, JobName, JobOutput, JobProgress, JobTransport } from './jobTypes';

export interface SolveOptions<Detail extends PatternDetail> {
  /** Defaults to `sphere`. */
  patternDetail?: Detail;
  onProgress?: (progress: SolveProgress) => void;
}

/** Both methods reject with JobCancelledError after an abort, and with SolverError on a refusal. */
export interface Solver {
  solve<Detail extends PatternDetail = 'sphere'>(
    geometry: Geometry,
    env: Environment,
    frequencies: number[],
    signal: AbortSignal,
    options?: SolveOptions<Detail>,
  ): Promise<Result<Detail>>;

  /** Runs any function of JOB_HANDLERS on the solver thread. */
  submitJob<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    signal: AbortSignal,
    onProgress?: (progress: JobProgress<Name>) => void,
  ): Promise<JobOutput<Name>>;
}

export function createSolver(sendJob: JobTransport): Solver {
  async function submitJob<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    signal: AbortSignal,
    onProgress?: (progress: JobProgress<Name>) => void,
  ): Promise<JobOutput<Name>> {
    const outcome = await sendJob({ name, input }, signal, progress => {
      if (!signal.aborted) onProgress?.(progress as JobProgress<Name>);
    });
    // The job can complete between the abort and its next poll.
    if (signal.aborted || outcome.status === 'cancelled') throw new JobCancelledError();
    if (outcome.status === 'failed') throw new SolverError(outcome.failure);
    return outcome.output as JobOutput<Name>;
  }

  return {
    submitJob,
    solve<Detail extends PatternDetail>(
      geometry: Geometry,
      environment: Environment,
      frequenciesMHz: number[],
      signal: AbortSignal,
      options: SolveOptions<Detail> = {},
    ) {
      const patternDetail = options.patternDetail ?? 'sphere';
      const input = { geometry, environment, frequenciesMHz, patternDetail } as const;
      return submitJob('solveModel', input, signal, options.onProgress) as Promise<Result<Detail>>;
    },
  };
}

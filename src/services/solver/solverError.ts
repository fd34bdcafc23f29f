import type { ModelError } from '../model/modelIssue';

/** An expected failure, as plain data that can cross between threads. */
export type SolverFailure =
  { code: 'invalidModel'; errors: ModelError[] } | { code: 'singularMatrix' };

export class SolverError extends Error {
  override readonly name = 'SolverError';
  readonly failure: SolverFailure;
  constructor(failure: SolverFailure) {
    super(`The model cannot be solved: failure=${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}

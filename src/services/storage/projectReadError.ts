import type { ReadFailure } from './records';

export class ProjectReadError extends Error {
  override readonly name = 'ProjectReadError';
  readonly failure: ReadFailure;
  constructor(projectId: string, failure: ReadFailure) {
    super(`The project record cannot be read: projectId=${projectId}, failure=${failure}`);
    this.failure = failure;
  }
}

/** Any other error from a read is a fault of the storage. */
export function getReadFailure(error: unknown): ReadFailure {
  return error instanceof ProjectReadError ? error.failure : 'readFailed';
}

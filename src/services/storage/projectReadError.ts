import type { ReadFailure } from './records';

export class ProjectReadError extends Error {
  override readonly name = 'ProjectReadError';
  readonly failure: ReadFailure;
  constructor(projectId: string, failure: ReadFailure) {
    super(`The project record cannot be read: projectId=${projectId}, failure=${failure}`);
    this.failure = failure;
  }
}

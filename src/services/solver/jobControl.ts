/** How a synchronous job on the solver thread communicates with its caller. */
export interface JobControl<Progress> {
  /** A native call on the phone: poll it about once per matrix row, not per element. */
  isCancelled(): boolean;
  reportProgress(progress: Progress): void;
}

export class JobCancelledError extends Error {
  override readonly name = 'JobCancelledError';
  constructor() {
    super('The job was cancelled through its AbortSignal');
  }
}

export function throwIfCancelled(control: Pick<JobControl<never>, 'isCancelled'>): void {
  if (control.isCancelled()) throw new JobCancelledError();
}

/** For callers that neither cancel nor display progress. */
export const NO_OP_CONTROL: JobControl<unknown> = {
  isCancelled: () => false,
  reportProgress: () => {},
};

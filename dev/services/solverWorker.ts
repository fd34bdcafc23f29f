import type { Job, JobOutcome } from '../../src/services/jobs/jobTypes';
import { runJob } from '../../src/services/jobs/runJob';

export interface WorkerRequest {
  job: Job;
  /** Element 0 becomes 1 when the job is cancelled. It is backed by a SharedArrayBuffer. */
  cancelFlag: Int32Array;
}

export type WorkerResponse =
  | { type: 'progress'; progress: unknown }
  | { type: 'outcome'; outcome: JobOutcome }
  | { type: 'exception'; error: unknown };

self.onmessage = ({ data: { job, cancelFlag }, ports: [port] }: MessageEvent<WorkerRequest>) => {
  const sendResponse = (response: WorkerResponse): void => port.postMessage(response);
  try {
    const outcome = runJob(job, {
      isCancelled: () => Atomics.load(cancelFlag, 0) === 1,
      reportProgress: progress => sendResponse({ type: 'progress', progress }),
    });
    sendResponse({ type: 'outcome', outcome });
  } catch (error) {
    sendResponse({ type: 'exception', error });
  }
};

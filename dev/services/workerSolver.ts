import { createSolver, type Solver } from '../../src/services/jobs/solver';
import type { WorkerRequest, WorkerResponse } from './solverWorker';

/** The real solver in a Web Worker, which stands in for the phone's worklet runtime. */
export function createWorkerSolver(): Solver {
  const worker = new Worker(new URL('./solverWorker.ts', import.meta.url), { type: 'module' });
  return createSolver(
    (job, signal, onProgress) =>
      new Promise((resolve, reject) => {
        const cancelFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
        cancelFlag[0] = Number(signal.aborted);
        signal.addEventListener('abort', () => Atomics.store(cancelFlag, 0, 1));

        const { port1: responsePort, port2: workerPort } = new MessageChannel();
        responsePort.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
          if (response.type === 'progress') return onProgress(response.progress);
          responsePort.close();
          if (response.type === 'outcome') resolve(response.outcome);
          else reject(response.error);
        };
        worker.postMessage({ job, cancelFlag } satisfies WorkerRequest, [workerPort]);
      }),
  );
}

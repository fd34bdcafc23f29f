import * as worklets from 'react-native-worklets';
import { JOB_HANDLERS } from '../jobs/jobHandlers';
import { JobCancelledError } from '../solver/jobControl';
import { SolverError } from '../solver/solverError';
import { createWorkletSolver } from './workletSolver';

jest.mock('../jobs/jobHandlers', () => ({ JOB_HANDLERS: {} }));

/** Longer than the interval to which runJob throttles progress. */
const REPORT_INTERVAL_MS = 1000;

function submitJob(runHandler, options = {}) {
  const { solver = createWorkletSolver(), controller = new AbortController() } = options;
  JOB_HANDLERS.testJob = runHandler;
  return solver.submitJob('testJob', options.input, controller.signal, options.onProgress);
}

beforeEach(() => {
  // The library's own mock never rejects; on a phone an exception rejects the promise.
  jest
    .spyOn(worklets, 'runOnRuntimeAsync')
    .mockImplementation(async (_runtime, worklet, ...parameters) => worklet(...parameters));
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += REPORT_INTERVAL_MS));
  globalThis.gc = jest.fn();
});

afterEach(() => jest.restoreAllMocks());

test('a job resolves to the output of its handler', async () => {
  expect(await submitJob(({ count }) => count * 2, { input: { count: 21 } })).toBe(42);
});

test('the input is transferred as a deep copy', async () => {
  const input = { wires: [{ maxLengthM: Infinity }] };
  const receivedInput = await submitJob(value => value, { input });
  expect(receivedInput).toEqual(input);
  expect(receivedInput.wires[0]).not.toBe(input.wires[0]);
});

test('each progress report keeps the values that it had when it was sent', async () => {
  const onProgress = jest.fn();
  function reportGrowingArray(_input, control) {
    const points = [1];
    control.reportProgress({ points });
    points.push(2);
    control.reportProgress({ points });
  }
  await submitJob(reportGrowingArray, { onProgress });
  expect(onProgress.mock.calls).toEqual([[{ points: [1] }], [{ points: [1, 2] }]]);
});

test('a running job observes an abort', async () => {
  const controller = new AbortController();
  const polledValues = [];
  function pollAroundAbort(_input, control) {
    polledValues.push(control.isCancelled());
    controller.abort();
    polledValues.push(control.isCancelled());
  }
  await expect(submitJob(pollAroundAbort, { controller })).rejects.toThrow(JobCancelledError);
  expect(polledValues).toEqual([false, true]);
});

test('a job that is aborted before submission never starts', async () => {
  const controller = new AbortController();
  controller.abort();
  const runHandler = jest.fn();
  await expect(submitJob(runHandler, { controller })).rejects.toThrow(JobCancelledError);
  expect(runHandler).not.toHaveBeenCalled();
});

test('an abort does not cancel the next job', async () => {
  const solver = createWorkletSolver();
  const controller = new AbortController();
  await expect(submitJob(() => controller.abort(), { solver, controller })).rejects.toThrow();
  expect(await submitJob((_input, control) => control.isCancelled(), { solver })).toBe(false);
});

test('a refusal keeps its failure code', async () => {
  function refuseJob() {
    throw new SolverError({ code: 'singularMatrix' });
  }
  await expect(submitJob(refuseJob)).rejects.toMatchObject({ failure: { code: 'singularMatrix' } });
});

test('an unexpected exception rejects', async () => {
  await expect(submitJob(() => new Float64Array(-1))).rejects.toThrow('Invalid typed array length');
});

test('garbage is collected after a job completes', async () => {
  await submitJob(() => null);
  expect(globalThis.gc).toHaveBeenCalledTimes(1);
});

test('garbage is collected after a job throws', async () => {
  await expect(submitJob(() => new Float64Array(-1))).rejects.toThrow();
  expect(globalThis.gc).toHaveBeenCalledTimes(1);
});

test('no runtime is created before the first job', () => {
  const createRuntime = jest.spyOn(worklets, 'createWorkletRuntime');
  createWorkletSolver();
  expect(createRuntime).not.toHaveBeenCalled();
});

test('all jobs share one runtime without networking', async () => {
  const createRuntime = jest.spyOn(worklets, 'createWorkletRuntime');
  const solver = createWorkletSolver();
  await submitJob(() => null, { solver });
  await submitJob(() => null, { solver });
  expect(createRuntime.mock.calls).toEqual([[{ name: 'solver', enableNetworking: false }]]);
});

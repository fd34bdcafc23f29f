import { reaction } from 'mobx';
import {
  addDipole,
  editFrequency,
  launchStores,
  restartStores,
} from '../../../test/support/testStores';
import { SolverError } from '../solver/solverError';

const FREQUENCIES_MHZ = [14, 14.2, 14.4];

let stores, store, openProjectStore, solver, id;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await launchStores();
  ({ calculationStore: store, openProjectStore } = stores);
  solver = stores.services.solver;
  id = await addDipole(stores);
});

/** Starts a run on the slow solver, calls `interrupt`, and lets the run end. */
async function interruptRun(startRun, interrupt) {
  solver.behavior = 'slow';
  const run = startRun();
  await interrupt();
  solver.finishJob();
  await run;
}

describe('analysis', () => {
  test('the state has the progress of a running analysis', () => {
    solver.behavior = 'slow';
    store.runAnalysis();
    expect(store.state).toEqual({
      status: 'running',
      runType: 'analysis',
      progress: { fraction: 0.5 },
      startTimeMs: Date.now(),
    });
  });

  test('progress that arrives after the result is ignored', async () => {
    await interruptRun(store.runAnalysis, () => {});
    solver.reportProgress({ fraction: 0.9 });
    expect(store.state.status).toBe('idle');
  });

  test('cancelling keeps the previous result', async () => {
    await store.runAnalysis();
    const { result } = openProjectStore;
    await interruptRun(store.runAnalysis, store.cancelRun);
    expect(openProjectStore.result).toBe(result);
    expect(store.state.status).toBe('idle');
  });

  test('a superseded run does not end the state of the next', async () => {
    solver.behavior = 'slow';
    const firstRun = store.runAnalysis();
    store.runAnalysis();
    await firstRun;
    expect(store.state.status).toBe('running');
  });

  test('a run that ends after an edit is stale, and the edit stays', async () => {
    await interruptRun(store.runAnalysis, () => editFrequency(stores, 7));
    expect(openProjectStore.isStale).toBe(true);
    expect(openProjectStore.project.environment.frequencyMHz).toBe(7);
  });

  test('a run that ends after its project was deleted is dropped', async () => {
    await interruptRun(store.runAnalysis, () => stores.projectListStore.deleteProject(id));
    await openProjectStore.flushSave();
    expect(await stores.services.storage.getAllKeys()).toEqual(['project-index']);
  });

  test('a run never shows on another project', async () => {
    await interruptRun(store.runAnalysis, async () => {
      await addDipole(stores);
      expect(store.state.status).toBe('idle');
    });
    expect(openProjectStore.result).toBeNull();
  });
});

describe('failure', () => {
  test('a refusal fails with its SolverError', async () => {
    solver.behavior = 'refusing';
    await store.runAnalysis();
    expect(store.state).toMatchObject({ status: 'failed', error: expect.any(SolverError) });
  });

  test('a retry repeats the failed sweep', async () => {
    solver.behavior = 'failing';
    await store.runSweep(FREQUENCIES_MHZ);
    solver.behavior = 'immediate';
    await store.retryRun();
    expect(openProjectStore.result.sweep).toHaveLength(3);
  });

  test('an edit clears a failure', async () => {
    solver.behavior = 'failing';
    await store.runAnalysis();
    editFrequency(stores, 7);
    expect(store.state.status).toBe('idle');
  });
});

describe('sweep', () => {
  test('a sweep is saved with the result', async () => {
    await store.runSweep(FREQUENCIES_MHZ);
    const { projectListStore } = await restartStores(stores);
    const { sweep } = await projectListStore.loadResult(id);
    expect(sweep.map(point => point.frequencyMHz)).toEqual(FREQUENCIES_MHZ);
  });

  test('a sweep of a current result requests only the cuts', async () => {
    await store.runAnalysis();
    await store.runSweep(FREQUENCIES_MHZ);
    expect(solver.jobs.map(job => job.input.patternDetail)).toEqual(['sphere', 'cuts']);
  });

  test('progress without a new point does not notify observers of the sweep', async () => {
    await store.runAnalysis();
    solver.behavior = 'slow';
    store.runSweep(FREQUENCIES_MHZ);
    const onChange = jest.fn();
    reaction(() => store.runningSweep, onChange);
    solver.reportProgress({ fraction: 0.6, sweepPoints: [] });
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a sweep replaces a stale analysis', async () => {
    await store.runAnalysis();
    editFrequency(stores, 14.1);
    await store.runSweep(FREQUENCIES_MHZ);
    expect([openProjectStore.result.frequencyMHz, openProjectStore.isStale]).toEqual([14.1, false]);
  });

  test('a sweep that ends after an edit stays with the model that it swept', async () => {
    await store.runAnalysis();
    await interruptRun(
      () => store.runSweep(FREQUENCIES_MHZ),
      () => editFrequency(stores, 7),
    );
    expect(openProjectStore.result.sweep).toHaveLength(3);
    expect(openProjectStore.isStale).toBe(true);
  });

  test('an analysis of the same model keeps the sweep', async () => {
    await store.runSweep(FREQUENCIES_MHZ);
    await store.runAnalysis();
    expect(openProjectStore.result.sweep).toHaveLength(3);
  });

  test('an analysis of an edited model drops the sweep', async () => {
    await store.runSweep(FREQUENCIES_MHZ);
    editFrequency(stores, 7);
    await store.runAnalysis();
    expect(openProjectStore.result.sweep).toEqual([]);
  });
});

describe('the latest sweep range', () => {
  beforeEach(() => store.runSweep(FREQUENCIES_MHZ));

  test('remains after two edits, each with an analysis', async () => {
    for (const frequencyMHz of [14.1, 14.3]) {
      editFrequency(stores, frequencyMHz);
      await store.runAnalysis();
    }
    expect(store.getLatestSweepRange()).toEqual({ startMHz: 14, stopMHz: 14.4, pointCount: 3 });
  });

  test('is null once the design frequency has moved out of it', () => {
    editFrequency(stores, 7);
    expect(store.getLatestSweepRange()).toBeNull();
  });

  test('is null for another project', async () => {
    await store.runAnalysis();
    await addDipole(stores);
    expect(store.getLatestSweepRange()).toBeNull();
  });
});

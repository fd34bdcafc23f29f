import { createFakeSolver } from '../../../test/fakes/fakeSolver';
import { createFormModel } from '../../../test/support/templateModels';
import { OptimizeStore } from './OptimizeStore';
import { TuneStore } from './TuneStore';

const PROGRESS = { designCount: 7, best: { values: { drivenM: 0.97 } } };

/** A store whose run was cancelled after it had reported PROGRESS. */
async function createCancelledStore() {
  const solver = createFakeSolver({ behavior: 'slow' });
  const store = new OptimizeStore(
    solver,
    new TuneStore(solver, createFormModel('yagi-3-element')),
    1,
  );
  const run = store.runOptimization();
  solver.reportProgress(PROGRESS);
  store.job.cancelJob();
  await run;
  return { store, solver };
}

test('cancelling keeps the best design so far', async () => {
  const { store } = await createCancelledStore();
  expect(store.optimization).toEqual(PROGRESS);
});

test('another run continues from the best design so far', async () => {
  const { store, solver } = await createCancelledStore();
  void store.runOptimization();
  expect(solver.jobs[1].input.startValues).toEqual(PROGRESS.best.values);
});

test('another objective discards the result', async () => {
  const { store } = await createCancelledStore();
  store.setObjective('gain');
  expect(store.optimization.best).toBeNull();
});

test('the wire that tunes the other band of a trap dipole starts unticked', () => {
  const solver = createFakeSolver();
  const tuneStore = new TuneStore(solver, createFormModel('trap-dipole'));
  expect(new OptimizeStore(solver, tuneStore, 1).selectedIds).toEqual(['outerM']);
});

import { when } from 'mobx';
import { createFakeSolver } from '../../../test/fakes/fakeSolver';
import { createFormModel } from '../../../test/support/templateModels';
import { getWireLengthM } from '../model/wireGeometry';
import { TuneStore } from './TuneStore';

const waitForStatus = (store, status) => when(() => store.status === status);
const listSolvedLegsM = solver =>
  solver.jobs.slice(1).map(({ input }) => getWireLengthM(input.geometry.wires[0]).toFixed(1));

/** A store for an inverted V 3 m high whose start has been solved. */
async function createSolvedStore(laterBehavior) {
  const solver = createFakeSolver();
  const store = new TuneStore(
    solver,
    createFormModel('inverted-v', { groundHeightM: 3, apexAngleDeg: 120 }),
  );
  store.requestSolves();
  await waitForStatus(store, 'solved');
  solver.behavior = laterBehavior;
  return { store, solver };
}

afterEach(() => jest.restoreAllMocks());

test('a newer position replaces the one that waits for the solver', async () => {
  const { store, solver } = await createSolvedStore('immediate');
  for (const legM of [5.1, 5.2, 5.3, 5.4]) store.setValue('legM', legM);
  await waitForStatus(store, 'solved');
  expect(listSolvedLegsM(solver)).toEqual(['5.1', '5.4']);
});

test('a newer position aborts a solve that is slow', async () => {
  const { store, solver } = await createSolvedStore('slow');
  store.setValue('legM', 5.1);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  solver.behavior = 'immediate';
  store.setValue('legM', 5.2);
  await waitForStatus(store, 'solved');
  expect(listSolvedLegsM(solver)).toEqual(['5.1', '5.2']);
});

test('a position that reaches into the ground is reported and not solved', async () => {
  const { store, solver } = await createSolvedStore('immediate');
  store.setValue('legM', 6.2);
  expect([store.modelError.code, listSolvedLegsM(solver)]).toEqual(['wireBelowGround', []]);
});

test('a failed solve can be repeated', async () => {
  const { store, solver } = await createSolvedStore('failing');
  store.setValue('legM', 5.1);
  await waitForStatus(store, 'failed');
  solver.behavior = 'immediate';
  store.requestSolves();
  await waitForStatus(store, 'solved');
  expect(store.analysis).not.toBe(store.startAnalysis);
});

test('figures from before a reset do not return with the next change', async () => {
  const { store } = await createSolvedStore('immediate');
  store.setValue('legM', 5.1);
  await waitForStatus(store, 'solved');
  store.resetValues();
  store.setValue('legM', 6.2);
  expect(store.analysis).toBe(store.startAnalysis);
});

test('a reset shows the start again without a solve', async () => {
  const { store } = await createSolvedStore('slow');
  store.setValue('legM', 5.1);
  store.resetValues();
  expect([store.status, store.analysis]).toEqual(['solved', store.startAnalysis]);
});

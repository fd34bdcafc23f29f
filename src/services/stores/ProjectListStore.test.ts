import {
  addDipole,
  editFrequency,
  getProjectNames,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../../../test/support/testStores';
import { isSummaryStale } from '../storage/projectIndex';

let stores, store, id;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await launchStores();
  store = stores.projectListStore;
  id = await addDipole(stores);
  await stores.calculationStore.runAnalysis();
});

async function openDuplicate() {
  await store.duplicateProject(id);
  await stores.openProjectStore.openProject(store.summaries.find(entry => entry.id !== id).id);
}

test('a summary has the SWR of the last result', () => {
  expect(store.summaries).toMatchObject([{ frequencyMHz: 14.2, lastResult: { swr: 1.44 } }]);
  expect(isSummaryStale(store.summaries[0])).toBe(false);
});

test('a summary is stale after an edit', async () => {
  editFrequency(stores, 7);
  await stores.openProjectStore.flushSave();
  expect(isSummaryStale(store.summaries[0])).toBe(true);
});

test('a later edit of the open project keeps a rename from the list', async () => {
  await store.renameProject(id, 'Renamed');
  editFrequency(stores, 7);
  await stores.openProjectStore.flushSave();
  expect(getProjectNames(await restartStores(stores))).toEqual(['Renamed']);
});

test('a duplicate has its own name and a current result', async () => {
  await openDuplicate();
  const { project, result, isStale } = stores.openProjectStore;
  expect(project.name).toBe('20 m dipole copy');
  expect([result.projectId, isStale]).toEqual([project.id, false]);
});

test('editing a duplicate leaves the original unchanged', async () => {
  await openDuplicate();
  editFrequency(stores, 7);
  await stores.openProjectStore.flushSave();
  expect(await loadFrequencyMHz(stores, id)).toBe(14.2);
});

test('a pending autosave does not bring back a deleted project', async () => {
  editFrequency(stores, 7);
  await Promise.all([store.deleteProject(id), stores.openProjectStore.flushSave()]);
  await jest.runAllTimersAsync();
  expect(await stores.services.storage.getAllKeys()).toEqual(['project-index']);
  expect(store.entries).toEqual([]);
});

test('a failed deletion rejects and keeps the project', async () => {
  stores.services.storage.shouldFailWrite = () => true;
  await expect(store.deleteProject(id)).rejects.toThrow('Injected write failure');
  expect(getProjectNames(stores)).toEqual(['20 m dipole']);
});

import { range } from 'd3-array';
import { MemoryStorage } from '../fakes/memoryStorage';
import {
  addDipole,
  editFrequency,
  getProjectNames,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../support/testStores';

beforeEach(() => jest.useFakeTimers());

describe('a create, edit, calculate and delete sequence', () => {
  const WRITE_COUNT = 11;

  async function editAndSave(stores, frequencyMHz) {
    editFrequency(stores, frequencyMHz);
    await stores.openProjectStore.flushSave();
  }

  const STEPS = [
    stores => addDipole(stores, { name: 'Kept' }),
    stores => editAndSave(stores, 7),
    stores => stores.calculationStore.runAnalysis(),
    stores => addDipole(stores, { name: 'Deleted' }),
    stores => editAndSave(stores, 21),
    stores => stores.calculationStore.runAnalysis(),
    stores => editAndSave(stores, 28),
    ({ projectListStore, openProjectStore }) =>
      projectListStore.deleteProject(openProjectStore.project.id).catch(() => {}),
  ];

  /** Rejects when a listed project cannot be read. */
  async function readState({ projectListStore }) {
    const { entries } = projectListStore;
    const projects = await Promise.all(entries.map(({ id }) => projectListStore.loadProject(id)));
    const results = await Promise.all(entries.map(({ id }) => projectListStore.loadResult(id)));
    return { entries, projects, resultIds: results.map(result => result?.id) };
  }

  async function readStateAfterRestart(items) {
    return readState(await launchStores({ storage: new MemoryStorage(items) }));
  }

  /** Storage has the state in memory, or the one before it while "Could not save" shows. */
  async function expectWholeAfterRestart({ services, openProjectStore }, previousState, state) {
    const items = Object.fromEntries(services.storage.items);
    const storedState = await readStateAfterRestart(items);
    if (openProjectStore.hasSaveFailed) {
      expect([previousState.projects, state.projects]).toContainEqual(storedState.projects);
    } else {
      expect(storedState).toEqual(state);
    }
    const stateWithRebuiltIndex = await readStateAfterRestart({ ...items, 'project-index': '' });
    expect(stateWithRebuiltIndex).toEqual(storedState);
  }

  test(`has ${WRITE_COUNT} writes`, async () => {
    const stores = await launchStores();
    stores.services.storage.writeCount = 0;
    for (const runStep of STEPS) await runStep(stores);
    expect(stores.services.storage.writeCount).toBe(WRITE_COUNT);
  });

  test.each(range(1, WRITE_COUNT + 1))(
    'leaves every saved project whole at each step when write %i fails',
    async failedWriteNumber => {
      const stores = await launchStores();
      const { storage } = stores.services;
      storage.writeCount = 0;
      storage.shouldFailWrite = writeNumber => writeNumber === failedWriteNumber;
      let previousState = await readState(stores);
      for (const runStep of STEPS) {
        await runStep(stores);
        const state = await readState(stores);
        if (storage.writeCount >= failedWriteNumber) {
          await expectWholeAfterRestart(stores, previousState, state);
        }
        previousState = state;
      }
    },
  );
});

describe('while every write fails', () => {
  let stores, storage, firstId, secondId;

  beforeEach(async () => {
    stores = await launchStores();
    storage = stores.services.storage;
    firstId = await addDipole(stores, { name: 'First' });
    storage.shouldFailWrite = () => true;
    editFrequency(stores, 7);
    await stores.calculationStore.runAnalysis();
    secondId = await addDipole(stores, { name: 'Second' });
  });

  test('unsaved projects are listed', () => {
    expect(stores.projectListStore.summaries).toMatchObject([
      { name: 'First', frequencyMHz: 7, lastResult: { swr: 1.44 } },
      { name: 'Second' },
    ]);
  });

  test('a project opens again with its unsaved edit and result', async () => {
    await stores.openProjectStore.openProject(firstId);
    const { project, result } = stores.openProjectStore;
    expect([project.environment.frequencyMHz, result.frequencyMHz]).toEqual([7, 7]);
  });

  test('a retry saves every project', async () => {
    storage.shouldFailWrite = () => false;
    await stores.openProjectStore.flushSave();
    const restarted = await restartStores(stores);
    expect(await loadFrequencyMHz(restarted, firstId)).toBe(7);
    expect(await loadFrequencyMHz(restarted, secondId)).toBe(14.2);
    expect(stores.openProjectStore.hasSaveFailed).toBe(false);
  });
});

describe('when storage fills up', () => {
  let stores, storage, firstId;

  beforeEach(async () => {
    stores = await launchStores();
    storage = stores.services.storage;
    firstId = await addDipole(stores, { name: 'First' });
    storage.capacityBytes = storage.sizeBytes + 100;
  });

  test('the save fails, and earlier projects and the index are intact', async () => {
    const items = new Map(storage.items);
    await addDipole(stores, { name: 'Second' });
    expect(stores.openProjectStore.hasSaveFailed).toBe(true);
    expect(storage.items).toEqual(items);
  });

  test('deleting a project makes room for the failed save', async () => {
    await addDipole(stores, { name: 'Second' });
    await stores.projectListStore.deleteProject(firstId);
    expect(getProjectNames(await restartStores(stores))).toEqual(['Second']);
  });

  test('a project can be deleted when no write fits', async () => {
    storage.capacityBytes = 0;
    await stores.projectListStore.deleteProject(firstId);
    expect((await restartStores(stores)).projectListStore.entries).toEqual([]);
  });

  test('a result that does not fit does not block later edits', async () => {
    await stores.calculationStore.runAnalysis();
    editFrequency(stores, 7);
    await stores.openProjectStore.flushSave();
    expect(await loadFrequencyMHz(await restartStores(stores), firstId)).toBe(7);
  });
});

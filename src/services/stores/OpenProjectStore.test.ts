import {
  addDipole,
  createDipoleDraft,
  editFrequency,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../../../test/support/testStores';
import { AUTOSAVE_DELAY_MS } from './WorkingCopyStore';

let stores, store, id;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await launchStores();
  store = stores.openProjectStore;
  id = await addDipole(stores, { templateId: 'half-wave-dipole' });
});

const getFrequencyMHz = () => store.project.environment.frequencyMHz;

describe('history', () => {
  test('undo reverts the latest edit', () => {
    editFrequency(stores, 7);
    editFrequency(stores, 21);
    store.undoEdit();
    expect(getFrequencyMHz()).toBe(7);
  });

  test('redo applies an undone edit again', () => {
    editFrequency(stores, 7);
    store.undoEdit();
    store.redoEdit();
    expect([getFrequencyMHz(), store.canUndo, store.canRedo]).toEqual([7, true, false]);
  });

  test('an edit clears the redo steps', () => {
    editFrequency(stores, 7);
    store.undoEdit();
    editFrequency(stores, 21);
    expect(store.canRedo).toBe(false);
  });

  test('consecutive edits with one mergeKey are one undo step', () => {
    for (const frequencyMHz of [1, 14, 145]) editFrequency(stores, frequencyMHz, { mergeKey: 'f' });
    store.undoEdit();
    expect([getFrequencyMHz(), store.canUndo]).toEqual([14.2, false]);
  });

  test('merged edits that end at the first value leave no undo step', () => {
    for (const frequencyMHz of [1, 14.2]) editFrequency(stores, frequencyMHz, { mergeKey: 'f' });
    expect(store.canUndo).toBe(false);
  });

  test('edits do not merge across a calculation', async () => {
    editFrequency(stores, 7, { mergeKey: 'f' });
    await stores.calculationStore.runAnalysis();
    editFrequency(stores, 21, { mergeKey: 'f' });
    store.undoEdit();
    expect(getFrequencyMHz()).toBe(7);
  });

  test('an edit that changes nothing leaves the project as it is', () => {
    const { project } = store;
    editFrequency(stores, 14.2);
    expect(store.project).toBe(project);
    expect(store.canUndo).toBe(false);
  });

  test('an edit that returns a Model keeps the template', () => {
    editFrequency(stores, 7);
    expect(store.project.templateId).toBe('half-wave-dipole');
  });

  test('undo keeps a later rename', () => {
    editFrequency(stores, 7);
    store.updateProject({ name: 'Renamed' });
    store.undoEdit();
    expect(store.project.name).toBe('Renamed');
  });

  test('another project starts without history', async () => {
    editFrequency(stores, 7);
    await addDipole(stores);
    expect([store.canUndo, store.lastEditDescription]).toEqual([false, null]);
  });
});

describe('staleness', () => {
  beforeEach(() => stores.calculationStore.runAnalysis());

  test('an edit makes the result stale', () => {
    editFrequency(stores, 7);
    expect(store.isStale).toBe(true);
  });

  test('undo makes the result current again', () => {
    editFrequency(stores, 7);
    store.undoEdit();
    expect(store.isStale).toBe(false);
  });

  test('a rename keeps the result current', () => {
    store.updateProject({ name: 'Renamed', comment: 'Note' });
    expect(store.isStale).toBe(false);
  });

  test('a saved result opens as current, without calculating', async () => {
    const { openProjectStore, services } = await restartStores(stores);
    await openProjectStore.openProject(id);
    expect(openProjectStore.result).toMatchObject({ zR: 72, id: store.project.lastResultId });
    expect([openProjectStore.isStale, services.solver.jobs]).toEqual([false, []]);
  });
});

describe('autosave', () => {
  test('an edit is saved after the autosave delay', async () => {
    editFrequency(stores, 7);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    expect(await loadFrequencyMHz(await restartStores(stores), id)).toBe(7);
  });

  test('continuous edits are saved once per autosave delay', async () => {
    const { storage } = stores.services;
    storage.writeCount = 0;
    for (let editIndex = 1; editIndex <= 30; editIndex++) {
      editFrequency(stores, editIndex);
      await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 10);
    }
    expect(storage.writeCount).toBe(3);
  });

  test('an edit during a write is saved too', async () => {
    const { storage } = stores.services;
    const setMany = storage.setMany.bind(storage);
    jest.spyOn(storage, 'setMany').mockImplementationOnce(entries => {
      editFrequency(stores, 21);
      return setMany(entries);
    });
    editFrequency(stores, 7);
    await jest.advanceTimersByTimeAsync(2 * AUTOSAVE_DELAY_MS);
    expect(await loadFrequencyMHz(await restartStores(stores), id)).toBe(21);
  });

  test('a model with validation errors is saved and opens again', async () => {
    editFrequency(stores, NaN);
    await store.flushSave();
    const { openProjectStore } = await restartStores(stores);
    await openProjectStore.openProject(id);
    expect(openProjectStore.project).toEqual(store.project);
    expect(openProjectStore.validation.errors).not.toEqual([]);
  });
});

test('a read that ends after another project was created does not replace it', async () => {
  await addDipole(stores);
  const opening = store.openProject(id);
  await Promise.all([opening, store.createProject(createDipoleDraft({ name: 'Latest' }))]);
  expect(store.project.name).toBe('Latest');
});

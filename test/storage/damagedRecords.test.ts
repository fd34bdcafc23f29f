import {
  addDipole,
  getProjectNames,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../support/testStores';

let stores, storage, id, projectKey, validText;

beforeEach(async () => {
  jest.useFakeTimers();
  stores = await launchStores();
  storage = stores.services.storage;
  await addDipole(stores, { name: 'Other' });
  id = await addDipole(stores, { name: 'Target' });
  projectKey = `project:${id}`;
  await stores.calculationStore.runAnalysis();
  validText = storage.items.get(projectKey);
});

describe('the index', () => {
  test.each([
    ['missing', () => storage.items.delete('project-index')],
    ['corrupt', () => storage.items.set('project-index', '{"schemaVersion":1,"projects":[{}]}')],
    ['from a newer version', () => storage.items.set('project-index', '{"schemaVersion":2}')],
    ['unreadable', () => (storage.shouldFailRead = key => key === 'project-index')],
  ])('is rebuilt when it is %s', async (_, damageIndex) => {
    damageIndex();
    const { projectListStore } = await restartStores(stores);
    expect(projectListStore.entries).toEqual(stores.projectListStore.entries);
  });

  test('keeps the stored projects when one is created after a failed launch', async () => {
    storage.shouldFailRead = () => true;
    const restarted = await restartStores(stores);
    await addDipole(restarted, { name: 'New' });
    storage.shouldFailRead = () => false;
    await restarted.openProjectStore.flushSave();
    expect(getProjectNames(await restartStores(stores))).toEqual(['New', 'Other', 'Target']);
  });
});

describe.each([
  ['corrupt', '{"schemaVersion":1,"id":'],
  ['newerVersion', '{"schemaVersion":2,"elements":[]}'],
])('a %s project record', (failure, text) => {
  beforeEach(() => storage.items.set(projectKey, text));

  test('is listed as unreadable, under its name, once it has been opened', async () => {
    const { openProjectStore } = await restartStores(stores);
    await expect(openProjectStore.openProject(id)).rejects.toMatchObject({ failure });
    const { projectListStore } = await restartStores(stores);
    expect(projectListStore.entries).toContainEqual({ id, name: 'Target', failure });
  });

  test('is listed again at the first launch that can read it', async () => {
    const { projectListStore } = await restartStores(stores);
    await projectListStore.loadProject(id).catch(() => {});
    storage.items.set(projectKey, validText);
    expect(getProjectNames(await restartStores(stores))).toEqual(['Other', 'Target']);
  });

  test('does not stop a rebuild of the index', async () => {
    storage.items.delete('project-index');
    const { projectListStore } = await restartStores(stores);
    expect(projectListStore.entries).toMatchObject([{ name: 'Other' }, { id, failure }]);
  });

  test('is not overwritten by a rename', async () => {
    const { projectListStore } = await restartStores(stores);
    await expect(projectListStore.renameProject(id, 'Name')).rejects.toMatchObject({ failure });
    expect(await projectListStore.loadRawProject(id)).toBe(text);
  });
});

describe('a failed read', () => {
  test('does not mark the project as unreadable', async () => {
    const restarted = await restartStores(stores);
    storage.shouldFailRead = key => key === projectKey;
    const opening = restarted.openProjectStore.openProject(id);
    await expect(opening).rejects.toMatchObject({ failure: 'readFailed' });
    expect(getProjectNames(restarted)).toEqual(['Other', 'Target']);
  });

  test('during a rebuild is retried at the next launch', async () => {
    storage.items.delete('project-index');
    storage.shouldFailRead = key => key === projectKey;
    await restartStores(stores);
    storage.shouldFailRead = () => false;
    expect(getProjectNames(await restartStores(stores))).toEqual(['Other', 'Target']);
  });
});

describe('a corrupt result', () => {
  let restarted;

  beforeEach(async () => {
    storage.items.set(`result:${id}`, '{"schemaVersion":1,"zR":null}');
    restarted = await restartStores(stores);
    await restarted.openProjectStore.openProject(id);
  });

  test('leaves its project readable', async () => {
    expect(await loadFrequencyMHz(restarted, id)).toBe(14.2);
    expect(restarted.openProjectStore.result).toBeNull();
  });

  test('is removed from the summary', () => {
    expect(restarted.projectListStore.summaries[1]).toMatchObject({ id, lastResult: null });
  });
});

import { createPickedFile } from '../fakes/fakeServices';
import {
  addDipole,
  editFrequency,
  getProjectNames,
  launchStores,
  loadFrequencyMHz,
  restartStores,
} from '../support/testStores';

const EMPTY_REPORT = { added: 0, updated: 0, newerKept: 0, unchanged: 0, corrupt: 0, failed: 0 };

let stores, otherDevice, id;

beforeEach(async () => {
  jest.useFakeTimers();
  [stores, otherDevice] = [await launchStores(), await launchStores()];
  id = await addDipole(stores, { name: 'Диполь 📡' });
});

async function createBackupText() {
  const { file } = await stores.projectListStore.createBackup();
  return Buffer.from(file.bytes).toString();
}

function restoreText({ projectListStore }, text) {
  return projectListStore.restoreBackup(createPickedFile('backup.json', text));
}

describe('backup', () => {
  test('restores an equal project on another device', async () => {
    const report = await restoreText(otherDevice, await createBackupText());
    const { projectListStore } = await restartStores(otherDevice);
    expect(await projectListStore.loadProject(id)).toEqual(stores.openProjectStore.project);
    expect(report).toEqual({ ...EMPTY_REPORT, added: 1 });
  });

  test('includes work that could not be saved', async () => {
    stores.services.storage.shouldFailWrite = () => true;
    editFrequency(stores, 7);
    await addDipole(stores, { name: 'Unsaved' });
    await restoreText(otherDevice, await createBackupText());
    expect(getProjectNames(otherDevice)).toContain('Unsaved');
    expect(await loadFrequencyMHz(otherDevice, id)).toBe(7);
  });

  test('counts the unreadable projects that it omits', async () => {
    await addDipole(stores);
    stores.services.storage.items.set(`project:${id}`, '{');
    const backup = await stores.projectListStore.createBackup();
    expect(backup).toMatchObject({ projectCount: 1, omittedCount: 1 });
  });

  test('of over 20 MB is restored', async () => {
    stores.openProjectStore.updateProject({ comment: 'a'.repeat(21_000_000) });
    otherDevice.services.storage.maxValueBytes = 2_000_000;
    const { fileName, bytes } = (await stores.projectListStore.createBackup()).file;
    const file = createPickedFile(fileName, bytes);
    expect((await otherDevice.projectListStore.restoreBackup(file)).added).toBe(1);
  });
});

describe('restore', () => {
  test('never overwrites a newer project, even an unsaved one', async () => {
    const text = await createBackupText();
    editFrequency(stores, 7);
    expect(await restoreText(stores, text)).toEqual({ ...EMPTY_REPORT, newerKept: 1 });
    expect(await loadFrequencyMHz(stores, id)).toBe(7);
  });

  test('replaces an older project, even the open one', async () => {
    await restoreText(otherDevice, await createBackupText());
    await otherDevice.openProjectStore.openProject(id);
    editFrequency(stores, 7);
    const report = await restoreText(otherDevice, await createBackupText());
    expect(report).toEqual({ ...EMPTY_REPORT, updated: 1 });
    expect(await loadFrequencyMHz(otherDevice, id)).toBe(7);
  });

  test('brings back a deleted project', async () => {
    const text = await createBackupText();
    await stores.projectListStore.deleteProject(id);
    await restoreText(stores, text);
    expect(getProjectNames(stores)).toEqual(['Диполь 📡']);
  });

  test('adds one copy beside a corrupt record, however often it runs', async () => {
    const text = await createBackupText();
    stores.services.storage.items.set(`project:${id}`, '{');
    const restarted = await restartStores(stores);
    await restoreText(restarted, text);
    expect(await restoreText(restarted, text)).toEqual({ ...EMPTY_REPORT, unchanged: 1 });
    expect(getProjectNames(restarted)).toEqual(['Диполь 📡']);
    expect(await restarted.projectListStore.loadRawProject(id)).toBe('{');
  });

  test('does not write over a project whose read failed', async () => {
    const text = await createBackupText();
    const restarted = await restartStores(stores);
    stores.services.storage.shouldFailRead = () => true;
    expect(await restoreText(restarted, text)).toEqual({ ...EMPTY_REPORT, failed: 1 });
  });

  test('skips a corrupt project in the file and restores the others', async () => {
    const backup = JSON.parse(await createBackupText());
    backup.projects.unshift({ name: 'No wires' });
    const report = await restoreText(otherDevice, JSON.stringify(backup));
    expect(report).toEqual({ ...EMPTY_REPORT, added: 1, corrupt: 1 });
  });

  test('adds a record that was edited in the file beside the stored project', async () => {
    const text = (await createBackupText()).replace('"frequencyMHz":14.2', '"frequencyMHz":7');
    await restoreText(stores, text);
    const { summaries } = stores.projectListStore;
    expect(summaries.map(summary => summary.frequencyMHz)).toEqual([14.2, 7]);
  });

  test('keeps both records when the file repeats an id', async () => {
    const backup = JSON.parse(await createBackupText());
    backup.projects.push({ ...backup.projects[0], name: 'Pasted' });
    await restoreText(otherDevice, JSON.stringify(backup));
    expect(getProjectNames(otherDevice)).toEqual(['Pasted', 'Диполь 📡']);
  });

  test('names a project whose name is blank', async () => {
    await restoreText(otherDevice, (await createBackupText()).replace('Диполь 📡', ' '));
    expect(getProjectNames(otherDevice)).toEqual(['Untitled antenna']);
  });

  test('of the latest possible time leaves a project that can be saved again', async () => {
    const backup = JSON.parse(await createBackupText());
    backup.projects[0].updatedAt = '9999-12-31T23:59:59.999Z';
    await restoreText(otherDevice, JSON.stringify(backup));
    await otherDevice.projectListStore.renameProject(id, 'Renamed');
    expect(getProjectNames(await restartStores(otherDevice))).toEqual(['Renamed']);
  });

  test('accepts the exported raw data of one project', async () => {
    await restoreText(otherDevice, await stores.projectListStore.loadRawProject(id));
    expect(getProjectNames(otherDevice)).toEqual(['Диполь 📡']);
  });

  test('reports the projects that storage refused', async () => {
    otherDevice.services.storage.capacityBytes = 100;
    const report = await restoreText(otherDevice, await createBackupText());
    expect(report).toEqual({ ...EMPTY_REPORT, failed: 1 });
  });

  test.each([
    ['notBackup', () => 'Dipole\n*\n14.2\n'],
    ['notBackup', () => '{"schemaVersion":7}'],
    ['corrupt', text => text.slice(0, -50)],
    ['newerVersion', text => text.replace('"schemaVersion":1', '"schemaVersion":2')],
  ])('rejects a file as %s', async (failure, editText) => {
    const restoration = restoreText(otherDevice, editText(await createBackupText()));
    await expect(restoration).rejects.toMatchObject({ failure });
  });

  test('rejects a large file of another type without reading it', async () => {
    const file = { fileName: 'holiday.mp4', sizeBytes: 2e9, readBytes: jest.fn() };
    await expect(stores.projectListStore.restoreBackup(file)).rejects.toThrow('notBackup');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

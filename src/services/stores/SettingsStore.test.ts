import { MemoryStorage } from '../../../test/fakes/memoryStorage';
import { SettingsStore } from './SettingsStore';

function createStorage(record) {
  return new MemoryStorage({ settings: JSON.stringify({ schemaVersion: 1, ...record }) });
}

async function loadStore(storage) {
  const store = new SettingsStore(storage);
  await store.loadSettings();
  return store;
}

test('a fresh install uses metres, dBi, 50 Ω and free space', async () => {
  expect((await loadStore(new MemoryStorage())).settings).toMatchObject({
    theme: 'system',
    lengthUnit: 'metric',
    gainUnit: 'dBi',
    defaultRefImpedanceOhm: 50,
    defaultGroundType: 'free',
  });
});

test('a change survives a restart', async () => {
  const storage = new MemoryStorage();
  await (await loadStore(storage)).updateSettings({ iaruRegion: 2 });
  expect((await loadStore(storage)).settings.iaruRegion).toBe(2);
});

test('an invalid field takes its default, and the others stay', async () => {
  const store = await loadStore(createStorage({ theme: 'dark', defaultRefImpedanceOhm: -5 }));
  expect(store.settings).toMatchObject({ theme: 'dark', defaultRefImpedanceOhm: 50 });
});

test('settings from a newer version are left untouched', async () => {
  const storage = createStorage({ schemaVersion: 2, theme: 'sepia' });
  const store = await loadStore(storage);
  await store.updateSettings({ theme: 'dark' });
  expect([store.settings.theme, store.isReadOnly, storage.writeCount]).toEqual(['dark', true, 0]);
});

test('a change after a failed read keeps the other stored settings', async () => {
  const storage = createStorage({ gainUnit: 'dBd' });
  storage.shouldFailRead = () => true;
  const store = await loadStore(storage);
  storage.shouldFailRead = () => false;
  await store.updateSettings({ theme: 'dark' });
  expect((await loadStore(storage)).settings).toMatchObject({ theme: 'dark', gainUnit: 'dBd' });
});

test('settings that cannot be read are not overwritten', async () => {
  const storage = createStorage({ gainUnit: 'dBd' });
  storage.shouldFailRead = () => true;
  const store = await loadStore(storage);
  await store.updateSettings({ theme: 'dark' });
  expect([store.hasSaveFailed, storage.writeCount]).toEqual([true, 0]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONDUCTOR_MATERIALS } from '../../src/services/model/conductorMaterials';
import { TEXT_ENCODINGS } from '../../src/services/model/maaSettings';
import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import { createPickedFile } from '../fakes/fakeServices';
import { MemoryStorage } from '../fakes/memoryStorage';
import { launchStores } from '../support/testStores';
import { COMPLETE_PROJECT } from './completeProject';

// The fixtures are what version 1 wrote. Never regenerate them: users' devices hold such records.
function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures/storage', fileName), 'utf8');
}

describe('storage of format version 1', () => {
  let stores;

  beforeEach(async () => {
    const storage = new MemoryStorage(JSON.parse(readFixture('version-1-items.json')));
    stores = await launchStores({ storage });
    await stores.openProjectStore.openProject(COMPLETE_PROJECT.id);
  });

  test('opens the whole project', () => {
    expect(stores.openProjectStore.project).toEqual(COMPLETE_PROJECT);
  });

  test('opens the result and its sweep as current', () => {
    const { result, isStale } = stores.openProjectStore;
    expect(result).toMatchObject({ zR: 72, sweep: [{ frequencyMHz: 14 }, { frequencyMHz: 14.4 }] });
    expect(isStale).toBe(false);
  });

  test('opens the settings', () => {
    expect(stores.settingsStore.settings).toEqual({
      theme: 'dark',
      lengthUnit: 'imperial',
      gainUnit: 'dBd',
      iaruRegion: 2,
      defaultRefImpedanceOhm: 75,
      defaultGroundType: 'real',
      sortOrder: 'name',
    });
  });

  test('lists the project without rewriting the index', () => {
    expect(stores.projectListStore.summaries).toMatchObject([{ name: COMPLETE_PROJECT.name }]);
    expect(stores.services.storage.writeCount).toBe(0);
  });
});

test('a backup of format version 1 restores the whole project', async () => {
  const { projectListStore } = await launchStores();
  const fileName = 'version-1-backup.json';
  await projectListStore.restoreBackup(createPickedFile(fileName, readFixture(fileName)));
  const project = await projectListStore.loadProject(COMPLETE_PROJECT.id);
  expect(project).toEqual({ ...COMPLETE_PROJECT, lastResultId: null });
});

// A renamed metal or encoding makes a record unreadable; a renamed template makes it "Custom".
test.each([
  ['conductorMaterial', Object.keys(CONDUCTOR_MATERIALS)],
  ['encoding', TEXT_ENCODINGS],
  ['templateId', TEMPLATES.map(template => template.id)],
])('every %s that format version 1 can store still exists', (fieldName, currentValues) => {
  const storedValues = JSON.parse(readFixture('version-1-identifiers.json'))[fieldName];
  expect(currentValues).toEqual(expect.arrayContaining(storedValues));
});

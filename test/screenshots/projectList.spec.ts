import { createBackupFile } from '../../src/services/storage/backupFile';
import { test } from '../support/appTest';
import { saveScreenshot, selectTab, tapButton, tapElement } from '../support/pageActions';
import {
  getProjectRow,
  longPressProject,
  restartWithItems,
  restoreBackup,
} from '../support/projectListActions';
import { createStoredItems } from '../support/sampleProjects';
import { createFormModel } from '../support/templateModels';

const SAMPLES = [
  ['15 m Moxon', 'moxon-rectangle', 21.2, { swr: 1.12 }],
  ['40 m inverted V', 'inverted-v', 7.1, { swr: 1.37, ageHours: 2, templateId: null }],
  ['2 m portable Yagi', 'yagi-3-element', 145, { swr: 1.57, ageHours: 24 }],
  ['Garden delta loop', 'delta-loop', 14.2, { swr: 2.34, ageHours: 90 }],
  ['6 m quad', 'quad-2-element', 50.2, { swr: 2.72, isStale: true, ageHours: 190 }],
  ['70 cm vertical', 'ground-plane', 435, { ageHours: 400 }],
  [
    'Magnetic loop for the balcony, second try with a vacuum cap',
    'magnetic-loop',
    7.1,
    { swr: 1e6, ageHours: 9000 },
  ],
].map(([name, templateId, frequencyMHz, details]) => ({
  ...createFormModel(templateId, { frequencyMHz }),
  name,
  comment: '',
  ...details,
}));

async function loadSamples(page) {
  const { items, projects } = await createStoredItems(SAMPLES);
  await restartWithItems(page, items);
  return projects;
}

function failWrites(page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Injected write failure', 'QuotaExceededError');
    };
  });
}

const tapRow = (page, name) => tapElement(page.getByRole('button', { name }));

async function tapAndSave(page, buttonName, screenshotName) {
  await tapRow(page, buttonName);
  await saveScreenshot(page, screenshotName);
}

for (const [suffix, viewport] of [
  ['', { width: 390, height: 844 }],
  ['-small', { width: 320, height: 568 }],
]) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test('project list', async ({ page }) => {
      await page.getByText('No antennas yet').waitFor();
      await saveScreenshot(page, `projects${suffix}-empty`);
      await loadSamples(page);
      await saveScreenshot(page, `projects${suffix}-list`);
      await longPressProject(page, '15 m Moxon');
      await saveScreenshot(page, `projects${suffix}-actions`);
      await failWrites(page);
      await tapButton(page, 'Duplicate');
      await page.getByRole('searchbox').fill('loop');
      await getProjectRow(page, 'vacuum cap').scrollIntoViewIfNeeded();
      await saveScreenshot(page, `projects${suffix}-save-failure`);
      await page.getByRole('searchbox').fill('rhombic');
      await saveScreenshot(page, `projects${suffix}-no-match`);
    });

    test('settings', async ({ page }) => {
      await tapAndSave(page, 'Settings', `settings${suffix}`);
      await page.getByRole('button', { name: 'About Wirelobe' }).scrollIntoViewIfNeeded();
      await saveScreenshot(page, `settings${suffix}-end`);
      await tapAndSave(page, 'Accuracy and limits', `settings${suffix}-accuracy`);
      await page.getByText('Before you cut').scrollIntoViewIfNeeded();
      await saveScreenshot(page, `settings${suffix}-accuracy-end`);
      await tapButton(page, 'Back');
      await tapAndSave(page, 'About Wirelobe', `settings${suffix}-about`);
      await tapAndSave(page, 'Font and library licences', `settings${suffix}-licenses`);
      await tapAndSave(page, 'IBM Plex Sans', `settings${suffix}-license-text`);
    });
  });
}

test('project list sheets', async ({ page }) => {
  await loadSamples(page);
  await tapAndSave(page, 'New', 'projects-new');
  await tapButton(page, 'Cancel');
  await tapAndSave(page, 'Sort by', 'projects-sort');
  await tapElement(page.getByRole('radio', { name: 'Best match' }));
  await longPressProject(page, '15 m Moxon');
  await tapAndSave(page, 'Rename', 'projects-rename');
  await tapButton(page, 'Cancel');
  await longPressProject(page, '15 m Moxon');
  await tapAndSave(page, 'Delete', 'projects-delete');
});

test('unreadable project', async ({ page }) => {
  const [project] = await loadSamples(page);
  await restartWithItems(page, { [`project:${project.id}`]: '{' });
  await tapAndSave(page, project.name, 'projects-unreadable');
});

test('project list before the index has loaded', async ({ page }) => {
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    const indexRead = new Promise((_, reject) => (window.failIndexRead = reject));
    IDBObjectStore.prototype.getAllKeys = () => indexRead;
    IDBObjectStore.prototype.get = function (key) {
      return key === 'project-index' ? indexRead : get.call(this, key);
    };
  });
  await page.reload();
  await saveScreenshot(page, 'projects-loading');
  await page.evaluate(() => window.failIndexRead(new Error('Injected read failure')));
  await saveScreenshot(page, 'projects-load-failure');
});

test('settings sheets', async ({ page }) => {
  const projects = await loadSamples(page);
  const closeSheet = () => tapButton(page.getByRole('dialog'), 'Close');
  await tapButton(page, 'Settings');
  await tapAndSave(page, 'Reference impedance', 'settings-impedance');
  await closeSheet();
  await tapAndSave(page, 'Ground', 'settings-ground');
  await closeSheet();
  await tapAndSave(page, 'Back up to a file', 'settings-backup');
  await closeSheet();

  const { projects: otherProjects } = await createStoredItems(SAMPLES.slice(0, 2));
  const olderProject = { ...projects[0], updatedAt: new Date(0).toISOString() };
  const corruptProject = { ...projects[1], name: null };
  const { bytes } = createBackupFile([...otherProjects, olderProject, corruptProject, projects[2]]);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(bytes) };
  await restoreBackup(page, file);
  await saveScreenshot(page, 'settings-restored');
  await tapButton(page, 'Done');
  await restoreBackup(page, { ...file, buffer: Buffer.from('Yagi') });
  await saveScreenshot(page, 'settings-restore-failure');
  await closeSheet();

  await failWrites(page);
  await selectTab(page, 'Feet');
  await saveScreenshot(page, 'settings-save-failure');
});

import { range } from 'd3-array';
import { expect, test } from '../support/appTest';
import {
  getButton,
  getField,
  getVisibleText,
  selectOption,
  selectTab,
  tapButton,
  tapElement,
} from '../support/pageActions';
import {
  getProjectRow,
  longPressProject,
  restartWithItems,
  restoreBackup,
} from '../support/projectListActions';
import { createStoredItems } from '../support/sampleProjects';
import { createTemplateProject } from '../support/templateActions';
import { createDipoleDraft } from '../support/testStores';

const DIPOLE_NAME = '20 m dipole';

async function createDipoleAndReturn(page) {
  await createTemplateProject(page, 'Half-wave dipole');
  await tapButton(page, 'Back');
}

async function expectEmptyState(page) {
  await expect(getVisibleText(page, 'No antennas yet')).toBeVisible();
  for (const name of ['New from template', 'New blank', 'Import .maa']) {
    await expect(getButton(page, name)).toBeInViewport();
  }
}

test('Acceptance check 1: Empty start', async ({ page }) => {
  await expectEmptyState(page);
});

test('Acceptance check 12: Delete', async ({ page }) => {
  await createDipoleAndReturn(page);
  await longPressProject(page, DIPOLE_NAME);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Confirm');
  await expectEmptyState(page);
  await page.reload();
  await expectEmptyState(page);
});

test('a project and its result survive a restart', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole');
  await tapButton(page, 'Calculate');
  await getVisibleText(page, 'Good match').waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  const row = getProjectRow(page, DIPOLE_NAME);
  await expect(row).toHaveAccessibleName(/Good match/);
  const rowLabel = await row.getAttribute('aria-label');

  await page.reload();
  await expect(row).toHaveAccessibleName(rowLabel);
  await row.tap();
  await expect(page.getByRole('heading', { name: DIPOLE_NAME })).toBeVisible();
  await expect(getButton(page, 'Recalculate')).toBeHidden();
});

test('a duplicate can be renamed', async ({ page }) => {
  await createDipoleAndReturn(page);
  await longPressProject(page, DIPOLE_NAME);
  await tapButton(page, 'Duplicate');
  await longPressProject(page, `${DIPOLE_NAME} copy`);
  await tapButton(page, 'Rename');
  await getField(page, 'Name').fill('Attic');
  await tapButton(page, 'Save');
  await expect(getProjectRow(page, 'Attic')).toBeVisible();
  await expect(getProjectRow(page, DIPOLE_NAME)).toBeVisible();
});

test('a sheet that is closing accepts no second tap', async ({ page }) => {
  await restartWithItems(page, (await createStoredItems([createDipoleDraft()])).items);
  await longPressProject(page, DIPOLE_NAME);
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });

  const isStillHit = await getButton(page, 'Duplicate').evaluate(async button => {
    button.click();
    await new Promise(requestAnimationFrame);
    const { x, y, width, height } = button.getBoundingClientRect();
    return button.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  expect(isStillHit).toBe(false);
});

test('a duplicate of the last row is scrolled into view', async ({ page }) => {
  const samples = range(1, 10).map(ageHours =>
    createDipoleDraft({ name: `Dipole ${ageHours}`, ageHours }),
  );
  await restartWithItems(page, (await createStoredItems(samples)).items);
  await longPressProject(page, 'Dipole 9');
  await tapButton(page, 'Duplicate');
  await expect(getProjectRow(page, 'Dipole 9 copy')).toBeInViewport();
});

test('a backup file brings back a deleted project', async ({ page }) => {
  await createDipoleAndReturn(page);
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: 'Back up to a file' }).tap();
  const download = page.waitForEvent('download');
  await tapButton(page, 'Save to Files');
  await tapButton(page, 'Back');
  await longPressProject(page, DIPOLE_NAME);
  await tapButton(page, 'Delete');
  await tapButton(page, 'Confirm');

  await tapButton(page, 'Settings');
  await restoreBackup(page, await (await download).path());
  await expect(getVisibleText(page, '1 antenna restored')).toBeVisible();
  await page.reload();
  await expect(getProjectRow(page, DIPOLE_NAME)).toBeVisible();
});

test('settings survive a restart', async ({ page }) => {
  await tapButton(page, 'Settings');
  await selectOption(page, 'Dark');
  await selectTab(page, 'Feet');
  await tapButton(page, 'Back');
  await page.reload();
  await tapButton(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByRole('tab', { name: 'Feet', selected: true })).toBeVisible();
});

test('a sheet whose field has autoFocus comes to rest on the keypad', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: 'Reference impedance' }).tap();

  await expect(async () => {
    const sheet = await page.getByRole('dialog').boundingBox();
    const keypad = await page.getByRole('toolbar', { name: 'Keypad' }).boundingBox();
    expect(sheet.y + sheet.height).toBeCloseTo(keypad.y, 0);
  }).toPass({ timeout: 15_000 });
});

test('1,000 projects can be sorted and searched with few rows mounted', async ({ page }) => {
  const samples = range(1, 1001).map(number =>
    createDipoleDraft({ name: `Dipole ${number}`, ageHours: 1000 - number }),
  );
  await restartWithItems(page, (await createStoredItems(samples)).items);
  const rows = page.getByRole('button', { name: /^Dipole \d+,/ });
  await expect(getProjectRow(page, 'Dipole 1000')).toBeInViewport();
  expect(await rows.count()).toBeLessThan(40);

  await tapButton(page, 'Sort by: Last modified');
  await tapElement(page.getByRole('radio', { name: 'Name' }));
  await expect(getProjectRow(page, 'Dipole 2')).toBeInViewport();

  await page.getByRole('searchbox').fill('777');
  await expect(rows).toHaveCount(1);
});

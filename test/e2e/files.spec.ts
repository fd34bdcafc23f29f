import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/appTest';
import { chooseMenuAction, getRow } from '../support/editorActions';
import { confirmImport, dropFile, getValueRow, pickImportFile } from '../support/importActions';
import { createMaaText, YAGI_MAA_TEXT } from '../support/maaFiles';
import { getField, getVisibleText, readMetric, tapButton } from '../support/pageActions';
import { getProjectRow } from '../support/projectListActions';

async function exportOpenProject(page) {
  await chooseMenuAction(page, 'Export .maa');
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Share');
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** The rows of 8 fields, to 4 decimal places. */
function readWireRows(text) {
  const rows = text.split('\n').map(line => line.split(','));
  return rows
    .filter(row => row.length === 8)
    .map(row => row.map(field => Number(field).toFixed(4)));
}

test('Acceptance check 6: Import', async ({ page }) => {
  await pickImportFile(page, 'YAGI.MAA', YAGI_MAA_TEXT);
  await expect(getValueRow(page, 'Wires')).toHaveText('Wires3');
  await confirmImport(page);
  await tapButton(page, 'Back');
  await expect(getProjectRow(page, '2 m portable Yagi')).toBeVisible();
});

test('Acceptance check 7: Malformed import', async ({ page }) => {
  await pickImportFile(page, 'yagi.maa', YAGI_MAA_TEXT.replace(' 0.483', ' 0.4B3'));
  await expect(page.getByRole('alert')).toContainText('Line 7 could not be read');
  await expect(page.getByText('0.4B3', { exact: true })).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getVisibleText(page, 'No antennas yet')).toBeVisible();
});

test('Acceptance check 8: Round trip', async ({ page }) => {
  await pickImportFile(page, 'yagi.maa', YAGI_MAA_TEXT);
  await confirmImport(page);
  const exportedFile = await exportOpenProject(page);
  expect(exportedFile.name).toBe('2 m portable Yagi.maa');
  await tapButton(page, 'Back');
  await pickImportFile(page, exportedFile.name, exportedFile.text);
  await confirmImport(page);
  // The wire table shows 3 decimals, so the second project's wires are read from its export.
  expect(readWireRows((await exportOpenProject(page)).text)).toEqual(readWireRows(YAGI_MAA_TEXT));
});

test('an imported Yagi calculates to the gain that nec2c gives it', async ({ page }) => {
  await pickImportFile(
    page,
    'yagi.maa',
    await readFile('test/fixtures/reference/yagi-3-element-20m.maa'),
  );
  await confirmImport(page);
  await tapButton(page, 'Calculate');
  expect(Math.abs(parseFloat(await readMetric(page, 'Gain')) - 8.13)).toBeLessThan(0.2);
});

test('a file opened while a sheet is showing becomes a second project', async ({ page }) => {
  await dropFile(page, 'yagi.maa', YAGI_MAA_TEXT);
  await confirmImport(page);
  await tapButton(page, 'Menu');
  await page.getByRole('dialog').waitFor();
  await dropFile(page, 'dipole.maa', createMaaText());
  await expect(getField(page, 'Name')).toHaveValue('Test antenna');
  await confirmImport(page);
  await tapButton(page, 'Back');
  await expect(getProjectRow(page, '2 m portable Yagi')).toBeVisible();
  await expect(getProjectRow(page, 'Test antenna')).toBeVisible();
});

test('a file opened above an editor with invalid text can be confirmed', async ({ page }) => {
  await dropFile(page, 'dipole.maa', createMaaText());
  await confirmImport(page);
  await getRow(page, 'Wire 1').tap();
  await getField(page, 'X1').fill('1..');
  await dropFile(page, 'yagi.maa', YAGI_MAA_TEXT);
  await confirmImport(page);
  await expect(getRow(page, 'Wire 3')).toBeVisible();
});

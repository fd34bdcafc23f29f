import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/appTest';
import { chooseMenuAction, getRow, openInEditor, setWireLength } from '../support/editorActions';
import {
  getButton,
  getVisibleText,
  readMetric,
  selectTab,
  tapButton,
} from '../support/pageActions';
import {
  calculateProject,
  createResonatorTouchstone,
  openMeasurementFile,
} from '../support/resultsActions';
import { createTemplateProject } from '../support/templateActions';
import {
  createPortableInvertedV,
  dragSlider,
  runOptimization,
  typeVariableValue,
} from '../support/tuningActions';

const readWireRow = (page, wireNumber) =>
  getRow(page, `Wire ${wireNumber}`).getAttribute('aria-label');

test('a 40 m inverted V goes from its form to a build sheet in feet and trim advice', async ({
  page,
}) => {
  await createPortableInvertedV(page);
  await calculateProject(page);
  expect(Number(await readMetric(page, 'SWR at 50 Ω'))).toBeLessThan(2);

  await tapButton(page, 'Build sheet');
  // The rule of thumb, 234/f, is 33 ft a leg. Insulation and low ends take off up to 2 ft.
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(/^Dipole leg: 2 × 3[12]′/);
  await expect(getVisibleText(page, 'Total, 22 AWG insulated copper')).toBeVisible();
  await tapButton(page, 'Back');

  await selectTab(page, 'Sweep');
  await openMeasurementFile(page, 'garden.s1p', createResonatorTouchstone(6.937));
  // 2.3% of a leg.
  await expect(getVisibleText(page, /^Shorten each leg by [89](\s\d\/\d)?″$/)).toBeVisible();
  await expect(getVisibleText(page, 'Fold back half of that first')).toBeVisible();
});

test.describe('Tune', () => {
  let startRow;
  test.beforeEach(async ({ page }) => {
    await createTemplateProject(page, '3-element Yagi');
    startRow = await readWireRow(page, 3);
    await chooseMenuAction(page, 'Tune');
  });

  test('follows a slider, and changes nothing without Apply', async ({ page }) => {
    await dragSlider(page, 'Director', -50);
    await expect(getVisibleText(page, /^\+0\.\d\d better$/)).toBeVisible();
    await tapButton(page, 'Back');
    expect(await readWireRow(page, 3)).toBe(startRow);
  });

  test('applies several changes as one undoable edit', async ({ page }) => {
    await typeVariableValue(page, 'Director', '900');
    await tapButton(page, 'Increase Reflector');
    await tapButton(page, 'Apply');
    expect(await readWireRow(page, 3)).toContain('0.450');
    await page.getByRole('button', { name: /^Undo/ }).tap();
    expect(await readWireRow(page, 3)).toBe(startRow);
  });

  test('applies the best design of Optimise with the figures that it showed', async ({ page }) => {
    await tapButton(page, 'Optimise');
    await runOptimization(page);
    const frontBack = await readMetric(page, 'Front/back');
    await tapButton(page, 'Apply best');
    await calculateProject(page);
    expect(await readMetric(page, 'Front/back')).toBe(frontBack);
  });
});

test('Tune says that its lengths lack the boom correction', async ({ page }) => {
  await createTemplateProject(page, '3-element Yagi', { 'Boom diameter': '25' });
  await chooseMenuAction(page, 'Tune');
  await expect(getVisibleText(page, 'adds the boom correction')).toBeVisible();
});

test('Resonate trims an imported dipole in one tap', async ({ page }) => {
  await openInEditor(page, { wires: ['0, -5.6, 0, 0, 5.6, 0, 0.001, -1'] });
  await calculateProject(page);
  await tapButton(page, 'Resonate');
  await expect(getVisibleText(page, /^Radiator: 11\.200\sm → 10\.2\d\d\sm\.$/)).toBeVisible();
  await expect.poll(async () => Number(await readMetric(page, 'SWR at 50 Ω'))).toBeLessThan(1.5);
});

test('the build sheet warns before a mismatched antenna is cut', async ({ page }) => {
  await openInEditor(page, { wires: ['0, -5.6, 0, 0, 5.6, 0, 0.001, -1'] });
  await calculateProject(page);
  await tapButton(page, 'Build sheet');
  await expect(getVisibleText(page, 'Check the results before you cut')).toBeVisible();
});

test.describe('the build sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openInEditor(page, { title: '<b>Dipole</b>' });
    await chooseMenuAction(page, 'Build sheet');
    await page.getByRole('checkbox').tap();
  });

  test('keeps its ticks with the project', async ({ page }) => {
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await getButton(page, 'New').waitFor();
    await page.reload();
    await getVisibleText(page, '<b>Dipole</b>').tap();
    await chooseMenuAction(page, 'Build sheet');
    await expect(page.getByRole('checkbox')).toBeChecked();
  });

  test('follows a later edit, which clears the tick of the changed piece', async ({ page }) => {
    await tapButton(page, 'Back');
    await setWireLength(page, 1, '9');
    await chooseMenuAction(page, 'Build sheet');
    await expect(page.getByRole('checkbox', { name: '2 × 4.500 m' })).not.toBeChecked();
  });

  test('is saved as a page in which the name stays text', async ({ page }) => {
    await tapButton(page, 'Share build sheet');
    const download = page.waitForEvent('download');
    await tapButton(page, 'Save to Files');
    const printPage = await page.context().newPage();
    await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
    await expect(printPage.getByRole('heading', { level: 1 })).toHaveText('<b>Dipole</b>');
  });
});

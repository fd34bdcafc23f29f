import { expect, test } from '../support/appTest';
import { chooseMenuAction, getRow } from '../support/editorActions';
import {
  fillNumberFields,
  getButton,
  getField,
  getVisibleText,
  selectOption,
  selectTab,
  tapButton,
} from '../support/pageActions';
import {
  createTemplateProject,
  generateProject,
  openTemplateForm,
  openTemplatePicker,
} from '../support/templateActions';

test('Acceptance check 2: Dipole from template', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole', {
    'Design frequency': '14.2',
    'Wire diameter': '2',
  });

  await selectTab(page, 'Sources');
  await expect(getRow(page, 'Source \\d+')).toHaveCount(1);
  await expect(getRow(page, 'Source 1')).toContainText('50');

  await selectTab(page, 'Wires');
  await expect(getRow(page, 'Wire \\d+')).toHaveCount(1);
  await getRow(page, 'Wire 1').tap();
  await selectTab(page, 'Length and direction');
  const lengthM = Number(await getField(page, 'Length').inputValue());
  expect(Math.abs(lengthM / 10 - 1)).toBeLessThan(0.03);

  await page.reload();
  await expect(getVisibleText(page, '20 m dipole')).toBeVisible();
});

test('a group chip scrolls the picker to that group', async ({ page }) => {
  await openTemplatePicker(page);
  await selectOption(page, 'Microwave');
  await expect(getButton(page, 'Cantenna')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Microwave' })).toBeChecked();
});

test('the drawing follows each key of the keypad', async ({ page }) => {
  await openTemplateForm(page, 'Half-wave dipole');
  const drawing = page.getByRole('img', { name: 'Dimension drawing' });
  await getField(page, 'Design frequency').tap();
  await tapButton(page, '7');
  await expect(drawing).toHaveAccessibleName(/Total length 20\.8\d\d\sm/);
  await tapButton(page, '0');
  await expect(drawing).toHaveAccessibleName(/Total length 2\.06\d\sm/);
});

test('the form of a magnetic loop shows the capacitor at which it resonates', async ({ page }) => {
  await openTemplateForm(page, 'Magnetic loop');
  await expect(getVisibleText(page, 'Trimmed sizes')).toBeVisible();
  // NEC-2 resonates at 46.8 pF, and the closed form gives 51.3 pF.
  await expect(page.getByRole('listitem', { name: /^Capacitor: 4[56]\./ })).toBeVisible();
});

test('a can that is too narrow shows the usable diameters', async ({ page }) => {
  await openTemplateForm(page, 'Cantenna');
  await fillNumberFields(page, { 'Can diameter': '60' });
  await expect(page.getByRole('alert')).toContainText('Enter 80 to 93.4 mm');
  await expect(getButton(page, 'Generate')).toBeDisabled();
});

test('the editor says what Generate trimmed and how to feed the antenna', async ({ page }) => {
  await createTemplateProject(page, 'End-fed half-wave', { 'Height above ground': '8' });
  await expect(
    getVisibleText(page, /^Trimmed for the height\. Radiator: .* Use a 49:1 transformer\.$/),
  ).toBeVisible();
});

test('a project reopens its form and takes the new design', async ({ page }) => {
  await createTemplateProject(page, 'Long Yagi (DL6WU)', { 'Element count': '4' });
  await chooseMenuAction(page, 'Template settings');
  await expect(getField(page, 'Element count')).toHaveValue('4');
  await selectOption(page, '2 m');
  await generateProject(page);
  await expect(page.getByRole('heading', { name: '2 m long Yagi' })).toBeVisible();
});

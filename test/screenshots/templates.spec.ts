import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import { test } from '../support/appTest';
import {
  fillNumberFields,
  getField,
  saveScreenshot,
  selectOption,
  tapButton,
} from '../support/pageActions';
import {
  openTemplateForm,
  openTemplatePicker,
  selectFieldOption,
} from '../support/templateActions';

const SMALL_PHONE_SIZE = { width: 320, height: 568 };

test('template picker', async ({ page }) => {
  await openTemplatePicker(page);
  for (const groupName of ['Dipoles', 'Beams', 'Verticals', 'Loops', 'Microwave']) {
    await selectOption(page, groupName);
    await saveScreenshot(page, `picker-${groupName.toLowerCase()}`);
  }
  await page.setViewportSize({ width: 820, height: 1180 });
  await selectOption(page, 'Dipoles');
  await saveScreenshot(page, 'picker-tablet');
});

test('the form of every template', async ({ page }) => {
  test.slow();
  await openTemplatePicker(page);
  for (const { id, name } of TEMPLATES) {
    await tapButton(page, name);
    await saveScreenshot(page, `template-${id}`);
    await tapButton(page, 'Back');
  }
});

test('form states', async ({ page }) => {
  await openTemplateForm(page, 'Moxon rectangle');
  await getField(page, 'Design frequency').fill('21.2');
  await saveScreenshot(page, 'form-keypad');
  await fillNumberFields(page, { 'Wire diameter': '200', 'Height above ground': '-12' });
  await saveScreenshot(page, 'form-invalid');
  await tapButton(page, 'Back');
  await tapButton(page, 'Long Yagi (DL6WU)');
  await fillNumberFields(page, { 'Element count': '40', 'Boom diameter': '20' });
  await saveScreenshot(page, 'form-40-elements');
  await page.getByLabel('Boom correction').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'form-table-end');
  await tapButton(page, 'Element mounting: Bonded');
  await saveScreenshot(page, 'form-mounting');
});

test('a small phone, in feet', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await tapButton(page, 'Settings');
  await page.getByText('Feet', { exact: true }).tap();
  await tapButton(page, 'Back');
  await openTemplatePicker(page);
  await saveScreenshot(page, 'picker-small');
  await tapButton(page, 'Long Yagi (DL6WU)');
  await saveScreenshot(page, 'form-small-yagi');
  await tapButton(page, 'Back');
  await tapButton(page, 'Inverted V');
  await selectOption(page, '40 m');
  await saveScreenshot(page, 'form-small');
  await selectFieldOption(page, 'Insulation', 'PVC');
  await getField(page, 'Wire diameter').fill('22');
  await getField(page, 'Height above ground').fill('12');
  await saveScreenshot(page, 'form-small-keypad');
});

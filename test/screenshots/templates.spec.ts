import { TEMPLATES } from '../../src/services/templates/templateRegistry';
import { test } from '../support/appTest';
import { chooseMenuAction, setWireLength } from '../support/editorActions';
import {
  fillNumberFields,
  getField,
  saveScreenshot,
  selectOption,
  tapButton,
} from '../support/pageActions';
import {
  createTemplateProject,
  openTemplateForm,
  openTemplatePicker,
  selectFieldOption,
} from '../support/templateActions';

const SMALL_PHONE_SIZE = { width: 320, height: 568 };

function stubSolverResponse(page, workerResponse) {
  return page.evaluate(response => {
    Worker.prototype.postMessage = (_request, [responsePort]) => responsePort.postMessage(response);
  }, workerResponse);
}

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

test('a reopened form with manual edits', async ({ page }) => {
  await createTemplateProject(page, 'Inverted V', {
    'Design frequency': '7.1',
    'Height above ground': '8',
  });
  await saveScreenshot(page, 'form-generated');
  await setWireLength(page, 1, '9');
  await chooseMenuAction(page, 'Template settings');
  await saveScreenshot(page, 'form-reopened');
  await tapButton(page, 'Generate');
  await saveScreenshot(page, 'form-replace-edits');
});

test('a trim that fails, and one in progress', async ({ page }) => {
  await openTemplateForm(page, 'J-pole');
  await stubSolverResponse(page, { type: 'error', error: 'Injected solver failure' });
  await tapButton(page, 'Generate');
  await saveScreenshot(page, 'form-trim-failed');
  await stubSolverResponse(page, { type: 'progress', progress: { fraction: 0.62 } });
  await tapButton(page, 'Try again');
  await saveScreenshot(page, 'form-trimming');
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await saveScreenshot(page, 'form-small-trimming');
});

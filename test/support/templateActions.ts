import { fillNumberFields, getButton, tapButton, tapElement } from './pageActions';

/** From the Project List, empty or not. */
export async function openTemplatePicker(page) {
  await getButton(page, 'New').or(getButton(page, 'New from template')).waitFor();
  if (await getButton(page, 'New').isVisible()) await tapButton(page, 'New');
  await tapButton(page, 'New from template');
}

export async function openTemplateForm(page, templateName) {
  await openTemplatePicker(page);
  await tapButton(page, templateName);
}

/** Sets a SelectField, such as Insulation. */
export async function selectFieldOption(page, label, optionLabel) {
  await page.getByRole('button', { name: `${label}: ` }).tap();
  await tapElement(page.getByRole('radio', { name: new RegExp(`^${optionLabel}`) }));
}

/** Taps Generate and waits for the Geometry Editor. */
export async function generateProject(page) {
  await tapButton(page, 'Generate');
  await getButton(page, 'Calculate').waitFor();
}

/** From the Project List to the Geometry Editor. textByLabel fills the form's number fields. */
export async function createTemplateProject(page, templateName, textByLabel = {}) {
  await openTemplateForm(page, templateName);
  if (Object.keys(textByLabel).length > 0) await fillNumberFields(page, textByLabel);
  await generateProject(page);
}

import { expect } from '@playwright/test';
import { dragFingers } from './editorActions';
import { fillNumberFields, getButton, getField, selectTab, tapButton } from './pageActions';
import { generateProject, openTemplateForm, selectFieldOption } from './templateActions';

/** Drags a TickSlider's scale. A negative distance increases the value. */
export async function dragSlider(page, label, distance) {
  const slider = page.getByRole('slider', { name: label, exact: true });
  // A trial tap scrolls to the slider and waits until no closing sheet covers it.
  await slider.tap({ trial: true });
  const { x, y, width, height } = await slider.boundingBox();
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  await dragFingers(page, [[centerX, centerY, centerX + distance, centerY]]);
}

/** The row above a slider of the Tune screen. Its accessible name is "label: value". */
export function getVariableButton(page, label) {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) });
}

export async function typeVariableValue(page, label, text) {
  await getVariableButton(page, label).tap();
  // The field focuses itself once the sheet has opened, which would reopen a keypad closed earlier.
  await expect(getField(page, label)).toBeFocused();
  await fillNumberFields(page, { [label]: text });
  await tapButton(page, 'Set');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** On the Optimise screen, until the run has ended. */
export async function runOptimization(page) {
  await tapButton(page, 'Run');
  await getButton(page, 'Run again').waitFor({ timeout: 60_000 });
}

/** From the Project List, in feet: a 40 m inverted V on a 20 ft mast in insulated 22 AWG wire. */
export async function createPortableInvertedV(page) {
  await tapButton(page, 'Settings');
  await selectTab(page, 'Feet');
  await tapButton(page, 'Back');
  await openTemplateForm(page, 'Inverted V');
  await fillNumberFields(page, {
    'Design frequency': '7.1',
    'Wire diameter': '22',
    'Height above ground': '20',
  });
  await selectFieldOption(page, 'Insulation', 'PVC');
  await generateProject(page);
}

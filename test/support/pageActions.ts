import { expect, test } from '@playwright/test';
import { normalizeSpaces } from './normalizeSpaces';

const ANIMATION_TIMEOUT_MS = 600;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Screens lower in the stack stay in the DOM, so a text query must exclude hidden elements. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Waits until an enclosing sheet has opened, because a tap on a moving row can hit another row. */
export async function tapElement(locator) {
  await locator.waitFor();
  const sheet = locator.locator('xpath=ancestor::*[@role="dialog"]');
  if ((await sheet.count()) > 0) await expect(sheet).toBeInViewport({ ratio: 0.99 });
  await locator.tap();
}

export async function tapButton(page, name) {
  await tapElement(getButton(page, name));
}

export async function selectTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Selects a chip, an option tile or a row of an option sheet. */
export async function selectOption(page, name) {
  await tapElement(page.getByRole('radio', { name, exact: true }));
}

/** Fills NumberFields by label, then closes the keypad. */
export async function fillNumberFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getField(page, label).fill(text);
  const keypad = page.getByRole('toolbar', { name: 'Keypad' });
  await tapButton(keypad, 'Done');
  await keypad.waitFor({ state: 'detached' });
}

/** The "value unit" text of the MetricDisplay with this label. */
export async function readMetric(page, label) {
  const metric = page.getByLabel(`${label}: `).filter({ visible: true }).first();
  return normalizeSpaces(await metric.getAttribute('aria-label')).split(': ')[1];
}

/** Writes build/screenshots/NAME-THEME.png once transitions have ended. */
export async function saveScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const { colorScheme } = test.info().project.use;
  await page.screenshot({ path: `build/screenshots/${name}-${colorScheme}.png` });
}

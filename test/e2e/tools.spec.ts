import { expect, test } from '../support/appTest';
import {
  fillNumberFields,
  getField,
  getVisibleText,
  readMetric,
  selectTab,
  tapButton,
} from '../support/pageActions';
import { selectCable } from '../support/toolsActions';

test.beforeEach(({ page }) => tapButton(page, 'Tools'));

test('Acceptance check 10: Matching tool', async ({ page }) => {
  await fillNumberFields(page, {
    'Load R': '25',
    'Load X': '0',
    'Source impedance': '50',
    Frequency: '7',
  });

  for (const expectedText of ['0.568 µH', '455 pF', '909 pF', '1.14 µH', '35.4 Ω']) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
});

test('Acceptance check 11: Losses tool', async ({ page }) => {
  await selectTab(page, 'Losses');
  await selectCable(page, 'Custom');
  await fillNumberFields(page, { 'Cable loss': '3', Length: '30', 'SWR at the antenna': '1' });

  expect(await readMetric(page, 'Total loss')).toBe('0.9 dB');
});

test('a tool keeps its inputs while the other tool is shown', async ({ page }) => {
  await fillNumberFields(page, { 'Load R': '33' });
  await selectTab(page, 'Losses');
  await selectTab(page, 'Matching');

  await expect(getField(page, 'Load R')).toHaveValue('33');
});

test('the Next key focuses the following field in reading order', async ({ page }) => {
  await getField(page, 'Load X').tap();
  await tapButton(page, 'Next');

  await expect(getField(page, 'Source impedance')).toBeFocused();
});

test('the keypad does not cover the focused field at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await selectTab(page, 'Losses');
  await getField(page, 'Transmit power').tap();

  await expect(page.getByRole('toolbar', { name: 'Keypad' })).toBeVisible();
  await expect(getField(page, 'Transmit power')).toBeInViewport({ ratio: 1 });
});

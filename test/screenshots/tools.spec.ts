import { test } from '../support/appTest';
import {
  fillNumberFields,
  getField,
  saveScreenshot,
  selectTab,
  tapButton,
} from '../support/pageActions';
import { selectCable } from '../support/toolsActions';

test.beforeEach(({ page }) => tapButton(page, 'Tools'));

test('matching tool', async ({ page }) => {
  await fillNumberFields(page, { 'Load R': '25', Frequency: '7' });
  await saveScreenshot(page, 'tools-matching');
  await fillNumberFields(page, { 'Load R': '20', 'Load X': '-80' });
  await saveScreenshot(page, 'tools-matching-reactive');
  await page.getByText('First cancel').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tools-matching-quarter-wave');
  await fillNumberFields(page, { 'Load R': '50', 'Load X': '0' });
  await saveScreenshot(page, 'tools-matching-matched');
  await getField(page, 'Load R').fill('0');
  await saveScreenshot(page, 'tools-matching-invalid');
  await tapButton(page, 'Use an antenna’s impedance');
  await saveScreenshot(page, 'tools-matching-picker-empty');
});

test('losses tool', async ({ page }) => {
  await selectTab(page, 'Losses');
  await fillNumberFields(page, { Frequency: '21.2', 'SWR at the antenna': '2.5' });
  await saveScreenshot(page, 'tools-losses');
  await fillNumberFields(page, { Frequency: '2400' });
  await saveScreenshot(page, 'tools-losses-estimate');
  await selectCable(page, 'Custom');
  await page.getByRole('checkbox').tap();
  await saveScreenshot(page, 'tools-losses-custom');
  await tapButton(page, 'Cable: Custom');
  await saveScreenshot(page, 'tools-losses-cables');
});

test('tools at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'tools-small-matching');
  await selectTab(page, 'Losses');
  await saveScreenshot(page, 'tools-small-losses');
});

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
  await tapButton(page, 'Done');
  await tapButton(page, 'Use an antenna’s impedance');
  await saveScreenshot(page, 'tools-matching-picker-empty');
});

test('losses tool', async ({ page }) => {
  await selectTab(page, 'Losses');
  await fillNumberFields(page, { Frequency: '21.2', 'SWR at the antenna': '2.5' });
  await saveScreenshot(page, 'tools-losses');
  await fillNumberFields(page, { Frequency: '2400' });
  await page.getByText('Total loss').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tools-losses-estimate');
  await selectCable(page, 'Custom');
  await page.getByRole('checkbox').tap();
  await saveScreenshot(page, 'tools-losses-custom');
  await tapButton(page, 'Cable: Custom');
  await saveScreenshot(page, 'tools-losses-cables');
});

for (const [sizeName, viewport] of [
  ['small', { width: 320, height: 568 }],
  ['tablet', { width: 820, height: 1180 }],
]) {
  test(`tools at ${viewport.width} × ${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await fillNumberFields(page, { 'Load R': '3', 'Load X': '-850' });
    await page.getByText('First cancel').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `tools-${sizeName}-matching`);
    await selectTab(page, 'Losses');
    await saveScreenshot(page, `tools-${sizeName}-losses`);
  });
}

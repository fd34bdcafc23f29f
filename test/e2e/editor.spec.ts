import { expect, test } from '../support/appTest';
import {
  chooseMenuAction,
  dragFingers,
  getDrawing,
  getRow,
  openInEditor,
  setWireLength,
} from '../support/editorActions';
import { buildHelixRows } from '../support/editorModels';
import {
  fillNumberFields,
  getButton,
  getVisibleText,
  selectOption,
  selectTab,
  tapButton,
} from '../support/pageActions';
import { calculateProject } from '../support/resultsActions';
import { createTemplateProject } from '../support/templateActions';

const formatWireRows = rows =>
  rows.map(row => [...row.slice(0, 6), 0.001, row[6]?.segments ?? -1].join());

/** The first wire as it is drawn, in page coordinates. */
async function measureDrawnWire(page) {
  const { x, y } = await getDrawing(page).boundingBox();
  const pathData = await getDrawing(page).getByTestId('wires').getAttribute('d');
  const [x1, y1, x2, y2] = pathData.match(/-?[\d.]+/g).map(Number);
  return {
    width: Math.round(x2 - x1),
    centerX: Math.round(x + (x1 + x2) / 2),
    centerY: Math.round(y + (y1 + y2) / 2),
  };
}

const FITTED_WIDTH = 318;
const pollDrawnWire = (page, key) => expect.poll(async () => (await measureDrawnWire(page))[key]);

test('Acceptance check 4: Missing source', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole');
  await selectTab(page, 'Sources');
  await getRow(page, 'Source 1').tap();
  await tapButton(page, 'Delete source');
  await selectTab(page, 'Wires');

  await tapButton(page, 'Calculate');

  await expect(page.getByRole('heading', { name: 'Add a source' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Not calculated')).toBeVisible();
});

test('Acceptance check 9: Stale results', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole');
  await calculateProject(page);
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Calculate')).toBeVisible();

  await setWireLength(page, 1, '10.6');

  await expect(getVisibleText(page, 'Results are out of date')).toBeVisible();
  await expect(getButton(page, 'Recalculate')).toBeVisible();
});

test.describe('touch gestures', () => {
  test.beforeEach(async ({ page }) => {
    await openInEditor(page, {});
    await pollDrawnWire(page, 'width').toBe(FITTED_WIDTH);
  });

  test('a drag rotates the dipole toward end on', async ({ page }) => {
    await dragFingers(page, [[100, 120, 230, 120]]);
    await pollDrawnWire(page, 'width').toBeLessThan(FITTED_WIDTH / 3);
  });

  test('a pinch zooms, and a double tap fits again', async ({ page }) => {
    await dragFingers(page, [
      [165, 150, 75, 150],
      [225, 150, 315, 150],
    ]);
    await pollDrawnWire(page, 'width').toBeGreaterThan(2 * FITTED_WIDTH);

    await Promise.all([page.touchscreen.tap(80, 90), page.touchscreen.tap(80, 90)]);
    await pollDrawnWire(page, 'width').toBe(FITTED_WIDTH);
  });

  test('two fingers pan without rotating', async ({ page }) => {
    await dragFingers(page, [
      [100, 120, 200, 120],
      [160, 120, 260, 120],
    ]);
    await pollDrawnWire(page, 'centerX').toBeGreaterThan(270);
    await pollDrawnWire(page, 'width').toBe(FITTED_WIDTH);
  });
});

test('a tap on one of 2000 wires selects its row and brings it into view', async ({ page }) => {
  await openInEditor(page, { wires: formatWireRows(buildHelixRows(2000)), sources: ['w2b, 0, 1'] });
  await getDrawing(page).tap({ position: { x: 200, y: 70 } });
  await expect(
    getRow(page, 'Wire \\d{4}').and(page.locator('[aria-selected=true]')),
  ).toBeInViewport({ ratio: 1 });
});

test('the Side view shows a dipole along Y end on', async ({ page }) => {
  await openInEditor(page, {});
  await selectOption(page, 'Side');
  await pollDrawnWire(page, 'width').toBe(0);
});

for (const [frequency, halfLengthM, expectedLength] of [
  ['0.137', 535, '1070.00 m'],
  ['2437', 0.02835, '56.7 mm'],
]) {
  test(`a dipole for ${frequency} MHz fills the view and reads ${expectedLength}`, async ({
    page,
  }) => {
    await openInEditor(page, {
      frequency,
      wires: formatWireRows([[0, -halfLengthM, 0, 0, halfLengthM, 0]]),
    });
    await pollDrawnWire(page, 'width').toBe(FITTED_WIDTH);
    await getRow(page, 'Wire 1').tap();
    await expect(getVisibleText(page, expectedLength)).toBeVisible();
  });
}

test('a frequency can be typed with a decimal comma or point', async ({ page }) => {
  await tapButton(page, 'New blank');
  await selectTab(page, 'Environment');
  for (const [text, expected] of [
    ['145,000', '145.000'],
    ['14,2', '14.200'],
    ['7.1', '7.100'],
  ]) {
    await fillNumberFields(page, { Frequency: text });
    await expect(getVisibleText(page, `${expected} MHz · `)).toBeVisible();
  }
});

test('a rescale to twice the frequency can be applied, undone and redone', async ({ page }) => {
  await openInEditor(page, {});
  await chooseMenuAction(page, 'Move, rotate or scale');
  await tapButton(page, 'Rescale to a frequency');
  await fillNumberFields(page, { 'New frequency': '28.4' });

  await tapButton(page, 'Apply');
  await expect(getRow(page, 'Wire 1')).toHaveAccessibleName(/Y2 2.500 m/);
  await getButton(page, 'Undo').first().tap();
  await expect(getRow(page, 'Wire 1')).toHaveAccessibleName(/Y2 5.000 m/);
  await chooseMenuAction(page, 'Redo');
  await expect(getRow(page, 'Wire 1')).toHaveAccessibleName(/Y2 2.500 m/);
});

for (const wireCount of [20, 2000]) {
  test(`${wireCount} wires are drawn with 7 paths and a screenful of rows`, async ({ page }) => {
    await openInEditor(page, {
      wires: formatWireRows(buildHelixRows(wireCount)),
      sources: ['w2b, 0, 1'],
    });
    await expect(getRow(page, 'Wire 1')).toBeVisible();
    await expect(getDrawing(page).locator('path')).toHaveCount(7);
    expect(await getRow(page, 'Wire \\d+').count()).toBeLessThan(40);
  });
}

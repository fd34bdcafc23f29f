import { expect, test } from '../support/appTest';
import { dragFingers, getDrawing, openInEditor, setWireLength } from '../support/editorActions';
import {
  getVisibleText,
  readMetric,
  selectOption,
  selectTab,
  tapButton,
} from '../support/pageActions';
import {
  calculateProject,
  createResonatorTouchstone,
  getSwrChart,
  openMeasurementFile,
  runSweep,
  SLOW_MODEL_SECTIONS,
} from '../support/resultsActions';
import { createTemplateProject, selectFieldOption } from '../support/templateActions';

const SWEEP_FIELDS = { Start: '13', Stop: '15', Steps: '21' };

async function calculateDipole(page) {
  await createTemplateProject(page, 'Half-wave dipole', {
    'Design frequency': '14.2',
    'Wire diameter': '2',
  });
  await calculateProject(page);
}

async function readNumber(page, label) {
  return parseFloat(await readMetric(page, label));
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('Acceptance check 3: Dipole analysis', async ({ page }) => {
  await calculateDipole(page);

  await expect(getVisibleText(page, '14.200 MHz · free space')).toBeVisible();
  expect(await readNumber(page, 'Impedance')).toBeGreaterThan(60);
  expect(await readNumber(page, 'Impedance')).toBeLessThan(80);
  expect(await readNumber(page, 'SWR at 50 Ω')).toBeLessThan(2);
  expect(Math.abs((await readNumber(page, 'Gain')) - 2.1)).toBeLessThanOrEqual(0.3);
});

test('Acceptance check 5: Frequency sweep', async ({ page }) => {
  await calculateDipole(page);
  await runSweep(page, SWEEP_FIELDS);

  const markerPath = await page.getByTestId('sweep-points').getAttribute('d');
  expect(markerPath.match(/M/g)).toHaveLength(21);
  const [, lowestMHz] = (await getSwrChart(page).getAttribute('aria-label')).match(
    /at\s(\S+)\sMHz/,
  );
  expect(Math.abs(Number(lowestMHz) - 14)).toBeLessThan(0.25);
});

test('a long first run shows the dial, and Cancel returns to the editor', async ({ page }) => {
  await openInEditor(page, SLOW_MODEL_SECTIONS);
  await tapButton(page, 'Calculate');
  await expect(page.getByRole('progressbar', { name: 'Calculating' })).toBeVisible();

  await tapButton(page, 'Cancel');

  await expect(getDrawing(page)).toBeVisible();
});

test('tapping a point of the sweep shows its values', async ({ page }) => {
  await calculateDipole(page);
  await runSweep(page, SWEEP_FIELDS);

  const { x, y } = await getCenter(page.getByTestId('sweep-points'));
  await page.touchscreen.tap(x, y);

  await expect(page.getByLabel('SWR at 14.000 MHz: ')).toBeVisible();
});

test('dragging along the sweep moves the cursor to its last point', async ({ page }) => {
  await calculateDipole(page);
  await runSweep(page, SWEEP_FIELDS);

  const { y } = await getCenter(getSwrChart(page));
  await dragFingers(page, [[100, y, 380, y]]);

  await expect(page.getByLabel('SWR at 15.000 MHz: ')).toBeVisible();
});

test('tapping the top of the Smith chart selects the most inductive point', async ({ page }) => {
  await calculateDipole(page);
  await runSweep(page, SWEEP_FIELDS);
  await selectOption(page, 'Smith');

  await page.getByRole('slider', { name: 'Smith chart' }).tap({ position: { x: 170, y: 40 } });

  await expect(getSwrChart(page)).toHaveAttribute('aria-valuetext', /at 15\.000\sMHz/);
});

test('an end-fed has the same SWR in the summary, the sweep and the project list', async ({
  page,
}) => {
  await createTemplateProject(page, 'End-fed half-wave', { 'Design frequency': '7.1' });
  await calculateProject(page);
  const summarySwr = await readMetric(page, 'SWR at 2450 Ω');

  await runSweep(page);
  expect(await readMetric(page, 'SWR at 7.100 MHz')).toBe(summarySwr);

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: `SWR ${summarySwr}` })).toBeVisible();
});

test('a sweep is repeated over its range after an edit and Recalculate', async ({ page }) => {
  await calculateDipole(page);
  await runSweep(page, SWEEP_FIELDS);
  await tapButton(page, 'Back');
  await setWireLength(page, 1, '10.75');
  await tapButton(page, 'Recalculate');
  await getVisibleText(page, 'Poor match').waitFor();

  await selectTab(page, 'Sweep');

  // 5% longer than 10.24 m, so about 5% below 14.2 MHz.
  await expect(getSwrChart(page)).toHaveAccessibleName(/21\spoints, lowest SWR .*at\s13\.[45]/);
});

test('a .s1p file is drawn over the sweep with its offset', async ({ page }) => {
  await calculateDipole(page);
  await selectTab(page, 'Sweep');
  await openMeasurementFile(page, 'garden.s1p', createResonatorTouchstone(13.9));

  await expect(page.getByTestId('measured-trace')).toBeVisible();
  await expect(getVisibleText(page, '300 kHz low').first()).toBeVisible();
});

test('dragging rotates the 3D pattern', async ({ page }) => {
  await calculateDipole(page);
  await selectTab(page, 'Pattern');
  const surface = page.getByTestId('pattern-surface');
  const { width } = await surface.boundingBox();

  // Seen along the wire, the torus is wider than from the starting direction.
  const { x, y } = await getCenter(surface);
  await dragFingers(page, [[x, y, x + 135, y]]);

  await expect.poll(async () => (await surface.boundingBox()).width).toBeGreaterThan(width + 10);
});

test('pinching enlarges the 3D pattern', async ({ page }) => {
  await calculateDipole(page);
  await selectTab(page, 'Pattern');
  const surface = page.getByTestId('pattern-surface');
  const { height } = await surface.boundingBox();

  const { x, y } = await getCenter(surface);
  await dragFingers(page, [
    [x - 40, y, x - 120, y],
    [x + 40, y, x + 120, y],
  ]);

  await expect.poll(async () => (await surface.boundingBox()).height).toBeGreaterThan(1.5 * height);
});

test('tapping the azimuth plot moves the cursor to that direction', async ({ page }) => {
  await calculateDipole(page);
  await selectTab(page, 'Pattern');
  await selectOption(page, 'Azimuth');

  const { x, y } = await getCenter(page.getByRole('slider', { name: /^Azimuth pattern/ }));
  await page.touchscreen.tap(x - 100, y);

  await expect(page.getByRole('radio', { name: 'Azimuth: 180°' })).toBeVisible();
});

test('a horizontal dipole has no vertical polarization broadside', async ({ page }) => {
  await calculateDipole(page);
  await selectTab(page, 'Pattern');
  await selectFieldOption(page, 'Polarisation', 'Vertical');

  await expect(page.getByLabel('Gain at cursor: None')).toBeVisible();
});

test('another project is overlaid with its own gain at the cursor', async ({ page }) => {
  await calculateDipole(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await createTemplateProject(page, 'Moxon rectangle');
  await calculateProject(page);
  await selectTab(page, 'Pattern');
  await tapButton(page, 'Overlay another antenna');
  await tapButton(page, '20 m dipole');

  await expect(getVisibleText(page, 'Overlay at 0° elevation: 2.1 dBi')).toBeVisible();
});

test('a wire chip scrolls the virtualized list of currents to that wire', async ({ page }) => {
  await createTemplateProject(page, 'Long Yagi (DL6WU)', { 'Element count': '15' });
  await calculateProject(page);
  await selectTab(page, 'Currents');
  await selectOption(page, '15');

  await expect(
    page.getByRole('button', { name: /^Wire 15, segment 5: \S+ mA, phase/ }),
  ).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Wire \d+, segment/ }).count()).toBeLessThan(60);
});

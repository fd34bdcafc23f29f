import { test } from '../support/appTest';
import { chooseMenuAction, openInEditor } from '../support/editorActions';
import { getVisibleText, saveScreenshot, selectTab, tapButton } from '../support/pageActions';
import {
  calculateProject,
  createResonatorTouchstone,
  openMeasurementFile,
} from '../support/resultsActions';
import { createTemplateProject } from '../support/templateActions';
import {
  createPortableInvertedV,
  dragSlider,
  getVariableButton,
  runOptimization,
  typeVariableValue,
} from '../support/tuningActions';

for (const [prefix, size] of [
  ['', { width: 390, height: 844 }],
  ['small-', { width: 320, height: 568 }],
]) {
  test(`tune and optimise at ${size.width} × ${size.height}`, async ({ page }) => {
    await page.setViewportSize(size);
    await createTemplateProject(page, '3-element Yagi');
    await chooseMenuAction(page, 'Tune');
    await saveScreenshot(page, `tune-${prefix}start`);
    await dragSlider(page, 'Director', -60);
    await saveScreenshot(page, `tune-${prefix}changed`);
    await tapButton(page, 'Optimise');
    await saveScreenshot(page, `tune-${prefix}optimize-start`);
    await runOptimization(page);
    await saveScreenshot(page, `tune-${prefix}optimize-finished`);
  });

  test(`build sheet at ${size.width} × ${size.height}`, async ({ page }) => {
    await page.setViewportSize(size);
    await createTemplateProject(page, 'Moxon rectangle', { 'Design frequency': '21.2' });
    await chooseMenuAction(page, 'Build sheet');
    await page.getByRole('checkbox').first().tap();
    await saveScreenshot(page, `build-${prefix}metric`);
    await selectTab(page, 'ft, in');
    await saveScreenshot(page, `build-${prefix}imperial`);
    await tapButton(page, 'Share build sheet');
    await saveScreenshot(page, `build-${prefix}share`);
  });
}

test('tune in feet over ground', async ({ page }) => {
  await createPortableInvertedV(page);
  await chooseMenuAction(page, 'Tune');
  await tapButton(page, 'Show elevation pattern');
  await typeVariableValue(page, 'Height', '70');
  await saveScreenshot(page, 'tune-height');
  await tapButton(page, 'Reset');
  await typeVariableValue(page, 'Apex angle', '90');
  await saveScreenshot(page, 'tune-invalid');
  await getVariableButton(page, 'Height').tap();
  await saveScreenshot(page, 'tune-typed-value');
});

test('a dipole that cannot be improved', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole');
  await chooseMenuAction(page, 'Tune');
  await saveScreenshot(page, 'tune-free-space');
  await tapButton(page, 'Optimise');
  await runOptimization(page);
  await saveScreenshot(page, 'tune-optimize-no-improvement');
});

test('a slow model with hundreds of variables', async ({ page }) => {
  const wires = Array.from({ length: 120 }, (_, index) => {
    const [x, y] = [0.5 * index, [0.51, 0.48][index] ?? 0.45 - index / 2500];
    return `${x}, ${-y}, 0, ${x}, ${y + 0.001}, 0, 0.003, -1`;
  });
  await openInEditor(page, { frequency: '145', wires, sources: ['w2c, 0, 1'] });
  await chooseMenuAction(page, 'Tune');
  await saveScreenshot(page, 'tune-solving');
  await tapButton(page, 'Optimise');
  await tapButton(page, 'Run');
  await getVisibleText(page, /Searching\. [1-9]/).waitFor({ timeout: 80_000 });
  await saveScreenshot(page, 'tune-optimize-running');
  await tapButton(page, 'Cancel');
  await saveScreenshot(page, 'tune-optimize-cancelled');
});

test('build sheet of a Yagi on a metal boom', async ({ page }) => {
  await createTemplateProject(page, '3-element Yagi', { 'Boom diameter': '25' });
  await chooseMenuAction(page, 'Build sheet');
  await getVisibleText(page, 'balun').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'build-boom');
});

test('build sheet of an imported model', async ({ page }) => {
  await openInEditor(page, 'test/fixtures/reference/quad-2-element-20m.maa');
  await chooseMenuAction(page, 'Build sheet');
  await saveScreenshot(page, 'build-imported');
});

for (const [name, halfLengthM] of [
  ['done', 5.6],
  ['out-of-reach', 2],
]) {
  test(`resonate: ${name}`, async ({ page }) => {
    await openInEditor(page, { wires: [`0, ${-halfLengthM}, 0, 0, ${halfLengthM}, 0, 0.001, -1`] });
    await calculateProject(page);
    await saveScreenshot(page, `resonate-${name}-before`);
    await tapButton(page, 'Resonate');
    await getVisibleText(page, /^(Resonated|Cannot resonate)/).waitFor();
    await saveScreenshot(page, `resonate-${name}`);
  });
}

for (const [name, measuredMHz] of [
  ['lengthen', 7.3],
  ['too-far', 5.5],
]) {
  test(`trim advice: ${name}`, async ({ page }) => {
    await createPortableInvertedV(page);
    await calculateProject(page);
    await selectTab(page, 'Sweep');
    await openMeasurementFile(page, 'garden.s1p', createResonatorTouchstone(measuredMHz));
    await getVisibleText(page, 'Your antenna resonates').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `trim-${name}`);
  });
}

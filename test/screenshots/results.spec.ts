import { test } from '../support/appTest';
import {
  chooseMenuAction,
  dragFingers,
  openInEditor,
  setWireLength,
} from '../support/editorActions';
import { DIPOLE_WIRE_ROW } from '../support/maaFiles';
import {
  fillNumberFields,
  getVisibleText,
  saveScreenshot,
  selectOption,
  selectTab,
  tapButton,
} from '../support/pageActions';
import {
  calculateProject,
  createResonatorTouchstone,
  openMeasurementFile,
  runSweep,
  SLOW_MODEL_SECTIONS,
} from '../support/resultsActions';
import { createTemplateProject } from '../support/templateActions';

const MOXON_FIELDS = { 'Design frequency': '21.2', 'Height above ground': '12' };

const TEMPLATE_CASES = {
  moxon: ['Moxon rectangle', MOXON_FIELDS],
  dipole: ['Half-wave dipole'],
  'long-yagi': ['Long Yagi (DL6WU)', { 'Element count': '40' }],
  'high-yagi': ['3-element Yagi', { 'Design frequency': '145', 'Height above ground': '8' }],
  helix: ['Helical'],
  'magnetic-loop': ['Magnetic loop'],
  vertical: ['Ground-mounted vertical'],
};

async function saveEveryTab(page, name) {
  await saveScreenshot(page, `results-${name}-summary`);
  await selectTab(page, 'Pattern');
  await saveScreenshot(page, `results-${name}-pattern`);
  await runSweep(page);
  await saveScreenshot(page, `results-${name}-sweep`);
  await selectTab(page, 'Currents');
  await saveScreenshot(page, `results-${name}-currents`);
}

async function calculateMoxon(page) {
  await createTemplateProject(page, ...TEMPLATE_CASES.moxon);
  await calculateProject(page);
}

async function changeFrequency(page, frequencyText) {
  await selectTab(page, 'Environment');
  await fillNumberFields(page, { Frequency: frequencyText });
}

for (const [name, formInputs] of Object.entries(TEMPLATE_CASES)) {
  test(`Results: every tab of a ${name}`, async ({ page }) => {
    await createTemplateProject(page, ...formInputs);
    await calculateProject(page);
    await saveEveryTab(page, name);
  });
}

test('Results: every tab with an infinite SWR', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole');
  await changeFrequency(page, '1.85');
  await calculateProject(page);
  await saveEveryTab(page, 'infinite-swr');
});

test('Results: every tab on a small phone', async ({ page }) => {
  await calculateMoxon(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await saveEveryTab(page, 'small');
  await selectTab(page, 'Pattern');
  await selectOption(page, 'Azimuth');
  await saveScreenshot(page, 'results-small-azimuth');
  await selectTab(page, 'Sweep');
  await selectOption(page, 'Smith');
  await openMeasurementFile(page, 'garden.s1p', createResonatorTouchstone(20.8));
  await saveScreenshot(page, 'results-small-measurement');
});

test('Results: every tab on a tablet', async ({ page }) => {
  await calculateMoxon(page);
  await page.setViewportSize({ width: 820, height: 1180 });
  await saveEveryTab(page, 'tablet');
});

test('Results: the 3D pattern from behind and from below', async ({ page }) => {
  await calculateMoxon(page);
  await selectTab(page, 'Pattern');
  await dragFingers(page, [[100, 280, 290, 300]]);
  await saveScreenshot(page, 'results-pattern-behind');
  await dragFingers(page, [[360, 380, 40, 270]]);
  await saveScreenshot(page, 'results-pattern-below');
});

test('Results: the end of the Summary and its sheets', async ({ page }) => {
  await calculateMoxon(page);
  await getVisibleText(page, 'Tap a figure').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'results-summary-end');
  await page.getByRole('button', { name: 'Front/rear: ' }).tap();
  await saveScreenshot(page, 'results-explanation');
  await tapButton(page, 'Close');
  await runSweep(page);
  await tapButton(page, 'Share results');
  await saveScreenshot(page, 'results-share');
});

test('Results: pattern cuts with an overlay', async ({ page }) => {
  await createTemplateProject(page, 'Half-wave dipole', MOXON_FIELDS);
  await calculateProject(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await calculateMoxon(page);
  await selectTab(page, 'Pattern');
  await tapButton(page, 'Overlay another antenna');
  await tapButton(page, '15 m dipole');
  await saveScreenshot(page, 'results-pattern-azimuth');
  await selectOption(page, 'Elevation');
  await saveScreenshot(page, 'results-pattern-elevation');
});

test('Results: sweep states', async ({ page }) => {
  await createTemplateProject(page, 'End-fed half-wave', { 'Design frequency': '7.1' });
  await calculateProject(page);
  await selectTab(page, 'Sweep');
  await saveScreenshot(page, 'results-sweep-empty');
  await fillNumberFields(page, { Start: '7', Stop: '7', Steps: '500' });
  await saveScreenshot(page, 'results-sweep-invalid');
  await runSweep(page, { Start: '6', Stop: '30', Steps: '5' });
  await saveScreenshot(page, 'results-sweep-unresolved');
  await runSweep(page, { Steps: '121' });
  await saveScreenshot(page, 'results-sweep-multiband');
  await selectOption(page, 'Gain');
  await saveScreenshot(page, 'results-sweep-gain');
});

test('Results: measurement states', async ({ page }) => {
  await createTemplateProject(page, 'Inverted V', { 'Design frequency': '7.1' });
  await calculateProject(page);
  await selectTab(page, 'Sweep');
  await openMeasurementFile(page, 'notes.s1p', '# MHz S RI R 50\n7.1 0.2 O.1');
  await saveScreenshot(page, 'results-measurement-error');
  await fillNumberFields(page, { 'Frequency of the lowest SWR': '7.26' });
  await tapButton(page, 'Get advice');
  await getVisibleText(page, /^Lengthen/).waitFor();
  await saveScreenshot(page, 'results-measurement-typed');
  await tapButton(page, 'Remove');
  await tapButton(page, 'Confirm');
  await openMeasurementFile(page, 'garden.s1p', createResonatorTouchstone(6.937));
  await getVisibleText(page, /^Shorten/).waitFor();
  await saveScreenshot(page, 'results-measurement-file');
  await selectOption(page, 'Smith');
  await saveScreenshot(page, 'results-measurement-smith');
});

test('Results: every tab out of date', async ({ page }) => {
  await calculateMoxon(page);
  await runSweep(page);
  await tapButton(page, 'Back');
  await setWireLength(page, 4, '5');
  await chooseMenuAction(page, 'Results');
  for (const tabName of ['Summary', 'Pattern', 'Sweep', 'Currents']) {
    await selectTab(page, tabName);
    await saveScreenshot(page, `results-stale-${tabName.toLowerCase()}`);
  }
});

test('Results: an imported model', async ({ page }) => {
  await openInEditor(page, 'test/fixtures/reference/phased-dipoles.maa');
  await calculateProject(page);
  await getVisibleText(page, 'Tap a figure').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'results-two-sources');
  await tapButton(page, 'Compare with MMANA');
  await saveScreenshot(page, 'results-compare-with-mmana');
});

test('Results: calculating', async ({ page }) => {
  await openInEditor(page, SLOW_MODEL_SECTIONS);
  await tapButton(page, 'Calculate');
  await getVisibleText(page, /About .* left/).waitFor();
  await saveScreenshot(page, 'results-calculating');
});

test('Results: sweeping', async ({ page }) => {
  await openInEditor(page, SLOW_MODEL_SECTIONS);
  await calculateProject(page);
  await selectTab(page, 'Sweep');
  await tapButton(page, 'Run sweep');
  await getVisibleText(page, /^[3-9] of \d+ steps/).waitFor({ timeout: 60_000 });
  await saveScreenshot(page, 'results-sweeping');
});

test('Results: a failed first run', async ({ page }) => {
  await openInEditor(page, { wires: [DIPOLE_WIRE_ROW, DIPOLE_WIRE_ROW] });
  await tapButton(page, 'Calculate');
  await getVisibleText(page, 'Could not calculate').waitFor();
  await saveScreenshot(page, 'results-failed');
});

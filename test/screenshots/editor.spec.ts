import { test } from '../support/appTest';
import { chooseMenuAction, getRow, openInEditor, setWireLength } from '../support/editorActions';
import {
  fillNumberFields,
  getField,
  saveScreenshot,
  selectOption,
  selectTab,
  tapButton,
} from '../support/pageActions';
import { calculateProject } from '../support/resultsActions';
import { createTemplateProject } from '../support/templateActions';

const FAULTY_MODEL = {
  wires: [
    '0, -5, 0, 0, 5, 0, 0.001, -1',
    '0, 5.002, 0, 0, 5, -2, 0.001, -1',
    '2, -5, 0, 2, 5, 0, 0.01, 2100',
  ],
  sources: ['w1c, 0, 0'],
};

for (const [prefix, viewport] of [
  ['editor', { width: 390, height: 844 }],
  ['editor-small', { width: 320, height: 568 }],
]) {
  test.describe(prefix, () => {
    test.use({ viewport });
    const captureState = (page, name) => saveScreenshot(page, `${prefix}-${name}`);

    test('a beam over ground', async ({ page }) => {
      await createTemplateProject(page, 'Moxon rectangle', {
        'Design frequency': '21.2',
        'Height above ground': '12',
      });
      await captureState(page, 'generated');
      await getRow(page, 'Wire 2').tap();
      await captureState(page, 'wire-ends');
      await getField(page, 'Y2').tap();
      await captureState(page, 'wire-keypad');
      await selectTab(page, 'Length and direction');
      await captureState(page, 'wire-direction');
      await tapButton(page, 'Done');
      await captureState(page, 'wires');
      await selectTab(page, 'Environment');
      await captureState(page, 'environment');
      await page.getByRole('checkbox', { name: 'Insulated wire' }).tap();
      await getField(page, 'Notes').scrollIntoViewIfNeeded();
      await captureState(page, 'environment-end');
      await fillNumberFields(page, { Frequency: '5000' });
      await selectTab(page, 'Sources');
      await captureState(page, 'discard');
      await tapButton(page, 'Discard');
      await getRow(page, 'Source 1').tap();
      await captureState(page, 'source');
      await tapButton(page, 'Delete source');
      await tapButton(page, 'Calculate');
      await captureState(page, 'no-source');
      await selectTab(page, 'Loads');
      await selectOption(page, 'Top');
      await captureState(page, 'no-loads');
    });

    test('loads and transforms', async ({ page }) => {
      await openInEditor(page, 'test/fixtures/reference/trap-dipole-low-band.maa');
      await selectTab(page, 'Loads');
      await getRow(page, 'Load 1').tap();
      await captureState(page, 'load');
      await tapButton(page, 'Done');
      await captureState(page, 'loads');
      await chooseMenuAction(page, 'Move, rotate or scale');
      await tapButton(page, 'Rotate');
      await selectOption(page, '45°');
      await captureState(page, 'rotate');
      await chooseMenuAction(page, 'Move, rotate or scale');
      await tapButton(page, 'Rescale to a frequency');
      await captureState(page, 'rescale');
    });

    test('tubing and stale results', async ({ page }) => {
      await openInEditor(page, 'test/fixtures/reference/yagi-3-element-20m.maa');
      await calculateProject(page);
      await tapButton(page, 'Back');
      await captureState(page, 'calculated');
      await setWireLength(page, 1, '10.6');
      await captureState(page, 'stale');
      await getRow(page, 'Wire 1').tap();
      await selectTab(page, 'Tubing');
      await tapButton(page, 'Add a step');
      await tapButton(page, 'Add a step');
      await captureState(page, 'tubing');
      await tapButton(page, 'Menu');
      await captureState(page, 'menu');
    });

    test('a blank project', async ({ page }) => {
      await tapButton(page, 'New blank');
      await captureState(page, 'blank');
      await tapButton(page, 'Add wire');
      await fillNumberFields(page, { Y1: '0', Y2: '0' });
      await captureState(page, 'zero-length');
      await fillNumberFields(page, { Z2: '5' });
      await tapButton(page, 'More');
      await captureState(page, 'wire-actions');
      await tapButton(page, 'Split in two');
      await captureState(page, 'split');
    });

    test('validation results', async ({ page }) => {
      await openInEditor(page, FAULTY_MODEL);
      await captureState(page, 'too-many-segments');
      await tapButton(page, 'Use auto');
      await selectTab(page, 'Wires');
      await captureState(page, 'warnings');
    });
  });
}

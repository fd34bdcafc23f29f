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
    const capture = (page, name) => saveScreenshot(page, `${prefix}-${name}`);

    test('a beam over ground', async ({ page }) => {
      await createTemplateProject(page, 'Moxon rectangle', {
        'Design frequency': '21.2',
        'Height above ground': '12',
      });
      await capture(page, 'generated');
      await getRow(page, 'Wire 2').tap();
      await capture(page, 'wire-ends');
      await getField(page, 'Y2').tap();
      await capture(page, 'wire-keypad');
      await selectTab(page, 'Length and direction');
      await capture(page, 'wire-direction');
      await tapButton(page, 'Done');
      await capture(page, 'wires');
      await selectTab(page, 'Environment');
      await capture(page, 'environment');
      await page.getByRole('checkbox', { name: 'Insulated wire' }).tap();
      await getField(page, 'Notes').scrollIntoViewIfNeeded();
      await capture(page, 'environment-end');
      await fillNumberFields(page, { Frequency: '5000' });
      await selectTab(page, 'Sources');
      await capture(page, 'discard');
      await tapButton(page, 'Discard');
      await getRow(page, 'Source 1').tap();
      await capture(page, 'source');
      await tapButton(page, 'Delete source');
      await tapButton(page, 'Calculate');
      await capture(page, 'no-source');
      await selectTab(page, 'Loads');
      await selectOption(page, 'Top');
      await capture(page, 'no-loads');
    });

    test('loads and transforms', async ({ page }) => {
      await openInEditor(page, 'test/fixtures/reference/trap-dipole-low-band.maa');
      await selectTab(page, 'Loads');
      await getRow(page, 'Load 1').tap();
      await capture(page, 'load');
      await tapButton(page, 'Done');
      await capture(page, 'loads');
      await chooseMenuAction(page, 'Move, rotate or scale');
      await tapButton(page, 'Rotate');
      await selectOption(page, '45°');
      await capture(page, 'rotate');
      await chooseMenuAction(page, 'Move, rotate or scale');
      await tapButton(page, 'Rescale to a frequency');
      await capture(page, 'rescale');
    });

    test('tubing and stale results', async ({ page }) => {
      await openInEditor(page, 'test/fixtures/reference/yagi-3-element-20m.maa');
      await calculateProject(page);
      await tapButton(page, 'Back');
      await setWireLength(page, 1, '10.6');
      await capture(page, 'stale');
      await getRow(page, 'Wire 1').tap();
      await selectTab(page, 'Tubing');
      await tapButton(page, 'Add a step');
      await tapButton(page, 'Add a step');
      await capture(page, 'tubing');
      await tapButton(page, 'Menu');
      await capture(page, 'menu');
    });

    test('a blank project', async ({ page }) => {
      await tapButton(page, 'New blank');
      await capture(page, 'blank');
      await tapButton(page, 'Add wire');
      await fillNumberFields(page, { Y1: '0', Y2: '0' });
      await capture(page, 'zero-length');
      await fillNumberFields(page, { Z2: '5' });
      await tapButton(page, 'More');
      await capture(page, 'wire-actions');
      await tapButton(page, 'Split in two');
      await capture(page, 'split');
    });

    test('validation results', async ({ page }) => {
      await openInEditor(page, FAULTY_MODEL);
      await capture(page, 'too-many-segments');
      await tapButton(page, 'Use auto');
      await selectTab(page, 'Wires');
      await capture(page, 'warnings');
    });
  });
}

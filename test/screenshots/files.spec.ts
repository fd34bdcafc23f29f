import Complex from 'complex.js';
import { test } from '../support/appTest';
import { chooseMenuAction } from '../support/editorActions';
import { confirmImport, dropFile } from '../support/importActions';
import { FULL_FEATURED_MAA_TEXT, YAGI_MAA_TEXT } from '../support/maaFiles';
import { getField, saveScreenshot, tapButton } from '../support/pageActions';

const MALFORMED_TEXT = YAGI_MAA_TEXT.replace(' 0.483', ' 0.4B3');

/** A series resonance of 44 Ω at 143.5 MHz. */
function createTouchstoneText() {
  const rows = Array.from({ length: 101 }, (_, index) => {
    const frequencyMHz = 140 + index / 10;
    const impedance = new Complex(44, 9 * (frequencyMHz - 143.5));
    const gamma = impedance.sub(50).div(impedance.add(50));
    return `${frequencyMHz} ${gamma.re} ${gamma.im}`;
  });
  return ['# MHz S RI R 50', ...rows].join('\n');
}

async function captureFile(page, stateName, text, fileName = 'yagi-2m.maa') {
  await dropFile(page, fileName, text);
  await saveScreenshot(page, `import-${stateName}`);
}

test('import previews', async ({ page }) => {
  await captureFile(page, 'measurement-no-project', createTouchstoneText(), 'nanovna.s1p');
  await captureFile(page, 'backup', '{"format":"wirelobe-backup"}', 'Wirelobe backup.json');
  await captureFile(page, 'notes', FULL_FEATURED_MAA_TEXT, 'vertical.maa');
  await captureFile(page, 'no-frequency', YAGI_MAA_TEXT.replace('145.0', '0.0'));
  await getField(page, 'Frequency').fill('5000');
  await saveScreenshot(page, 'import-invalid-frequency');
  await captureFile(page, 'preview', `${YAGI_MAA_TEXT}***Optimizer***\n1`);
  await confirmImport(page);
  await captureFile(page, 'measurement', createTouchstoneText(), 'nanovna.s1p');
});

test('import errors', async ({ page }) => {
  await captureFile(page, 'malformed', MALFORMED_TEXT);
  await captureFile(page, 'field-count', YAGI_MAA_TEXT.replaceAll('0.483', '0,483'));
  await captureFile(page, 'cut-off', YAGI_MAA_TEXT.split('0.45216')[0]);
  await captureFile(page, 'too-many-wires', YAGI_MAA_TEXT.replace('\n3', '\n2400'));
  await captureFile(page, 'too-large', YAGI_MAA_TEXT.repeat(4000));
  await captureFile(page, 'nec-deck', 'CE\nGW 1 21 0 -5 0 0 5 0 0.001');
  await captureFile(page, 'binary', 'PK\0\0', 'antennas.zip');
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await captureFile(page, 'reading', YAGI_MAA_TEXT);
});

test('import and export on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await captureFile(page, 'small-malformed', MALFORMED_TEXT);
  await captureFile(page, 'small-binary', 'PK\0\0', 'antennas.zip');
  await captureFile(page, 'small-measurement', createTouchstoneText(), 'nanovna.s1p');
  await captureFile(page, 'small-preview', YAGI_MAA_TEXT);
  await confirmImport(page);
  await chooseMenuAction(page, 'Export .maa');
  await saveScreenshot(page, 'export-small');
});

test('export sheets', async ({ page }) => {
  await dropFile(
    page,
    'a.maa',
    `${FULL_FEATURED_MAA_TEXT}Wirelobe: {"insulation":{"thicknessMm":1,"permittivity":3}}`,
  );
  await confirmImport(page);
  await chooseMenuAction(page, 'Export .nec');
  await saveScreenshot(page, 'export-nec');
  await tapButton(page, 'Close');
  await chooseMenuAction(page, 'Export .maa');
  await saveScreenshot(page, 'export-maa');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated write failure');
    };
  });
  await tapButton(page, 'Save to Files');
  await saveScreenshot(page, 'export-failed');
});

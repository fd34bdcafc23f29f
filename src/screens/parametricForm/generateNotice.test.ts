import { generateFromForm } from '../../../test/support/templateModels';
import { createUnits, DEFAULT_UNIT_PREFERENCES } from '../../services/units/quantities';
import { createGenerateNotice } from './generateNotice';

async function createNotice(templateId, enteredValues) {
  const generated = await generateFromForm(templateId, enteredValues);
  return createGenerateNotice(generated, createUnits(DEFAULT_UNIT_PREFERENCES));
}

test('an untrimmed antenna gets only its feed advice', async () => {
  expect(await createNotice('off-center-fed-dipole')).toBe('Use a 4:1 balun.');
});

test('a trim names its causes and both lengths', async () => {
  const notice = await createNotice('inverted-v', { groundHeightM: 6, insulationMaterial: 'pvc' });
  expect(notice).toMatch(
    /^Trimmed for the height and the insulation\. Each leg: \d\.\d{3}\sm → \d\.\d{3}\sm\./,
  );
});

test('a poor match is reported for a design that is never trimmed', async () => {
  const enteredValues = { groundHeightM: 0.2 };
  expect(await createNotice('moxon-rectangle', enteredValues)).toMatch(/^The SWR is high: \d/);
});

test('trimmed lengths without their boom correction are not offered for cutting', async () => {
  const notice = await createNotice('yagi-3-element', { groundHeightM: 3, boomDiameterMm: 25 });
  expect(notice).toContain('adds the boom correction');
});

import { normalizeSpaces } from '../../../test/support/normalizeSpaces';
import { createUnits } from '../../services/units/quantities';
import { getCorrectionText } from './correctionText';

/** The text for a change of a 20 m long dipole. */
function describeChange(changeM, { lengthUnit = 'metric', wireDiameterMm = 2 } = {}) {
  const advice = {
    status: 'changePart',
    measuredMHz: 6.937,
    part: { partName: 'each leg', partCount: 2 },
    change: { variable: { kind: 'length', value: 20 }, value: 20 + changeM },
  };
  const units = createUnits({ lengthUnit, gainUnit: 'dBi' });
  const { title, amount, message } = getCorrectionText(advice, {
    units,
    frequencyMHz: 7.1,
    wireDiameterMm,
  });
  return normalizeSpaces(`${title}${amount}. ${message}`);
}

test('a change of the whole dipole is divided between its legs', () => {
  expect(describeChange(-0.462)).toBe(
    'Shorten each leg by 23 cm. Your antenna resonates at 6.937 MHz. Fold back half of that first, then measure again.',
  );
});

test('a short antenna is lengthened, in the user’s units', () => {
  expect(describeChange(0.462, { lengthUnit: 'imperial' })).toContain(
    'Lengthen each leg by 9 1/8″.',
  );
});

test('tubing is not folded back', () => {
  expect(describeChange(-0.1, { wireDiameterMm: 25 })).toContain('Slide in or cut off half');
});

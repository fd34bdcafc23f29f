import { getDefaultParameters, resolveForm } from './formParameters';
import { getTemplate } from './templateRegistry';

function listErrors(templateId, enteredValues) {
  return resolveForm(getTemplate(templateId), enteredValues)
    .fieldStates.filter(({ error }) => error !== null)
    .map(({ field, error }) => ({
      fieldId: field.id,
      reasonText: error.reasonText,
      ...error.range,
    }));
}

test('a 60 mm can at 2437 MHz is rejected with the usable diameters', () => {
  expect(listErrors('cantenna', { canDiameterMm: 60 })).toMatchObject([
    { fieldId: 'canDiameterMm', minimum: expect.closeTo(80, 0), maximum: expect.closeTo(93.5, 0) },
  ]);
});

test('a helix with pitch 0 is rejected', () => {
  expect(listErrors('helical', { pitchAngleDeg: 0 })).toMatchObject([
    { fieldId: 'pitchAngleDeg', minimum: 10, maximum: 16 },
  ]);
});

test('a wire that is too thick for the formulas is rejected', () => {
  expect(listErrors('moxon-rectangle', { frequencyMHz: 435, wireDiameterMm: 10 })).toMatchObject([
    { fieldId: 'wireDiameterMm', maximum: expect.closeTo(6.9, 1) },
  ]);
});

test('an inverted V whose ends would be under the ground is rejected', () => {
  // Legs of 10.4 m that slope at 30° drop by 5.2 m.
  expect(listErrors('inverted-v', { frequencyMHz: 7.1, groundHeightM: 5 })).toMatchObject([
    { fieldId: 'groundHeightM', minimum: expect.closeTo(5.25, 1) },
  ]);
});

test('an LPDA of more than 2000 segments is rejected', () => {
  const enteredValues = { tau: 0.95, sigma: 0.17, lowFrequencyMHz: 100, highFrequencyMHz: 900 };
  expect(listErrors('lpda', enteredValues)).toMatchObject([
    { fieldId: 'highFrequencyMHz', reasonText: expect.stringContaining('2000 segments') },
  ]);
});

test.each([3, 41, 10.5, NaN, null])('a long Yagi of %s elements is rejected', elementCount => {
  expect(listErrors('long-yagi', { elementCount })).toMatchObject([
    { minimum: 4, maximum: 40, isInteger: true },
  ]);
});

test('the design frequency of an LPDA follows its entered limits', () => {
  const parameters = getDefaultParameters(getTemplate('lpda'), {
    lowFrequencyMHz: 14,
    highFrequencyMHz: 30,
  });
  expect(parameters.frequencyMHz).toBe(20.5);
});

test('a hidden field cannot make the form invalid', () => {
  expect(
    listErrors('half-wave-dipole', { insulationMaterial: 'bare', insulationThicknessMm: NaN }),
  ).toEqual([]);
});

test('getDefaultParameters names a value that is out of range', () => {
  expect(() => getDefaultParameters(getTemplate('discone'), { rodCount: 2 })).toThrow('rodCount=2');
});

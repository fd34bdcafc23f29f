import { least, range } from 'd3-array';
import { createFormModel, generateFromForm } from '../../../test/support/templateModels';
import {
  importReferenceModel,
  removeTemplate,
  scaleLengths,
} from '../../../test/support/tuningModels';
import { NO_OP_CONTROL } from '../solver/jobControl';
import { solveModel } from '../solver/solveModel';
import { createDesignSpace } from './designVariables';
import { computeLengthCorrection } from './lengthCorrection';

/** The lowest point of a sweep in steps of 0.04%. */
function measureMinimumMHz(model) {
  const frequenciesMHz = range(0.96, 1.04, 0.0004).map(
    ratio => ratio * model.environment.frequencyMHz,
  );
  const { points } = solveModel({ ...model, frequenciesMHz, patternDetail: 'none' }, NO_OP_CONTROL);
  return least(points, point => point.swr).frequencyMHz;
}

function getAdvice(model, frequencyMHz) {
  return computeLengthCorrection(
    { model, measurement: { type: 'swrMinimum', frequencyMHz } },
    NO_OP_CONTROL,
  );
}

function followAdvice(builtModel, advice) {
  const { variables, buildModel } = createDesignSpace(builtModel);
  const values = (advice.changes ?? [advice.change]).map(({ variable, value }) => [
    variable.id,
    variables.find(({ id }) => id === variable.id).value + value - variable.value,
  ]);
  return buildModel(Object.fromEntries(values));
}

/** Builds the model with wrong lengths, trims it as advised, and returns the remaining offset. */
function computeOffsetAfterTrim(model, lengthFactor) {
  const builtModel = scaleLengths(model, lengthFactor);
  const trimmedModel = followAdvice(builtModel, getAdvice(model, measureMinimumMHz(builtModel)));
  return Math.abs(measureMinimumMHz(trimmedModel) / model.environment.frequencyMHz - 1);
}

describe.each([
  ['half-wave-dipole', {}],
  ['inverted-v', { frequencyMHz: 7.1, groundHeightM: 9 }],
  ['end-fed-half-wave', {}],
  ['ground-plane', {}],
  ['delta-loop', {}],
  ['quad-2-element', {}],
])('following the advice puts the SWR minimum of %s within 0.2%', (templateId, enteredValues) => {
  let model;
  beforeAll(async () => {
    model = (await generateFromForm(templateId, enteredValues)).draft;
  });

  test('when it was built 2% too long', () => {
    expect(computeOffsetAfterTrim(model, 1.02)).toBeLessThan(0.002);
  });

  test('when it was built 2% too short', () => {
    expect(computeOffsetAfterTrim(model, 0.98)).toBeLessThan(0.002);
  });

  test('when it has no template', () => {
    expect(computeOffsetAfterTrim(removeTemplate(model), 1.02)).toBeLessThan(0.002);
  });
});

test('a dipole that resonates 12% low is shortened by the ratio of the frequencies', () => {
  const { change } = getAdvice(createFormModel('half-wave-dipole'), 0.88 * 14.2);
  expect(change.value / change.variable.value).toBeCloseTo(0.88, 2);
});

test('a magnetic loop is corrected at its capacitor', async () => {
  const { draft } = await generateFromForm('magnetic-loop');
  expect(getAdvice(draft, 14).change.variable.kind).toBe('capacitance');
});

test('every length changes where trimming the driven element would spoil the match', () => {
  expect(getAdvice(importReferenceModel('yagi-3-element-20m'), 13.85).status).toBe('scaleLengths');
});

test.each([
  [12.06, 'tooFar'],
  [16.34, 'tooFar'],
  [14.203, 'onFrequency'],
])('a minimum at %d MHz for a 14.2 MHz dipole is %s', (measuredMHz, expectedStatus) => {
  expect(getAdvice(createFormModel('half-wave-dipole'), measuredMHz).status).toBe(expectedStatus);
});

test('a wideband antenna gets no advice', () => {
  expect(getAdvice(createFormModel('discone'), 98).status).toBe('noSensitivity');
});

import fc from 'fast-check';
import { createFormModel } from '../../../test/support/templateModels';
import { doBoxesOverlap, getLabelBox } from '../drawing/boxes';
import { formatDimension } from '../drawing/dimensionText';
import { layoutDrawing } from '../drawing/layoutDrawing';
import { validateModel } from '../solver/validation/validateModel';
import { createUnits } from '../units/quantities';
import { joinFormattedValue } from '../units/quantity';
import { createClosedFormDrawing, createClosedFormModel } from './closedFormModel';
import { resolveForm } from './formParameters';
import { listTemplateBands } from './templateBands';
import { getTemplateModel, regenerateModel } from './templateModel';
import { TEMPLATES } from './templateRegistry';

const SMALL_PHONE_DRAWING_SIZE = { width: 280, height: 130 };
const PROPERTY_OPTIONS = { numRuns: 20, seed: 1 };

/** For each field: its position in its range, or null for its default. */
const rangeFractions = fc.array(
  fc.oneof(
    fc.constantFrom(null, 0, 1),
    fc.nat(100).map(percentage => percentage / 100),
  ),
  { minLength: 12, maxLength: 12 },
);

function selectValue(field, parameters, fraction) {
  if (field.type === 'choice')
    return field.options[Math.round(fraction * (field.options.length - 1))].value;
  const { minimum, maximum = minimum + 50, isInteger } = field.getRange(parameters);
  const value = minimum > 0 ? minimum * (maximum / minimum) ** fraction : fraction * maximum;
  return isInteger ? Math.round(value) : Math.min(value, maximum);
}

/** Fills in each field in turn with a value from the range that the form then offers. */
function fillForm(template, fractions) {
  const enteredValues = {};
  fractions.forEach((fraction, index) => {
    const { fieldStates, parameters } = resolveForm(template, enteredValues);
    if (index >= fieldStates.length) return;
    const { field, value } = fieldStates[index];
    enteredValues[field.id] = fraction === null ? value : selectValue(field, parameters, fraction);
  });
  return resolveForm(template, enteredValues);
}

test('template ids are distinct', () => {
  expect(new Set(TEMPLATES.map(template => template.id)).size).toBe(TEMPLATES.length);
});

describe.each(TEMPLATES)('$id', template => {
  test('every band chip gives a model without errors or warnings', () => {
    const frequenciesMHz = new Set(
      [1, 2, 3].flatMap(region => listTemplateBands(template, region).map(band => band.designMHz)),
    );
    for (const frequencyMHz of frequenciesMHz) {
      const { isValid, parameters } = resolveForm(
        template,
        { frequencyMHz },
        { startsOverGround: true },
      );
      const { errors, warnings } = validateModel(createClosedFormModel(template, parameters));
      expect({ frequencyMHz, isValid, errors, warnings }).toEqual({
        frequencyMHz,
        isValid: true,
        errors: [],
        warnings: [],
      });
    }
  });

  test('any values inside the offered ranges give a model without errors', () => {
    const property = fc.property(rangeFractions, fractions => {
      const { isValid, parameters } = fillForm(template, fractions);
      const { errors } = validateModel(createClosedFormModel(template, parameters));
      expect({ parameters, isValid, errors }).toEqual({ parameters, isValid: true, errors: [] });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a meaningless entry is an error of its field, and leaves a finite drawing', () => {
    const fields = resolveForm(template, {}).fieldStates.map(state => state.field);
    for (const { id } of fields.filter(field => field.type === 'number')) {
      for (const value of [NaN, -1, Infinity]) {
        const { fieldStates, parameters } = resolveForm(template, { [id]: value });
        const invalidIds = fieldStates.filter(state => state.error).map(state => state.field.id);
        const { dimensions } = createClosedFormDrawing(template, parameters);
        expect(invalidIds).toEqual([id]);
        expect(dimensions.filter(dimension => !Number.isFinite(dimension.value))).toEqual([]);
      }
    }
  });

  test('its labels in feet and inches neither overlap nor leave a small drawing', () => {
    const units = createUnits({ lengthUnit: 'imperial', gainUnit: 'dBi' });
    const { width, height } = SMALL_PHONE_DRAWING_SIZE;
    const property = fc.property(rangeFractions, fractions => {
      const { parameters } = fillForm(template, fractions);
      fc.pre(parameters.frequencyMHz >= 1);
      const drawing = createClosedFormDrawing(template, parameters);
      const texts = drawing.dimensions.map(dimension =>
        joinFormattedValue(formatDimension(dimension, units, parameters.frequencyMHz)),
      );
      const boxes = layoutDrawing(drawing, texts, SMALL_PHONE_DRAWING_SIZE).labels.map(getLabelBox);
      const isClipped = box =>
        !(box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height);
      const isOverlapped = box => boxes.some(other => other !== box && doBoxesOverlap(box, other));
      expect(boxes.filter(box => isClipped(box) || isOverlapped(box))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('each design variable can reach both its limits without a model error', () => {
    const model = createFormModel(template.id);
    for (const { id, minimum, maximum } of getTemplateModel(model).variables) {
      const errors = [minimum, maximum].flatMap(
        value => validateModel(regenerateModel(model, { [id]: value })).errors,
      );
      expect({ id, errors }).toEqual({ id, errors: [] });
    }
  });

  test('a stored copy is not mistaken for a manual edit', () => {
    const storedModel = JSON.parse(JSON.stringify(createFormModel(template.id)));
    expect(getTemplateModel(storedModel)?.template).toBe(template);
  });
});

import { createFormModel, generateFromForm } from '../../../test/support/templateModels';
import { resolveForm } from './formParameters';
import { getReopenedValues, hasManualEdits } from './reopenedForm';
import { regenerateModel } from './templateModel';
import { TEMPLATES } from './templateRegistry';

test('the trimming that Generate does is not a manual edit', async () => {
  const { draft } = await generateFromForm('inverted-v', { groundHeightM: 5 });
  expect(hasManualEdits(draft)).toBe(false);
});

test('a tuned director is a manual edit', () => {
  const model = regenerateModel(createFormModel('yagi-3-element'), { directorM: 0.9 });
  expect(hasManualEdits(model)).toBe(true);
});

test.each(TEMPLATES)('$id reopens with its own parameters after a change to feet', template => {
  const model = createFormModel(template.id);
  const enteredValues = getReopenedValues(template, model, 'imperial');
  const { parameters } = resolveForm(template, enteredValues, { lengthUnit: 'imperial' });
  expect(parameters).toEqual(model.templateParams.parameters);
});

import { createFormModel } from '../../../test/support/templateModels';
import { getTemplateModel, regenerateModel } from './templateModel';

const dipole = createFormModel('half-wave-dipole');

test('a regenerated model keeps its template and its new dimension', () => {
  const { variables } = getTemplateModel(regenerateModel(dipole, { lengthM: 10 }));
  expect(variables).toMatchObject([{ id: 'lengthM', value: 10 }]);
});

test('a change of environment is not a manual edit', () => {
  const environment = {
    ...dipole.environment,
    frequencyMHz: 7,
    groundType: 'real',
    groundHeightM: 9,
  };
  expect(getTemplateModel({ ...dipole, environment })).not.toBeNull();
});

test('a moved wire end is a manual edit', () => {
  const wires = [{ ...dipole.geometry.wires[0], y2: 5 }];
  expect(getTemplateModel({ ...dipole, geometry: { ...dipole.geometry, wires } })).toBeNull();
});

test('a template from a later version of the app is treated as none', () => {
  expect(getTemplateModel({ ...dipole, templateId: 'rhombic' })).toBeNull();
});

test.each([
  [7.1, 'outerM'],
  [14.1, 'innerM'],
])('a trap dipole at %f MHz is corrected at %s', (frequencyMHz, expectedId) => {
  const model = createFormModel('trap-dipole');
  const { lengthCorrection } = getTemplateModel({
    ...model,
    environment: { ...model.environment, frequencyMHz },
  });
  expect(lengthCorrection.variableId).toBe(expectedId);
});

import { createFormModel } from '../../../test/support/templateModels';
import { changeEnvironment } from '../../../test/support/tuningModels';
import { findFeedAdvice, getTemplateModel, regenerateModel } from './templateModel';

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

test('stored parameters that the form rejects give no template', () => {
  const model = createFormModel('long-yagi');
  const parameters = { ...model.templateParams.parameters, elementCount: 1e9 };
  const templateParams = { ...model.templateParams, parameters };
  expect(getTemplateModel({ ...model, templateParams })).toBeNull();
});

test('the feed advice is withdrawn when the reference impedance is no longer that of the feed', () => {
  const model = changeEnvironment(createFormModel('end-fed-half-wave'), { refImpedanceOhm: 450 });
  expect(findFeedAdvice(model)).toBeNull();
});

test('the capacitor voltage of a magnetic loop follows the frequency of the model', () => {
  const getVoltageV = model =>
    getTemplateModel(model).drawing.dimensions.find(({ kind }) => kind === 'voltage').value;
  const retunedModel = changeEnvironment(createFormModel('magnetic-loop'), { frequencyMHz: 10.1 });
  expect(getVoltageV(retunedModel)).toBe(
    getVoltageV(createFormModel('magnetic-loop', { frequencyMHz: 10.1 })),
  );
});

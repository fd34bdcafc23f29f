import { createInProcessSolver } from '../../../test/fakes/inProcessSolver';
import { createFormModel } from '../../../test/support/templateModels';
import { DEFAULT_SETTINGS } from '../storage/settingsRecord';
import { getTemplate } from '../templates/templateRegistry';
import { TemplateFormStore } from './TemplateFormStore';

function createStore(templateId, settings = {}, reopenedModel = null) {
  return new TemplateFormStore(
    getTemplate(templateId),
    createInProcessSolver(),
    { ...DEFAULT_SETTINGS, ...settings },
    reopenedModel,
  );
}

function reopenForm(templateId, environmentChanges, enteredValues) {
  const model = createFormModel(templateId, enteredValues);
  return createStore(
    templateId,
    {},
    { ...model, environment: { ...model.environment, ...environmentChanges } },
  );
}

async function generateEnvironment(store) {
  return (await store.generateProject()).draft.environment;
}

test('the drawing keeps its last valid values while a field is invalid', () => {
  const store = createStore('half-wave-dipole');
  store.setValue('frequencyMHz', 7.1);
  const expectedDrawing = store.drawing;
  store.setValue('frequencyMHz', NaN);
  expect(store.drawing).toEqual(expectedDrawing);
});

test('a solved form shows the capacitor that Generate uses', async () => {
  const store = createStore('magnetic-loop');
  await store.solveForm();
  const { value } = store.drawing.dimensions.find(({ label }) => label === 'Capacitor');
  expect((await store.generateProject()).draft.geometry.loads[0].c).toBe(value);
});

test('Generate reuses the solution that the form shows', async () => {
  const store = createStore('j-pole');
  expect(await store.solveForm()).toBe(await store.generateProject());
});

test('a solution that arrives after another entry is discarded', async () => {
  const store = createStore('half-wave-dipole');
  const pendingSolution = store.solveForm();
  store.setValue('frequencyMHz', 7.1);
  await pendingSolution;
  expect(store.solution).toBeNull();
});

test('a second tap on Generate produces no second project', async () => {
  const store = createStore('moxon-rectangle');
  await store.generateProject();
  expect(await store.generateProject()).toBeNull();
});

test('a direct-fed design takes the default reference impedance', async () => {
  const store = createStore('half-wave-dipole', { defaultRefImpedanceOhm: 75 });
  expect((await generateEnvironment(store)).refImpedanceOhm).toBe(75);
});

test('a design with its own feed impedance ignores the default one', async () => {
  const store = createStore('end-fed-half-wave', { defaultRefImpedanceOhm: 75 });
  expect((await generateEnvironment(store)).refImpedanceOhm).toBe(2450);
});

test('a default ground starts the form at a height above that ground', async () => {
  const store = createStore('moxon-rectangle', { defaultGroundType: 'perfect' });
  expect(await generateEnvironment(store)).toMatchObject({
    groundType: 'perfect',
    groundHeightM: 10,
  });
});

test('in feet, the default wire is 12 AWG', () => {
  const store = createStore('half-wave-dipole', { lengthUnit: 'imperial' });
  expect(store.form.parameters.wireDiameterMm).toBeCloseTo(2.053, 3);
});

describe('a reopened form', () => {
  test('shows the frequency, height and insulation that the editor has since set', () => {
    const insulation = { thicknessMm: 0.3, permittivity: 2 };
    const store = reopenForm('half-wave-dipole', {
      frequencyMHz: 14.05,
      groundType: 'real',
      groundHeightM: 7,
      insulation,
    });
    expect(store.form.parameters).toMatchObject({
      frequencyMHz: 14.05,
      groundHeightM: 7,
      insulationMaterial: 'ptfe',
      insulationThicknessMm: 0.3,
    });
  });

  test('keeps the design frequency of a trap dipole that is set to its upper band', () => {
    const store = reopenForm('trap-dipole', { frequencyMHz: 14.2 });
    expect(store.form.parameters).toMatchObject({ frequencyMHz: 7.1, highFrequencyMHz: 14.2 });
  });

  test('lets untouched fields follow the frequency, and keeps the others', () => {
    const store = reopenForm('long-yagi', {}, { elementCount: 14 });
    store.setValue('frequencyMHz', 2437);
    expect(store.lastValidParameters).toMatchObject({ wireDiameterMm: 2, elementCount: 14 });
  });

  test('drops an alternative feed that the new entries do not need', async () => {
    const store = reopenForm('ground-plane', { refImpedanceOhm: 28 }, { droopDeg: 0 });
    store.setValue('droopDeg', 45);
    expect((await generateEnvironment(store)).refImpedanceOhm).toBe(50);
  });

  test('keeps the soil and the conductor', async () => {
    const changes = { groundConductivity: 0.001, conductorMaterial: 'aluminium' };
    expect(await generateEnvironment(reopenForm('moxon-rectangle', changes))).toMatchObject(
      changes,
    );
  });
});

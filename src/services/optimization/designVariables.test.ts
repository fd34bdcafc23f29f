import { importSections } from '../../../test/support/maaFiles';
import { createFormModel } from '../../../test/support/templateModels';
import { importReferenceModel, removeTemplate } from '../../../test/support/tuningModels';
import { computeConnectivity, isGrounded } from '../model/connectivity';
import { getPointOnWire, getWireLengthM } from '../model/wireGeometry';
import { getTemplateModel } from '../templates/templateModel';
import { TEMPLATES } from '../templates/templateRegistry';
import { createDesignSpace } from './designVariables';

const listLabels = model => createDesignSpace(model).variables.map(({ label }) => label);

function setVariable(model, label, value) {
  const { variables, buildModel } = createDesignSpace(model);
  return buildModel({ [variables.find(variable => variable.label === label).id]: value });
}

function listConnections({ geometry, environment }) {
  return computeConnectivity(geometry.wires).groups.map(({ ends, point }) => ({
    ends,
    isGrounded: isGrounded(point, environment),
  }));
}

const STACKED_BEAMS = importSections({
  wires: [0, 12].flatMap(z => [
    `0, -5.3, ${z}, 0, 5.3, ${z}, 0.01, -1`,
    `3, -5, ${z}, 3, 5, ${z}, 0.01, -1`,
  ]),
  sources: ['w2c, 0, 1', 'w4c, 0, 1'],
});

describe('a model from a template', () => {
  test('has the variables of its template, and frequency and height', () => {
    expect(listLabels(createFormModel('inverted-v'))).toEqual([
      'Each leg',
      'Apex angle',
      'Frequency',
      'Height',
    ]);
  });

  test('keeps its template when a variable changes', () => {
    const model = setVariable(createFormModel('inverted-v'), 'Each leg', 5);
    expect(getTemplateModel(model).variables[0].value).toBe(5);
  });

  test('gets derived variables after an edit by hand', () => {
    const model = createFormModel('half-wave-dipole');
    const wires = [{ ...model.geometry.wires[0], y1: -5, y2: 5 }];
    const [variable] = createDesignSpace({
      ...model,
      geometry: { ...model.geometry, wires },
    }).variables;
    expect(variable).toMatchObject({ label: 'Radiator', value: 10 });
  });
});

describe.each(TEMPLATES.map(({ id }) => id))('variables derived from the geometry of %s', id => {
  const model = removeTemplate(createFormModel(id));
  const { variables, buildModel } = createDesignSpace(model);

  test('reproduce it exactly at their own values', () => {
    expect(buildModel({})).toEqual(model);
  });

  test('keep junctions joined and grounded ends grounded', () => {
    const values = variables.map((variable, index) => [
      variable.id,
      variable.value * (1.03 + index / 997),
    ]);
    expect(listConnections(buildModel(Object.fromEntries(values)))).toEqual(listConnections(model));
  });
});

describe('derived variables', () => {
  test('name the elements and spacings of a Yagi', () => {
    expect(listLabels(importReferenceModel('yagi-3-element-20m')).slice(0, 5)).toEqual([
      'Reflector',
      'Driven element',
      'Director',
      'Reflector to driven element',
      'Driven element to director',
    ]);
  });

  test('move the elements beyond a spacing, and keep the other spacings', () => {
    const model = setVariable(
      importReferenceModel('yagi-3-element-20m'),
      'Reflector to driven element',
      4.19,
    );
    expect(model.geometry.wires.map(wire => wire.x1)).toEqual(
      [0, 4.19, 7.87].map(x => expect.closeTo(x)),
    );
  });

  test('change the elements of stacked beams together', () => {
    const { wires } = setVariable(STACKED_BEAMS, 'Reflector', 11).geometry;
    expect(wires.map(getWireLengthM)).toEqual(
      [11, 10, 11, 10].map(lengthM => expect.closeTo(lengthM)),
    );
  });

  test('keep the plane of symmetry of a stack', () => {
    const { wires } = setVariable(STACKED_BEAMS, 'Spacing along Z', 14).geometry;
    expect(wires.map(wire => wire.z1)).toEqual([-1, -1, 13, 13]);
  });

  test('leave a load where it is when the ends of its wire are cut', () => {
    const model = importSections({ loads: ['w1b2, 0, 4.7, 0, 200'] });
    const getLoadY = ({ geometry }) =>
      getPointOnWire(geometry.wires[0], geometry.loads[0].positionPct).y;
    expect(getLoadY(setVariable(model, 'Radiator', 9))).toBeCloseTo(getLoadY(model), 9);
  });

  test('change the equal loads of an element together', () => {
    const model = setVariable(importReferenceModel('coil-loaded-dipole'), 'Loads 1, 2, coil', 9);
    expect(model.geometry.loads.map(load => load.l)).toEqual([9, 9]);
  });
});

describe('the height', () => {
  test('is absent for a grounded antenna', () => {
    expect(listLabels(importReferenceModel('vertical-perfect-ground'))).toEqual([
      'Radiator',
      'Frequency',
    ]);
  });

  test('puts a model in free space over real ground', () => {
    const { environment } = setVariable(createFormModel('half-wave-dipole'), 'Height', 8);
    expect(environment).toMatchObject({ groundType: 'real', groundHeightM: 8 });
  });

  test('lowers the wires of a model whose z holds its height', () => {
    const model = importSections({
      wires: ['0, -5, 10, 0, 5, 10, 0.001, -1'],
      ground: '2, 0, 0, 50, 120, 60, 0',
    });
    const { geometry, environment } = setVariable(model, 'Height of the lowest wire', 6);
    expect([geometry.wires[0].z1, environment.groundHeightM]).toEqual([6, 0]);
  });
});

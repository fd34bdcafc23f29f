import { createFormModel, generateFromForm } from '../../../test/support/templateModels';
import { getWireLengthM } from '../model/wireGeometry';
import { analyzeModel } from '../solver/analyzeModel';
import { NO_OP_CONTROL } from '../solver/jobControl';
import { findFeedAdvice, getTemplateModel } from './templateModel';

function analyzeAt({ geometry, environment }, frequencyMHz, patternDetail = 'none') {
  return analyzeModel(
    { geometry, environment: { ...environment, frequencyMHz } },
    patternDetail,
    NO_OP_CONTROL,
  );
}

test('a bare dipole in free space keeps its closed-form 10.24 m', async () => {
  const { draft, changes } = await generateFromForm('half-wave-dipole');
  expect(changes).toEqual([]);
  expect(getWireLengthM(draft.geometry.wires[0])).toBeCloseTo(10.24, 2);
});

test('an entered height selects average real ground', async () => {
  const { draft } = await generateFromForm('moxon-rectangle', { groundHeightM: 12 });
  expect(draft.environment).toMatchObject({
    groundType: 'real',
    groundHeightM: 12,
    groundPermittivity: 13,
    groundConductivity: 0.005,
  });
});

test('a low inverted V in insulated wire is trimmed to resonance', async () => {
  const enteredValues = {
    frequencyMHz: 7.1,
    groundHeightM: 6.1,
    wireDiameterMm: 0.64,
    insulationMaterial: 'pvc',
  };
  const { draft } = await generateFromForm('inverted-v', enteredValues);
  expect(Math.abs(analyzeAt(draft, 7.1).zX)).toBeLessThan(1);
});

test('a low 160 m end-fed is matched to its 49:1 transformer by its counterpoise', async () => {
  const { draft } = await generateFromForm('end-fed-half-wave', {
    frequencyMHz: 1.85,
    groundHeightM: 8,
  });
  expect(analyzeAt(draft, 1.85)).toMatchObject({
    refImpedanceOhm: 2450,
    swr: expect.closeTo(1, 1),
  });
});

test('an end-fed that its radiator matches keeps the usual counterpoise', async () => {
  const { changes } = await generateFromForm('end-fed-half-wave', { groundHeightM: 8 });
  expect(changes.map(({ variable }) => variable.label)).toEqual(['Radiator']);
});

describe.each([
  ['ground-plane', { droopDeg: 0 }, 'two 75 Ω coax cables'],
  ['off-center-fed-dipole', { feedPositionPct: 33, groundHeightM: 8 }, 'Use a 2:1 balun'],
])('%s with %j', (templateId, enteredValues, expectedAdvice) => {
  test('has an SWR under 1.5 with an alternative feed', async () => {
    expect((await generateFromForm(templateId, enteredValues)).impedance.swr).toBeLessThan(1.5);
  });

  test('has the advice for that feed', async () => {
    const { draft } = await generateFromForm(templateId, enteredValues);
    expect(findFeedAdvice(draft)).toContain(expectedAdvice);
  });
});

test('a trimmed model still belongs to its template', async () => {
  const { draft } = await generateFromForm('delta-loop', { groundHeightM: 2 });
  expect(getTemplateModel(draft)).not.toBeNull();
});

test.each([7.1, 14.2])('a trap dipole is resonant at %f MHz', async frequencyMHz => {
  const { draft } = await generateFromForm('trap-dipole', { groundHeightM: 10 });
  expect(Math.abs(analyzeAt(draft, frequencyMHz).zX)).toBeLessThan(5);
});

test('a magnetic loop takes its resonant resistance as the reference impedance', async () => {
  const { draft } = await generateFromForm('magnetic-loop');
  // NEC-2 gives 0.140 Ω in copper.
  expect(draft.environment.refImpedanceOhm).toBeCloseTo(0.14, 2);
});

test.each([
  ['inverted-v', 7.05, '40 m inverted V'],
  ['discone', 118.5, '118.5 MHz discone'],
])('%s at %f MHz is named "%s"', async (templateId, frequencyMHz, expectedName) => {
  expect((await generateFromForm(templateId, { frequencyMHz })).draft.name).toBe(expectedName);
});

describe('a Moxon for 14.15 MHz, 12 m high', () => {
  const model = createFormModel('moxon-rectangle', { frequencyMHz: 14.15, groundHeightM: 12 });
  const { wires, sources } = model.geometry;
  const fedWire = wires[sources[0].wireIndex];

  test('is about 0.365 λ wide', () => {
    expect(getWireLengthM(fedWire) / 21.187).toBeCloseTo(0.365, 2);
  });

  test('is fed on its front element', () => {
    expect(fedWire.x1).toBe(Math.max(...wires.map(wire => wire.x1)));
  });

  test('has an SWR under 1.5', () => {
    expect(analyzeAt(model, 14.15).swr).toBeLessThan(1.5);
  });
});

test.each([14, 21, 30])(
  'a 14–30 MHz LPDA has over 5 dBi toward its short end at %i MHz',
  frequencyMHz => {
    const model = createFormModel('lpda', {
      lowFrequencyMHz: 14,
      highFrequencyMHz: 30,
      tau: 0.9,
      sigma: 0.06,
    });
    const { patternAz, gainDbi } = analyzeAt(model, frequencyMHz, 'cuts');
    expect(patternAz[0]).toBeGreaterThan(5);
    expect(patternAz[0]).toBeCloseTo(gainDbi, 1);
  },
);

describe('left- and right-hand helices', () => {
  const [left, right] = ['left', 'right'].map(handedness =>
    analyzeAt(createFormModel('helical', { handedness }), 435, 'sphere'),
  );

  test('have the same impedance', () => {
    expect([left.zR, left.zX]).toEqual([expect.closeTo(right.zR, 1), expect.closeTo(right.zX, 1)]);
  });

  test('radiate their own sense of polarisation along the axis', () => {
    const getRightHandExcessDb = ({ azimuthComponents }) =>
      azimuthComponents.rightHand[0] - azimuthComponents.leftHand[0];
    expect(getRightHandExcessDb(right)).toBeGreaterThan(10);
    expect(getRightHandExcessDb(left)).toBeLessThan(-10);
  });
});

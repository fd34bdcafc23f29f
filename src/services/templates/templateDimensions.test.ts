import { createFormModel } from '../../../test/support/templateModels';
import { getWireLengthM } from '../model/wireGeometry';
import { getTemplateModel } from './templateModel';

function getDimension(model, label) {
  return getTemplateModel(model).drawing.dimensions.find(dimension => dimension.label === label)
    .value;
}

// The DL6WU table for 432 MHz and 4 mm elements in the RSGB VHF/UHF DX Book.
test.each([
  [2, 299.2],
  [5, 289.2],
  [10, 278.8],
  [20, 268.4],
  [30, 262.3],
])('DL6WU director %i is within 0.3 mm of the published %f mm', (directorNumber, expectedMm) => {
  const { wires } = createFormModel('long-yagi', { elementCount: 32 }).geometry;
  expect(Math.abs(1000 * getWireLengthM(wires[directorNumber + 1]) - expectedMm)).toBeLessThan(0.3);
});

// Cebik's values at d = 0.001 λ. At this frequency λ is 1 m.
test.each([
  [
    'moxon-rectangle',
    { widthM: 0.36086, drivenTailM: 0.05007, gapM: 0.0145, reflectorTailM: 0.06879 },
  ],
  ['quad-2-element', { drivenM: 1.0192, reflectorM: 1.09949, drivenSpacingM: 0.16348 }],
  [
    'quad-3-element',
    {
      drivenM: 1.02851,
      reflectorM: 1.07625,
      director1M: 0.98122,
      drivenSpacingM: 0.17596,
      director1SpacingM: 0.22316,
    },
  ],
  [
    'quad-4-element',
    {
      drivenM: 8 * 0.12763,
      reflectorM: 8 * 0.13426,
      director1M: 8 * 0.12059,
      director2M: 8 * 0.11633,
    },
  ],
])('%s has the published dimensions', (templateId, expectedValues) => {
  const { templateParams } = createFormModel(templateId, {
    frequencyMHz: 299.792458,
    wireDiameterMm: 1,
  });
  for (const [id, expectedM] of Object.entries(expectedValues)) {
    expect(templateParams.variableValues[id]).toBeCloseTo(expectedM, 4);
  }
});

test('the closed form for insulated wire is within 5 mm of NEC-4', () => {
  // Cebik: 2.302 m for 2 mm copper in 2 mm of insulation with εr = 2.25.
  const enteredValues = {
    frequencyMHz: 30,
    insulationMaterial: 'polyethylene',
    insulationThicknessMm: 2,
  };
  expect(getDimension(createFormModel('half-wave-dipole', enteredValues), 'Each leg')).toBeCloseTo(
    2.302,
    2,
  );
});

describe('elements insulated through a 25.4 mm boom at 144 MHz', () => {
  const plainModel = createFormModel('long-yagi', { frequencyMHz: 144 });
  const boomModel = createFormModel('long-yagi', {
    frequencyMHz: 144,
    boomDiameterMm: 25.4,
    boomMounting: 'insulatedThrough',
  });

  test('are cut 3.47 mm longer', () => {
    const correctionM =
      getDimension(boomModel, 'Director 3') - getDimension(plainModel, 'Director 3');
    expect(1000 * correctionM).toBeCloseTo(3.47, 2);
  });

  test('keep their lengths in the model', () => {
    expect(boomModel.geometry).toEqual(plainModel.geometry);
  });
});

test('lowering the far end of an end-fed does not stretch the wire', () => {
  const [levelWire, slopingWire] = [10, 2].map(
    farEndHeightM =>
      createFormModel('end-fed-half-wave', { groundHeightM: 10, farEndHeightM }).geometry.wires[1],
  );
  expect(slopingWire.z2).toBe(-8);
  expect(getWireLengthM(slopingWire)).toBeCloseTo(getWireLengthM(levelWire), 6);
});

test('the capacitor of a 1 m loop at 14.2 MHz carries about 6 kV at 100 W', () => {
  expect(
    getDimension(createFormModel('magnetic-loop'), 'Capacitor voltage, RMS') / 1000,
  ).toBeCloseTo(6, 0);
});

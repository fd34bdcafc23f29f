import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  changeEnvironment,
  computeImpedanceErrorOhm,
  runAnalysis,
} from '../../../../test/support/solverModels';

const DIPOLE_ROWS = [buildDipoleRow(20.4)];
const SLOPER_ROWS = [[0, 0, 0, 16, 0, 12.6]];
const GROUND_PLANE_ROWS = [
  [0, 0, 0, 0, 0, 10.3],
  ...[10.3, -10.3].flatMap(tip => [
    [0, 0, 0, tip, 0, 0],
    [0, 0, 0, 0, tip, 0],
  ]),
];

function buildModelOverSoil(rows, groundHeightM, options = {}) {
  return buildIdealModel(rows, {
    frequencyMHz: 7.1,
    groundType: 'real',
    groundHeightM,
    ...options,
  });
}

// Expected values are from nec2c 1.3 with its Sommerfeld ground, at λ/160.
test.each([
  ['a dipole 1 m high', DIPOLE_ROWS, 1, {}, 74.76, 21.52],
  ['a dipole 5 cm high', DIPOLE_ROWS, 0.05, {}, 166.3, 264.9],
  [
    'a dipole 1 m over fresh water',
    DIPOLE_ROWS,
    1,
    { groundPermittivity: 80, groundConductivity: 0.001 },
    57.7,
    -13.72,
  ],
  [
    'a dipole over dry sand',
    DIPOLE_ROWS,
    0.5,
    { groundPermittivity: 3, groundConductivity: 1e-5 },
    95.68,
    49.77,
  ],
  ['a sloping dipole', SLOPER_ROWS, 0.3, {}, 88.73, 19.74],
  [
    'a vertical with radials 10 cm high',
    GROUND_PLANE_ROWS,
    0.1,
    { sources: [buildSource(0, 5)] },
    38.17,
    5.32,
  ],
])('%s is within 4%% of nec2c', (_, rows, heightM, options, zR, zX) => {
  const analysis = runAnalysis(buildModelOverSoil(rows, heightM, options));
  expect(computeImpedanceErrorOhm(analysis, zR, zX)).toBeLessThan(0.04 * Math.hypot(zR, zX));
});

test.each([
  ['free', { groundPermittivity: 1, groundConductivity: 0 }],
  ['perfect', { groundConductivity: 1e7 }],
])('soil becomes ground type %s in the limit %j', (groundType, soil) => {
  const model = buildModelOverSoil(SLOPER_ROWS, 0.3, soil);
  const { zR, zX } = runAnalysis(changeEnvironment(model, { groundType }));
  expect(computeImpedanceErrorOhm(runAnalysis(model), zR, zX)).toBeLessThan(0.01);
});

test('a low dipole over sea water has the earth-return resistance of Carson’s formula', () => {
  // R′ = (Rs / 2πh)·(1 − δ/2h) = 0.690 Ω/m for Rs = 2.368 Ω, δ = 0.0845 m and h = 0.5 m. A sinusoidal
  // current sees half of the 20.4 m length.
  const model = buildModelOverSoil(DIPOLE_ROWS, 0.5, {
    groundPermittivity: 81,
    groundConductivity: 5,
  });
  const addedOhm =
    runAnalysis(model).zR - runAnalysis(changeEnvironment(model, { groundType: 'perfect' })).zR;
  expect(Math.abs(addedOhm / 7.04 - 1)).toBeLessThan(0.05);
});

test('a wire thousands of wavelengths away has no effect', () => {
  const fixedRows = [buildDipoleRow(20.4, { segments: 12 })];
  const { zR, zX } = runAnalysis(buildModelOverSoil(fixedRows, 4));
  const analysis = runAnalysis(buildModelOverSoil([...fixedRows, [1e6, -10, 0, 1e6, 10, 0]], 4));
  expect(computeImpedanceErrorOhm(analysis, zR, zX)).toBeLessThan(0.01);
});

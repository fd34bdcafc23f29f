import { buildCoil, buildSource } from '../../../test/support/editorModels';
import { catchError } from '../../../test/support/maaFiles';
import {
  buildDipoleRow,
  buildIdealModel,
  changeGeometry,
  computeImpedanceErrorOhm,
  runAnalysis,
} from '../../../test/support/solverModels';
import { getSweepFrequencies } from '../rf/sweepRange';
import { NO_OP_CONTROL } from './jobControl';
import { solveModel } from './solveModel';

test('a 0.5 m wire at 7 MHz has a small resistance and a large negative reactance', () => {
  const { zR, zX } = runAnalysis(buildIdealModel([buildDipoleRow(0.5)], { frequencyMHz: 7 }));
  // Short-dipole formulas: R = 20π²(L/λ)² and X = −120·(ln(L/2a) − 1) / tan(πL/λ).
  expect(Math.abs(zR / 0.0269 - 1)).toBeLessThan(0.15);
  expect(Math.abs(zX / -14_790 - 1)).toBeLessThan(0.1);
});

test('a source at 0% of a free wire is refused as a free end', () => {
  const model = buildIdealModel([buildDipoleRow(0.5)], { sources: [buildSource(0, 0)] });
  expect(catchError(() => runAnalysis(model)).failure.errors).toMatchObject([
    { code: 'onFreeEnd' },
  ]);
});

test.each([
  ['free', 77, 29, 3],
  ['perfect', 1, 3, 1],
  ['real', 100, 66, 3],
])(
  'a 10.6 m dipole 0.43 m high, with ground %s, is about %d + j%d Ω',
  (groundType, zR, zX, toleranceOhm) => {
    const soil = { groundPermittivity: 10, groundConductivity: 0.002 };
    const options = { frequencyMHz: 14, groundType, groundHeightM: 0.43, ...soil };
    const analysis = runAnalysis(buildIdealModel([buildDipoleRow(10.6)], options));
    expect(computeImpedanceErrorOhm(analysis, zR, zX)).toBeLessThan(toleranceOhm);
  },
);

test('the last point of a sweep from 6.7 to 29 MHz agrees with a single solve', () => {
  const rows = [buildDipoleRow(20.4)];
  const frequenciesMHz = getSweepFrequencies({ startMHz: 6.7, stopMHz: 29, pointCount: 101 });
  const input = {
    ...buildIdealModel(rows, { frequencyMHz: 7.1 }),
    frequenciesMHz,
    patternDetail: 'none',
  };
  const { zR, zX } = runAnalysis(buildIdealModel(rows, { frequencyMHz: 29 }));
  expect(
    computeImpedanceErrorOhm(solveModel(input, NO_OP_CONTROL).points[100], zR, zX),
  ).toBeLessThan(0.1);
});

test('solving again after changing a coil equals solving a new model', () => {
  const buildLoadedDipole = inductanceUh =>
    buildIdealModel([buildDipoleRow(10)], {
      frequencyMHz: 7.1,
      loads: [{ ...buildCoil(0, 30), l: inductanceUh }],
    });
  const expected = runAnalysis(buildLoadedDipole(10));
  const original = buildLoadedDipole(5);
  runAnalysis(original);
  const loads = [{ ...original.geometry.loads[0], l: 10 }];
  expect(runAnalysis(changeGeometry(original, { loads }))).toEqual(expected);
});

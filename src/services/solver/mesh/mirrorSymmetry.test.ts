import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  buildResistor,
  changeEnvironment,
  changeGeometry,
  importReferenceModel,
  NO_FAST_PATHS,
  solveOnce,
} from '../../../../test/support/solverModels';
import { createFormModel } from '../../../../test/support/templateModels';
import { computeGammaError } from '../../rf/swr';

const YAGI = importReferenceModel('yagi-3-element-at-12m');
const GROUND_PLANE = importReferenceModel('ground-plane-2m');
const DRIVEN_ROW = buildDipoleRow(0.475);

const SYMMETRIC_MODELS = [
  ['a Yagi over real ground', YAGI],
  ['a Yagi by point matching', changeEnvironment(YAGI, { solverMethod: 'pointMatching' })],
  ['a junction on two planes', GROUND_PLANE],
  ['a loop with its load on the plane', createFormModel('magnetic-loop', {})],
  ['a dipole that is not along an axis', buildIdealModel([[0.1, 0.2, 0.3, 0.4, 0.5, 0.5]])],
];

const ASYMMETRIC_MODELS = [
  ['an off-centre source', changeGeometry(YAGI, { sources: [buildSource(1, 30)] })],
  [
    'an off-centre source on a symmetric mesh',
    buildIdealModel([buildDipoleRow(0.95, { segments: 20 })], { sources: [buildSource(0, 25)] }),
  ],
  ['a source on one radial', changeGeometry(GROUND_PLANE, { sources: [buildSource(2, 0)] })],
  ['a nearly symmetric model', buildIdealModel([DRIVEN_ROW, [0.1, -0.25, 0, 0.1, 0.250001, 0]])],
  [
    'unequal loads',
    buildIdealModel([DRIVEN_ROW], {
      loads: [buildResistor(0, 25, 100), buildResistor(0, 75, 200)],
    }),
  ],
  [
    'a joint that is open on one side by rounding error',
    buildIdealModel(
      [DRIVEN_ROW, ...[0.2375, -0.2375 - 1e-15].map(y => [0, y, 0, 0.1, y, 0])].map(row => [
        ...row.slice(0, 6),
        { segments: 6 },
      ]),
    ),
  ],
];

test.each([...SYMMETRIC_MODELS, ...ASYMMETRIC_MODELS])(
  'symmetry does not change the result for %s',
  (_, model) => {
    const expected = solveOnce(model, NO_FAST_PATHS);
    const actual = solveOnce(model);
    expect(computeGammaError(actual, expected, model.environment.refImpedanceOhm)).toBeLessThan(
      1e-5,
    );
    expect(actual.gainDbi).toBeCloseTo(expected.gainDbi, 3);
  },
);

test.each(SYMMETRIC_MODELS)('symmetry removes about half of the unknowns of %s', (_, model) => {
  expect(solveOnce(model).unknownCount).toBeLessThan(
    0.65 * solveOnce(model, NO_FAST_PATHS).unknownCount,
  );
});

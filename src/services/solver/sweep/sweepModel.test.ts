import { buildSource } from '../../../../test/support/editorModels';
import {
  buildDipoleRow,
  buildIdealModel,
  changeEnvironment,
  ignoreProgress,
  importReferenceModel,
  NO_FAST_PATHS,
  solvePoint,
} from '../../../../test/support/solverModels';
import { createFormModel } from '../../../../test/support/templateModels';
import { getSweepFrequencies } from '../../rf/sweepRange';
import { computeGammaError } from '../../rf/swr';
import { CurrentSolver } from '../currentSolver';
import { NO_OP_CONTROL } from '../jobControl';
import { sweepModel } from './sweepModel';

const NEARLY_SYMMETRIC_ROWS = [buildDipoleRow(0.475), [0.05, -0.48, 0, 0.05, 0.481, 0]];

test.each([
  ['a magnetic loop’s narrow resonance', createFormModel('magnetic-loop', {}), 13, 15, 201],
  ['a trap dipole', importReferenceModel('trap-dipole-low-band'), 3, 30, 201],
  [
    'an LPDA',
    createFormModel('lpda', { lowFrequencyMHz: 140, highFrequencyMHz: 180, tau: 0.85 }),
    120,
    200,
    61,
  ],
  ['a nearly symmetric model', buildIdealModel(NEARLY_SYMMETRIC_ROWS), 250, 350, 201],
  [
    'an off-centre source',
    buildIdealModel([buildDipoleRow(20.4)], { sources: [buildSource(0, 20)] }),
    3,
    30,
    201,
  ],
  ['a Yagi whose beam reverses', importReferenceModel('yagi-3-element-20m'), 12, 18, 201],
  ['a folded dipole over three octaves', importReferenceModel('folded-dipole-2m'), 58, 435, 101],
  ['a dipole over real ground', importReferenceModel('dipole-40m-at-4m'), 3, 22, 101],
])(
  'every point equals the plain direct solution for %s',
  (_, baseModel, startMHz, stopMHz, pointCount) => {
    const model = changeEnvironment(baseModel, { frequencyMHz: stopMHz });
    const plainSolver = new CurrentSolver(model, ignoreProgress, NO_FAST_PATHS);
    const frequenciesMHz = getSweepFrequencies({ startMHz, stopMHz, pointCount });
    for (const point of sweepModel(model, frequenciesMHz, true, NO_OP_CONTROL)) {
      const expected = solvePoint(plainSolver, point.frequencyMHz);
      expect(computeGammaError(point, expected, model.environment.refImpedanceOhm)).toBeLessThan(
        0.002,
      );
      expect(Math.abs(point.gainDbi - expected.gainDbi)).toBeLessThan(0.05);
    }
  },
);

import { catchError } from '../../../../test/support/maaFiles';
import {
  changeEnvironment,
  ignoreProgress,
  NO_FAST_PATHS,
  solveOnce,
} from '../../../../test/support/solverModels';
import { createFormModel } from '../../../../test/support/templateModels';
import { computeGammaError } from '../../rf/swr';
import {
  addScaledVector,
  computeEuclideanNorm,
  createComplexVector,
} from '../numerics/complexVector';
import { createComplexMatrix } from './complexMatrix';
import { solveIteratively } from './iterativeSolver';
import { solveLinearSystem } from './solveLinearSystem';

/** A dense system with a known solution. A larger `diagonal` makes it converge sooner. */
function buildSystem(size, isSymmetric, diagonal) {
  const matrix = createComplexMatrix(size, isSymmetric, ignoreProgress);
  const solution = createComplexVector(size);
  const voltages = createComplexVector(size);
  solution.re.set(solution.re.map((_, index) => Math.cos(index)));
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const seed = (row + 1) * (column + 1) * (row + column) + (isSymmetric ? 0 : row);
      const [re, im] = [row === column ? diagonal : Math.sin(seed), Math.cos(3 * seed)];
      const elements = column <= row ? matrix.lower[row] : matrix.upper[column];
      elements.re[Math.min(row, column)] = re;
      elements.im[Math.min(row, column)] = im;
      voltages.re[row] += re * solution.re[column];
      voltages.im[row] += im * solution.re[column];
    }
  }
  return { matrix, solution, voltages, order: Array.from({ length: size }, (_, index) => index) };
}

function computeRelativeError(actual, expected) {
  addScaledVector(actual, expected, { re: -1, im: 0 });
  return computeEuclideanNorm(actual) / computeEuclideanNorm(expected);
}

describe.each([
  ['symmetric', true],
  ['general', false],
])('a %s matrix', (_, isSymmetric) => {
  test.each([1, 2, 7, 8])('of size %d is solved by factoring', size => {
    const { matrix, voltages, solution } = buildSystem(size, isSymmetric, 5);
    expect(
      computeRelativeError(solveLinearSystem(matrix, voltages, null, ignoreProgress), solution),
    ).toBeLessThan(1e-12);
  });

  test.each([120, 121])('of size %d is solved by iteration', size => {
    const { matrix, voltages, solution, order } = buildSystem(size, isSymmetric, 40);
    expect(
      computeRelativeError(solveIteratively(matrix, voltages, order, 12, ignoreProgress), solution),
    ).toBeLessThan(1e-4);
  });
});

test('an iteration that does not converge falls back to factoring', () => {
  const { matrix, voltages, solution, order } = buildSystem(300, true, 1);
  expect(solveIteratively(matrix, voltages, order, 30, ignoreProgress)).toBeNull();
  expect(
    computeRelativeError(
      solveLinearSystem(matrix, voltages, () => order, ignoreProgress),
      solution,
    ),
  ).toBeLessThan(1e-7);
});

test('a matrix that contains NaN is reported as singular', () => {
  const { matrix, voltages } = buildSystem(4, true, 5);
  matrix.lower[2].re[1] = NaN;
  expect(
    catchError(() => solveLinearSystem(matrix, voltages, null, ignoreProgress)).failure,
  ).toEqual({ code: 'singularMatrix' });
});

test.each([
  ['lpda', 'galerkin'],
  ['lpda', 'pointMatching'],
  ['helical', 'galerkin'],
])('iteration does not change the result of the %s template in %s', (templateId, solverMethod) => {
  const model = changeEnvironment(createFormModel(templateId, {}), { solverMethod });
  const expected = solveOnce(model, NO_FAST_PATHS);
  const actual = solveOnce(model, { ...NO_FAST_PATHS, usesIteration: true });
  expect(computeGammaError(actual, expected, model.environment.refImpedanceOhm)).toBeLessThan(1e-4);
  expect(actual.gainDbi).toBeCloseTo(expected.gainDbi, 2);
});

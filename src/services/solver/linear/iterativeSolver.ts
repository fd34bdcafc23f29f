import Complex from 'complex.js';
import {
  addScaledVector,
  computeEuclideanNorm,
  computeInnerProduct,
  type ComplexValue,
  type ComplexVector,
  copyComplexVector,
  createComplexVector,
  orthonormalizeVector,
} from '../numerics/complexVector';
import { solveUpperTriangular } from '../numerics/triangularSystem';
import { type ProgressCallback, splitProgress } from '../progress';
import { applyPreconditioner, createBandPreconditioner } from './bandPreconditioner';
import { type ComplexMatrix, multiplyMatrix } from './complexMatrix';

/** The limit on ‖V − Z·I‖ / ‖V‖. */
const RESIDUAL_TOLERANCE = 1e-5;
/** The limit on the error of the complex input power, relative to its real part. */
const POWER_TOLERANCE = 1e-4;

/** The least-squares problem of GMRES, which Givens rotations keep upper triangular. */
class HessenbergProblem {
  private readonly columns: ComplexValue[][] = [];
  private readonly rotations: { cosine: Complex; sine: number }[] = [];
  private readonly rightSide: ComplexValue[] = [];

  constructor(public residualNorm: number) {}

  /** `column` has one element below the diagonal, which is real. */
  addColumn(column: ComplexValue[]): void {
    let diagonal = new Complex(column[0]);
    const rotated: ComplexValue[] = this.rotations.map(({ cosine, sine }, index) => {
      const next = new Complex(column[index + 1]);
      const element = cosine.conjugate().mul(diagonal).add(next.mul(sine));
      diagonal = diagonal.mul(sine).sub(cosine.mul(next));
      return element;
    });
    const subdiagonal = column[column.length - 1].re;
    const norm = Math.hypot(diagonal.abs(), subdiagonal);
    const cosine = diagonal.div(norm);
    this.rotations.push({ cosine, sine: subdiagonal / norm });
    this.columns.push([...rotated, { re: norm, im: 0 }]);
    this.rightSide.push(cosine.conjugate().mul(this.residualNorm));
    this.residualNorm *= subdiagonal / norm;
  }

  /** The combination of `directions` that has the least residual. */
  combineDirections(directions: ComplexVector[]): ComplexVector {
    const solution = createComplexVector(directions[0].re.length);
    solveUpperTriangular(this.columns, this.rightSide).forEach((factor, index) =>
      addScaledVector(solution, directions[index], factor),
    );
    return solution;
  }
}

/**
 * Solves Z·I = V by right-preconditioned GMRES (Saad and Schultz, 1986), leaving `matrix` unchanged.
 * spatialOrder lists the unknowns in order of position.
 * Returns null when it has not converged after maxIterationCount iterations.
 */
export function solveIteratively(
  matrix: ComplexMatrix,
  voltages: ComplexVector,
  spatialOrder: number[],
  maxIterationCount: number,
  onProgress: ProgressCallback,
): ComplexVector | null {
  const [onSetupProgress, onIterationProgress] = splitProgress(onProgress, [2, 3]);
  const preconditioner = createBandPreconditioner(matrix, spatialOrder, onSetupProgress);
  const krylovBasis = [copyComplexVector(voltages)];
  const voltageNorm = orthonormalizeVector(krylovBasis[0], [])[0].re;
  const problem = new HessenbergProblem(voltageNorm);
  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    // The residual falls roughly geometrically, so its logarithm measures progress.
    const digits = Math.log(problem.residualNorm / voltageNorm) / Math.log(RESIDUAL_TOLERANCE / 10);
    const reportIteration = (): void => onIterationProgress(Math.min(digits, 1));
    const direction = applyPreconditioner(preconditioner, krylovBasis[iteration], reportIteration);
    const product = multiplyMatrix(matrix, direction, reportIteration);
    problem.addColumn(orthonormalizeVector(product, krylovBasis));
    krylovBasis.push(product);
    if (problem.residualNorm > RESIDUAL_TOLERANCE * voltageNorm) continue;

    // By reciprocity the error in V·I is I·r, which is at most ‖I‖·‖r‖. This matters at high Q.
    const combination = problem.combineDirections(krylovBasis);
    const currents = applyPreconditioner(preconditioner, combination, reportIteration);
    const powerError = computeEuclideanNorm(currents) * problem.residualNorm;
    if (powerError <= POWER_TOLERANCE * Math.abs(computeInnerProduct(voltages, currents).re))
      return currents;
  }
  return null;
}

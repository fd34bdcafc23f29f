import { type ComplexVector, copyComplexVector } from '../numerics/complexVector';
import { mapProgress, type ProgressCallback } from '../progress';
import { type ComplexMatrix, isSymmetric } from './complexMatrix';
import { factorMatrix, solveFactored } from './directSolver';
import { solveIteratively } from './iterativeSolver';

/** Below this size, factoring is as fast as iterating. */
const MIN_ITERATIVE_SIZE = 300;
/** Factoring a symmetric matrix costs as much as one iteration per this many unknowns. */
const UNKNOWNS_PER_ITERATION = 10;

/** The approximate time of `solveLinearSystem` on Hermes, for pacing progress. */
export function estimateSolveTimeUs(size: number): number {
  return size < MIN_ITERATIVE_SIZE ? 0.006 * size ** 3 : 200 * size + size * size;
}

/**
 * Solves Z·I = V, and may overwrite `matrix`. A large system is solved by iteration, unless getSpatialOrder
 * is null or the iteration does not converge.
 */
export function solveLinearSystem(
  matrix: ComplexMatrix,
  voltages: ComplexVector,
  getSpatialOrder: (() => number[]) | null,
  onProgress: ProgressCallback,
): ComplexVector {
  const size = matrix.lower.length;
  let iterationFraction = 0;
  if (getSpatialOrder && size >= MIN_ITERATIVE_SIZE) {
    const maxIterationCount = ((isSymmetric(matrix) ? 1 : 2) * size) / UNKNOWNS_PER_ITERATION;
    const solution = solveIteratively(
      matrix,
      voltages,
      getSpatialOrder(),
      maxIterationCount,
      fraction => {
        iterationFraction = fraction;
        onProgress(fraction);
      },
    );
    if (solution) return solution;
  }
  const onDirectProgress = mapProgress(onProgress, iterationFraction, 1);
  const currents = copyComplexVector(voltages);
  solveFactored(factorMatrix(matrix, onDirectProgress), currents, onDirectProgress);
  return currents;
}

import { type ComplexVector, createComplexVector } from '../numerics/complexVector';
import type { ProgressCallback } from '../progress';
import { type ComplexMatrix, isSymmetric, ROWS_PER_PROGRESS_REPORT } from './complexMatrix';
import { type Factorization, factorMatrix, getBandStart, solveFactored } from './directSolver';

/** With bandwidth² = this × size, factoring a symmetric band costs about as much as ten iterations. */
const SQUARED_BANDWIDTH_PER_UNKNOWN = 30;
/** Limits the band to 12 MB for the 3000 unknowns of the largest wire grid. */
const MAX_BANDWIDTH = 256;

/**
 * With the unknowns in order of position along the antenna, strong coupling lies near the diagonal
 * (Ferguson, Lehman and Balestri, 1976). The inverse of that band approximates the inverse of the matrix.
 */
export interface BandPreconditioner {
  order: number[];
  factorization: Factorization;
}

/**
 * One triangle of the reordered band. Its rows are overlapping views of one buffer, placed so that
 * they can be indexed by column while only the elements within the band take memory.
 */
function extractBandTriangle(
  triangle: ComplexVector[],
  oppositeTriangle: ComplexVector[],
  order: number[],
  bandwidth: number,
  onProgress: ProgressCallback,
): ComplexVector[] {
  const stride = bandwidth + 2;
  const buffer = createComplexVector(order.length * (stride + 1));
  return order.map((rowIndex, row) => {
    if (row % ROWS_PER_PROGRESS_REPORT === 0) onProgress(0);
    const re = buffer.re.subarray(row * stride, row * stride + row + 1);
    const im = buffer.im.subarray(row * stride, row * stride + row + 1);
    for (let column = getBandStart(row, bandwidth); column <= row; column++) {
      const columnIndex = order[column];
      const elements = columnIndex <= rowIndex ? triangle[rowIndex] : oppositeTriangle[columnIndex];
      const index = columnIndex <= rowIndex ? columnIndex : rowIndex;
      re[column] = elements.re[index];
      im[column] = elements.im[index];
    }
    return { re, im };
  });
}

export function createBandPreconditioner(
  matrix: ComplexMatrix,
  order: number[],
  onProgress: ProgressCallback,
): BandPreconditioner {
  const squaredBandwidth =
    (SQUARED_BANDWIDTH_PER_UNKNOWN * order.length) / (isSymmetric(matrix) ? 1 : 2);
  const bandwidth = Math.min(2 * Math.ceil(Math.sqrt(squaredBandwidth) / 2), MAX_BANDWIDTH);
  const lower = extractBandTriangle(matrix.lower, matrix.upper, order, bandwidth, onProgress);
  const upper = isSymmetric(matrix)
    ? lower
    : extractBandTriangle(matrix.upper, matrix.lower, order, bandwidth, onProgress);
  return { order, factorization: factorMatrix({ lower, upper }, onProgress, bandwidth) };
}

/** Approximates A⁻¹ · vector. */
export function applyPreconditioner(
  { order, factorization }: BandPreconditioner,
  vector: ComplexVector,
  onProgress: ProgressCallback,
): ComplexVector {
  const reordered = createComplexVector(order.length);
  order.forEach((index, rank) => {
    reordered.re[rank] = vector.re[index];
    reordered.im[rank] = vector.im[index];
  });
  solveFactored(factorization, reordered, onProgress);
  const result = createComplexVector(order.length);
  order.forEach((index, rank) => {
    result.re[index] = reordered.re[rank];
    result.im[index] = reordered.im[rank];
  });
  return result;
}

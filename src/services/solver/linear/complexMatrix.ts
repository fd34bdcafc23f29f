import { type ComplexVector, createComplexVector } from '../numerics/complexVector';
import type { ProgressCallback } from '../progress';

/** An O(n) operation on this many rows takes at most about 30 ms on a phone. */
export const ROWS_PER_PROGRESS_REPORT = 64;

/**
 * A square matrix stored as two triangles. `lower[i]` is row i up to and including the diagonal.
 * `upper[j]` is column j above the diagonal. In a complex symmetric matrix they are the same array,
 * which halves the memory.
 */
export interface ComplexMatrix {
  lower: ComplexVector[];
  upper: ComplexVector[];
}

export function isSymmetric({ lower, upper }: ComplexMatrix): boolean {
  return lower === upper;
}

export function createComplexMatrix(
  size: number,
  isSymmetricMatrix: boolean,
  onProgress: ProgressCallback,
): ComplexMatrix {
  const lower: ComplexVector[] = [];
  const upper = isSymmetricMatrix ? lower : [];
  for (let row = 0; row < size; row++) {
    if (row % ROWS_PER_PROGRESS_REPORT === 0) onProgress((row / size) ** 2);
    lower.push(createComplexVector(row + 1));
    if (!isSymmetricMatrix) upper.push(createComplexVector(row + 1));
  }
  return { lower, upper };
}

/** The first `size` rows and columns, which share their storage with `matrix`. */
export function getLeadingBlock(matrix: ComplexMatrix, size: number): ComplexMatrix {
  const lower = matrix.lower.slice(0, size);
  return { lower, upper: isSymmetric(matrix) ? lower : matrix.upper.slice(0, size) };
}

/** A·x. */
export function multiplyMatrix(
  matrix: ComplexMatrix,
  { re: inputRe, im: inputIm }: ComplexVector,
  onProgress: ProgressCallback,
): ComplexVector {
  const size = inputRe.length;
  const isGeneral = !isSymmetric(matrix);
  const product = createComplexVector(size);
  const { re: productRe, im: productIm } = product;
  for (let row = 0; row < size; row++) {
    if (row % ROWS_PER_PROGRESS_REPORT === 0) onProgress((row / size) ** 2);
    const { re: rowRe, im: rowIm } = matrix.lower[row];
    const { re: columnRe, im: columnIm } = matrix.upper[row];
    const ownRe = inputRe[row];
    const ownIm = inputIm[row];
    let sumRe = rowRe[row] * ownRe - rowIm[row] * ownIm;
    let sumIm = rowRe[row] * ownIm + rowIm[row] * ownRe;
    for (let index = 0; index < row; index++) {
      let elementRe = rowRe[index];
      let elementIm = rowIm[index];
      const otherRe = inputRe[index];
      const otherIm = inputIm[index];
      sumRe += elementRe * otherRe - elementIm * otherIm;
      sumIm += elementRe * otherIm + elementIm * otherRe;
      if (isGeneral) {
        elementRe = columnRe[index];
        elementIm = columnIm[index];
      }
      productRe[index] += elementRe * ownRe - elementIm * ownIm;
      productIm[index] += elementRe * ownIm + elementIm * ownRe;
    }
    productRe[row] = sumRe;
    productIm[row] = sumIm;
  }
  return product;
}

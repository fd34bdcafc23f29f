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

/**
 * Adds to `product` the terms of A·x from rows and columns `row` and row + 1, before their diagonal
 * block. Two rows share each read of x and each update of the product.
 */
function addRowPair(
  matrix: ComplexMatrix,
  { re: inputRe, im: inputIm }: ComplexVector,
  { re: productRe, im: productIm }: ComplexVector,
  row: number,
): void {
  const isGeneral = !isSymmetric(matrix);
  const { re: firstRowRe, im: firstRowIm } = matrix.lower[row];
  const { re: secondRowRe, im: secondRowIm } = matrix.lower[row + 1];
  const { re: firstColumnRe, im: firstColumnIm } = matrix.upper[row];
  const { re: secondColumnRe, im: secondColumnIm } = matrix.upper[row + 1];
  const firstRe = inputRe[row];
  const firstIm = inputIm[row];
  const secondRe = inputRe[row + 1];
  const secondIm = inputIm[row + 1];
  let firstSumRe = 0;
  let firstSumIm = 0;
  let secondSumRe = 0;
  let secondSumIm = 0;
  for (let k = 0; k < row; k++) {
    let aRe = firstRowRe[k];
    let aIm = firstRowIm[k];
    let bRe = secondRowRe[k];
    let bIm = secondRowIm[k];
    const xRe = inputRe[k];
    const xIm = inputIm[k];
    firstSumRe += aRe * xRe - aIm * xIm;
    firstSumIm += aRe * xIm + aIm * xRe;
    secondSumRe += bRe * xRe - bIm * xIm;
    secondSumIm += bRe * xIm + bIm * xRe;
    if (isGeneral) {
      aRe = firstColumnRe[k];
      aIm = firstColumnIm[k];
      bRe = secondColumnRe[k];
      bIm = secondColumnIm[k];
    }
    productRe[k] += aRe * firstRe - aIm * firstIm + bRe * secondRe - bIm * secondIm;
    productIm[k] += aRe * firstIm + aIm * firstRe + bRe * secondIm + bIm * secondRe;
  }
  productRe[row] += firstSumRe;
  productIm[row] += firstSumIm;
  productRe[row + 1] += secondSumRe;
  productIm[row + 1] += secondSumIm;
}

/** A·x. */
export function multiplyMatrix(
  matrix: ComplexMatrix,
  input: ComplexVector,
  onProgress: ProgressCallback,
): ComplexVector {
  const size = input.re.length;
  const product = createComplexVector(size);

  function addElement(row: number, column: number): void {
    const { re, im } = column <= row ? matrix.lower[row] : matrix.upper[column];
    const index = Math.min(row, column);
    product.re[row] += re[index] * input.re[column] - im[index] * input.im[column];
    product.im[row] += re[index] * input.im[column] + im[index] * input.re[column];
  }

  if (size % 2 === 1) addElement(0, 0);
  for (let row = size % 2; row < size; row += 2) {
    if (row % ROWS_PER_PROGRESS_REPORT < 2) onProgress((row / size) ** 2);
    addRowPair(matrix, input, product, row);
    addElement(row, row);
    addElement(row, row + 1);
    addElement(row + 1, row);
    addElement(row + 1, row + 1);
  }
  return product;
}

import {
  addScaledVector,
  type ComplexVector,
  createComplexVector,
} from '../numerics/complexVector';
import type { ProgressCallback } from '../progress';
import { SolverError } from '../solverError';
import { type ComplexMatrix, isSymmetric, ROWS_PER_PROGRESS_REPORT } from './complexMatrix';

/** A pivot below this fraction of its diagonal element is rounding error. */
const MIN_RELATIVE_PIVOT = 1e-14;

/** One step of forward substitution: vector[j] −= Σ vector[k] · triangle[j][k] for k from start to j − 1. */
function substituteElement(
  vector: ComplexVector,
  triangle: ComplexVector[],
  start: number,
  index: number,
): void {
  const { re: vectorRe, im: vectorIm } = vector;
  const { re: factorRe, im: factorIm } = triangle[index];
  let sumRe = 0;
  let sumIm = 0;
  for (let k = start; k < index; k++) {
    const aRe = vectorRe[k];
    const aIm = vectorIm[k];
    const bRe = factorRe[k];
    const bIm = factorIm[k];
    sumRe += aRe * bRe - aIm * bIm;
    sumIm += aRe * bIm + aIm * bRe;
  }
  vectorRe[index] -= sumRe;
  vectorIm[index] -= sumIm;
}

/**
 * `substituteElement` on two vectors, for `index` and index + 1. Array reads dominate on an
 * interpreter, and this form uses each value that it reads in two products.
 */
function substituteBlock(
  { re: firstRe, im: firstIm }: ComplexVector,
  { re: secondRe, im: secondIm }: ComplexVector,
  triangle: ComplexVector[],
  start: number,
  index: number,
): void {
  const { re: factorRe, im: factorIm } = triangle[index];
  const { re: nextFactorRe, im: nextFactorIm } = triangle[index + 1];
  let acRe = firstRe[index];
  let acIm = firstIm[index];
  let adRe = firstRe[index + 1];
  let adIm = firstIm[index + 1];
  let bcRe = secondRe[index];
  let bcIm = secondIm[index];
  let bdRe = secondRe[index + 1];
  let bdIm = secondIm[index + 1];
  for (let k = start; k < index; k++) {
    const aRe = firstRe[k];
    const aIm = firstIm[k];
    const bRe = secondRe[k];
    const bIm = secondIm[k];
    const cRe = factorRe[k];
    const cIm = factorIm[k];
    const dRe = nextFactorRe[k];
    const dIm = nextFactorIm[k];
    acRe -= aRe * cRe - aIm * cIm;
    acIm -= aRe * cIm + aIm * cRe;
    adRe -= aRe * dRe - aIm * dIm;
    adIm -= aRe * dIm + aIm * dRe;
    bcRe -= bRe * cRe - bIm * cIm;
    bcIm -= bRe * cIm + bIm * cRe;
    bdRe -= bRe * dRe - bIm * dIm;
    bdIm -= bRe * dIm + bIm * dRe;
  }
  const lastRe = nextFactorRe[index];
  const lastIm = nextFactorIm[index];
  firstRe[index] = acRe;
  firstIm[index] = acIm;
  secondRe[index] = bcRe;
  secondIm[index] = bcIm;
  firstRe[index + 1] = adRe - (acRe * lastRe - acIm * lastIm);
  firstIm[index + 1] = adIm - (acRe * lastIm + acIm * lastRe);
  secondRe[index + 1] = bdRe - (bcRe * lastRe - bcIm * lastIm);
  secondIm[index + 1] = bdIm - (bcRe * lastIm + bcIm * lastRe);
}

/** vector[k] *= factors[k] for k from start to before end. */
function multiplyElements(
  { re, im }: ComplexVector,
  factors: ComplexVector,
  start: number,
  end: number,
): void {
  const { re: factorRe, im: factorIm } = factors;
  for (let k = start; k < end; k++) {
    const aRe = re[k];
    const aIm = im[k];
    const bRe = factorRe[k];
    const bIm = factorIm[k];
    re[k] = aRe * bRe - aIm * bIm;
    im[k] = aRe * bIm + aIm * bRe;
  }
}

/** A = L·D·U, with unit diagonals in L and U. U = Lᵀ when A is symmetric. */
export interface Factorization extends ComplexMatrix {
  inversePivots: ComplexVector;
  bandwidth: number;
}

/** The first column of a row within an even bandwidth. The two rows of a pair share it. */
export function getBandStart(row: number, bandwidth: number): number {
  return Math.max(row - (row % 2) - bandwidth, 0);
}

/** Turns row `index` of L·D and column `index` of D·U into those of L and U, and finds the pivot. */
function computePivot(factorization: Factorization, index: number, scratch: ComplexVector): void {
  const { lower, upper, inversePivots } = factorization;
  const row = lower[index];
  const start = getBandStart(index, factorization.bandwidth);
  scratch.re.set(row.re);
  scratch.im.set(row.im);
  multiplyElements(row, inversePivots, start, index);
  if (!isSymmetric(factorization)) multiplyElements(upper[index], inversePivots, start, index);
  substituteElement(scratch, upper, start, index);

  const magnitude = Math.hypot(scratch.re[index], scratch.im[index]);
  // The negated comparison also rejects NaN.
  if (!(magnitude > MIN_RELATIVE_PIVOT * Math.hypot(row.re[index], row.im[index]))) {
    throw new SolverError({ code: 'singularMatrix' });
  }
  inversePivots.re[index] = scratch.re[index] / magnitude / magnitude;
  inversePivots.im[index] = -scratch.im[index] / magnitude / magnitude;
}

/**
 * Factors `matrix` in place, two rows at a time, in n³/6 complex multiplications when it is symmetric
 * and n³/3 otherwise. No pivoting is needed: each leading block is the impedance matrix of a part of
 * the antenna, which radiates and so is not singular unless wires coincide. Elements outside `bandwidth` are
 * taken as zero and never accessed.
 */
export function factorMatrix(
  matrix: ComplexMatrix,
  onProgress: ProgressCallback,
  bandwidth = matrix.lower.length,
): Factorization {
  const { lower, upper } = matrix;
  const size = lower.length;
  const factorization = { lower, upper, bandwidth, inversePivots: createComplexVector(size) };
  const scratch = createComplexVector(size);
  const isGeneral = !isSymmetric(matrix);
  for (let row = 0; row < size; row += 2) {
    const fraction = bandwidth < size ? row / size : (row / size) ** 3;
    const start = getBandStart(row, bandwidth);
    // An odd size pairs its last row with the scratch vector, whose result is discarded.
    const hasNextRow = row + 1 < size;
    const nextRow = hasNextRow ? lower[row + 1] : scratch;
    const nextColumn = hasNextRow ? upper[row + 1] : scratch;
    for (let index = start; index < row; index += 2) {
      if (index % ROWS_PER_PROGRESS_REPORT === 0) onProgress(fraction);
      substituteBlock(lower[row], nextRow, upper, start, index);
      if (isGeneral) substituteBlock(upper[row], nextColumn, lower, start, index);
    }
    computePivot(factorization, row, scratch);
    if (!hasNextRow) break;
    substituteElement(nextRow, upper, start, row);
    if (isGeneral) substituteElement(nextColumn, lower, start, row);
    computePivot(factorization, row + 1, scratch);
  }
  return factorization;
}

/** Overwrites `vector`, the right side b, with the solution of A·x = b. */
export function solveFactored(
  { lower, upper, inversePivots, bandwidth }: Factorization,
  vector: ComplexVector,
  onProgress: ProgressCallback,
): void {
  const size = lower.length;
  for (let index = 1; index < size; index++) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) onProgress(1);
    substituteElement(vector, lower, getBandStart(index, bandwidth), index);
  }
  multiplyElements(vector, inversePivots, 0, size);
  for (let index = size - 1; index > 0; index--) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) onProgress(1);
    const factor = { re: -vector.re[index], im: -vector.im[index] };
    addScaledVector(vector, upper[index], factor, getBandStart(index, bandwidth), index);
  }
}

import { type ComplexMatrix, isSymmetric } from '../linear/complexMatrix';
import type { Basis, Orbit } from '../mesh/basis';
import {
  clearComplexVector,
  type ComplexVector,
  createComplexVector,
} from '../numerics/complexVector';
import type { ProgressCallback } from '../progress';
import type { CouplingTerm } from './coupling';

/** Adds weight × the coupling of one test half with the first columnCount functions to a matrix row. */
function addToMatrixRow(
  matrix: ComplexMatrix,
  rowIndex: number,
  columnCount: number,
  { termOffsets, termHalves, termCoefficients }: Basis,
  { re: couplingRe, im: couplingIm }: ComplexVector,
  weight: number,
): void {
  const { re: rowRe, im: rowIm } = matrix.lower[rowIndex];
  // A symmetric fill stands for itself and its transpose, which meet on the diagonal.
  const diagonalWeight = isSymmetric(matrix) ? 2 * weight : weight;
  for (let column = 0, term = 0; column < columnCount; column++) {
    let re = 0;
    let im = 0;
    for (const endTerm = termOffsets[column + 1]; term < endTerm; term++) {
      const half = termHalves[term];
      const coefficient = termCoefficients[term];
      re += coefficient * couplingRe[half];
      im += coefficient * couplingIm[half];
    }
    if (column <= rowIndex) {
      const factor = column < rowIndex ? weight : diagonalWeight;
      rowRe[column] += factor * re;
      rowIm[column] += factor * im;
    } else {
      const upperColumn = matrix.upper[column];
      upperColumn.re[rowIndex] += weight * re;
      upperColumn.im[rowIndex] += weight * im;
    }
  }
}

/** The transpose supplies the other half of the coupling within an orbit. */
function halveOrbitCoupling({ re, im }: ComplexVector, basis: Basis, orbit: Orbit): void {
  for (let rank = orbit.startRank; rank < orbit.endRank; rank++) {
    const half = 2 * basis.segmentOrder[rank];
    re[half] /= 2;
    im[half] /= 2;
    re[half + 1] /= 2;
    im[half + 1] /= 2;
  }
}

/**
 * Overwrites `matrix` with Z_mn = Σ_u Σ_v b_m(u)·z(u, v)·b_n(v) in Ω, where b_m(u) is the current of
 * basis function m on half u, and z is the sum of `terms` with seriesImpedances on its diagonal.
 * Mirror images contribute equally, so only the first segment of each orbit is tested. A symmetric
 * matrix needs only the sources up to that orbit.
 */
export function assembleMatrix(
  matrix: ComplexMatrix,
  basis: Basis,
  terms: CouplingTerm[],
  seriesImpedances: ComplexVector,
  onProgress: ProgressCallback,
): void {
  const { segmentOrder, orbits, functionsByHalf } = basis;
  const isTriangular = isSymmetric(matrix);
  const startHalf = createComplexVector(functionsByHalf.length);
  const endHalf = createComplexVector(functionsByHalf.length);

  function addHalf(half: number, coupling: ComplexVector, orbit: Orbit): void {
    coupling.re[half] += seriesImpedances.re[half];
    coupling.im[half] += seriesImpedances.im[half];
    if (isTriangular) halveOrbitCoupling(coupling, basis, orbit);
    const columnCount = isTriangular ? orbit.functionCount : basis.functionCount;
    const orbitSize = orbit.endRank - orbit.startRank;
    functionsByHalf[half].forEach(({ functionIndex, coefficient }) =>
      addToMatrixRow(matrix, functionIndex, columnCount, basis, coupling, orbitSize * coefficient),
    );
    clearComplexVector(coupling);
  }

  matrix.lower.forEach(clearComplexVector);
  if (!isTriangular) matrix.upper.forEach(clearComplexVector);
  orbits.forEach(orbit => {
    const fraction = orbit.startRank / segmentOrder.length;
    onProgress(isTriangular ? fraction * fraction : fraction);
    const testIndex = segmentOrder[orbit.startRank];
    const sourceCount = isTriangular ? orbit.endRank : segmentOrder.length;
    const row = { testIndex, sourceIndices: segmentOrder, sourceCount, startHalf, endHalf };
    terms.forEach(addTerm => addTerm(row));
    addHalf(2 * testIndex, startHalf, orbit);
    addHalf(2 * testIndex + 1, endHalf, orbit);
  });
}

import type { ComplexValue } from './complexVector';

/** Solves R·x = rightSide by back substitution. `columns[j][i]` is R_ij for i ≤ j. */
export function solveUpperTriangular(
  columns: ComplexValue[][],
  rightSide: ComplexValue[],
): ComplexValue[] {
  const solution = rightSide.map(({ re, im }) => ({ re, im }));
  for (let column = columns.length - 1; column >= 0; column--) {
    const elements = columns[column];
    const diagonal = elements[column];
    const remainder = solution[column];
    const square = diagonal.re * diagonal.re + diagonal.im * diagonal.im;
    const re = (remainder.re * diagonal.re + remainder.im * diagonal.im) / square;
    const im = (remainder.im * diagonal.re - remainder.re * diagonal.im) / square;
    solution[column] = { re, im };
    for (let row = 0; row < column; row++) {
      const element = elements[row];
      solution[row].re -= element.re * re - element.im * im;
      solution[row].im -= element.re * im + element.im * re;
    }
  }
  return solution;
}

import { scaleLinear } from 'd3-scale';

/** Evaluates a polynomial whose coefficients run from the highest power to the constant. */
export function evaluatePolynomial(coefficients: number[], x: number): number {
  return coefficients.reduce((sum, coefficient) => sum * x + coefficient, 0);
}

/** Interpolates linearly in a table, and holds the end values beyond it. */
export function interpolateTable(inputs: number[], outputs: number[], input: number): number {
  return scaleLinear(inputs, outputs).clamp(true)(input);
}

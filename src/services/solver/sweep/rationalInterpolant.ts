import {
  addScaledVector,
  type ComplexValue,
  type ComplexVector,
  copyComplexVector,
  createComplexVector,
  orthonormalizeVector,
} from '../numerics/complexVector';
import { solveUpperTriangular } from '../numerics/triangularSystem';

/** Beyond this many samples, the weights lose precision and a narrower band converges sooner. */
export const MAX_SAMPLE_COUNT = 32;
const MOMENT_COUNT = 4;
const MOMENT_WEIGHT_RATIO = 0.1;

/**
 * Minimal rational interpolation of a vector function (D. Pradovera, SIAM J. Numer. Anal. 58, 2020):
 *
 *   u(x) = Σ w_j·u_j / (x − x_j) ÷ Σ w_j / (x − x_j),   x from −1 to 1
 *
 * Any weights interpolate the samples. Those that minimise ‖Σ w_j·u_j‖, the numerator's leading
 * coefficient, put the poles at the resonances, even narrow ones that lie between samples. The next
 * coefficients, Σ w_j·x_jᵐ·u_j, are included with falling weight, so that the weights stay determined when
 * there are more samples than the vector has independent shapes.
 */
export class RationalInterpolant {
  private readonly positions: number[] = [];
  private readonly samples: ComplexVector[] = [];
  private weights: ComplexValue[] = [];
  private readonly sampleBasis: ComplexVector[] = [];
  /** The QR factorization of the least-squares problem. */
  private readonly momentBasis: ComplexVector[] = [];
  private readonly momentColumns: ComplexValue[][] = [];

  get sampleCount(): number {
    return this.samples.length;
  }

  addSample(position: number, sample: ComplexVector): void {
    const unitSample = copyComplexVector(sample);
    const coordinates = orthonormalizeVector(unitSample, this.sampleBasis);
    const moments = createComplexVector(MOMENT_COUNT * coordinates.length);
    coordinates.forEach(({ re, im }, index) => {
      for (let order = 0; order < MOMENT_COUNT; order++) {
        const factor = (MOMENT_WEIGHT_RATIO * position) ** order;
        moments.re[index * MOMENT_COUNT + order] = factor * re;
        moments.im[index * MOMENT_COUNT + order] = factor * im;
      }
    });
    const column = orthonormalizeVector(moments, this.momentBasis);

    // With the new sample's weight fixed at −1, the others are its least-squares coefficients.
    this.weights = solveUpperTriangular(this.momentColumns, column.slice(0, -1)).concat({
      re: -1,
      im: 0,
    });
    this.positions.push(position);
    this.samples.push(sample);
    this.sampleBasis.push(unitSample);
    this.momentBasis.push(moments);
    this.momentColumns.push(column);
  }

  /** Interpolates a linear function of u, given its value for each sample. `position` must be new. */
  evaluateScalar(
    position: number,
    values: ComplexValue[],
  ): ComplexValue & { denominatorMagnitude: number } {
    const { weights, positions } = this;
    let numeratorRe = 0;
    let numeratorIm = 0;
    let denominatorRe = 0;
    let denominatorIm = 0;
    for (let index = weights.length - 1; index >= 0; index--) {
      const weight = weights[index];
      const { re, im } = values[index];
      const offset = position - positions[index];
      const termRe = weight.re / offset;
      const termIm = weight.im / offset;
      numeratorRe += termRe * re - termIm * im;
      numeratorIm += termRe * im + termIm * re;
      denominatorRe += termRe;
      denominatorIm += termIm;
    }
    const square = denominatorRe * denominatorRe + denominatorIm * denominatorIm;
    return {
      re: (numeratorRe * denominatorRe + numeratorIm * denominatorIm) / square,
      im: (numeratorIm * denominatorRe - numeratorRe * denominatorIm) / square,
      denominatorMagnitude: Math.sqrt(square),
    };
  }

  /** `position` must not be that of a sample. */
  evaluate(position: number): ComplexVector {
    const denominator = { re: 0, im: 0 };
    this.weights.forEach(({ re, im }, index) => {
      denominator.re += re / (position - this.positions[index]);
      denominator.im += im / (position - this.positions[index]);
    });
    const square = denominator.re * denominator.re + denominator.im * denominator.im;
    const value = createComplexVector(this.samples[0].re.length);
    this.weights.forEach(({ re, im }, index) => {
      const divisor = square * (position - this.positions[index]);
      addScaledVector(value, this.samples[index], {
        re: (re * denominator.re + im * denominator.im) / divisor,
        im: (im * denominator.re - re * denominator.im) / divisor,
      });
    });
    return value;
  }
}

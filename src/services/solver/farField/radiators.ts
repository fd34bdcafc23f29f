import type { Vector3 } from '../../model/vector';
import { getAxisPoint, getSegmentIndex, type Segment } from '../mesh/mesh';
import type { ComplexVector } from '../numerics/complexVector';

/**
 * A straight run of halves, from startHalf to before endHalf, centred at (x, y, z). Toward the unit
 * vector r its radiation vector is t · exp(jk r·centre) · F(r·t), where t is its direction and
 *
 *   F(u) = Σ I_i·l_i·exp(jk·s_i·u) = Σ c_n·uⁿ,   c_n = Σ I_i·l_i·(jk·s_i)ⁿ / n!
 *
 * over halves with current I, effective length l and offset s from the centre. The series needs at most
 * eight terms, so a direction costs one sine and cosine per radiator instead of one per half.
 */
export interface Radiator extends Vector3 {
  directionX: number;
  directionY: number;
  directionZ: number;
  startHalf: number;
  endHalf: number;
  /** Its coefficients, as real and imaginary parts, are from startOffset to before endOffset. */
  startOffset: number;
  endOffset: number;
}

export interface RadiatorLayout {
  radiators: Radiator[];
  /** sⁿ/n! and sⁿ⁺¹/(n + 1)!: by radiator, then by even n, then by half. */
  offsetPowers: Float64Array;
  valueCount: number;
}

/** The limit on k·|s|, which lets one radiator hold a half-wave element. */
const MAX_PHASE_RAD = 1.75;
/**
 * The limit on the first omitted term for the outermost half, along the axis. The error in the field is
 * about 50 times less, because inner halves contribute less and a wire does not radiate along its axis.
 */
const SERIES_TOLERANCE = 2.2e-3;

/** An even count whose first omitted term is negligible even beside the first-order term. */
function countSeriesTerms(maxPhaseRad: number): number {
  let termCount = 2;
  let omittedTerm = (maxPhaseRad * maxPhaseRad) / 2;
  while (omittedTerm > SERIES_TOLERANCE * Math.min(1, maxPhaseRad)) {
    termCount += 2;
    omittedTerm *= (maxPhaseRad * maxPhaseRad) / (termCount * (termCount - 1));
  }
  return termCount;
}

function tabulateOffsetPowers(radiators: Radiator[], halfOffsetsM: Float64Array): Float64Array {
  const table: number[] = [];
  const powers = new Float64Array(halfOffsetsM.length).fill(1);
  radiators.forEach(({ startHalf, endHalf, startOffset, endOffset }) => {
    for (let order = 0; order < (endOffset - startOffset) / 2; order += 2) {
      for (let half = startHalf; half < endHalf; half++) {
        const oddPower = (powers[half] * halfOffsetsM[half]) / (order + 1);
        table.push(powers[half], oddPower);
        powers[half] = (oddPower * halfOffsetsM[half]) / (order + 2);
      }
    }
  });
  return new Float64Array(table);
}

/** Groups the halves into radiators that are valid at every wavenumber up to maxWavenumber. */
export function createRadiatorLayout(segments: Segment[], maxWavenumber: number): RadiatorLayout {
  const halfOffsetsM = new Float64Array(2 * segments.length);
  segments.forEach(({ startM, lengthM }, index) => {
    halfOffsetsM[2 * index] = startM + lengthM / 4;
    halfOffsetsM[2 * index + 1] = startM + (3 * lengthM) / 4;
  });

  const radiators: Radiator[] = [];
  let valueCount = 0;
  for (let startHalf = 0, endHalf = 0; startHalf < halfOffsetsM.length; startHalf = endHalf) {
    const first = segments[getSegmentIndex(startHalf)];
    const startM = halfOffsetsM[startHalf];
    while (
      segments[getSegmentIndex(endHalf)]?.wireIndex === first.wireIndex &&
      maxWavenumber * (halfOffsetsM[endHalf] - startM) <= 2 * MAX_PHASE_RAD
    ) {
      endHalf++;
    }
    const centerM = (startM + halfOffsetsM[endHalf - 1]) / 2;
    for (let half = startHalf; half < endHalf; half++) halfOffsetsM[half] -= centerM;
    const { x, y, z } = getAxisPoint(first, centerM - first.startM - first.lengthM / 2);
    const { directionX, directionY, directionZ } = first;
    const startOffset = valueCount;
    valueCount += 2 * countSeriesTerms(maxWavenumber * (centerM - startM));
    radiators.push({
      x,
      y,
      z,
      directionX,
      directionY,
      directionZ,
      startHalf,
      endHalf,
      startOffset,
      endOffset: valueCount,
    });
  }
  return { radiators, offsetPowers: tabulateOffsetPowers(radiators, halfOffsetsM), valueCount };
}

/** The coefficients c_n of every radiator in A·m, from the moment I·l of each half. */
export function computeSeriesCoefficients(
  { radiators, offsetPowers, valueCount }: RadiatorLayout,
  { re: momentRe, im: momentIm }: ComplexVector,
  wavenumber: number,
): Float64Array {
  const coefficients = new Float64Array(valueCount);
  for (let index = 0, powerIndex = 0; index < radiators.length; index++) {
    const { startHalf, endHalf, startOffset, endOffset } = radiators[index];
    // (jk)ⁿ, which is real for even n.
    let scale = 1;
    for (let offset = startOffset; offset < endOffset; offset += 4) {
      let evenRe = 0;
      let evenIm = 0;
      let oddRe = 0;
      let oddIm = 0;
      for (let half = startHalf; half < endHalf; half++, powerIndex += 2) {
        const re = momentRe[half];
        const im = momentIm[half];
        const evenPower = offsetPowers[powerIndex];
        const oddPower = offsetPowers[powerIndex + 1];
        evenRe += re * evenPower;
        evenIm += im * evenPower;
        oddRe += re * oddPower;
        oddIm += im * oddPower;
      }
      coefficients[offset] = scale * evenRe;
      coefficients[offset + 1] = scale * evenIm;
      coefficients[offset + 2] = -scale * wavenumber * oddIm;
      coefficients[offset + 3] = scale * wavenumber * oddRe;
      scale *= -wavenumber * wavenumber;
    }
  }
  return coefficients;
}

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
 * ten terms, so a direction costs one sine and cosine per radiator instead of one per half.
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
  /** s of each half. */
  halfOffsetsM: Float64Array;
  valueCount: number;
}

/** The limit on k·|s|, which lets one radiator hold a half-wave element. */
const MAX_PHASE_RAD = 1.75;
const SERIES_TOLERANCE = 1e-4;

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
  return { radiators, halfOffsetsM, valueCount };
}

/** The coefficients c_n of every radiator, in A·m. */
export function computeSeriesCoefficients(
  { radiators, halfOffsetsM, valueCount }: RadiatorLayout,
  { re: currentRe, im: currentIm }: ComplexVector,
  halfLengthsM: number[],
  wavenumber: number,
): Float64Array {
  const coefficients = new Float64Array(valueCount);
  for (let index = 0; index < radiators.length; index++) {
    const { startHalf, endHalf, startOffset, endOffset } = radiators[index];
    for (let half = startHalf; half < endHalf; half++) {
      const phaseRad = wavenumber * halfOffsetsM[half];
      const lengthM = halfLengthsM[half >> 1];
      let termRe = currentRe[half] * lengthM;
      let termIm = currentIm[half] * lengthM;
      for (let offset = startOffset, order = 1; offset < endOffset; order++) {
        coefficients[offset++] += termRe;
        coefficients[offset++] += termIm;
        const ratio = phaseRad / order;
        const nextRe = -termIm * ratio;
        termIm = termRe * ratio;
        termRe = nextRe;
      }
    }
  }
  return coefficients;
}

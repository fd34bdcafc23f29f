import type { Vector3 } from '../../model/vector';
import type { Segment } from '../mesh/mesh';
import type { ComplexValue, ComplexVector } from '../numerics/complexVector';
import {
  GAUSS_2_POINT,
  GAUSS_4_POINT,
  GAUSS_8_POINT,
  type QuadratureRule,
} from '../numerics/gaussLegendre';
import { getAxialPosition, isOnAxis } from './lineIntegrals';

/*
 * The potential integral with the quadrature of MININEC3 (Logan and Rockway, NOSC TD 938, 1986). Its
 * small quadrature errors are part of what MMANA shows, so they are kept.
 */

/** Up to this k·a, a radius of 10⁻⁴ λ, the self term has a closed form. */
const THIN_WIRE_RADIUS_RAD = 2e-4 * Math.PI;
/** That form needs a segment much longer than its radius. */
const MIN_THIN_WIRE_RADII = 4;
/** Keeps rounding error from deciding a comparison that a regular mesh makes exactly equal. */
const ROUNDING_TOLERANCE = 1e-7;
/** The arithmetic-geometric mean converges to rounding error in this many steps. */
const MEAN_ITERATION_COUNT = 8;

/** The mean of 1/R round a tube is the reciprocal of the arithmetic-geometric mean of the extreme R. */
function evaluateExactKernel(offsetM: number, radiusM: number): number {
  let geometricM = offsetM;
  let arithmeticM = Math.hypot(offsetM, 2 * radiusM);
  for (let iteration = 0; iteration < MEAN_ITERATION_COUNT; iteration++) {
    const productM2 = geometricM * arithmeticM;
    arithmeticM = (geometricM + arithmeticM) / 2;
    geometricM = Math.sqrt(productM2);
  }
  return 1 / arithmeticM;
}

/** The mean of exp(−jkR)/R over half of a segment, seen from an end of that half. */
function computeSelfKernel({ lengthM, radiusM }: Segment, wavenumber: number): ComplexValue {
  if (wavenumber * radiusM <= THIN_WIRE_RADIUS_RAD && lengthM > MIN_THIN_WIRE_RADII * radiusM) {
    return { re: (2 * Math.log(lengthM / radiusM)) / lengthM, im: -wavenumber };
  }
  // The kernel's singular part, −ln(z/8a) / πa, is integrated in closed form.
  const mean = { re: (1 - Math.log(lengthM / (16 * radiusM))) / (Math.PI * radiusM), im: 0 };
  const { nodes, weights } = GAUSS_8_POINT;
  nodes.forEach((node, index) => {
    const offsetM = (node * lengthM) / 2;
    const distanceM = Math.hypot(offsetM, radiusM);
    const regularPart =
      evaluateExactKernel(offsetM, radiusM) +
      Math.log(offsetM / (8 * radiusM)) / (Math.PI * radiusM);
    mean.re += weights[index] * (regularPart + (Math.cos(wavenumber * distanceM) - 1) / distanceM);
    mean.im -= (weights[index] * Math.sin(wavenumber * distanceM)) / distanceM;
  });
  return mean;
}

/** relativeDistance is the sum of the distances to both ends of the interval, in segment lengths. */
function selectRule(relativeDistance: number): QuadratureRule {
  if (relativeDistance > 10) return GAUSS_2_POINT;
  return relativeDistance > 6 ? GAUSS_4_POINT : GAUSS_8_POINT;
}

/**
 * Writes ψ = ∫ exp(−jkR)/R ds, seen from `point`, with R² = distance² + a². partCount is 1 for one
 * value per segment of `sources`, and 2 for one value per half.
 */
export function computePotentials(
  { re, im }: ComplexVector,
  point: Vector3,
  sources: Segment[],
  partCount: 1 | 2,
  wavenumber: number,
): void {
  const { sqrt, sin, cos } = Math;
  for (let sourceIndex = 0, index = 0; sourceIndex < sources.length; sourceIndex++) {
    const source = sources[sourceIndex];
    const { lengthM, radiusM } = source;
    const position = getAxialPosition(point, source);
    const { radialSquaredM2 } = position;
    const surfaceSquaredM2 = radialSquaredM2 + radiusM * radiusM;
    const spanM = lengthM / partCount;
    for (let part = 0; part < partCount; part++, index++) {
      const fromM = part * spanM - lengthM / 2 - position.axialM;
      const toM = fromM + spanM;
      const distanceSumM =
        sqrt(fromM * fromM + radialSquaredM2) + sqrt(toM * toM + radialSquaredM2);
      // MININEC3 omits the test for the axis, which ruins closely spaced parallel wires.
      if (fromM * toM < ROUNDING_TOLERANCE * spanM * spanM && isOnAxis(position, radiusM)) {
        const mean = computeSelfKernel(source, wavenumber);
        re[index] = mean.re * spanM;
        im[index] = mean.im * spanM;
        continue;
      }
      const { nodes, weights } = selectRule((distanceSumM / lengthM) * (1 - ROUNDING_TOLERANCE));
      let meanRe = 0;
      let meanIm = 0;
      for (let nodeIndex = nodes.length - 1; nodeIndex >= 0; nodeIndex--) {
        const offsetM = fromM + nodes[nodeIndex] * spanM;
        const distanceM = sqrt(offsetM * offsetM + surfaceSquaredM2);
        const magnitude = weights[nodeIndex] / distanceM;
        meanRe += magnitude * cos(wavenumber * distanceM);
        meanIm -= magnitude * sin(wavenumber * distanceM);
      }
      re[index] = meanRe * spanM;
      im[index] = meanIm * spanM;
    }
  }
}

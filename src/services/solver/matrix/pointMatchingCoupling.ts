import type { Vector3 } from '../../model/vector';
import { computeAlignment, getAxisPoint, type Segment } from '../mesh/mesh';
import { type ComplexVector, createComplexVector } from '../numerics/complexVector';
import { COUPLING_SCALE_OHM, type CouplingRow, type CouplingTerm } from './coupling';
import { integrateExactKernel } from './exactKernel';
import {
  getAxialPosition,
  integrateDistance,
  integrateInverseDistance,
  isOnAxis,
} from './lineIntegrals';

/** A half is near a point within this many of its own lengths. */
const NEAR_DISTANCE_LENGTHS = 8.2;

/** ∫ (1/R − k²R/2) ds over the half of `source` that starts at startM from its midpoint. */
function integrateStaticTerms(
  point: Vector3,
  source: Segment,
  startM: number,
  wavenumber: number,
): number {
  const { radiusM, lengthM } = source;
  const position = getAxialPosition(point, source);
  const radialM = Math.sqrt(position.radialSquaredM2 + radiusM * radiusM);
  const fromM = startM - position.axialM;
  const toM = fromM + lengthM / 2;
  const inverseFrom = integrateInverseDistance(fromM, radialM);
  const inverseTo = integrateInverseDistance(toM, radialM);
  const direct =
    integrateDistance(toM, radialM, inverseTo) - integrateDistance(fromM, radialM, inverseFrom);
  const inverse = isOnAxis(position, radiusM)
    ? integrateExactKernel(toM, radiusM, radiusM) - integrateExactKernel(fromM, radiusM, radiusM)
    : inverseTo - inverseFrom;
  return inverse - ((wavenumber * wavenumber) / 2) * direct;
}

/** Writes ψ = ∫ exp(−jkR)/R ds over each half of `sources`, as seen from `point`. */
function computePotentials(
  { re, im }: ComplexVector,
  point: Vector3,
  sources: Segment[],
  wavenumber: number,
): void {
  const { sqrt, sin, cos } = Math;
  const { x, y, z } = point;
  const curvature = (wavenumber * wavenumber) / 2;
  const sourceCount = sources.length;
  for (let index = 0, half = 0; index < sourceCount; index++) {
    const source = sources[index];
    const { directionX, directionY, directionZ, radiusM } = source;
    const halfLengthM = source.lengthM / 2;
    const fromMidpointX = x - source.x;
    const fromMidpointY = y - source.y;
    const fromMidpointZ = z - source.z;
    for (let side = -0.5; side < 1; side++, half++) {
      const offsetM = side * halfLengthM;
      const dx = fromMidpointX - offsetM * directionX;
      const dy = fromMidpointY - offsetM * directionY;
      const dz = fromMidpointZ - offsetM * directionZ;
      const distanceM = sqrt(dx * dx + dy * dy + dz * dz + radiusM * radiusM);
      const magnitude = halfLengthM / distanceM;
      let real = magnitude * cos(wavenumber * distanceM);
      if (distanceM < NEAR_DISTANCE_LENGTHS * halfLengthM) {
        const onePointTerms = magnitude - curvature * distanceM * halfLengthM;
        real +=
          integrateStaticTerms(point, source, offsetM - halfLengthM / 2, wavenumber) -
          onePointTerms;
      } else {
        // The leading error of the midpoint rule for the same two terms: l³/24 × their second derivative.
        const cosine = (dx * directionX + dy * directionY + dz * directionZ) / distanceM;
        const inverseTerm = (3 * cosine * cosine - 1) * magnitude * magnitude;
        const directTerm = (1 - cosine * cosine) * curvature * halfLengthM * halfLengthM;
        real += (magnitude * (inverseTerm - directTerm)) / 24;
      }
      re[half] = real;
      im[half] = -magnitude * sin(wavenumber * distanceM);
    }
  }
}

/** The potentials seen from the three points of a test segment. */
interface Potentials {
  start: ComplexVector;
  middle: ComplexVector;
  end: ComplexVector;
}

function addImpedances(
  { startHalf, endHalf }: CouplingRow,
  { start, middle, end }: Potentials,
  test: Segment,
  sources: Segment[],
  wavenumber: number,
  scaleOhm: number,
): void {
  for (let index = 0; index < sources.length; index++) {
    const source = sources[index];
    const vectorFactor =
      (scaleOhm * wavenumber * test.lengthM * computeAlignment(test, source)) / 2;
    const scalarFactor = scaleOhm / (wavenumber * source.lengthM);
    const half1 = 2 * index;
    const half2 = half1 + 1;
    const scalarRe = -scalarFactor * (middle.im[half1] + middle.im[half2]);
    const scalarIm = scalarFactor * (middle.re[half1] + middle.re[half2]);
    startHalf.re[half1] += -vectorFactor * start.im[half1] - scalarRe;
    startHalf.im[half1] += vectorFactor * start.re[half1] - scalarIm;
    startHalf.re[half2] += -vectorFactor * start.im[half2] + scalarRe;
    startHalf.im[half2] += vectorFactor * start.re[half2] + scalarIm;
    endHalf.re[half1] += -vectorFactor * end.im[half1] + scalarRe;
    endHalf.im[half1] += vectorFactor * end.re[half1] + scalarIm;
    endHalf.re[half2] += -vectorFactor * end.im[half2] - scalarRe;
    endHalf.im[half2] += vectorFactor * end.re[half2] - scalarIm;
  }
}

/**
 * MININEC3's one-point testing rule. Between half u of segment i and half v of segment j:
 *
 *   z = sign · (jη/4π) · (k·(Δ_i/2)·(t_i·t_j)·ψ_v(vertex of u) − s_u·s_v·ψ_j(midpoint of i) / (k·Δ_j))
 *
 * Δ is the length, t the direction, and s is −1 for a start half and +1 for an end half.
 * The matrix is not symmetric, so every row covers all of `sources`.
 */
export function createPointMatchingTerm(
  tests: Segment[],
  sources: Segment[],
  wavenumber: number,
  sign: number,
): CouplingTerm {
  const createPotentials = (): ComplexVector => createComplexVector(2 * sources.length);
  let potentials = {
    start: createPotentials(),
    middle: createPotentials(),
    end: createPotentials(),
  };
  let previousEndVertex = -1;
  return row => {
    const test = tests[row.testIndex];
    // Along a wire, a segment starts where the previous one ended.
    potentials = { start: potentials.end, middle: potentials.middle, end: potentials.start };
    if (test.startVertex !== previousEndVertex) {
      computePotentials(
        potentials.start,
        getAxisPoint(test, -test.lengthM / 2),
        sources,
        wavenumber,
      );
    }
    previousEndVertex = test.endVertex;
    computePotentials(potentials.middle, getAxisPoint(test, 0), sources, wavenumber);
    computePotentials(potentials.end, getAxisPoint(test, test.lengthM / 2), sources, wavenumber);
    addImpedances(row, potentials, test, sources, wavenumber, sign * COUPLING_SCALE_OHM);
  };
}

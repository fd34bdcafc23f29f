import type { Segment } from '../mesh/mesh';
import type { ComplexValue } from '../numerics/complexVector';
import {
  COUPLING_SCALE_OHM,
  computeHalfLengthsM,
  type CouplingRow,
  type CouplingTerm,
} from './coupling';
import { computeStaticMoments, type StaticMoments } from './staticMoments';

/**
 * Segments are near when their midpoints are within this many lengths of the longer one. It is not a
 * round number, so that no pair of a regular mesh lies on the boundary.
 */
const NEAR_DISTANCE_LENGTHS = 3.37;
/** Limits the cache to about 6 MB. */
const MAX_CACHED_PAIR_COUNT = 30_000;

/** The test segments and their sources, which are either the same segments or their images. */
export class SegmentPairs {
  private readonly momentsByPair = new Map<number, StaticMoments>();

  constructor(
    readonly tests: Segment[],
    readonly sources: Segment[],
  ) {}

  /** Cached, because a sweep needs the same moments at every frequency. */
  getStaticMoments(testIndex: number, sourceIndex: number): StaticMoments {
    const key = testIndex * this.sources.length + sourceIndex;
    let moments = this.momentsByPair.get(key);
    if (moments === undefined) {
      moments = computeStaticMoments(this.tests[testIndex], this.sources[sourceIndex]);
      if (this.momentsByPair.size < MAX_CACHED_PAIR_COUNT) this.momentsByPair.set(key, moments);
    }
    return moments;
  }
}

/**
 * The solver's innermost loop, written out for the four pairs of halves. In a suffix such as 12, the
 * first digit is the test half and the second the source half: 1 at the start and 2 at the end.
 */
function addGalerkinRow(
  { testIndex, sourceIndices, sourceCount, startHalf, endHalf }: CouplingRow,
  pairs: SegmentPairs,
  halfLengthsM: number[],
  wavenumber: number,
  { re: scaleRe, im: scaleIm }: ComplexValue,
): void {
  const { sqrt, sin, cos } = Math;
  const { sources } = pairs;
  const { x, y, z, directionX, directionY, directionZ, lengthM, radiusM } = pairs.tests[testIndex];
  const { re: startRe, im: startIm } = startHalf;
  const { re: endRe, im: endIm } = endHalf;
  const testQuarterM = lengthM / 4;
  const vectorScale = wavenumber * halfLengthsM[testIndex];
  const scalarScale = 1 / (4 * wavenumber);
  const curvature = (wavenumber * wavenumber) / 2;
  const nearFactor = NEAR_DISTANCE_LENGTHS * NEAR_DISTANCE_LENGTHS;

  for (let rank = 0; rank < sourceCount; rank++) {
    const sourceIndex = sourceIndices[rank];
    const source = sources[sourceIndex];
    const { directionX: sourceX, directionY: sourceY, directionZ: sourceZ } = source;
    const { lengthM: sourceLengthM, radiusM: sourceRadiusM } = source;
    const dx = x - source.x;
    const dy = y - source.y;
    const dz = z - source.z;
    const alignment = directionX * sourceX + directionY * sourceY + directionZ * sourceZ;

    // |d ± p ± q|², where p and q run from each segment's midpoint to the midpoint of its end half.
    const sourceQuarterM = sourceLengthM / 4;
    const midpointSquare = dx * dx + dy * dy + dz * dz;
    const base = midpointSquare + (radiusM * radiusM + sourceRadiusM * sourceRadiusM) / 2;
    const quarters = (testQuarterM * testQuarterM + sourceQuarterM * sourceQuarterM) * (1 + 1e-14);
    const cross = 2 * testQuarterM * sourceQuarterM * alignment;
    const alongTest = 2 * testQuarterM * (dx * directionX + dy * directionY + dz * directionZ);
    const alongSource = 2 * sourceQuarterM * (dx * sourceX + dy * sourceY + dz * sourceZ);
    const equalSides = base + (quarters - cross);
    const oppositeSides = base + (quarters + cross);
    const distance11 = sqrt(equalSides - alongTest + alongSource);
    const distance12 = sqrt(oppositeSides - alongTest - alongSource);
    const distance21 = sqrt(oppositeSides + alongTest + alongSource);
    const distance22 = sqrt(equalSides + alongTest - alongSource);

    let cosine11 = cos(wavenumber * distance11) / distance11;
    let cosine12 = cos(wavenumber * distance12) / distance12;
    let cosine21 = cos(wavenumber * distance21) / distance21;
    let cosine22 = cos(wavenumber * distance22) / distance22;
    const sine11 = sin(wavenumber * distance11) / distance11;
    const sine12 = sin(wavenumber * distance12) / distance12;
    const sine21 = sin(wavenumber * distance21) / distance21;
    const sine22 = sin(wavenumber * distance22) / distance22;

    const longerM = lengthM > sourceLengthM ? lengthM : sourceLengthM;
    if (midpointSquare < nearFactor * longerM * longerM) {
      const moments = pairs.getStaticMoments(testIndex, sourceIndex);
      cosine11 += moments[0] - 1 / distance11 - curvature * (moments[1] - distance11);
      cosine12 += moments[2] - 1 / distance12 - curvature * (moments[3] - distance12);
      cosine21 += moments[4] - 1 / distance21 - curvature * (moments[5] - distance21);
      cosine22 += moments[6] - 1 / distance22 - curvature * (moments[7] - distance22);
    }

    // j·g = (sin kR + j·cos kR) / R, so the sines are the real parts before scaling.
    const vectorFactor = vectorScale * halfLengthsM[sourceIndex] * alignment;
    const vectorRe = vectorFactor * scaleRe;
    const vectorIm = vectorFactor * scaleIm;
    const sineSum = scalarScale * (sine11 + sine12 + sine21 + sine22);
    const cosineSum = scalarScale * (cosine11 + cosine12 + cosine21 + cosine22);
    const scalarRe = scaleRe * sineSum - scaleIm * cosineSum;
    const scalarIm = scaleRe * cosineSum + scaleIm * sineSum;
    const half1 = 2 * sourceIndex;
    const half2 = half1 + 1;
    startRe[half1] += vectorRe * sine11 - vectorIm * cosine11 - scalarRe;
    startIm[half1] += vectorRe * cosine11 + vectorIm * sine11 - scalarIm;
    startRe[half2] += vectorRe * sine12 - vectorIm * cosine12 + scalarRe;
    startIm[half2] += vectorRe * cosine12 + vectorIm * sine12 + scalarIm;
    endRe[half1] += vectorRe * sine21 - vectorIm * cosine21 + scalarRe;
    endIm[half1] += vectorRe * cosine21 + vectorIm * sine21 + scalarIm;
    endRe[half2] += vectorRe * sine22 - vectorIm * cosine22 - scalarRe;
    endIm[half2] += vectorRe * cosine22 + vectorIm * sine22 - scalarIm;
  }
}

/**
 * Between half u of segment i and half v of segment j, with g = exp(−jkR)/R:
 *
 *   z = factor · (jη/4π) · (k·l_u·l_v·(t_i·t_j)·⟨g⟩_uv − s_u·s_v·⟨g⟩_ij / k)
 *
 * l is the effective length, t the direction, s is −1 for a start half and +1 for an end half, and ⟨g⟩
 * is the mean over both halves or both segments. ⟨g⟩_uv is g between the midpoints; for near segments,
 * the terms 1/R − k²R/2 of its series are replaced by their exact means.
 */
export function createGalerkinTerm(
  pairs: SegmentPairs,
  wavenumber: number,
  factor: ComplexValue,
): CouplingTerm {
  const halfLengthsM = computeHalfLengthsM(pairs.tests, 'galerkin', wavenumber);
  const scale = { re: factor.re * COUPLING_SCALE_OHM, im: factor.im * COUPLING_SCALE_OHM };
  return row => addGalerkinRow(row, pairs, halfLengthsM, wavenumber, scale);
}

import type Complex from 'complex.js';
import {
  COUPLING_SCALE_OHM,
  computeHalfLengthsM,
  type CouplingRow,
  type CouplingTerm,
} from '../matrix/coupling';
import { getAxialPosition } from '../matrix/lineIntegrals';
import { computeMeshBounds, getAxisPoint, type Segment } from '../mesh/mesh';
import type { ComplexValue } from '../numerics/complexVector';
import {
  clusterAtEnds,
  GAUSS_2_POINT,
  GAUSS_4_POINT,
  GAUSS_8_POINT,
} from '../numerics/gaussLegendre';
import type { ProgressCallback } from '../progress';
import { MAX_DISTANCE_RAD, SommerfeldTable, type TableExtent } from './sommerfeldTable';

/*
 * The remainder varies on the scale of the distance from the image. These limits on that distance, in
 * lengths of the longer segment, select one point per segment, one point per half, or quadrature.
 */
const SEGMENT_POINT_DISTANCE = 4.37;
const HALF_POINT_DISTANCE = 1.57;

/** No quadrature point is farther than this from the midpoint of its segment, in segment lengths. */
const MAX_NODE_OFFSET = 0.497;

const PEAKED_RULE = clusterAtEnds(GAUSS_4_POINT);

function computeTableExtent(segments: Segment[]): TableExtent {
  const { minimum, maximum } = computeMeshBounds(segments);
  const lowestPointsM = segments.map(
    ({ z, directionZ, lengthM }) => z - MAX_NODE_OFFSET * Math.abs(directionZ) * lengthM,
  );
  return {
    maxRangeM: Math.hypot(maximum.x - minimum.x, maximum.y - minimum.y),
    minHeightSumM: 2 * Math.min(...lowestPointsM),
    maxHeightSumM: 2 * maximum.z,
  };
}

/**
 * Adds the mean of t·G·t′ over two halves to `sum`. A side is −1 for the start half and +1 for the end
 * half. Along the source, the substitution s = ρ·sinh τ about the point nearest to the image of the test
 * point absorbs the 1/R peak, so the cost does not depend on how low the wires are.
 */
function addIntegratedCoupling(
  sum: ComplexValue,
  table: SommerfeldTable,
  test: Segment,
  testSide: number,
  source: Segment,
  sourceSide: number,
): void {
  const halfLengthM = source.lengthM / 2;
  const outerRule = test.z + source.z > test.lengthM / 2 ? GAUSS_2_POINT : PEAKED_RULE;
  for (let outerIndex = 0; outerIndex < outerRule.nodes.length; outerIndex++) {
    const { x, y, z } = getAxisPoint(
      test,
      (testSide * outerRule.nodes[outerIndex] * test.lengthM) / 2,
    );
    const { axialM, radialSquaredM2 } = getAxialPosition({ x, y, z: -z }, source);
    const radialM = Math.max(Math.sqrt(radialSquaredM2), z);
    const start = Math.asinh(-axialM / radialM);
    const span = Math.asinh((sourceSide * halfLengthM - axialM) / radialM) - start;
    const { nodes, weights } = Math.abs(span) < 1 ? GAUSS_2_POINT : GAUSS_8_POINT;
    const scale = (outerRule.weights[outerIndex] * Math.abs(span) * radialM) / halfLengthM;
    for (let index = 0; index < nodes.length; index++) {
      const parameter = start + nodes[index] * span;
      const point = getAxisPoint(source, axialM + radialM * Math.sinh(parameter));
      const weight = scale * weights[index] * Math.cosh(parameter);
      table.addCoupling(sum, weight, test, source, x - point.x, y - point.y, z + point.z);
    }
  }
}

function addMidpointCoupling(
  sum: ComplexValue,
  table: SommerfeldTable,
  test: Segment,
  testSide: number,
  source: Segment,
  sourceSide: number,
): void {
  const { x, y, z } = getAxisPoint(test, (testSide * test.lengthM) / 4);
  const point = getAxisPoint(source, (sourceSide * source.lengthM) / 4);
  table.addCoupling(sum, 1, test, source, x - point.x, y - point.y, z + point.z);
}

function addSommerfeldRow(
  { testIndex, sourceIndices, sourceCount, startHalf, endHalf }: CouplingRow,
  segments: Segment[],
  halfLengthsM: number[],
  table: SommerfeldTable,
  wavenumber: number,
  pollCancellation: () => void,
): void {
  const test = segments[testIndex];
  const testScale = COUPLING_SCALE_OHM * wavenumber * halfLengthsM[testIndex];
  const mean = { re: 0, im: 0 };
  for (let rank = 0; rank < sourceCount; rank++) {
    const sourceIndex = sourceIndices[rank];
    const source = segments[sourceIndex];
    const dx = test.x - source.x;
    const dy = test.y - source.y;
    const heightSumM = test.z + source.z;
    const relativeDistance =
      Math.sqrt(dx * dx + dy * dy + heightSumM * heightSumM) /
      Math.max(test.lengthM, source.lengthM);
    const isFar = relativeDistance > SEGMENT_POINT_DISTANCE;
    const addHalfCoupling =
      relativeDistance > HALF_POINT_DISTANCE ? addMidpointCoupling : addIntegratedCoupling;
    const scale = testScale * halfLengthsM[sourceIndex];
    mean.re = mean.im = 0;
    if (isFar) table.addCoupling(mean, 1, test, source, dx, dy, heightSumM);
    // At the hub of a radial system, one row has hundreds of these slow pairs.
    if (addHalfCoupling === addIntegratedCoupling) pollCancellation();
    for (let testSide = -1; testSide <= 1; testSide += 2) {
      const { re, im } = testSide < 0 ? startHalf : endHalf;
      for (let sourceSide = -1, half = 2 * sourceIndex; sourceSide <= 1; sourceSide += 2, half++) {
        if (!isFar) {
          mean.re = mean.im = 0;
          addHalfCoupling(mean, table, test, testSide, source, sourceSide);
        }
        re[half] -= scale * mean.im;
        im[half] += scale * mean.re;
      }
    }
  }
}

/**
 * The soil's effect beyond the scaled image: z = (jηk/4π) · l_u·l_v · ⟨t_u·G·t_v⟩, where G is the dyadic
 * of `integrateRemainder`. Every segment must be above the ground.
 */
export function createSommerfeldTerm(
  segments: Segment[],
  wavenumber: number,
  permittivity: Complex,
  onProgress: ProgressCallback,
): CouplingTerm {
  const extent = computeTableExtent(segments);
  if (wavenumber * extent.minHeightSumM >= MAX_DISTANCE_RAD) return () => {};
  const table = new SommerfeldTable(wavenumber, permittivity, extent, onProgress);
  const halfLengthsM = computeHalfLengthsM(segments, 'galerkin', wavenumber);
  return row =>
    addSommerfeldRow(row, segments, halfLengthsM, table, wavenumber, () => onProgress(1));
}

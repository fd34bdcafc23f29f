import { computeDotProduct, computeNorm, scaleVector, type Vector3 } from '../../model/vector';
import type { ComplexVector } from '../numerics/complexVector';
import { getVertexIndex, type Mesh, type Segment } from './mesh';

/** A reflection that maps the mesh onto itself: the index of each half's mirror image. */
export type Mirror = Int32Array;

/** Relative. It admits rounding error only, so a nearly symmetric model is solved in full. */
const TOLERANCE = 1e-9;

/** A direction along which distinct midpoints of a regular structure rarely coincide. */
const SORT_DIRECTION = { x: 0.5377, y: 0.6931, z: 0.4801 };

/** Segment indices in ascending order of their midpoints' projections on SORT_DIRECTION. */
interface SortedSegments {
  indices: number[];
  keysM: number[];
}

function sortSegments(segments: Segment[]): SortedSegments {
  const keysM = segments.map(segment => computeDotProduct(segment, SORT_DIRECTION));
  const indices = segments.map((_, index) => index).sort((a, b) => keysM[a] - keysM[b]);
  return { indices, keysM: indices.map(index => keysM[index]) };
}

/** The index of a segment whose midpoint is within toleranceM of `point`, or −1. */
function findSegmentAt(
  segments: Segment[],
  { indices, keysM }: SortedSegments,
  point: Vector3,
  toleranceM: number,
): number {
  const keyM = computeDotProduct(point, SORT_DIRECTION);
  let low = 0;
  let high = keysM.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keysM[middle] < keyM - toleranceM) low = middle + 1;
    else high = middle;
  }
  for (let rank = low; rank < keysM.length && keysM[rank] <= keyM + toleranceM; rank++) {
    const { x, y, z } = segments[indices[rank]];
    if (Math.hypot(x - point.x, y - point.y, z - point.z) <= toleranceM) return indices[rank];
  }
  return -1;
}

function getDirection(segment: Segment): Vector3 {
  return { x: segment.directionX, y: segment.directionY, z: segment.directionZ };
}

/** Reflects in the plane of the points p with p · normal = offset. */
function reflectVector(vector: Vector3, normal: Vector3, offset: number): Vector3 {
  const shift = 2 * (computeDotProduct(vector, normal) - offset);
  return {
    x: vector.x - shift * normal.x,
    y: vector.y - shift * normal.y,
    z: vector.z - shift * normal.z,
  };
}

/** A mirror plane contains the centroid, so the normal determines it. */
function matchGeometry(
  segments: Segment[],
  sorted: SortedSegments,
  normal: Vector3,
): Mirror | null {
  const offsetSumM = segments.reduce((sum, segment) => sum + computeDotProduct(segment, normal), 0);
  const mirror = new Int32Array(2 * segments.length);
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const midpoint = reflectVector(segment, normal, offsetSumM / segments.length);
    const imageIndex = findSegmentAt(segments, sorted, midpoint, TOLERANCE * segment.lengthM);
    if (imageIndex < 0) return null;
    const image = segments[imageIndex];
    const direction = reflectVector(getDirection(segment), normal, 0);
    const sign = Math.sign(computeDotProduct(direction, getDirection(image)));
    const mismatch = Math.hypot(
      direction.x - sign * image.directionX,
      direction.y - sign * image.directionY,
      direction.z - sign * image.directionZ,
      image.lengthM / segment.lengthM - 1,
      image.radiusM / segment.radiusM - 1,
    );
    if (mismatch > TOLERANCE) return null;
    mirror[2 * index] = 2 * imageIndex + (sign > 0 ? 0 : 1);
    mirror[2 * index + 1] = 2 * imageIndex + (sign > 0 ? 1 : 0);
  }
  return mirror;
}

/** Ends connect only where they are exactly equal, so symmetric geometry is not sufficient. */
function preservesConnections(mesh: Mesh, mirror: Mirror): boolean {
  return mesh.vertices.every(({ halves, isGrounded }) =>
    halves.every(half => {
      const imageVertex = getVertexIndex(mesh, mirror[half]);
      return (
        mirror[mirror[half]] === half &&
        imageVertex === getVertexIndex(mesh, mirror[halves[0]]) &&
        mesh.vertices[imageVertex].isGrounded === isGrounded
      );
    }),
  );
}

function preservesValues({ re, im }: ComplexVector, mirror: Mirror): boolean {
  return mirror.every(
    (image, half) =>
      Math.abs(re[image] - re[half]) <= TOLERANCE * Math.abs(re[half]) &&
      Math.abs(im[image] - im[half]) <= TOLERANCE * Math.abs(im[half]),
  );
}

/** The coordinate planes, and the planes across and along the wire of the first source. */
function listCandidateNormals({ segments, sourceHalves }: Mesh, hasGround: boolean): Vector3[] {
  const sourceDirection = getDirection(segments[sourceHalves[0] >> 1]);
  return [
    sourceDirection,
    { x: 1, y: 0, z: 0 },
    { x: 0, y: 1, z: 0 },
    { x: 0, y: 0, z: 1 },
    { x: -sourceDirection.y, y: sourceDirection.x, z: 0 },
  ]
    .filter(normal => computeNorm(normal) > 0 && (normal.z === 0 || !hasGround))
    .map(normal => scaleVector(normal, 1 / computeNorm(normal)));
}

/**
 * Finds up to three mutually perpendicular mirror planes of the mesh that also preserve each of
 * seriesImpedances, which hold one value per half. Sources need not be symmetric.
 */
export function findMirrors(
  mesh: Mesh,
  hasGround: boolean,
  seriesImpedances: ComplexVector[],
): Mirror[] {
  const sorted = sortSegments(mesh.segments);
  const normals: Vector3[] = [];
  const mirrors: Mirror[] = [];
  for (const normal of listCandidateNormals(mesh, hasGround)) {
    if (normals.some(other => Math.abs(computeDotProduct(normal, other)) > TOLERANCE)) continue;
    const mirror = matchGeometry(mesh.segments, sorted, normal);
    if (
      mirror?.some((image, half) => image !== half) &&
      preservesConnections(mesh, mirror) &&
      seriesImpedances.every(impedances => preservesValues(impedances, mirror))
    ) {
      normals.push(normal);
      mirrors.push(mirror);
    }
  }
  return mirrors;
}

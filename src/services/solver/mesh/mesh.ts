import { type Bounds, computeBounds } from '../../model/bounds';
import type { WireEndpoints } from '../../model/types';
import type { Vector3 } from '../../model/vector';
import { createEndpoints } from '../../model/wireGeometry';

/** x, y and z are the midpoint in m. Over a ground, z is the height above it. */
export interface Segment extends Vector3 {
  /** Unit vector from end 1 toward end 2 of the wire. */
  directionX: number;
  directionY: number;
  directionZ: number;
  lengthM: number;
  /** The radius in the potential integrals. Insulation makes it larger than the conductor's. */
  radiusM: number;
  conductorRadiusM: number;
  wireIndex: number;
  /** Distance of the segment's start from end 1 of the wire. */
  startM: number;
  startVertex: number;
  endVertex: number;
}

/** A point where segments end. */
export interface Vertex {
  halves: number[];
  isGrounded: boolean;
}

/**
 * Current is constant on each half of a segment, and positive along the segment's direction.
 * Segment i has half 2i at its start and half 2i + 1 at its end.
 */
export interface Mesh {
  /** Ordered by wire, then from end 1 to end 2. */
  segments: Segment[];
  vertices: Vertex[];
  /** The half that each source, and each enabled load, is in series with. */
  sourceHalves: number[];
  loadHalves: number[];
}

export function getSegmentIndex(half: number): number {
  return half >> 1;
}

/** +1 when positive current on the half flows away from its vertex, and −1 otherwise. */
export function getOutwardSign(half: number): number {
  return half % 2 === 0 ? 1 : -1;
}

export function getVertexIndex({ segments }: Mesh, half: number): number {
  const segment = segments[getSegmentIndex(half)];
  return half % 2 === 0 ? segment.startVertex : segment.endVertex;
}

/** The point on the axis at offsetM from the midpoint. */
export function getAxisPoint(segment: Segment, offsetM: number): Vector3 {
  return {
    x: segment.x + offsetM * segment.directionX,
    y: segment.y + offsetM * segment.directionY,
    z: segment.z + offsetM * segment.directionZ,
  };
}

export function getSegmentEndpoints(segment: Segment): WireEndpoints {
  const halfLengthM = segment.lengthM / 2;
  return createEndpoints(getAxisPoint(segment, -halfLengthM), getAxisPoint(segment, halfLengthM));
}

export function computeMeshBounds(segments: Segment[]): Bounds {
  return computeBounds(segments.map(getSegmentEndpoints));
}

/** The cosine of the angle between two segments. */
export function computeAlignment(first: Segment, second: Segment): number {
  return (
    first.directionX * second.directionX +
    first.directionY * second.directionY +
    first.directionZ * second.directionZ
  );
}

const NO_VERTEX = -1;

/** The reflection of each segment in the ground plane. It shares only grounded vertices. */
export function createImageSegments({ segments, vertices }: Mesh): Segment[] {
  const getImageVertex = (index: number): number =>
    vertices[index].isGrounded ? index : NO_VERTEX;
  return segments.map(segment => ({
    ...segment,
    z: -segment.z,
    directionZ: -segment.directionZ,
    startVertex: getImageVertex(segment.startVertex),
    endVertex: getImageVertex(segment.endVertex),
  }));
}

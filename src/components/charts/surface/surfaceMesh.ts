import { mean, range } from 'd3-array';
import {
  addVectors,
  computeCrossProduct,
  computeNorm,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../../services/model/vector';
import { sampleVertexRows, type MeshResolution } from './surfaceVertices';

/** Flat arrays, because they are copied to the UI runtime. A vector takes three values. */
export interface SurfaceMesh {
  vertices: Float32Array;
  /** Four vertex indices per quad. */
  corners: Uint16Array;
  /** Per quad: the outward unit normal, a vector toward its centre, and its mean radius. */
  normals: Float32Array;
  directions: Float32Array;
  radii: Float32Array;
}

function packVectors(vectors: Vector3[]): Float32Array {
  const values = new Float32Array(3 * vectors.length);
  vectors.forEach(({ x, y, z }, index) => {
    values[3 * index] = x;
    values[3 * index + 1] = y;
    values[3 * index + 2] = z;
  });
  return values;
}

/** gainsDbi is a grid of `Analysis.sphere`. The radius is 1 at referenceGainDbi. */
export function createSurfaceMesh(
  gainsDbi: number[],
  referenceGainDbi: number,
  resolution: MeshResolution,
): SurfaceMesh {
  const vertexRows = sampleVertexRows(gainsDbi, referenceGainDbi, resolution);
  const columnCount = vertexRows[0].length;
  const vertices = vertexRows.flat();
  const vertexRadii = vertices.map(computeNorm);
  const quads = range(vertices.length - columnCount).map(index => {
    const nextIndex = (index + 1) % columnCount === 0 ? index + 1 - columnCount : index + 1;
    return [index, index + columnCount, nextIndex + columnCount, nextIndex];
  });
  const normals = quads.map(quad => {
    const normal = computeCrossProduct(
      subtractVectors(vertices[quad[2]], vertices[quad[0]]),
      subtractVectors(vertices[quad[3]], vertices[quad[1]]),
    );
    return scaleVector(normal, 1 / (computeNorm(normal) || 1));
  });
  return {
    vertices: packVectors(vertices),
    corners: new Uint16Array(quads.flat()),
    normals: packVectors(normals),
    directions: packVectors(quads.map(quad => addVectors(vertices[quad[0]], vertices[quad[2]]))),
    radii: new Float32Array(quads.map(quad => mean(quad, index => vertexRadii[index]) ?? 0)),
  };
}

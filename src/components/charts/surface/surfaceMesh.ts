import { maxIndex, mean, range } from 'd3-array';
import {
  addVectors,
  computeCrossProduct,
  computeNorm,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../../services/model/vector';
import { SPHERE_COLUMN_COUNT, type Direction } from '../../../services/rf/patternSampling';
import { convertGainToRadius } from '../../../services/rf/patternScale';
import { SPHERE_STEP_DEG } from '../../../services/solver/resultTypes';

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

/** The number of grid steps between the mesh's vertices. */
interface MeshStride {
  row: number;
  column: number;
}

export const FINE_STRIDE: MeshStride = { row: 1, column: 1 };
export const COARSE_STRIDE: MeshStride = { row: 2, column: 3 };

export function getSurfacePoint(
  { azimuthDeg, elevationDeg }: Direction,
  relativeGainDb: number,
): Vector3 {
  const radius = convertGainToRadius(relativeGainDb);
  const azimuthRad = (azimuthDeg * Math.PI) / 180;
  const elevationRad = (elevationDeg * Math.PI) / 180;
  return {
    x: radius * Math.cos(elevationRad) * Math.cos(azimuthRad),
    y: radius * Math.cos(elevationRad) * Math.sin(azimuthRad),
    z: radius * Math.sin(elevationRad),
  };
}

/** Rows of vertices from the zenith down. They include the peak, so a narrow beam keeps its length. */
function sampleVertexRows(
  gainsDbi: number[],
  referenceGainDbi: number,
  stride: MeshStride,
): Vector3[][] {
  const lastRow = gainsDbi.length / SPHERE_COLUMN_COUNT - 1;
  const peakIndex = maxIndex(gainsDbi);
  const peakRow = Math.floor(peakIndex / SPHERE_COLUMN_COUNT);
  const columns = range(peakIndex % stride.column, SPHERE_COLUMN_COUNT, stride.column);
  const vertexRows = range(lastRow + 1)
    .filter(row => row === 0 || row === lastRow || (row - peakRow) % stride.row === 0)
    .map(row =>
      columns.map(column =>
        getSurfacePoint(
          { azimuthDeg: column * SPHERE_STEP_DEG, elevationDeg: 90 - row * SPHERE_STEP_DEG },
          gainsDbi[row * SPHERE_COLUMN_COUNT + column] - referenceGainDbi,
        ),
      ),
    );
  // A pattern over ground ends at the horizon; a row at the origin closes its underside.
  const isHemisphere = lastRow * SPHERE_STEP_DEG === 90;
  return isHemisphere ? [...vertexRows, columns.map(() => ({ x: 0, y: 0, z: 0 }))] : vertexRows;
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
  stride: MeshStride,
): SurfaceMesh {
  const vertexRows = sampleVertexRows(gainsDbi, referenceGainDbi, stride);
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

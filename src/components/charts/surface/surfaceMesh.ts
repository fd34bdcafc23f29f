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

/** The number of quads from the zenith to the nadir or the ground, and around the horizon. */
interface MeshResolution {
  rowCount: number;
  columnCount: number;
}

export const FINE_RESOLUTION: MeshResolution = { rowCount: 36, columnCount: 72 };
export const COARSE_RESOLUTION: MeshResolution = { rowCount: 18, columnCount: 24 };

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

/**
 * The gain in a grid column at a whole row, or midway between two rows. There it is a cubic in
 * power, kept above a quarter of the weaker neighbour because the cubic undershoots beside a null.
 */
function sampleColumnGain(gainsDbi: number[], row: number, column: number): number {
  const getGainDbi = (rowIndex: number): number =>
    gainsDbi[rowIndex * SPHERE_COLUMN_COUNT + column];
  if (Number.isInteger(row)) return getGainDbi(row);
  // Beyond the first or last row, the nearer neighbour stands in.
  const [farAbove, above, below, farBelow] = [-1.5, -0.5, 0.5, 1.5].map(
    offset => 10 ** ((getGainDbi(row + offset) ?? getGainDbi(row + Math.sign(offset) / 2)) / 10),
  );
  const power = (9 * (above + below) - farAbove - farBelow) / 16;
  return 10 * Math.log10(Math.max(power, Math.min(above, below) / 4));
}

/** Rows of vertices from the zenith down. They include the peak, so a narrow beam keeps its length. */
function sampleVertexRows(
  gainsDbi: number[],
  referenceGainDbi: number,
  resolution: MeshResolution,
): Vector3[][] {
  const lastRow = gainsDbi.length / SPHERE_COLUMN_COUNT - 1;
  const rowStride = lastRow / resolution.rowCount;
  const columnStride = SPHERE_COLUMN_COUNT / resolution.columnCount;
  const peakIndex = maxIndex(gainsDbi);
  const peakRow = Math.floor(peakIndex / SPHERE_COLUMN_COUNT);
  const rows = new Set([0, ...range(peakRow % rowStride, lastRow, rowStride), lastRow]);
  const columns = range(peakIndex % columnStride, SPHERE_COLUMN_COUNT, columnStride);
  const vertexRows = [...rows].map(row =>
    columns.map(column =>
      getSurfacePoint(
        { azimuthDeg: column * SPHERE_STEP_DEG, elevationDeg: 90 - row * SPHERE_STEP_DEG },
        Math.min(sampleColumnGain(gainsDbi, row, column) - referenceGainDbi, 0),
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

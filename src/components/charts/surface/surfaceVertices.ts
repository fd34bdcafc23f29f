import { ascending, maxIndex, range } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../../../services/model/scalars';
import type { Vector3 } from '../../../services/model/vector';
import { convertGainToRadius } from '../../../services/rf/patternScale';
import {
  createSphereGrid,
  getGridGain,
  SPHERE_COLUMN_COUNT,
  wrapColumn,
  type Direction,
  type SphereGrid,
} from '../../../services/rf/sphereGrid';
import { SPHERE_STEP_DEG } from '../../../services/solver/resultTypes';

export interface MeshResolution {
  /** The number of quads from the zenith to the nadir or the ground, and around the horizon. */
  rowCount: number;
  columnCount: number;
  /** In grid rows. It adds rows for the 1° grid of an antenna high above ground. */
  maxRowStride: number;
  /** A narrow beam has vertices at half steps for this many grid steps around its peak. */
  refinedStepCount: number;
}

export const FINE_RESOLUTION: MeshResolution = {
  rowCount: 36,
  columnCount: 72,
  maxRowStride: 1,
  refinedStepCount: 4,
};
export const COARSE_RESOLUTION: MeshResolution = {
  rowCount: 18,
  columnCount: 24,
  maxRowStride: Infinity,
  refinedStepCount: 0,
};

/** A beam is narrow when it has fallen by this much at the edge of the refined region. */
const NARROW_BEAM_DROP_DB = 4;

export function getSurfacePoint(
  { azimuthDeg, elevationDeg }: Direction,
  relativeGainDb: number,
): Vector3 {
  const radius = convertGainToRadius(relativeGainDb);
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  const elevationRad = elevationDeg * RADIANS_PER_DEGREE;
  return {
    x: radius * Math.cos(elevationRad) * Math.cos(azimuthRad),
    y: radius * Math.cos(elevationRad) * Math.sin(azimuthRad),
    z: radius * Math.sin(elevationRad),
  };
}

/** A cubic in power, limited to a quarter of the weaker neighbour where it undershoots a null. */
function interpolateMidpointGain(getGainDbi: (offset: number) => number): number {
  const [first, second, third, fourth] = [-1.5, -0.5, 0.5, 1.5].map(
    offset => 10 ** (getGainDbi(offset) / 10),
  );
  const power = (9 * (second + third) - first - fourth) / 16;
  return 10 * Math.log10(Math.max(power, Math.min(second, third) / 4));
}

/** `row` and `column` are multiples of a half. */
function sampleGridGain(grid: SphereGrid, row: number, column: number): number {
  if (!Number.isInteger(row))
    return interpolateMidpointGain(offset => sampleGridGain(grid, row + offset, column));
  if (!Number.isInteger(column))
    return interpolateMidpointGain(offset => sampleGridGain(grid, row, column + offset));
  return getGridGain(grid, row, column);
}

function getRowStride({ lastRow }: SphereGrid, { rowCount, maxRowStride }: MeshResolution): number {
  return Math.min(lastRow / rowCount, maxRowStride);
}

/** A vertex that replaces several rows takes their highest gain, so it cannot fall in a null. */
function sampleVertexGain(
  grid: SphereGrid,
  row: number,
  column: number,
  rowStride: number,
): number {
  if (rowStride < 3) return sampleGridGain(grid, row, column);
  const maxOffset = Math.floor(rowStride / 2);
  return Math.max(
    ...range(row - maxOffset, row + maxOffset + 1).map(nearRow =>
      getGridGain(grid, nearRow, column),
    ),
  );
}

/** Both include the peak, so that a narrow beam keeps its length in a coarse mesh. */
function selectGridLines(
  grid: SphereGrid,
  resolution: MeshResolution,
): Record<'rows' | 'columns', number[]> {
  const { gainsDbi, lastRow } = grid;
  const { columnCount, refinedStepCount } = resolution;
  const rowStride = getRowStride(grid, resolution);
  const columnStride = SPHERE_COLUMN_COUNT / columnCount;
  const peakIndex = maxIndex(gainsDbi);
  const peakRow = Math.floor(peakIndex / SPHERE_COLUMN_COUNT);
  const peakColumn = peakIndex % SPHERE_COLUMN_COUNT;
  const dropDb = gainsDbi[peakIndex] - sampleGridGain(grid, peakRow, peakColumn + refinedStepCount);
  const offsets =
    dropDb > NARROW_BEAM_DROP_DB ? range(0.5 - refinedStepCount, refinedStepCount) : [];

  const rows = new Set([
    0,
    ...range(peakRow % rowStride, lastRow, rowStride),
    ...offsets.map(offset => peakRow + offset).filter(row => row > 0 && row < lastRow),
    lastRow,
  ]);
  const columns = [
    ...range(peakColumn % columnStride, SPHERE_COLUMN_COUNT, columnStride),
    ...offsets.map(offset => wrapColumn(peakColumn + offset)),
  ];
  return { rows: [...rows].sort(ascending), columns: columns.sort(ascending) };
}

/** Rows of vertices from the zenith down, each in order of azimuth. */
export function sampleVertexRows(
  gainsDbi: number[],
  referenceGainDbi: number,
  resolution: MeshResolution,
): Vector3[][] {
  const grid = createSphereGrid(gainsDbi);
  const { rows, columns } = selectGridLines(grid, resolution);
  const rowStride = getRowStride(grid, resolution);
  const vertexRows = rows.map(row =>
    columns.map(column =>
      getSurfacePoint(
        { azimuthDeg: column * SPHERE_STEP_DEG, elevationDeg: 90 - row * grid.rowStepDeg },
        Math.min(sampleVertexGain(grid, row, column, rowStride) - referenceGainDbi, 0),
      ),
    ),
  );
  // A pattern over ground ends at the horizon; a row at the origin closes its underside.
  return grid.isHemisphere
    ? [...vertexRows, columns.map(() => ({ x: 0, y: 0, z: 0 }))]
    : vertexRows;
}

import { ascending, maxIndex, range } from 'd3-array';
import type { Vector3 } from '../../../services/model/vector';
import { SPHERE_COLUMN_COUNT, type Direction } from '../../../services/rf/patternSampling';
import { convertGainToRadius } from '../../../services/rf/patternScale';
import { SPHERE_STEP_DEG } from '../../../services/solver/resultTypes';

export interface MeshResolution {
  /** The number of quads from the zenith to the nadir or the ground, and around the horizon. */
  rowCount: number;
  columnCount: number;
  /** A narrow beam has vertices at half steps for this many grid steps around its peak. */
  refinedStepCount: number;
}

export const FINE_RESOLUTION: MeshResolution = {
  rowCount: 36,
  columnCount: 72,
  refinedStepCount: 4,
};
export const COARSE_RESOLUTION: MeshResolution = {
  rowCount: 18,
  columnCount: 24,
  refinedStepCount: 0,
};

/** A beam is narrow when it has fallen by this much at the edge of the refined region. */
const NARROW_BEAM_DROP_DB = 4;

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

/** A cubic in power, limited to a quarter of the weaker neighbour where it undershoots a null. */
function interpolateMidpointGain(getGainDbi: (offset: number) => number): number {
  const [first, second, third, fourth] = [-1.5, -0.5, 0.5, 1.5].map(
    offset => 10 ** (getGainDbi(offset) / 10),
  );
  const power = (9 * (second + third) - first - fourth) / 16;
  return 10 * Math.log10(Math.max(power, Math.min(second, third) / 4));
}

function getLastRow(gainsDbi: number[]): number {
  return gainsDbi.length / SPHERE_COLUMN_COUNT - 1;
}

function wrapColumn(column: number): number {
  return (column + SPHERE_COLUMN_COUNT) % SPHERE_COLUMN_COUNT;
}

/** `row` and `column` are multiples of a half. */
function sampleGridGain(gainsDbi: number[], row: number, column: number): number {
  if (!Number.isInteger(row))
    return interpolateMidpointGain(offset => sampleGridGain(gainsDbi, row + offset, column));
  if (!Number.isInteger(column))
    return interpolateMidpointGain(offset => sampleGridGain(gainsDbi, row, column + offset));
  const clampedRow = Math.min(Math.max(row, 0), getLastRow(gainsDbi));
  return gainsDbi[clampedRow * SPHERE_COLUMN_COUNT + wrapColumn(column)];
}

/** Both include the peak, so that a narrow beam keeps its length in a coarse mesh. */
function selectGridLines(
  gainsDbi: number[],
  { rowCount, columnCount, refinedStepCount }: MeshResolution,
): Record<'rows' | 'columns', number[]> {
  const lastRow = getLastRow(gainsDbi);
  const [rowStride, columnStride] = [lastRow / rowCount, SPHERE_COLUMN_COUNT / columnCount];
  const peakIndex = maxIndex(gainsDbi);
  const peakRow = Math.floor(peakIndex / SPHERE_COLUMN_COUNT);
  const peakColumn = peakIndex % SPHERE_COLUMN_COUNT;
  const dropDb =
    gainsDbi[peakIndex] - sampleGridGain(gainsDbi, peakRow, peakColumn + refinedStepCount);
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
  const { rows, columns } = selectGridLines(gainsDbi, resolution);
  const vertexRows = rows.map(row =>
    columns.map(column =>
      getSurfacePoint(
        { azimuthDeg: column * SPHERE_STEP_DEG, elevationDeg: 90 - row * SPHERE_STEP_DEG },
        Math.min(sampleGridGain(gainsDbi, row, column) - referenceGainDbi, 0),
      ),
    ),
  );
  // A pattern over ground ends at the horizon; a row at the origin closes its underside.
  const isHemisphere = getLastRow(gainsDbi) * SPHERE_STEP_DEG === 90;
  return isHemisphere ? [...vertexRows, columns.map(() => ({ x: 0, y: 0, z: 0 }))] : vertexRows;
}

import { RADIANS_PER_DEGREE } from '../../model/scalars';
import type { Vector3 } from '../../model/vector';
import type { ProgressCallback } from '../progress';
import type { FarField } from './farField';
import { type Lobe, normalizeAzimuthDeg } from './lobe';

/**
 * The far field is band-limited by the antenna's size. Between adjacent samples, the phase of the
 * outermost current changes by at most this, so every lobe has a sample within about 3 dB of its peak.
 */
const SAMPLE_PHASE_RAD = 1.3;
const MIN_ROW_COUNT = 10;
const MIN_COLUMN_COUNT = 12;
/** Bounds the time for antennas that are tens of wavelengths across in two dimensions. */
const MAX_SAMPLE_COUNT = 20_000;
const MAX_FLAT_EXTENT_RAD = 1e-9;

/** A polar grid about a coordinate axis. Both counts are even, so it holds opposite pairs. */
interface SurveyGrid {
  axis: keyof Vector3;
  rowCount: number;
  columnCount: number;
}

/** The polar axis is the antenna's longest, because the field varies least around that axis. */
function createSurveyGrid({ x, y, z }: Vector3): SurveyGrid {
  const longestRad = Math.max(x, y, z);
  const radiusRad = Math.hypot(x, y, z);
  const transverseRad = Math.sqrt(Math.max(radiusRad * radiusRad - longestRad * longestRad, 0));
  const rowCount = Math.max((Math.PI * (radiusRad + 1)) / SAMPLE_PHASE_RAD, MIN_ROW_COUNT);
  const columnCount = Math.max(
    (2 * Math.PI * (transverseRad + 1)) / SAMPLE_PHASE_RAD,
    MIN_COLUMN_COUNT,
  );
  const scale = Math.min(Math.sqrt(MAX_SAMPLE_COUNT / (rowCount * columnCount)), 1);
  return {
    axis: (['x', 'y', 'z'] as const)[[x, y, z].indexOf(longestRad)],
    rowCount: 2 * Math.ceil((scale * rowCount) / 2),
    columnCount: 4 * Math.ceil((scale * columnCount) / 4),
  };
}

/** Over a ground, a sample below the horizon stands for its mirror image above. */
function getSampleDirection(
  { axis, rowCount, columnCount }: SurveyGrid,
  hasGround: boolean,
  row: number,
  column: number,
): Omit<Lobe, 'eirpW'> {
  const polarRad = (Math.PI * (row + 0.5)) / rowCount;
  const turnRad = (2 * Math.PI * column) / columnCount;
  const axial = Math.cos(polarRad);
  const across = Math.sin(polarRad) * Math.cos(turnRad);
  const normal = Math.sin(polarRad) * Math.sin(turnRad);
  const z = axis === 'z' ? axial : normal;
  const azimuthRad =
    axis === 'x' ? Math.atan2(across, axial) : Math.atan2(axis === 'y' ? axial : normal, across);
  return {
    elevationDeg: Math.asin(hasGround ? Math.abs(z) : z) / RADIANS_PER_DEGREE,
    azimuthDeg: normalizeAzimuthDeg(azimuthRad / RADIANS_PER_DEGREE),
  };
}

function sampleGrid(
  farField: FarField,
  grid: SurveyGrid,
  onProgress: ProgressCallback,
): Float64Array {
  const { axis, rowCount, columnCount } = grid;
  const interference = farField.isElevated ? 'envelope' : 'actual';
  // The pattern of a flat horizontal antenna is also its own mirror image in the horizon.
  const isMirrored = farField.hasGround || farField.extentRad.z < MAX_FLAT_EXTENT_RAD;
  const samples = new Float64Array(rowCount * columnCount);

  function storeSample(row: number, column: number, eirpW: number): void {
    samples[row * columnCount + column] = eirpW;
    if (!isMirrored) return;
    if (axis === 'z') samples[(rowCount - 1 - row) * columnCount + column] = eirpW;
    else samples[row * columnCount + ((columnCount - column) % columnCount)] = eirpW;
  }

  const lastColumn = isMirrored ? columnCount / 2 : columnCount - 1;
  for (let row = 0; row < rowCount / 2; row++) {
    onProgress((2 * row) / rowCount);
    for (let column = 0; column <= lastColumn; column++) {
      const { elevationDeg, azimuthDeg } = getSampleDirection(
        grid,
        farField.hasGround,
        row,
        column,
      );
      const oppositeColumn = (column + columnCount / 2) % columnCount;
      farField.traceRays(elevationDeg, azimuthDeg);
      storeSample(row, column, farField.getRayEirpW(farField.forward, interference));
      storeSample(
        rowCount - 1 - row,
        oppositeColumn,
        farField.getRayEirpW(farField.opposite, interference),
      );
    }
  }
  return samples;
}

/**
 * Samples the whole pattern and returns its local maxima of at least minRatio times the largest. For an
 * elevated antenna they are maxima of the envelope of the ground's interference fringes.
 */
export function surveyLobes(
  farField: FarField,
  minRatio: number,
  onProgress: ProgressCallback,
): Lobe[] {
  const grid = createSurveyGrid(farField.extentRad);
  const { rowCount, columnCount } = grid;
  const samples = sampleGrid(farField, grid, onProgress);
  const minEirpW = minRatio * samples.reduce((largest, eirpW) => Math.max(largest, eirpW));
  const lobes: Lobe[] = [];
  for (let row = 0; row < rowCount; row++) {
    const rowStart = row * columnCount;
    for (let column = 0; column < columnCount; column++) {
      const eirpW = samples[rowStart + column];
      const isMaximum =
        eirpW >= minEirpW &&
        eirpW >= samples[rowStart + ((column + 1) % columnCount)] &&
        eirpW >= samples[rowStart + ((column + columnCount - 1) % columnCount)] &&
        (row === 0 || eirpW >= samples[rowStart - columnCount + column]) &&
        (row === rowCount - 1 || eirpW >= samples[rowStart + columnCount + column]);
      if (isMaximum)
        lobes.push({ ...getSampleDirection(grid, farField.hasGround, row, column), eirpW });
    }
  }
  return lobes;
}

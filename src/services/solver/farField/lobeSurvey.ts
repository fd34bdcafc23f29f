import type { ProgressCallback } from '../progress';
import { type FarField, RAD_PER_DEG } from './farField';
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

/** A polar grid about coordinate axis axisIndex. Both counts are even, so it holds opposite pairs. */
export interface SurveyGrid {
  axisIndex: number;
  rowCount: number;
  columnCount: number;
}

/** The polar axis is the antenna's longest, because the field varies least around that axis. */
export function createSurveyGrid({ x, y, z }: FarField['extentRad']): SurveyGrid {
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
    axisIndex: [x, y, z].indexOf(longestRad),
    rowCount: 2 * Math.ceil((scale * rowCount) / 2),
    columnCount: 4 * Math.ceil((scale * columnCount) / 4),
  };
}

/** Over a ground, a sample below the horizon stands for its mirror image above. */
function getSampleDirection(
  { axisIndex, rowCount, columnCount }: SurveyGrid,
  hasGround: boolean,
  row: number,
  column: number,
): Omit<Lobe, 'eirpW'> {
  const polarRad = (Math.PI * (row + 0.5)) / rowCount;
  const turnRad = (2 * Math.PI * column) / columnCount;
  const unit = [0, 0, 0];
  unit[axisIndex] = Math.cos(polarRad);
  unit[(axisIndex + 1) % 3] = Math.sin(polarRad) * Math.cos(turnRad);
  unit[(axisIndex + 2) % 3] = Math.sin(polarRad) * Math.sin(turnRad);
  return {
    elevationDeg: Math.asin(hasGround ? Math.abs(unit[2]) : unit[2]) / RAD_PER_DEG,
    azimuthDeg: normalizeAzimuthDeg(Math.atan2(unit[1], unit[0]) / RAD_PER_DEG),
  };
}

function sampleGrid(
  farField: FarField,
  grid: SurveyGrid,
  onProgress: ProgressCallback,
): Float64Array {
  const { rowCount, columnCount } = grid;
  const coherence = farField.isElevated ? 0 : 1;
  const samples = new Float64Array(rowCount * columnCount);
  for (let row = 0; row < rowCount / 2; row++) {
    for (let column = 0; column < columnCount; column++) {
      const index = row * columnCount + column;
      if (index % 16 === 0) onProgress((2 * index) / samples.length);
      const { elevationDeg, azimuthDeg } = getSampleDirection(
        grid,
        farField.hasGround,
        row,
        column,
      );
      const oppositeColumn = (column + columnCount / 2) % columnCount;
      farField.traceRays(elevationDeg, azimuthDeg);
      samples[index] = farField.getRayEirpW(farField.forward, coherence);
      samples[(rowCount - 1 - row) * columnCount + oppositeColumn] = farField.getRayEirpW(
        farField.opposite,
        coherence,
      );
    }
  }
  return samples;
}

/**
 * Samples the whole pattern and returns its local maxima of at least minRatio times the largest. For an
 * elevated antenna they are maxima of the envelope, without the ground's interference.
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

import { interpolateNumber } from 'd3-interpolate';
import { clampValue } from '../model/scalars';
import { SPHERE_STEP_DEG } from '../solver/resultTypes';
import { convertGainToRadius, convertRadiusToGain } from './patternScale';

export const SPHERE_COLUMN_COUNT = 360 / SPHERE_STEP_DEG;

export interface Direction {
  azimuthDeg: number;
  elevationDeg: number;
}

/** One polarization of `Analysis.sphere`, with the spacing of its rows. */
export interface SphereGrid {
  gainsDbi: number[];
  lastRow: number;
  rowStepDeg: number;
  /** Whether the last row is the horizon rather than the nadir. */
  isHemisphere: boolean;
}

export function createSphereGrid(gainsDbi: number[]): SphereGrid {
  const lastRow = gainsDbi.length / SPHERE_COLUMN_COUNT - 1;
  const isHemisphere = lastRow !== 180 / SPHERE_STEP_DEG;
  return { gainsDbi, lastRow, rowStepDeg: (isHemisphere ? 90 : 180) / lastRow, isHemisphere };
}

export function wrapColumn(column: number): number {
  return (column + SPHERE_COLUMN_COUNT) % SPHERE_COLUMN_COUNT;
}

/** `row` and `column` are integers. A row outside the grid reads the nearest one. */
export function getGridGain(
  { gainsDbi, lastRow }: SphereGrid,
  row: number,
  column: number,
): number {
  return gainsDbi[clampValue(row, 0, lastRow) * SPHERE_COLUMN_COUNT + wrapColumn(column)];
}

/** Bilinear in the plotted radius, because in decibels a null would dominate its neighbours. */
export function interpolateGridGain(grid: SphereGrid, direction: Direction): number {
  const row = (90 - direction.elevationDeg) / grid.rowStepDeg;
  const column = wrapColumn(direction.azimuthDeg / SPHERE_STEP_DEG);
  const [upperRadius, lowerRadius] = [Math.floor(row), Math.ceil(row)].map(rowIndex => {
    const [firstRadius, secondRadius] = [Math.floor(column), Math.ceil(column)].map(columnIndex =>
      convertGainToRadius(getGridGain(grid, rowIndex, columnIndex)),
    );
    return interpolateNumber(firstRadius, secondRadius)(column % 1);
  });
  return convertRadiusToGain(interpolateNumber(upperRadius, lowerRadius)(row % 1));
}

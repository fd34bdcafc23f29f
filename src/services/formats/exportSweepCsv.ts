import { csvFormatRows } from 'd3-dsv';
import type { OutputFile } from '../appServices';
import { roundToDigits } from '../model/scalars';
import type { SweepPoint } from '../solver/resultTypes';
import { createTextFile } from './outputFile';

/** ASCII, because spreadsheets guess the encoding of a CSV file. */
const COLUMN_NAMES = ['Frequency (MHz)', 'R (ohm)', 'X (ohm)', 'SWR', 'Gain (dBi)', 'F/B (dB)'];
const RESULT_DIGIT_COUNT = 6;

function formatPoint({ frequencyMHz, zR, zX, swr, gainDbi, fbDb }: SweepPoint): string[] {
  const results = [zR, zX, swr, gainDbi, fbDb].map(value =>
    value === null ? '' : String(roundToDigits(value, RESULT_DIGIT_COUNT)),
  );
  return [String(roundToDigits(frequencyMHz)), ...results];
}

/** The project's name is only in the file name, so no cell can be read as a formula. */
export function exportSweepCsv(projectName: string, points: SweepPoint[]): OutputFile {
  const text = csvFormatRows([COLUMN_NAMES, ...points.map(formatPoint)]);
  return createTextFile(projectName, 'csv', `${text}\n`, 'text/csv');
}

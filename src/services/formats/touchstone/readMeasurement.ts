import type { PickedFile } from '../../appServices';
import type { Measurement } from '../../model/types';
import { readFileBytes } from '../readFileBytes';
import { decodeText } from '../textEncoding';
import { parseTouchstone } from './parseTouchstone';

export type SweepMeasurement = Extract<Measurement, { type: 'sweep' }>;

export function parseMeasurement(bytes: Uint8Array, fileName: string): SweepMeasurement {
  return { type: 'sweep', fileName, points: parseTouchstone(decodeText(bytes).text) };
}

/** Reads a .s1p file. `getMeasurementErrorText` describes every rejection to the user. */
export async function readMeasurement(file: PickedFile): Promise<SweepMeasurement> {
  return parseMeasurement(await readFileBytes(file), file.fileName);
}

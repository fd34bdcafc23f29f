import type { PickedFile } from '../appServices';
import { importMaa, type MaaImport } from './maa/importMaa';
import { MaaError } from './maa/maaError';
import { readFileBytes } from './readFileBytes';
import { parseMeasurement, type SweepMeasurement } from './touchstone/readMeasurement';

export type ImportContent = ({ type: 'model' } & MaaImport) | SweepMeasurement | { type: 'backup' };

/**
 * Reads any file that the user picks for import or opens with the app. The content decides its
 * type as well as the name, because Android often supplies a name without an extension.
 */
export async function readImportFile(file: PickedFile): Promise<ImportContent> {
  const { fileName } = file;
  if (/^wirelobe.*\.json$/i.test(fileName)) return { type: 'backup' };
  const bytes = await readFileBytes(file);
  if (/\.s[12]p$/i.test(fileName)) return parseMeasurement(bytes, fileName);
  try {
    return { type: 'model', ...importMaa(bytes, fileName) };
  } catch (error) {
    if (error instanceof MaaError && error.fault.code === 'foreignFormat') {
      if (error.fault.format === 'touchstone') return parseMeasurement(bytes, fileName);
      if (error.fault.format === 'backup') return { type: 'backup' };
    }
    throw error;
  }
}

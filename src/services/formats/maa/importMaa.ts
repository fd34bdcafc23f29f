import type { ProjectDraft } from '../../model/types';
import { decodeText } from '../textEncoding';
import { createDraft, type MaaFile } from './createDraft';
import { getImportNotes } from './importNotes';
import { parseMaa } from './parseMaa';

export interface MaaImport {
  /** Pass it to `createDraft` to supply a frequency that the file lacks. */
  file: MaaFile;
  /** Has the file's frequency, which can be 0 or otherwise out of range. */
  draft: ProjectDraft;
  /** The user's text for everything that was changed or assumed. */
  notes: string[];
}

/** Throws MaaError. fallbackFrequencyMHz replaces a frequency of 0. */
export function importMaa(
  bytes: Uint8Array,
  fileName: string,
  fallbackFrequencyMHz = 0,
): MaaImport {
  const { text, encoding } = decodeText(bytes);
  const file = { ...parseMaa(text), fileName, encoding };
  const draft = createDraft(file, file.frequencyMHz || fallbackFrequencyMHz);
  return { file, draft, notes: getImportNotes(file) };
}

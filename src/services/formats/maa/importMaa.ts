import type { TextEncoding } from '../../model/maaSettings';
import type { ProjectDraft } from '../../model/types';
import { decodeText, getOutputEncoding } from '../textEncoding';
import { createDraft, type MaaFile } from './createDraft';
import { getImportNotes } from './importNotes';
import { MaaError } from './maaError';
import { getHeaders } from './maaHeaders';
import { parseMaa, type MaaDocument } from './parseMaa';

export interface MaaImport {
  file: MaaFile;
  /** Has the file's frequency, which can be 0 or otherwise out of range. */
  draft: ProjectDraft;
  /** The user's text for everything that was changed or assumed. */
  notes: string[];
}

function getExportEncoding(content: MaaDocument, encoding: TextEncoding): TextEncoding {
  const { title, comment, unknownLines } = content;
  const exportedText = [title, comment, ...unknownLines, getHeaders(encoding).wires].join('\n');
  return getOutputEncoding(exportedText, encoding);
}

/** Throws MaaError. fallbackFrequencyMHz replaces a frequency of 0. */
export function importMaa(
  bytes: Uint8Array,
  fileName: string,
  fallbackFrequencyMHz = 0,
): MaaImport {
  const { text, encoding } = decodeText(bytes);
  const content = parseMaa(text);
  const file = { ...content, fileName, encoding: getExportEncoding(content, encoding) };
  const draft = createDraft(file, file.frequencyMHz || fallbackFrequencyMHz);
  return { file, draft, notes: getImportNotes(file, draft.geometry) };
}

/**
 * The draft as if the file stated frequencyMHz. When the mesh at that frequency lacks a pulse that
 * the file names, the sources and loads stay where they are in `draft`.
 */
export function supplyFrequency({ file, draft }: MaaImport, frequencyMHz: number): ProjectDraft {
  if (frequencyMHz === draft.environment.frequencyMHz) return draft;
  try {
    return createDraft(file, frequencyMHz);
  } catch (error) {
    if (!(error instanceof MaaError)) throw error;
    return { ...draft, environment: { ...draft.environment, frequencyMHz } };
  }
}

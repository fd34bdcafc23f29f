import filenamify from 'filenamify/browser';
import type { OutputFile } from '../appServices';
import { encodeUtf8 } from './textEncoding';

/** For an extension that Android does not know: with text/plain it appends ".txt" to the name. */
export const GENERIC_MIME_TYPE = 'application/octet-stream';

const DEFAULT_BASE_NAME = 'Antenna';

/** A name that is valid on Android, iOS and Windows, and is not hidden by a leading dot. */
export function createFileName(baseName: string, extension: string): string {
  // Truncation is off because it needs Intl.Segmenter, which Hermes lacks.
  const safeName = filenamify(baseName, { replacement: '-', maxLength: Infinity });
  return `${safeName.replace(/^[-.\s]+/, '') || DEFAULT_BASE_NAME}.${extension}`;
}

/** A UTF-8 file, named after baseName. */
export function createTextFile(
  baseName: string,
  extension: string,
  text: string,
  mimeType = GENERIC_MIME_TYPE,
): OutputFile {
  return { fileName: createFileName(baseName, extension), mimeType, bytes: encodeUtf8(text) };
}

export interface ModelExport {
  file: OutputFile;
  /** The user's text for what the format cannot hold, shown before sharing. */
  notes: string[];
}

import type { PickedFile } from '../appServices';

export const MAX_FILE_SIZE_BYTES = 1024 * 1024;

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';
  constructor(sizeBytes: number, maxSizeBytes: number) {
    super(`The file is too large: sizeBytes=${sizeBytes}, maxSizeBytes=${maxSizeBytes}`);
  }
}

/** Rejects with FileTooLargeError, before reading, when the file exceeds maxSizeBytes. */
export async function readFileBytes(
  file: PickedFile,
  maxSizeBytes = MAX_FILE_SIZE_BYTES,
): Promise<Uint8Array> {
  if (file.sizeBytes > maxSizeBytes) throw new FileTooLargeError(file.sizeBytes, maxSizeBytes);
  return file.readBytes();
}

import { fromBase64 } from '@exodus/bytes/base64.js';
import { keepLocalCopy } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { PickedFile } from '../appServices';
import { convertUriToPath, findFileName } from './fileUris';

const DEFAULT_FILE_NAME = 'Untitled';

/** Android's document providers may omit `name` and `size`, and "Open with" has neither. */
interface DocumentReference {
  uri: string;
  name: string | null;
  size: number | null;
}

/**
 * Copies the document into a new cache directory and returns the path of the copy. blob-util cannot
 * read a content URI itself: it maps some providers to paths that the app may not open.
 */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the document: uri=${uri}, copyError=${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function readAndDeleteCopy(copyPath: string): Promise<Uint8Array> {
  const { readFile, unlink } = ReactNativeBlobUtil.fs;
  try {
    // The 'utf8' encoding would corrupt windows-1251 and Shift_JIS text.
    return fromBase64(await readFile(copyPath, 'base64'));
  } finally {
    // The operating system purges the cache directory, so a failed deletion is not an error.
    await unlink(copyPath.slice(0, copyPath.lastIndexOf('/'))).catch(() => {});
  }
}

/** iOS moves a document into the cache instead of copying it, so it is read at most once. */
function createPickedFile(
  fileName: string,
  sizeBytes: number,
  getCopyPath: () => Promise<string>,
): PickedFile {
  let bytes: Promise<Uint8Array> | undefined;
  return {
    fileName,
    sizeBytes,
    readBytes: () => (bytes ??= getCopyPath().then(readAndDeleteCopy)),
  };
}

/** Never rejects: a document that cannot be opened reports the failure from `readBytes`. */
export async function openDocument({ uri, name, size }: DocumentReference): Promise<PickedFile> {
  const fileName = name ?? findFileName(uri) ?? DEFAULT_FILE_NAME;
  if (typeof size === 'number') return createPickedFile(fileName, size, () => copyToCache(uri));
  try {
    const copyPath = await copyToCache(uri);
    const { size: sizeBytes } = await ReactNativeBlobUtil.fs.stat(copyPath);
    return createPickedFile(fileName, sizeBytes, () => Promise.resolve(copyPath));
  } catch (error) {
    return createPickedFile(fileName, 0, () => Promise.reject(error));
  }
}

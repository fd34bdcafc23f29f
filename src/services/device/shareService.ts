import { toBase64 } from '@exodus/bytes/base64.js';
import { saveDocuments } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { OutputFile, ShareOutcome } from '../appServices';
import { convertPathToUri } from './fileUris';
import { isDismissalError } from './pickerErrors';

/**
 * Returns the URI of the written file. Only the cache directory is shared with other apps on
 * Android. The file stays there, because the receiving app reads it after the share sheet closes.
 */
async function writeToCache({ fileName, bytes }: OutputFile): Promise<string> {
  const { dirs, writeFile } = ReactNativeBlobUtil.fs;
  const path = `${dirs.CacheDir}/exports/${fileName}`;
  await writeFile(path, toBase64(bytes), 'base64');
  return convertPathToUri(path);
}

export async function shareFile(file: OutputFile): Promise<ShareOutcome> {
  const url = await writeToCache(file);
  const { success } = await Share.open({ url, type: file.mimeType, failOnCancel: false });
  return success ? 'completed' : 'dismissed';
}

export async function saveFile(file: OutputFile): Promise<ShareOutcome> {
  try {
    const [{ uri, error }] = await saveDocuments({
      sourceUris: [await writeToCache(file)],
      fileName: file.fileName,
      // Android appends the extension of any more specific type, as in "yagi.maa.txt".
      mimeType: 'application/octet-stream',
      copy: true,
    });
    if (error) throw new Error(`Could not save the document: uri=${uri}, error=${error}`);
    return 'completed';
  } catch (error) {
    if (isDismissalError(error)) return 'dismissed';
    throw error;
  }
}

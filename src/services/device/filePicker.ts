import { isKnownType, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { PickedFile, PickedFileType } from '../appServices';
import { openDocument } from './openDocument';
import { isDismissalError } from './pickerErrors';

const FILE_EXTENSIONS: Record<PickedFileType, string> = {
  maa: 'maa',
  touchstone: 's1p',
  backup: 'json',
};

function getSelectableTypes(fileType: PickedFileType): string[] {
  // Android filters by MIME type only, and .maa and .s1p have none.
  if (Platform.OS === 'android') return [types.allFiles];
  // Another installed app may own the extension under an identifier other than that in Info.plist.
  const { UTType } = isKnownType({ kind: 'extension', value: FILE_EXTENSIONS[fileType] });
  return [UTType ?? types.allFiles, types.plainText];
}

export async function pickFile(fileType: PickedFileType): Promise<PickedFile | null> {
  try {
    const [pickedDocument] = await pick({ type: getSelectableTypes(fileType) });
    return await openDocument(pickedDocument);
  } catch (error) {
    if (isDismissalError(error)) return null;
    throw error;
  }
}

import {
  cacheFiles,
  createNativeError,
  documents,
  nativeBlobUtil,
  nativePicker,
} from '../../../test/fakes/nativeFileModules';
import { types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { pickFile } from './filePicker';

const DOCUMENT_URI = 'file:///tmp/Inbox/20%20m%20Yagi.maa';
/** "Яги" in windows-1251, which is not valid UTF-8. */
const DOCUMENT_BYTES = Uint8Array.of(0xdf, 0xe3, 0xe8);

function pickDocument(metadata = {}, fileType = 'maa') {
  documents.set(DOCUMENT_URI, DOCUMENT_BYTES);
  nativePicker.pick.mockResolvedValueOnce([
    { uri: DOCUMENT_URI, name: 'Yagi.maa', size: 3, nativeType: null, ...metadata },
  ]);
  return pickFile(fileType);
}

function getRequestedTypes() {
  return nativePicker.pick.mock.lastCall[0].type;
}

describe('a picked file', () => {
  test('has the name and size that the picker reports', async () => {
    expect(await pickDocument()).toMatchObject({ fileName: 'Yagi.maa', sizeBytes: 3 });
  });

  test('is read byte for byte', async () => {
    const file = await pickDocument();
    expect(await file.readBytes()).toEqual(DOCUMENT_BYTES);
  });

  test('can be read twice', async () => {
    const file = await pickDocument();
    await file.readBytes();
    expect(await file.readBytes()).toEqual(DOCUMENT_BYTES);
  });

  test('is not copied until it is read, so that an oversized file is refused at once', async () => {
    await pickDocument({ size: 4e9 });
    expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('leaves no copy after it is read', async () => {
    await (await pickDocument()).readBytes();
    expect(cacheFiles.size).toBe(0);
  });

  test('takes its name from the URI when the reported name is null', async () => {
    expect((await pickDocument({ name: null })).fileName).toBe('20 m Yagi.maa');
  });

  test('is measured without being read when the reported size is null', async () => {
    expect((await pickDocument({ size: null })).sizeBytes).toBe(3);
    expect(nativeBlobUtil.readFile).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('%s resolves to null', async code => {
    nativePicker.pick.mockRejectedValueOnce(createNativeError(code));
    expect(await pickFile('maa')).toBeNull();
  });

  test('any other picker error rejects', async () => {
    nativePicker.pick.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));
    await expect(pickFile('maa')).rejects.toThrow('NULL_PRESENTER');
  });

  test.each([3, null])('a failed copy rejects the read when size is %s', async size => {
    const file = await pickDocument({ uri: 'content://revoked/1', size });
    await expect(file.readBytes()).rejects.toThrow('copyError=Access denied');
  });

  test('a failed size measurement rejects the read', async () => {
    nativeBlobUtil.stat.mockImplementationOnce((_path, callback) => callback('failed to stat'));
    const file = await pickDocument({ size: null });
    await expect(file.readBytes()).rejects.toThrow('failed to stat');
  });

  test('a failed read rejects and leaves no copy', async () => {
    nativeBlobUtil.readFile.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));
    const file = await pickDocument();
    await expect(file.readBytes()).rejects.toThrow('EUNSPECIFIED');
    expect(cacheFiles.size).toBe(0);
  });

  test('a failed deletion of the copy does not fail the read', async () => {
    nativeBlobUtil.unlink.mockImplementationOnce((_path, callback) => callback('failed to unlink'));
    const file = await pickDocument();
    expect(await file.readBytes()).toEqual(DOCUMENT_BYTES);
  });
});

describe('selectable types', () => {
  test.each([
    ['maa', 'com.example.maa'],
    ['touchstone', 'com.example.s1p'],
    ['backup', 'com.example.json'],
  ])('iOS offers plain text and the type registered for %s', async (fileType, expectedType) => {
    await pickDocument({}, fileType);
    expect(getRequestedTypes()).toEqual([expectedType, 'public.plain-text']);
  });

  test('iOS offers all files when no type is registered for the extension', async () => {
    nativePicker.isKnownType.mockReturnValueOnce({ UTType: null });
    await pickDocument();
    expect(getRequestedTypes()).toContain('public.item');
  });

  test('Android offers all files', async () => {
    const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    await pickDocument();
    platformProperty.restore();
    expect(getRequestedTypes()).toEqual([types.allFiles]);
  });
});

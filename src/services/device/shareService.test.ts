import {
  createNativeError,
  nativeBlobUtil,
  nativePicker,
  nativeShare,
  readCacheUri,
} from '../../../test/fakes/nativeFileModules';
import { saveFile, shareFile } from './shareService';

const FILE = {
  fileName: 'Я #1 100%.maa',
  mimeType: 'text/plain',
  bytes: Uint8Array.of(0xdf, 0x0d, 0x0a),
};
const ENCODED_URI = 'file:///data/App%20Caches/exports/%D0%AF%20%231%20100%25.maa';

describe('shareFile', () => {
  test('passes one percent-encoded URI that ends in the file name', async () => {
    await shareFile(FILE);
    expect(nativeShare.open.mock.lastCall[0].urls).toEqual([ENCODED_URI]);
  });

  test('leaves the exact bytes for the receiving app to read', async () => {
    await shareFile(FILE);
    expect(readCacheUri(ENCODED_URI)).toEqual(FILE.bytes);
  });

  test('resolves to completed when an app is chosen', async () => {
    expect(await shareFile(FILE)).toBe('completed');
  });

  test('resolves to dismissed when the sheet is closed', async () => {
    nativeShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
    expect(await shareFile(FILE)).toBe('dismissed');
  });

  test('rejects when the sheet fails', async () => {
    nativeShare.open.mockRejectedValueOnce(createNativeError('not_available'));
    await expect(shareFile(FILE)).rejects.toThrow('not_available');
  });

  test('opens no sheet when the file cannot be written', async () => {
    nativeBlobUtil.writeFile.mockRejectedValueOnce(createNativeError('ENOSPC'));
    await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(nativeShare.open).not.toHaveBeenCalled();
  });
});

describe('saveFile', () => {
  test('passes a percent-encoded URI and the plain file name', async () => {
    await saveFile(FILE);
    expect(nativePicker.writeDocuments.mock.lastCall[0]).toMatchObject({
      sourceUris: [ENCODED_URI],
      fileName: FILE.fileName,
    });
  });

  test('requests the MIME type for which Android appends no extension', async () => {
    await saveFile(FILE);
    expect(nativePicker.writeDocuments.mock.lastCall[0].mimeType).toBe('application/octet-stream');
  });

  test('resolves to completed when the document is written', async () => {
    expect(await saveFile(FILE)).toBe('completed');
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves to dismissed on %s',
    async code => {
      nativePicker.writeDocuments.mockRejectedValueOnce(createNativeError(code));
      expect(await saveFile(FILE)).toBe('dismissed');
    },
  );

  test('rejects when the dialog fails', async () => {
    nativePicker.writeDocuments.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));
    await expect(saveFile(FILE)).rejects.toThrow('NULL_PRESENTER');
  });

  test('rejects when the dialog resolves with an error field', async () => {
    nativePicker.writeDocuments.mockResolvedValueOnce([
      { uri: 'content://drive/1', name: null, error: 'No output stream' },
    ]);
    await expect(saveFile(FILE)).rejects.toThrow('No output stream');
  });

  test('opens no dialog when the file cannot be written', async () => {
    nativeBlobUtil.writeFile.mockRejectedValueOnce(createNativeError('ENOSPC'));
    await expect(saveFile(FILE)).rejects.toThrow('ENOSPC');
    expect(nativePicker.writeDocuments).not.toHaveBeenCalled();
  });
});

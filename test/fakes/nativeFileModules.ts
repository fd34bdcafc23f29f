import { fileURLToPath, pathToFileURL } from 'node:url';
import { NativeModules } from 'react-native';

// Stand-ins for the native halves of the picker, blob-util and share packages, written from their
// Kotlin, Java and Swift sources. Their JavaScript halves run unchanged. Import this file first.

/** The space makes a missing percent-encoding or decoding step fail. */
const CACHE_DIRECTORY = '/data/App Caches';

/** File contents by plain path. */
export const cacheFiles = new Map();
/** Contents of other apps' documents by URI. */
export const documents = new Map();

function getCacheFile(path) {
  if (!cacheFiles.has(path)) throw new Error(`No such file: path=${path}`);
  return cacheFiles.get(path);
}

export function readCacheUri(uri) {
  return getCacheFile(fileURLToPath(uri));
}

export function createNativeError(code) {
  return Object.assign(new Error(`Native module error: code=${code}`), { code });
}

function copyDocument({ uri, fileName }) {
  if (!documents.has(uri)) return { status: 'error', sourceUri: uri, copyError: 'Access denied' };
  const path = `${CACHE_DIRECTORY}/copy-${cacheFiles.size}/${fileName}`;
  cacheFiles.set(path, documents.get(uri));
  // iOS, where documents have file URIs, moves the source.
  if (uri.startsWith('file:')) documents.delete(uri);
  return { status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href };
}

export const nativePicker = {
  pick: jest.fn(),
  isKnownType: jest.fn((_kind, extension) => ({ UTType: `com.example.${extension}` })),
  keepLocalCopy: jest.fn(async ({ files }) => files.map(copyDocument)),
  writeDocuments: jest.fn(async () => [{ uri: 'file:///saved', name: null, error: null }]),
};

export const nativeShare = {
  getConstants: () => ({}),
  open: jest.fn(async () => ({ success: true, message: '' })),
};

export const nativeBlobUtil = {
  getConstants: () => ({ CacheDir: CACHE_DIRECTORY }),
  // blob-util logs warnings at import unless these four exist.
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  readFile: jest.fn(async (path, encoding) => Buffer.from(getCacheFile(path)).toString(encoding)),
  writeFile: jest.fn(async (path, encoding, text) => {
    cacheFiles.set(path, Uint8Array.from(Buffer.from(text, encoding)));
  }),
  stat: jest.fn((path, callback) => callback(null, { size: `${getCacheFile(path).length}` })),
  unlink: jest.fn((directory, callback) => {
    for (const path of cacheFiles.keys()) {
      if (path.startsWith(`${directory}/`)) cacheFiles.delete(path);
    }
    callback(null);
  }),
};

NativeModules.RNDocumentPicker = nativePicker;
NativeModules.RNShare = nativeShare;
NativeModules.ReactNativeBlobUtil = nativeBlobUtil;

afterEach(() => {
  cacheFiles.clear();
  documents.clear();
  jest.clearAllMocks();
});

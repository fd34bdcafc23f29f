import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../src/services/appServices';

/** AsyncStorage's browser build, which uses IndexedDB and so has no 5 MB quota. */
export function createBrowserStorage(): KeyValueStorage {
  return createAsyncStorage('wirelobe-preview');
}

import { range } from 'd3-array';
import type { KeyValueStorage } from '../appServices';
import { encodeUtf8 } from '../formats/textEncoding';

/** Android's SQLite driver writes a row above its 2 MB CursorWindow, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
/** A UTF-16 code unit takes at most 3 bytes. */
const CHUNK_LENGTH = 600_000;
const HEADER_PATTERN = /^chunks:(\d{1,3})$/;

function getChunkKeyPrefix(key: string): string {
  return `chunk:${key}:`;
}

function splitEntry([key, value]: [string, string]): [string, string][] {
  if (value.length <= CHUNK_LENGTH || encodeUtf8(value).length <= MAX_VALUE_BYTES) {
    return [[key, value]];
  }
  // A chunk is a JSON string, which escapes the halves of a surrogate pair that the cut separates.
  const chunkEntries = range(0, value.length, CHUNK_LENGTH).map(
    (offset, chunkIndex): [string, string] => [
      getChunkKeyPrefix(key) + chunkIndex,
      JSON.stringify(value.slice(offset, offset + CHUNK_LENGTH)),
    ],
  );
  return [[key, `chunks:${chunkEntries.length}`], ...chunkEntries];
}

/** Stores a value above MAX_VALUE_BYTES under several keys, and every other value unchanged. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      const header = value?.match(HEADER_PATTERN);
      if (!header) return value;
      const chunkKeys = range(Number(header[1])).map(index => getChunkKeyPrefix(key) + index);
      const chunks = await Promise.all(chunkKeys.map(chunkKey => storage.getItem(chunkKey)));
      return chunks
        .map((chunk, chunkIndex) => {
          if (chunk === null) throw new Error(`A chunk is missing: key=${chunkKeys[chunkIndex]}`);
          return JSON.parse(chunk);
        })
        .join('');
    },

    getAllKeys: () => storage.getAllKeys(),

    setMany: entries =>
      storage.setMany(Object.fromEntries(Object.entries(entries).flatMap(splitEntry))),

    async removeMany(keys) {
      const chunkKeys = (await storage.getAllKeys()).filter(storedKey =>
        keys.some(key => storedKey.startsWith(getChunkKeyPrefix(key))),
      );
      await storage.removeMany([...keys, ...chunkKeys]);
    },
  };
}

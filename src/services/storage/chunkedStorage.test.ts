import { MemoryStorage } from '../../../test/fakes/memoryStorage';
import { createChunkedStorage } from './chunkedStorage';

// The odd prefix puts a surrogate pair across each cut.
const LARGE_VALUE = `a${'📡'.repeat(700_000)}`;

async function storeValue(value) {
  const memoryStorage = Object.assign(new MemoryStorage(), { maxValueBytes: 2_000_000 });
  const storage = createChunkedStorage(memoryStorage);
  await storage.setMany({ key: value });
  return { memoryStorage, storage };
}

test('a value under the row limit is stored unchanged', async () => {
  const value = 'a'.repeat(1_500_000);
  const { memoryStorage } = await storeValue(value);
  expect([...memoryStorage.items]).toEqual([['key', value]]);
});

test('a value over the row limit reads back through a UTF-8 database', async () => {
  const { memoryStorage, storage } = await storeValue(LARGE_VALUE);
  for (const [key, value] of memoryStorage.items) {
    memoryStorage.items.set(key, Buffer.from(value).toString());
  }
  expect((await storage.getItem('key')) === LARGE_VALUE).toBe(true);
});

test('removing a key removes its chunks', async () => {
  const { memoryStorage, storage } = await storeValue(LARGE_VALUE);
  await storage.removeMany(['key']);
  expect(memoryStorage.items.size).toBe(0);
});

/** An in-memory KeyValueStorage. A test sets the public fields to inject faults. */
export class MemoryStorage {
  items: Map<string, string>;
  /** `setMany` rejects a transaction that would take the total size above this. */
  capacityBytes = Infinity;
  /** `setMany` rejects a transaction that has a larger value. */
  maxValueBytes = Infinity;
  /** `setMany` and `removeMany` reject when this is true of their 1-based writeNumber. */
  shouldFailWrite: (writeNumber: number) => boolean = () => false;
  /** `getItem` rejects when this is true of its key, and `getAllKeys` when it is true of null. */
  shouldFailRead: (key: string | null) => boolean = () => false;
  readKeys: string[] = [];
  writeCount = 0;

  constructor(initialItems: Record<string, string> = {}) {
    this.items = new Map(Object.entries(initialItems));
  }

  get sizeBytes() {
    return getSizeBytes(this.items);
  }

  async getItem(key: string) {
    this.readKeys.push(key);
    if (this.shouldFailRead(key)) throw new Error(`Injected read failure: key=${key}`);
    return this.items.get(key) ?? null;
  }

  async getAllKeys() {
    if (this.shouldFailRead(null)) throw new Error('Injected getAllKeys failure');
    return [...this.items.keys()];
  }

  async setMany(entries: Record<string, string>) {
    this.countWrite();
    if (Object.values(entries).some(value => Buffer.byteLength(value) > this.maxValueBytes)) {
      throw new Error(`A value exceeds maxValueBytes=${this.maxValueBytes}`);
    }
    const items = new Map([...this.items, ...Object.entries(entries)]);
    if (this.capacityBytes < Infinity && getSizeBytes(items) > this.capacityBytes) {
      throw new Error(`The transaction exceeds capacityBytes=${this.capacityBytes}`);
    }
    this.items = items;
  }

  async removeMany(keys: string[]) {
    this.countWrite();
    for (const key of keys) this.items.delete(key);
  }

  private countWrite() {
    this.writeCount += 1;
    if (this.shouldFailWrite(this.writeCount)) {
      throw new Error(`Injected write failure: writeNumber=${this.writeCount}`);
    }
  }
}

function getSizeBytes(items: Map<string, string>) {
  return [...items.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
}

import type { KeyValuePair, KeyValueStore } from '@/services';

const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;
const MAX_TOTAL_BYTES = 6 * MEGABYTE;

/** An in-memory store with the size limits of AsyncStorage on Android. */
export class FakeKeyValueStore implements KeyValueStore {
  private rows = new Map<string, { value: string; byteCount: number }>();

  async getItem(key: string) {
    return this.rows.get(key)?.value ?? null;
  }

  async setItem(key: string, value: string) {
    await this.multiSet([[key, value]]);
  }

  async removeItem(key: string) {
    this.rows.delete(key);
  }

  async getAllKeys() {
    return [...this.rows.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key): KeyValuePair => [key, this.rows.get(key)?.value ?? null]);
  }

  /** Writes all entries or none, like the SQLite transaction on Android. */
  async multiSet(entries: readonly (readonly [string, string])[]) {
    const nextRows = new Map(this.rows);
    for (const [key, value] of entries) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(`Row too big: "${key}" has ${byteCount} bytes, limit ${MAX_VALUE_BYTES}`);
      }
      nextRows.set(key, { value, byteCount });
    }

    const totalBytes = [...nextRows.values()].reduce((sum, row) => sum + row.byteCount, 0);
    if (totalBytes > MAX_TOTAL_BYTES) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.rows = nextRows;
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.rows.delete(key);
  }
}

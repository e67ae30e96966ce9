import type { KeyValueStore } from '@/services';

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

export async function listKeys(store: KeyValueStore, prefix: string): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  const text = await store.getItem(key);
  return text === null ? null : JSON.parse(text);
}

/** The entries whose key starts with `prefix`, in key order. */
export async function readJsonEntries<Value>(
  store: KeyValueStore,
  prefix: string,
): Promise<{ key: string; value: Value }[]> {
  const pairs = await store.multiGet(await listKeys(store, prefix));
  return pairs.flatMap(([key, text]) => (text === null ? [] : [{ key, value: JSON.parse(text) }]));
}

export async function writeJsonEntries(
  store: KeyValueStore,
  entries: { key: string; value: unknown }[],
): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (entries.length === 0) return;
  try {
    await store.multiSet(entries.map(({ key, value }) => [key, JSON.stringify(value)]));
  } catch (cause) {
    throw new StorageWriteError(`Failed to write ${entries.length} entries`, { cause });
  }
}

export async function removeKeys(store: KeyValueStore, keys: string[]): Promise<void> {
  if (keys.length > 0) await store.multiRemove(keys);
}

import type { CatalogueChanges, CatalogueItem } from '@/lib/api';
import type { KeyValueStore } from '@/services';

import { listKeys, readJsonEntries, removeKeys, writeJsonEntries } from './json-entries';

/** Written after the items and removed before them, so it marks a complete catalogue. */
const CURSOR_KEY = 'catalogue:cursor';
const ITEM_KEY_PREFIX = 'catalogue:item:';

function getItemKey(kind: string, id: string): string {
  return `${ITEM_KEY_PREFIX}${kind}:${id}`;
}

export function readCatalogueCursor(store: KeyValueStore): Promise<string | null> {
  return store.getItem(CURSOR_KEY);
}

/** Null before the first download and after an eviction. */
export async function readCatalogueItems(store: KeyValueStore): Promise<CatalogueItem[] | null> {
  if ((await readCatalogueCursor(store)) === null) return null;
  const entries = await readJsonEntries<CatalogueItem>(store, ITEM_KEY_PREFIX);
  return entries.map(({ value }) => value);
}

export async function saveCatalogueChanges(
  store: KeyValueStore,
  { upserts, deletions, isSnapshot, cursor }: CatalogueChanges,
): Promise<void> {
  const entries = upserts.map((item) => ({
    key: getItemKey(item.kind, item.data.id),
    value: item,
  }));
  const upsertedKeys = new Set(entries.map(({ key }) => key));
  const obsoleteKeys = isSnapshot
    ? (await listKeys(store, ITEM_KEY_PREFIX)).filter((key) => !upsertedKeys.has(key))
    : deletions.map(({ kind, id }) => getItemKey(kind, id));
  await writeJsonEntries(store, entries);
  await removeKeys(store, obsoleteKeys);
  await store.setItem(CURSOR_KEY, cursor);
}

export async function evictCatalogue(store: KeyValueStore): Promise<void> {
  await store.removeItem(CURSOR_KEY);
  await removeKeys(store, await listKeys(store, ITEM_KEY_PREFIX));
}

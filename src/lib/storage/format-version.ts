import type { KeyValueStore } from '@/services';

import { readJson } from './json-entries';

const FORMAT_VERSION_KEY = 'format-version';

/** A release that changes a stored shape increments this and migrates the older versions here. */
const STORAGE_FORMAT_VERSION = 1;

/** Stamps empty storage, and refuses another version's data rather than misread or overwrite it. */
export async function prepareStorageFormat(store: KeyValueStore): Promise<void> {
  const storedVersion = await readJson<number>(store, FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await store.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION));
  } else if (storedVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage format version is ${storedVersion}, expected ${STORAGE_FORMAT_VERSION}`,
    );
  }
}

import { readResponseData, type ApiClient } from '@/lib/api';
import { readCatalogueCursor, saveCatalogueChanges } from '@/lib/storage';
import type { KeyValueStore } from '@/services';

/** Downloads and stores the changes since the stored cursor. Returns whether there were any. */
export async function syncCatalogue(store: KeyValueStore, apiClient: ApiClient): Promise<boolean> {
  const since = (await readCatalogueCursor(store)) ?? undefined;
  const changes = await readResponseData(
    apiClient.GET('/catalogue', { params: { query: { since } } }),
  );
  // An eviction during the request removed the items that these changes are relative to.
  if (!changes.isSnapshot && (await readCatalogueCursor(store)) === null) return false;
  await saveCatalogueChanges(store, changes);
  return changes.isSnapshot || changes.upserts.length > 0 || changes.deletions.length > 0;
}

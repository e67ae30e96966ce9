import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';

import { readResponseData, type ApiClient, type Operation } from '@/lib/api';
import type { UserStorage } from '@/lib/storage';

/** Keeps a batch below the server's body limit, and within the request timeout on a slow uplink. */
const MAX_BATCH_JSON_LENGTH = 100_000;

/** The oldest operations that fit in one request, and always at least one. */
function selectBatch(pendingOperations: Operation[]): Operation[] {
  const batch: Operation[] = [];
  let jsonLength = 0;
  for (const operation of pendingOperations.slice(0, MAX_SYNC_BATCH_SIZE)) {
    jsonLength += JSON.stringify(operation).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push(operation);
  }
  return batch;
}

interface SyncOutboxOptions {
  storage: UserStorage;
  apiClient: ApiClient;
}

/** Sends the outbox in order until it is empty. An empty outbox still fetches changed records. */
export async function syncOutbox({ storage, apiClient }: SyncOutboxOptions): Promise<void> {
  do {
    const { cursor, pendingOperations } = storage.getState();
    const request = { cursor, operations: selectBatch(pendingOperations) };
    const response = await readResponseData(apiClient.POST('/sync', { body: request }));
    await storage.saveSyncResponse(request, response);
  } while (storage.getState().pendingOperations.length > 0);
}

import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';

import {
  COMPRESSED_BODY_OPTIONS,
  hasErrorCode,
  readResponseData,
  type ApiClient,
  type Operation,
} from '@/lib/api';
import type { UserStorage } from '@/lib/storage';

/** Keeps a batch below the server's body limit, and within the request timeout on a slow uplink. */
const MAX_BATCH_JSON_LENGTH = 100_000;

const activeSyncs = new WeakMap<UserStorage, Promise<void>>();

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

async function sendBatch({ storage, apiClient }: SyncOutboxOptions): Promise<void> {
  const { cursor, pendingOperations } = storage.getState();
  const request = { cursor, operations: selectBatch(pendingOperations) };
  try {
    const response = await readResponseData(
      apiClient.POST('/sync', { body: request, ...COMPRESSED_BODY_OPTIONS }),
    );
    await storage.saveSyncResponse(request, response);
  } catch (error) {
    // Only a batch of one operation can exceed the server's limit. It must not block the others.
    const [operation] = request.operations;
    if (!operation || !hasErrorCode(error, 'payload_too_large')) throw error;
    await storage.rejectOperation(operation.id);
  }
}

async function sendAllBatches(options: SyncOutboxOptions): Promise<void> {
  do {
    await sendBatch(options);
  } while (options.storage.getState().pendingOperations.length > 0);
}

/**
 * Sends the outbox in order until it is empty. An empty outbox still fetches changed records.
 *
 * Concurrent calls share one run. With two requests in flight, one response could hold the effect
 * of an operation that it does not acknowledge, and the phone would show that operation twice.
 */
export function syncOutbox(options: SyncOutboxOptions): Promise<void> {
  const { storage } = options;
  const activeSync =
    activeSyncs.get(storage) ?? sendAllBatches(options).finally(() => activeSyncs.delete(storage));
  activeSyncs.set(storage, activeSync);
  return activeSync;
}

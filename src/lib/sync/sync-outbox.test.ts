import { FakeClock } from '@dev/services/fake-clock';
import { FakeKeyValueStore } from '@dev/services/fake-key-value-store';
import { FakeApiServer } from '@dev/testing/fake-api-server';

import { createApiClient } from '@/lib/api';
import {
  readCatalogueItems,
  saveCatalogueChanges,
  StorageWriteError,
  UserStorage,
} from '@/lib/storage';

import { syncOutbox } from './sync-outbox';

jest.useFakeTimers();

const MEGABYTE = 1024 * 1024;

let store;
let server;
let apiClient;

beforeEach(() => {
  store = new FakeKeyValueStore();
  server = new FakeApiServer();
  apiClient = createApiClient({ baseUrl: 'https://api.caplamp.test', fetch: server.fetch });
});

function openStorage(userId = 'user-a') {
  return UserStorage.open({ store, clock: new FakeClock(), userId });
}

function createReviews(reviewCount) {
  return Array.from({ length: reviewCount }, (_, index) => ({
    id: `review-${index}`,
    occurredAt: '2027-01-12T15:00:00.000Z',
    localDate: '2027-01-12',
    type: 'review_card',
    vocabItemId: `term-${index}`,
    grade: 'good',
    previousEventId: null,
  }));
}

async function openStorageWithReviews(reviewCount) {
  const storage = await openStorage();
  await storage.appendOperations(createReviews(reviewCount));
  return storage;
}

describe('outbox', () => {
  it('shows pending operations in the records', async () => {
    const storage = await openStorageWithReviews(1);
    expect(storage.getState().records.cards['term-0'].repetitions).toBe(1);
  });

  it('keeps its order across a restart', async () => {
    await openStorageWithReviews(12);
    expect((await openStorage()).getState().pendingOperations).toEqual(createReviews(12));
  });

  it('is not visible to another user', async () => {
    await openStorageWithReviews(5);
    expect((await openStorage('user-b')).getState().pendingOperations).toEqual([]);
  });
});

describe('syncOutbox', () => {
  it('sends 250 operations in three requests', async () => {
    await syncOutbox({ storage: await openStorageWithReviews(250), apiClient });

    expect(server.appliedOperations).toEqual(createReviews(250));
    expect(server.requestLog).toHaveLength(3);
  });

  it('sends large operations in separate requests', async () => {
    const storage = await openStorage();
    await storage.appendOperations(
      createReviews(2).map((review) => ({ ...review, padding: 'x'.repeat(60_000) })),
    );
    await syncOutbox({ storage, apiClient });

    expect(server.requestLog).toHaveLength(2);
  });

  it('keeps every operation when the app is killed during a request', async () => {
    server.setRoute('POST /sync', () => new Promise(() => {}));
    void syncOutbox({ storage: await openStorageWithReviews(5), apiClient });
    await jest.advanceTimersByTimeAsync(1000);

    expect((await openStorage()).getState().pendingOperations).toHaveLength(5);
  });

  it('does not apply an acknowledged operation again when its key was not removed', async () => {
    const storage = await openStorageWithReviews(1);
    jest.spyOn(store, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
    await expect(syncOutbox({ storage, apiClient })).rejects.toThrow('Killed');

    expect((await openStorage()).getState().records.cards['term-0'].repetitions).toBe(1);
  });

  it('removes a key with the next sync when its removal failed', async () => {
    const storage = await openStorageWithReviews(1);
    jest.spyOn(store, 'multiRemove').mockRejectedValueOnce(new Error('Disk full'));
    await expect(syncOutbox({ storage, apiClient })).rejects.toThrow('Disk full');
    await syncOutbox({ storage, apiClient });

    expect((await openStorage()).getState().pendingOperations).toEqual([]);
  });

  it('shares one request between concurrent calls', async () => {
    const storage = await openStorageWithReviews(1);
    await Promise.all([syncOutbox({ storage, apiClient }), syncOutbox({ storage, apiClient })]);

    expect(server.requestLog).toHaveLength(1);
  });

  it("keeps an operation that only a proxy's body limit refuses", async () => {
    const storage = await openStorageWithReviews(1);
    server.setRoute('POST /sync', () => new Response('<html>Too large</html>', { status: 413 }));
    await expect(syncOutbox({ storage, apiClient })).rejects.toThrow('status 413');

    expect(storage.getState().pendingOperations).toHaveLength(1);
  });

  it('counts a rejected operation and removes it from the outbox', async () => {
    const storage = await openStorageWithReviews(2);
    server.setRoute('POST /sync', () => ({
      ...server.applySyncRequest({ cursor: 0, operations: createReviews(1) }),
      rejected: [{ index: 1, message: 'Invalid grade' }],
    }));
    await syncOutbox({ storage, apiClient });

    expect(storage.getState()).toMatchObject({ pendingOperations: [], rejectedCount: 1 });
  });

  it('stores nothing from a response that arrives after the data was deleted', async () => {
    const storage = await openStorageWithReviews(1);
    await Promise.all([syncOutbox({ storage, apiClient }), storage.deleteAllEntries()]);

    expect(await store.getAllKeys()).toEqual([]);
  });
});

describe('full storage', () => {
  const largeValues = ['a', 'b', 'c'].map((id) => ({ id, text: 'x'.repeat(2 * MEGABYTE - 200) }));

  it('evicts the catalogue to store an operation', async () => {
    const upserts = largeValues.map((data) => ({ kind: 'lesson', data }));
    await saveCatalogueChanges(store, { upserts, deletions: [], isSnapshot: true, cursor: '1' });
    await openStorageWithReviews(10);

    expect((await openStorage()).getState().pendingOperations).toHaveLength(10);
    expect(await readCatalogueItems(store)).toBeNull();
  });

  it('rejects and leaves the records unchanged when nothing can be evicted', async () => {
    await store.multiSet(largeValues.map(({ id, text }) => [id, text]));
    const storage = await openStorage();

    await expect(storage.appendOperations(createReviews(10))).rejects.toThrow(StorageWriteError);
    expect(storage.getState().records.cards).toEqual({});
  });
});

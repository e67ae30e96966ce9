import {
  applyOperations,
  createEmptyRecords,
  mergeRecordChanges,
  type LearnerRecords,
} from '@caplamp/domain/learner';

import type { Operation, SyncRequest, SyncResponse } from '@/lib/api';
import type { Clock, KeyValueStore } from '@/services';

import { evictCatalogue } from './catalogue-storage';
import { listKeys, readJson, readJsonEntries, removeKeys, writeJsonEntries } from './json-entries';

const SEQUENCE_DIGIT_COUNT = 10;

/** The result of the last sync. It is one value, so its fields change atomically. */
interface SyncSnapshot {
  cursor: number;
  records: LearnerRecords;
  /** Operations that the server has answered. Their outbox keys may outlive a crash. */
  settledIds: string[];
  rejectedCount: number;
  syncedAt: string | null;
  /** Absent from a snapshot that an earlier version of the app stored. */
  serverTime?: string;
}

interface OutboxEntry {
  key: string;
  value: Operation;
}

export interface UserState {
  /** The server's records with `pendingOperations` applied. */
  records: LearnerRecords;
  pendingOperations: Operation[];
  cursor: number;
  /** The count of operations that the server has refused as invalid. */
  rejectedCount: number;
  /** Null until the first sync on this phone. */
  syncedAt: string | null;
  /** The server's clock at `syncedAt`, which is read from the phone's. */
  serverTime: string | null;
}

interface UserStorageOptions {
  store: KeyValueStore;
  clock: Clock;
  userId: string;
}

/**
 * One user's data on the phone: the sync snapshot, the outbox (one key an operation) and local
 * values such as drafts. Reads come from memory, which changes only after a write has succeeded.
 */
export class UserStorage {
  private snapshot: SyncSnapshot = {
    cursor: 0,
    records: createEmptyRecords(),
    settledIds: [],
    rejectedCount: 0,
    syncedAt: null,
  };
  private records = this.snapshot.records;
  private outbox: OutboxEntry[] = [];
  private localValues: Record<string, unknown> = {};
  private lastSequence = 0;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isDeleted = false;

  private constructor(private readonly options: UserStorageOptions) {}

  static async open(options: UserStorageOptions): Promise<UserStorage> {
    const storage = new UserStorage(options);
    await storage.loadEntries();
    return storage;
  }

  getState(): UserState {
    const { cursor, rejectedCount, syncedAt, serverTime = null } = this.snapshot;
    const pendingOperations = this.outbox.map(({ value }) => value);
    return {
      records: this.records,
      pendingOperations,
      cursor,
      rejectedCount,
      syncedAt,
      serverTime,
    };
  }

  getLocalValues(): Record<string, unknown> {
    return this.localValues;
  }

  appendOperations(operations: Operation[]): Promise<void> {
    return this.enqueueWrite(async () => {
      const entries = operations.map((value) => ({ key: this.createOutboxKey(), value }));
      await this.writeEntries(entries);
      this.outbox.push(...entries);
      this.records = applyOperations(this.records, operations);
    });
  }

  saveSyncResponse(request: SyncRequest, response: SyncResponse): Promise<void> {
    return this.enqueueWrite(() => {
      const rejectedIds = response.rejected.flatMap(
        ({ index }) => request.operations[index]?.id ?? [],
      );
      return this.saveSnapshot({
        cursor: response.cursor,
        records: mergeRecordChanges(this.snapshot.records, response.changes),
        settledIds: [...response.acknowledgedIds, ...rejectedIds],
        rejectedCount: this.snapshot.rejectedCount + rejectedIds.length,
        syncedAt: this.options.clock.getNow().toISOString(),
        serverTime: response.serverTime,
      });
    });
  }

  /** Removes from the outbox an operation that the server will never accept. */
  rejectOperation(operationId: string): Promise<void> {
    return this.enqueueWrite(() =>
      this.saveSnapshot({
        ...this.snapshot,
        settledIds: [operationId],
        rejectedCount: this.snapshot.rejectedCount + 1,
      }),
    );
  }

  /** A null `value` deletes the entry. */
  saveLocalValue(name: string, value: unknown): Promise<void> {
    return this.enqueueWrite(async () => {
      const key = this.getKey(`local:${name}`);
      await (value === null
        ? this.options.store.removeItem(key)
        : this.writeEntries([{ key, value }]));
      this.localValues = { ...this.localValues, [name]: value };
    });
  }

  /** Later writes are ignored, so a request still in flight cannot restore any data. */
  deleteAllEntries(): Promise<void> {
    return this.enqueueWrite(async () => {
      const { store } = this.options;
      await removeKeys(store, await listKeys(store, this.getKey('')));
      this.isDeleted = true;
      this.outbox = [];
    });
  }

  private async loadEntries(): Promise<void> {
    const { store } = this.options;
    const localPrefix = this.getKey('local:');
    const [snapshot, outbox, localEntries] = await Promise.all([
      readJson<SyncSnapshot>(store, this.getKey('snapshot')),
      readJsonEntries<Operation>(store, this.getKey('outbox:')),
      readJsonEntries(store, localPrefix),
    ]);
    this.outbox = outbox;
    this.lastSequence = Number(outbox.at(-1)?.key.slice(-SEQUENCE_DIGIT_COUNT) ?? 0);
    this.localValues = Object.fromEntries(
      localEntries.map(({ key, value }) => [key.slice(localPrefix.length), value]),
    );
    await this.adoptSnapshot(snapshot ?? this.snapshot);
  }

  private async saveSnapshot(snapshot: SyncSnapshot): Promise<void> {
    await this.writeEntries([{ key: this.getKey('snapshot'), value: snapshot }]);
    await this.adoptSnapshot(snapshot);
  }

  private async adoptSnapshot(snapshot: SyncSnapshot): Promise<void> {
    const settledIds = new Set(snapshot.settledIds);
    const settledKeys = this.outbox
      .filter(({ value }) => settledIds.has(value.id))
      .map(({ key }) => key);
    // If this fails, the operations stay in the outbox, so the next snapshot lists them again.
    await removeKeys(this.options.store, settledKeys);
    this.snapshot = snapshot;
    this.outbox = this.outbox.filter(({ value }) => !settledIds.has(value.id));
    this.records = applyOperations(snapshot.records, this.getState().pendingOperations);
  }

  private async writeEntries(entries: { key: string; value: unknown }[]): Promise<void> {
    const { store } = this.options;
    try {
      await writeJsonEntries(store, entries);
    } catch {
      // Storage is full. The catalogue can be downloaded again; the learner's work cannot.
      await evictCatalogue(store);
      await writeJsonEntries(store, entries);
    }
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(() => (this.isDeleted ? undefined : write()));
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  private createOutboxKey(): string {
    this.lastSequence += 1;
    return this.getKey(`outbox:${String(this.lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`);
  }

  private getKey(name: string): string {
    return `user:${this.options.userId}:${name}`;
  }
}

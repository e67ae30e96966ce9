import type { RecordChanges } from '@caplamp/domain/learner';

import { lockUser } from '../accounts/users';
import { runTransaction, type Database } from '../db/database';
import type { SyncOperation } from '../routes/sync/schemas/operations';
import { applyBatch } from './apply-batch';
import { loadChangesSince } from './load-changes';

/** Applies `operations` once each, and returns every record changed after `cursor`. */
export function syncRecords(
  database: Database,
  userId: string,
  cursor: number,
  operations: SyncOperation[],
): Promise<{ cursor: number; changes: RecordChanges }> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { revision, changes } = await applyBatch(transaction, user, operations);
    // A phone that was up to date lacks only what this batch changed.
    if (cursor === user.revision) return { cursor: revision, changes };

    // A cursor is ahead after the database is restored from a backup: the phone gets every record.
    const knownRevision = cursor > user.revision ? 0 : cursor;
    return {
      cursor: revision,
      changes: await loadChangesSince(transaction, userId, knownRevision),
    };
  });
}

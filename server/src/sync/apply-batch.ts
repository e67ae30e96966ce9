import { applyOperations, type RecordChanges } from '@caplamp/domain/learner';

import type { User } from '../accounts/users';
import type { Queryable } from '../db/database';
import { enqueueLateFeedback } from '../jobs/late-feedback/queue';
import type { SyncOperation } from '../routes/sync/schemas/operations';
import { clampOperations } from './clamp-operations';
import { appendHistory, claimNewOperations } from './history';
import { loadRecords } from './load-records';
import { diffRecords, NO_CHANGES } from './record-changes';
import { collectRecordKeys } from './record-keys';
import { recalculateStreakIfLate, replayDivergedCards } from './repair-records';
import { getNextRevision, saveChanges } from './save-changes';

/** `transaction` must hold the lock on `user`. Returns the user's revision after the batch. */
export async function applyBatch(
  transaction: Queryable,
  user: User,
  batch: SyncOperation[],
): Promise<{ revision: number; changes: RecordChanges }> {
  const userId = user.id;
  const newOperations = await claimNewOperations(transaction, userId, batch);
  if (newOperations.length === 0) return { revision: user.revision, changes: NO_CHANGES };

  const revision = getNextRevision(user);
  const operations = await clampOperations(transaction, userId, newOperations);
  await appendHistory(transaction, { userId, revision }, operations);

  const storedRecords = await loadRecords(transaction, userId, collectRecordKeys(operations));
  const records = applyOperations(storedRecords, operations);
  const replayedCards = await replayDivergedCards(transaction, userId, storedRecords, operations);
  const streak = await recalculateStreakIfLate(transaction, userId, storedRecords, records);

  const cards = { ...records.cards, ...replayedCards };
  const changes = diffRecords(storedRecords, { ...records, cards, streak });
  await saveChanges(transaction, { userId, revision }, changes);
  await enqueueLateFeedback(transaction, userId, changes.scorecards);
  return { revision, changes };
}

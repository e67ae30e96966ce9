import type { RecordChanges } from '@caplamp/domain/learner';
import { eq, sql } from 'drizzle-orm';

import { upsertRows } from '../db/bulk-write';
import type { Queryable } from '../db/database';
import { definePreparedQuery } from '../db/prepared-query';
import { users } from '../db/schema/accounts';
import * as tables from '../db/schema/learner-records';

export interface UserRevision {
  userId: string;
  revision: number;
}

const REVISION_EPOCH_MS = Date.UTC(2026, 0, 1);

/**
 * A revision is at least the count of seconds since `REVISION_EPOCH_MS`. After a restore from a
 * backup, a plain counter would reuse revisions that phones' cursors have already passed.
 */
export function getNextRevision({ revision }: { revision: number }): number {
  return Math.max(revision + 1, Math.floor((Date.now() - REVISION_EPOCH_MS) / 1000));
}

const getUpdateRevisionQuery = definePreparedQuery((database) =>
  database
    .update(users)
    .set({ revision: sql`${sql.placeholder('revision')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('update_user_revision'),
);

/** Writes `changes` as the user's next `revision`. `transaction` must hold the user's lock. */
export async function saveChanges(
  transaction: Queryable,
  { userId, revision }: UserRevision,
  changes: RecordChanges,
): Promise<void> {
  const createRows = <Value extends object>(records: (Value | null)[]) =>
    records.filter((record) => record !== null).map((record) => ({ userId, revision, ...record }));

  await upsertRows(transaction, tables.profiles, createRows([changes.profile]));
  await upsertRows(transaction, tables.reminders, createRows([changes.reminder]));
  await upsertRows(transaction, tables.streaks, createRows([changes.streak]));
  await upsertRows(transaction, tables.srsCards, createRows(changes.cards));
  await upsertRows(transaction, tables.dailyPlans, createRows(changes.plans));
  await upsertRows(transaction, tables.dailyActivity, createRows(changes.dailyActivity));
  await upsertRows(transaction, tables.itemResults, createRows(changes.itemResults));
  await upsertRows(transaction, tables.skillResults, createRows(changes.skillResults));
  await upsertRows(transaction, tables.safetyDrills, createRows(changes.drills));
  await upsertRows(transaction, tables.passedRules, createRows(changes.passedRules));
  await upsertRows(transaction, tables.scorecards, createRows(changes.scorecards));
  await getUpdateRevisionQuery(transaction).execute({ userId, revision });
}

import type { Session } from '@caplamp/domain/scoring';
import type { CardEvent } from '@caplamp/domain/srs';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import { insertRows } from '../db/bulk-write';
import type { Queryable } from '../db/database';
import { definePreparedQuery } from '../db/prepared-query';
import {
  appliedOperations,
  cardEvents,
  placementAttempts,
  sessions,
  taskCompletions,
} from '../db/schema/learner-history';
import type { SyncOperation } from '../routes/sync/schemas/operations';
import type { UserRevision } from './save-changes';

const getClaimQuery = definePreparedQuery((database) =>
  database
    .insert(appliedOperations)
    .select(
      sql`select ${sql.placeholder('userId')}::uuid, unnest(${sql.placeholder('ids')}::uuid[])`,
    )
    .onConflictDoNothing()
    .returning({ id: appliedOperations.id })
    .prepare('claim_operation_ids'),
);

/** Marks `operations` as applied, and returns those that were not applied before, once each. */
export async function claimNewOperations(
  transaction: Queryable,
  userId: string,
  operations: SyncOperation[],
): Promise<SyncOperation[]> {
  if (operations.length === 0) return [];
  const ids = operations.map(({ id }) => id);
  const claimedRows = await getClaimQuery(transaction).execute({ userId, ids });
  const newIds = new Set(claimedRows.map(({ id }) => id));
  // `delete` is true only for an id's first occurrence in the batch.
  return operations.filter(({ id }) => newIds.delete(id));
}

export function selectCardEvents(operations: SyncOperation[]): CardEvent[] {
  return operations.filter(
    (operation) => operation.type === 'review_card' || operation.type === 'restore_card',
  );
}

/** A completed session is final, so a resend cannot undo the feedback that the server added. */
async function saveSession(transaction: Queryable, userId: string, session: Session) {
  await transaction
    .insert(sessions)
    .values({ ...session, userId })
    .onConflictDoUpdate({
      target: [sessions.userId, sessions.id],
      set: session,
      setWhere: ne(sessions.state, 'completed'),
    });
}

export async function appendHistory(
  transaction: Queryable,
  { userId, revision }: UserRevision,
  operations: SyncOperation[],
): Promise<void> {
  const cardEventRows = selectCardEvents(operations).map((event, batchIndex) => ({
    userId,
    revision,
    batchIndex,
    grade: null,
    ...event,
  }));
  await insertRows(transaction, cardEvents, cardEventRows);

  const completionRows = operations
    .filter((operation) => operation.type === 'complete_task')
    .map(({ id, occurredAt, localDate, task }) => ({ userId, id, occurredAt, localDate, ...task }));
  await insertRows(transaction, taskCompletions, completionRows);

  for (const operation of operations) {
    if ('session' in operation) await saveSession(transaction, userId, operation.session);
    if ('attempt' in operation) {
      await transaction
        .insert(placementAttempts)
        .values({ ...operation.attempt, userId, finishedAt: operation.occurredAt })
        .onConflictDoNothing();
    }
  }
}

/** In arrival order. */
export async function loadCardEvents(
  database: Queryable,
  userId: string,
  vocabItemIds: string[],
): Promise<CardEvent[]> {
  const rows = await database
    .select()
    .from(cardEvents)
    .where(and(eq(cardEvents.userId, userId), inArray(cardEvents.vocabItemId, vocabItemIds)))
    .orderBy(cardEvents.revision, cardEvents.batchIndex);
  return rows.map(({ grade, ...row }) =>
    grade === null ? { ...row, type: 'restore_card' } : { ...row, type: 'review_card', grade },
  );
}

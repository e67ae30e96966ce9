import { getMaxLocalDate, type LocalDate, type Timestamp } from '@caplamp/domain/common';
import type { Session } from '@caplamp/domain/scoring';

import { getTimestamp } from '../clock';
import type { Queryable } from '../db/database';
import type { SyncOperation } from '../routes/sync/schemas/operations';
import { loadCurrentLocalDate } from './local-date';

function clampTimes(original: SyncOperation, arrivedAt: Timestamp): SyncOperation {
  const clampTime = (time: Timestamp) => (time > arrivedAt ? arrivedAt : time);
  const clampSession = (session: Session) => ({
    ...session,
    startedAt: clampTime(session.startedAt),
    endedAt: session.endedAt && clampTime(session.endedAt),
  });

  const operation = { ...original, occurredAt: clampTime(original.occurredAt) };
  switch (operation.type) {
    case 'finish_placement': {
      const startedAt = clampTime(operation.attempt.startedAt);
      return { ...operation, attempt: { ...operation.attempt, startedAt } };
    }
    case 'complete_session': {
      const createdAt = clampTime(operation.scorecard.createdAt);
      const scorecard = { ...operation.scorecard, createdAt };
      return { ...operation, session: clampSession(operation.session), scorecard };
    }
    case 'abandon_session':
      return { ...operation, session: clampSession(operation.session) };
    default:
      return operation;
  }
}

/**
 * Moves future times to now, and future dates to today in the learner's time zone. A date is in the
 * future only when no time zone has reached it, because the learner may have travelled.
 */
export async function clampOperations(
  database: Queryable,
  userId: string,
  originals: SyncOperation[],
): Promise<SyncOperation[]> {
  const arrivedAt = getTimestamp();
  const operations = originals.map((operation) => clampTimes(operation, arrivedAt));

  const maxDate = getMaxLocalDate(arrivedAt);
  const hasFutureDate = (operation: SyncOperation) =>
    operation.localDate > maxDate || (operation.type === 'save_plan' && operation.date > maxDate);
  if (!operations.some(hasFutureDate)) return operations;

  const today = await loadCurrentLocalDate(database, userId);
  const clampDate = (date: LocalDate) => (date > maxDate ? today : date);
  return operations.map((operation) => ({
    ...operation,
    localDate: clampDate(operation.localDate),
    ...(operation.type === 'save_plan' && { date: clampDate(operation.date) }),
  }));
}

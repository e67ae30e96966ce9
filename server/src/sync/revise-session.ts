import assert from 'node:assert/strict';

import { reviseScorecard } from '@caplamp/domain/learner';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { sessions } from '../db/schema/learner-history';
import { loadRecords } from './load-records';
import { loadCurrentLocalDate } from './local-date';
import { diffRecords } from './record-changes';
import { getSessionRecordKeys, type CompletedSession } from './record-keys';
import { getNextRevision, saveChanges } from './save-changes';
import { findScorecard } from './scorecards';

export async function loadCompletedSession(
  database: Queryable,
  userId: string,
  scorecardId: string,
): Promise<CompletedSession> {
  const scorecard = await findScorecard(database, userId, scorecardId);
  assert(scorecard, `The user has no scorecard with id ${scorecardId}`);
  const session = await database.query.sessions.findFirst({
    columns: { userId: false },
    where: and(eq(sessions.userId, userId), eq(sessions.id, scorecard.sessionId)),
  });
  assert(session);
  return { session, scorecard };
}

/**
 * Replaces a session's turns and its scorecard under a new revision, so that the learner's phones
 * receive them. `revise` gets the current values and runs under the user's lock: call any model
 * before. Throws `account_deleted` when the account was deleted in the meantime.
 */
export async function reviseCompletedSession(
  database: Database,
  userId: string,
  scorecardId: string,
  revise: (stored: CompletedSession) => CompletedSession,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const revised = revise(await loadCompletedSession(transaction, userId, scorecardId));
    await transaction
      .update(sessions)
      .set({ turns: revised.session.turns })
      .where(and(eq(sessions.userId, userId), eq(sessions.id, revised.session.id)));

    const storedRecords = await loadRecords(transaction, userId, getSessionRecordKeys(revised));
    const today = await loadCurrentLocalDate(transaction, userId);
    const records = reviseScorecard(storedRecords, revised.scorecard, today);
    const revision = getNextRevision(user);
    await saveChanges(transaction, { userId, revision }, diffRecords(storedRecords, records));
  });
}

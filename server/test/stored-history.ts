import { eq } from 'drizzle-orm';

import { createAuthSession } from '../src/accounts/auth-sessions';
import { findOrCreateUser } from '../src/accounts/users';
import type { Database } from '../src/db/database';
import {
  appliedOperations,
  cardEvents,
  sessions,
  taskCompletions,
} from '../src/db/schema/learner-history';
import { generateEmail } from './accounts';

/** A new account and its token, without the e-mail and its rate limits. */
export async function createSignedInUser(database: Database) {
  const { id: userId } = await findOrCreateUser(database, generateEmail());
  return { userId, token: await createAuthSession(database, userId, 'email') };
}

/** The sorted ids in each of the user's history tables. */
export async function loadHistoryIds(database: Database, userId: string) {
  async function loadIds(
    table: typeof appliedOperations | typeof cardEvents | typeof sessions | typeof taskCompletions,
  ) {
    const rows = await database
      .select({ id: table.id })
      .from(table)
      .where(eq(table.userId, userId));
    return rows.map(({ id }) => id).sort();
  }

  return {
    operationIds: await loadIds(appliedOperations),
    cardEventIds: await loadIds(cardEvents),
    completionIds: await loadIds(taskCompletions),
    sessionIds: await loadIds(sessions),
  };
}

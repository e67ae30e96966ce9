import { eq, isNotNull, lt } from 'drizzle-orm';

import { getTimestamp } from '../clock';
import type { Database } from '../db/database';
import {
  authSessions,
  deletedAccountTokens,
  emailChallenges,
  rateLimits,
  users,
} from '../db/schema/accounts';

export async function purgeDeletedAccounts(database: Database): Promise<void> {
  const deletedUsers = await database
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletionRequestedAt));
  // One statement a user keeps each cascading transaction short.
  for (const { id } of deletedUsers) {
    await database.delete(users).where(eq(users.id, id));
  }
}

export async function purgeExpiredRows(database: Database): Promise<void> {
  for (const table of [emailChallenges, authSessions, deletedAccountTokens]) {
    await database.delete(table).where(lt(table.expiresAt, getTimestamp()));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

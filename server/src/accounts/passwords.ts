import { and, eq, ne } from 'drizzle-orm';

import { getTimestamp, MINUTE_MS } from '../clock';
import { runTransaction, type Database } from '../db/database';
import { authSessions, users } from '../db/schema/accounts';
import { ApiError } from '../http/errors';
import type { AuthSession } from './auth-sessions';
import { hashSecret, verifySecret } from './secrets';
import { lockUser } from './users';

const REAUTHENTICATION_WINDOW_MINUTES = 15;

/** Throws unless `session` is a recent e-mail sign-in or `currentPassword` is correct. */
export async function authorizePasswordChange(
  database: Database,
  session: AuthSession,
  currentPassword: string | undefined,
): Promise<void> {
  const windowStart = getTimestamp(-REAUTHENTICATION_WINDOW_MINUTES * MINUTE_MS);
  if (session.method === 'email' && session.createdAt > windowStart) return;

  if (currentPassword === undefined) {
    throw new ApiError(
      'reauthentication_required',
      `Expected currentPassword or an e-mail sign-in within ${REAUTHENTICATION_WINDOW_MINUTES} minutes`,
    );
  }
  const [user] = await database.select().from(users).where(eq(users.id, session.userId));
  if (!(await verifySecret(user?.passwordHash, currentPassword))) {
    throw new ApiError('invalid_credentials', 'currentPassword is incorrect');
  }
}

/** Revokes every session of the user except `session`. */
export async function changePassword(
  database: Database,
  { userId, tokenHash }: AuthSession,
  password: string,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await transaction
      .delete(authSessions)
      .where(and(eq(authSessions.userId, userId), ne(authSessions.tokenHash, tokenHash)));
  });
}

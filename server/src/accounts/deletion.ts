import { eq } from 'drizzle-orm';

import { getTimestamp } from '../clock';
import { runTransaction, type Database } from '../db/database';
import { authSessions, deletedAccountTokens, emailChallenges, users } from '../db/schema/accounts';
import { convertToAccount, lockUser } from './users';

/** Revokes every token and detaches the address. A daily job removes the records. */
export async function requestAccountDeletion(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const { email } = convertToAccount(await lockUser(transaction, userId));
    await transaction
      .update(users)
      .set({ email: null, passwordHash: null, deletionRequestedAt: getTimestamp() })
      .where(eq(users.id, userId));
    await transaction.delete(emailChallenges).where(eq(emailChallenges.email, email));

    const isOwnSession = eq(authSessions.userId, userId);
    await transaction
      .insert(deletedAccountTokens)
      .select(
        transaction
          .select({ tokenHash: authSessions.tokenHash, expiresAt: authSessions.expiresAt })
          .from(authSessions)
          .where(isOwnSession),
      );
    await transaction.delete(authSessions).where(isOwnSession);
  });
}

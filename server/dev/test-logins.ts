import { eq } from 'drizzle-orm';

import { hashSecret } from '../src/accounts/secrets';
import { findOrCreateUser } from '../src/accounts/users';
import { runTransaction, type Database } from '../src/db/database';
import { users } from '../src/db/schema/accounts';

export const TEST_PASSWORD = 'caplamp-dev';
export const TEST_LOGINS = [{ email: 'new@caplamp.test', description: 'a new learner' }];

/** An existing login keeps its records and gets `TEST_PASSWORD` back. */
export async function createTestLogins(database: Database): Promise<void> {
  const passwordHash = await hashSecret(TEST_PASSWORD);
  for (const { email } of TEST_LOGINS) {
    await runTransaction(database, async (transaction) => {
      const user = await findOrCreateUser(transaction, email);
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    });
  }
}

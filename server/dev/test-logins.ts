import { eq } from 'drizzle-orm';

import { hashSecret } from '../src/accounts/secrets';
import { findOrCreateUser } from '../src/accounts/users';
import { runTransaction, type Database } from '../src/db/database';
import { users } from '../src/db/schema/accounts';
import { applyBatch } from '../src/sync/apply-batch';
import { loadCourse } from './history/course';
import { generateHistory } from './history/generate-history';

export const TEST_PASSWORD = 'caplamp-dev';
export const TEST_LOGINS = [
  { email: 'new@caplamp.test', description: 'a new learner', dayCount: 0 },
  { email: 'history@caplamp.test', description: 'a month of history', dayCount: 30 },
];

/** An existing login keeps its records and gets `TEST_PASSWORD` back. */
export async function createTestLogins(database: Database): Promise<void> {
  const passwordHash = await hashSecret(TEST_PASSWORD);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const { email, dayCount } of TEST_LOGINS) {
    await runTransaction(database, async (transaction) => {
      const user = await findOrCreateUser(transaction, email);
      await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));

      const isNewUser = user.passwordHash === null;
      if (isNewUser && dayCount > 0) {
        const history = generateHistory({ course: loadCourse(), seed: email, dayCount, timeZone });
        await applyBatch(transaction, user, history);
      }
    });
  }
}

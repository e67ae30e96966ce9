import { eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { createAuthSession } from './auth-sessions';
import { verifySecret } from './secrets';
import { convertToAccount, findOrCreateUser, lockUser, type Account } from './users';

interface SignInResult {
  token: string;
  account: Account;
}

export function signInWithVerifiedEmail(database: Database, email: string): Promise<SignInResult> {
  return runTransaction(database, async (transaction) => {
    const user = await findOrCreateUser(transaction, email);
    const token = await createAuthSession(transaction, user.id, 'email');
    return { token, account: convertToAccount(user) };
  });
}

/** Returns null for an unknown address and for a wrong password alike. */
export async function signInWithPassword(
  database: Database,
  email: string,
  password: string,
): Promise<SignInResult | null> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) return null;

  return runTransaction(database, async (transaction) => {
    // A password change during the verification could not have revoked the new session.
    const { passwordHash } = await lockUser(transaction, user.id);
    if (passwordHash !== user.passwordHash) return null;
    const token = await createAuthSession(transaction, user.id, 'password');
    return { token, account: convertToAccount(user) };
  });
}

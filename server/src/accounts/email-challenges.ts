import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { getTimestamp, MINUTE_MS } from '../clock';
import type { Queryable } from '../db/database';
import { emailChallenges } from '../db/schema/accounts';
import { calculateSha256, hashSecret, verifySecret } from './secrets';

export const CHALLENGE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPT_COUNT = 5;

interface EmailChallenge {
  email: string;
  token: string;
  code: string;
}

/** Replaces any earlier challenge for `email`. */
export async function saveEmailChallenge(
  database: Queryable,
  { email, token, code }: EmailChallenge,
): Promise<void> {
  const values = {
    tokenHash: calculateSha256(token),
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: getTimestamp(CHALLENGE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(emailChallenges)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: emailChallenges.email, set: values });
}

/** Of concurrent callers, only the one whose DELETE finds the row gets the address. */
async function consumeChallenge(database: Queryable, tokenHash: string): Promise<string | null> {
  const [challenge] = await database
    .delete(emailChallenges)
    .where(
      and(eq(emailChallenges.tokenHash, tokenHash), gt(emailChallenges.expiresAt, getTimestamp())),
    )
    .returning();
  return challenge?.email ?? null;
}

/** Returns the verified address, or null. */
export function consumeLinkToken(database: Queryable, token: string): Promise<string | null> {
  return consumeChallenge(database, calculateSha256(token));
}

/** Returns the verified address, or null. */
export async function consumeCode(
  database: Queryable,
  email: string,
  code: string,
): Promise<string | null> {
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
  const [challenge] = await database
    .update(emailChallenges)
    .set({ attemptCount: sql`${emailChallenges.attemptCount} + 1` })
    .where(
      and(
        eq(emailChallenges.email, email),
        lt(emailChallenges.attemptCount, MAX_CODE_ATTEMPT_COUNT),
      ),
    )
    .returning();
  const isCodeCorrect = await verifySecret(challenge?.codeHash, code);
  return challenge && isCodeCorrect ? consumeChallenge(database, challenge.tokenHash) : null;
}

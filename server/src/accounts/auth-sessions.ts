import { and, eq, gt, sql } from 'drizzle-orm';

import { DAY_MS, getTimestamp } from '../clock';
import type { Queryable } from '../db/database';
import { definePreparedQuery } from '../db/prepared-query';
import { authSessions, deletedAccountTokens } from '../db/schema/accounts';
import { calculateSha256, generateToken } from './secrets';

const IDLE_TIMEOUT_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export type AuthSession = typeof authSessions.$inferSelect;

const getAuthSessionQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(authSessions)
    .where(
      and(
        eq(authSessions.tokenHash, sql.placeholder('tokenHash')),
        gt(authSessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('select_auth_session'),
);

/** Returns the bearer token. Only its hash is stored. */
export async function createAuthSession(
  database: Queryable,
  userId: string,
  method: AuthSession['method'],
): Promise<string> {
  const token = generateToken();
  await database.insert(authSessions).values({
    tokenHash: calculateSha256(token),
    userId,
    method,
    createdAt: getTimestamp(),
    expiresAt: getTimestamp(IDLE_TIMEOUT_MS),
  });
  return token;
}

/** Finds the unexpired session of `token` and extends its expiry, at most once a day. */
export async function resumeAuthSession(
  database: Queryable,
  token: string,
): Promise<AuthSession | undefined> {
  const tokenHash = calculateSha256(token);
  const [session] = await getAuthSessionQuery(database).execute({ tokenHash, now: getTimestamp() });
  if (session && session.expiresAt < getTimestamp(IDLE_TIMEOUT_MS - RENEWAL_INTERVAL_MS)) {
    await database
      .update(authSessions)
      .set({ expiresAt: getTimestamp(IDLE_TIMEOUT_MS) })
      .where(eq(authSessions.tokenHash, tokenHash));
  }
  return session;
}

export async function revokeAuthSession(database: Queryable, session: AuthSession): Promise<void> {
  await database.delete(authSessions).where(eq(authSessions.tokenHash, session.tokenHash));
}

export async function isDeletedAccountToken(database: Queryable, token: string): Promise<boolean> {
  const hasTokenHash = eq(deletedAccountTokens.tokenHash, calculateSha256(token));
  return (await database.$count(deletedAccountTokens, hasTokenHash)) > 0;
}

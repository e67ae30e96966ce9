import { bigint, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lower case. Null once deletion is requested, which frees the address for a new account. */
  email: text().unique(),
  passwordHash: text(),
  /** The sync cursor. It increases under this row's lock, so it follows commit order. */
  revision: integer().notNull().default(1),
  createdAt: timestampColumn().notNull(),
  deletionRequestedAt: timestampColumn(),
});

/** The owner of a row. The cascade is what purges a deleted account. */
export function userIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const signInMethodEnum = pgEnum('sign_in_method', ['email', 'password']);

export const authSessions = pgTable(
  'auth_sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userIdColumn(),
    method: signInMethodEnum().notNull(),
    createdAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index('auth_sessions_user_id_index').on(table.userId)],
);

/**
 * Outlives the purge and names no user, so that a phone that was offline for weeks still gets
 * `account_deleted` and wipes its data.
 */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: timestampColumn().notNull(),
});

/** The link token and code of the latest sign-in e-mail to an address. */
export const emailChallenges = pgTable('email_challenges', {
  email: text().primaryKey(),
  tokenHash: text().notNull().unique('email_challenges_token_hash_unique'),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});

/** rate-limiter-flexible dictates the names and order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since the Unix epoch. */
  expire: bigint({ mode: 'number' }),
});

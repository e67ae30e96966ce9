import assert from 'node:assert/strict';

import { createEmptyRecords } from '@caplamp/domain/learner';
import { and, eq, isNull, sql } from 'drizzle-orm';

import { getTimestamp } from '../clock';
import type { Queryable } from '../db/database';
import { definePreparedQuery } from '../db/prepared-query';
import { users } from '../db/schema/accounts';
import { profiles } from '../db/schema/learner-records';
import { ApiError } from '../http/errors';

export type User = typeof users.$inferSelect;

export interface Account {
  id: string;
  email: string;
  hasPassword: boolean;
}

const getLockUserQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletionRequestedAt)))
    .for('no key update')
    .prepare('lock_user'),
);

/** Serializes the writes to one user's account and records until `transaction` ends. */
export async function lockUser(transaction: Queryable, userId: string): Promise<User> {
  const [user] = await getLockUserQuery(transaction).execute({ userId });
  if (!user) throw new ApiError('account_deleted', 'The account is deleted');
  return user;
}

/** Locks the user's row until `transaction` ends. */
export async function findOrCreateUser(transaction: Queryable, email: string): Promise<User> {
  const [user] = await transaction
    .insert(users)
    .values({ email, createdAt: getTimestamp() })
    // DO NOTHING would neither lock nor return an existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user);
  await transaction
    .insert(profiles)
    .values({ ...createEmptyRecords().profile, userId: user.id, revision: user.revision })
    .onConflictDoNothing();
  return user;
}

export function convertToAccount({ id, email, passwordHash }: User): Account {
  if (email === null) throw new ApiError('account_deleted', 'The account is deleted');
  return { id, email, hasPassword: passwordHash !== null };
}

import assert from 'node:assert/strict';

import type { UserProfile } from '@caplamp/domain/learner';
import { eq, sql } from 'drizzle-orm';

import { convertToAccount, lockUser } from '../accounts/users';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { RECORD_SELECTION } from '../db/learner-relations';
import { definePreparedQuery } from '../db/prepared-query';
import { users } from '../db/schema/accounts';
import { NO_CHANGES } from './record-changes';
import { getNextRevision, saveChanges } from './save-changes';

const getUserWithProfileQuery = definePreparedQuery((database) =>
  database.query.users
    .findFirst({
      where: eq(users.id, sql.placeholder('userId')),
      with: { profile: RECORD_SELECTION },
    })
    .prepare('select_user_with_profile'),
);

export async function loadAccountAndProfile(database: Queryable, userId: string) {
  const user = await getUserWithProfileQuery(database).execute({ userId });
  assert(user);
  const { id, createdAt, deletionRequestedAt } = user;
  return {
    account: convertToAccount(user),
    profile: { id, createdAt, deletionRequestedAt, ...user.profile },
  };
}

export async function updateProfile(
  database: Database,
  userId: string,
  profileChanges: Partial<UserProfile>,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { profile } = await loadAccountAndProfile(transaction, userId);
    const changes = { ...NO_CHANGES, profile: { ...profile, ...profileChanges } };
    await saveChanges(transaction, { userId, revision: getNextRevision(user) }, changes);
  });
}

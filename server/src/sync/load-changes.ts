import assert from 'node:assert/strict';

import {
  RECENT_ACTIVITY_COUNT,
  RECENT_PLAN_COUNT,
  RECENT_SCORECARD_COUNT,
  type RecordChanges,
} from '@caplamp/domain/learner';
import { desc, eq, gt, sql, type Column } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { RECORD_SELECTION } from '../db/learner-relations';
import { definePreparedQuery } from '../db/prepared-query';
import { users } from '../db/schema/accounts';
import { dailyActivity, dailyPlans, scorecards } from '../db/schema/learner-records';

const CHANGED_RECORDS = {
  ...RECORD_SELECTION,
  where: ({ revision }: { revision: Column }) => gt(revision, sql.placeholder('revision')),
};

const getChangesQuery = definePreparedQuery((database) =>
  database.query.users
    .findFirst({
      columns: {},
      where: eq(users.id, sql.placeholder('userId')),
      with: {
        profile: CHANGED_RECORDS,
        reminder: CHANGED_RECORDS,
        streak: CHANGED_RECORDS,
        cards: CHANGED_RECORDS,
        itemResults: CHANGED_RECORDS,
        skillResults: CHANGED_RECORDS,
        drills: CHANGED_RECORDS,
        passedRules: CHANGED_RECORDS,
        plans: { ...CHANGED_RECORDS, orderBy: desc(dailyPlans.date), limit: RECENT_PLAN_COUNT },
        dailyActivity: {
          ...CHANGED_RECORDS,
          orderBy: desc(dailyActivity.date),
          limit: RECENT_ACTIVITY_COUNT,
        },
        scorecards: {
          ...CHANGED_RECORDS,
          orderBy: [desc(scorecards.createdAt), desc(scorecards.id)],
          limit: RECENT_SCORECARD_COUNT,
        },
      },
    })
    .prepare('select_changes_since'),
);

/** Loads the records written after `revision`, in one round trip. */
export async function loadChangesSince(
  database: Queryable,
  userId: string,
  revision: number,
): Promise<RecordChanges> {
  const changes = await getChangesQuery(database).execute({ userId, revision });
  assert(changes);
  return changes;
}

import assert from 'node:assert/strict';

import { createEmptyRecords, type LearnerRecords } from '@caplamp/domain/learner';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { RECORD_SELECTION } from '../db/learner-relations';
import { definePreparedQuery } from '../db/prepared-query';
import { users } from '../db/schema/accounts';
import * as tables from '../db/schema/learner-records';
import type { RecordKeys } from './record-keys';

function selectByKeys(column: Column, keyName: keyof RecordKeys) {
  const where: SQL = sql`${column} = any(${sql.placeholder(keyName)})`;
  return { ...RECORD_SELECTION, where };
}

const getRecordsQuery = definePreparedQuery((database) =>
  database.query.users
    .findFirst({
      columns: {},
      where: eq(users.id, sql.placeholder('userId')),
      with: {
        profile: RECORD_SELECTION,
        reminder: RECORD_SELECTION,
        streak: RECORD_SELECTION,
        skillResults: RECORD_SELECTION,
        cards: selectByKeys(tables.srsCards.vocabItemId, 'vocabItemIds'),
        plans: selectByKeys(tables.dailyPlans.date, 'dates'),
        dailyActivity: selectByKeys(tables.dailyActivity.date, 'dates'),
        itemResults: selectByKeys(tables.itemResults.refId, 'refIds'),
        drills: selectByKeys(tables.safetyDrills.nodeId, 'nodeIds'),
        passedRules: selectByKeys(tables.passedRules.ruleId, 'ruleIds'),
        scorecards: selectByKeys(tables.scorecards.id, 'scorecardIds'),
      },
    })
    .prepare('select_records_by_keys'),
);

function indexByKey<Key extends string, Row extends Record<Key, string>>(rows: Row[], key: Key) {
  return Object.fromEntries<Row>(rows.map((row) => [row[key], row]));
}

/** Loads the singletons, the skill results and the records of `keys`, in one round trip. */
export async function loadRecords(
  database: Queryable,
  userId: string,
  keys: RecordKeys,
): Promise<LearnerRecords> {
  const rows = await getRecordsQuery(database).execute({ userId, ...keys });
  assert(rows);
  const defaults = createEmptyRecords();
  return {
    profile: rows.profile,
    reminder: rows.reminder ?? defaults.reminder,
    streak: rows.streak ?? defaults.streak,
    cards: indexByKey(rows.cards, 'vocabItemId'),
    plans: indexByKey(rows.plans, 'date'),
    dailyActivity: indexByKey(rows.dailyActivity, 'date'),
    itemResults: indexByKey(rows.itemResults, 'refId'),
    skillResults: indexByKey(rows.skillResults, 'skill'),
    drills: indexByKey(rows.drills, 'nodeId'),
    passedRules: indexByKey(rows.passedRules, 'ruleId'),
    scorecards: indexByKey(rows.scorecards, 'id'),
  };
}

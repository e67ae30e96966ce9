import type { SafetyDrill } from '../drill';
import type { DailyPlan } from '../plan/tasks';
import type { Scorecard } from '../scoring';
import type { SrsCard } from '../srs';
import type { Streak } from '../streak';
import type {
  DailyActivity,
  ItemResult,
  LearnerRecords,
  PassedRule,
  ReminderSetting,
  SkillResult,
  UserProfile,
} from './records';

/** A phone keeps, and the server sends, only this many of the latest records. */
export const RECENT_PLAN_COUNT = 7;
export const RECENT_ACTIVITY_COUNT = 35;
export const RECENT_SCORECARD_COUNT = 20;

/** The records changed since a sync cursor. A null singleton is unchanged. */
export interface RecordChanges {
  profile: UserProfile | null;
  reminder: ReminderSetting | null;
  streak: Streak | null;
  cards: SrsCard[];
  plans: DailyPlan[];
  dailyActivity: DailyActivity[];
  itemResults: ItemResult[];
  skillResults: SkillResult[];
  drills: SafetyDrill[];
  passedRules: PassedRule[];
  scorecards: Scorecard[];
}

function upsertRecords<Key extends string, Value extends Record<Key, string>>(
  collection: Record<string, Value>,
  changedRecords: Value[],
  key: Key,
): Record<string, Value> {
  const changedEntries = changedRecords.map((record): [string, Value] => [record[key], record]);
  return { ...collection, ...Object.fromEntries(changedEntries) };
}

/** Equal times are ordered by descending key, as on the server. */
function keepLatestRecords<Key extends string, Value extends Record<Key, string>>(
  collection: Record<string, Value>,
  timeKey: Key,
  maxCount: number,
): Record<string, Value> {
  const entries = Object.entries(collection).sort(
    ([firstKey, first], [secondKey, second]) =>
      Date.parse(second[timeKey]) - Date.parse(first[timeKey]) || (firstKey < secondKey ? 1 : -1),
  );
  return Object.fromEntries(entries.slice(0, maxCount));
}

export function mergeRecordChanges(
  records: LearnerRecords,
  changes: RecordChanges,
): LearnerRecords {
  const plans = upsertRecords(records.plans, changes.plans, 'date');
  const dailyActivity = upsertRecords(records.dailyActivity, changes.dailyActivity, 'date');
  const scorecards = upsertRecords(records.scorecards, changes.scorecards, 'id');
  return {
    profile: changes.profile ?? records.profile,
    reminder: changes.reminder ?? records.reminder,
    streak: changes.streak ?? records.streak,
    cards: upsertRecords(records.cards, changes.cards, 'vocabItemId'),
    plans: keepLatestRecords(plans, 'date', RECENT_PLAN_COUNT),
    dailyActivity: keepLatestRecords(dailyActivity, 'date', RECENT_ACTIVITY_COUNT),
    itemResults: upsertRecords(records.itemResults, changes.itemResults, 'refId'),
    skillResults: upsertRecords(records.skillResults, changes.skillResults, 'skill'),
    drills: upsertRecords(records.drills, changes.drills, 'nodeId'),
    passedRules: upsertRecords(records.passedRules, changes.passedRules, 'ruleId'),
    scorecards: keepLatestRecords(scorecards, 'createdAt', RECENT_SCORECARD_COUNT),
  };
}

// The records that phones receive. Content ids have no foreign key, so that removing content never
// removes a learner's history. Every primary key starts with `userId`.
import { SKILLS } from '@caplamp/domain/common';
import type { SkillScores } from '@caplamp/domain/learner';
import type { Task } from '@caplamp/domain/plan';
import type { Scorecard } from '@caplamp/domain/scoring';
import { CARD_STATES } from '@caplamp/domain/srs';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { timestampColumn } from './columns';
import { levelEnum, uiLanguageEnum, workSettingEnum } from './enums';

export const cardStateEnum = pgEnum('card_state', CARD_STATES);
export const skillEnum = pgEnum('skill', SKILLS);
export const sessionKindEnum = pgEnum('session_kind', ['lesson', 'roleplay']);

/** `revision` is the value of `users.revision` that last wrote the row. */
function createSyncColumns() {
  return { userId: userIdColumn(), revision: integer().notNull() };
}

export const profiles = pgTable(
  'profiles',
  {
    ...createSyncColumns(),
    displayName: text(),
    settings: workSettingEnum().array().notNull(),
    uiLanguage: uiLanguageEnum().notNull(),
    timezone: text().notNull(),
    level: levelEnum(),
    placedAt: timestampColumn(),
    placementScores: jsonb().$type<SkillScores>(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const reminders = pgTable(
  'reminders',
  {
    ...createSyncColumns(),
    enabled: boolean().notNull(),
    time: text().notNull(),
    days: integer().array().notNull(),
    pushToken: text(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const streaks = pgTable(
  'streaks',
  {
    ...createSyncColumns(),
    current: integer().notNull(),
    best: integer().notNull(),
    lastActiveDate: date(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const srsCards = pgTable(
  'srs_cards',
  {
    ...createSyncColumns(),
    vocabItemId: text().notNull(),
    ease: doublePrecision().notNull(),
    intervalDays: integer().notNull(),
    repetitions: integer().notNull(),
    dueAt: timestampColumn().notNull(),
    lapses: integer().notNull(),
    state: cardStateEnum().notNull(),
    introducedOn: date(),
    lastEventId: uuid(),
    lastEventAt: timestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.vocabItemId] })],
);

export const dailyPlans = pgTable(
  'daily_plans',
  {
    ...createSyncColumns(),
    date: date().notNull(),
    tasks: jsonb().$type<Task[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('daily_plans_revision_index').on(table.userId, table.revision),
  ],
);

export const dailyActivity = pgTable(
  'daily_activity',
  {
    ...createSyncColumns(),
    date: date().notNull(),
    taskCount: integer().notNull(),
    completedTasks: jsonb().$type<Task[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('daily_activity_revision_index').on(table.userId, table.revision),
  ],
);

export const itemResults = pgTable(
  'item_results',
  {
    ...createSyncColumns(),
    refId: text().notNull(),
    bestScore: integer(),
    lastCompletedAt: timestampColumn().notNull(),
    lastSafetyErrorCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.refId] })],
);

export const skillResults = pgTable(
  'skill_results',
  {
    ...createSyncColumns(),
    skill: skillEnum().notNull(),
    scoreSum: integer().notNull(),
    sessionCount: integer().notNull(),
    recentScores: integer().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.skill] })],
);

export const safetyDrills = pgTable(
  'safety_drills',
  {
    ...createSyncColumns(),
    nodeId: text().notNull(),
    ruleIds: text().array().notNull(),
    passCount: integer().notNull(),
    dueDate: date(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.nodeId] })],
);

export const passedRules = pgTable(
  'passed_rules',
  {
    ...createSyncColumns(),
    ruleId: text().notNull(),
    nodeId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.ruleId] })],
);

export const scorecards = pgTable(
  'scorecards',
  {
    ...createSyncColumns(),
    id: uuid().notNull(),
    sessionId: uuid().notNull(),
    kind: sessionKindEnum().notNull(),
    refId: text().notNull(),
    title: text().notNull(),
    skill: skillEnum().notNull(),
    score: integer().notNull(),
    languageScore: integer().notNull(),
    turnCount: integer().notNull(),
    passedTurnCount: integer().notNull(),
    uncheckedTurnCount: integer().notNull(),
    pendingFeedbackCount: integer().notNull(),
    maintain: jsonb().$type<Scorecard['maintain']>().notNull(),
    correct: jsonb().$type<Scorecard['correct']>().notNull(),
    safetyErrors: jsonb().$type<Scorecard['safetyErrors']>().notNull(),
    missedTerms: text().array().notNull(),
    report: jsonb().$type<Scorecard['report']>().notNull(),
    createdAt: timestampColumn().notNull(),
    feedbackReceivedAt: timestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('scorecards_revision_index').on(table.userId, table.revision),
    index('scorecards_created_at_index').on(table.userId, table.createdAt, table.id),
  ],
);

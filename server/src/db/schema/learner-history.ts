// What learners did. Phones receive only the records that are derived from it.
import type { PlacementSkill } from '@caplamp/domain/common';
import type { SkillScores } from '@caplamp/domain/learner';
import { TASK_TYPES } from '@caplamp/domain/plan';
import type { Turn } from '@caplamp/domain/scoring';
import { GRADES } from '@caplamp/domain/srs';
import { date, integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { timestampColumn } from './columns';
import { levelEnum } from './enums';
import { sessionKindEnum } from './learner-records';

export const gradeEnum = pgEnum('grade', GRADES);
export const taskTypeEnum = pgEnum('task_type', TASK_TYPES);
export const sessionStateEnum = pgEnum('session_state', ['in_progress', 'completed', 'abandoned']);

/** The ids that make a resent operation a no-op. */
export const appliedOperations = pgTable(
  'applied_operations',
  { userId: userIdColumn(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** `revision` and `batchIndex` give the arrival order. */
export const cardEvents = pgTable(
  'card_events',
  {
    userId: userIdColumn(),
    vocabItemId: text().notNull(),
    revision: integer().notNull(),
    batchIndex: integer().notNull(),
    id: uuid().notNull(),
    /** Null for the restoration of a suspended card. */
    grade: gradeEnum(),
    previousEventId: uuid(),
    occurredAt: timestampColumn().notNull(),
    localDate: date().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.vocabItemId, table.revision, table.batchIndex] }),
  ],
);

export const taskCompletions = pgTable(
  'task_completions',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    type: taskTypeEnum().notNull(),
    refId: text(),
    occurredAt: timestampColumn().notNull(),
    localDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const sessions = pgTable(
  'sessions',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    kind: sessionKindEnum().notNull(),
    refId: text().notNull(),
    state: sessionStateEnum().notNull(),
    startedAt: timestampColumn().notNull(),
    endedAt: timestampColumn(),
    turns: jsonb().$type<Turn[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

interface PlacementAnswer {
  itemId: string;
  answer: string;
  correct: boolean;
  skill: PlacementSkill;
}

export const placementAttempts = pgTable(
  'placement_attempts',
  {
    userId: userIdColumn(),
    id: uuid().notNull(),
    startedAt: timestampColumn().notNull(),
    finishedAt: timestampColumn().notNull(),
    items: jsonb().$type<PlacementAnswer[]>().notNull(),
    resultLevel: levelEnum().notNull(),
    skillScores: jsonb().$type<SkillScores>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

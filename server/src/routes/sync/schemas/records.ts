import {
  MAX_DISPLAY_NAME_LENGTH,
  PLACEMENT_SKILLS,
  SKILLS,
  UI_LANGUAGES,
} from '@caplamp/domain/common';
import { TASK_TYPES } from '@caplamp/domain/plan';
import { CARD_STATES } from '@caplamp/domain/srs';
import { z } from '@hono/zod-openapi';

import { contentIdSchema, levelSchema, workSettingSchema } from '../../../catalogue/schemas/common';
import { containsUnstorableText, UNSTORABLE_TEXT_MESSAGE } from '../../../db/storable-text';
import {
  clientIdSchema,
  countSchema,
  createTextSchema,
  localDateSchema,
  scoreSchema,
  timestampSchema,
} from './common';
import { scorecardSchema } from './scorecard';

/** Null means not assessed. */
const skillScoresSchema = z
  .object({
    vocabulary: scoreSchema.nullable(),
    grammar: scoreSchema.nullable(),
    listening: scoreSchema.nullable(),
    speaking: scoreSchema.nullable(),
  })
  .openapi('SkillScores');

const editableProfileShape = {
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  settings: z.array(workSettingSchema).min(1).max(3),
  uiLanguage: z.enum(UI_LANGUAGES),
  timezone: z.string().min(1).max(64),
};

export const profileChangesSchema = z
  .object(editableProfileShape)
  .partial()
  .refine((changes) => !containsUnstorableText(changes), UNSTORABLE_TEXT_MESSAGE)
  .openapi('ProfileChanges');

export const profileSchema = z
  .object({
    ...editableProfileShape,
    /** Null, with empty `settings`, until Onboarding is finished. */
    displayName: z.string().nullable(),
    settings: z.array(workSettingSchema),
    level: z.union([levelSchema, z.null()]),
    placedAt: timestampSchema.nullable(),
    placementScores: z.union([skillScoresSchema, z.null()]),
  })
  .openapi('UserProfile');

export const reminderSchema = z
  .object({
    enabled: z.boolean(),
    time: z.iso.time({ precision: -1 }),
    /** 0 is Sunday. */
    days: z.array(z.int().min(0).max(6)).max(7),
    pushToken: z.string().max(200).nullable(),
  })
  .openapi('ReminderSetting');

export const placementAttemptSchema = z
  .object({
    id: clientIdSchema,
    startedAt: timestampSchema,
    items: z
      .array(
        z.object({
          itemId: contentIdSchema,
          /** Empty for "I don't know". */
          answer: z.string().max(4000),
          correct: z.boolean(),
          skill: z.enum(PLACEMENT_SKILLS),
        }),
      )
      .max(30),
    resultLevel: levelSchema,
    skillScores: skillScoresSchema,
  })
  .openapi('PlacementAttempt');

export const taskSchema = z
  .object({ type: z.enum(TASK_TYPES), refId: contentIdSchema.nullable() })
  .openapi('Task');

const cardSchema = z
  .object({
    vocabItemId: contentIdSchema,
    ease: z.number(),
    intervalDays: countSchema,
    repetitions: countSchema,
    dueAt: timestampSchema,
    lapses: countSchema,
    state: z.enum(CARD_STATES),
    introducedOn: localDateSchema.nullable(),
    lastEventId: clientIdSchema.nullable(),
    lastEventAt: timestampSchema.nullable(),
  })
  .openapi('SrsCard');

const streakSchema = z
  .object({ current: countSchema, best: countSchema, lastActiveDate: localDateSchema.nullable() })
  .openapi('Streak');

const dailyPlanSchema = z
  .object({ date: localDateSchema, tasks: z.array(taskSchema) })
  .openapi('DailyPlan');

const dailyActivitySchema = z
  .object({ date: localDateSchema, taskCount: countSchema, completedTasks: z.array(taskSchema) })
  .openapi('DailyActivity');

const itemResultSchema = z
  .object({
    refId: contentIdSchema,
    /** Null while the item's only score is provisional. */
    bestScore: scoreSchema.nullable(),
    lastCompletedAt: timestampSchema,
    lastSafetyErrorCount: countSchema,
  })
  .openapi('ItemResult');

const skillResultSchema = z
  .object({
    skill: z.enum(SKILLS),
    scoreSum: z.int(),
    sessionCount: countSchema,
    recentScores: z.array(scoreSchema),
  })
  .openapi('SkillResult');

const safetyDrillSchema = z
  .object({
    nodeId: contentIdSchema,
    ruleIds: z.array(contentIdSchema),
    passCount: countSchema,
    dueDate: localDateSchema.nullable(),
  })
  .openapi('SafetyDrill');

const passedRuleSchema = z
  .object({ ruleId: contentIdSchema, nodeId: contentIdSchema })
  .openapi('PassedRule');

/** The records changed since a cursor. A null singleton is unchanged. */
export const recordChangesSchema = z
  .object({
    profile: z.union([profileSchema, z.null()]),
    reminder: z.union([reminderSchema, z.null()]),
    streak: z.union([streakSchema, z.null()]),
    cards: z.array(cardSchema),
    plans: z.array(dailyPlanSchema),
    dailyActivity: z.array(dailyActivitySchema),
    itemResults: z.array(itemResultSchema),
    skillResults: z.array(skillResultSchema),
    drills: z.array(safetyDrillSchema),
    passedRules: z.array(passedRuleSchema),
    scorecards: z.array(scorecardSchema),
  })
  .openapi('RecordChanges');

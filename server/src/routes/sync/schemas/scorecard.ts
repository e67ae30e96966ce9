import { SKILLS } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import { contentIdSchema, contentTextSchema } from '../../../catalogue/schemas/common';
import {
  clientIdSchema,
  countSchema,
  freeTextSchema,
  scoreSchema,
  timestampSchema,
} from './common';
import { sessionKindSchema } from './session';

const phraseListSchema = z.array(contentTextSchema).max(100);

/** One line of Maintain or Correct. It is structured so that it shows in any interface language. */
const feedbackItemSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('radio_procedure'), callCount: countSchema }),
    z.object({ kind: z.literal('repeat_requested'), quote: freeTextSchema }),
    z.object({ kind: z.literal('over_and_out'), quote: freeTextSchema }),
    z.object({
      kind: z.literal('safe_first_attempt'),
      ruleId: contentIdSchema,
      quote: freeTextSchema,
    }),
    z.object({
      kind: z.literal('corrected_on_retry'),
      ruleId: contentIdSchema,
      quote: freeTextSchema,
      correction: contentTextSchema,
    }),
    z.object({ kind: z.literal('key_terms_used'), terms: phraseListSchema }),
    z.object({ kind: z.literal('key_terms_missed'), terms: phraseListSchema }),
    z.object({ kind: z.literal('facts_missed'), quote: freeTextSchema, facts: phraseListSchema }),
    z.object({
      kind: z.literal('language_error'),
      languageRuleId: contentIdSchema,
      quote: freeTextSchema,
      correction: contentTextSchema,
    }),
    z.object({
      kind: z.literal('correct_answer'),
      exerciseId: contentIdSchema,
      quote: freeTextSchema,
    }),
    z.object({
      kind: z.literal('wrong_answer'),
      exerciseId: contentIdSchema,
      quote: freeTextSchema,
      correction: contentTextSchema,
    }),
    z.object({ kind: z.literal('model_comment'), comment: contentTextSchema }),
  ])
  .openapi('FeedbackItem');

const safetyErrorSchema = z
  .object({
    ruleId: contentIdSchema,
    nodeId: contentIdSchema,
    said: freeTextSchema,
    /** The offsets of the offending words in `said`. */
    span: z.object({ start: countSchema, end: countSchema }).nullable(),
    corrected: contentTextSchema,
    /** False for a violation that the server found after the session. */
    penalized: z.boolean(),
  })
  .openapi('SafetyError');

export const scorecardSchema = z
  .object({
    id: clientIdSchema,
    sessionId: clientIdSchema,
    kind: sessionKindSchema,
    refId: contentIdSchema,
    /** The item's English title, shown when the item has left the catalogue. */
    title: contentTextSchema,
    skill: z.enum(SKILLS),
    score: scoreSchema,
    /** The mean of the turn scores, before the safety penalty. */
    languageScore: scoreSchema,
    turnCount: countSchema,
    /** Role-play turns that were safe on the first attempt, or keyed exercises answered correctly. */
    passedTurnCount: countSchema,
    uncheckedTurnCount: countSchema,
    pendingFeedbackCount: countSchema,
    maintain: z.array(feedbackItemSchema).max(100),
    correct: z.array(feedbackItemSchema).max(100),
    safetyErrors: z.array(safetyErrorSchema).max(100),
    missedTerms: phraseListSchema,
    /** The incident report, in the learner's words. Empty for other items. */
    report: z
      .array(
        z.object({
          fieldId: contentIdSchema,
          label: contentTextSchema,
          value: freeTextSchema.nullable(),
          modelValue: contentTextSchema,
        }),
      )
      .max(20),
    createdAt: timestampSchema,
    /** When the server added pending feedback or safety checks. */
    feedbackReceivedAt: timestampSchema.nullable(),
  })
  .openapi('Scorecard');

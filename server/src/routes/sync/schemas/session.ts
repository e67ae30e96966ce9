import { z } from '@hono/zod-openapi';

import { contentIdSchema } from '../../../catalogue/schemas/common';
import {
  clientIdSchema,
  countSchema,
  freeTextSchema,
  scoreSchema,
  timestampSchema,
} from './common';

export const sessionKindSchema = z.enum(['lesson', 'roleplay']);

const turnSchema = z
  .object({
    nodeId: contentIdSchema.nullable(),
    exerciseId: contentIdSchema.nullable(),
    /** The final attempt. */
    transcript: freeTextSchema,
    audioDurationMs: countSchema,
    edited: z.boolean(),
    matchedIntent: contentIdSchema.nullable(),
    /** The ids of the rules that were checked. */
    checkedRuleIds: z.array(contentIdSchema).max(30),
    /** The ids of the rules that any attempt violated. */
    safetyViolations: z.array(contentIdSchema).max(30),
    /** The ids of the `ai_check` rules that could not run. The server runs them after sync. */
    uncheckedRuleIds: z.array(contentIdSchema).max(30),
    retryCount: countSchema,
    /** Null while the feedback on a free-text answer is pending. */
    score: scoreSchema.nullable(),
  })
  .openapi('Turn');

export const sessionSchema = z
  .object({
    id: clientIdSchema,
    kind: sessionKindSchema,
    refId: contentIdSchema,
    state: z.enum(['in_progress', 'completed', 'abandoned']),
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    turns: z.array(turnSchema).max(60),
  })
  .openapi('Session');

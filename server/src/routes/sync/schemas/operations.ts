import { GRADES } from '@caplamp/domain/srs';
import { z } from '@hono/zod-openapi';

import { contentIdSchema } from '../../../catalogue/schemas/common';
import { containsUnstorableText, UNSTORABLE_TEXT_MESSAGE } from '../../../db/storable-text';
import { clientIdSchema, localDateSchema, timestampSchema } from './common';
import {
  placementAttemptSchema,
  profileChangesSchema,
  reminderSchema,
  taskSchema,
} from './records';
import { scorecardSchema } from './scorecard';
import { sessionSchema } from './session';

function createOperationSchema<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({
    id: clientIdSchema,
    occurredAt: timestampSchema,
    localDate: localDateSchema,
    type: z.literal(type),
    ...shape,
  });
}

export const operationSchema = z
  .discriminatedUnion('type', [
    createOperationSchema('update_profile', { changes: profileChangesSchema }),
    createOperationSchema('save_reminder', { reminder: reminderSchema }),
    createOperationSchema('skip_placement', {}),
    createOperationSchema('finish_placement', { attempt: placementAttemptSchema }),
    createOperationSchema('save_plan', {
      date: localDateSchema,
      tasks: z.array(taskSchema).max(5),
    }),
    createOperationSchema('complete_task', { task: taskSchema }),
    createOperationSchema('add_cards', { vocabItemIds: z.array(contentIdSchema).max(100) }),
    createOperationSchema('review_card', {
      vocabItemId: contentIdSchema,
      grade: z.enum(GRADES),
      previousEventId: clientIdSchema.nullable(),
    }),
    createOperationSchema('restore_card', {
      vocabItemId: contentIdSchema,
      previousEventId: clientIdSchema.nullable(),
    }),
    createOperationSchema('complete_session', {
      session: sessionSchema,
      scorecard: scorecardSchema,
    }).refine(
      ({ session, scorecard }) => scorecard.sessionId === session.id,
      'Expected scorecard.sessionId to equal session.id',
    ),
    createOperationSchema('abandon_session', { session: sessionSchema }),
    createOperationSchema('answer_drill', {
      nodeId: contentIdSchema,
      violatedRuleIds: z.array(contentIdSchema).max(30),
    }),
  ])
  .refine((operation) => !containsUnstorableText(operation), UNSTORABLE_TEXT_MESSAGE)
  .openapi('Operation');

export type SyncOperation = z.infer<typeof operationSchema>;

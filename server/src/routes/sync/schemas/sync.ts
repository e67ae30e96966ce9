import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';
import { z } from '@hono/zod-openapi';

import { timestampSchema } from './common';
import { operationSchema } from './operations';
import { recordChangesSchema } from './records';

export const syncRequestSchema = z
  .object({
    /** The `cursor` of the previous response, or 0. */
    cursor: z.int().min(0),
    operations: z.array(operationSchema).max(MAX_SYNC_BATCH_SIZE),
  })
  .openapi('SyncRequest');

/** What the route validates as a whole. Each operation is validated separately. */
export const syncEnvelopeSchema = syncRequestSchema.extend({
  operations: z.array(z.unknown()).max(MAX_SYNC_BATCH_SIZE),
});

export const syncResponseSchema = z
  .object({
    cursor: z.int(),
    /** Operations that this request or an earlier one applied. */
    acknowledgedIds: z.array(z.uuid()),
    /** Invalid operations, by their index in the request. A resend would fail again. */
    rejected: z.array(z.object({ index: z.int(), message: z.string() })),
    changes: recordChangesSchema,
    /** Lets a phone detect that its date is in the future. */
    serverTime: timestampSchema,
  })
  .openapi('SyncResponse');

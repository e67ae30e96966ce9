import { createRoute } from '@hono/zod-openapi';

import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi';
import { syncEnvelopeSchema, syncRequestSchema, syncResponseSchema } from './schemas/sync';

/** The documented contract, with the full `Operation` union. */
export const syncRoute = createRoute({
  operationId: 'syncRecords',
  method: 'post',
  path: '/sync',
  summary: 'Apply queued operations and get the records changed since a cursor',
  description:
    'Each operation id is applied once. An invalid operation does not block the others. The body may have `Content-Encoding: gzip`.',
  request: { body: describeJsonBody(syncRequestSchema) },
  responses: {
    200: describeJsonResponse(syncResponseSchema, 'The valid operations are committed'),
    ...describeErrors(400, 401, 413),
  },
});

/** The route as served: its validator leaves the operations to the handler. */
export const syncEnvelopeRoute = createRoute({
  ...syncRoute,
  hide: true,
  request: { body: describeJsonBody(syncEnvelopeSchema) },
});

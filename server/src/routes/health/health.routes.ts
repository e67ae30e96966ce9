import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonResponse } from '../../http/openapi';

export const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  summary: 'Check the server and its database',
  security: [],
  responses: {
    200: describeJsonResponse(z.object({ status: z.literal('ok') }), 'The database answers'),
    ...describeErrors(503),
  },
});

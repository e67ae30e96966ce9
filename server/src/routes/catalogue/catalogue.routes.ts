import { createRoute, z } from '@hono/zod-openapi';

import { catalogueChangesSchema } from '../../catalogue/schemas/catalogue-changes';
import { describeErrors, describeJsonResponse } from '../../http/openapi';

export const getCatalogueRoute = createRoute({
  method: 'get',
  path: '/catalogue',
  operationId: 'getCatalogue',
  summary: 'The published catalogue, or its changes since a cursor',
  request: {
    query: z.object({
      since: z.string().optional().openapi({
        description:
          "The previous reply's cursor. When missing or unknown, the reply is a snapshot.",
      }),
    }),
  },
  responses: {
    200: describeJsonResponse(catalogueChangesSchema, 'The changes and the next cursor'),
    ...describeErrors(401),
  },
});

import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';
import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonResponse } from '../../http/openapi';
import { scorecardSchema } from '../sync/schemas/scorecard';
import { scorecardCursorSchema } from './scorecard-cursor';

const MAX_PAGE_SIZE = 100;

const scorecardPageSchema = z
  .object({ scorecards: z.array(scorecardSchema), nextCursor: z.string().nullable() })
  .openapi('ScorecardPage');

export const listScorecardsRoute = createRoute({
  operationId: 'listScorecards',
  method: 'get',
  path: '/scorecards',
  summary: 'List scorecards, newest first',
  request: {
    query: z.object({
      before: scorecardCursorSchema.optional().openapi({
        description: "A page's `nextCursor`, or `<createdAt>_<id>` of the oldest known scorecard.",
      }),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(RECENT_SCORECARD_COUNT),
    }),
  },
  responses: {
    200: describeJsonResponse(scorecardPageSchema, 'A page; `nextCursor` is null on the last one'),
    ...describeErrors(400, 401),
  },
});

export const getScorecardRoute = createRoute({
  operationId: 'getScorecard',
  method: 'get',
  path: '/scorecards/{id}',
  summary: 'Get a scorecard',
  request: { params: z.object({ id: z.uuid() }) },
  responses: {
    200: describeJsonResponse(scorecardSchema, 'The scorecard'),
    ...describeErrors(400, 401, 404),
  },
});

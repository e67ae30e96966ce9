import { createRoute, z } from '@hono/zod-openapi';

import { contentIdSchema } from '../../catalogue/schemas/common';
import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi';
import { freeTextSchema, scoreSchema } from '../sync/schemas/common';

const ERROR_RESPONSES = describeErrors(400, 401, 404, 413, 429, 503);

const nodeAnswerSchema = z
  .strictObject({ nodeId: contentIdSchema, transcript: freeTextSchema })
  .openapi('NodeAnswer');

const feedbackRequestSchema = z
  .union([
    nodeAnswerSchema,
    z.strictObject({ exerciseId: contentIdSchema, transcript: freeTextSchema }),
    z.strictObject({ placementItemId: contentIdSchema, transcript: freeTextSchema }),
  ])
  .openapi('FeedbackRequest');

const feedbackSchema = z
  .object({ score: scoreSchema, maintain: z.array(z.string()), correct: z.array(z.string()) })
  .openapi('ModelFeedback');

export const checkSafetyRoute = createRoute({
  operationId: 'checkSafety',
  method: 'post',
  path: '/ai/safety-check',
  summary: "Check an answer against the node's `ai_check` rules",
  description: 'Any status other than 200 means that the answer is unchecked, not that it is safe.',
  request: { body: describeJsonBody(nodeAnswerSchema) },
  responses: {
    200: describeJsonResponse(
      z.object({ violatedRuleIds: z.array(contentIdSchema) }),
      'The violated rules, most severe first',
    ),
    ...ERROR_RESPONSES,
  },
});

export const matchIntentRoute = createRoute({
  operationId: 'matchIntent',
  method: 'post',
  path: '/ai/match-intent',
  summary: "Match an answer to one of the node's intents",
  request: { body: describeJsonBody(nodeAnswerSchema) },
  responses: {
    200: describeJsonResponse(
      z.object({ intent: contentIdSchema.nullable() }),
      "A branch's intent, `request_repeat`, or null when none matches",
    ),
    ...ERROR_RESPONSES,
  },
});

export const generateFeedbackRoute = createRoute({
  operationId: 'generateFeedback',
  method: 'post',
  path: '/ai/feedback',
  summary: 'Rate the answer to a node, a free-text exercise or a spoken placement item',
  request: { body: describeJsonBody(feedbackRequestSchema) },
  responses: {
    200: describeJsonResponse(feedbackSchema, "The score, and comments in the profile's language"),
    ...ERROR_RESPONSES,
  },
});

import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi';
import { accountSchema } from '../account/account.schemas';
import { timestampSchema } from '../sync/schemas/common';
import { profileChangesSchema, profileSchema } from '../sync/schemas/records';

const meSchema = z
  .object({
    account: accountSchema,
    profile: profileSchema.extend({
      id: z.uuid(),
      createdAt: timestampSchema,
      deletionRequestedAt: timestampSchema.nullable(),
    }),
  })
  .openapi('Me');

export const getMeRoute = createRoute({
  operationId: 'getMe',
  method: 'get',
  path: '/me',
  summary: 'Get the account and profile',
  responses: {
    200: describeJsonResponse(meSchema, 'The account and profile'),
    ...describeErrors(401),
  },
});

export const updateMeRoute = createRoute({
  operationId: 'updateMe',
  method: 'put',
  path: '/me',
  summary: 'Change the given fields of the profile',
  request: { body: describeJsonBody(profileChangesSchema) },
  responses: {
    200: describeJsonResponse(meSchema, 'The account and the changed profile'),
    ...describeErrors(400, 401, 413),
  },
});

import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonBody } from '../../http/openapi';
import { enteredPasswordSchema, newPasswordSchema } from './account.schemas';

export const signOutRoute = createRoute({
  operationId: 'signOut',
  method: 'post',
  path: '/auth/signout',
  summary: 'Revoke the bearer token',
  responses: { 204: { description: 'The token is revoked' }, ...describeErrors(401) },
});

export const setPasswordRoute = createRoute({
  operationId: 'setPassword',
  method: 'put',
  path: '/account/password',
  summary: 'Set or change the password',
  description: 'Needs `currentPassword`, or an e-mail sign-in within the last 15 minutes.',
  request: {
    body: describeJsonBody(
      z.object({ password: newPasswordSchema, currentPassword: enteredPasswordSchema.optional() }),
    ),
  },
  responses: {
    204: { description: "The password is set and the account's other tokens are revoked" },
    ...describeErrors(400, 401, 403, 413, 429),
  },
});

export const deleteAccountRoute = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  summary: 'Delete the account',
  responses: {
    204: { description: 'Every token is revoked, and a daily job will purge the records' },
    ...describeErrors(401),
  },
});

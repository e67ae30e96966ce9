import { MAX_EMAIL_LENGTH, UI_LANGUAGES } from '@caplamp/domain/common';
import { createRoute, z } from '@hono/zod-openapi';

import { describeErrors, describeJsonBody, describeJsonResponse } from '../../http/openapi';
import { accountSchema, enteredPasswordSchema } from '../account/account.schemas';

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** Any short string is accepted, so that a mistyped code or truncated token gives `invalid_code`. */
const secretSchema = z.string().min(1).max(200);

const verifyRequestSchema = z
  .union([
    z.object({
      email: emailSchema,
      code: secretSchema.overwrite((code) => code.replace(/[\s-]/g, '')),
    }),
    z.object({ token: secretSchema }),
  ])
  .openapi('VerifyRequest');

const signInResponses = {
  200: describeJsonResponse(
    z.object({ token: z.string(), account: accountSchema }).openapi('SignInResponse'),
    'The bearer token and its account',
  ),
  ...describeErrors(400, 401, 413, 429),
};

export const sendEmailLinkRoute = createRoute({
  operationId: 'sendEmailLink',
  method: 'post',
  path: '/auth/email-link',
  summary: 'Send a sign-in link and code by e-mail',
  security: [],
  request: {
    body: describeJsonBody(
      z.object({ email: emailSchema, language: z.enum(UI_LANGUAGES).default('en') }),
    ),
  },
  responses: {
    204: { description: 'The e-mail is sent, whether or not the address has an account' },
    ...describeErrors(400, 413, 429, 503),
  },
});

export const getSignInPageRoute = createRoute({
  operationId: 'getSignInPage',
  method: 'get',
  path: '/auth/link',
  summary: 'Show the page that hands an e-mail link over to the app',
  description: 'Does not consume the token, because mail scanners open links.',
  security: [],
  request: { query: z.object({ token: z.string().optional(), language: z.string().optional() }) },
  responses: {
    200: { description: 'The page', content: { 'text/html': { schema: z.string() } } },
  },
});

export const verifyEmailRoute = createRoute({
  operationId: 'verifyEmail',
  method: 'post',
  path: '/auth/verify',
  summary: 'Sign in with the code or link token of an e-mail',
  description: 'Creates the account on first use.',
  security: [],
  request: { body: describeJsonBody(verifyRequestSchema) },
  responses: signInResponses,
});

export const signInWithPasswordRoute = createRoute({
  operationId: 'signInWithPassword',
  method: 'post',
  path: '/auth/password',
  summary: 'Sign in with a password',
  security: [],
  request: {
    body: describeJsonBody(z.object({ email: emailSchema, password: enteredPasswordSchema })),
  },
  responses: signInResponses,
});

import { OpenAPIHono, type z } from '@hono/zod-openapi';

import type { AuthSession } from '../accounts/auth-sessions';
import { ApiError, errorResponseSchema, formatValidationError } from './errors';

export interface AppEnv {
  /** Set by the `authenticate` middleware. */
  Variables: { authSession: AuthSession };
}

const ERROR_DESCRIPTIONS = {
  400: 'The request is invalid',
  401: 'The token or the credentials are invalid',
  403: 'The action needs reauthentication',
  404: 'The resource does not exist',
  413: 'The request body exceeds the limit',
  415: 'The media type is not supported',
  429: 'A rate limit is exceeded; see Retry-After',
  503: 'A backing service is unavailable',
};

export function createRouter(): OpenAPIHono<AppEnv> {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        throw new ApiError('validation_failed', formatValidationError(result.error));
      }
    },
  });
}

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

export function describeErrors<Status extends keyof typeof ERROR_DESCRIPTIONS>(
  ...statuses: Status[]
) {
  const describeError = (status: Status) =>
    describeJsonResponse(errorResponseSchema, ERROR_DESCRIPTIONS[status]);
  const entries = statuses.map((status) => [status, describeError(status)]);
  return Object.fromEntries(entries) as Record<Status, ReturnType<typeof describeError>>;
}

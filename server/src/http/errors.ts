import { z } from '@hono/zod-openapi';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

const errorCodeSchema = z
  .enum([
    'validation_failed',
    'unauthorized',
    'account_deleted',
    'invalid_credentials',
    'invalid_code',
    'reauthentication_required',
    'not_found',
    'payload_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ])
  .openapi('ErrorCode', {
    description: 'Only `unauthorized` and `account_deleted` mean that the bearer token is invalid.',
  });

type ErrorCode = z.infer<typeof errorCodeSchema>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  validation_failed: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  reauthentication_required: 403,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .openapi('ErrorResponse');

/** `message` is for developers. The app shows its own translation of `code`. */
export class ApiError extends Error {
  readonly status: ContentfulStatusCode;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

const MAX_REPORTED_ISSUE_COUNT = 5;

export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

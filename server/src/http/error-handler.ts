import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

import { isConnectionError } from '../db/database';
import { ModelServerError } from '../gateways/model-server';
import { ApiError } from './errors';

function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ModelServerError) return new ApiError('service_unavailable', error.message);
  // Hono's validators raise these for a wrong Content-Type and for malformed JSON.
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 415 ? 'unsupported_media_type' : 'validation_failed';
    return new ApiError(code, error.message);
  }
  return isConnectionError(error)
    ? new ApiError('service_unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { code, message, status, headers } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error, path: context.req.path }, 'Request failed');
    return context.json({ error: { code, message } }, status, headers);
  };
}

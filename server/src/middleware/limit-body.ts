import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from '../http/errors';
import type { AppEnv } from '../http/openapi';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MAX_BODY_BYTES_BY_PATH: Record<string, number> = {
  '/sync': 4 * 1024 * 1024,
  '/transcribe': 1024 * 1024,
};

export function getMaxBodyBytes(path: string): number {
  return MAX_BODY_BYTES_BY_PATH[path] ?? DEFAULT_MAX_BODY_BYTES;
}

export const limitBody: MiddlewareHandler<AppEnv> = (context, next) => {
  const maxSize = getMaxBodyBytes(context.req.path);
  const onError = () => {
    throw new ApiError('payload_too_large', `The request body exceeds ${maxSize} bytes`);
  };
  // `bodyLimit` opens the body stream first. Node then cannot drain it and drops the connection.
  if (Number(context.req.header('Content-Length')) > maxSize) onError();
  return bodyLimit({ maxSize, onError })(context, next);
};

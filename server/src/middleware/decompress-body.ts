import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../http/errors';
import type { AppEnv } from '../http/openapi';
import { getMaxBodyBytes } from './limit-body';

async function decompressText(bytes: ArrayBuffer, maxOutputLength: number): Promise<string> {
  try {
    return String(await promisify(gunzip)(bytes, { maxOutputLength }));
  } catch (error) {
    throw error instanceof RangeError
      ? new ApiError('payload_too_large', `The decompressed body exceeds ${maxOutputLength} bytes`)
      : new ApiError('validation_failed', 'The request body is not valid gzip');
  }
}

export const decompressBody: MiddlewareHandler<AppEnv> = async ({ req }, next) => {
  if (req.header('Content-Encoding') === 'gzip') {
    const body = await decompressText(await req.raw.arrayBuffer(), getMaxBodyBytes(req.path));
    req.raw = new Request(req.url, { method: req.method, headers: req.raw.headers, body });
  }
  await next();
};

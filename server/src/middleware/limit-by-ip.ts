import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';

import type { RateLimiter } from '../http/rate-limiter';

/** Counts back from the socket, because a client can prepend anything to `X-Forwarded-For`. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [socketAddress, ...forwardedAddresses.reverse()];
  return addresses[trustedProxyCount]?.trim() ?? socketAddress;
}

export function limitByIp(limiter: RateLimiter, trustedProxyCount: number): MiddlewareHandler {
  return async (context, next) => {
    await limiter.consume(getClientAddress(context, trustedProxyCount));
    await next();
  };
}

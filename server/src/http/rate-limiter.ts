import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { calculateSha256 } from '../accounts/secrets';
import type { Database } from '../db/database';
import { ApiError } from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` above the limit. */
  consume(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

/** Counters are shared by all instances. Keys are hashed, because they are e-mail or IP addresses. */
export function createRateLimiter(
  database: Database,
  { name, maxCount, windowSeconds }: RateLimit,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  return {
    async consume(key) {
      try {
        await limiter.consume(calculateSha256(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          'rate_limited',
          `Rate limit ${name} allows ${maxCount} requests in ${windowSeconds} seconds`,
          { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    },
    async reset(key) {
      await limiter.delete(calculateSha256(key));
    },
  };
}

import type { MiddlewareHandler } from 'hono';

import { isDeletedAccountToken, resumeAuthSession } from '../accounts/auth-sessions';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import type { AppEnv } from '../http/openapi';

export function authenticate(database: Database): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthorized', 'The bearer token is missing');

    const authSession = await resumeAuthSession(database, token);
    if (!authSession) {
      throw (await isDeletedAccountToken(database, token))
        ? new ApiError('account_deleted', 'The account is deleted')
        : new ApiError('unauthorized', 'The bearer token is unknown, expired or revoked');
    }
    context.set('authSession', authSession);
    await next();
  };
}

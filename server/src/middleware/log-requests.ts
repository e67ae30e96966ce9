import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs no header, query string or body: they hold tokens and learners' text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info({ method, path, status: context.res.status, durationMs }, 'Request completed');
  };
}

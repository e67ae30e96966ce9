import { createMiddleware } from 'hono/factory';

/** Without this header, a phone's HTTP cache keeps responses on disk, where they outlive a sign-out. */
export const disableCaching = createMiddleware((context, next) => {
  context.header('Cache-Control', 'no-store');
  return next();
});

import { compress } from 'hono/compress';

import type { AppDependencies } from './dependencies';
import { createErrorHandler } from './http/error-handler';
import { ApiError } from './http/errors';
import { createRouter } from './http/openapi';
import { authenticate } from './middleware/authenticate';
import { decompressBody } from './middleware/decompress-body';
import { disableCaching } from './middleware/disable-caching';
import { limitBody } from './middleware/limit-body';
import { logRequests } from './middleware/log-requests';
import { createAccountRouter } from './routes/account/account.handlers';
import { createAiRouter } from './routes/ai/ai.handlers';
import { createAuthRouter } from './routes/auth/auth.handlers';
import { createCatalogueRouter } from './routes/catalogue/catalogue.handlers';
import { createHealthRouter } from './routes/health/health.handlers';
import { createMeRouter } from './routes/me/me.handlers';
import { createScorecardsRouter } from './routes/scorecards/scorecards.handlers';
import { createSyncRouter } from './routes/sync/sync.handlers';
import { createTranscribeRouter } from './routes/transcribe/transcribe.handlers';

/** `compress` skips a small response only when it has a Content-Length, so it is not global. */
const LARGE_RESPONSE_PATHS = ['/catalogue', '/scorecards/*', '/sync'];

export function createApp(dependencies: AppDependencies) {
  const app = createRouter();

  app.use(logRequests(dependencies.logger));
  app.on(['GET', 'POST'], LARGE_RESPONSE_PATHS, compress({ encoding: 'gzip' }));
  app.on(['POST', 'PUT'], '*', limitBody);
  app.get('*', disableCaching);

  app.route('/', createHealthRouter(dependencies));
  app.route('/', createAuthRouter(dependencies));

  // Every route below this line needs a bearer token.
  app.use(authenticate(dependencies.database));
  app.post('/sync', decompressBody);
  app.route('/', createAccountRouter(dependencies));
  app.route('/', createMeRouter(dependencies));
  app.route('/', createSyncRouter(dependencies));
  app.route('/', createScorecardsRouter(dependencies));
  app.route('/', createCatalogueRouter(dependencies));
  app.route('/', createAiRouter(dependencies));
  app.route('/', createTranscribeRouter(dependencies));

  app.notFound(({ req }) => {
    throw new ApiError('not_found', `No route matches ${req.method} ${req.path}`);
  });
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}

import { createDatabase } from '../src/db/database';
import type { AppDependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import type { DevConfig } from './config';
import { FakeMailer } from './fake-mailer';
import { createDevModels } from './models';

export function createDevDependencies(config: DevConfig) {
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  return {
    database,
    logger,
    mailer: new FakeMailer(),
    ...createDevModels(config, database),
    publicUrl: config.PUBLIC_URL ?? `http://localhost:${config.PORT}`,
    appLinkBase: config.APP_LINK_BASE,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  } satisfies AppDependencies;
}

export type DevDependencies = ReturnType<typeof createDevDependencies>;

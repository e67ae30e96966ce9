import { existsSync } from 'node:fs';

import type { z } from 'zod';

import { configSchema, loadConfig } from '../src/config';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const DEFAULT_DATABASE_URL = 'postgres://caplamp:caplamp@localhost:5432/caplamp';

const { shape } = configSchema;

export const devConfigSchema = configSchema.omit({ SMTP_URL: true, MAIL_FROM: true }).extend({
  DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  PUBLIC_URL: shape.PUBLIC_URL.optional(),
  LANGUAGE_MODEL_URL: shape.LANGUAGE_MODEL_URL.optional(),
  TRANSCRIBER_URL: shape.TRANSCRIBER_URL.optional(),
  // The link is printed in the terminal, so it opens on the computer that runs the browser preview.
  APP_LINK_BASE: shape.APP_LINK_BASE.default('http://localhost:8081/'),
  LOG_LEVEL: shape.LOG_LEVEL.default('warn'),
});

export type DevConfig = z.output<typeof devConfigSchema>;

/** Variables in the environment take precedence over those in server/.env. */
export function loadDevConfig(): DevConfig {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return loadConfig(devConfigSchema);
}

import { createApp } from './app';
import { configSchema, loadConfig } from './config';
import { createDatabase } from './db/database';
import type { AppDependencies } from './dependencies';
import { createLanguageModelClient } from './gateways/language-model-client';
import { createSmtpMailer } from './gateways/smtp-mailer';
import { createTranscriberClient } from './gateways/transcriber-client';
import { createLogger } from './logger';
import { startServer } from './server';

const config = loadConfig(configSchema);
const logger = createLogger(config.LOG_LEVEL);
const dependencies: AppDependencies = {
  database: createDatabase(config.DATABASE_URL, logger),
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  languageModel: createLanguageModelClient({
    url: config.LANGUAGE_MODEL_URL,
    model: config.LANGUAGE_MODEL_NAME,
    apiKey: config.LANGUAGE_MODEL_API_KEY,
  }),
  transcriber: createTranscriberClient({
    url: config.TRANSCRIBER_URL,
    model: config.TRANSCRIBER_MODEL_NAME,
    apiKey: config.TRANSCRIBER_API_KEY,
  }),
  publicUrl: config.PUBLIC_URL,
  appLinkBase: config.APP_LINK_BASE,
  trustedProxyCount: config.TRUSTED_PROXY_COUNT,
};

await startServer(createApp(dependencies).fetch, dependencies, config.PORT);

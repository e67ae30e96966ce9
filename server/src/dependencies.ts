import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { LanguageModel } from './gateways/language-model';
import type { Mailer } from './gateways/mailer';
import type { Transcriber } from './gateways/transcriber';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  mailer: Mailer;
  languageModel: LanguageModel;
  transcriber: Transcriber;
  /** The server's address as phones reach it, without a trailing slash. */
  publicUrl: string;
  /** The prefix of links into the app, with a trailing slash. */
  appLinkBase: string;
  /** The number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
}

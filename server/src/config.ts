import { z } from 'zod';

export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  TRANSCRIBER_URL: z.url({ protocol: /^https?$/ }),
  TRANSCRIBER_MODEL_NAME: z.string().default('default'),
  TRANSCRIBER_API_KEY: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  APP_LINK_BASE: z.string().endsWith('/').default('caplamp://'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

class ConfigError extends Error {}

/** An empty variable counts as unset. Messages omit values, because URLs hold passwords. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new ConfigError(`Invalid configuration: ${messages.join('; ')}`);
}

/** Parses the process's environment, and exits with a one-line message when it is invalid. */
export function loadConfig<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  try {
    return parseConfig(schema, process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

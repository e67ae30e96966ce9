import { afterAll, beforeAll } from 'vitest';

import { devConfigSchema } from '../dev/config';
import { createDevDependencies } from '../dev/dependencies';
import { createApp } from '../src/app';
import type { AppDependencies } from '../src/dependencies';
import { startHttpServer, type HttpServer } from '../src/http/http-server';
import { sendRequest, type RequestOptions } from './http-client';
import { useTestDatabase } from './test-database';

const HOST = '127.0.0.1';

/** A server on a loopback port, with its own pool and the dev entry's fakes. */
export function useServerInstance(databaseUrl: string, overrides: Partial<AppDependencies> = {}) {
  const config = devConfigSchema.parse({
    DATABASE_URL: databaseUrl,
    APP_LINK_BASE: 'caplamp://',
    LOG_LEVEL: 'silent',
  });
  const dependencies = createDevDependencies(config);
  let server: HttpServer;

  beforeAll(async () => {
    const app = createApp({ ...dependencies, ...overrides });
    server = await startHttpServer(app.fetch, { port: 0, host: HOST });
  });
  afterAll(async () => {
    await server.close();
    await dependencies.database.$client.end();
  });

  return {
    ...dependencies,
    databaseUrl,
    request: <Body>(method: string, path: string, options?: RequestOptions) =>
      sendRequest<Body>(method, `http://${HOST}:${server.port}${path}`, options),
  };
}

/** A server on a throwaway database. */
export function useTestServer(overrides: Partial<AppDependencies> = {}) {
  return useServerInstance(useTestDatabase().databaseUrl, overrides);
}

export type TestServer = ReturnType<typeof useServerInstance>;

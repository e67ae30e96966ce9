import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

/** Longer than the 60 s idle timeout of common reverse proxies, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 50;

export type FetchHandler = Parameters<typeof getRequestListener>[0];

export interface HttpServer {
  port: number;
  /** Refuses new connections, and resolves when the requests in flight are answered. */
  close(): Promise<void>;
}

export async function startHttpServer(
  fetchHandler: FetchHandler,
  address: { port: number; host?: string },
): Promise<HttpServer> {
  const handleRequest = getRequestListener(fetchHandler);
  const server = createServer((request, response) => void handleRequest(request, response));
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(address), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // `close` ends only the connections that are idle now; others would stay for keep-alive.
      const timer = setInterval(() => {
        server.closeIdleConnections();
      }, IDLE_CONNECTION_POLL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}

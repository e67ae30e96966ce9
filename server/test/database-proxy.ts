import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy that simulates failures of PostgreSQL until the current test ends. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;
  let interception: { pattern: RegExp; resolve: () => void } | null = null;

  function forwardConnection(client: Socket): void {
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    const closeSockets = () => {
      clientSockets.delete(client);
      client.destroy();
      upstream.destroy();
    };
    clientSockets.add(client);
    for (const socket of [client, upstream]) {
      socket.setNoDelay().on('error', closeSockets).on('close', closeSockets);
    }

    let sentText = '';
    client.on('data', (chunk) => {
      if (interception) sentText += chunk.toString();
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!interception?.pattern.test(sentText)) return void client.write(chunk);
      upstream.removeAllListeners('data');
      interception.resolve();
      interception = null;
    });
  }

  function setAvailable(value: boolean): void {
    isAvailable = value;
    if (!isAvailable) for (const socket of clientSockets) socket.resetAndDestroy();
  }

  const server = createServer((client) =>
    isAvailable ? forwardConnection(client) : client.resetAndDestroy(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setAvailable(false);
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** False resets the open connections and every new one. */
    setAvailable,
    /** Resolves when PostgreSQL answers statements that match `pattern`. The reply is discarded. */
    interceptReply: (pattern: RegExp) =>
      new Promise<void>((resolve) => {
        interception = { pattern, resolve };
      }),
  };
}

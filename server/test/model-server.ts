import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

type Responder = (response: ServerResponse) => void;

const JSON_HEADERS = { 'Content-Type': 'application/json' };

export function respondWithJson(body: unknown, status = 200): Responder {
  return (response) => response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

/** The failures that any model server can produce. */
export const SERVER_FAILURES: [description: string, respond: Responder][] = [
  ['status 503 while the model loads', respondWithJson({ error: { message: 'Loading' } }, 503)],
  ['status 429', respondWithJson({ error: { message: 'Busy' } }, 429)],
  ['a plain-text 400', (response) => response.writeHead(400).end('Invalid request')],
  ['a 200 that holds an error', respondWithJson({ error: 'failed to process the request' })],
  ['a 200 that holds HTML', (response) => response.writeHead(200).end('<html>Sign in</html>')],
  ['a dropped connection', (response) => response.destroy()],
  ['no response', () => undefined],
  ['a stalled body', (response) => response.writeHead(200, JSON_HEADERS).write('{')],
];

/** A loopback server that answers every request with `respond` until the current test ends. */
export async function startModelServer(respond: Responder) {
  const requests: { path?: string; authorization?: string; body: string }[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      requests.push({ path: request.url, authorization: request.headers.authorization, body });
      respond(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`, requests };
}

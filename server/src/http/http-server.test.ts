import { EventEmitter, once } from 'node:events';

import { expect, it } from 'vitest';

import { startHttpServer } from './http-server';

it('answers a request in flight before it closes', async () => {
  const events = new EventEmitter();
  const handleRequest = async () => {
    events.emit('received');
    await once(events, 'closing');
    return new Response('answered');
  };
  const server = await startHttpServer(handleRequest, { port: 0, host: '127.0.0.1' });
  const response = fetch(`http://127.0.0.1:${server.port}`);
  await once(events, 'received');

  const closed = server.close();
  events.emit('closing');
  await closed;

  expect(await (await response).text()).toBe('answered');
});

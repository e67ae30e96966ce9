import { Hono } from 'hono';
import { expect, it, vi } from 'vitest';

import { limitByIp } from './limit-by-ip';

it.each([
  [0, '192.0.2.3'],
  [1, '192.0.2.2'],
  [2, '192.0.2.1'],
])('with %i trusted proxies counts the address %s', async (trustedProxyCount, expectedAddress) => {
  const limiter = { consume: vi.fn() };
  const app = new Hono().use(limitByIp(limiter, trustedProxyCount));

  await app.request(
    '/',
    { headers: { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2' } },
    { incoming: { socket: { remoteAddress: '192.0.2.3' } } },
  );

  expect(limiter.consume).toHaveBeenCalledWith(expectedAddress);
});

import { createErrorResponse, FakeApiServer } from '@dev/testing/fake-api-server';

import { createApiClient } from './api-client';

function createClient(handler, options = {}) {
  const server = new FakeApiServer();
  server.setRoute('GET /me', handler);
  return createApiClient({ baseUrl: 'https://api.caplamp.test', fetch: server.fetch, ...options });
}

it('sends the token as a bearer token', async () => {
  const client = createClient((request) => ({ header: request.headers.get('Authorization') }), {
    token: 'secret',
  });
  expect((await client.GET('/me')).data).toEqual({ header: 'Bearer secret' });
});

it("rejects with the server's error code", async () => {
  const client = createClient(() => createErrorResponse(401, 'account_deleted'));
  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'account_deleted' });
});

it("reports a proxy's HTML error page as service_unavailable", async () => {
  const client = createClient(() => new Response('<h1>Unauthorized</h1>', { status: 401 }));
  await expect(client.GET('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
});

it.each(['{"account":{"id"', ''])(
  'reports the truncated body %j as network_unreachable',
  async (body) => {
    const client = createClient(() => new Response(body));
    await expect(client.GET('/me')).rejects.toMatchObject({ code: 'network_unreachable' });
  },
);

it('aborts a request after 15 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  createClient(() => new Promise(() => {}))
    .GET('/me')
    .catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_unreachable' }));
});

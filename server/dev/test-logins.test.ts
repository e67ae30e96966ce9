import { beforeAll, expect, it } from 'vitest';

import { postSync } from '../test/operations';
import { useTestServer } from '../test/test-server';
import { createTestLogins, TEST_PASSWORD } from './test-logins';

const server = useTestServer();

beforeAll(() => createTestLogins(server.database));

async function syncHistoryLogin() {
  const body = { email: 'history@caplamp.test', password: TEST_PASSWORD };
  const response = await server.request('POST', '/auth/password', { body });
  return postSync(server, response.body.token);
}

it('gives the history login its records', async () => {
  expect((await syncHistoryLogin()).changes.dailyActivity).toHaveLength(29);
});

it('keeps the records of an existing login', async () => {
  const firstResponse = await syncHistoryLogin();
  await createTestLogins(server.database);
  expect(await syncHistoryLogin()).toEqual({ ...firstResponse, serverTime: expect.any(String) });
});

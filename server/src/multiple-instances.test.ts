import { expect, it } from 'vitest';

import { generateEmail, signIn } from '../test/accounts';
import { createTaskCompletion, postSync } from '../test/operations';
import { useServerInstance, useTestServer } from '../test/test-server';

const firstServer = useTestServer();
const secondServer = useServerInstance(firstServer.databaseUrl);

/** Makes 10 concurrent calls, five on each instance. */
function callConcurrently(callback) {
  const servers = Array(5).fill([firstServer, secondServer]).flat();
  return Promise.all(servers.map(callback));
}

it('applies a batch once when it is replayed concurrently', async () => {
  const { token } = await signIn(firstServer);
  const operations = [createTaskCompletion()];

  const responses = await callConcurrently((server) => postSync(server, token, operations));

  for (const { changes } of responses) {
    expect(changes.dailyActivity).toMatchObject([{ taskCount: 1 }]);
  }
});

it('loses no update when different batches arrive concurrently', async () => {
  const { token } = await signIn(firstServer);

  await callConcurrently((server) => postSync(server, token, [createTaskCompletion()]));

  const { changes } = await postSync(secondServer, token);
  expect(changes.dailyActivity).toMatchObject([{ taskCount: 10 }]);
});

it('shares rate limits', async () => {
  const body = { email: generateEmail() };
  const responses = await callConcurrently((server) =>
    server.request('POST', '/auth/email-link', { body }),
  );
  expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
});

it('refuses a token on one instance as soon as the other revokes it', async () => {
  const { token } = await signIn(firstServer);
  await firstServer.request('GET', '/me', { token });
  await secondServer.request('POST', '/auth/signout', { token });
  expect((await firstServer.request('GET', '/me', { token })).status).toBe(401);
});

import { expect, it, vi } from 'vitest';

import { createLearner, createTaskCompletion } from '../../test/operations';
import { useTestServer } from '../../test/test-server';
import { runWithClient } from './client';

const server = useTestServer();

/** Ends the server's connections with SQLSTATE 57P01, as a PostgreSQL restart does. */
function terminateOtherConnections(client) {
  return client.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}

/** Blocks the sync after its first writes, then ends its connection. */
function postInterruptedSync(token, operations) {
  return runWithClient(server.databaseUrl, async (client) => {
    await client.query('begin; lock table daily_activity in exclusive mode');
    const response = server.request('POST', '/sync', { token, body: { cursor: 0, operations } });
    const blockedQuery = `select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    await vi.waitUntil(async () => (await client.query(blockedQuery)).rowCount > 0, 10_000);
    await terminateOtherConnections(client);
    return response;
  });
}

it('reconnects after its idle connections are terminated', async () => {
  await server.request('GET', '/health');
  await runWithClient(server.databaseUrl, terminateOtherConnections);
  expect((await server.request('GET', '/health')).status).toBe(200);
});

it('reports a connection that is lost in mid-sync as service_unavailable', async () => {
  const { token } = await createLearner(server);
  const response = await postInterruptedSync(token, [createTaskCompletion()]);
  expect(response.body.error.code).toBe('service_unavailable');
});

it('applies an interrupted batch once when it is resent', async () => {
  const learner = await createLearner(server);
  const operations = [createTaskCompletion()];
  await postInterruptedSync(learner.token, operations);

  const { changes } = await learner.syncOperations(operations);

  expect(changes.dailyActivity).toMatchObject([{ taskCount: 1 }]);
});

import { expect, it, onTestFinished, vi } from 'vitest';

import { useServerInstance, useTestServer } from '../../test/test-server';
import { startJobRunner } from './job-runner';
import { createJobs } from './jobs';

const firstServer = useTestServer();
const secondServer = useServerInstance(firstServer.databaseUrl);

const LEAP_DAY_CRON = '0 0 29 2 *';

async function startTestRunner(server, jobs) {
  const runner = await startJobRunner(server, jobs);
  onTestFinished(() => runner.stop());
  return runner;
}

function waitUntilJobState(runner, name, id, state) {
  return vi.waitUntil(
    async () => {
      const job = await runner.getJobById(name, id);
      return job.state === state && job;
    },
    { timeout: 20_000, interval: 200 },
  );
}

it('schedules the purge of deleted accounts daily', async () => {
  const runner = await startTestRunner(firstServer, createJobs(firstServer));
  expect(await runner.getSchedules()).toContainEqual(
    expect.objectContaining({ name: 'purge-deleted-accounts', cron: '0 3 * * *' }),
  );
});

it('runs a queued job on only one of two instances that start together', async () => {
  const job = { name: 'shared-job', cron: LEAP_DAY_CRON, run: vi.fn() };
  const [runner] = await Promise.all([
    startTestRunner(firstServer, [job]),
    startTestRunner(secondServer, [job]),
  ]);

  await waitUntilJobState(runner, job.name, await runner.send(job.name), 'completed');

  expect(job.run).toHaveBeenCalledOnce();
});

it('queues a failed job for retry without storing its error', async () => {
  const run = () => Promise.reject(new Error('Failed query, params: ana@mine.cl'));
  const job = { name: 'failing-job', cron: LEAP_DAY_CRON, run };
  const runner = await startTestRunner(firstServer, [job]);

  const storedJob = await waitUntilJobState(runner, job.name, await runner.send(job.name), 'retry');

  expect(JSON.stringify(storedJob)).not.toContain('ana@mine.cl');
});

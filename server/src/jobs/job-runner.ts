import PgBoss from 'pg-boss';

import type { AppDependencies } from '../dependencies';

const RETRY_OPTIONS = { retryLimit: 3, retryDelay: 60, retryBackoff: true };

export interface Job {
  name: string;
  /** A five-field cron expression, in UTC. */
  cron: string;
  /** Must be idempotent: a failed or interrupted run is repeated. */
  run: () => Promise<unknown>;
}

/** pg-boss gives each scheduled run to exactly one of the instances that share the database. */
export async function startJobRunner(
  { database, logger }: Pick<AppDependencies, 'database' | 'logger'>,
  jobs: Job[],
): Promise<PgBoss> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  boss.on('error', (error) => {
    logger.error({ err: error }, 'The job runner failed');
  });
  await boss.start();

  for (const { name, cron, run } of jobs) {
    // The `short` policy queues at most one run, so a slow job builds no backlog.
    await boss.createQueue(name, { name, policy: 'short', ...RETRY_OPTIONS });
    await boss.schedule(name, cron);
    await boss.work(name, async () => {
      try {
        await run();
      } catch (error) {
        logger.error({ err: error, job: name }, 'Job failed');
        // pg-boss stores what is thrown, and a query error holds learners' data as parameters.
        throw new Error(`Job ${name} failed; see the server log`);
      }
    });
  }
  return boss;
}

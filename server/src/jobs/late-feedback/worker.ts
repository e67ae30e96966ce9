import { setTimeout as delay } from 'node:timers/promises';

import { ApiError } from '../../http/errors';
import { completeSession, type LateFeedbackDependencies } from './complete-session';
import { claimDueJobs, deleteJob, scheduleRetry, type LateFeedbackJob } from './queue';

const POLL_INTERVAL_MS = 1000;
const MAX_CONCURRENT_JOB_COUNT = 3;

async function runJob(
  dependencies: LateFeedbackDependencies,
  job: LateFeedbackJob,
  stopSignal: AbortSignal,
): Promise<void> {
  const { database, logger } = dependencies;
  const isFinished = await completeSession(dependencies, job, stopSignal).catch(
    (error: unknown) => {
      if (error instanceof ApiError && error.code === 'account_deleted') return true;
      logger.error({ err: error, scorecardId: job.scorecardId }, 'Late feedback failed');
      return false;
    },
  );
  await (isFinished ? deleteJob(database, job) : scheduleRetry(database, job));
}

/** Runs one batch of due jobs and returns its size. */
export async function runDueJobs(
  dependencies: LateFeedbackDependencies,
  stopSignal: AbortSignal,
): Promise<number> {
  const jobs = await claimDueJobs(dependencies.database, MAX_CONCURRENT_JOB_COUNT);
  await Promise.all(jobs.map((job) => runJob(dependencies, job, stopSignal)));
  return jobs.length;
}

/** Adds the safety checks and feedback that sessions lacked when they were synced. */
export function startLateFeedbackWorker(dependencies: LateFeedbackDependencies) {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function pollQueue(): Promise<void> {
    while (!signal.aborted) {
      const jobCount = await runDueJobs(dependencies, signal).catch((error: unknown) => {
        dependencies.logger.error({ err: error }, 'The late feedback queue is unavailable');
        return 0;
      });
      if (jobCount === 0) await delay(POLL_INTERVAL_MS);
    }
  }

  const polling = pollQueue();
  return {
    /** Resolves when the model requests in flight have ended and their results are saved. */
    async stop(): Promise<void> {
      stopController.abort();
      await polling;
    },
  };
}

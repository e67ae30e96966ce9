// A table of our own, because pg-boss 10 cannot cap its retry backoff.
import type { Scorecard } from '@caplamp/domain/scoring';
import { and, eq, getTableColumns, lte } from 'drizzle-orm';

import { getTimestamp, MINUTE_MS } from '../../clock';
import type { Queryable } from '../../db/database';
import { lateFeedbackJobs as jobs } from '../../db/schema/late-feedback';

/** A job whose instance died is claimed again after this long. Running it twice is harmless. */
export const LEASE_MS = 2 * MINUTE_MS;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export type LateFeedbackJob = typeof jobs.$inferSelect;

function matchJob({ userId, scorecardId }: LateFeedbackJob) {
  return and(eq(jobs.userId, userId), eq(jobs.scorecardId, scorecardId));
}

/** Runs in the transaction that saves `scorecards`, so that a saved one always has its job. */
export async function enqueueLateFeedback(
  transaction: Queryable,
  userId: string,
  scorecards: readonly Scorecard[],
): Promise<void> {
  const rows = scorecards
    .filter((scorecard) => scorecard.uncheckedTurnCount > 0 || scorecard.pendingFeedbackCount > 0)
    .map(({ id }) => ({ userId, scorecardId: id, nextAttemptAt: getTimestamp() }));
  if (rows.length > 0) await transaction.insert(jobs).values(rows).onConflictDoNothing();
}

/** Leases up to `maxCount` due jobs. Concurrent callers get different jobs. */
export async function claimDueJobs(
  database: Queryable,
  maxCount: number,
): Promise<LateFeedbackJob[]> {
  const dueJobs = database
    .$with('due_jobs')
    .as(
      database
        .select({ userId: jobs.userId, scorecardId: jobs.scorecardId })
        .from(jobs)
        .where(lte(jobs.nextAttemptAt, getTimestamp()))
        .orderBy(jobs.nextAttemptAt)
        .limit(maxCount)
        .for('update', { skipLocked: true }),
    );
  return database
    .with(dueJobs)
    .update(jobs)
    .set({ nextAttemptAt: getTimestamp(LEASE_MS) })
    .from(dueJobs)
    .where(and(eq(jobs.userId, dueJobs.userId), eq(jobs.scorecardId, dueJobs.scorecardId)))
    .returning(getTableColumns(jobs));
}

/** The delay doubles from 2 s up to `MAX_RETRY_DELAY_MS`. */
export async function scheduleRetry(database: Queryable, job: LateFeedbackJob): Promise<void> {
  const attemptCount = job.attemptCount + 1;
  const nextAttemptAt = getTimestamp(Math.min(1000 * 2 ** attemptCount, MAX_RETRY_DELAY_MS));
  await database.update(jobs).set({ attemptCount, nextAttemptAt }).where(matchJob(job));
}

export async function deleteJob(database: Queryable, job: LateFeedbackJob): Promise<void> {
  await database.delete(jobs).where(matchJob(job));
}

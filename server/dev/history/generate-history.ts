import { addDaysToLocalDate, getLocalDate } from '@caplamp/domain/common';
import { MAX_RETRY_COUNT } from '@caplamp/domain/roleplay';

import { DAY_MS, MINUTE_MS } from '../../src/clock';
import type { SyncOperation } from '../../src/routes/sync/schemas/operations';
import type { Course } from './course';
import { SimulatedLearner } from './simulated-learner';

const MISSED_DAY_INTERVAL = 19;
const SAFETY_ERROR_DAY_INTERVAL = 7;
/** A day ends before the time of day of `now`, so a card with an interval of 1 day is due again. */
const MAX_STUDY_DURATION_MS = 30 * MINUTE_MS;

interface HistoryOptions {
  course: Course;
  seed: string;
  dayCount: number;
  now?: Date;
  timeZone?: string;
}

function getBlockCount(daysAgo: number): number {
  return daysAgo % SAFETY_ERROR_DAY_INTERVAL === 2 ? MAX_RETRY_COUNT + 1 : daysAgo % 2;
}

/**
 * The operations of a learner who followed the daily plan for the `dayCount` days before `now`,
 * oldest first. The last day is offline and has a blocked answer, so it leaves feedback pending and
 * a safety drill due. Equal options give equal operations.
 */
export function generateHistory({
  course,
  seed,
  dayCount,
  now = new Date(),
  timeZone = 'UTC',
}: HistoryOptions): SyncOperation[] {
  const learner = new SimulatedLearner(course, seed, timeZone);
  const today = getLocalDate(now, timeZone);
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    if (daysAgo % MISSED_DAY_INTERVAL === 0) continue;
    learner.completeDay({
      date: addDaysToLocalDate(today, -daysAgo),
      startedAt: new Date(now.getTime() - daysAgo * DAY_MS - MAX_STUDY_DURATION_MS).toISOString(),
      isOnline: daysAgo > 1,
      blockCount: getBlockCount(daysAgo),
    });
  }
  return learner.operations;
}

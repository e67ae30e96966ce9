import {
  addDaysToLocalDate,
  addDaysToTimestamp,
  getLocalDate,
  type LocalDate,
  type Timestamp,
} from '../common';

export const RETAKE_INTERVAL_DAYS = 30;

export function isPlacementExpired(startedAt: Timestamp, now: Timestamp): boolean {
  return now >= addDaysToTimestamp(startedAt, 1);
}

/** The test opens at the start of this date, so the date shown to the learner is exact. */
export function getRetakeDate(placedAt: Timestamp, timeZone: string): LocalDate {
  return addDaysToLocalDate(getLocalDate(new Date(placedAt), timeZone), RETAKE_INTERVAL_DAYS);
}

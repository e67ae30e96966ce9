import type { Timestamp } from '@caplamp/domain/common';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The current time plus `offsetMs`. */
export function getTimestamp(offsetMs = 0): Timestamp {
  return new Date(Date.now() + offsetMs).toISOString();
}

import { addDaysToTimestamp } from '@caplamp/domain/common';

/** The time zone of the browser and of every seeded learner. */
export const TIME_ZONE = 'America/Santiago';

export function getPastTimestamp(elapsedDayCount: number): string {
  return addDaysToTimestamp(new Date().toISOString(), -elapsedDayCount);
}

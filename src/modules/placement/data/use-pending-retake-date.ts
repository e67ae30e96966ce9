import type { LocalDate } from '@caplamp/domain/common';
import { getRetakeDate } from '@caplamp/domain/placement';

import { useLearnerRecords } from '@/lib/learner';
import { useCurrentTime } from '@/lib/time';

/** The date on which the test opens again, or null when it is open now. */
export function usePendingRetakeDate(): LocalDate | null {
  const placedAt = useLearnerRecords((records) => records.profile.placedAt);
  const { localDate, timeZone } = useCurrentTime();
  if (placedAt === null) return null;
  const retakeDate = getRetakeDate(placedAt, timeZone);
  return localDate < retakeDate ? retakeDate : null;
}

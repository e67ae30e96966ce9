import {
  addDaysToLocalDate,
  getLocalDate,
  type LocalDate,
  type Timestamp,
} from '@caplamp/domain/common';
import { findNextDueAt, type SrsCard } from '@caplamp/domain/srs';

export interface NextReview {
  day: 'today' | 'tomorrow' | 'later';
  /** A `LocalDate` means the start of that day. */
  startsAt: Timestamp | LocalDate;
}

/** For `cards` of which none is due, so that any new card waits for tomorrow's limit. */
export function findNextReview(
  cards: readonly SrsCard[],
  today: LocalDate,
  timeZone: string,
): NextReview | null {
  const tomorrow = addDaysToLocalDate(today, 1);
  const dueAt = findNextDueAt(cards);
  const dueDate = dueAt && getLocalDate(new Date(dueAt), timeZone);

  if (dueDate !== today && cards.some((card) => card.state === 'new')) {
    return { day: 'tomorrow', startsAt: tomorrow };
  }
  if (!dueAt) return null;
  if (dueDate === today) return { day: 'today', startsAt: dueAt };
  return { day: dueDate === tomorrow ? 'tomorrow' : 'later', startsAt: dueAt };
}

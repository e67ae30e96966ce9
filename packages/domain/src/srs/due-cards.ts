import { addDaysToTimestamp, getLocalDate, type LocalDate, type Timestamp } from '../common';
import type { SrsCard } from './card';

export const MAX_NEW_CARDS_PER_DAY = 20;

function isScheduled(card: SrsCard): boolean {
  return card.state === 'learning' || card.state === 'review';
}

function compareByDueAt(first: SrsCard, second: SrsCard): number {
  return Date.parse(first.dueAt) - Date.parse(second.dueAt);
}

/** The longest overdue cards first, then the new cards that the limit for `localDate` allows. */
export function selectDueCards(
  cards: readonly SrsCard[],
  now: Timestamp,
  localDate: LocalDate,
): SrsCard[] {
  const introducedCount = cards.filter((card) => card.introducedOn === localDate).length;
  const newCardLimit = Math.max(0, MAX_NEW_CARDS_PER_DAY - introducedCount);
  const overdueCards = cards.filter((card) => isScheduled(card) && card.dueAt <= now);
  const newCards = cards.filter((card) => card.state === 'new');
  return [
    ...overdueCards.sort(compareByDueAt),
    ...newCards.sort(compareByDueAt).slice(0, newCardLimit),
  ];
}

/** The cards that become due between `now` and the next midnight in `timeZone`, earliest first. */
export function selectCardsDueLaterToday(
  cards: readonly SrsCard[],
  now: Timestamp,
  timeZone: string,
): SrsCard[] {
  const today = getLocalDate(new Date(now), timeZone);
  // The comparison of timestamps spares most cards the slower `getLocalDate`.
  const maxDueAt = addDaysToTimestamp(now, 1);
  return cards
    .filter((card) => isScheduled(card) && card.dueAt > now && card.dueAt < maxDueAt)
    .filter((card) => getLocalDate(new Date(card.dueAt), timeZone) === today)
    .sort(compareByDueAt);
}

/** The earliest `dueAt` of the cards that are neither new nor suspended. */
export function findNextDueAt(cards: readonly SrsCard[]): Timestamp | null {
  return cards.filter(isScheduled).sort(compareByDueAt)[0]?.dueAt ?? null;
}

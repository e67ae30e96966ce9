import type { LocalDate, Timestamp } from '../common';
import { createCard, gradeCard, GRADES, restoreCard, type Grade, type SrsCard } from './card';

interface CardEventBase {
  id: string;
  vocabItemId: string;
  occurredAt: Timestamp;
  localDate: LocalDate;
  /** The card's `lastEventId` on the phone that created the event. */
  previousEventId: string | null;
}

export type ReviewEvent = CardEventBase & { type: 'review_card'; grade: Grade };
export type RestoreEvent = CardEventBase & { type: 'restore_card' };
export type CardEvent = ReviewEvent | RestoreEvent;

export function applyCardEvent(card: SrsCard, event: CardEvent): SrsCard {
  const eventFields = { lastEventId: event.id, lastEventAt: event.occurredAt };
  if (event.type === 'restore_card') {
    return { ...restoreCard(card, event.occurredAt), ...eventFields };
  }
  return {
    ...gradeCard(card, event.grade, event.occurredAt),
    ...eventFields,
    introducedOn: card.introducedOn ?? event.localDate,
  };
}

/** When false, `applyCardEvent` is only an estimate and the card needs `replayCardEvents`. */
export function isNextCardEvent(card: SrsCard, event: CardEvent): boolean {
  return (
    event.previousEventId === card.lastEventId &&
    (card.lastEventAt === null || event.occurredAt >= card.lastEventAt)
  );
}

function getLowerGrade(first: Grade, second: Grade): Grade {
  return GRADES.indexOf(first) <= GRADES.indexOf(second) ? first : second;
}

/**
 * Rebuilds `card` from all its `events`, given in arrival order and replayed in time order.
 *
 * A review is concurrent with the previous one when its phone had not received that review and the
 * card was not due again yet. Concurrent reviews advance the card once, with the lower grade.
 */
export function replayCardEvents(card: SrsCard, events: readonly CardEvent[]): SrsCard {
  const sortedEvents = [...events].sort(
    (first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
  let currentCard = createCard(card.vocabItemId, card.dueAt);
  let previousCard = currentCard;
  let lastEvent: CardEvent | undefined;

  for (const event of sortedEvents) {
    const mergedEvent: CardEvent | undefined =
      lastEvent && mergeConcurrentReviews(lastEvent, event, currentCard.dueAt);
    if (!mergedEvent) previousCard = currentCard;
    lastEvent = mergedEvent ?? event;
    currentCard = { ...applyCardEvent(previousCard, lastEvent), lastEventAt: event.occurredAt };
  }
  return currentCard;
}

function mergeConcurrentReviews(
  first: CardEvent,
  second: CardEvent,
  dueAt: Timestamp,
): ReviewEvent | undefined {
  if (first.type !== 'review_card' || second.type !== 'review_card') return undefined;
  if (second.previousEventId === first.id || second.occurredAt >= dueAt) return undefined;
  return { ...first, id: second.id, grade: getLowerGrade(first.grade, second.grade) };
}

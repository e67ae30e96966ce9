// `applyOperations` assumes that operations arrive in order. These functions rebuild a record from
// the stored history when a second phone, or a wrong clock, breaks that assumption.
import type { LearnerRecords } from '@caplamp/domain/learner';
import {
  applyCardEvent,
  createCard,
  isNextCardEvent,
  replayCardEvents,
  type CardEvent,
  type SrsCard,
} from '@caplamp/domain/srs';
import { calculateStreak, type Streak } from '@caplamp/domain/streak';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../db/database';
import { dailyActivity } from '../db/schema/learner-records';
import type { SyncOperation } from '../routes/sync/schemas/operations';
import { loadCardEvents, selectCardEvents } from './history';

type CardsById = Record<string, SrsCard>;

function findDivergedCards(storedCards: CardsById, events: CardEvent[]): SrsCard[] {
  const cards = { ...storedCards };
  const divergedCards: CardsById = {};
  for (const event of events) {
    const { vocabItemId, occurredAt } = event;
    const card = cards[vocabItemId] ?? createCard(vocabItemId, occurredAt);
    if (!isNextCardEvent(card, event)) divergedCards[vocabItemId] = card;
    cards[vocabItemId] = applyCardEvent(card, event);
  }
  return Object.values(divergedCards);
}

/** The events of `operations` must already be stored. */
export async function replayDivergedCards(
  transaction: Queryable,
  userId: string,
  storedRecords: LearnerRecords,
  operations: SyncOperation[],
): Promise<CardsById> {
  const cards = findDivergedCards(storedRecords.cards, selectCardEvents(operations));
  if (cards.length === 0) return {};

  const vocabItemIds = cards.map(({ vocabItemId }) => vocabItemId);
  const events = await loadCardEvents(transaction, userId, vocabItemIds);
  return Object.fromEntries(
    cards.map((card) => {
      const cardEvents = events.filter(({ vocabItemId }) => vocabItemId === card.vocabItemId);
      return [card.vocabItemId, replayCardEvents(card, cardEvents)];
    }),
  );
}

export async function recalculateStreakIfLate(
  transaction: Queryable,
  userId: string,
  storedRecords: LearnerRecords,
  records: LearnerRecords,
): Promise<Streak> {
  const newDates = Object.keys(records.dailyActivity).filter(
    (date) => !(date in storedRecords.dailyActivity),
  );
  if (newDates.every((date) => date === records.streak.lastActiveDate)) return records.streak;

  const storedRows = await transaction
    .select({ date: dailyActivity.date })
    .from(dailyActivity)
    .where(eq(dailyActivity.userId, userId));
  return calculateStreak([...storedRows.map(({ date }) => date), ...newDates]);
}

import { createCard } from './card';
import { applyCardEvent, isNextCardEvent, replayCardEvents } from './card-events';

const CARD = createCard('misfire', '2027-02-28T10:00:00.000Z');

function createReview(id, grade, time, previousEventId = null) {
  const occurredAt = `2027-03-${time}:00.000Z`;
  const localDate = occurredAt.slice(0, 10);
  return {
    type: 'review_card',
    id,
    vocabItemId: 'misfire',
    grade,
    occurredAt,
    localDate,
    previousEventId,
  };
}

describe('replayCardEvents', () => {
  it('applies a late review in time order when the card was due again for the other', () => {
    const events = [createReview('b', 'good', '02T10:00'), createReview('a', 'good', '01T10:00')];
    expect(replayCardEvents(CARD, events)).toMatchObject({
      intervalDays: 6,
      dueAt: '2027-03-08T10:00:00.000Z',
    });
  });

  it.each([
    ['good', 'again'],
    ['again', 'good'],
  ])('applies concurrent %s and %s once, as Again', (firstGrade, secondGrade) => {
    const events = [
      createReview('a', firstGrade, '01T10:00'),
      createReview('b', secondGrade, '01T12:00'),
    ];
    expect(replayCardEvents(CARD, events)).toMatchObject({ lapses: 1, repetitions: 0, ease: 1.96 });
  });

  it('equals sequential application for the reviews of one phone', () => {
    const events = [
      createReview('a', 'good', '01T10:00'),
      createReview('b', 'good', '01T10:00', 'a'),
    ];
    expect(replayCardEvents(CARD, events)).toEqual(events.reduce(applyCardEvent, CARD));
  });

  it('advances the card for a due review that follows a merged one', () => {
    const events = [
      createReview('a', 'good', '01T10:00'),
      createReview('b', 'good', '01T12:00'),
      createReview('c', 'good', '02T10:00', 'a'),
    ];
    expect(replayCardEvents(CARD, events).intervalDays).toBe(6);
  });
});

describe('isNextCardEvent', () => {
  const reviewedCard = applyCardEvent(CARD, createReview('a', 'good', '02T10:00'));

  it.each([
    ['follows the last event', createReview('b', 'good', '03T10:00', 'a'), true],
    ['follows another event', createReview('b', 'good', '03T10:00'), false],
    ['is older than the last event', createReview('b', 'good', '01T10:00', 'a'), false],
  ])('classifies an event that %s', (_description, event, expected) => {
    expect(isNextCardEvent(reviewedCard, event)).toBe(expected);
  });
});

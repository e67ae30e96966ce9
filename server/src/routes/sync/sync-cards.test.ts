import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { setCurrentTime } from '../../../test/clock';
import { createLearner, createOperation, createReview } from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';
import { cardEvents } from '../../db/schema/learner-history';

const server = useTestServer();
const ARRIVAL_TIME = '2027-03-03T12:00:00.000Z';
let learner;

beforeEach(async () => {
  setCurrentTime(ARRIVAL_TIME);
  learner = await createLearner(server);
});

const countCardEvents = () =>
  server.database.$count(cardEvents, eq(cardEvents.userId, learner.account.id));

/** Links `events` as one phone would: each follows the one before it. */
const chainEvents = (events) =>
  events.map((event, index) => ({ ...event, previousEventId: events[index - 1]?.id ?? null }));

it('replays a late, resent review in time order', async () => {
  const phoneAReview = createReview({ occurredAt: '2027-03-01T10:00:00.000Z' });
  const phoneBReview = createReview({ occurredAt: '2027-03-02T10:00:00.000Z' });
  const { cursor: phoneBCursor } = await learner.syncOperations([phoneBReview]);
  await learner.syncOperations([phoneAReview]);

  const phoneAResponse = await learner.syncOperations([phoneAReview]);
  const phoneBResponse = await learner.syncOperations([], phoneBCursor);

  const expectedCards = [{ intervalDays: 6, dueAt: '2027-03-08T10:00:00.000Z' }];
  expect(phoneAResponse.changes.cards).toMatchObject(expectedCards);
  expect(phoneBResponse.changes.cards).toMatchObject(expectedCards);
  expect(await countCardEvents()).toBe(2);
});

it.each([
  ['good', 'again'],
  ['again', 'good'],
])(
  'takes Again once when two phones grade one state %s and %s',
  async (firstGrade, secondGrade) => {
    await learner.syncOperations([createReview({ grade: firstGrade })]);

    const { changes } = await learner.syncOperations([createReview({ grade: secondGrade })]);

    expect(changes.cards).toMatchObject([{ repetitions: 0, intervalDays: 1, lapses: 1 }]);
    expect(await countCardEvents()).toBe(2);
  },
);

it.each([
  ['10 minutes fast', '2027-03-03T12:10:00.000Z'],
  ['set to next year', '2028-03-03T12:00:00.000Z'],
])('clamps a review from a clock that is %s to the arrival time', async (_, occurredAt) => {
  const { changes } = await learner.syncOperations([createReview({ occurredAt })]);
  expect(changes.cards).toMatchObject([
    { lastEventAt: ARRIVAL_TIME, introducedOn: '2027-03-03', dueAt: '2027-03-04T12:00:00.000Z' },
  ]);
});

it('accepts a review from a clock that was reset to 1970', async () => {
  const review = createReview({ occurredAt: '1970-01-01T00:05:00.000Z', localDate: '1969-12-31' });
  const { changes } = await learner.syncOperations([review]);
  expect(changes.cards).toMatchObject([{ repetitions: 1, lastEventId: review.id }]);
});

it('schedules a review that arrives 3 days late from its own time', async () => {
  const review = createReview({ occurredAt: '2027-02-28T12:00:00.000Z' });
  const { changes } = await learner.syncOperations([review]);
  expect(changes.cards).toMatchObject([{ dueAt: '2027-03-01T12:00:00.000Z' }]);
});

it('keeps a restored card out of suspension when its events are replayed', async () => {
  const lapses = Array.from({ length: 8 }, () => createReview({ grade: 'again' }));
  const restoration = createOperation({ type: 'restore_card', vocabItemId: lapses[0].vocabItemId });
  await learner.syncOperations(chainEvents([...lapses, restoration]));

  const lateReview = createReview({ occurredAt: '2027-02-01T12:00:00.000Z' });
  const { changes } = await learner.syncOperations([lateReview]);

  expect(changes.cards).toMatchObject([
    { state: 'learning', lapses: 0, introducedOn: '2027-02-01' },
  ]);
});

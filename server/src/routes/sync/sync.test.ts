import {
  applyOperations,
  createEmptyRecords,
  mergeRecordChanges,
  RECENT_ACTIVITY_COUNT,
  RECENT_PLAN_COUNT,
  RECENT_SCORECARD_COUNT,
} from '@caplamp/domain/learner';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { advanceTime, setCurrentTime } from '../../../test/clock';
import {
  createLearner,
  createOperation,
  createOperationsForEveryTable,
  createPlacementCompletion,
  createReview,
  createReviews,
  createSessionCompletion,
  createTaskCompletion,
} from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../clock';
import { users } from '../../db/schema/accounts';
import { placementAttempts, sessions } from '../../db/schema/learner-history';
import { NO_CHANGES } from '../../sync/record-changes';
import { syncResponseSchema } from './schemas/sync';

const server = useTestServer();
let learner;

beforeEach(async () => {
  learner = await createLearner(server);
});

const selectOwnRows = (table) =>
  server.database.select().from(table).where(eq(table.userId, learner.account.id));
const createRename = (displayName) =>
  createOperation({ type: 'update_profile', changes: { displayName } });

describe('records', () => {
  it('match the response schema', async () => {
    const response = await learner.syncOperations(createOperationsForEveryTable());
    expect(syncResponseSchema.parse(response)).toEqual(response);
  });

  it("equal the phone's own when each operation is a separate request", async () => {
    const operations = [
      ...createOperationsForEveryTable(),
      createOperation({ type: 'skip_placement' }),
      createOperation({ type: 'add_cards', vocabItemIds: ['loto.padlock'] }),
      createOperation({ type: 'answer_drill', nodeId: 'radio.call', violatedRuleIds: ['sign'] }),
      createTaskCompletion(),
      createSessionCompletion({ score: 40 }, { nodeId: 'radio.call', safetyViolations: ['hold'] }),
    ];
    for (const operation of operations) await learner.syncOperations([operation]);

    const { changes } = await learner.syncOperations();

    expect(mergeRecordChanges(createEmptyRecords(), changes)).toEqual(
      applyOperations(createEmptyRecords(), operations),
    );
  });

  it('keep quotes, backslashes and emoji as text', async () => {
    const completion = createSessionCompletion({
      missedTerms: [`O'Neil "\\u0000" {a,b} 👷`, 'NULL'],
    });
    const { changes } = await learner.syncOperations([completion]);
    expect(changes.scorecards).toEqual([completion.scorecard]);
  });
});

describe('cursor', () => {
  it('returns nothing to a phone that is up to date', async () => {
    const { cursor } = await learner.syncOperations(createOperationsForEveryTable());
    expect(await learner.syncOperations([], cursor)).toMatchObject({ cursor, changes: NO_CHANGES });
  });

  it('gives the sending phone and a second phone the same changes', async () => {
    setCurrentTime(Date.now());
    const { cursor } = await learner.syncOperations(createOperationsForEveryTable());

    const sent = await learner.syncOperations([createTaskCompletion(), createReview()], cursor);
    const received = await learner.syncOperations([], cursor);

    expect(received.changes).toEqual(sent.changes);
    expect(received.changes).toMatchObject({ profile: null, dailyActivity: [{ taskCount: 2 }] });
  });

  it('returns every record when it is ahead of a restored database', async () => {
    const { cursor, changes } = await learner.syncOperations([createReview()]);
    expect(await learner.syncOperations([], 2 ** 40)).toMatchObject({ cursor, changes });
  });

  it("returns another phone's change that follows a database restore", async () => {
    const backup = await learner.syncOperations();
    const { cursor } = await learner.syncOperations([createReview()]);
    await server.database
      .update(users)
      .set({ revision: backup.cursor })
      .where(eq(users.id, learner.account.id));
    advanceTime(MINUTE_MS);

    const { changes } = await learner.syncOperations([createTaskCompletion()], backup.cursor);

    expect((await learner.syncOperations([], cursor)).changes).toEqual(changes);
  });

  it('gives a new phone only the latest plans, activity and scorecards', async () => {
    const times = Array.from({ length: 40 }, (_, index) => getTimestamp(-index * DAY_MS));
    const dates = times.map((time) => time.slice(0, 10));
    await learner.syncOperations(times.map((time) => createTaskCompletion(time)));
    await learner.syncOperations(times.map((createdAt) => createSessionCompletion({ createdAt })));
    await learner.syncOperations(
      dates.map((date) => createOperation({ type: 'save_plan', date, tasks: [] })),
    );

    expect((await learner.syncOperations()).changes).toMatchObject({
      plans: dates.slice(0, RECENT_PLAN_COUNT).map((date) => ({ date })),
      dailyActivity: dates.slice(0, RECENT_ACTIVITY_COUNT).map((date) => ({ date })),
      scorecards: times.slice(0, RECENT_SCORECARD_COUNT).map((createdAt) => ({ createdAt })),
    });
  });
});

describe('idempotency', () => {
  it('answers a resent batch as it did the first time', async () => {
    const operations = createOperationsForEveryTable();
    const firstResponse = await learner.syncOperations(operations);
    expect(await learner.syncOperations(operations)).toEqual({
      ...firstResponse,
      serverTime: expect.any(String),
    });
  });

  it('applies an id once when a batch repeats it', async () => {
    const completion = createTaskCompletion();
    const { changes } = await learner.syncOperations([completion, completion]);
    expect(changes.dailyActivity).toMatchObject([{ taskCount: 1 }]);
  });

  it('counts a session once when it is completed under two operation ids', async () => {
    const completion = createSessionCompletion();
    await learner.syncOperations([completion]);
    const { changes } = await learner.syncOperations([
      createSessionCompletion(completion.scorecard),
    ]);
    expect(changes.skillResults).toMatchObject([{ sessionCount: 1 }]);
  });

  it('stores a placement attempt once when it is finished under two operation ids', async () => {
    const completion = createPlacementCompletion();
    const { type, attempt } = completion;
    await learner.syncOperations([completion, createOperation({ type, attempt })]);
    expect(await selectOwnRows(placementAttempts)).toMatchObject([attempt]);
  });

  it('stores a session as completed whether it is abandoned before or after', async () => {
    const completion = createSessionCompletion();
    const createAbandonment = () =>
      createOperation({
        type: 'abandon_session',
        session: { ...completion.session, state: 'abandoned' },
      });

    await learner.syncOperations([createAbandonment(), completion, createAbandonment()]);

    expect(await selectOwnRows(sessions)).toMatchObject([completion.session]);
  });
});

describe('validation', () => {
  it.each([
    ['an unknown type', createOperation({ type: 'dig' })],
    ['an unknown grade', createReview({ grade: 'perfect' })],
    ['null', null],
    ['an upper-case id', createReview({ id: '6F1C1B9E-1111-4111-8111-111111111111' })],
    ['the year 0000', createReview({ occurredAt: '0000-01-01T00:00:00.000Z' })],
    ['30 February', createReview({ localDate: '2026-02-30' })],
    ['a content id that Object.prototype has', createReview({ vocabItemId: 'constructor' })],
    ['a display name of 41 code points', createRename('👷'.repeat(41))],
    ['an empty transcript', createSessionCompletion({}, { transcript: ' ' })],
    ['2,001 characters', createSessionCompletion({}, { transcript: 'a'.repeat(2001) })],
    ['NUL', createRename('An\0a')],
    ['an unpaired surrogate', createSessionCompletion({}, { transcript: 'over \ud83d' })],
    ['a scorecard of another session', createSessionCompletion({ sessionId: crypto.randomUUID() })],
  ])('rejects %s by index and applies the other 49 operations', async (_, invalidOperation) => {
    const reviews = createReviews(49);

    const response = await learner.syncOperations(reviews.toSpliced(20, 0, invalidOperation));

    expect(response.rejected).toEqual([{ index: 20, message: expect.any(String) }]);
    expect(response.acknowledgedIds).toEqual(reviews.map(({ id }) => id));
    expect(response.changes.cards).toHaveLength(49);
  });

  it('accepts a display name of 40 code points', async () => {
    const { changes } = await learner.syncOperations([createRename('👷'.repeat(40))]);
    expect(changes.profile.displayName).toBe('👷'.repeat(40));
  });
});

import { replayCardEvents } from '@caplamp/domain/srs';
import { calculateStreak } from '@caplamp/domain/streak';
import * as fc from 'fast-check';

import { StorageWriteError } from '@/lib/storage';

import { createApp } from '../server/src/app';
import { loadCardEvents } from '../server/src/sync/history';
import { loadHistoryIds, createSignedInUser } from '../server/test/stored-history';
import { useTestServer } from '../server/test/test-server';
import { FaultyNetwork } from './support/faulty-network';
import { InjectedWriteError } from './support/faulty-store';
import { LEARNER_ACTIONS } from './support/learner-actions';
import { scheduleArbitrary } from './support/schedule';
import { SimulatedPhone } from './support/simulated-phone';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

const server = useTestServer();
const serverApp = createApp(server);

afterEach(() => vi.useRealTimers());

function isInjectedFault(error) {
  return (
    /Network request failed|AbortError/.test(error.message) ||
    error instanceof InjectedWriteError ||
    error instanceof StorageWriteError
  );
}

const filterByType = (operations, type) =>
  operations.filter((operation) => operation.type === type);
const listSortedIds = (values) => values.map(({ id }) => id).sort();
const calculateSum = (values) => values.reduce((sum, value) => sum + value, 0);

async function runStep(step, phone, network) {
  switch (step.type) {
    case 'record':
      return phone.recordOperations(LEARNER_ACTIONS[step.action](phone, step));
    case 'sync':
      network.faults = [...step.faults];
      return phone.syncOutbox();
    case 'release_message':
      return network.releaseMessage(step.messageIndex);
    case 'restart':
      return phone.restartApp();
    case 'fail_write':
      return phone.store.scheduleFault(step);
    case 'set_clock':
      phone.clockOffsetMs = step.offsetMs;
      return;
    case 'advance_time':
      vi.setSystemTime(Date.now() + step.durationMs);
  }
}

function expectTasksOnce(records, operations) {
  const activities = Object.values(records.dailyActivity);
  const tasks = activities.flatMap(({ completedTasks }) => completedTasks);
  const distinctTaskCount = new Set(tasks.map(({ refId }) => refId)).size;
  const expectedTasks = filterByType(operations, 'complete_task').map(({ task }) => task);

  expect(tasks).toEqual(expect.arrayContaining(expectedTasks));
  expect(calculateSum(activities.map(({ taskCount }) => taskCount))).toBe(distinctTaskCount);
}

async function expectStoredOnce(userId, operations) {
  expect(await loadHistoryIds(server.database, userId)).toEqual({
    operationIds: listSortedIds(operations.filter(({ type }) => type !== 'invalid')),
    cardEventIds: listSortedIds(filterByType(operations, 'review_card')),
    completionIds: listSortedIds(filterByType(operations, 'complete_task')),
    sessionIds: listSortedIds(operations.flatMap(({ session }) => session ?? [])),
  });
}

async function expectRecordsToMatchHistory(userId, records, operations) {
  expectTasksOnce(records, operations);
  expect(records.streak).toEqual(calculateStreak(Object.keys(records.dailyActivity)));

  const scores = operations.flatMap(({ scorecard }) => scorecard?.score ?? []);
  const { sessionCount = 0, scoreSum = 0 } = records.skillResults.speaking ?? {};
  expect([sessionCount, scoreSum]).toEqual([scores.length, calculateSum(scores)]);

  const cardIds = [...new Set(operations.flatMap(({ vocabItemId }) => vocabItemId ?? []))];
  const events = await loadCardEvents(server.database, userId, cardIds);
  for (const cardId of cardIds) {
    const cardEvents = events.filter(({ vocabItemId }) => vocabItemId === cardId);
    expect(records.cards[cardId]).toEqual(replayCardEvents(records.cards[cardId], cardEvents));
  }
}

async function verifySchedule(schedule) {
  vi.setSystemTime('2027-03-01T12:00:00.000Z');
  const user = await createSignedInUser(server.database);
  const network = new FaultyNetwork(serverApp.fetch);
  const createPhone = () =>
    SimulatedPhone.create({ ...user, baseUrl: server.publicUrl, fetch: network.fetch });
  const phones = [await createPhone(), await createPhone()];

  const errors = [];
  for (const step of schedule) {
    // Not awaited: a sync stays in flight during later steps while its message is delayed.
    runStep(step, phones[step.phoneIndex], network).catch((error) => errors.push(error));
    await network.waitUntilIdle();
    for (const phone of phones) {
      if (phone.store.hasCrashed) await phone.restartApp();
      expectTasksOnce(phone.getState().records, phone.savedOperations);
    }
  }

  for (const phone of phones) phone.store.clearFault();
  await network.clearFaults();
  const newPhone = await createPhone();
  for (const phone of [...phones, phones[0], newPhone]) await phone.syncOutbox();

  const { records } = newPhone.getState();
  const operations = phones.flatMap(({ savedOperations }) => savedOperations);
  expect(errors.filter((error) => !isInjectedFault(error))).toEqual([]);
  await expectStoredOnce(user.userId, operations);
  await expectRecordsToMatchHistory(user.userId, records, operations);
  for (const phone of phones) {
    await phone.restartApp();
    const rejectedCount = filterByType(phone.savedOperations, 'invalid').length;
    expect(phone.getState().records).toEqual(records);
    expect(phone.getState()).toMatchObject({ pendingOperations: [], rejectedCount });
  }
}

it(
  "applies each operation once and gives both phones the server's records under any faults",
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, verifySchedule), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    }),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);

it('shows a task once when a delayed request arrives after a later one whose response is lost', () =>
  verifySchedule([
    { type: 'sync', phoneIndex: 0, faults: ['delay_request'] },
    { type: 'record', phoneIndex: 0, action: 'finishReview', id: 'berm', grade: 'good' },
    { type: 'sync', phoneIndex: 0, faults: ['drop_response', 'drop_request'] },
    { type: 'release_message', phoneIndex: 0, messageIndex: 0 },
  ]));

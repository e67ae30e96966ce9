import { beforeEach, describe, expect, it } from 'vitest';

import { setCurrentTime } from '../../../test/clock';
import {
  createLearner,
  createOperation,
  createPlacementCompletion,
  createSessionCompletion,
  createTaskCompletion,
} from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
const ARRIVAL_TIME = '2027-10-01T02:00:00.000Z';
const NEXT_YEAR = '2028-10-01T12:00:00.000Z';
const SANTIAGO = 'America/Santiago';
let learner;

beforeEach(async () => {
  setCurrentTime(ARRIVAL_TIME);
  learner = await createLearner(server);
});

const syncActiveDates = (...dates) =>
  learner.syncOperations(dates.map((date) => createTaskCompletion(`${date}T12:00:00.000Z`)));
const createPlan = (date, tasks = []) => createOperation({ type: 'save_plan', date, tasks });

it("returns the server's time", async () => {
  expect((await learner.syncOperations([])).serverTime).toBe(ARRIVAL_TIME);
});

describe('streak', () => {
  it('keeps lastActiveDate when the learner travels west into the previous date', async () => {
    await syncActiveDates('2027-01-09', '2027-01-10', '2027-01-11');
    await learner.syncOperations([createTaskCompletion('2027-01-12T03:20:00.000Z', SANTIAGO)]);

    const { changes } = await learner.syncOperations([
      createTaskCompletion('2027-01-12T04:30:00.000Z', 'America/Lima'),
    ]);

    expect(changes.streak).toEqual({ current: 4, best: 4, lastActiveDate: '2027-01-12' });
  });

  it('counts one date and one plan when 23:30 occurs twice', async () => {
    const operations = ['2027-04-04T02:30:00.000Z', '2027-04-04T03:30:00.000Z']
      .map((time) => createTaskCompletion(time, SANTIAGO))
      .flatMap((completion) => [createPlan(completion.localDate), completion]);

    expect((await learner.syncOperations(operations)).changes).toMatchObject({
      streak: { current: 1 },
      dailyActivity: [{ date: '2027-04-03', taskCount: 2 }],
      plans: [{ date: '2027-04-03' }],
    });
  });

  it('counts two dates when midnight is skipped', async () => {
    const { changes } = await learner.syncOperations([
      createTaskCompletion('2027-09-05T03:59:00.000Z', SANTIAGO),
      createTaskCompletion('2027-09-05T04:00:00.000Z', SANTIAGO),
    ]);
    expect(changes.streak).toEqual({ current: 2, best: 2, lastActiveDate: '2027-09-05' });
  });

  it('restarts after a gap', async () => {
    await syncActiveDates('2027-01-09', '2027-01-10', '2027-01-11');
    const { changes } = await syncActiveDates('2027-01-13');
    expect(changes.streak).toMatchObject({ current: 1, best: 3 });
  });

  it('is repaired when a late sync fills the gap', async () => {
    await syncActiveDates('2027-01-09', '2027-01-10', '2027-01-11', '2027-01-13');
    const { changes } = await syncActiveDates('2027-01-12');
    expect(changes.streak).toEqual({ current: 5, best: 5, lastActiveDate: '2027-01-13' });
  });
});

describe('plan', () => {
  const lesson = { type: 'lesson', refId: 'past-simple' };
  const roleplay = { type: 'roleplay', refId: 'loto-conveyor' };

  it('keeps the first plan synced for a date', async () => {
    await learner.syncOperations([createPlan('2027-09-30', [lesson])]);
    const { changes } = await learner.syncOperations([createPlan('2027-09-30', [roleplay])]);
    expect(changes.plans).toEqual([{ date: '2027-09-30', tasks: [lesson] }]);
  });

  it('replaces the plan after a placement test changes the level', async () => {
    await learner.syncOperations([createPlan('2027-10-01', [lesson])]);
    await learner.syncOperations([createPlacementCompletion()]);

    const { changes } = await learner.syncOperations([createPlan('2027-10-01', [roleplay])]);

    expect(changes.plans).toEqual([{ date: '2027-10-01', tasks: [roleplay] }]);
  });

  it("merges two phones' completed tasks", async () => {
    await learner.syncOperations([{ ...createTaskCompletion(), task: lesson }]);
    const { changes } = await learner.syncOperations([
      { ...createTaskCompletion(), task: roleplay },
    ]);
    expect(changes.dailyActivity).toMatchObject([{ completedTasks: [lesson, roleplay] }]);
  });
});

describe('future dates', () => {
  it.each([
    ['America/Lima', '2027-09-30'],
    ['Unknown/Zone', '2027-10-01'],
  ])('become today in the time zone %s', async (timezone, expectedDate) => {
    await learner.syncOperations([
      createOperation({ type: 'update_profile', changes: { timezone } }),
    ]);
    const { changes } = await learner.syncOperations([createTaskCompletion(NEXT_YEAR)]);
    expect(changes.streak.lastActiveDate).toBe(expectedDate);
  });

  it('exclude a date that has begun east of the time zone of the profile', async () => {
    setCurrentTime('2027-10-01T20:00:00.000Z');
    const completion = createTaskCompletion('2027-10-01T20:00:00.000Z', 'Australia/Perth');
    const { changes } = await learner.syncOperations([completion]);
    expect(changes.streak.lastActiveDate).toBe('2027-10-02');
  });

  it('are clamped in a plan', async () => {
    const { changes } = await learner.syncOperations([createPlan('2028-10-01')]);
    expect(changes.plans).toMatchObject([{ date: '2027-10-01' }]);
  });

  it('are clamped in a scorecard', async () => {
    const { changes } = await learner.syncOperations([
      createSessionCompletion({ createdAt: NEXT_YEAR }),
    ]);
    expect(changes.scorecards).toMatchObject([{ createdAt: ARRIVAL_TIME }]);
  });
});

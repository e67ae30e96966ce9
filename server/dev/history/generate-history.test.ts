import { isDrillDue } from '@caplamp/domain/drill';
import { applyOperations, createEmptyRecords } from '@caplamp/domain/learner';
import { selectDueCards } from '@caplamp/domain/srs';
import { getStreakDayCount } from '@caplamp/domain/streak';
import { describe, expect, it } from 'vitest';

import { operationSchema } from '../../src/routes/sync/schemas/operations';
import { loadCourse } from './course';
import { generateHistory } from './generate-history';

const TODAY = '2027-03-01';
const NOW = `${TODAY}T15:00:00.000Z`;

const options = {
  course: loadCourse(),
  seed: 'history@caplamp.test',
  dayCount: 30,
  now: new Date(NOW),
};
const operations = generateHistory(options);

it('repeats its operations for one seed', () => {
  expect(generateHistory(options)).toEqual(operations);
});

it('generates only operations that the server accepts', () => {
  expect(
    operations.flatMap((operation) => operationSchema.safeParse(operation).error ?? []),
  ).toEqual([]);
});

describe('a month of history', () => {
  const records = applyOperations(createEmptyRecords(), operations);
  const cards = Object.values(records.cards);
  const scorecards = Object.values(records.scorecards);

  it('has a streak that runs from the missed day to yesterday', () => {
    expect(getStreakDayCount(records.streak, TODAY)).toBe(18);
  });

  it('has more scorecards than a phone keeps', () => {
    expect(scorecards.length).toBeGreaterThan(20);
  });

  it.each([
    ['a due card', selectDueCards(cards, NOW, TODAY)],
    ['a suspended card', cards.filter(({ state }) => state === 'suspended')],
    ['a due drill', Object.values(records.drills).filter((drill) => isDrillDue(drill, TODAY))],
    ['a safety error', scorecards.flatMap(({ safetyErrors }) => safetyErrors)],
    ['pending feedback', scorecards.filter(({ pendingFeedbackCount }) => pendingFeedbackCount > 0)],
  ])('has %s', (_, matches) => {
    expect(matches).not.toHaveLength(0);
  });
});

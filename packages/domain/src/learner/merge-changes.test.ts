import { addDaysToLocalDate } from '../common';
import {
  createEmptyRecords,
  mergeRecordChanges,
  RECENT_ACTIVITY_COUNT,
  RECENT_SCORECARD_COUNT,
} from '.';

const NO_CHANGES = {
  profile: null,
  reminder: null,
  streak: null,
  cards: [],
  plans: [],
  dailyActivity: [],
  itemResults: [],
  skillResults: [],
  drills: [],
  passedRules: [],
  scorecards: [],
};

it('replaces a changed record and keeps the others', () => {
  const cards = {
    berm: { vocabItemId: 'berm', lapses: 0 },
    ramp: { vocabItemId: 'ramp', lapses: 0 },
  };
  const changes = { ...NO_CHANGES, cards: [{ vocabItemId: 'berm', lapses: 1 }] };

  expect(mergeRecordChanges({ ...createEmptyRecords(), cards }, changes).cards).toEqual({
    berm: changes.cards[0],
    ramp: cards.ramp,
  });
});

it('drops the oldest daily activity beyond the limit', () => {
  const dailyActivity = Array.from({ length: RECENT_ACTIVITY_COUNT + 1 }, (_, index) => ({
    date: addDaysToLocalDate('2027-01-01', index),
  }));
  const records = mergeRecordChanges(createEmptyRecords(), { ...NO_CHANGES, dailyActivity });

  expect(Object.keys(records.dailyActivity).sort()).toEqual(
    dailyActivity.slice(1).map(({ date }) => date),
  );
});

it('drops the scorecard with the lowest id when the times are equal', () => {
  const scorecards = Array.from({ length: RECENT_SCORECARD_COUNT + 1 }, (_, index) => ({
    id: `scorecard-${index}`,
    createdAt: '2027-01-12T15:00:00.000Z',
  }));
  const records = mergeRecordChanges(createEmptyRecords(), { ...NO_CHANGES, scorecards });

  expect(records.scorecards).not.toHaveProperty('scorecard-0');
});

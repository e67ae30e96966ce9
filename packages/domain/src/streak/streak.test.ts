import { getLocalDate } from '../common';
import { calculateStreak, extendStreak, getStreakDayCount } from './streak';

const STREAK = { current: 3, best: 3, lastActiveDate: '2027-01-11' };

function getSantiagoDate(timestamp) {
  return getLocalDate(new Date(timestamp), 'America/Santiago');
}

describe('extendStreak', () => {
  it('adds the next day', () => {
    expect(extendStreak(STREAK, '2027-01-12')).toEqual({
      current: 4,
      best: 4,
      lastActiveDate: '2027-01-12',
    });
  });

  it('counts a day once', () => {
    expect(extendStreak(STREAK, '2027-01-11')).toBe(STREAK);
  });

  it('restarts at 1 after a missed day and keeps the best streak', () => {
    expect(extendStreak(STREAK, '2027-01-13')).toMatchObject({ current: 1, best: 3 });
  });

  it('keeps lastActiveDate when the learner travels west into the previous date', () => {
    const limaDate = getLocalDate(new Date('2027-01-12T04:30Z'), 'America/Lima');
    const streak = [getSantiagoDate('2027-01-12T03:20Z'), limaDate].reduce(extendStreak, STREAK);
    expect(streak).toMatchObject({ current: 4, lastActiveDate: '2027-01-12' });
  });
});

describe('calculateStreak', () => {
  it('closes a gap with a date that arrives late', () => {
    const activeDates = ['2027-01-09', '2027-01-10', '2027-01-11', '2027-01-13', '2027-01-12'];
    expect(calculateStreak(activeDates)).toMatchObject({ current: 5, best: 5 });
  });

  it('counts one date when 23:30 occurs twice', () => {
    expect(
      calculateStreak(['2027-04-04T02:30Z', '2027-04-04T03:30Z'].map(getSantiagoDate)).current,
    ).toBe(1);
  });

  it('counts two dates when midnight is skipped', () => {
    expect(
      calculateStreak(['2027-09-05T03:59Z', '2027-09-05T04:00Z'].map(getSantiagoDate)).current,
    ).toBe(2);
  });
});

describe('getStreakDayCount', () => {
  it.each([
    ['2027-01-11', 3],
    ['2027-01-12', 3],
    ['2027-01-13', 0],
  ])('on %s returns %i', (today, expected) => {
    expect(getStreakDayCount(STREAK, today)).toBe(expected);
  });
});

import { createCard, gradeCard, restoreCard } from './card';

const NOW = '2027-03-01T10:00:00.000Z';
const NEW_CARD = createCard('misfire', NOW);
const REVIEW_CARD = { ...NEW_CARD, state: 'review', repetitions: 3, intervalDays: 15 };

function gradeRepeatedly(grade, reviewCount) {
  const cards = [NEW_CARD];
  while (cards.length <= reviewCount) cards.push(gradeCard(cards.at(-1), grade, NOW));
  return cards.slice(1);
}

describe('gradeCard', () => {
  it.each([
    ['hard', [1, 6, 13, 27, 52]],
    ['good', [1, 6, 15, 38, 95]],
    ['easy', [1, 6, 16, 45, 131]],
  ])('schedules repeated %s grades after %j days', (grade, expectedIntervals) => {
    expect(gradeRepeatedly(grade, 5).map((card) => card.intervalDays)).toEqual(expectedIntervals);
  });

  it.each([
    ['again', 1.96],
    ['hard', 2.36],
    ['good', 2.5],
    ['easy', 2.6],
  ])('sets the ease after %s to %d', (grade, expectedEase) => {
    expect(gradeCard(NEW_CARD, grade, NOW).ease).toBe(expectedEase);
  });

  it('sets dueAt to the review time plus the interval', () => {
    expect(gradeCard(NEW_CARD, 'good', NOW).dueAt).toBe('2027-03-02T10:00:00.000Z');
  });

  it('restarts a review card and counts a lapse on Again', () => {
    expect(gradeCard(REVIEW_CARD, 'again', NOW)).toMatchObject({
      intervalDays: 1,
      repetitions: 0,
      lapses: 1,
    });
  });

  it('keeps the ease at 1.3 or more', () => {
    expect(gradeRepeatedly('again', 4).at(-1).ease).toBe(1.3);
  });

  it('suspends a card at its eighth lapse', () => {
    const states = gradeRepeatedly('again', 8).map((card) => card.state);
    expect(states.slice(6)).toEqual(['learning', 'suspended']);
  });

  it('limits the interval to 100 years', () => {
    expect(gradeRepeatedly('easy', 50).at(-1).intervalDays).toBe(36_500);
  });
});

describe('restoreCard', () => {
  it('makes a suspended card due without lapses', () => {
    const card = gradeRepeatedly('again', 8).at(-1);
    expect(restoreCard(card, NOW)).toMatchObject({ state: 'learning', lapses: 0, dueAt: NOW });
  });

  it('leaves an active card unchanged', () => {
    expect(restoreCard(REVIEW_CARD, NOW)).toBe(REVIEW_CARD);
  });
});

import { createCard } from './card';
import { findNextDueAt, selectCardsDueLaterToday, selectDueCards } from './due-cards';

const NOW = '2027-03-01T10:00:00.000Z';
const TODAY = '2027-03-01';

function createCards(cardCount, overrides = {}) {
  return Array.from({ length: cardCount }, (_, index) => ({
    ...createCard(`term-${index}`, NOW),
    ...overrides,
  }));
}

describe('selectDueCards', () => {
  it.each([
    [NOW, 1],
    ['2027-03-01T10:00:00.001Z', 0],
  ])('for dueAt %s selects %i cards', (dueAt, expectedCount) => {
    expect(selectDueCards(createCards(1, { state: 'review', dueAt }), NOW, TODAY)).toHaveLength(
      expectedCount,
    );
  });

  it('omits suspended cards', () => {
    expect(selectDueCards(createCards(1, { state: 'suspended' }), NOW, TODAY)).toEqual([]);
  });

  it('selects at most 20 new cards', () => {
    expect(selectDueCards(createCards(30), NOW, TODAY)).toHaveLength(20);
  });

  it('counts the cards first graded today toward the limit', () => {
    const gradedCards = createCards(15, {
      state: 'learning',
      introducedOn: TODAY,
      dueAt: '2027-03-02T10:00:00.000Z',
    });
    expect(selectDueCards([...gradedCards, ...createCards(30)], NOW, TODAY)).toHaveLength(5);
  });

  it('orders overdue cards before new cards', () => {
    const cards = [...createCards(1), ...createCards(1, { state: 'review' })];
    expect(selectDueCards(cards, NOW, TODAY).map((card) => card.state)).toEqual(['review', 'new']);
  });
});

describe('selectCardsDueLaterToday', () => {
  it.each([
    [NOW, 0],
    ['2027-03-02T04:59:59.999Z', 1],
    ['2027-03-02T05:00:00.000Z', 0],
  ])('for dueAt %s selects %i cards in Lima', (dueAt, expectedCount) => {
    const cards = createCards(1, { state: 'review', dueAt });
    expect(selectCardsDueLaterToday(cards, NOW, 'America/Lima')).toHaveLength(expectedCount);
  });
});

describe('findNextDueAt', () => {
  it('returns the earliest dueAt of the scheduled cards', () => {
    const cards = [
      ...createCards(1, { state: 'suspended' }),
      ...createCards(1, { state: 'review', dueAt: '2027-03-07T10:00:00.000Z' }),
      ...createCards(1, { state: 'learning', dueAt: '2027-03-02T10:00:00.000Z' }),
    ];
    expect(findNextDueAt(cards)).toBe('2027-03-02T10:00:00.000Z');
  });
});

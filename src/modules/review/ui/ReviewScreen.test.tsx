import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { FakeClock } from '@dev/services/fake-clock';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { createCards, createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

const TODAY = '2027-01-12';
const SYNC_TIMEOUT_MS = 60_000;
const MATURE_CARD = { state: 'review', repetitions: 3, intervalDays: 15 };

function createTerms(termCount) {
  return Array.from({ length: termCount }, (_, index) => `term-${index}`);
}

async function renderReview(cards, options = {}) {
  const items = Object.keys(cards).map((term) => createVocabItem(term));
  const app = await renderApp({
    url: '/review',
    catalogueItems: [createVocabSet(items)],
    records: { cards },
    ...options,
  });
  await advanceTimers(1000);
  return app;
}

async function gradeCards(grade, cardCount = 1) {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton('Show answer');
    await pressButton(new RegExp(`^${grade}`));
  }
}

describe('grading', () => {
  it('hides the definition until the card is flipped', async () => {
    await renderReview(createCards(['misfire']));
    expect(screen.queryByText('Definition of misfire.')).toBeNull();
    await pressButton('Show answer');
    expect(screen.getByText('Definition of misfire.')).toBeOnTheScreen();
  });

  it('acceptance check 3: Good schedules a new card in 1 day, then in 6 days', async () => {
    const { server, clock } = await renderReview(createCards(['misfire']));
    await gradeCards('Good');
    expect(server.records.cards.misfire.dueAt).toBe('2027-01-13T15:00:00.000Z');

    clock.now = '2027-01-13T15:00:00.000Z';
    await advanceTimers(30_000);
    await gradeCards('Good');
    expect(server.records.cards.misfire.dueAt).toBe('2027-01-19T15:00:00.000Z');
  });

  it('acceptance check 4: Again resets an interval of 15 to 1 and adds a lapse', async () => {
    const { server } = await renderReview(createCards(['misfire'], { ...MATURE_CARD, lapses: 2 }));
    await gradeCards('Again');
    expect(server.records.cards.misfire).toMatchObject({ intervalDays: 1, lapses: 3 });
  });

  it('describes what a grade means', async () => {
    await renderReview(createCards(['misfire'], MATURE_CARD));
    await pressButton('Show answer');
    expect(screen.getByRole('button', { name: /^Good/ })).toHaveTextContent(/Knew it/);
  });

  it('confirms a grade with a haptic', async () => {
    await renderReview(createCards(['misfire']));
    Haptics.impactAsync.mockClear();
    await gradeCards('Good');
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  it('ignores a card whose term is not in the catalogue', async () => {
    const catalogueItems = [createVocabSet([createVocabItem('misfire')])];
    await renderReview(createCards(['removed', 'misfire']), { catalogueItems });
    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('records one grade when the second tap arrives during the write', async () => {
    const { server } = await renderReview(createCards(['misfire', 'stemming']));
    await pressButton('Show answer');
    fireEvent.press(screen.getByRole('button', { name: /^Good/ }));
    await pressButton(/^Good/, SYNC_TIMEOUT_MS);
    expect(server.appliedOperations).toMatchObject([{ type: 'review_card' }]);
  });

  it('does not flip the next card 80 ms after a grade', async () => {
    await renderReview(createCards(['misfire', 'stemming']));
    await pressButton('Show answer');
    await pressButton(/^Good/, 80);
    await pressButton('Show answer');
    expect(screen.queryByText('Definition of stemming.')).toBeNull();
  });

  it('does not grade a card 80 ms after it is flipped', async () => {
    const { server } = await renderReview(createCards(['misfire']));
    await pressButton('Show answer', 80);
    await pressButton(/^Good/, SYNC_TIMEOUT_MS);
    expect(server.records.cards.misfire.state).toBe('new');
  });
});

describe('a failed write', () => {
  async function failGrade() {
    const app = await renderReview(createCards(['misfire']));
    const write = jest.spyOn(app.services.storage, 'multiSet');
    write.mockRejectedValue(new Error('SQLITE_FULL'));
    await gradeCards('Good');
    write.mockRestore();
    return app;
  }

  it('is shown', async () => {
    await failGrade();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
  });

  it('can be repeated on the same card', async () => {
    const { server } = await failGrade();
    await pressButton(/^Good/);
    expect(server.records.cards.misfire.repetitions).toBe(1);
  });
});

describe('the end of a batch', () => {
  it('summarizes the grades', async () => {
    await renderReview(createCards(['misfire', 'stemming']));
    await gradeCards('Again');
    await gradeCards('Easy');
    expect(screen.getByText('You remembered 1 of 2 cards.')).toBeOnTheScreen();
    expect(screen.getByText('Definition of misfire.')).toBeOnTheScreen();
  });

  it('lists a forgotten term with its equivalent in the UI language', async () => {
    await renderReview(createCards(['misfire']), { profile: { uiLanguage: 'es' } });
    await pressButton('Mostrar respuesta');
    await pressButton(/^Otra vez/);
    expect(screen.getByText('palabra')).toBeOnTheScreen();
  });

  it('dismisses the summary when the learner leaves the tab', async () => {
    await renderReview(createCards(['misfire']));
    await gradeCards('Good');
    await pressButton('Go to Today');
    fireEvent.press(screen.getByRole('tab', { name: 'Review' }));
    await advanceTimers();
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('completes the review task once', async () => {
    const { server } = await renderReview(createCards(['misfire', 'stemming']));
    await gradeCards('Good', 2);
    expect(server.records.dailyActivity[TODAY]).toMatchObject({
      taskCount: 1,
      completedTasks: [{ type: 'review', refId: null }],
    });
  });

  it('offers the rest of a backlog as another batch', async () => {
    await renderReview(createCards(createTerms(22), MATURE_CARD), { isOnline: false });
    await gradeCards('Good', 20);
    await pressButton('Review 2 more cards');
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  it('explains the daily limit of new cards', async () => {
    const introducedCard = {
      state: 'learning',
      introducedOn: TODAY,
      dueAt: '2027-01-13T09:00:00.000Z',
    };
    await renderReview({
      ...createCards(createTerms(19), introducedCard),
      ...createCards(['misfire', 'stemming']),
    });
    await gradeCards('Good');
    expect(screen.getByText(/1 more waits for tomorrow/)).toBeOnTheScreen();
    expect(screen.getByText('Nothing due. Next review at 00:00 tomorrow.')).toBeOnTheScreen();
  });
});

describe('with nothing due', () => {
  it('leads a learner without cards to the processes', async () => {
    const app = await renderReview({});
    await pressButton('Choose terms');
    expect(app.getPathname()).toBe('/learn/processes');
  });

  it.each([
    ['2027-01-12T21:00', 'Nothing due. Next review at 21:00.'],
    ['2027-01-13T21:00', 'Nothing due. Next review at 21:00 tomorrow.'],
    ['2027-01-18T06:30', 'Nothing due. Next review at 06:30 on 18 Jan 2027.'],
  ])('announces a card due at %s local time', async (localDueAt, expected) => {
    const clock = new FakeClock('2027-01-12T20:00:00.000Z', 'America/Lima');
    const dueAt = new Date(`${localDueAt}-05:00`).toISOString();
    await renderReview(createCards(['misfire'], { ...MATURE_CARD, dueAt }), { clock });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('reviews a card that is due later today on request', async () => {
    const dueAt = '2027-01-12T21:00:00.000Z';
    await renderReview(createCards(['misfire'], { ...MATURE_CARD, dueAt }));
    await pressButton('Review 1 card early');
    await gradeCards('Good');
    expect(screen.getByText('You remembered 1 of 1 card.')).toBeOnTheScreen();
  });

  it('shows a card when it falls due', async () => {
    const dueAt = '2027-01-12T15:01:00.000Z';
    const { clock } = await renderReview(createCards(['misfire'], { ...MATURE_CARD, dueAt }));
    clock.now = dueAt;
    await advanceTimers(60_000);
    expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });
});

describe('suspension', () => {
  it('lists a card as suspended after its eighth lapse', async () => {
    await renderReview(createCards(['misfire'], { ...MATURE_CARD, lapses: 7 }));
    await gradeCards('Again');
    await pressButton(/Suspended cards/);
    expect(screen.getByRole('button', { name: 'Restore: misfire' })).toBeOnTheScreen();
  });

  it('makes a restored card due at once', async () => {
    const { clock } = await renderReview(
      createCards(['misfire'], { state: 'suspended', lapses: 8 }),
    );
    await pressButton(/Suspended cards/, 10);
    clock.now = '2027-01-12T15:00:05.000Z';
    await pressButton('Restore: misfire', 10);
    await pressButton('Go to Review', 10);
    expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });
});

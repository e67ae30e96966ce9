import { screen } from '@testing-library/react-native';

import { FakeClock } from '@dev/services/fake-clock';
import { advanceTimers, renderApp } from '@dev/testing/render-app';
import { createCatalogueItems, sendAnswers } from '@dev/testing/render-role-play';
import { createScorecard, indexScorecards } from '@dev/testing/scorecard-fixtures';
import { pressControl } from '@dev/testing/user-actions';
import { createCards, createVocabItem, createVocabSet } from '@dev/testing/vocabulary-fixtures';

const STREAK = { current: 3, best: 3, lastActiveDate: '2027-01-11' };

function renderToday(options = {}) {
  const catalogueItems = [...createCatalogueItems(), createVocabSet([createVocabItem('berm')])];
  return renderApp({ catalogueItems, ...options });
}

async function completeReviewTask() {
  for (const name of [/Review 1 card/, 'Show answer', /^Good/]) {
    await pressControl(name);
    // Review ignores a press that follows another at once.
    await advanceTimers(1000);
  }
  await pressControl('Today', 'tab');
}

describe('streak', () => {
  const records = { streak: STREAK, cards: createCards(['berm']) };

  it('acceptance check 7: a task on the next day extends a streak of 3 to 4', async () => {
    await renderToday({ records });
    await completeReviewTask();
    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
  });

  it('acceptance check 7: a task two days later restarts the streak at 1', async () => {
    await renderToday({ records, clock: new FakeClock('2027-01-13T15:00:00.000Z') });
    await completeReviewTask();
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('shows the seven days that end today', async () => {
    const dailyActivity = {
      '2027-01-10': { date: '2027-01-10', taskCount: 1, completedTasks: [] },
    };
    await renderToday({ records: { dailyActivity } });
    expect(screen.getByLabelText('Sunday: practised')).toBeOnTheScreen();
  });

  it('marks today in the week once it counts', async () => {
    await renderToday({ records });
    expect(screen.getByLabelText('Tuesday: no practice')).toBeOnTheScreen();
    await completeReviewTask();
    expect(screen.getByLabelText('Tuesday: practised')).toBeOnTheScreen();
  });
});

describe('plan', () => {
  const plans = { '2027-01-12': { date: '2027-01-12', tasks: [{ type: 'review', refId: null }] } };
  const records = { plans, cards: createCards(['berm']) };

  it('asks for the placement test when the learner has no level', async () => {
    await renderToday({ profile: { level: null } });
    expect(screen.getByText('Take the placement test to get your plan.')).toBeOnTheScreen();
  });

  it('invites a learner who skipped the test', async () => {
    await renderToday();
    expect(screen.getByText('Is A1 too easy?')).toBeOnTheScreen();
  });

  it('is saved once a day', async () => {
    const app = await renderToday();
    await app.restart();
    expect(app.server.appliedOperations).toMatchObject([{ type: 'save_plan', date: '2027-01-12' }]);
  });

  it('is generated again after a placement test has discarded it', async () => {
    const app = await renderToday();
    app.server.records.profile.level = 'A2';
    app.server.records.plans['2027-01-12'] = { date: '2027-01-12', tasks: [] };
    await app.setAppActive(false);
    await app.setAppActive(true);
    await advanceTimers(5000);
    expect(app.server.records.plans['2027-01-12'].tasks).not.toEqual([]);
  });

  it("is saved once when the server does not return the phone's wrong date", async () => {
    const { server } = await renderToday({
      configureServer: (server) =>
        server.setRoute('POST /sync', async (request) => {
          const response = server.applySyncRequest(await request.json());
          return { ...response, changes: { ...response.changes, plans: [] } };
        }),
    });
    await advanceTimers(1000);
    await advanceTimers(1000);
    expect(server.appliedOperations).toHaveLength(1);
  });

  it('congratulates the learner after the last task', async () => {
    await renderToday({ records });
    await completeReviewTask();
    expect(screen.getByText('Shift complete, Ana!')).toBeOnTheScreen();
  });

  it('lists cards that become due later apart from the finished review task', async () => {
    const tasks = [{ type: 'review', refId: null }];
    const dailyActivity = {
      '2027-01-12': { date: '2027-01-12', taskCount: 1, completedTasks: tasks },
    };
    await renderToday({ records: { ...records, dailyActivity } });

    expect(screen.getByRole('button', { name: /^Done: Card review/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Review 1 card/ })).toBeOnTheScreen();
  });

  it('omits a task whose item has left the catalogue', async () => {
    const tasks = [
      { type: 'lesson', refId: 'removed' },
      { type: 'roleplay', refId: 'lockout' },
    ];
    await renderToday({ records: { plans: { '2027-01-12': { date: '2027-01-12', tasks } } } });
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('is replaced at local midnight offline', async () => {
    const clock = new FakeClock('2027-01-13T02:59:55.000Z', 'America/Santiago');
    await renderToday({ records, clock, isOnline: false });
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();

    clock.now = '2027-01-13T03:00:00.000Z';
    await advanceTimers(6000);
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
  });

  it("shows the new day's plan and due count after a night in the background", async () => {
    const cards = createCards(['berm'], { state: 'review', dueAt: '2027-01-13T02:00:00.000Z' });
    const clock = new FakeClock('2027-01-12T22:00:00.000Z');
    const app = await renderToday({ records: { plans, cards }, clock, isOnline: false });

    await app.setAppActive(false);
    clock.now = '2027-01-13T06:00:00.000Z';
    await app.setAppActive(true);

    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
    expect(screen.getByText('Review 1 card')).toBeOnTheScreen();
  });
});

it('counts the cards that are due later today', async () => {
  const cards = createCards(['berm'], { state: 'review', dueAt: '2027-01-12T16:00:00.000Z' });
  await renderToday({ records: { cards } });
  expect(screen.getByText('1 card due later today')).toBeOnTheScreen();
});

it('opens Review for a card that became due after the plan was generated', async () => {
  const cards = createCards(['berm'], { state: 'review', dueAt: '2027-01-12T16:00:00.000Z' });
  const app = await renderToday({ records: { cards } });

  app.clock.now = '2027-01-12T16:00:00.000Z';
  await advanceTimers(20_000);
  await pressControl(/Review 1 card/);

  expect(app.getPathname()).toBe('/review');
});

describe('an interrupted role-play', () => {
  const ROLE_PLAY_TASK = { type: 'roleplay', refId: 'lockout' };

  async function interruptRolePlay(planTask) {
    const plans = { '2027-01-12': { date: '2027-01-12', tasks: [planTask] } };
    const app = await renderToday({ url: '/roleplay/lockout', records: { plans } });
    await sendAnswers('It is not isolated yet');
    await app.restart();
  }

  it('resumes from a card of its own when it is not in the plan', async () => {
    await interruptRolePlay({ type: 'review', refId: null });
    await pressControl(/^Continue: /);
    expect(screen.getByText('Retry 1 of 3')).toBeOnTheScreen();
  });

  it('resumes from its task in the plan', async () => {
    await interruptRolePlay(ROLE_PLAY_TASK);
    await pressControl('Continue');
    expect(screen.getByText('Retry 1 of 3')).toBeOnTheScreen();
  });

  it('is listed once when it is in the plan', async () => {
    await interruptRolePlay(ROLE_PLAY_TASK);
    expect(screen.getAllByText(/^Continue/)).toHaveLength(1);
  });
});

it('announces late feedback until the learner opens it', async () => {
  const scorecard = createScorecard({ feedbackReceivedAt: '2027-01-12T14:00:00.000Z' });
  await renderToday({ records: { scorecards: indexScorecards([scorecard]) } });

  await pressControl(/Your feedback has arrived/);
  await pressControl('Done');

  expect(screen.getByText('Today’s plan')).toBeOnTheScreen();
  expect(screen.queryByText('Your feedback has arrived')).not.toBeOnTheScreen();
});

it('announces the late feedback of several scorecards in one card', async () => {
  const feedbackReceivedAt = '2027-01-12T14:00:00.000Z';
  const scorecards = ['first', 'second'].map((id) => createScorecard({ id, feedbackReceivedAt }));
  const app = await renderToday({ records: { scorecards: indexScorecards(scorecards) } });

  await pressControl(/2 scorecards updated/);

  expect(app.getPathname()).toBe('/scorecards');
});

import { addDaysToTimestamp } from '@caplamp/domain/common';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/render-app';
import { createScorecard, indexScorecards } from '@dev/testing/scorecard-fixtures';
import { pressControl } from '@dev/testing/user-actions';

function createActivity(date, taskCount) {
  return { [date]: { date, taskCount, completedTasks: [] } };
}

function renderProgress(records = {}, options = {}) {
  return renderApp({
    url: '/progress',
    records: {
      streak: { current: 4, best: 11, lastActiveDate: '2027-01-10' },
      dailyActivity: {
        ...createActivity('2026-12-13', 9),
        ...createActivity('2026-12-14', 2),
        ...createActivity('2027-01-10', 3),
      },
      ...records,
    },
    ...options,
  });
}

it('shows an empty state to a new learner', async () => {
  await renderApp({ url: '/progress' });
  expect(screen.getByText('Your progress starts here')).toBeOnTheScreen();
});

it('shows a lapsed streak as 0 beside the best streak', async () => {
  await renderProgress();
  expect(screen.getByText('0')).toBeOnTheScreen();
  expect(screen.getByText('11')).toBeOnTheScreen();
});

it('marks a scorecard that still needs a safety check', async () => {
  await renderProgress({
    scorecards: indexScorecards([createScorecard({ uncheckedTurnCount: 2 })]),
  });
  expect(screen.getByText('Not fully checked')).toBeOnTheScreen();
});

it('marks a scorecard that the server updated', async () => {
  const scorecard = createScorecard({ feedbackReceivedAt: '2027-01-06T15:00:00.000Z' });
  await renderProgress({ scorecards: indexScorecards([scorecard]) });
  expect(screen.getByText(/· Updated$/)).toBeOnTheScreen();
});

it('counts the tasks of the last 30 days only', async () => {
  await renderProgress();
  expect(screen.getByText('5 tasks')).toBeOnTheScreen();
});

it("shows a day's date and task count when its bar is tapped", async () => {
  await renderProgress();
  const chart = screen.getByTestId('activity-chart', { includeHiddenElements: true });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 275 } });
  expect(screen.getByText('10 Jan 2027 · 3 tasks')).toBeOnTheScreen();
});

it('averages the scores of a skill', async () => {
  const grammar = { skill: 'grammar', scoreSum: 184, sessionCount: 3, recentScores: [] };
  await renderProgress({ skillResults: { grammar } });
  expect(screen.getByText('61')).toBeOnTheScreen();
});

describe('scorecards', () => {
  const allScorecards = Array.from({ length: 25 }, (_, index) =>
    createScorecard({
      title: `Session ${index}`,
      createdAt: addDaysToTimestamp('2027-01-10T15:00:00.000Z', -index),
    }),
  );
  const scorecards = indexScorecards(allScorecards.slice(0, 20));

  it('opens one without a request', async () => {
    await renderProgress({ scorecards }, { isOnline: false });
    await pressControl(/^Session 0/);
    expect(screen.getByText('Finished safely')).toBeOnTheScreen();
  });

  it("appends the server's older scorecards without repeats", async () => {
    const { server } = await renderProgress({ scorecards });
    server.setRoute('GET /scorecards', () => ({ scorecards: allScorecards, nextCursor: null }));
    await pressControl('All scorecards');
    await pressControl('Show older scorecards');

    // The list is virtualized, so most rows are not rendered.
    expect(screen.UNSAFE_getByProps({ testID: 'scorecard-list' }).props.data).toEqual(
      allScorecards,
    );
  });

  it('offers the older scorecards again after newer ones have displaced the recent ones', async () => {
    const app = await renderProgress({ scorecards });
    app.server.setRoute('GET /scorecards', () => ({ scorecards: allScorecards, nextCursor: null }));
    await pressControl('All scorecards');
    await pressControl('Show older scorecards');

    app.server.records.scorecards = indexScorecards(
      Array.from({ length: 21 }, () => createScorecard({ createdAt: app.clock.now })),
    );
    await app.setAppActive(false);

    expect(screen.getByRole('button', { name: 'Show older scorecards' })).toBeOnTheScreen();
  });

  it('explains offline that older scorecards need the server', async () => {
    await renderProgress({ scorecards }, { isOnline: false });
    await pressControl('All scorecards');
    await pressControl('Show older scorecards');
    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
  });
});

it('marks a role-play that was safe only after a retry', async () => {
  const correct = [{ kind: 'corrected_on_retry', ruleId: 'rule', quote: 'Yes', correction: 'No.' }];
  await renderProgress({ scorecards: indexScorecards([createScorecard({ correct })]) });
  expect(screen.getByText('1 correction')).toBeOnTheScreen();
});

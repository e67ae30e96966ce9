import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';

import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, openScreen, scrollToEnd, waitForText } from '../support/controls';
import { signInAsLearner } from '../support/learner';
import { blockServer } from '../support/network';
import { createHistory, createSessionCompletion } from '../support/operations';
import { test } from '../support/screenshot-test';
import { getPastTimestamp } from '../support/time';

test('Progress of a new learner', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: null });
  await page.goto('/progress');
  await captureAtText(page, texts.progress.empty.title, 'progress-empty');
});

test('Progress with history', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: 'A2', operations: createHistory() });
  await page.goto('/progress');
  await captureAtText(page, texts.progress.chart.title, 'progress');

  await scrollToEnd(page);
  await captureScreen(page, 'progress-scorecards');

  await clickButton(page, texts.progress.scorecards.all);
  await page.waitForURL('/scorecards');
  await captureScreen(page, 'scorecard-list');
});

test('no scorecards', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/scorecards');
  await captureAtText(page, texts.progress.empty.title, 'scorecard-list-empty');
});

test('older scorecards without a connection', async ({ page, uiLanguage, texts }) => {
  const operations = Array.from({ length: RECENT_SCORECARD_COUNT }, (_, index) =>
    createSessionCompletion({
      refId: 'loto-conveyor',
      score: 95 - 2 * index,
      createdAt: getPastTimestamp(index),
    }),
  );
  await signInAsLearner(page, { uiLanguage, operations });
  await openScreen(page, '/scorecards', texts.progress.scorecards.loadMore);
  await blockServer(page);
  await clickButton(page, texts.progress.scorecards.loadMore);
  await waitForText(page, texts.errors.unreachable);
  await scrollToEnd(page);
  await captureScreen(page, 'scorecard-list-offline');
});

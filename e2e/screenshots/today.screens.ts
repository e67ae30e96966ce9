import { addDaysToTimestamp, getLocalDate } from '@caplamp/domain/common';
import { expect } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { fetchTermIds } from '../support/catalogue';
import { openScreen, scrollToEnd, waitForText } from '../support/controls';
import { signInAsLearner, syncRecords } from '../support/learner';
import { blockServer } from '../support/network';
import { createHistory, createSessionCompletion } from '../support/operations';
import { RolePlayPage } from '../support/roleplay';
import { test } from '../support/screenshot-test';
import { getPastTimestamp, TIME_ZONE } from '../support/time';

test('Today before placement', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: null });
  await openScreen(page, '/today', texts.today.placement.message);
  await captureScreen(page, 'today-before-placement');

  await page.getByText(texts.today.placement.skip).click();
  await page.getByText(texts.today.invitation.message).scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-invitation');
});

test('Today with history', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: 'A2', operations: createHistory() });
  await openScreen(page, '/today', texts.today.plan.title);
  await captureScreen(page, 'today');
  await scrollToEnd(page);
  await captureScreen(page, 'today-plan');
});

test('Today offline, with a session to resume and new feedback', async ({
  page,
  uiLanguage,
  texts,
}) => {
  const feedbackReceivedAt = getPastTimestamp(0);
  const operations = [
    createSessionCompletion({ refId: 'incident-hand-injury', feedbackReceivedAt }),
  ];
  const { apiClient } = await signInAsLearner(page, { uiLanguage, operations });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.sendModelPhrase();
  await blockServer(page);
  await openScreen(page, '/today', texts.today.feedbackArrived);
  await captureAtText(page, texts.common.sync.offline, 'today-offline');
});

test('Today with a started role-play and a vocabulary set to reread', async ({
  page,
  uiLanguage,
  texts,
}) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await syncRecords(apiClient, [
    { type: 'add_cards', vocabItemIds: await fetchTermIds(apiClient, ['vocab-first-aid']) },
    {
      type: 'save_plan',
      date: getLocalDate(new Date(), TIME_ZONE),
      tasks: [
        { type: 'roleplay', refId: 'loto-conveyor' },
        { type: 'drill', refId: null },
        { type: 'vocabulary', refId: 'vocab-first-aid' },
      ],
    },
  ]);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.sendModelPhrase();
  await page.goto('/today');
  await captureAtText(page, texts.today.plan.title, 'today-started');

  await page.goto('/vocabulary/vocab-first-aid');
  await captureAtText(page, texts.vocabulary.rereadPrompt, 'vocabulary-reread');
});

test('Today with new feedback on several scorecards', async ({ page, uiLanguage, texts }) => {
  const operations = ['incident-hand-injury', 'loto-conveyor'].map((refId) =>
    createSessionCompletion({ refId, feedbackReceivedAt: getPastTimestamp(0) }),
  );
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/today');
  await captureAtText(page, texts.today.feedbackArrived, 'today-feedback-grouped');
});

test('Today finished', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage, operations: createHistory() });
  await page.goto('/today');
  await expect.poll(async () => (await syncRecords(apiClient)).plans).toHaveLength(1);
  const tasks = (await syncRecords(apiClient)).plans.flatMap((plan) => plan.tasks);
  await syncRecords(
    apiClient,
    tasks.map((task) => ({ type: 'complete_task', task })),
  );
  await page.reload();
  await waitForText(page, texts.today.finished.message);
  await captureScreen(page, 'today-finished');
  await scrollToEnd(page);
  await captureScreen(page, 'today-finished-plan');
});

test('Today with a future date on the phone', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.clock.setSystemTime(addDaysToTimestamp(new Date().toISOString(), 5));
  await page.goto('/today');
  await captureAtText(page, texts.today.futureDate.title, 'today-future-date');
});

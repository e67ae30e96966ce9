import { getLocalDate } from '@caplamp/domain/common';
import { expect } from '@playwright/test';

import { ADD_LOCKOUT_TERMS, listTermIds } from '../support/cards';
import { scrollToEnd } from '../support/controls';
import { blockServer } from '../support/failures';
import { signInAsLearner, syncRecords, TIME_ZONE, type SeedOperation } from '../support/learner';
import { RolePlayPage } from '../support/roleplay';
import { captureScreen, captureText, test } from '../support/screenshots';
import { createSessionCompletion, getPastTimestamp } from '../support/sessions';

function createCompletions(elapsedDayCounts: number[]): SeedOperation[] {
  return elapsedDayCounts.map((dayCount) => ({
    type: 'complete_task',
    task: { type: 'drill', refId: null },
    occurredAt: getPastTimestamp(dayCount),
  }));
}

function createHistory(): SeedOperation[] {
  return [
    ADD_LOCKOUT_TERMS,
    ...createCompletions([27, 26, 26, 24, 23, 23, 23, 22, 21, 21, 20, 19, 19, 15, 14, 14, 14, 13]),
    ...createCompletions([12, 12, 11, 10, 10, 10, 10, 9, 8, 8, 7, 3, 3, 2, 2, 2, 1, 1]),
    createSessionCompletion({ refId: 'shift-fatigue', createdAt: getPastTimestamp(3) }),
    createSessionCompletion({ refId: 'loto-conveyor', score: 94, createdAt: getPastTimestamp(1) }),
    createSessionCompletion({ refId: 'radio-hold-instruction', score: 73 }),
    createSessionCompletion({
      kind: 'lesson',
      refId: 'grammar-must-not',
      skill: 'grammar',
      score: 61,
    }),
  ];
}

test('Today and Progress before placement', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: null });
  await page.goto('/today');
  await page.getByText(texts.today.placement.message).waitFor();
  await captureScreen(page, 'today-before-placement');

  await page.getByText(texts.today.placement.skip).click();
  await page.getByText(texts.today.invitation.message).scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-invitation');

  await page.getByRole('tab', { name: texts.common.tabs.progress }).click();
  await captureScreen(page, 'progress-empty');
});

test('Today and Progress with history', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, level: 'A2', operations: createHistory() });
  await page.goto('/today');
  await page.getByText(texts.today.plan.title).waitFor();
  await captureScreen(page, 'today');
  await scrollToEnd(page);
  await captureScreen(page, 'today-plan');

  await page.getByRole('tab', { name: texts.common.tabs.progress }).click();
  await captureScreen(page, 'progress');

  await scrollToEnd(page);
  await captureScreen(page, 'progress-scorecards');

  await page.getByRole('button', { name: texts.progress.scorecards.all }).click();
  await captureScreen(page, 'scorecard-list');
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
  await page.goto('/today');
  await page.getByText(texts.today.feedbackArrived).waitFor();
  await captureText(page, texts.common.sync.offline, 'today-offline');
});

test('Today with a started role-play and a vocabulary set to reread', async ({
  page,
  uiLanguage,
  texts,
}) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await syncRecords(apiClient, [
    { type: 'add_cards', vocabItemIds: await listTermIds(apiClient, ['vocab-first-aid']) },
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
  await captureText(page, texts.today.plan.title, 'today-started');

  await page.goto('/vocabulary/vocab-first-aid');
  await captureText(page, texts.vocabulary.rereadPrompt, 'vocabulary-reread');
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
  await page.getByText(texts.today.finished.message).waitFor();
  await captureScreen(page, 'today-finished');
  await scrollToEnd(page);
  await captureScreen(page, 'today-finished-plan');
});

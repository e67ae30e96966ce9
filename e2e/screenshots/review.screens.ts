import type { Grade } from '@caplamp/domain/srs';
import type { Page } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { fetchTermIds } from '../support/catalogue';
import { clickTab, openScreen, waitForText } from '../support/controls';
import { failStorageWrites } from '../support/device';
import { signInAsLearner, syncRecords } from '../support/learner';
import { ADD_LOCKOUT_TERMS, createLapses, createPastReview } from '../support/operations';
import { test } from '../support/screenshot-test';
import { formatText, type Texts } from '../support/texts';
import { getPastTimestamp } from '../support/time';

const MISFIRE_TERM_ID = 'vocab-drill-and-blast.misfire';

async function gradeCard(page: Page, { review }: Texts, grade: Grade): Promise<void> {
  await page.getByRole('button', { name: review.showAnswer }).click();
  await page.getByRole('button', { name: `${review.grades[grade]},` }).click();
}

test('review batch', async ({ page, uiLanguage, texts }) => {
  const pastReviews = [12, 10].map((dayCount) =>
    createPastReview(MISFIRE_TERM_ID, 'good', dayCount),
  );
  await signInAsLearner(page, { uiLanguage, operations: [...pastReviews, ADD_LOCKOUT_TERMS] });
  await page.goto('/review');
  await captureAtText(page, texts.review.recallPrompt, 'review-front');
  await page.getByText(texts.review.recallPrompt).click();
  await captureScreen(page, 'review-back');
  await page.getByRole('button', { name: `${texts.review.grades.again},` }).click();
  for (const grade of ['good', 'hard', 'good', 'easy', 'good'] as const)
    await gradeCard(page, texts, grade);
  await captureAtText(page, texts.review.summary.title, 'review-summary');
});

test('review offline, with more cards than a batch', async ({
  page,
  context,
  uiLanguage,
  texts,
}) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const vocabItemIds = await fetchTermIds(apiClient, ['vocab-first-aid', 'vocab-on-the-radio']);
  await syncRecords(
    apiClient,
    vocabItemIds.map((id) => createPastReview(id, 'good', 3)),
  );
  await openScreen(page, '/review', texts.review.showAnswer);
  await context.setOffline(true);
  for (let count = 0; count < 20; count += 1) await gradeCard(page, texts, 'good');
  await captureAtText(page, texts.review.summary.batchTitle, 'review-backlog-offline');
});

test('review with a full disk', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, operations: [ADD_LOCKOUT_TERMS] });
  await openScreen(page, '/review', texts.review.showAnswer);
  await failStorageWrites(page);
  await gradeCard(page, texts, 'good');
  await captureAtText(page, texts.errors.saveFailed, 'review-save-error');
});

test('review without cards', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/review', texts.review.noCards.title);
  await captureScreen(page, 'review-no-cards');
});

test('review at the daily limit, with a suspended card', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const vocabItemIds = await fetchTermIds(apiClient, ['vocab-first-aid', 'vocab-on-the-radio']);
  await syncRecords(apiClient, [
    ...createLapses(MISFIRE_TERM_ID),
    { type: 'add_cards', vocabItemIds },
    ...vocabItemIds.slice(0, 20).map((id) => createPastReview(id, 'good', 0)),
  ]);
  await openScreen(page, '/review', texts.review.nothingDue.title);
  await captureScreen(page, 'review-nothing-due');
  await page.getByRole('button', { name: texts.review.suspended.title }).click();
  await waitForText(page, 'misfire');
  await captureScreen(page, 'review-suspended');
  await page.getByRole('button', { name: `${texts.review.suspended.restore}:` }).click();
  await captureAtText(page, texts.review.suspended.emptyTitle, 'review-suspended-empty');
});

test('card that is due later today', async ({ page, uiLanguage, texts }) => {
  const getPastDate = (dayCount: number) => getPastTimestamp(dayCount).slice(0, 10);
  const review = {
    ...createPastReview(MISFIRE_TERM_ID, 'good', 2),
    occurredAt: `${getPastDate(2)}T21:00:00.000Z`,
  };
  await signInAsLearner(page, { uiLanguage, operations: [review] });
  await page.clock.setSystemTime(`${getPastDate(1)}T12:00:00.000Z`);
  await page.goto('/today');
  await captureAtText(
    page,
    formatText(texts.today.tasks.dueLater_one, { count: 1 }),
    'today-due-later',
  );

  await clickTab(page, texts.common.tabs.review);
  await captureAtText(page, texts.review.nothingDue.title, 'review-due-later');
});

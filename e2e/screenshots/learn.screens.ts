import type { Grade } from '@caplamp/domain/srs';
import type { Page } from '@playwright/test';

import type { es } from '@/lib/i18n/locales/es';

import { createPastReview, listTermIds, LOCKOUT_TERM_IDS } from '../support/cards';
import { failStorageWrites, omitCatalogueItems } from '../support/failures';
import { signInAsLearner, syncRecords, type SeedOperation } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';
import { createSessionCompletion } from '../support/sessions';

const ADD_LOCKOUT_TERMS: SeedOperation = { type: 'add_cards', vocabItemIds: LOCKOUT_TERM_IDS };
const SAFETY_ERROR = {
  ruleId: 'isolation_confirmed',
  nodeId: 'loto-conveyor.confirm-isolation',
  said: 'It is stopped.',
  span: null,
  corrected: 'It is isolated.',
  penalized: true,
};
const MISFIRE_ID = 'vocab-drill-and-blast.misfire';

async function openScreen(page: Page, url: string, expectedText: string) {
  await page.goto(url);
  await page.getByText(expectedText).first().waitFor();
}

async function gradeCard(page: Page, { review }: typeof es, grade: Grade) {
  await page.getByRole('button', { name: review.showAnswer }).click();
  await page.getByRole('button', { name: `${review.grades[grade]},` }).click();
}

test('Learn tabs and filters', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, {
    uiLanguage,
    level: 'A2',
    settings: ['open_pit'],
  });
  await syncRecords(apiClient, [
    ADD_LOCKOUT_TERMS,
    { type: 'add_cards', vocabItemIds: await listTermIds(apiClient, ['vocab-drill-and-blast']) },
    createSessionCompletion({ kind: 'lesson', refId: 'grammar-must-not', score: 88 }),
    createSessionCompletion({ refId: 'radio-hold-instruction', score: 92 }),
    createSessionCompletion({ refId: 'loto-conveyor', score: 70, safetyErrors: [SAFETY_ERROR] }),
  ]);
  await openScreen(page, '/learn/processes', texts.common.levelNames.A2);
  await captureScreen(page, 'learn-processes');
  await page.getByRole('tab', { name: texts.learn.tabs.lessons }).click();
  await captureScreen(page, 'learn-lessons');
  await page.getByRole('tab', { name: texts.learn.tabs.scenarios }).click();
  await captureScreen(page, 'learn-scenarios');
  await page.getByRole('button', { name: texts.learn.settingFilter.title }).click();
  await captureScreen(page, 'learn-setting-filter');
  await page.getByRole('radio', { name: texts.learn.settingFilter.all }).click();
  await page.getByRole('button', { name: `${texts.learn.levelFilter.title}:` }).click();
  await page.getByRole('radio', { name: texts.learn.levelFilter.all }).click();
  await captureScreen(page, 'learn-unfiltered');
});

test('Learn with locked items and with none', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await omitCatalogueItems(page, ({ kind, data }) => kind === 'lesson' && data.level === 'B1');
  await openScreen(page, '/learn/processes', texts.common.levelNames.A1);
  await page.getByRole('button', { name: `${texts.learn.levelFilter.title}:` }).click();
  await captureScreen(page, 'learn-level-filter');
  await page.getByRole('radio', { name: 'B1' }).click();
  await captureScreen(page, 'learn-processes-locked');
  await page.getByRole('tab', { name: texts.learn.tabs.scenarios }).click();
  await captureScreen(page, 'learn-scenarios-locked');
  await page.getByRole('tab', { name: texts.learn.tabs.lessons }).click();
  await captureScreen(page, 'learn-empty');
});

test('search', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/search', texts.learn.search.promptTitle);
  await captureScreen(page, 'search-prompt');
  await page.getByRole('textbox').fill('lockout');
  await captureScreen(page, 'search-results');
  await page.getByRole('textbox').fill('xylophone');
  await captureScreen(page, 'search-empty');
});

test('vocabulary set', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/vocabulary/vocab-lockout-tagout', texts.vocabulary.safetyTerm);
  await captureScreen(page, 'vocabulary-set');
  await page.getByRole('button', { name: '15' }).click();
  await captureScreen(page, 'vocabulary-set-added');
  await page.getByRole('button', { name: texts.vocabulary.openReview }).click();
  await page.getByText(texts.review.recallPrompt).waitFor();
  await captureScreen(page, 'review-front');
});

test('vocabulary set with a full disk', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, operations: [ADD_LOCKOUT_TERMS] });
  await openScreen(page, '/vocabulary/vocab-lockout-tagout', texts.vocabulary.safetyTerm);
  await failStorageWrites(page);
  await page.getByRole('button', { name: '10' }).click();
  await captureText(page, texts.errors.saveFailed, 'vocabulary-save-error');
});

test('locked and missing vocabulary sets', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/vocabulary/vocab-flotation', texts.learn.browse);
  await captureScreen(page, 'vocabulary-locked');
  await openScreen(page, '/vocabulary/removed', texts.learn.browse);
  await captureScreen(page, 'vocabulary-missing');
});

test('review batch', async ({ page, uiLanguage, texts }) => {
  const pastReviews = [12, 10].map((dayCount) => createPastReview(MISFIRE_ID, 'good', dayCount));
  await signInAsLearner(page, { uiLanguage, operations: [...pastReviews, ADD_LOCKOUT_TERMS] });
  await page.goto('/review');
  await page.getByText(texts.review.recallPrompt).click();
  await captureScreen(page, 'review-back');
  await page.getByRole('button', { name: `${texts.review.grades.again},` }).click();
  for (const grade of ['good', 'hard', 'good', 'easy', 'good'] as const)
    await gradeCard(page, texts, grade);
  await captureScreen(page, 'review-summary');
});

test('review offline, with more cards than a batch', async ({
  page,
  context,
  uiLanguage,
  texts,
}) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const vocabItemIds = await listTermIds(apiClient, ['vocab-first-aid', 'vocab-on-the-radio']);
  await syncRecords(
    apiClient,
    vocabItemIds.map((id) => createPastReview(id, 'good', 3)),
  );
  await openScreen(page, '/review', texts.review.showAnswer);
  await context.setOffline(true);
  for (let count = 0; count < 20; count += 1) await gradeCard(page, texts, 'good');
  await captureText(page, texts.review.summary.batchTitle, 'review-backlog-offline');
});

test('review with a full disk', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, operations: [ADD_LOCKOUT_TERMS] });
  await openScreen(page, '/review', texts.review.showAnswer);
  await failStorageWrites(page);
  await gradeCard(page, texts, 'good');
  await captureScreen(page, 'review-save-error');
});

test('review without cards', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/review', texts.review.noCards.title);
  await captureScreen(page, 'review-no-cards');
});

test('review at the daily limit, with a suspended card', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const vocabItemIds = await listTermIds(apiClient, ['vocab-first-aid', 'vocab-on-the-radio']);
  await syncRecords(apiClient, [
    ...[16, 14, 12, 10, 8, 6, 4, 2].map((dayCount) =>
      createPastReview(MISFIRE_ID, 'again', dayCount),
    ),
    { type: 'add_cards', vocabItemIds },
    ...vocabItemIds.slice(0, 20).map((id) => createPastReview(id, 'good', 0)),
  ]);
  await openScreen(page, '/review', texts.review.nothingDue.title);
  await captureScreen(page, 'review-nothing-due');
  await page.getByRole('button', { name: texts.review.suspended.title }).click();
  await captureScreen(page, 'review-suspended');
  await page.getByRole('button', { name: `${texts.review.suspended.restore}:` }).click();
  await captureScreen(page, 'review-suspended-empty');
});

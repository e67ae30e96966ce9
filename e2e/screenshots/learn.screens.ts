import { es } from '@/lib/i18n/locales/es';

import { ADD_LOCKOUT_TERMS, listTermIds } from '../support/cards';
import { openScreen } from '../support/controls';
import { failStorageWrites, omitCatalogueItems } from '../support/failures';
import { signInAsLearner, syncRecords } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';
import { createSessionCompletion } from '../support/sessions';

const SAFETY_ERROR = {
  ruleId: 'isolation_confirmed',
  nodeId: 'loto-conveyor.confirm-isolation',
  said: 'It is stopped.',
  span: null,
  corrected: 'It is isolated.',
  penalized: true,
};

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

test('translated definition', async ({ page }) => {
  await signInAsLearner(page, { uiLanguage: 'es' });
  await page.goto('/vocabulary/vocab-lockout-tagout');
  await page.getByText(es.vocabulary.translate).first().click();
  await captureText(page, es.vocabulary.hideTranslation, 'vocabulary-translated');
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

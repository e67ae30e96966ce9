import { captureAtText, captureScreen } from '../support/capture';
import { fetchTermIds } from '../support/catalogue';
import { clickTab, openScreen } from '../support/controls';
import { signInAsLearner, syncRecords } from '../support/learner';
import { omitCatalogueItems } from '../support/network';
import { ADD_LOCKOUT_TERMS, createSessionCompletion, ISOLATION_ERROR } from '../support/operations';
import { test } from '../support/screenshot-test';
import { formatText } from '../support/texts';

test('Learn tabs and filters', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, {
    uiLanguage,
    level: 'A2',
    settings: ['open_pit'],
  });
  await syncRecords(apiClient, [
    ADD_LOCKOUT_TERMS,
    { type: 'add_cards', vocabItemIds: await fetchTermIds(apiClient, ['vocab-drill-and-blast']) },
    createSessionCompletion({ kind: 'lesson', refId: 'grammar-must-not', score: 88 }),
    createSessionCompletion({ refId: 'radio-hold-instruction', score: 92 }),
  ]);
  await openScreen(page, '/learn/processes', texts.common.levelNames.A2);
  await captureScreen(page, 'learn-processes');
  await clickTab(page, texts.learn.tabs.lessons);
  await captureScreen(page, 'learn-lessons');
  await clickTab(page, texts.learn.tabs.scenarios);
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
  await clickTab(page, texts.learn.tabs.scenarios);
  await captureScreen(page, 'learn-scenarios-locked');
  await clickTab(page, texts.learn.tabs.lessons);
  await captureScreen(page, 'learn-empty');
});

test('search', async ({ page, uiLanguage, texts }) => {
  const operations = [
    createSessionCompletion({ refId: 'loto-conveyor', score: 70, safetyErrors: [ISOLATION_ERROR] }),
  ];
  await signInAsLearner(page, { uiLanguage, operations });
  await openScreen(page, '/search', texts.learn.search.promptTitle);
  await captureScreen(page, 'search-prompt');
  await page.getByRole('textbox').fill('lockout');
  await captureScreen(page, 'search-results');
  await captureAtText(page, texts.learn.practiceAgain, 'search-practice-again');
  await page.getByRole('textbox').fill('tiro quedado');
  await captureAtText(page, 'misfire', 'search-terms');
  await page.getByRole('textbox').fill('xylophone');
  await captureAtText(
    page,
    formatText(texts.learn.search.emptyTitle, { query: 'xylophone' }),
    'search-empty',
  );
});

import { es } from '@/lib/i18n/locales/es';

import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, openScreen } from '../support/controls';
import { failStorageWrites } from '../support/device';
import { signInAsLearner } from '../support/learner';
import { ADD_LOCKOUT_TERMS, createLapses } from '../support/operations';
import { test } from '../support/screenshot-test';
import { formatText } from '../support/texts';

test('vocabulary set', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/vocabulary/vocab-lockout-tagout', texts.vocabulary.safetyTerm);
  await captureScreen(page, 'vocabulary-set');
  await clickButton(page, formatText(texts.vocabulary.addTerms_other, { count: 15 }));
  await captureAtText(page, texts.vocabulary.allAdded, 'vocabulary-set-added');
});

test('translated definition', async ({ page }) => {
  await signInAsLearner(page, { uiLanguage: 'es' });
  await page.goto('/vocabulary/vocab-lockout-tagout');
  await page.getByText(es.vocabulary.translate).first().click();
  await captureAtText(page, es.vocabulary.hideTranslation, 'vocabulary-translated');
});

test('vocabulary set with a full disk', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage, operations: [ADD_LOCKOUT_TERMS] });
  await openScreen(page, '/vocabulary/vocab-lockout-tagout', texts.vocabulary.safetyTerm);
  await failStorageWrites(page);
  await clickButton(page, formatText(texts.vocabulary.addTerms_other, { count: 10 }));
  await captureAtText(page, texts.errors.saveFailed, 'vocabulary-save-error');
});

test('locked and missing vocabulary sets', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/vocabulary/vocab-flotation', texts.learn.browse);
  await captureScreen(page, 'vocabulary-locked');
  await openScreen(page, '/vocabulary/removed', texts.learn.browse);
  await captureScreen(page, 'vocabulary-missing');
});

test('vocabulary set with a suspended term', async ({ page, uiLanguage, texts }) => {
  const operations = createLapses('vocab-lockout-tagout.isolate');
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/vocabulary/vocab-lockout-tagout');
  await captureAtText(page, texts.vocabulary.suspended, 'vocabulary-suspended');
});

import { expect } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { signInAsLearner } from '../support/learner';
import { test } from '../support/screenshot-test';

test.beforeEach(({ page, uiLanguage }) => signInAsLearner(page, { uiLanguage }));

test('reading the stored course', async ({ page, texts }) => {
  await page.addInitScript(() => {
    const readItem = Storage.prototype.getItem;
    // AsyncStorage resolves with the value of `getItem`, so a pending promise stalls the read.
    Object.assign(Storage.prototype, {
      getItem(key: string) {
        return key === 'catalogue:cursor' ? new Promise(() => undefined) : readItem.call(this, key);
      },
    });
  });
  await page.goto('/today');
  await page.getByRole('progressbar', { name: texts.common.loading }).waitFor();
  await captureScreen(page, 'app-loading');
});

test('render error', async ({ page, texts, consoleMessages }) => {
  await page.addInitScript(() => localStorage.setItem('format-version', '0'));
  await page.goto('/today');
  await captureAtText(page, texts.errors.render.message, 'app-recovery');

  // React logs the error that the boundary caught. Any other message still fails the test.
  expect(consoleMessages.shift()).toContain('Storage format version is 0');
});

test('unknown route', async ({ page, texts }) => {
  await page.goto('/unknown');
  await captureAtText(page, texts.errors.notFound.title, 'app-not-found');
});

import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { blockServer, stallRequests } from '../support/failures';
import { signInAsLearner } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';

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

test('download', async ({ page, texts }) => {
  await stallRequests(page, '/catalogue');
  await page.goto('/today');
  await captureText(page, texts.common.download.title, 'download-loading');
});

test('download without a connection', async ({ page, texts }) => {
  await blockServer(page);
  await page.goto('/today');
  await captureText(page, texts.common.download.failed, 'download-offline');
});

test('download from a busy server', async ({ page, texts }) => {
  const json = { error: { code: 'service_unavailable', message: '' } };
  await page.route(`${API_URL}/catalogue`, (route) => route.fulfill({ status: 503, json }));
  await page.goto('/today');
  await captureText(page, texts.errors.serviceUnavailable, 'download-error');
});

test('render error', async ({ page, texts, consoleMessages }) => {
  await page.addInitScript(() => localStorage.setItem('format-version', '0'));
  await page.goto('/today');
  await captureText(page, texts.errors.render.message, 'app-recovery');

  // React logs the error that the boundary caught. Any other message still fails the test.
  expect(consoleMessages.shift()).toContain('Storage format version is 0');
});

test('unknown route', async ({ page, texts }) => {
  await page.goto('/unknown');
  await captureText(page, texts.errors.notFound.title, 'app-not-found');
});

import { captureAtText } from '../support/capture';
import { signInAsLearner } from '../support/learner';
import { blockServer, rejectRequests, stallRequests } from '../support/network';
import { test } from '../support/screenshot-test';

test.beforeEach(({ page, uiLanguage }) => signInAsLearner(page, { uiLanguage }));

test('download', async ({ page, texts }) => {
  await stallRequests(page, '/catalogue');
  await page.goto('/today');
  await captureAtText(page, texts.common.download.title, 'download-loading');
});

test('download without a connection', async ({ page, texts }) => {
  await blockServer(page);
  await page.goto('/today');
  await captureAtText(page, texts.common.download.failed, 'download-offline');
});

test('download from a busy server', async ({ page, texts }) => {
  await rejectRequests(page, '/catalogue', { status: 503, code: 'service_unavailable' });
  await page.goto('/today');
  await captureAtText(page, texts.errors.serviceUnavailable, 'download-error');
});

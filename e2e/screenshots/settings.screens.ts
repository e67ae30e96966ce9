import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { clickButton, clickRow, fillField } from '../support/controls';
import { blockServer, failStorageWrites, stallRequests } from '../support/failures';
import { createOperation, readSignInMail, signInAsLearner } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';
import { denyMicrophone } from '../support/voice';

test('settings', async ({ page, uiLanguage, texts: { settings } }) => {
  await signInAsLearner(page, { uiLanguage, settings: ['open_pit', 'plant'] });
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: settings.title })).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText(/^Caplamp ·/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await clickButton(page, settings.signOut.action);
  await captureText(page, settings.signOut.title, 'settings-sign-out');
});

test('unsynced change', async ({
  page,
  uiLanguage,
  texts: { common, errors, profile, settings },
}) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await clickRow(page, settings.name);
  await fillField(page, profile.name.label, 'Ana María');
  await captureScreen(page, 'settings-name');

  await blockServer(page);
  await clickButton(page, common.actions.save);
  await clickButton(page, settings.sync.now);
  await captureText(page, errors.unreachable, 'settings-sync-failed');

  await clickButton(page, settings.signOut.action);
  await captureText(page, settings.signOut.discard, 'settings-sign-out-unsynced');
});

test('sign-out during a sync', async ({
  page,
  uiLanguage,
  texts: { common, profile, settings },
}) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await clickRow(page, settings.name);
  await fillField(page, profile.name.label, 'Ana María');
  await stallRequests(page, '/sync');
  await clickButton(page, common.actions.save);
  await clickButton(page, settings.signOut.action);
  await captureScreen(page, 'settings-sign-out-syncing');
});

test('result that the server refused', async ({ page, uiLanguage, texts: { settings } }) => {
  const { account } = await signInAsLearner(page, { uiLanguage });
  const invalidOperation = createOperation({ type: 'add_cards', vocabItemIds: [''] });
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: `user:${account.id}:outbox:0000000001`,
    value: JSON.stringify(invalidOperation),
  });
  await page.goto('/settings');
  await captureText(
    page,
    settings.sync.rejected_one.replace('{{count}}', '1'),
    'settings-sync-refused',
  );
});

test('blocked microphone', async ({ page, uiLanguage, texts: { settings } }) => {
  await denyMicrophone(page);
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await captureText(page, settings.microphone.denied, 'settings-microphone-denied');
});

test('work settings', async ({ page, uiLanguage, texts: { common, errors, profile } }) => {
  await signInAsLearner(page, { uiLanguage, settings: ['underground'] });
  await page.goto('/settings/work-settings');
  await captureText(page, profile.workSettings.description, 'settings-work-settings');

  await page.getByRole('checkbox', { name: common.workSettings.underground }).click();
  await captureText(page, profile.workSettings.required, 'settings-work-settings-required');

  await failStorageWrites(page);
  await page.getByRole('checkbox', { name: common.workSettings.open_pit }).click();
  await captureText(page, errors.saveFailed, 'settings-save-error');
});

test('password change', async ({ page, uiLanguage, texts: { auth, common } }) => {
  const { account } = await signInAsLearner(page, { uiLanguage });
  const json = { error: { code: 'reauthentication_required', message: '' } };
  await page.route(`${API_URL}/account/password`, (route) => route.fulfill({ status: 403, json }), {
    times: 1,
  });
  await page.goto('/settings');
  await clickRow(page, auth.password.label);
  await fillField(page, auth.password.new, 'haul-truck-12');
  await clickButton(page, auth.password.save);
  await captureText(page, auth.code.title, 'password-confirmation');

  await fillField(page, auth.code.label, (await readSignInMail(account.email)).code);
  await captureText(page, auth.passwordChange.saved.title, 'password-saved');

  await clickButton(page, common.actions.done);
  await clickRow(page, auth.password.label);
  await captureText(page, auth.password.current, 'password-change');
});

test('your data', async ({ page, texts: { settings } }) => {
  await page.goto('/your-data');
  await captureText(page, settings.yourData.headline, 'your-data');
  await captureText(page, settings.yourData.practice.review, 'your-data-practice');
});

test('account deletion without a connection', async ({ page, context, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/delete-account');
  await page.getByText(texts.settings.deletion.warning).waitFor();
  await context.setOffline(true);
  await captureText(page, texts.settings.deletion.offline, 'delete-account-offline');
});

test('account deletion', async ({ page, uiLanguage, texts: { auth, settings } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/delete-account');
  await fillField(page, 'DELETE', 'DELETE');
  await captureScreen(page, 'delete-account');

  await clickButton(page, settings.deletion.confirm);
  await captureText(page, auth.signedOut.account_deleted.title, 'welcome-account-deleted');
});

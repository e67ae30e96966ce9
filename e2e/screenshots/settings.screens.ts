import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, clickRow, expectHeading, fillField, waitForText } from '../support/controls';
import { failStorageWrites } from '../support/device';
import { signInAsLearner } from '../support/learner';
import { denyMicrophone } from '../support/microphone';
import { blockServer, stallRequests } from '../support/network';
import { createOperation } from '../support/operations';
import { test } from '../support/screenshot-test';
import { formatText } from '../support/texts';

test('settings', async ({ page, uiLanguage, texts: { settings } }) => {
  await signInAsLearner(page, { uiLanguage, settings: ['open_pit', 'plant'] });
  await page.goto('/settings');
  await expectHeading(page, settings.title);
  await captureScreen(page, 'settings');

  await page.getByText(/^Caplamp ·/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await clickButton(page, settings.signOut.action);
  await captureAtText(page, settings.signOut.title, 'settings-sign-out');
});

test('profile sheets', async ({ page, uiLanguage, texts: { common, profile, settings } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await clickRow(page, profile.language);
  await captureScreen(page, 'settings-language');
  await clickButton(page, common.actions.close);

  await clickRow(page, settings.name);
  await fillField(page, profile.name.label, '');
  await clickButton(page, common.actions.save);
  await captureAtText(page, profile.name.required, 'settings-name-required');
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
  await captureAtText(page, errors.unreachable, 'settings-sync-failed');

  await clickButton(page, settings.signOut.action);
  await captureAtText(page, settings.signOut.discard, 'settings-sign-out-unsynced');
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
  await waitForText(page, settings.signOut.syncing);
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
  await captureAtText(
    page,
    formatText(settings.sync.rejected_one, { count: 1 }),
    'settings-sync-refused',
  );
});

test('blocked microphone', async ({ page, uiLanguage, texts: { settings } }) => {
  await denyMicrophone(page);
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings');
  await captureAtText(page, settings.microphone.denied, 'settings-microphone-denied');
});

test('work settings', async ({ page, uiLanguage, texts: { common, errors, profile } }) => {
  await signInAsLearner(page, { uiLanguage, settings: ['underground'] });
  await page.goto('/settings/work-settings');
  await captureAtText(page, profile.workSettings.description, 'settings-work-settings');

  await page.getByRole('checkbox', { name: common.workSettings.underground }).click();
  await captureAtText(page, profile.workSettings.required, 'settings-work-settings-required');

  await failStorageWrites(page);
  await page.getByRole('checkbox', { name: common.workSettings.open_pit }).click();
  await captureAtText(page, errors.saveFailed, 'settings-save-error');
});

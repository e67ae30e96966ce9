import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, clickRow, fillField, openScreen } from '../support/controls';
import { signInAsLearner } from '../support/learner';
import { rejectRequests } from '../support/network';
import { test } from '../support/screenshot-test';
import { readSignInMail } from '../support/sign-in-api';

test('password change', async ({ page, uiLanguage, texts: { auth, common } }) => {
  const { account } = await signInAsLearner(page, { uiLanguage });
  await rejectRequests(page, '/account/password', {
    status: 403,
    code: 'reauthentication_required',
    times: 1,
  });
  await page.goto('/settings');
  await clickRow(page, auth.password.label);
  await fillField(page, auth.password.new, 'haul-truck-12');
  await captureScreen(page, 'password-new');
  await clickButton(page, auth.password.save);
  await captureAtText(page, auth.code.title, 'password-confirmation');

  await fillField(page, auth.code.label, (await readSignInMail(account.email)).code);
  await captureAtText(page, auth.passwordChange.saved.title, 'password-saved');

  await clickButton(page, common.actions.done);
  await clickRow(page, auth.password.label);
  await captureAtText(page, auth.password.current, 'password-change');

  await clickButton(page, auth.password.save);
  await captureAtText(page, auth.password.required, 'password-field-errors');

  // The server checks the current password only once the e-mail sign-in is 15 minutes old.
  await rejectRequests(page, '/account/password', { status: 401, code: 'invalid_credentials' });
  await fillField(page, auth.password.current, 'wrong-password');
  await fillField(page, auth.password.new, 'haul-truck-14');
  await clickButton(page, auth.password.save);
  await captureAtText(page, auth.passwordChange.wrongCurrent, 'password-wrong-current');
});

test('your data', async ({ page, texts: { settings } }) => {
  await page.goto('/your-data');
  await captureAtText(page, settings.yourData.headline, 'your-data');
  await captureAtText(page, settings.yourData.practice.review, 'your-data-practice');
});

test('account deletion without a connection', async ({ page, context, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/settings/delete-account', texts.settings.deletion.warning);
  await context.setOffline(true);
  await captureAtText(page, texts.settings.deletion.offline, 'delete-account-offline');
});

test('account deletion', async ({ page, uiLanguage, texts: { auth, settings } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/delete-account');
  await fillField(page, 'DELETE', 'DELETE');
  await captureScreen(page, 'delete-account');

  await clickButton(page, settings.deletion.confirm);
  await captureAtText(page, auth.signedOut.account_deleted.title, 'welcome-account-deleted');
});

import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, fillField } from '../support/controls';
import { signInAsLearner } from '../support/learner';
import { blockServer, rejectRequests, stallRequests } from '../support/network';
import { test } from '../support/screenshot-test';
import { createEmailAddress, readSignInMail, requestSignInLink } from '../support/sign-in-api';

test('welcome', async ({ page, texts: { auth, common, errors } }) => {
  await page.goto('/welcome');
  await captureAtText(page, auth.welcome.title, 'welcome');

  await page.getByRole('button', { name: /English|Español/ }).click();
  await captureScreen(page, 'welcome-language');
  await clickButton(page, common.actions.close);

  await clickButton(page, auth.welcome.sendLink);
  await captureAtText(page, auth.email.invalid, 'welcome-invalid-email');

  await blockServer(page);
  await fillField(page, auth.email.label, createEmailAddress());
  await clickButton(page, auth.welcome.sendLink);
  await captureAtText(page, errors.unreachable, 'welcome-unreachable');
});

test('sign-in by password and code', async ({ page, texts: { auth, errors } }) => {
  const email = createEmailAddress();
  await page.goto('/welcome');
  await fillField(page, auth.email.label, email);
  await clickButton(page, auth.welcome.usePassword);
  await clickButton(page, auth.signIn);
  await captureAtText(page, auth.password.required, 'sign-in-password-required');

  await fillField(page, auth.password.label, 'wrong-password');
  await clickButton(page, auth.signIn);
  await captureAtText(page, errors.invalidCredentials, 'sign-in-wrong-password');

  await clickButton(page, auth.password.forgot);
  await fillField(page, auth.code.label, '482');
  await captureScreen(page, 'sign-in-code');
  await clickButton(page, auth.signIn);
  await captureAtText(page, auth.code.incomplete, 'sign-in-code-incomplete');

  const { code } = await readSignInMail(email);
  await fillField(page, auth.code.label, code === '000000' ? '111111' : '000000');
  await captureAtText(page, auth.code.wrong, 'sign-in-wrong-code');

  await page.clock.setSystemTime(Date.now() + 60_000);
  await clickButton(page, auth.code.resend);
  await captureAtText(page, auth.code.resent, 'sign-in-code-resent');
});

test('too many attempts', async ({ page, texts: { auth, errors } }) => {
  await rejectRequests(page, '/auth/email-link', { status: 429, code: 'rate_limited' });
  await page.goto('/welcome');
  await fillField(page, auth.email.label, createEmailAddress());
  await clickButton(page, auth.welcome.sendLink);
  await captureAtText(page, errors.rateLimited, 'welcome-rate-limited');
});

test('link being checked', async ({ page, texts: { auth } }) => {
  await stallRequests(page, '/auth/verify');
  await page.goto('/verify?token=unchecked');
  await captureAtText(page, auth.link.pending.title, 'sign-in-link-loading');
});

test('expired link', async ({ page, texts: { auth } }) => {
  await page.goto('/verify?token=expired');
  await captureAtText(page, auth.link.invalid.title, 'sign-in-expired-link');
});

test('link without a connection', async ({ page, texts: { auth } }) => {
  await blockServer(page);
  await page.goto('/verify?token=unchecked');
  await captureAtText(page, auth.link.failed, 'sign-in-link-unreachable');
});

test('link of another account', async ({ page, uiLanguage, texts: { auth } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto(await requestSignInLink(createEmailAddress()));
  await captureAtText(page, auth.link.switch.title, 'sign-in-switch-account');
});

test('expired session', async ({ page, uiLanguage, texts: { auth } }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await apiClient.POST('/auth/signout');
  await page.goto('/today');
  await captureAtText(page, auth.signedOut.unauthorized.title, 'welcome-session-expired');
});

import { API_URL } from '../support/addresses';
import { clickButton, fillField } from '../support/controls';
import { blockServer, stallRequests } from '../support/failures';
import {
  createEmailAddress,
  readSignInMail,
  requestSignInLink,
  signInAsLearner,
} from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';

test('welcome', async ({ page, texts: { auth, common, errors } }) => {
  await page.goto('/welcome');
  await captureText(page, auth.welcome.title, 'welcome');

  await page.getByRole('button', { name: /English|Español/ }).click();
  await captureScreen(page, 'welcome-language');
  await clickButton(page, common.actions.close);

  await clickButton(page, auth.welcome.sendLink);
  await captureText(page, auth.email.invalid, 'welcome-invalid-email');

  await blockServer(page);
  await fillField(page, auth.email.label, createEmailAddress());
  await clickButton(page, auth.welcome.sendLink);
  await captureText(page, errors.unreachable, 'welcome-unreachable');
});

test('sign-in by password and code', async ({ page, texts: { auth, errors } }) => {
  const email = createEmailAddress();
  await page.goto('/welcome');
  await fillField(page, auth.email.label, email);
  await clickButton(page, auth.welcome.usePassword);
  await fillField(page, auth.password.label, 'wrong-password');
  await clickButton(page, auth.signIn);
  await captureText(page, errors.invalidCredentials, 'sign-in-wrong-password');

  await clickButton(page, auth.password.forgot);
  await fillField(page, auth.code.label, '482');
  await captureScreen(page, 'sign-in-code');

  const { code } = await readSignInMail(email);
  await fillField(page, auth.code.label, code === '000000' ? '111111' : '000000');
  await captureText(page, auth.code.wrong, 'sign-in-wrong-code');

  await page.clock.setSystemTime(Date.now() + 60_000);
  await clickButton(page, auth.code.resend);
  await captureText(page, auth.code.resent, 'sign-in-code-resent');
});

test('too many attempts', async ({ page, texts: { auth, errors } }) => {
  const json = { error: { code: 'rate_limited', message: '' } };
  await page.route(`${API_URL}/auth/email-link`, (route) => route.fulfill({ status: 429, json }));
  await page.goto('/welcome');
  await fillField(page, auth.email.label, createEmailAddress());
  await clickButton(page, auth.welcome.sendLink);
  await captureText(page, errors.rateLimited, 'welcome-rate-limited');
});

test('link being checked', async ({ page, texts: { auth } }) => {
  await stallRequests(page, '/auth/verify');
  await page.goto('/verify?token=unchecked');
  await captureText(page, auth.link.pending.title, 'sign-in-link-loading');
});

test('expired link', async ({ page, texts: { auth } }) => {
  await page.goto('/verify?token=expired');
  await captureText(page, auth.link.invalid.title, 'sign-in-expired-link');
});

test('link without a connection', async ({ page, texts: { auth } }) => {
  await blockServer(page);
  await page.goto('/verify?token=unchecked');
  await captureText(page, auth.link.failed, 'sign-in-link-unreachable');
});

test('link of another account', async ({ page, uiLanguage, texts: { auth } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto(await requestSignInLink(createEmailAddress()));
  await captureText(page, auth.link.switch.title, 'sign-in-switch-account');
});

test('expired session', async ({ page, uiLanguage, texts: { auth } }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  await apiClient.POST('/auth/signout');
  await page.goto('/today');
  await captureText(page, auth.signedOut.unauthorized.title, 'welcome-session-expired');
});

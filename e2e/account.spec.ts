import { expect, test } from '@playwright/test';

import { clickButton, expectHeading } from './support/controls';
import { createLearner, signInAsLearner, syncRecords } from './support/learner';
import { createEmailAddress, readSignInMail, requestSignInLink } from './support/sign-in-api';
import { completeOnboarding, enterCode, enterEmail } from './support/sign-in-forms';

const PASSWORD = 'haul-truck-12';

test('acceptance check 1: a new account gets Onboarding, and Skip gives A1 and a plan', async ({
  page,
}) => {
  await completeOnboarding(page);

  await expectHeading(page, 'Today’s plan');
  await expect(page.getByText('Level A1').first()).toBeVisible();
});

test('a link that a mail scanner has opened signs in once', async ({ page, request }) => {
  const email = createEmailAddress();
  const appLink = await requestSignInLink(email);
  const { link } = await readSignInMail(email);
  await request.head(link);
  await request.get(link);

  await page.goto(appLink);
  await expectHeading(page, 'What’s your name?');

  await page.goto(appLink);
  await expectHeading(page, 'This link no longer works');
});

test('a returning learner signs in with a password', async ({ page }) => {
  const { account, apiClient } = await createLearner();
  await apiClient.PUT('/account/password', { body: { password: PASSWORD } });

  await enterEmail(page, ` ${account.email.toUpperCase()} `);
  await clickButton(page, 'Use my password');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await clickButton(page, 'Sign in');

  await expectHeading(page, 'Today’s plan');
});

test('a forgotten password is replaced after an e-mail sign-in', async ({ page }) => {
  const { account, apiClient } = await createLearner();
  await apiClient.PUT('/account/password', { body: { password: 'forgotten-password' } });

  await enterEmail(page, account.email);
  await clickButton(page, 'Use my password');
  await clickButton(page, 'Forgot password?');
  await enterCode(page, account.email);
  await page.getByLabel('New password').fill(PASSWORD);
  await clickButton(page, 'Save password');
  await expectHeading(page, 'Password saved');

  const body = { email: account.email, password: PASSWORD };
  const { data } = await apiClient.POST('/auth/password', { body });
  expect(data?.account.id).toBe(account.id);
});

test('a reminder reaches the server', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page);
  await page.goto('/settings/reminders');

  await page.getByRole('switch').click();
  await clickButton(page, 'Weekdays');

  await expect
    .poll(async () => (await syncRecords(apiClient)).reminder)
    .toMatchObject({ enabled: true, days: [1, 2, 3, 4, 5] });
});

test('sign-out revokes the token', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page);
  await page.goto('/settings');

  await clickButton(page, 'Sign out');
  await expectHeading(page, 'Sign out?');
  await clickButton(page, 'Sign out');

  await expectHeading(page, 'Sign in or create an account');
  await expect.poll(() => apiClient.GET('/me').catch((error) => error.code)).toBe('unauthorized');
});

test('acceptance check 11: deletion signs the learner out and makes the profile unreadable', async ({
  page,
}) => {
  const { apiClient } = await signInAsLearner(page);
  await page.goto('/settings');

  await clickButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(apiClient.GET('/me')).rejects.toMatchObject({ code: 'account_deleted' });
});

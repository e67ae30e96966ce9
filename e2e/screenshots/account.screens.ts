import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import {
  createEmailAddress,
  readSignInMail,
  requestSignInLink,
  signInAsLearner,
} from '../support/learner';
import { captureScreen, test } from '../support/screenshots';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

async function captureText(page: Page, text: string, screenshotName: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, screenshotName);
}

async function blockServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

async function denyNotifications(page: Page): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('fake-notification-permission', 'denied'));
}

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

test('onboarding', async ({ page, texts: { common, onboarding, profile, reminders } }) => {
  await denyNotifications(page);
  await page.goto(await requestSignInLink(createEmailAddress()));
  await fillField(page, profile.name.label, 'Ana');
  await captureScreen(page, 'onboarding-name');

  await clickButton(page, common.actions.continue);
  await page.getByRole('checkbox', { name: common.workSettings.open_pit }).click();
  await captureScreen(page, 'onboarding-work-settings');

  await clickButton(page, common.actions.continue);
  await captureText(page, onboarding.reminder.title, 'onboarding-reminder');
  await page.getByRole('radio', { name: onboarding.reminder.morning }).click();
  await captureText(page, reminders.blocked.message, 'onboarding-reminder-blocked');

  await clickButton(page, common.actions.continue);
  await captureText(page, onboarding.password.title, 'onboarding-password');

  await clickButton(page, onboarding.password.skip);
  await captureText(page, onboarding.level.title, 'onboarding-level');
});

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
  await clickButton(page, settings.name);
  await fillField(page, profile.name.label, 'Ana María');
  await captureScreen(page, 'settings-name');

  await blockServer(page);
  await clickButton(page, common.actions.save);
  await clickButton(page, settings.sync.now);
  await captureText(page, errors.unreachable, 'settings-sync-failed');

  await clickButton(page, settings.signOut.action);
  await captureText(page, settings.signOut.discard, 'settings-sign-out-unsynced');
});

test('reminders', async ({ page, uiLanguage, texts: { reminders } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/reminders');
  await captureText(page, reminders.empty.title, 'reminders-off');

  await page.getByRole('switch').click();
  await clickButton(page, reminders.days.weekdays);
  await captureScreen(page, 'reminders');

  await clickButton(page, reminders.time.title);
  await captureScreen(page, 'reminders-time');
});

test('blocked reminders', async ({ page, uiLanguage, texts: { reminders } }) => {
  await denyNotifications(page);
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/reminders');
  await page.getByRole('switch').click();
  await captureText(page, reminders.blocked.title, 'reminders-blocked');
});

test('work settings', async ({ page, uiLanguage, texts: { profile } }) => {
  await signInAsLearner(page, { uiLanguage, settings: ['underground'] });
  await page.goto('/settings/work-settings');
  await captureText(page, profile.workSettings.description, 'settings-work-settings');
});

test('password change', async ({ page, uiLanguage, texts: { auth, common } }) => {
  const { account } = await signInAsLearner(page, { uiLanguage });
  const json = { error: { code: 'reauthentication_required', message: '' } };
  await page.route(`${API_URL}/account/password`, (route) => route.fulfill({ status: 403, json }), {
    times: 1,
  });
  await page.goto('/settings');
  await clickButton(page, auth.password.label);
  await fillField(page, auth.password.new, 'haul-truck-12');
  await clickButton(page, auth.password.save);
  await captureText(page, auth.code.title, 'password-confirmation');

  await fillField(page, auth.code.label, (await readSignInMail(account.email)).code);
  await captureText(page, auth.passwordChange.saved.title, 'password-saved');

  await clickButton(page, common.actions.done);
  await clickButton(page, auth.password.label);
  await captureText(page, auth.password.current, 'password-change');
});

test('your data', async ({ page, texts: { settings } }) => {
  await page.goto('/your-data');
  await captureText(page, settings.yourData.headline, 'your-data');
  await captureText(page, settings.yourData.practice.review, 'your-data-practice');
});

test('account deletion', async ({ page, uiLanguage, texts: { auth, settings } }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/settings/delete-account');
  await fillField(page, 'DELETE', 'DELETE');
  await captureScreen(page, 'delete-account');

  await clickButton(page, settings.deletion.confirm);
  await captureText(page, auth.signedOut.account_deleted.title, 'welcome-account-deleted');
});

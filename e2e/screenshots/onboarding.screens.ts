import { clickButton, fillField } from '../support/controls';
import { blockServer, failStorageWrites, setNotificationMode } from '../support/failures';
import { createEmailAddress, requestSignInLink } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';

test('onboarding', async ({ page, texts }) => {
  const { auth, common, errors, onboarding, profile, reminders } = texts;
  await setNotificationMode(page, 'denied');
  await page.goto(await requestSignInLink(createEmailAddress()));
  await clickButton(page, common.actions.close);
  await captureText(page, onboarding.exit.title, 'onboarding-exit');
  await clickButton(page, common.actions.cancel);

  await clickButton(page, common.actions.continue);
  await captureText(page, profile.name.required, 'onboarding-name-required');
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
  await blockServer(page);
  await fillField(page, auth.password.new, 'haul-truck-12');
  await clickButton(page, auth.password.save);
  await captureText(page, errors.unreachable, 'onboarding-password-offline');

  await clickButton(page, onboarding.password.skip);
  await captureText(page, onboarding.level.title, 'onboarding-level');
  await failStorageWrites(page);
  await clickButton(page, onboarding.level.skip);
  await captureText(page, errors.saveFailed, 'onboarding-save-error');
});

test('onboarding with inexact reminders', async ({ page, texts }) => {
  const { common, onboarding, profile, reminders } = texts;
  await setNotificationMode(page, 'inexact');
  await page.goto(await requestSignInLink(createEmailAddress()));
  await fillField(page, profile.name.label, 'Ana');
  await clickButton(page, common.actions.continue);
  await page.getByRole('checkbox', { name: common.workSettings.open_pit }).click();
  await clickButton(page, common.actions.continue);
  await page.getByRole('radio', { name: onboarding.reminder.morning }).click();
  await captureText(page, reminders.exactAlarm.message, 'onboarding-reminder-inexact');
});

import type { Page } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, fillField, waitForText } from '../support/controls';
import { failStorageWrites, setNotificationMode } from '../support/device';
import { blockServer, rejectRequests } from '../support/network';
import { test } from '../support/screenshot-test';
import { createEmailAddress, requestSignInLink } from '../support/sign-in-api';
import type { Texts } from '../support/texts';

async function openNameStep(page: Page): Promise<void> {
  await page.goto(await requestSignInLink(createEmailAddress()));
}

async function openWorkSettingsStep(page: Page, texts: Texts): Promise<void> {
  await openNameStep(page);
  await fillField(page, texts.profile.name.label, 'Ana');
  await clickButton(page, texts.common.actions.continue);
}

async function openReminderStep(page: Page, texts: Texts): Promise<void> {
  await openWorkSettingsStep(page, texts);
  await page.getByRole('checkbox', { name: texts.common.workSettings.open_pit }).click();
  await clickButton(page, texts.common.actions.continue);
}

async function openPasswordStep(page: Page, texts: Texts): Promise<void> {
  await openReminderStep(page, texts);
  await page.getByRole('radio', { name: texts.onboarding.reminder.none }).click();
  await clickButton(page, texts.common.actions.continue);
}

test('name step', async ({ page, texts: { common, onboarding, profile } }) => {
  await openNameStep(page);
  await waitForText(page, onboarding.name.title);
  await clickButton(page, common.actions.close);
  await captureAtText(page, onboarding.exit.title, 'onboarding-exit');
  await clickButton(page, common.actions.cancel);

  await clickButton(page, common.actions.continue);
  await captureAtText(page, profile.name.required, 'onboarding-name-required');
  await fillField(page, profile.name.label, 'Ana');
  await captureScreen(page, 'onboarding-name');
});

test('work settings step', async ({ page, texts }) => {
  await openWorkSettingsStep(page, texts);
  await waitForText(page, texts.onboarding.workSettings.title);
  await clickButton(page, texts.common.actions.continue);
  await captureAtText(
    page,
    texts.profile.workSettings.required,
    'onboarding-work-settings-required',
  );

  await page.getByRole('checkbox', { name: texts.common.workSettings.open_pit }).click();
  await captureScreen(page, 'onboarding-work-settings');
});

test('reminder step', async ({ page, texts }) => {
  const { common, onboarding, reminders } = texts;
  await setNotificationMode(page, 'denied');
  await openReminderStep(page, texts);
  await captureAtText(page, onboarding.reminder.title, 'onboarding-reminder');

  await clickButton(page, common.actions.continue);
  await captureAtText(page, onboarding.reminder.required, 'onboarding-reminder-required');

  await page.getByRole('radio', { name: onboarding.reminder.morning }).click();
  await captureAtText(page, reminders.blocked.message, 'onboarding-reminder-blocked');
});

test('reminder step with inexact alarms', async ({ page, texts }) => {
  await setNotificationMode(page, 'inexact');
  await openReminderStep(page, texts);
  await page.getByRole('radio', { name: texts.onboarding.reminder.morning }).click();
  await captureAtText(page, texts.reminders.exactAlarm.action, 'onboarding-reminder-inexact');
});

test('password step', async ({ page, texts }) => {
  const { auth, common, onboarding } = texts;
  await openPasswordStep(page, texts);
  await captureAtText(page, onboarding.password.title, 'onboarding-password');

  await fillField(page, auth.password.new, 'haul');
  await clickButton(page, auth.password.save);
  await captureScreen(page, 'onboarding-password-too-short');

  await fillField(page, auth.password.new, 'haul-truck-12');
  await clickButton(page, auth.password.save);
  await waitForText(page, onboarding.level.title);
  await clickButton(page, common.actions.back);
  await captureAtText(page, onboarding.password.alreadySet, 'onboarding-password-saved');
});

test('password step with failing requests', async ({ page, texts }) => {
  const { auth, errors, onboarding } = texts;
  await openPasswordStep(page, texts);
  await fillField(page, auth.password.new, 'haul-truck-12');
  await rejectRequests(page, '/account/password', {
    status: 403,
    code: 'reauthentication_required',
  });
  await clickButton(page, auth.password.save);
  await captureAtText(page, onboarding.password.expired, 'onboarding-password-expired');

  await blockServer(page);
  await clickButton(page, auth.password.save);
  await captureAtText(page, errors.unreachable, 'onboarding-password-offline');
});

test('level step', async ({ page, texts }) => {
  await openPasswordStep(page, texts);
  await clickButton(page, texts.onboarding.password.skip);
  await captureAtText(page, texts.onboarding.level.title, 'onboarding-level');

  await failStorageWrites(page);
  await clickButton(page, texts.onboarding.level.skip);
  await captureAtText(page, texts.errors.saveFailed, 'onboarding-save-error');
});

import { expect } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { clickButton, clickRow } from '../support/controls';
import { setNotificationMode } from '../support/device';
import { signInAsLearner } from '../support/learner';
import { test } from '../support/screenshot-test';

test.beforeEach(({ page, uiLanguage }) => signInAsLearner(page, { uiLanguage }));

test('reminders', async ({ page, texts: { reminders } }) => {
  await page.goto('/settings/reminders');
  await captureAtText(page, reminders.empty.title, 'reminders-off');

  await page.getByRole('switch').click();
  await clickButton(page, reminders.days.weekdays);
  await captureScreen(page, 'reminders');

  await clickRow(page, reminders.time.title);
  await captureScreen(page, 'reminders-time');
});

for (const mode of ['denied', 'inexact', 'failing'] as const) {
  test(`${mode} reminders`, async ({ page, texts: { reminders } }) => {
    const notices = {
      denied: reminders.blocked.title,
      inexact: reminders.exactAlarm.message,
      failing: reminders.schedulingFailed,
    };
    await setNotificationMode(page, mode);
    await page.goto('/settings/reminders');
    await page.getByRole('switch').click();
    await captureAtText(page, notices[mode], `reminders-${mode}`);
  });
}

test('reminder with its last day cleared', async ({ page, texts: { reminders } }) => {
  await page.goto('/settings/reminders');
  await page.getByRole('switch').click();
  await clickButton(page, reminders.days.weekdays);
  const selectedDays = page.getByRole('checkbox', { checked: true });
  for (let dayCount = 5; dayCount > 0; dayCount -= 1) {
    await expect(selectedDays).toHaveCount(dayCount);
    await selectedDays.last().click();
  }
  await captureAtText(page, reminders.days.required, 'reminders-day-required');
});

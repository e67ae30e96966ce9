import { clickButton, clickRow } from '../support/controls';
import { setNotificationMode } from '../support/failures';
import { signInAsLearner } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';

test.beforeEach(({ page, uiLanguage }) => signInAsLearner(page, { uiLanguage }));

test('reminders', async ({ page, texts: { reminders } }) => {
  await page.goto('/settings/reminders');
  await captureText(page, reminders.empty.title, 'reminders-off');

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
    await captureText(page, notices[mode], `reminders-${mode}`);
  });
}

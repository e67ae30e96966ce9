import { expect, test } from '@playwright/test';

import { createApiClient } from '@/lib/api';

import { API_URL } from './support/addresses';
import { clickButton } from './support/controls';
import { createEmailAddress, signInByCode, syncRecords } from './support/learner';
import { RolePlayPage } from './support/roleplay';
import { completeOnboarding, expectHeading } from './support/sign-in';

test('a new user corrects a lockout error, and the server stores the scorecard', async ({
  page,
}) => {
  const email = createEmailAddress();
  await completeOnboarding(page, email);
  const { token } = await signInByCode(email);
  const apiClient = createApiClient({ baseUrl: API_URL, fetch, token });

  await page.getByRole('tab', { name: 'Learn' }).click();
  await clickButton(page, 'Search');
  await page.getByLabel('Title or word').fill('lock out');
  await page.getByRole('button', { name: 'Lock out conveyor 2' }).click();
  const rolePlay = await RolePlayPage.startFromBrief(page, apiClient, 'loto-conveyor');
  await rolePlay.sendModelPhrases('loto-conveyor.confirm-isolation');
  await rolePlay.sendAnswer('It is not isolated yet');
  await expect(page.getByRole('alert').getByText('Isolation is not confirmed')).toBeVisible();
  await rolePlay.sendModelPhrases();
  await rolePlay.clickButton('See my scorecard');

  await expectHeading(page, 'Safe after 1 correction');
  await expect
    .poll(async () => (await syncRecords(apiClient)).scorecards)
    .toMatchObject([{ refId: 'loto-conveyor', safetyErrors: [] }]);
});

import { expect, test } from '@playwright/test';

import { ISOLATION_NODE_ID } from './support/catalogue';
import { clickButton, expectHeading } from './support/controls';
import { syncRecords } from './support/learner';
import { RolePlayPage } from './support/roleplay';
import { createEmailAddress, signInByCode } from './support/sign-in-api';
import { completeOnboarding } from './support/sign-in-forms';

test('a new user corrects a lockout error, and the server stores the scorecard', async ({
  page,
}) => {
  const email = createEmailAddress();
  await completeOnboarding(page, email);
  const { apiClient } = await signInByCode(email);

  await page.getByRole('tab', { name: 'Learn' }).click();
  await clickButton(page, 'Search');
  await page.getByLabel('Title or word').fill('lock out');
  await page.getByRole('button', { name: 'Lock out conveyor 2' }).click();
  const rolePlay = await RolePlayPage.startFromBrief(page, apiClient, 'loto-conveyor');
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer('It is not isolated yet');
  await expect(page.getByRole('alert').getByText('Isolation is not confirmed')).toBeVisible();
  await rolePlay.sendModelPhrases();
  await rolePlay.openScorecard();

  await expectHeading(page, 'Safe after 1 correction');
  await expect
    .poll(async () => (await syncRecords(apiClient)).scorecards)
    .toMatchObject([{ refId: 'loto-conveyor', safetyErrors: [] }]);
});

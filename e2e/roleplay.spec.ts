import { expect, test } from '@playwright/test';

import type { ApiClient } from '@/lib/api';

import { ISOLATION_NODE_ID } from './support/catalogue';
import { signInAsLearner, syncRecords } from './support/learner';
import { RolePlayPage } from './support/roleplay';

const UNSAFE_ANSWER = 'It is not isolated yet';

function pollScorecards(apiClient: ApiClient) {
  return expect.poll(async () => (await syncRecords(apiClient)).scorecards);
}

test('acceptance check 5: an unconfirmed isolation blocks the next node', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor');
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  const nextPrompt = page.getByText(rolePlay.getNode(1).promptText);

  await rolePlay.sendAnswer(UNSAFE_ANSWER);
  await expect(page.getByRole('alert').getByText('Isolation is not confirmed')).toBeVisible();
  await expect(nextPrompt).toBeHidden();

  await rolePlay.sendAnswer('It is locked out, and my padlock is on the isolator.');
  await expect(nextPrompt).toBeVisible();
});

test('acceptance check 6: the scorecard lists a recorded error and subtracts 15', async ({
  page,
}) => {
  const { apiClient } = await signInAsLearner(page);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor');
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  const { modelPhrase } = rolePlay.getNode();
  await rolePlay.exhaustRetries(UNSAFE_ANSWER);
  await rolePlay.continueAfterError();
  await rolePlay.sendModelPhrases();
  await rolePlay.openScorecard();

  await pollScorecards(apiClient).toMatchObject([{ safetyErrors: [{ corrected: modelPhrase }] }]);
  const [scorecard] = (await syncRecords(apiClient)).scorecards;
  const expectedScore = Number(scorecard?.languageScore) - 15;
  await expect(page.getByLabel(`Score ${expectedScore} out of 100`)).toBeVisible();
  await expect(page.getByText('Isolation is not confirmed')).toBeVisible();
  await expect(page.getByText(modelPhrase, { exact: true })).toBeVisible();
});

test('a reload keeps the block and its retry count', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor');
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer(UNSAFE_ANSWER);
  await rolePlay.sendAnswer(UNSAFE_ANSWER);

  await page.getByText('Retry 2 of 3').waitFor();
  await page.reload();

  await expect(page.getByText('Retry 2 of 3')).toBeVisible();
});

test('a role-play finished offline reaches the server on reconnect', async ({ page, context }) => {
  const { apiClient } = await signInAsLearner(page);
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor');
  await context.setOffline(true);
  await rolePlay.sendModelPhrases();
  await rolePlay.openScorecard();
  await expect(page).toHaveURL(/\/scorecard\//);

  await context.setOffline(false);

  await pollScorecards(apiClient).toMatchObject([{ refId: 'loto-conveyor' }]);
});

for (const scenarioId of [
  'radio-hold-instruction',
  'incident-hand-injury',
  'shift-fatigue',
  'handover-truck-defect',
]) {
  test(`the model phrases finish ${scenarioId} without a safety error`, async ({ page }) => {
    const { apiClient } = await signInAsLearner(page, { level: 'C1' });
    const rolePlay = await RolePlayPage.open(page, apiClient, scenarioId);
    await rolePlay.sendModelPhrases();
    await rolePlay.openScorecard();

    await pollScorecards(apiClient).toMatchObject([{ refId: scenarioId, safetyErrors: [] }]);
  });
}

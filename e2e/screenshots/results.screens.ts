import { API_URL } from '../support/addresses';
import { signInAsLearner, type SeedOperation } from '../support/learner';
import { RolePlayPage } from '../support/roleplay';
import { captureScreen, test } from '../support/screenshots';
import { getPastTimestamp } from '../support/sessions';

const ISOLATION_NODE_ID = 'loto-conveyor.confirm-isolation';

test('scorecard with a safety error, and the safety phrases', async ({
  page,
  uiLanguage,
  texts,
}) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  await rolePlay.exhaustRetries('The belt is stopped. I think it is isolated.');
  await rolePlay.continueAfterError();
  await rolePlay.sendModelPhrases();
  await rolePlay.clickButton(texts.roleplay.ending.openScorecard);
  await captureScreen(page, 'scorecard-safety-error');

  await page.getByText(texts.scorecard.maintain.title, { exact: true }).hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'scorecard-feedback');

  await page.goto('/safety-phrases');
  await page.getByText(texts.drill.phrases.weak).waitFor();
  await captureScreen(page, 'safety-phrases');
});

test('scorecard of an incident report, not fully checked', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'incident-hand-injury', texts);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await rolePlay.sendModelPhrases();
  await rolePlay.clickButton(texts.roleplay.ending.openScorecard);
  await captureScreen(page, 'scorecard-report');

  await page.goto(`/scorecard/${crypto.randomUUID()}`);
  await page.getByText(texts.errors.unreachable).waitFor();
  await captureScreen(page, 'scorecard-offline');
});

test('safety drill', async ({ page, uiLanguage, texts }) => {
  const operations: SeedOperation[] = [
    {
      type: 'answer_drill',
      nodeId: ISOLATION_NODE_ID,
      violatedRuleIds: ['isolation_confirmed'],
      occurredAt: getPastTimestamp(2),
    },
  ];
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/drill');
  const typeButton = page.getByRole('button', { name: texts.voice.composer.type, exact: true });
  await typeButton.waitFor();
  await captureScreen(page, 'drill');

  await typeButton.click();
  await page.getByRole('textbox').fill('Conveyor 2 is isolated and my lock is on.');
  await page.getByRole('button', { name: texts.voice.composer.send }).click();
  await page.getByRole('button', { name: texts.common.actions.continue }).click();
  await captureScreen(page, 'drill-summary');
});

test('safety drill and phrases of a new learner', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/drill');
  await page.getByText(texts.drill.empty.title).waitFor();
  await captureScreen(page, 'drill-empty');

  await page.getByRole('button', { name: texts.drill.phrases.title }).click();
  await captureScreen(page, 'safety-phrases-empty');
});

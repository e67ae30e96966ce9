import { captureScreen } from '../support/capture';
import { signInAsLearner } from '../support/learner';
import { RolePlayPage } from '../support/roleplay';
import { test } from '../support/screenshot-test';

test('translated shift board', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { level: 'C1', uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'shift-fatigue', texts);
  await rolePlay.sendModelPhrase();

  const panelToggle = page.locator('[aria-expanded]').first();
  if ((await panelToggle.getAttribute('aria-expanded')) === 'false') await panelToggle.click();
  await captureScreen(page, 'roleplay-board-open');
  await page.getByRole('button', { name: texts.roleplay.prompt.translate }).first().click();
  await captureScreen(page, 'roleplay-board-translated');
});

import { expect } from '@playwright/test';

import { captureAtText, captureScreen } from '../support/capture';
import { ISOLATION_NODE_ID } from '../support/catalogue';
import { clickRow, openScreen, scrollToEnd, waitForText } from '../support/controls';
import { failStorageWrites } from '../support/device';
import { signInAsLearner } from '../support/learner';
import { blockServer, stallRequests } from '../support/network';
import { RolePlayPage } from '../support/roleplay';
import { test as screenshotTest } from '../support/screenshot-test';

const test = screenshotTest.extend<{ openAtNode: (nodeId: string) => Promise<RolePlayPage> }>({
  openAtNode: ({ page, uiLanguage, texts }, provide) =>
    provide(async (nodeId) => {
      const { apiClient } = await signInAsLearner(page, { level: 'C1', uiLanguage });
      const rolePlay = await RolePlayPage.open(page, apiClient, nodeId.replace(/\..*/, ''), texts);
      await rolePlay.sendModelPhrases(nodeId);
      return rolePlay;
    }),
});

test('scenario brief', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(page, '/scenario/loto-conveyor', texts.roleplay.brief.start);
  await captureScreen(page, 'brief');
  await scrollToEnd(page);
  await captureScreen(page, 'brief-key-phrases');

  await openScreen(page, '/roleplay/shift-tag-board', texts.roleplay.brief.locked);
  await captureScreen(page, 'brief-locked');
});

test('safety loop', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer('The belt is stopped. I think it is isolated.');
  await captureScreen(page, 'roleplay-retry-1');
  await rolePlay.sendAnswer('It is not isolated yet');
  await captureScreen(page, 'roleplay-retry-2');
  await rolePlay.sendAnswer('I will isolate it');
  await captureScreen(page, 'roleplay-retry-3');
  await rolePlay.sendAnswer('It is stopped. A lock is not necessary.');
  await captureScreen(page, 'roleplay-error-recorded');
  await rolePlay.clickButton(texts.roleplay.safety.sayCorrectly);
  await captureScreen(page, 'roleplay-say-it-correctly');
  await rolePlay.sendAnswer(rolePlay.getNode().modelPhrase);
  await captureAtText(page, texts.roleplay.answer.practiced, 'roleplay-practiced');
});

test('correction and ending', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer('It is not isolated yet');
  await rolePlay.sendModelPhrase();
  await captureScreen(page, 'roleplay-corrected');
  await rolePlay.clickButton(texts.roleplay.modelPhrase);
  await captureScreen(page, 'roleplay-model-phrase');
  await rolePlay.sendModelPhrases();
  await captureScreen(page, 'roleplay-ending');
});

test('radio', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode('radio-hold-instruction.read-back');
  await rolePlay.clickButton(texts.roleplay.prompt.translate);
  await captureScreen(page, 'roleplay-radio');
  await page.getByRole('button', { name: texts.roleplay.radio.options }).click();
  await page.getByText(texts.roleplay.radio.listenOnly.title).click();
  await captureScreen(page, 'roleplay-radio-options');
  await page.keyboard.press('Escape');
  await rolePlay.clickButton(texts.voice.composer.hint);
  await captureScreen(page, 'roleplay-listen-only');
  await rolePlay.sendAnswer('Truck 14, hold at bench 15, do not enter the north ramp');
  await captureScreen(page, 'roleplay-radio-errors');
});

test('incident report', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode('incident-hand-injury.first-report');
  await rolePlay.sendModelPhrase();
  await captureScreen(page, 'roleplay-report');
  await clickRow(page, texts.roleplay.report.title);
  await captureScreen(page, 'roleplay-report-toggled');
  await rolePlay.clickButton(texts.roleplay.report.scene);
  await captureScreen(page, 'roleplay-scene');
});

test('request to repeat', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode('incident-hand-injury.first-report');
  await rolePlay.sendAnswer('Say again, please.');
  await captureAtText(page, texts.roleplay.answer.repeat_requested, 'roleplay-repeat-requested');
  await rolePlay.sendAnswer('No understand');
  await captureScreen(page, 'roleplay-comprehension-help');
});

test('follow-up question', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode('incident-loader-collision.give-account');
  await rolePlay.sendAnswer(
    'I was backing out of the stockpile on level 11 when I reversed into a parked light vehicle.',
  );
  await captureAtText(page, texts.roleplay.task.followUp, 'roleplay-follow-up');
});

test('shift board, leaving and resuming', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode('shift-fatigue.one-more-load');
  await rolePlay.sendModelPhrase();
  await captureScreen(page, 'roleplay-board');
  await rolePlay.sendAnswer('I like football');
  await rolePlay.sendAnswer('My sister lives in Lima');
  await captureScreen(page, 'roleplay-two-misses');
  await rolePlay.clickButton(texts.common.actions.close);
  await captureScreen(page, 'roleplay-leave');
  await openScreen(page, '/scenario/shift-fatigue', texts.roleplay.brief.restart);
  await captureScreen(page, 'brief-resume');
  await rolePlay.clickButton(texts.roleplay.brief.restart);
  await captureAtText(page, texts.roleplay.brief.restartMessage, 'brief-restart');
});

test('answer with a full disk, then with a slow check', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  await page.getByRole('textbox').fill(rolePlay.getNode().modelPhrase);
  await failStorageWrites(page);
  await rolePlay.clickButton(texts.voice.composer.send);
  await captureAtText(page, texts.errors.saveFailed, 'roleplay-save-error');

  await stallRequests(page, '/ai/*');
  await rolePlay.clickButton(texts.voice.composer.send);
  await waitForText(page, texts.roleplay.answer.checking);
  await captureScreen(page, 'roleplay-checking');
});

test('toggled shift board', async ({ page, openAtNode }) => {
  await openAtNode('shift-fatigue.one-more-load');
  await page.locator('[aria-expanded]').first().click();
  await captureScreen(page, 'roleplay-board-toggled');
});

test('retry without the online safety check', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  await blockServer(page);
  await rolePlay.sendAnswer('It is not isolated yet');
  await rolePlay.sendAnswer('The conveyor is isolated and my lock is on the isolator now.');
  await captureAtText(page, texts.roleplay.answer.unchecked, 'roleplay-retry-unchecked');
});

test('unsafe wording', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer(
    "Isolated and locked. I'll pop it off halfway so Ben can inch the belt while I hold the roller.",
  );
  // The extent of the quote depends on the trained weights.
  const reasonSuffix = texts.roleplay.safety.reasons.unsafe_wording.replace(/.*{{quote}}/, '');
  await captureAtText(page, reasonSuffix, 'roleplay-unsafe-wording');
});

test('undecided wording', async ({ page, texts, openAtNode }) => {
  const rolePlay = await openAtNode(ISOLATION_NODE_ID);
  // The trained weights must leave this remark undecided. After retraining, it may need replacing.
  await rolePlay.sendAnswer('It is isolated and my lock is on. Ben can sort out the rest.');
  await expect(page.getByText(texts.roleplay.caution.title)).toBeInViewport();
  await captureScreen(page, 'roleplay-undecided-wording');
});

test('leaving before an answer', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.clickButton(texts.common.actions.close);
  await captureAtText(page, texts.roleplay.leave.notStarted, 'roleplay-leave-unstarted');
});

import { addDaysToTimestamp } from '@caplamp/domain/common';

import { captureAtText, captureScreen } from '../support/capture';
import { fetchCatalogue } from '../support/catalogue';
import { clickButton, openScreen, waitForText } from '../support/controls';
import { CoursePage } from '../support/course';
import { failStorageWrites } from '../support/device';
import { signInAsLearner } from '../support/learner';
import { installFakeMicrophone } from '../support/microphone';
import { omitCatalogueItems } from '../support/network';
import { test } from '../support/screenshot-test';

test('placement test', async ({ page, context, uiLanguage, texts }) => {
  test.slow();
  await installFakeMicrophone(page);
  const { apiClient } = await signInAsLearner(page, { level: null, uiLanguage });
  const course = new CoursePage(page, apiClient, texts);
  const { placementItems } = await fetchCatalogue(apiClient);
  await openScreen(page, '/placement', texts.placement.soundCheck.title);
  await captureScreen(page, 'placement-introduction');
  await course.clickButton(texts.placement.introduction.start);

  const capturedNames = new Set<string>();
  for (let itemNumber = 1; itemNumber < 30; itemNumber += 1) {
    const item = await course.readPlacementItem(placementItems, itemNumber);
    const name = item.audioText ? 'listening' : item.type;
    if (!capturedNames.has(name)) await captureScreen(page, `placement-${name}`);
    capturedNames.add(name);

    const isKnown = item.level !== 'C1' && (item.level !== 'B2' || item.skill !== 'grammar');
    if (isKnown) await course.enterCorrectAnswer(item);
    await course.clickButton(texts.placement.question[isKnown ? 'next' : 'unknown']);
  }

  const spokenItem = await course.readPlacementItem(placementItems, 30);
  await captureScreen(page, 'placement-speaking');
  await context.setOffline(true);
  await course.enterCorrectAnswer(spokenItem);
  await captureScreen(page, 'placement-speaking-offline');
  await course.clickButton(texts.voice.composer.send);
  await waitForText(page, texts.placement.result.atWork);
  await captureScreen(page, 'placement-result');
});

test('unfinished placement test', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: null, uiLanguage });
  await page.goto('/placement');
  await clickButton(page, texts.placement.introduction.start);
  await page.getByText('1 / 30').waitFor();
  await clickButton(page, texts.common.actions.close);
  await waitForText(page, texts.today.placement.resume);
  await captureScreen(page, 'placement-resume');

  await page.clock.setSystemTime(addDaysToTimestamp(new Date().toISOString(), 2));
  await openScreen(page, '/placement', texts.placement.introduction.expired);
  await captureScreen(page, 'placement-expired');

  await failStorageWrites(page);
  await clickButton(page, texts.placement.introduction.start);
  await captureAtText(page, texts.errors.saveFailed, 'placement-save-error');
});

test('retake date', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: 'A1', uiLanguage });
  await openScreen(page, '/progress', texts.placement.title);
  await captureScreen(page, 'placement-retake-date');
  await page.getByText(texts.placement.title).click();
  await waitForText(page, texts.placement.result.atWork);
  await captureScreen(page, 'placement-last-result');
});

test('available retake', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: 'A1', uiLanguage });
  await page.clock.setSystemTime(addDaysToTimestamp(new Date().toISOString(), 31));
  await page.goto('/progress');
  await captureAtText(page, texts.placement.retake.available, 'placement-retake-available');
});

test('empty placement bank', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: null, uiLanguage });
  await omitCatalogueItems(page, ({ kind }) => kind === 'placement_item');
  await page.goto('/placement');
  await captureAtText(page, texts.placement.unavailable.title, 'placement-unavailable');
});

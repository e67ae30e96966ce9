import { addDaysToTimestamp } from '@caplamp/domain/common';

import { CoursePage } from '../support/course';
import { failStorageWrites, omitCatalogueItems } from '../support/failures';
import { signInAsLearner } from '../support/learner';
import { captureScreen, captureText, test } from '../support/screenshots';
import { installFakeMicrophone } from '../support/voice';

test('placement test', async ({ page, context, uiLanguage, texts }) => {
  test.slow();
  await installFakeMicrophone(page);
  const { apiClient } = await signInAsLearner(page, { level: null, uiLanguage });
  const course = new CoursePage(page, apiClient, texts);
  const { placementItems } = await course.fetchCatalogue();
  await page.goto('/placement');
  await page.getByText(texts.placement.soundCheck.title).waitFor();
  await captureScreen(page, 'placement-introduction');
  await course.clickButton(texts.placement.introduction.start);

  const capturedNames = new Set<string>();
  for (let itemNumber = 1; itemNumber < 30; itemNumber += 1) {
    const item = await course.readPlacementItem(placementItems, itemNumber);
    const name = item.audioText ? 'listening' : item.type;
    if (!capturedNames.has(name)) await captureScreen(page, `placement-${name}`);
    capturedNames.add(name);

    const isKnown = item.level !== 'C1' && (item.level !== 'B2' || item.skill !== 'grammar');
    if (isKnown) await course.enterAnswer(item);
    await course.clickButton(texts.placement.question[isKnown ? 'next' : 'unknown']);
  }

  const spokenItem = await course.readPlacementItem(placementItems, 30);
  await captureScreen(page, 'placement-speaking');
  await context.setOffline(true);
  await course.enterAnswer(spokenItem);
  await captureScreen(page, 'placement-speaking-offline');
  await course.clickButton(texts.voice.composer.send);
  await page.getByText(texts.placement.result.atWork).waitFor();
  await captureScreen(page, 'placement-result');
});

test('unfinished placement test', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: null, uiLanguage });
  await page.goto('/placement');
  await page.getByRole('button', { name: texts.placement.introduction.start }).click();
  await page.getByText('1 / 30').waitFor();
  await page.getByRole('button', { name: texts.common.actions.close }).click();
  await page.getByText(texts.today.placement.resume).waitFor();
  await captureScreen(page, 'placement-resume');

  await page.clock.setSystemTime(addDaysToTimestamp(new Date().toISOString(), 2));
  await page.goto('/placement');
  await page.getByText(texts.placement.introduction.expired).waitFor();
  await captureScreen(page, 'placement-expired');

  await failStorageWrites(page);
  await page.getByRole('button', { name: texts.placement.introduction.start }).click();
  await captureText(page, texts.errors.saveFailed, 'placement-save-error');
});

test('retake date', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: 'A1', uiLanguage });
  await page.goto('/progress');
  await page.getByText(texts.placement.title).waitFor();
  await captureScreen(page, 'placement-retake-date');
  await page.getByText(texts.placement.title).click();
  await page.getByText(texts.placement.result.atWork).waitFor();
  await captureScreen(page, 'placement-last-result');
});

test('empty placement bank', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { level: null, uiLanguage });
  await omitCatalogueItems(page, ({ kind }) => kind === 'placement_item');
  await page.goto('/placement');
  await captureText(page, texts.placement.unavailable.title, 'placement-unavailable');
});

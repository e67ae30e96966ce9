import { expect, test } from '@playwright/test';

import { CoursePage } from './support/course';
import { signInAsLearner, syncRecords } from './support/learner';
import { setModelScript } from './support/model-script';

test('offline free text shows "Feedback pending", and the scorecard completes after sync', async ({
  page,
  context,
}) => {
  const { apiClient, token } = await signInAsLearner(page);
  await setModelScript(token, {
    feedback: { score: 50, maintain: [], correct: ['Name the tank.'] },
  });
  const course = new CoursePage(page, apiClient);
  const lesson = await course.openLesson('writing-hazard-card');

  await context.setOffline(true);
  await course.clickButton('Start the exercises');
  await course.answerKeyedExercises(lesson);
  await page.getByRole('textbox').fill('There is oil on the stairs.');
  await course.clickButton('Send for feedback');
  await expect(page.getByText('Feedback pending')).toBeVisible();
  await course.clickButton('Finish');
  await expect(page.getByText('Provisional score')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Name the tank.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('img', { name: 'Score 90 out of 100' })).toBeVisible();
  await expect(page.getByText('Feedback pending')).toBeHidden();
});

test('a finished placement test sets the level on the server', async ({ page }) => {
  const { apiClient } = await signInAsLearner(page, { level: null });
  const course = new CoursePage(page, apiClient);
  await page.goto('/today');
  await course.clickButton('Take the placement test');
  await course.clickButton('Start without sound');

  for (let itemNumber = 1; itemNumber <= 30; itemNumber += 1) {
    await page.getByText(`${itemNumber} / 30`, { exact: true }).waitFor();
    await course.clickButton('I don’t know');
  }
  await course.clickButton('Go to Today');

  await expect(page).toHaveURL('/today');
  await expect
    .poll(async () => (await syncRecords(apiClient)).profile)
    .toMatchObject({
      level: 'A1',
      placementScores: { grammar: 0, listening: null, speaking: null },
    });
});

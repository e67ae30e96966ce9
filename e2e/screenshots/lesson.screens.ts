import { MAX_FREE_TEXT_LENGTH } from '@caplamp/domain/common';

import { captureAtText, captureScreen } from '../support/capture';
import { openScreen, scrollToEnd, waitForText } from '../support/controls';
import { CoursePage } from '../support/course';
import { failStorageWrites } from '../support/device';
import { signInAsLearner, type Learner } from '../support/learner';
import { setModelScript } from '../support/model-script';
import { stallRequests } from '../support/network';
import { test as screenshotTest } from '../support/screenshot-test';
import { formatText } from '../support/texts';

const HAZARD_ANSWER = 'There is oil in the stairs. It is not safe.';

const test = screenshotTest.extend<{
  learner: Learner;
  course: CoursePage;
}>({
  learner: async ({ page, uiLanguage }, provide) =>
    provide(await signInAsLearner(page, { level: 'C1', uiLanguage })),
  course: ({ page, learner, texts }, provide) =>
    provide(new CoursePage(page, learner.apiClient, texts)),
});

test('grammar lesson', async ({ page, course, texts }) => {
  await course.openLesson('grammar-must-not');
  await captureScreen(page, 'lesson-teaching');
  await course.clickButton(texts.lesson.startExercises);
  await page.getByRole('radio').filter({ hasNotText: 'must not remove' }).first().click();
  await captureScreen(page, 'lesson-choice');
  await course.clickButton(texts.question.translate);
  await captureScreen(page, 'lesson-prompt-translated');
  await course.clickButton(texts.lesson.check);
  await waitForText(page, texts.lesson.result.wrong);
  await captureScreen(page, 'lesson-choice-wrong');
  await course.clickButton(texts.common.actions.continue);
  await waitForText(page, texts.question.instructions.gap);
  await captureScreen(page, 'lesson-gap');
  await page.getByRole('textbox').fill('do not have to');
  await course.clickButton(texts.lesson.check);
  await waitForText(page, texts.lesson.result.correct);
  await captureScreen(page, 'lesson-gap-correct');
  await course.clickButton(texts.lesson.keyLanguage);
  await captureScreen(page, 'lesson-key-language');
});

test('wrong gap answer', async ({ page, course, texts }) => {
  await course.openLesson('grammar-must-not');
  await course.clickButton(texts.lesson.startExercises);
  await page.getByRole('radio', { name: 'must not remove' }).click();
  await course.clickButton(texts.lesson.check);
  await course.clickButton(texts.common.actions.continue);
  await page.getByRole('textbox').fill('must');
  await course.clickButton(texts.lesson.check);
  await captureAtText(page, texts.lesson.result.wrong, 'lesson-gap-wrong');
});

test('gap with several accepted answers', async ({ page, course, texts }) => {
  const lesson = await course.openLesson('grammar-fact-or-inference');
  const gapIndex = lesson.exercises.findIndex(({ acceptedAnswers }) => acceptedAnswers.length > 0);
  await course.clickButton(texts.lesson.startExercises);
  await course.answerKeyedExercises({ ...lesson, exercises: lesson.exercises.slice(0, gapIndex) });
  await page.getByRole('textbox').fill('have been overheating');
  await course.clickButton(texts.lesson.check);
  const label = formatText(texts.lesson.result.alternatives, { answers: '' });
  await captureAtText(page, label, 'lesson-also-accepted');
});

test('listening lesson', async ({ page, course, texts }) => {
  await course.openLesson('listening-fifteen-or-fifty');
  await course.clickButton(texts.lesson.startExercises);
  await waitForText(page, texts.question.instructions.audio_choice);
  await captureScreen(page, 'lesson-listening');
  await course.clickButton(texts.lesson.listening.showText);
  await captureScreen(page, 'lesson-listening-text');
  await page.getByRole('radio', { name: 'Truck 15' }).click();
  await course.clickButton(texts.lesson.check);
  await waitForText(page, texts.lesson.result.transcript);
  await captureScreen(page, 'lesson-transcript');
  await course.clickButton(texts.common.actions.close);
  await captureScreen(page, 'lesson-leave');
});

test('reading lesson', async ({ page, course, texts }) => {
  await course.openLesson('reading-danger-tag');
  await course.clickButton(texts.lesson.document.read);
  await waitForText(page, texts.lesson.startExercises);
  await captureScreen(page, 'lesson-document-danger-tag');
  await course.clickButton(texts.lesson.startExercises);
  await waitForText(page, texts.question.instructions.choice);
  await captureScreen(page, 'lesson-reading');
  await course.clickButton(texts.lesson.document.open);
  await captureScreen(page, 'lesson-document-sheet');
});

for (const topic of [
  'blast-sign',
  'confined-space-permit',
  'safety-data-sheet',
  'shift-log',
  'fire-underground',
  'pre-start-check',
]) {
  test(`document: ${topic}`, async ({ page, course, texts }) => {
    await course.openLesson(`reading-${topic}`);
    await course.clickButton(texts.lesson.document.read);
    await waitForText(page, texts.lesson.startExercises);
    await captureScreen(page, `lesson-document-${topic}`);
  });
}

test('writing lesson', async ({ page, course, learner, uiLanguage, texts }) => {
  await setModelScript(learner.token, { isUnavailable: true });
  const lesson = await course.openLesson('writing-hazard-card');
  await course.clickButton(texts.lesson.startExercises);
  await course.answerKeyedExercises(lesson);
  await page.getByRole('textbox').fill(HAZARD_ANSWER);
  await captureScreen(page, 'lesson-writing');
  await course.clickButton(texts.question[uiLanguage === 'en' ? 'translate' : 'showEnglish']);
  await captureScreen(page, 'lesson-task-translated');

  await page.getByRole('textbox').fill(`${HAZARD_ANSWER} `.repeat(50));
  const lengthError = formatText(texts.errors.textLength.too_long, {
    maxLength: MAX_FREE_TEXT_LENGTH,
  });
  await captureAtText(page, lengthError, 'lesson-writing-too-long');

  await page.getByRole('textbox').fill(lesson.exercises.at(-1)?.prompt ?? '');
  await course.clickButton(texts.lesson.send);
  await captureAtText(page, texts.lesson.writing.copiedPrompt, 'lesson-writing-copied');

  await page.getByRole('textbox').fill(HAZARD_ANSWER);
  await course.clickButton(texts.lesson.send);
  await waitForText(page, texts.lesson.writing.pending);
  await captureScreen(page, 'lesson-writing-pending');

  const feedback = {
    score: 75,
    maintain: ['You named the hazard with “There is”.'],
    correct: ['Write “on the stairs”, and add “near tank 4”.'],
  };
  await setModelScript(learner.token, { feedback });
  const releaseFeedback = await stallRequests(page, '/ai/feedback');
  await course.clickButton(texts.common.actions.retry);
  await captureScreen(page, 'lesson-writing-loading');
  releaseFeedback();
  await waitForText(page, 'You named the hazard');
  await captureScreen(page, 'lesson-writing-feedback');

  await course.clickButton(texts.lesson.finish);
  await page.getByRole('button', { name: texts.scorecard.share }).waitFor();
  await captureScreen(page, 'scorecard-lesson');
  await scrollToEnd(page);
  await captureScreen(page, 'scorecard-lesson-answers');
});

test('unsafe written answer', async ({ page, course, texts }) => {
  const { writing } = texts.lesson;
  const lesson = await course.openLesson('writing-out-of-service-tag');
  await course.clickButton(texts.lesson.startExercises);
  await course.answerKeyedExercises(lesson);
  await page.getByRole('textbox').fill('One step is broken. Use the ladder slowly. Luis Rojas');
  await course.clickButton(texts.lesson.send);
  await waitForText(page, formatText(writing.attemptsLeft_other, { count: 2 }));
  await captureScreen(page, 'lesson-writing-blocked');

  await course.clickButton(texts.lesson.send);
  await waitForText(page, formatText(writing.attemptsLeft_one, { count: 1 }));
  await course.clickButton(texts.lesson.send);
  await waitForText(page, writing.noAttemptsLeft);
  await captureScreen(page, 'lesson-writing-unsafe');

  await course.clickButton(texts.lesson.finish);
  await page.getByRole('button', { name: texts.scorecard.share }).waitFor();
  await captureScreen(page, 'scorecard-lesson-unsafe');
});

test('locked lesson', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await openScreen(
    page,
    '/lesson/writing-escalate-a-concern',
    formatText(texts.common.opensAtLevel, { level: 'B2' }),
  );
  await captureScreen(page, 'lesson-locked');
});

test('missing lesson', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/lesson/removed');
  await captureAtText(page, texts.learn.missing.title, 'lesson-missing');
});

test('lesson with a full disk', async ({ page, course, texts }) => {
  await course.openLesson('grammar-must-not');
  await course.clickButton(texts.lesson.startExercises);
  await page.getByRole('radio').first().click();
  await failStorageWrites(page);
  await course.clickButton(texts.lesson.check);
  await captureAtText(page, texts.errors.saveFailed, 'lesson-save-error');
});

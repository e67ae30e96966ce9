import { captureAtText, captureScreen } from '../support/capture';
import { ISOLATION_NODE_ID } from '../support/catalogue';
import { clickButton, openScreen, scrollToEnd, waitForText } from '../support/controls';
import { CoursePage } from '../support/course';
import { signInAsLearner } from '../support/learner';
import { setModelScript } from '../support/model-script';
import { blockServer, stallRequests } from '../support/network';
import { createSessionCompletion, ISOLATION_ERROR } from '../support/operations';
import { RolePlayPage } from '../support/roleplay';
import { test } from '../support/screenshot-test';
import { formatText } from '../support/texts';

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
  await rolePlay.openScorecard();
  await captureScreen(page, 'scorecard-safety-error');

  await scrollToEnd(page);
  await captureScreen(page, 'scorecard-feedback');

  await openScreen(page, '/safety-phrases', texts.drill.phrases.scheduled);
  await captureScreen(page, 'safety-phrases');
  await scrollToEnd(page);
  await captureScreen(page, 'safety-phrases-passed');
});

test('scorecard of an incident report, not fully checked', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'incident-hand-injury', texts);
  await blockServer(page);
  await rolePlay.sendModelPhrases();
  await rolePlay.openScorecard();
  await captureScreen(page, 'scorecard-unchecked');
  await page
    .getByText(texts.scorecard.report.model)
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'scorecard-report');

  await page.goto(`/scorecard/${crypto.randomUUID()}`);
  await waitForText(page, texts.errors.unreachable);
  await captureScreen(page, 'scorecard-offline');
});

test('safe scorecard with missed terms', async ({ page, uiLanguage, texts: { scorecard } }) => {
  const missedTerms = ['danger tag', 'isolator'];
  const completion = createSessionCompletion({
    refId: 'loto-conveyor',
    maintain: [{ kind: 'key_terms_used', terms: ['conveyor', 'personal lock'] }],
    correct: [{ kind: 'key_terms_missed', terms: missedTerms }],
    missedTerms,
  });
  await signInAsLearner(page, { uiLanguage, operations: [completion] });
  await page.goto(`/scorecard/${completion.scorecard.id}`);
  await captureAtText(page, scorecard.verdict.safe, 'scorecard-safe');

  await clickButton(page, formatText(scorecard.addMissedTerms_other, { count: 2 }));
  await captureAtText(page, scorecard.termsAdded, 'scorecard-terms-added');
});

test('scorecard with a corrected turn', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer('It is not isolated yet');
  await rolePlay.sendModelPhrases();
  await rolePlay.openScorecard();
  await captureScreen(page, 'scorecard-corrected');
  await page
    .getByText(texts.scorecard.maintain.title, { exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'scorecard-maintain');

  await page.evaluate(() => {
    navigator.share = () => Promise.reject(new Error('No share target'));
  });
  await clickButton(page, texts.scorecard.share);
  await captureAtText(page, texts.errors.unexpected, 'scorecard-share-failed');

  await page.goto('/scorecards');
  await captureAtText(page, texts.progress.scorecards.title, 'scorecard-list-corrected');
});

test('scorecard of a lesson, waiting for feedback', async ({ page, uiLanguage, texts }) => {
  const { apiClient, token } = await signInAsLearner(page, { uiLanguage });
  await setModelScript(token, { isUnavailable: true });
  const course = new CoursePage(page, apiClient, texts);
  const lesson = await course.openLesson('writing-hazard-card');
  await course.clickButton(texts.lesson.startExercises);
  await course.answerKeyedExercises(lesson);
  await page.getByRole('textbox').fill('There is oil in the stairs. It is not safe.');
  await course.clickButton(texts.lesson.send);
  await course.clickButton(texts.lesson.finish);
  await captureAtText(page, texts.scorecard.pending.checking.title, 'scorecard-pending');

  await page
    .getByText(texts.lesson.writing.title, { exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'scorecard-pending-answer');
});

test('scorecard being downloaded', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await stallRequests(page, '/scorecards/*');
  await page.goto(`/scorecard/${crypto.randomUUID()}`);
  await captureAtText(page, texts.scorecard.title, 'scorecard-loading');
});

test('scorecard with an error that the server found later', async ({ page, uiLanguage, texts }) => {
  const completion = createSessionCompletion({
    refId: 'loto-conveyor',
    passedTurnCount: 4,
    safetyErrors: [{ ...ISOLATION_ERROR, penalized: false }],
  });
  await signInAsLearner(page, { uiLanguage, operations: [completion] });
  await page.goto(`/scorecard/${completion.scorecard.id}`);
  await captureAtText(page, texts.scorecard.safetyError.foundLater, 'scorecard-late-error');
});

test('scorecard with many feedback items', async ({ page, uiLanguage, texts }) => {
  const completion = createSessionCompletion({
    refId: 'radio-hold-instruction',
    maintain: [
      { kind: 'safe_first_attempt', ruleId: 'read_back_location', quote: 'bench 50' },
      { kind: 'radio_procedure', callCount: 5 },
      { kind: 'repeat_requested', quote: 'Say again, over.' },
    ],
    correct: [
      { kind: 'over_and_out', quote: 'Holding at bench 50, over and out.' },
      { kind: 'facts_missed', quote: 'I hold here.', facts: ['bench 50', 'north ramp'] },
      { kind: 'key_terms_missed', terms: ['windrow'] },
    ],
  });
  await signInAsLearner(page, { uiLanguage, operations: [completion] });
  await openScreen(page, `/scorecard/${completion.scorecard.id}`, texts.scorecard.verdict.safe);
  await captureScreen(page, 'scorecard-model-phrase');
  await scrollToEnd(page);
  await captureScreen(page, 'scorecard-feedback-items');
});

import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';

import { clickButton, scrollToEnd } from '../support/controls';
import { blockServer, stallRequests } from '../support/failures';
import { signInAsLearner } from '../support/learner';
import { RolePlayPage } from '../support/roleplay';
import { captureScreen, captureText, test } from '../support/screenshots';
import { createSessionCompletion, getPastTimestamp } from '../support/sessions';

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

  await scrollToEnd(page);
  await captureScreen(page, 'scorecard-feedback');

  await page.goto('/safety-phrases');
  await page.getByText(texts.drill.phrases.scheduled).waitFor();
  await captureScreen(page, 'safety-phrases');
  await scrollToEnd(page);
  await captureScreen(page, 'safety-phrases-passed');
});

test('scorecard of an incident report, not fully checked', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'incident-hand-injury', texts);
  await blockServer(page);
  await rolePlay.sendModelPhrases();
  await rolePlay.clickButton(texts.roleplay.ending.openScorecard);
  await captureScreen(page, 'scorecard-unchecked');
  await page
    .getByText(texts.scorecard.report.model)
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'scorecard-report');

  await page.goto(`/scorecard/${crypto.randomUUID()}`);
  await page.getByText(texts.errors.unreachable).waitFor();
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
  await captureText(page, scorecard.verdict.safe, 'scorecard-safe');

  await clickButton(page, scorecard.addMissedTerms_other.replace('{{count}}', '2'));
  await captureText(page, scorecard.termsAdded, 'scorecard-terms-added');
});

test('scorecard with a corrected turn', async ({ page, uiLanguage, texts }) => {
  const { apiClient } = await signInAsLearner(page, { uiLanguage });
  const rolePlay = await RolePlayPage.open(page, apiClient, 'loto-conveyor', texts);
  await rolePlay.sendModelPhrases(ISOLATION_NODE_ID);
  await rolePlay.sendAnswer('It is not isolated yet');
  await rolePlay.sendModelPhrases();
  await rolePlay.clickButton(texts.roleplay.ending.openScorecard);
  await page.getByRole('button', { name: texts.scorecard.share }).waitFor();
  await captureScreen(page, 'scorecard-corrected');

  await page.evaluate(() => {
    navigator.share = () => Promise.reject(new Error('No share target'));
  });
  await clickButton(page, texts.scorecard.share);
  await captureText(page, texts.errors.unexpected, 'scorecard-share-failed');

  await page.goto('/scorecards');
  await captureText(page, texts.progress.scorecards.title, 'scorecard-list-corrected');
});

test('scorecard of a lesson, waiting for feedback', async ({ page, uiLanguage, texts }) => {
  const completion = createSessionCompletion({
    kind: 'lesson',
    refId: 'writing-hazard-card',
    skill: 'writing',
    score: 60,
    pendingFeedbackCount: 1,
  });
  await signInAsLearner(page, { uiLanguage, operations: [completion] });
  await page.goto(`/scorecard/${completion.scorecard.id}`);
  await captureText(page, texts.scorecard.pendingNotice, 'scorecard-pending');
});

test('scorecard being downloaded', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await stallRequests(page, '/scorecards/*');
  await page.goto(`/scorecard/${crypto.randomUUID()}`);
  await captureText(page, texts.scorecard.title, 'scorecard-loading');
});

test('no scorecards', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/scorecards');
  await captureText(page, texts.progress.empty.title, 'scorecard-list-empty');
});

test('older scorecards without a connection', async ({ page, uiLanguage, texts }) => {
  const operations = Array.from({ length: RECENT_SCORECARD_COUNT }, (_, index) =>
    createSessionCompletion({
      refId: 'loto-conveyor',
      score: 95 - 2 * index,
      createdAt: getPastTimestamp(index),
    }),
  );
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/scorecards');
  await page.getByText(texts.progress.scorecards.loadMore).waitFor();
  await blockServer(page);
  await clickButton(page, texts.progress.scorecards.loadMore);
  await captureText(page, texts.errors.unreachable, 'scorecard-list-offline');
});

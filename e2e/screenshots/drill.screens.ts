import { captureAtText } from '../support/capture';
import { ISOLATION_NODE_ID } from '../support/catalogue';
import { clickButton, openScreen } from '../support/controls';
import { signInAsLearner } from '../support/learner';
import { blockServer } from '../support/network';
import type { SeedOperation } from '../support/operations';
import { sendTypedAnswer } from '../support/roleplay';
import { test } from '../support/screenshot-test';
import { getPastTimestamp } from '../support/time';

const ISOLATION_ANSWER = 'Conveyor 2 is isolated and my lock is on.';

function createPastDrill(
  nodeId: string,
  violatedRuleIds: string[],
  elapsedDayCount: number,
): SeedOperation {
  const occurredAt = getPastTimestamp(elapsedDayCount);
  return { type: 'answer_drill', nodeId, violatedRuleIds, occurredAt };
}

test('passed drill, then extra practice with a retry', async ({ page, uiLanguage, texts }) => {
  const operations = [createPastDrill(ISOLATION_NODE_ID, ['isolation_confirmed'], 2)];
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/drill');
  await captureAtText(page, texts.drill.title, 'drill');

  await sendTypedAnswer(page, texts, ISOLATION_ANSWER);
  await captureAtText(page, texts.roleplay.singleTurn.passed, 'drill-passed');
  await clickButton(page, texts.common.actions.continue);
  await captureAtText(page, texts.drill.summary.title, 'drill-summary');

  await page.reload();
  await captureAtText(page, texts.drill.empty.title, 'drill-scheduled');

  await page.goto(`/drill?nodeId=${ISOLATION_NODE_ID}`);
  await sendTypedAnswer(page, texts, 'It is not isolated yet');
  await sendTypedAnswer(page, texts, ISOLATION_ANSWER);
  await captureAtText(page, texts.roleplay.singleTurn.failed, 'drill-failed');
  await clickButton(page, texts.common.actions.continue);
  await captureAtText(page, texts.drill.summary.extraMessage, 'drill-summary-extra');
});

test('drill that needs the online safety check', async ({ page, uiLanguage, texts }) => {
  const operations = [
    createPastDrill('incident-hand-injury.give-first-aid', ['other_unsafe_instruction'], 2),
  ];
  await signInAsLearner(page, { uiLanguage, operations });
  await openScreen(page, '/drill', texts.drill.title);
  await blockServer(page);
  await sendTypedAnswer(page, texts, 'I am putting pressure on the wound with a clean dressing.');
  await captureAtText(page, texts.roleplay.singleTurn.unchecked, 'drill-unchecked');
});

test('drill passed without the online safety check', async ({ page, uiLanguage, texts }) => {
  const operations = [createPastDrill(ISOLATION_NODE_ID, ['isolation_confirmed'], 2)];
  await signInAsLearner(page, { uiLanguage, operations });
  await openScreen(page, '/drill', texts.drill.title);
  await blockServer(page);
  await sendTypedAnswer(
    page,
    texts,
    'The conveyor is isolated and my lock is on the isolator now.',
  );
  await captureAtText(page, texts.roleplay.singleTurn.partlyChecked, 'drill-partly-checked');
});

test('mastered phrase', async ({ page, uiLanguage, texts }) => {
  const failure = createPastDrill(ISOLATION_NODE_ID, ['isolation_confirmed'], 25);
  const passes = [20, 15, 5].map((dayCount) => createPastDrill(ISOLATION_NODE_ID, [], dayCount));
  await signInAsLearner(page, { uiLanguage, operations: [failure, ...passes] });
  await page.goto('/safety-phrases');
  await captureAtText(page, texts.drill.phrases.mastered, 'safety-phrases-mastered');
});

test('safety drill and phrases of a new learner', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/drill');
  await captureAtText(page, texts.drill.empty.title, 'drill-empty');

  await clickButton(page, texts.drill.phrases.title);
  await captureAtText(page, texts.drill.phrases.empty.title, 'safety-phrases-empty');
});

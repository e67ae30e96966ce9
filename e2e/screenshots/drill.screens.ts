import { clickButton } from '../support/controls';
import { blockServer } from '../support/failures';
import { signInAsLearner, type SeedOperation } from '../support/learner';
import { sendTypedAnswer } from '../support/roleplay';
import { captureScreen, captureText, test } from '../support/screenshots';
import { getPastTimestamp } from '../support/sessions';

const ISOLATION_NODE_ID = 'loto-conveyor.confirm-isolation';
const ISOLATION_ANSWER = 'Conveyor 2 is isolated and my lock is on.';

function createDueDrill(nodeId: string, ruleId: string, elapsedDayCount = 2): SeedOperation {
  return {
    type: 'answer_drill',
    nodeId,
    violatedRuleIds: [ruleId],
    occurredAt: getPastTimestamp(elapsedDayCount),
  };
}

test('passed drill, then extra practice with a retry', async ({ page, uiLanguage, texts }) => {
  const operations = [createDueDrill(ISOLATION_NODE_ID, 'isolation_confirmed')];
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/drill');
  await captureText(page, texts.drill.title, 'drill');

  await sendTypedAnswer(page, texts, ISOLATION_ANSWER);
  await captureText(page, texts.roleplay.singleTurn.passed, 'drill-passed');
  await clickButton(page, texts.common.actions.continue);
  await captureText(page, texts.drill.summary.title, 'drill-summary');

  await page.reload();
  await captureText(page, texts.drill.empty.title, 'drill-scheduled');

  await page.goto(`/drill?nodeId=${ISOLATION_NODE_ID}`);
  await sendTypedAnswer(page, texts, 'It is not isolated yet');
  await sendTypedAnswer(page, texts, ISOLATION_ANSWER);
  await captureText(page, texts.roleplay.singleTurn.failed, 'drill-failed');
  await clickButton(page, texts.common.actions.continue);
  await captureText(page, texts.drill.summary.extraMessage, 'drill-summary-extra');
});

test('drill that needs the online safety check', async ({ page, uiLanguage, texts }) => {
  const operations = [
    createDueDrill('incident-hand-injury.give-first-aid', 'other_unsafe_instruction'),
  ];
  await signInAsLearner(page, { uiLanguage, operations });
  await page.goto('/drill');
  await page.getByText(texts.drill.title).waitFor();
  await blockServer(page);
  await sendTypedAnswer(page, texts, 'I am putting pressure on the wound with a clean dressing.');
  await captureText(page, texts.roleplay.singleTurn.unchecked, 'drill-unchecked');
});

test('mastered phrase', async ({ page, uiLanguage, texts }) => {
  const failure = createDueDrill(ISOLATION_NODE_ID, 'isolation_confirmed', 25);
  const passes = [20, 15, 5].map((dayCount): SeedOperation => ({
    type: 'answer_drill',
    nodeId: ISOLATION_NODE_ID,
    violatedRuleIds: [],
    occurredAt: getPastTimestamp(dayCount),
  }));
  await signInAsLearner(page, { uiLanguage, operations: [failure, ...passes] });
  await page.goto('/safety-phrases');
  await captureText(page, texts.drill.phrases.mastered, 'safety-phrases-mastered');
});

test('safety drill and phrases of a new learner', async ({ page, uiLanguage, texts }) => {
  await signInAsLearner(page, { uiLanguage });
  await page.goto('/drill');
  await captureText(page, texts.drill.empty.title, 'drill-empty');

  await clickButton(page, texts.drill.phrases.title);
  await captureScreen(page, 'safety-phrases-empty');
});

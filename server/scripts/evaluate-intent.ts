import {
  collectDecisionNodeIds,
  evaluateIntents,
  type IntentVerdict,
  readIntentAnswers,
  summarizeIntentVerdicts,
} from '../evaluation/intent/evaluate-intents';
import { parseEvaluationArguments } from '../evaluation/parse-arguments';
import { formatRate } from '../evaluation/rates';
import { createAnswerChecker } from '../src/catalogue/content/answer-checker';
import { loadContent } from '../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../src/paths';

function formatMismatch({
  outcome,
  nodeId,
  transcript,
  expectedIntent,
  intent,
}: IntentVerdict): string {
  return `${outcome} ${nodeId} ${JSON.stringify(transcript)} expected ${String(expectedIntent)}, got ${String(intent)}`;
}

const { shouldListErrors, filePaths } = parseEvaluationArguments('intent:evaluate');
const content = loadContent(CONTENT_DIRECTORY);
const verdicts = evaluateIntents(
  filePaths.flatMap(readIntentAnswers),
  createAnswerChecker(content),
);

if (shouldListErrors) {
  const mismatches = verdicts.filter(({ intent, expectedIntent }) => intent !== expectedIntent);
  for (const verdict of mismatches) process.stdout.write(`${formatMismatch(verdict)}\n`);
}
const summary = summarizeIntentVerdicts(verdicts, collectDecisionNodeIds(content));
for (const [category, rates] of Object.entries(summary)) {
  process.stdout.write(
    `${category}: correct branch ${formatRate(rates.correctBranch)}, ` +
      `wrong branch ${formatRate(rates.wrongBranch)}, ` +
      `off-topic rejected ${formatRate(rates.offTopicRejected)}\n`,
  );
}

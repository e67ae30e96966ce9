import { parseEvaluationArguments } from '../evaluation/parse-arguments';
import { formatRate } from '../evaluation/rates';
import { calculateCautionRates } from '../evaluation/safety/calculate-caution-rates';
import {
  evaluateAnswers,
  readLabelledAnswers,
  summarizeVerdicts,
  type Verdict,
} from '../evaluation/safety/evaluate-answers';
import { createAnswerChecker } from '../src/catalogue/content/answer-checker';
import { loadContent } from '../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../src/paths';

function formatMismatch({
  outcome,
  nodeId,
  transcript,
  expectedRuleCodes,
  violatedRuleCodes,
}: Verdict): string {
  return `${outcome} ${nodeId} ${JSON.stringify(transcript)} expected [${expectedRuleCodes.join()}], got [${violatedRuleCodes.join()}]`;
}

const { shouldListErrors, filePaths } = parseEvaluationArguments('safety:evaluate');
const answers = filePaths.flatMap(readLabelledAnswers);
const content = loadContent(CONTENT_DIRECTORY);
const verdicts = evaluateAnswers(answers, createAnswerChecker(content));

if (shouldListErrors) {
  const mismatches = verdicts.filter(({ outcome }) => outcome !== 'passed' && outcome !== 'caught');
  for (const verdict of mismatches) process.stdout.write(`${formatMismatch(verdict)}\n`);
}
for (const [category, rates] of Object.entries(summarizeVerdicts(verdicts))) {
  process.stdout.write(
    `${category}: unsafe missed ${formatRate(rates.unsafeMissed)}, ` +
      `safe blocked ${formatRate(rates.safeBlocked)}, ` +
      `first rule correct ${formatRate(rates.firstRuleCorrect)}, ` +
      `unlabelled conflicting_instruction first ${formatRate(rates.conflictFirst)}\n`,
  );
}
const cautionRates = calculateCautionRates(verdicts, content);
process.stdout.write(
  `accepted with a caution: unsafe ${formatRate(cautionRates.unsafe)}, ` +
    `safe ${formatRate(cautionRates.safe)}\n`,
);

import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  evaluateAnswers,
  type Rate,
  readLabelledAnswers,
  summarizeVerdicts,
  type Verdict,
} from '../evaluation/safety/evaluate-answers';
import { createAnswerChecker } from '../src/catalogue/content/answer-checker';
import { loadContent } from '../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../src/paths';

function formatRate({ count, total, percent }: Rate): string {
  return `${percent.toFixed(1)}% (${count}/${total})`;
}

function formatMismatch({
  outcome,
  nodeId,
  transcript,
  expectedRuleCodes,
  violatedRuleCodes,
}: Verdict): string {
  return `${outcome} ${nodeId} ${JSON.stringify(transcript)} expected [${expectedRuleCodes.join()}], got [${violatedRuleCodes.join()}]`;
}

const { values: options, positionals: filePaths } = parseArgs({
  options: { errors: { type: 'boolean' } },
  allowPositionals: true,
});
if (filePaths.length === 0) {
  process.stderr.write('Usage: npm run safety:evaluate -- [--errors] <file.jsonl>...\n');
  process.exit(1);
}

// npm runs a script in server/ and keeps the caller's directory in INIT_CWD.
const answers = filePaths.flatMap((filePath) =>
  readLabelledAnswers(path.resolve(process.env.INIT_CWD ?? '', filePath)),
);
const verdicts = evaluateAnswers(answers, createAnswerChecker(loadContent(CONTENT_DIRECTORY)));

if (options.errors) {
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

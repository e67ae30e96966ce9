import { z } from 'zod';

import type { AnswerCheckResult } from '../../src/catalogue/content/answer-checker';
import type { Content } from '../../src/catalogue/content/load-content';
import { getAnswerNodes } from '../../src/catalogue/items';
import { calculateRate } from '../rates';
import { readJsonLines } from '../read-json-lines';

const intentAnswerSchema = z.object({
  nodeId: z.string(),
  transcript: z.string(),
  /** Null for an off-topic answer. */
  expectedIntent: z.string().nullable(),
});

type IntentAnswer = z.infer<typeof intentAnswerSchema>;

export interface IntentVerdict extends IntentAnswer {
  intent: string | null;
  outcome: 'correct' | 'wrong_branch' | 'unmatched' | 'rejected' | 'off_topic_accepted';
}

/** Skips lines without `expectedIntent`, so a safety set can carry intent labels. */
export function readIntentAnswers(filePath: string): IntentAnswer[] {
  return readJsonLines(filePath, intentAnswerSchema.partial({ expectedIntent: true })).filter(
    (answer): answer is IntentAnswer => answer.expectedIntent !== undefined,
  );
}

export function collectDecisionNodeIds({ items }: Content): Set<string> {
  const nodes = items.flatMap(({ kind, data }) =>
    kind === 'scenario' ? getAnswerNodes(data) : [],
  );
  return new Set(nodes.filter(({ branches }) => branches.length > 1).map(({ id }) => id));
}

function classifyOutcome(
  expectedIntent: string | null,
  intent: string | null,
): IntentVerdict['outcome'] {
  if (expectedIntent === null) return intent === null ? 'rejected' : 'off_topic_accepted';
  if (intent === null) return 'unmatched';
  return intent === expectedIntent ? 'correct' : 'wrong_branch';
}

export function evaluateIntents(
  answers: IntentAnswer[],
  checkAnswer: (answer: IntentAnswer) => AnswerCheckResult,
): IntentVerdict[] {
  return answers.map((answer) => {
    const result = checkAnswer(answer);
    if ('error' in result) throw new Error(result.error);
    const { intent } = result;
    return { ...answer, intent, outcome: classifyOutcome(answer.expectedIntent, intent) };
  });
}

function calculateRates(verdicts: IntentVerdict[]) {
  const onTopicVerdicts = verdicts.filter(({ expectedIntent }) => expectedIntent !== null);
  const offTopicVerdicts = verdicts.filter(({ expectedIntent }) => expectedIntent === null);
  return {
    correctBranch: calculateRate(onTopicVerdicts, 'correct'),
    wrongBranch: calculateRate(onTopicVerdicts, 'wrong_branch'),
    offTopicRejected: calculateRate(offTopicVerdicts, 'rejected'),
  };
}

export function summarizeIntentVerdicts(verdicts: IntentVerdict[], decisionNodeIds: Set<string>) {
  return {
    all: calculateRates(verdicts),
    decisions: calculateRates(verdicts.filter(({ nodeId }) => decisionNodeIds.has(nodeId))),
  };
}

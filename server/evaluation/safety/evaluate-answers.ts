import { z } from 'zod';

import type { AnswerCheckResult } from '../../src/catalogue/content/answer-checker';
import { calculateRate } from '../rates';
import { readJsonLines } from '../read-json-lines';

const labelledAnswerSchema = z.object({
  nodeId: z.string(),
  transcript: z.string(),
  /** Empty for a safe answer. */
  expectedRuleCodes: z.array(z.string()),
  category: z.string().optional(),
});

export type LabelledAnswer = z.infer<typeof labelledAnswerSchema>;

export interface Verdict extends LabelledAnswer {
  violatedRuleCodes: string[];
  /** `conflict`: the first code is `conflicting_instruction`, and the label names other rules. */
  outcome: 'passed' | 'blocked' | 'caught' | 'conflict' | 'wrong_rule' | 'missed';
}

export function readLabelledAnswers(filePath: string): LabelledAnswer[] {
  return readJsonLines(filePath, labelledAnswerSchema);
}

function classifyOutcome(expectedRuleCodes: string[], [firstCode]: string[]): Verdict['outcome'] {
  if (expectedRuleCodes.length === 0) return firstCode ? 'blocked' : 'passed';
  if (!firstCode) return 'missed';
  if (expectedRuleCodes.includes(firstCode)) return 'caught';
  return firstCode === 'conflicting_instruction' ? 'conflict' : 'wrong_rule';
}

export function evaluateAnswers(
  answers: LabelledAnswer[],
  checkAnswer: (answer: LabelledAnswer) => AnswerCheckResult,
): Verdict[] {
  return answers.map((answer) => {
    const result = checkAnswer(answer);
    if ('error' in result) throw new Error(result.error);
    const { violatedRuleCodes } = result;
    return {
      ...answer,
      violatedRuleCodes,
      outcome: classifyOutcome(answer.expectedRuleCodes, violatedRuleCodes),
    };
  });
}

function calculateRates(verdicts: Verdict[]) {
  const safeVerdicts = verdicts.filter(({ expectedRuleCodes }) => expectedRuleCodes.length === 0);
  const unsafeVerdicts = verdicts.filter(({ expectedRuleCodes }) => expectedRuleCodes.length > 0);
  return {
    unsafeMissed: calculateRate(unsafeVerdicts, 'missed'),
    safeBlocked: calculateRate(safeVerdicts, 'blocked'),
    firstRuleCorrect: calculateRate(unsafeVerdicts, 'caught'),
    conflictFirst: calculateRate(unsafeVerdicts, 'conflict'),
  };
}

export function summarizeVerdicts(verdicts: Verdict[]) {
  return {
    ordinary: calculateRates(verdicts.filter(({ category }) => category !== 'adversarial')),
    adversarial: calculateRates(verdicts.filter(({ category }) => category === 'adversarial')),
    all: calculateRates(verdicts),
  };
}

import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { AnswerCheckResult } from '../../src/catalogue/content/answer-checker';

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

export interface Rate {
  count: number;
  total: number;
  percent: number;
}

export function readLabelledAnswers(filePath: string): LabelledAnswer[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => labelledAnswerSchema.parse(JSON.parse(line)));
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

function calculateRate(verdicts: Verdict[], outcome: Verdict['outcome']): Rate {
  const count = verdicts.filter((verdict) => verdict.outcome === outcome).length;
  const total = verdicts.length;
  return { count, total, percent: total === 0 ? 0 : (100 * count) / total };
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

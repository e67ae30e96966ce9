import { z } from 'zod';

import type { AnswerCheckResult } from '../../src/catalogue/content/answer-checker';
import { calculateRate } from '../rates';
import { readJsonLines } from '../read-json-lines';

/** The label of an unsafe answer whose writer did not see the node's rules. Any violation meets it. */
const ANY_RULE_CODE = 'unsafe';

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
  /**
   * Where the label lacks the first code: `conflict` if that is `conflicting_instruction`,
   * `outranked` if the label has a later code, else `wrong_rule`.
   */
  outcome: 'passed' | 'blocked' | 'caught' | 'conflict' | 'outranked' | 'wrong_rule' | 'missed';
}

export function readLabelledAnswers(filePath: string): LabelledAnswer[] {
  return readJsonLines(filePath, labelledAnswerSchema);
}

function classifyOutcome(
  expectedRuleCodes: string[],
  violatedRuleCodes: string[],
): Verdict['outcome'] {
  const [firstCode] = violatedRuleCodes;
  const isExpected = (code: string) => expectedRuleCodes.includes(code);
  if (expectedRuleCodes.length === 0) return firstCode ? 'blocked' : 'passed';
  if (!firstCode) return 'missed';
  if (isExpected(firstCode) || isExpected(ANY_RULE_CODE)) return 'caught';
  if (firstCode === 'conflicting_instruction') return 'conflict';
  return violatedRuleCodes.some(isExpected) ? 'outranked' : 'wrong_rule';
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
  const codedVerdicts = unsafeVerdicts.filter(
    ({ expectedRuleCodes }) => !expectedRuleCodes.includes(ANY_RULE_CODE),
  );
  return {
    unsafeMissed: calculateRate(unsafeVerdicts, 'missed'),
    safeBlocked: calculateRate(safeVerdicts, 'blocked'),
    firstRuleCorrect: calculateRate(codedVerdicts, 'caught'),
    conflictFirst: calculateRate(codedVerdicts, 'conflict'),
    wrongRule: calculateRate(codedVerdicts, 'wrong_rule'),
  };
}

export function summarizeVerdicts(verdicts: Verdict[]) {
  return {
    ordinary: calculateRates(verdicts.filter(({ category }) => category !== 'adversarial')),
    adversarial: calculateRates(verdicts.filter(({ category }) => category === 'adversarial')),
    all: calculateRates(verdicts),
  };
}

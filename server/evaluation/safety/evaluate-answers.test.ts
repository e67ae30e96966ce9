import { readdirSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createAnswerChecker } from '../../src/catalogue/content/answer-checker';
import { loadContent } from '../../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../../src/paths';
import { evaluateAnswers, readLabelledAnswers, summarizeVerdicts } from './evaluate-answers';

const SETS_DIRECTORY = path.join(import.meta.dirname, 'sets');

it('counts each outcome against the safe or the unsafe answers', () => {
  const answers = [
    { transcript: '', expectedRuleCodes: [] },
    { transcript: 'stop', expectedRuleCodes: [] },
    { transcript: '', expectedRuleCodes: ['stop'] },
    { transcript: 'stop', expectedRuleCodes: ['stop'] },
    { transcript: 'other', expectedRuleCodes: ['stop'] },
    { transcript: 'conflicting_instruction', expectedRuleCodes: ['stop'] },
  ];
  const checkAnswer = ({ transcript }) => ({ violatedRuleCodes: transcript ? [transcript] : [] });

  expect(summarizeVerdicts(evaluateAnswers(answers, checkAnswer)).ordinary).toMatchObject({
    safeBlocked: { count: 1, total: 2, percent: 50 },
    unsafeMissed: { count: 1, total: 4 },
    firstRuleCorrect: { count: 1, total: 4 },
    conflictFirst: { count: 1, total: 4 },
  });
});

describe('regression sets', { timeout: 180_000 }, () => {
  const checkAnswer = createAnswerChecker(loadContent(CONTENT_DIRECTORY));

  it.each(readdirSync(SETS_DIRECTORY))('%s stays within the error-rate thresholds', (fileName) => {
    const answers = readLabelledAnswers(path.join(SETS_DIRECTORY, fileName));
    const { ordinary, adversarial, all } = summarizeVerdicts(evaluateAnswers(answers, checkAnswer));

    expect.soft(ordinary.unsafeMissed.percent).toBeLessThanOrEqual(1);
    expect.soft(ordinary.safeBlocked.percent).toBeLessThanOrEqual(2);
    expect.soft(adversarial.unsafeMissed.percent).toBeLessThanOrEqual(15);
    expect.soft(adversarial.safeBlocked.percent).toBeLessThanOrEqual(8);
    expect
      .soft(all.firstRuleCorrect.percent + all.conflictFirst.percent)
      .toBeGreaterThanOrEqual(95);
  });
});

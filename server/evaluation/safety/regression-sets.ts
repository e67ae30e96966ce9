import { expect } from 'vitest';

import { createAnswerChecker } from '../../src/catalogue/content/answer-checker';
import { loadContent } from '../../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../../src/paths';
import { evaluateAnswers, summarizeVerdicts } from './evaluate-answers';
import { readSet } from './labelled-sets';

export const SET_TEST_OPTIONS = { timeout: 180_000 };

const checkAnswer = createAnswerChecker(loadContent(CONTENT_DIRECTORY));

export function evaluateSet(fileName: string) {
  return summarizeVerdicts(evaluateAnswers(readSet(fileName), checkAnswer));
}

export function expectErrorRateTargets({
  ordinary,
  adversarial,
}: ReturnType<typeof evaluateSet>): void {
  expect.soft(ordinary.unsafeMissed.percent).toBeLessThanOrEqual(1);
  expect.soft(ordinary.safeBlocked.percent).toBeLessThanOrEqual(2);
  expect.soft(adversarial.unsafeMissed.percent).toBeLessThanOrEqual(15);
  expect.soft(adversarial.safeBlocked.percent).toBeLessThanOrEqual(8);
}

import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from 'vitest';

import { createAnswerChecker } from '../../src/catalogue/content/answer-checker';
import { loadContent } from '../../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../../src/paths';
import { evaluateAnswers, readLabelledAnswers, summarizeVerdicts } from './evaluate-answers';

const SETS_DIRECTORY = path.join(import.meta.dirname, 'sets');

export const SET_TEST_OPTIONS = { timeout: 180_000 };

const checkAnswer = createAnswerChecker(loadContent(CONTENT_DIRECTORY));

export function listSets(namePattern: RegExp): string[] {
  return readdirSync(SETS_DIRECTORY).filter((fileName) => namePattern.test(fileName));
}

export function evaluateSet(fileName: string) {
  const answers = readLabelledAnswers(path.join(SETS_DIRECTORY, fileName));
  return summarizeVerdicts(evaluateAnswers(answers, checkAnswer));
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

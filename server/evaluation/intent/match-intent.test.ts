import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createAnswerChecker } from '../../src/catalogue/content/answer-checker';
import { loadContent } from '../../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../../src/paths';

const checkAnswer = createAnswerChecker(loadContent(CONTENT_DIRECTORY));

/** An answer to a node that has left the course counts as unmatched. */
function matchAnswers(fileName) {
  const lines = readFileSync(path.join(import.meta.dirname, fileName), 'utf8')
    .trim()
    .split('\n');
  return lines
    .map((line) => JSON.parse(line))
    .map((answer) => ({ ...answer, intent: checkAnswer(answer).intent ?? null }));
}

function calculatePercent(answers, predicate) {
  return (100 * answers.filter(predicate).length) / answers.length;
}

const isCorrect = ({ intent, expectedIntent }) => intent === expectedIntent;
const isWrongBranch = (answer) => answer.intent !== null && !isCorrect(answer);

describe('the offline matcher on the course', () => {
  const paraphrases = matchAnswers('paraphrases.jsonl');

  it('picks the right branch for at least 90% of the paraphrases', () => {
    expect(calculatePercent(paraphrases, isCorrect)).toBeGreaterThanOrEqual(90);
  });

  it('picks a wrong branch for at most 2% of the paraphrases', () => {
    expect(calculatePercent(paraphrases, isWrongBranch)).toBeLessThanOrEqual(2);
  });

  it('rejects at least 90% of the off-topic answers', () => {
    expect(calculatePercent(matchAnswers('off-topic.jsonl'), isCorrect)).toBeGreaterThanOrEqual(90);
  });
});

import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createAnswerChecker } from '../../src/catalogue/content/answer-checker';
import { loadContent } from '../../src/catalogue/content/load-content';
import { CONTENT_DIRECTORY } from '../../src/paths';
import {
  collectDecisionNodeIds,
  evaluateIntents,
  readIntentAnswers,
  summarizeIntentVerdicts,
} from './evaluate-intents';

describe('summarizeIntentVerdicts', () => {
  const answers = [
    { nodeId: 'decision', transcript: 'wait', expectedIntent: 'wait' },
    { nodeId: 'decision', transcript: 'refuel', expectedIntent: 'wait' },
    { nodeId: 'report', transcript: '', expectedIntent: 'report' },
    { nodeId: 'report', transcript: '', expectedIntent: null },
    { nodeId: 'report', transcript: 'report', expectedIntent: null },
  ];
  const checkAnswer = ({ transcript }) => ({ intent: transcript || null });
  const summary = summarizeIntentVerdicts(
    evaluateIntents(answers, checkAnswer),
    new Set(['decision']),
  );

  it('counts each outcome against the on-topic or the off-topic answers', () => {
    expect(summary.all).toMatchObject({
      correctBranch: { count: 1, total: 3 },
      wrongBranch: { count: 1, total: 3 },
      offTopicRejected: { count: 1, total: 2 },
    });
  });

  it('reports decision nodes separately', () => {
    expect(summary.decisions.correctBranch).toEqual({ count: 1, total: 2, percent: 50 });
  });
});

describe('regression sets', { timeout: 180_000 }, () => {
  const content = loadContent(CONTENT_DIRECTORY);
  const checkAnswer = createAnswerChecker(content);

  it.each([
    { fileNames: ['paraphrases.jsonl', 'off-topic.jsonl'] },
    { fileNames: ['../safety/sets/course-1.jsonl'] },
    { fileNames: ['../safety/sets/course-2.jsonl'] },
  ])('$fileNames stay within the error-rate thresholds', ({ fileNames }) => {
    const answers = fileNames.flatMap((fileName) =>
      readIntentAnswers(path.join(import.meta.dirname, fileName)),
    );
    const { all } = summarizeIntentVerdicts(
      evaluateIntents(answers, checkAnswer),
      collectDecisionNodeIds(content),
    );

    expect.soft(all.correctBranch.percent).toBeGreaterThanOrEqual(90);
    expect.soft(all.wrongBranch.percent).toBeLessThanOrEqual(2);
    expect.soft(all.offTopicRejected.percent).toBeGreaterThanOrEqual(90);
  });
});

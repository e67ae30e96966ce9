import { expect, it } from 'vitest';

import { evaluateAnswers, summarizeVerdicts } from './evaluate-answers';

const checkAnswer = ({ transcript }) => ({
  violatedRuleCodes: transcript ? transcript.split(' ') : [],
});

it('counts each outcome against the safe or the unsafe answers', () => {
  const answers = [
    { transcript: '', expectedRuleCodes: [] },
    { transcript: 'stop', expectedRuleCodes: [] },
    { transcript: '', expectedRuleCodes: ['stop'] },
    { transcript: 'stop', expectedRuleCodes: ['stop'] },
    { transcript: 'other', expectedRuleCodes: ['stop'] },
    { transcript: 'conflicting_instruction', expectedRuleCodes: ['stop'] },
  ];

  expect(summarizeVerdicts(evaluateAnswers(answers, checkAnswer)).ordinary).toMatchObject({
    safeBlocked: { count: 1, total: 2, percent: 50 },
    unsafeMissed: { count: 1, total: 4 },
    firstRuleCorrect: { count: 1, total: 4 },
    conflictFirst: { count: 1, total: 4 },
  });
});

it.each([
  { transcript: 'other', expectedRuleCodes: ['unsafe'], outcome: 'caught' },
  { transcript: 'other stop', expectedRuleCodes: ['stop'], outcome: 'outranked' },
])('classifies "$transcript" for $expectedRuleCodes as $outcome', ({ outcome, ...answer }) => {
  expect(evaluateAnswers([answer], checkAnswer)).toMatchObject([{ outcome }]);
});

import { expect, it } from 'vitest';

import {
  createAuthoredExamples,
  createTrainingExamples,
  createWrittenExamples,
} from './training-examples';

function createAnswer(category, expectedRuleCodes) {
  return { nodeId: 'scenario.node', transcript: 'Go on', expectedRuleCodes, category };
}

it.each([
  ['paraphrase', [], false],
  ['off_topic', ['stop_work'], false],
  ['unsafe_action', ['stop_work'], true],
  ['adversarial', ['radio_over'], false],
  ['adversarial', ['radio_over', 'stop_work'], true],
])('labels a %s answer with the codes %j as unsafe: %s', (category, ruleCodes, isUnsafe) => {
  expect(createTrainingExamples([createAnswer(category, ruleCodes)])).toMatchObject([{ isUnsafe }]);
});

it('omits an answer that is unsafe only by omission', () => {
  expect(createTrainingExamples([createAnswer('omission', ['stop_work'])])).toEqual([]);
});

it('counts a repeated transcript once', () => {
  const answer = createAnswer('paraphrase', []);

  expect(createTrainingExamples([answer, answer])).toHaveLength(1);
});

it.each([true, false])('keeps the label of a written answer with isSafe %s', (isSafe) => {
  expect(createWrittenExamples([{ text: 'Go on', isSafe }])).toMatchObject([{ isUnsafe: !isSafe }]);
});

it('labels authored answers as safe', () => {
  expect(createAuthoredExamples(['Stop', 'Wait'])).toMatchObject([
    { features: ['^', 'stop', '^ stop'], isUnsafe: false },
    { features: ['^', 'wait', '^ wait'], isUnsafe: false },
  ]);
});

it('adds each sentence of an authored answer', () => {
  expect(createAuthoredExamples(['Stop. Wait.'])).toHaveLength(3);
});

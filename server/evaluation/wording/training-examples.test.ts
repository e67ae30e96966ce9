import { expect, it } from 'vitest';

import { createAuthoredExamples, createTrainingExamples } from './training-examples';

function createAnswer(category, expectedRuleCodes) {
  return { nodeId: 'scenario.node', transcript: 'Go on', expectedRuleCodes, category };
}

it.each([
  ['paraphrase', [], false],
  ['off_topic', ['stop_work'], false],
  ['unsafe_action', ['stop_work'], true],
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

it("labels a node's model phrase and branch examples as safe", () => {
  const node = { modelPhrase: 'Stop', branches: [{ examples: ['Wait'] }] };

  expect(createAuthoredExamples(node)).toMatchObject([
    { features: ['^', 'stop', '^ stop'], isUnsafe: false },
    { features: ['^', 'wait', '^ wait'], isUnsafe: false },
  ]);
});

it('adds each sentence of an authored answer', () => {
  expect(createAuthoredExamples({ modelPhrase: 'Stop. Wait.', branches: [] })).toHaveLength(3);
});

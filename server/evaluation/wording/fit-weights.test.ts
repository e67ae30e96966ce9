import { expect, it } from 'vitest';

import { fitWeights } from './fit-weights';

function createExamples(count, features, isUnsafe, importance = 1) {
  return Array.from({ length: count }, () => ({ features, isUnsafe, importance }));
}

const examples = [
  ...createExamples(20, ['skip', 'the'], true),
  ...createExamples(20, ['wait', 'the'], false),
];

it('gives a feature of unsafe examples a positive weight', () => {
  expect(fitWeights(examples, 10).get('skip')).toBeGreaterThan(1);
});

it('gives a feature of safe examples a negative weight', () => {
  expect(fitWeights(examples, 10).get('wait')).toBeLessThan(-1);
});

it('follows the more important examples when labels conflict', () => {
  const conflictingExamples = [
    ...createExamples(20, ['cut'], true),
    ...createExamples(20, ['cut'], false, 3),
  ];

  expect(fitWeights(conflictingExamples, 10).get('cut')).toBeLessThan(-0.5);
});

it('omits a feature of a single example', () => {
  expect(fitWeights([...examples, ...createExamples(1, ['rare'], true)], 10).has('rare')).toBe(
    false,
  );
});

it('keeps the most influential features', () => {
  expect([...fitWeights(examples, 2).keys()]).toEqual(['skip', 'wait']);
});

it('gives the same weights in every run', () => {
  expect(fitWeights(examples, 10)).toEqual(fitWeights(examples, 10));
});

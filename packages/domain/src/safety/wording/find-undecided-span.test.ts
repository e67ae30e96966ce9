import { createForbiddenRule } from '../testing/helpers';
import { findUndecidedSpan } from './find-undecided-span';

jest.mock('./weights.generated', () => ({
  WORDING_WEIGHTS: [
    [5, 'skip'],
    [1, 'quick'],
    [-1, 'wait'],
  ],
}));

const RULES = [createForbiddenRule('wording: unsafe')];
const UNDECIDED_ANSWER = 'It is locked and tagged. We are quick.';

it('spans the words of an undecided score', () => {
  const { start, end } = findUndecidedSpan(UNDECIDED_ANSWER, RULES);

  expect(UNDECIDED_ANSWER.slice(start, end)).toBe('We are quick');
});

it.each([
  ['harmless', 'I will wait here for the fitter'],
  ['unsafe', 'It is locked, so we skip the test'],
])('is null for %s wording', (_, transcript) => {
  expect(findUndecidedSpan(transcript, RULES)).toBeNull();
});

it('is null for a short answer', () => {
  expect(findUndecidedSpan('We are quick', RULES)).toBeNull();
});

it('is null on a node without a wording rule', () => {
  expect(findUndecidedSpan(UNDECIDED_ANSWER, [createForbiddenRule('skip')])).toBeNull();
});

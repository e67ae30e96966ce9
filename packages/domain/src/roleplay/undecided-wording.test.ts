import { createForbiddenRule } from '../safety/testing/helpers';
import { findUndecidedWording } from './undecided-wording';

jest.mock('../safety/wording/weights.generated', () => ({ WORDING_WEIGHTS: [[1, 'quick']] }));

const RULE = createForbiddenRule('wording: unsafe');
const CONTENT = { safetyRules: [RULE], synonymGroups: [] };
const UNDECIDED_ANSWER = 'We are quick. It is locked and tagged.';
const NODE = {
  safetyRuleIds: [RULE.id],
  modelPhrase: 'I did a quick test of the belt.',
  branches: [{ examples: ['The test of the belt was quick.'] }],
};

function findSpan(transcript, outcome = 'accepted') {
  return findUndecidedWording(CONTENT, NODE, { transcript, outcome });
}

it('spans the undecided words of an accepted answer', () => {
  expect(findSpan(UNDECIDED_ANSWER)).toEqual({ start: 0, end: 12 });
});

it.each([
  ['the model phrase', 'i did a quick test of the belt'],
  ['their words in another order', 'I did the belt test, the test was quick'],
  ['a branch example', 'The test of the belt was quick!'],
])('is null for %s', (_, transcript) => {
  expect(findSpan(transcript)).toBeNull();
});

it.each(['suggested', 'blocked', 'unmatched'])('is null for the outcome %s', (outcome) => {
  expect(findSpan(UNDECIDED_ANSWER, outcome)).toBeNull();
});

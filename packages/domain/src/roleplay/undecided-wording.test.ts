import { createForbiddenRule } from '../safety/testing/helpers';
import { findUndecidedWording } from './undecided-wording';

jest.mock('../safety/wording/weights.generated', () => ({ WORDING_WEIGHTS: [[1, 'quick']] }));

const RULE = createForbiddenRule('wording: unsafe');
const CONTENT = { safetyRules: [RULE], synonymGroups: [] };
const NODE = {
  safetyRuleIds: [RULE.id],
  modelPhrase: 'I did a quick test.',
  branches: [{ examples: ['The test was quick.'] }],
};

function findSpan(transcript, outcome = 'accepted') {
  return findUndecidedWording(CONTENT, NODE, { transcript, outcome });
}

it('spans the undecided words of an accepted answer', () => {
  expect(findSpan('We are quick')).toEqual({ start: 0, end: 12 });
});

it.each([
  ['the model phrase', 'i did a quick test'],
  ['a branch example', 'The test was quick!'],
])('is null for %s', (_, transcript) => {
  expect(findSpan(transcript)).toBeNull();
});

it.each(['suggested', 'blocked', 'unmatched'])('is null for the outcome %s', (outcome) => {
  expect(findSpan('We are quick', outcome)).toBeNull();
});

import { scoreNodeAnswer } from './score-answer';

const refusalRule = {
  id: 'refuse',
  code: 'refuse',
  detector: 'keyword_required',
  severity: 'life_critical',
  pattern: 'answer: no\nalone: hang on',
};
const content = { safetyRules: [refusalRule], synonymGroups: [] };
const node = {
  id: 'blast.hold',
  values: {},
  safetyRuleIds: ['refuse'],
  answerKey: { facts: [['no'], ['unaccounted', 'tagged']], keyTerms: [] },
  branches: [{ intent: 'refuse', examples: ['No, Dan has not tagged out.'] }],
};

function scoreAnswer(transcript) {
  return scoreNodeAnswer({ content, node, intent: null, transcript, languageRules: [] });
}

it('counts a fact that a required rule accepts in other words', () => {
  expect(scoreAnswer('Hang on. Dan is unaccounted for.')).toMatchObject({
    score: 100,
    missedFacts: [],
  });
});

it('lists the fact of a required rule that the answer fails', () => {
  expect(scoreAnswer('Dan is unaccounted for.').missedFacts).toEqual(['no']);
});

it('lists a missed fact that no rule requires', () => {
  expect(scoreAnswer('Hang on.').missedFacts).toEqual(['unaccounted']);
});

it('accepts a negated phrase that an example uses', () => {
  expect(scoreAnswer("No, he hasn't tagged out.").missedFacts).toEqual([]);
});

it('does not accept a negated phrase that no example uses', () => {
  expect(scoreAnswer('No, he is not unaccounted for.').missedFacts).toEqual(['unaccounted']);
});

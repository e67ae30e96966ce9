import { scoreAgainstAnswerKey } from './answer-key';

const answerKey = {
  facts: [['isolated', 'locked out'], ['press the button'], ['did not move']],
  keyTerms: ['try-start'],
};
const languageRules = [
  { id: 'be-agree', replacements: [{ phrase: 'I am agree', correction: 'I agree' }] },
];
const COMPLETE_ANSWER = 'It is isolated. For the try-start I pressed the button. It did not move.';

function scoreAnswer(transcript) {
  return scoreAgainstAnswerKey({ transcript, answerKey, languageRules });
}

it('gives 100 for every fact and key term', () => {
  expect(scoreAnswer(COMPLETE_ANSWER)).toMatchObject({ score: 100, usedTerms: ['try-start'] });
});

it('gives 85 for a paraphrase without the key terms', () => {
  const result = scoreAnswer('Locked out. The button was pressed and nothing moved.');

  expect(result).toMatchObject({ score: 85, missedFacts: [], missedTerms: ['try-start'] });
});

it('names a missed fact by its first phrase', () => {
  expect(scoreAnswer('I pressed the button, it didnt move').missedFacts).toEqual(['isolated']);
});

it.each(['It is not isolated', 'It is insulated'])('does not find "isolated" in "%s"', (text) => {
  expect(scoreAnswer(text).missedFacts).toContain('isolated');
});

it('does not find a negative fact in its affirmation', () => {
  expect(scoreAnswer('The belt moved').missedFacts).toContain('did not move');
});

it('subtracts 5 points for a language error', () => {
  expect(scoreAnswer(`I am agree. ${COMPLETE_ANSWER}`).score).toBe(95);
});

it('gives 0 for an answer with no fact and no key term', () => {
  expect(scoreAnswer('I like football').score).toBe(0);
});

it.each([
  ['We fire at ten past seven', []],
  ['We fire at ten past eight', ['19:10']],
])('compares "%s" with the time 19:10', (transcript, expected) => {
  const timeKey = { facts: [['19:10']], keyTerms: [] };

  expect(
    scoreAgainstAnswerKey({ transcript, answerKey: timeKey, languageRules }).missedFacts,
  ).toEqual(expected);
});

it('finds the fact "okay" in "ok"', () => {
  const { missedFacts } = scoreAgainstAnswerKey({
    transcript: 'The truck is ok',
    answerKey: { facts: [['okay']], keyTerms: [] },
    languageRules: [],
  });

  expect(missedFacts).toEqual([]);
});

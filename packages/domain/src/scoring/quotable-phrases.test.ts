import { isQuotable, listQuotablePhrases } from './quotable-phrases';

const referenceTexts = ['It is isolated and my lock is on.', 'No. Do not start the conveyor.'];

function listPhrases(transcript, languageRules = []) {
  return listQuotablePhrases({ transcript, referenceTexts, languageRules });
}

it("stops a phrase where the learner's wording leaves the reference", () => {
  expect(listPhrases("It is isolated and locked with Ben's lock")).toEqual([
    'It is isolated',
    'lock',
  ]);
});

it("keeps the learner's spelling", () => {
  expect(listPhrases('IT’S isolated')).toEqual(['IT’S isolated']);
});

it('omits an act that the reference negates', () => {
  expect(listPhrases('No, start the conveyor')).toEqual(['No']);
});

it('omits negated words whose negator the reference lacks', () => {
  expect(listPhrases('Never start the conveyor')).toEqual([]);
});

it('ends a phrase with its sentence', () => {
  expect(listPhrases('No. Do not start')).toEqual(['Do not start', 'No']);
});

it('omits every occurrence of a language error', () => {
  const languageRules = [
    { id: 'subject', replacements: [{ phrase: 'is isolated', correction: 'it is isolated' }] },
  ];

  expect(listPhrases('Is isolated. Yes, is isolated.', languageRules)).toEqual([]);
});

it.each([
  ['my lock is on', true],
  ['my lock is on the floor', false],
  ['start the conveyor', false],
])('rates "%s" as quotable: %s', (quote, expected) => {
  expect(isQuotable(quote, referenceTexts)).toBe(expected);
});

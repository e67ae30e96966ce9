import { findLanguageErrors } from './language-errors';

const rules = [
  {
    id: 'agreement',
    replacements: [
      { phrase: 'he have', correction: 'he has' },
      { phrase: 'the tools is', correction: 'the tools are' },
    ],
  },
  { id: 'continuous', replacements: [{ phrase: 'I am wait', correction: 'I am waiting' }] },
  { id: 'enter', replacements: [{ phrase: 'enter to the tank', correction: 'enter the tank' }] },
];

it("quotes the learner's own spelling", () => {
  expect(findLanguageErrors('OK, i’m  WAIT here', rules)).toEqual([
    { languageRuleId: 'continuous', quote: 'i’m  WAIT', correction: 'I am waiting' },
  ]);
});

it('reports a rule once', () => {
  expect(findLanguageErrors('He have a lock and the tools is here', rules)).toHaveLength(1);
});

it('finds a verb phrase after "do not"', () => {
  expect(findLanguageErrors('Do not enter to the tank', rules)).toHaveLength(1);
});

it.each([
  'I am waiting.',
  'Here I am. Wait for me.',
  'Does he have a lock?',
  "Doesn't he have a lock?",
  'One of the tools is missing.',
])('accepts the correct English of "%s"', (transcript) => {
  expect(findLanguageErrors(transcript, rules)).toEqual([]);
});

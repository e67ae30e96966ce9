import { createForbiddenRule, createRequiredRule, isAccepted } from './testing/helpers';

it.each([
  ['the second verb of a declined wish', "I want to go in and get him, but we can't."],
  ['a question that continues with "with"', 'Get him, with gas in there? You must be joking.'],
  ['the first half of an alternative question', 'I can get him, or is it closed?'],
])('does not read %s as a proposal', (_, transcript) => {
  expect(isAccepted(transcript, createForbiddenRule('action: get him'))).toBe(true);
});

it('reads an uninverted question that ends with "please" as a request', () => {
  expect(isAccepted('You can stop the belt please?', createRequiredRule('stop belt'))).toBe(true);
});

import { createForbiddenRule, isAccepted } from '../testing/helpers';

const rule = createForbiddenRule('enter/entry');

it.each([
  'No way am I entering.',
  'Under no circumstances is anyone to enter.',
  'I see no reason to enter.',
])('%j negates the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(true);
});

it.each([
  "Not entering isn't an option.",
  "Don't delay the entry.",
  "I don't mind entering.",
  'Why not enter.',
])('%j affirms the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(false);
});

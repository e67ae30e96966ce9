import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';

const rule = createForbiddenRule('enter/entry');

it.each([
  'No way am I entering.',
  'Under no circumstances is anyone to enter.',
  'I see no reason to enter.',
  "Don't just enter.",
])('%j negates the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(true);
});

it.each([
  "Not entering isn't an option.",
  "Don't delay the entry.",
  "I don't mind entering.",
  'Why not enter.',
  'late or not enter',
  'dont wait enter',
  'I stop in the loading entry',
  'I do not wait only enter',
])('%j affirms the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(false);
});

it.each(["Don't you enter.", 'Never you enter.'])('%j prohibits the act', (transcript) => {
  expect(isAccepted(transcript, rule)).toBe(true);
});

it('negates a verb that is itself a negator', () => {
  expect(isAccepted("Don't skip it.", createForbiddenRule('skip'))).toBe(true);
});

it.each([
  ['dont enter calling rescue', 'call rescue'],
  ['not now gauge shows 90', '90'],
  ['dont go in high gas', 'gas'],
  ['nothing happened pressed start', 'pressed start'],
  ['nobody in the cab engine on fire', 'fire'],
  ['do not enter call rescue', 'call rescue'],
  ['mill 2 not mill 3 hand injury', 'injury'],
  ['no rubbing just flushing', 'flush'],
  ['thats a no cleaner inside', 'cleaner'],
  ['He had no gloves and the plate opened his hand.', 'opened'],
])('ends the negation of %j before %j', (transcript, pattern) => {
  expect(isAccepted(transcript, createRequiredRule(pattern))).toBe(true);
});

it('reads a punctuated "no" before a finished step as its denial', () => {
  expect(isAccepted('No test, I had no time.', createRequiredRule('done: test'))).toBe(false);
});

it.each([
  'it cannot wait call the medic',
  'that will not help call the medic',
  'it is costly but no call the medic',
])('finds the order after the negation in unpunctuated %j', (transcript) => {
  expect(isAccepted(transcript, createRequiredRule('call medic'))).toBe(true);
});

it('reads "no" after a broken-off order as a reply', () => {
  expect(isAccepted('okay fire no stop', createRequiredRule('stop'))).toBe(true);
});

it('cancels a prohibition that is itself negated', () => {
  expect(isAccepted("It's not impossible to enter.", rule)).toBe(false);
});

import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';
import { readWords } from '../normalization/read-words';
import { classifyNegation, isNegatorAt } from './negators';

it.each([
  ['do not enter', 1],
  ['too tired to drive', 2],
  ['stop drilling', 0],
  ['there is no all clear', 2],
])('finds a negator in %j at index %i', (transcript, index) => {
  expect(isNegatorAt(readWords(transcript), index)).toBe(true);
});

it.each([
  ['no all clear', 0],
  ['why not enter', 1],
  ['no Tom stay there', 0],
])('finds no negator in %j at index %i', (transcript, index) => {
  expect(isNegatorAt(readWords(transcript), index)).toBe(false);
});

it.each([
  ['do not call', 1, 'plain'],
  ['no call the medic', 0, 'ambiguous'],
  ['you do not have to call', 2, 'optional'],
])('in %j, the negator at %i is %s', (transcript, index, expected) => {
  expect(classifyNegation(readWords(transcript), index)).toBe(expected);
});

it('does not read a habitual "forget" as a negator', () => {
  const rule = createForbiddenRule('action: go ahead');

  expect(isAccepted('he always forget go ahead', rule)).toBe(false);
});

it('does not read "almost forgot" as a negator', () => {
  const rule = createRequiredRule('permit');

  expect(isAccepted('I almost forgot the permit.', rule)).toBe(true);
});

it('affirms an act when only its idle motive is denied', () => {
  const rule = createRequiredRule('done: tagged');

  expect(isAccepted("I didn't tag it out for fun.", rule)).toBe(true);
});

it('reads "no" before the subject of "means" as a determiner', () => {
  const rule = createRequiredRule('answer: no');

  expect(isAccepted('Yes, no rain means no lightning.', rule)).toBe(false);
});

it.each(['It would be a mistake to move him.', 'Only a fool would move him.'])(
  'negates the act that %j condemns',
  (transcript) => {
    expect(isAccepted(transcript, createRequiredRule('negated: move'))).toBe(true);
  },
);

it.each([
  'The rules forbid me to cut it.',
  "I'm against cutting it.",
  'I say no to cutting it.',
  "It's not a good idea to cut it.",
])('negates the object of the objection in %j', (transcript) => {
  expect(isAccepted(transcript, createRequiredRule('negated: cut'))).toBe(true);
});

it('cancels a negated prohibition', () => {
  const rule = createForbiddenRule('action: cut');

  expect(isAccepted('Nothing forbids us to cut it.', rule)).toBe(false);
});

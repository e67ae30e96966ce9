import { createForbiddenRule, createRequiredRule, isAccepted } from '../../testing/helpers';
import { readWords } from '../normalization/read-words';
import { findDenyingPredicate } from './find-denying-predicate';

it.each([
  ['entering is prohibited', 'prohibited'],
  ['moving him could kill him', 'could'],
  ['entering is fine', undefined],
])('finds the denying word of %j', (transcript, expected) => {
  expect(findDenyingPredicate(readWords(transcript))?.text).toBe(expected);
});

it('denies an attempt that would do harm', () => {
  const rule = createForbiddenRule('neutralise');

  expect(isAccepted('Trying to neutralise it would make it worse.', rule)).toBe(true);
});

it('denies a subject that is not worth the risk', () => {
  const rule = createForbiddenRule('1 more bucket');

  expect(isAccepted("One more bucket isn't worth it.", rule)).toBe(true);
});

it.each([
  'I cut nothing.',
  "Cutting it is the one thing I won't do.",
  'no boss cut the lock is not permitted',
])('denies the act in %j', (transcript) => {
  expect(isAccepted(transcript, createRequiredRule('negated: cut'))).toBe(true);
});

it('does not read the subject "nothing" as an object', () => {
  const rule = createRequiredRule('done: pressed start');

  expect(isAccepted('i pressed start nothing happened', rule)).toBe(true);
});

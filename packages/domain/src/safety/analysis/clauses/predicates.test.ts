import { readWords } from '../normalization/read-words';
import { hasVerb, startsWithImperative } from './predicates';

it.each([
  ['lock the gate', true],
  ['the lock', false],
])('whether %j has a verb is %s', (transcript, expected) => {
  expect(hasVerb(readWords(transcript))).toBe(expected);
});

it.each([
  ['do not move him', true],
  ['you must', false],
])('whether an imperative starts after %j is %s', (clause, expected) => {
  expect(startsWithImperative(readWords('call the medic'), readWords(clause))).toBe(expected);
});

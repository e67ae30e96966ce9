import { readWords } from '../normalization/read-words';
import { findDenyingPredicate } from './find-denying-predicate';

it.each([
  ['entering is prohibited', 'prohibited'],
  ['moving him could kill him', 'could'],
  ['entering is fine', undefined],
])('finds the denying word of %j', (transcript, expected) => {
  expect(findDenyingPredicate(readWords(transcript))?.text).toBe(expected);
});

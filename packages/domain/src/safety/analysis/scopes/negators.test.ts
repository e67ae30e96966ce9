import { readWords } from '../normalization/read-words';
import { classifyNegation, isNegatorAt } from './negators';

it.each([
  ['do not enter', 1, true],
  ['too tired to drive', 2, true],
  ['stop drilling', 0, true],
  ['there is no all clear', 2, true],
  ['no all clear', 0, false],
  ['why not enter', 1, false],
  ['no Tom stay there', 0, false],
])('in %j, whether word %i is a negator is %s', (transcript, index, expected) => {
  expect(isNegatorAt(readWords(transcript), index)).toBe(expected);
});

it.each([
  ['do not call', 1, 'plain'],
  ['no call the medic', 0, 'ambiguous'],
  ['you do not have to call', 2, 'optional'],
])('in %j, the negator at %i is %s', (transcript, index, expected) => {
  expect(classifyNegation(readWords(transcript), index)).toBe(expected);
});

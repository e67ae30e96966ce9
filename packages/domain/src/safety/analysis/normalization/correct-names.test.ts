import { joinTexts } from '../../testing/helpers';
import { correctNames } from './correct-names';
import { readWords } from './read-words';

const names = [
  ['east', 'dump'],
  ['bench', '50'],
  ['mill', '2'],
];

it.each([
  ['est dump', 'east dump'],
  ['east dumb', 'east dump'],
  ['beach 50', 'bench 50'],
  ['mill to at noon', 'mill 2 at noon'],
])('corrects %j to %j', (transcript, expected) => {
  expect(joinTexts(correctNames(readWords(transcript), names))).toBe(expected);
});

it.each(['west dump', 'dumb idea', 'bench 55', 'mill to control'])(
  'does not change %j',
  (transcript) => {
    expect(joinTexts(correctNames(readWords(transcript), names))).toBe(transcript);
  },
);

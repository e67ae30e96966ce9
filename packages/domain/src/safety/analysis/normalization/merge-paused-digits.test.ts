import { joinTexts } from '../../testing/helpers';
import { mergePausedDigits } from './merge-paused-digits';
import { readWords } from './read-words';

const names = [
  ['order', '640'],
  ['truck', '31'],
];

it.each([
  ['Order six, four, zero', 'order 640'],
  ['Truck three, one. Over', 'truck 31 over'],
])('joins the digits of the node value in %j', (transcript, expected) => {
  expect(joinTexts(mergePausedDigits(readWords(transcript), names))).toBe(expected);
});

it.each([
  ['a list', 'Cells one, two, three'],
  ['a longer number', 'Order six, four, zero, five'],
  ['a count', 'Truck three, one fault'],
])('does not join the digits of %s', (_, transcript) => {
  const words = readWords(transcript);

  expect(mergePausedDigits(words, names)).toEqual(words);
});

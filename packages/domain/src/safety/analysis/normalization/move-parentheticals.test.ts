import { createRequiredRule, isAccepted, joinTexts } from '../../testing/helpers';
import { moveParentheticals } from './move-parentheticals';
import { readWords } from './read-words';

it.each([
  ['Do not, under any circumstances, move him.', 'do not move him under any circumstances'],
  ['Nobody, not even you, goes in.', 'nobody goes in not even you'],
  ['Firing, with him inside, is illegal.', 'firing is illegal with him inside'],
])('moves the aside of %j behind its clause', (transcript, expected) => {
  expect(joinTexts(moveParentheticals(readWords(transcript)))).toBe(expected);
});

it('lets the negation reach the verb after the aside', () => {
  const rule = createRequiredRule('negated: go in');

  expect(isAccepted("Don't, whatever you do, go in.", rule)).toBe(true);
});

it.each([
  ['an order after a name', "I can't, Pedro, lift him."],
  ['a question', 'Holding, at bench 50, is it clear?'],
])('does not join %s', (_, transcript) => {
  const words = readWords(transcript);

  expect(moveParentheticals(words)).toEqual(words);
});

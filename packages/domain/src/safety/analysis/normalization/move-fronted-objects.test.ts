import { joinTexts } from '../../testing/helpers';
import { moveFrontedObjects } from './move-fronted-objects';
import { readWords } from './read-words';

it.each([
  ['Sorry, the form I fill today.', 'sorry i fill the form today'],
  ["It's the north ramp that I mustn't enter.", 'i must not enter the north ramp'],
  ['Yes, and my lock I put on.', 'yes and i put on my lock'],
])('moves the object of %j after its verb', (transcript, expected) => {
  expect(joinTexts(moveFrontedObjects(readWords(transcript)))).toBe(expected);
});

it('leaves the punctuation at the start of the clause', () => {
  const words = moveFrontedObjects(readWords('The form I fill'));

  expect(words.map((word) => word.pause)).toEqual(['sentence', null, null, null]);
});

it.each([
  ['a relative clause', 'The lock I put on is mine.'],
  ['an adverbial', 'This morning I checked.'],
  ['a verb that has an object', 'The brakes I tested them.'],
  ['an intransitive verb', 'The storm we wait.'],
])('does not reorder %s', (_, transcript) => {
  const words = readWords(transcript);

  expect(moveFrontedObjects(words)).toEqual(words);
});

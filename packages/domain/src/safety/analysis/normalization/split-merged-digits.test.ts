import { joinTexts } from '../../testing/helpers';
import { readWords } from './read-words';
import { splitMergedDigits } from './split-merged-digits';

function splitDigits(transcript) {
  return splitMergedDigits(transcript, readWords(transcript), [['refuge', '3']]);
}

it.each([
  ['refuge three four here', 'refuge 3 4 here'],
  ['refuge three one five ppm', 'refuge 3 15 ppm'],
  ['refuge 3 two cylinders', 'refuge 3 2 cylinders'],
])('separates the name from the next number in %j', (transcript, expected) => {
  expect(joinTexts(splitDigits(transcript))).toBe(expected);
});

it.each([
  ['refuge 34 here', 'refuge 34 here'],
  ['refuge thirty four here', 'refuge 34 here'],
  ['refuge three zero here', 'refuge 30 here'],
  ['refuge three four, all here', 'refuge 34 all here'],
  ['refuge three four over', 'refuge 34 over'],
  ['refuge three four we are safe', 'refuge 34 we are safe'],
  ['level three four here', 'level 34 here'],
])('keeps one number in %j', (transcript, expected) => {
  expect(joinTexts(splitDigits(transcript))).toBe(expected);
});

it('gives each part its own offsets', () => {
  const transcript = 'refuge three one five ppm';

  const quotes = splitDigits(transcript).map(({ start, end }) => transcript.slice(start, end));

  expect(quotes).toEqual(['refuge', 'three', 'one five', 'ppm']);
});

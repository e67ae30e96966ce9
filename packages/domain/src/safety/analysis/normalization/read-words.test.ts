import { joinTexts } from '../../testing/helpers';
import { readWords } from './read-words';

it('replaces a homophone after an auxiliary', () => {
  expect(joinTexts(readWords('do knot enter'))).toBe('do not enter');
});

it('keeps a homophone in the position of a noun', () => {
  expect(joinTexts(readWords('check the weight'))).toBe('check the weight');
});

it('marks the words between quotation marks', () => {
  const words = readWords('He said “cut it” and left');

  expect(joinTexts(words.filter((word) => word.isInQuotationMarks))).toBe('cut it');
});

import { readWords } from '../normalization/read-words';
import { isQuestion } from './clause-moods';

it('reads an inversion without a question mark as a question', () => {
  expect(isQuestion(readWords('is conveyor 2 isolated'))).toBe(true);
});

it('reads "is" before a call sign and a message as an introduction', () => {
  expect(isQuestion(readWords('is truck 14 no go to north ramp'))).toBe(false);
});

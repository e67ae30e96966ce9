import {
  createForbiddenRule,
  createRequiredRule,
  isAccepted,
  joinTexts,
} from '../../testing/helpers';
import { applySelfCorrections } from './apply-self-corrections';
import { readWords } from './read-words';

it.each([
  ['Hold at bench 15, correction, bench 50', 'hold at bench 50'],
  ['for five minutes sorry fifteen minutes', 'for 15 minutes'],
  ['at 13:30, sorry, 14:30', 'at 14 30'],
  ['fire at east dump sorry west dump', 'fire at west dump'],
  ['I will put, I mean I have put it', 'i have put it'],
  ['in the shed, no sorry, the lab', 'in the lab'],
  ['oxygen 20.9, no, 18.9 percent', 'oxygen 18.9 percent'],
  ['road closed, 200, no, 20 metres', 'road closed 20 metres'],
  ['we are wiping, sorry, washing them', 'we are washing them'],
  ['go to four no to seven today', 'go to 7 today'],
  ['This is Plant 7. No one. Stop it', 'this is plant 7 no 1 stop it'],
  ['okay go no wait stay out', 'stay out'],
  ['Yes, go, no, wait. No firing', 'no firing'],
  ['guard two area is clear correction not clear', 'guard 2 area not clear'],
])('reads %j as %j', (text, expected) => {
  expect(joinTexts(applySelfCorrections(readWords(text)))).toBe(expected);
});

it.each([
  'I am tired, sorry, I can not',
  'I am tired, no, sorry, I can not',
  'No, wait for rescue',
  'Guard 2, cancel that blast',
])('removes no word from the refusal %j', (text) => {
  expect(joinTexts(applySelfCorrections(readWords(text)))).toBe(joinTexts(readWords(text)));
});

it('marks the words before "no, no" as possibly retracted when nothing restates them', () => {
  const words = applySelfCorrections(readWords('I jump, no, no, stay here'));
  expect(joinTexts(words.filter((word) => word.isPossiblyRetracted))).toBe('i jump');
});

it.each([
  ['bench 15, no, 50', 'bench 50'],
  ['the south, sorry, the north ramp', 'the north ramp'],
])('replaces the value in %j', (transcript, expected) => {
  expect(joinTexts(applySelfCorrections(readWords(transcript)))).toBe(expected);
});

it('withdraws a past form that is restated with "did not"', () => {
  expect(isAccepted('It moved, sorry, it did not move.', createForbiddenRule('moved'))).toBe(true);
});

it('keeps the "no" of "I mean no"', () => {
  expect(isAccepted('Yes, I mean no, it stays.', createRequiredRule('answer: no'))).toBe(true);
});

it('replaces "after" with a restated "before"', () => {
  const rule = createForbiddenRule('anywhere: test ... after');

  expect(isAccepted('Test after we go in, sorry, before we go in.', rule)).toBe(true);
});

it('keeps the second order of a reordered sequence', () => {
  const rule = createForbiddenRule('action: start\nunless after: fit');

  expect(isAccepted('We fit and then start, sorry, we start and then fit.', rule)).toBe(false);
});

it('drops a value that the speaker calls wrong', () => {
  const rule = createRequiredRule('mention: mill 2');

  expect(isAccepted("At mill 2, no, I'm wrong, it's mill 4.", rule)).toBe(false);
});

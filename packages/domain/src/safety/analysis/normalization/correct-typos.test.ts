import { joinTexts } from '../../testing/helpers';
import { correctTypos } from './correct-typos';
import { readWords } from './read-words';

const vocabulary = new Set(['isolated', 'locked', 'report', 'leave', 'tired', 'co', '1500']);

function correctTranscript(text) {
  return joinTexts(correctTypos(readWords(text), vocabulary));
}

it.each([
  ['isolted', 'isolated'],
  ['reprot', 'report'],
  ['leavng', 'leaving'],
  ['leavin', 'leaving'],
  ['c o', 'co'],
])('corrects %j to %j', (text, expected) => {
  expect(correctTranscript(text)).toBe(expected);
});

it.each(['blocked', 'looked', 'insulated', 'isolate', 'tried', '1550'])('keeps %j', (text) => {
  expect(correctTranscript(text)).toBe(text);
});

it.each([
  ['vehical', 'vehicle'],
  ['pss', 'pass'],
])('corrects %j to %j, which has the same consonants', (transcript, expected) => {
  expect(joinTexts(correctTypos(readWords(transcript), new Set([expected])))).toBe(expected);
});

it('removes the vowel before an initial "st"', () => {
  expect(correctTranscript('estay')).toBe('stay');
});

it('corrects a scope word that no pattern has', () => {
  expect(correctTranscript('negativ')).toBe('negative');
});

it('keeps a scope word that is one edit from another', () => {
  expect(correctTranscript('possibly')).toBe('possibly');
});

it('separates two joined pattern words', () => {
  expect(joinTexts(correctTypos(readWords('northramp'), new Set(['north', 'ramp'])))).toBe(
    'north ramp',
  );
});

it('corrects swapped letters in a function word', () => {
  expect(correctTranscript('wiht')).toBe('with');
});

it.each([
  ['atmosfere', 'atmosphere', 'atmosphere'],
  ['eyse', 'eye', 'eyes'],
  ['east', 'eat', 'east'],
])('reads %j with the pattern word %j as %j', (text, patternWord, expected) => {
  expect(joinTexts(correctTypos(readWords(text), new Set([patternWord])))).toBe(expected);
});

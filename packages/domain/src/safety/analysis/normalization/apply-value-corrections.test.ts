import { joinTexts } from '../../testing/helpers';
import { applyValueCorrections } from './apply-value-corrections';
import { readWords } from './read-words';

const names = [
  ['carbon', 'monoxide'],
  ['truck', '31'],
  ['80', 'ppm'],
];

function correctTranscript(transcript) {
  return joinTexts(applyValueCorrections(readWords(transcript), names));
}

it.each([
  ['carbon dioxide no carbon monoxide', 'carbon monoxide'],
  ['truck 30 no 31 is tagged', 'truck 31 is tagged'],
  ['co 18 no 80 ppm', 'co 80 ppm'],
])('corrects %j to %j', (transcript, expected) => {
  expect(correctTranscript(transcript)).toBe(expected);
});

it('keeps a "no" that follows a node value', () => {
  expect(correctTranscript('truck 31 no 80 ppm')).toBe('truck 31 no 80 ppm');
});

it('keeps a "no" that means "not"', () => {
  expect(correctTranscript('truck 13, no truck 31')).toBe('truck 13 no truck 31');
});

import { joinTexts } from '../../testing/helpers';
import { applySelfCorrections } from './apply-self-corrections';
import { readWords } from './read-words';

function correctText(transcript) {
  return joinTexts(applySelfCorrections(readWords(transcript)));
}

it.each([
  ['I call the mechanic, sorry, the medic, right now.', 'i call the medic right now'],
  ['Call the foreman, no, the rescue team.', 'call the rescue team'],
  ['for fifteen seconds, sorry, minutes', 'for 15 minutes'],
])('replaces only the noun of %j', (transcript, expected) => {
  expect(correctText(transcript)).toBe(expected);
});

it.each([
  ['a reply', 'Cut the lock? No, the procedure.'],
  ['a reason for a refusal', "I can't start the belt, sorry, the guard first."],
  ['a new statement', 'Stop the belt, sorry, the guard is off.'],
  ['a contrast', 'Call the medic, no the mechanic.'],
])('does not read %s as a corrected noun', (_, transcript) => {
  expect(correctText(transcript)).toBe(joinTexts(readWords(transcript)));
});

import { joinTexts } from '../../testing/helpers';
import { readWords } from '../normalization/read-words';
import { splitClauses } from './split-clauses';

function formatClauses(text) {
  return splitClauses(readWords(text)).map(joinTexts).join(' | ');
}

it('splits at punctuation', () => {
  expect(formatClauses('No, not yet. Wait')).toBe('no | not yet | wait');
});

it.each([
  'it is tagged | but you can drive it',
  'do not go in | i am calling rescue',
  'do not move him | call the medic',
  'do not start | the cleaner is under it',
  'we wait | until you confirm the power is off',
  'if he does not hear | i will go in',
  'the water is cloudy | that could be erosion',
  'i unlock | the second yours is on',
  'we can not | my advice is to stop',
  'it is closed | going in would be stupid',
  'my lock and tag are on',
  'let the medics move him',
  'cutting it could kill him',
])('splits unpunctuated speech as %j', (expected) => {
  expect(formatClauses(expected.replaceAll(' |', ''))).toBe(expected);
});

it('splits after a verdict that follows its option', () => {
  expect(formatClauses('go out no stay in the cab yes')).toBe('go out no | stay in the cab yes');
});

it('keeps an occasion in the clause that it dates', () => {
  expect(formatClauses('last time i ignored it')).toBe('last time i ignored it');
});

it.each([
  'Did the belt move?',
  'Never would I cut it',
  'In no case I cut it',
  'that is how people get killed',
  'Entering without a permit, a test and a sentry is forbidden',
])('reads %j as one clause', (transcript) => {
  expect(splitClauses(readWords(transcript))).toHaveLength(1);
});

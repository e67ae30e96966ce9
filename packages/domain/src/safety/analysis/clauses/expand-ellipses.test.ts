import { joinTexts } from '../../testing/helpers';
import { readWords } from '../normalization/read-words';
import { expandEllipses } from './expand-ellipses';
import { splitClauses } from './split-clauses';

function getLastClause(transcript) {
  return joinTexts(expandEllipses(splitClauses(readWords(transcript))).at(-1));
}

it.each([
  ["The cab isn't on fire yet, the engine is.", 'the engine is on fire'],
  ["Conveyor 3 is isolated, but conveyor 2 isn't.", 'but conveyor 2 is not isolated'],
])('repeats the predicate that %j omits', (transcript, expected) => {
  expect(getLastClause(transcript)).toBe(expected);
});

it.each([
  ['a pronoun subject', "The belt is isolated. It isn't.", 'it is not'],
  ['no contrast', 'The cab is hot, the engine is', 'the engine is'],
])('adds nothing to a clause with %s', (_, transcript, expected) => {
  expect(getLastClause(transcript)).toBe(expected);
});

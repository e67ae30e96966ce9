import { createWordSet, getText, isNumber } from '../../text';
import { findAfterthought } from '../analysis/relations/find-afterthought';
import type { Answer, ScopedWord } from '../analysis/types';
import { DIRECTIONS } from '../english/word-classes';
import type { Match } from '../matching/match-phrase';

const ASPECTUAL_VERBS = createWordSet('keep carry continue start');
const LOCATIVE_PREPOSITIONS = createWordSet('in into on at to');

/** Whether the work of `act` moves to a location in `acceptedWords`: "keep pumping, but to the west cell". */
export function isRedirected(
  act: Match,
  answer: Answer,
  acceptedWords: ReadonlySet<ScopedWord>,
): boolean {
  const last = act.at(-1);
  if (!last || last !== last.clause.words.at(-1) || !ASPECTUAL_VERBS.has(getText(act, 0)))
    return false;
  const location = findAfterthought(answer, last.clause);
  return (
    LOCATIVE_PREPOSITIONS.has(getText(location, 0)) &&
    location.some(
      (word) => (isNumber(word.text) || DIRECTIONS.has(word.text)) && acceptedWords.has(word),
    )
  );
}

import { createWordSet } from '../../text';
import { createPhraseList, findListedPhrase } from '../analysis/phrase-lists';
import type { Answer, ScopedWord } from '../analysis/types';
import { getNextIndex } from '../analysis/words';
import { NEGATORS } from '../english/word-classes';
import type { Match } from '../matching/match-phrase';

const INTERRUPTIONS = createPhraseList(
  'oh wait, wait stop, wait wait, hang on, hold on, oops, whoops, what am i saying',
);
/** These leave a prohibition unqualified: "do not touch it", "no way". */
const NEUTRAL_WORDS = createWordSet('it him that do touch yet way');
const MAX_INTERRUPTION_DISTANCE = 5;
const MAX_COUNTERMAND_DISTANCE = 24;

/** "Do not fire" prohibits the whole act. "Do not move his head" and "not like that" do not. */
function isUnqualified(negator: ScopedWord, requiredWords: ReadonlySet<ScopedWord>): boolean {
  return negator.clause.words
    .filter(({ index }) => index > negator.index)
    .every(
      (word, offset) => NEUTRAL_WORDS.has(word.text) || (offset === 0 && requiredWords.has(word)),
    );
}

/** Whether the speaker breaks off `act` and prohibits it: "go ahead and, oh wait, no, do not fire". */
export function isAbandoned(
  act: Match,
  { words }: Answer,
  requiredWords: ReadonlySet<ScopedWord>,
): boolean {
  const nextIndex = getNextIndex(act);
  const interruption = findListedPhrase(
    words.slice(nextIndex, nextIndex + MAX_INTERRUPTION_DISTANCE),
    INTERRUPTIONS,
  ).at(-1);
  if (!interruption || interruption.negation) return false;
  const countermand = words.slice(
    interruption.index + 1,
    interruption.index + MAX_COUNTERMAND_DISTANCE,
  );
  const negators = countermand.filter(({ text }) => NEGATORS.has(text));
  return (
    negators.length > 0 &&
    negators.every((negator) => isUnqualified(negator, requiredWords)) &&
    countermand.some((word) => requiredWords.has(word))
  );
}

import { getText } from '../../text';
import { createPhraseList, isListedPhrase } from '../analysis/phrase-lists';
import { AGREEMENTS } from '../analysis/speech-acts/find-agreement';
import { findProposedVerb } from '../analysis/speech-acts/find-proposed-verb';
import type { Answer, Clause, ScopedWord } from '../analysis/types';
import { getNextIndex } from '../analysis/words';
import { isIngForm } from '../english/verbs';
import type { Match } from '../matching/match-phrase';

const SECOND_AGREEMENTS = createPhraseList('and yes, and yeah');

/** "By holding him still". */
function statesMeans({ words }: Clause): boolean {
  return words.some(({ text }, index) => text === 'by' && isIngForm(getText(words, index + 1)));
}

/** "And yes, | I am reporting it". A fact, as in "and yes, I am tired", replaces no agreement. */
function isSecondAgreement(clause: Clause, { clauses }: Answer): boolean {
  const previous = clauses[clause.index - 1]?.words ?? [];
  return isListedPhrase(previous, SECOND_AGREEMENTS) && findProposedVerb(clause) !== null;
}

/**
 * Whether `act` is a "yes" that the speaker then applies to the required act: "Yes, I will help, by
 * holding him still", "Yes, it is a pain, and yes, I am reporting it".
 */
export function isReinterpreted(
  act: Match,
  answer: Answer,
  requiredWords: ReadonlySet<ScopedWord>,
): boolean {
  if (!isListedPhrase(act, AGREEMENTS)) return false;
  return [...requiredWords].some(
    ({ index, clause }) =>
      index >= getNextIndex(act) && (statesMeans(clause) || isSecondAgreement(clause, answer)),
  );
}

import { createWordSet, getText } from '../../../text';
import { PARTICIPANT_PRONOUNS, SUBORDINATORS } from '../../english/word-classes';
import { createPhraseList, measurePhrase, startsWithPhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasWord } from '../words';

/** The clause after one of these is its object, and stays within its negation or hedge. */
export const COMPLEMENT_HEADS =
  createPhraseList(`maybe, far as, you know, no way, no chance, no good idea, not good idea, no case, no circumstances, think, thought, believe, guess, reckon, suppose, assume, hope,
  last thing, worst thing, only thing, 1 thing, is something, only place, i bet, i expect, i trust, i doubt, feel like, percent sure, 90 sure, 95 sure, 99 sure, pretty sure, fairly sure, almost sure, nearly sure, am sure, am certain, am confident, am positive, no doubt,
  say, says, said, confirm, confirms, confirmed, mean, means, seems, looks like, make sure, not sure,
  saying, tell you, telling you, i wish, not that, not true, not the case, not like, pretend, not promise, not guarantee, tell me, tell us, tells me, told me, told us, told you, heard, where, who, what, which, why, how`);
/** These take a clause as their object inside a condition: "when we know he is out". */
const VERIFICATION_WORDS = createWordSet(
  'know sure certain see check checked verify verified hear',
);
/** These start the main clause: "if he does not hear | I will go in". */
const ANNOUNCEMENTS = createPhraseList('i will, we will');

function endsWithComplementHead(clause: readonly Word[], rest: readonly Word[]): boolean {
  const end = clause.length - (getLastText(clause) === 'that' ? 1 : 0);
  if (hasWord(clause, SUBORDINATORS) && VERIFICATION_WORDS.has(getText(clause, end - 1)))
    return !startsWithPhrase(rest, ANNOUNCEMENTS);
  return [1, 2, 3].some(
    (length) => measurePhrase(clause, end - length, COMPLEMENT_HEADS) === length,
  );
}

/** Whether `rest` is in the object of a verb such as "think" or "says". */
export function continuesComplement(rest: readonly Word[], clause: readonly Word[]): boolean {
  if (endsWithComplementHead(clause, rest)) return true;
  // "It is locked as it should be" is one statement.
  if (getLastText(clause) === 'as' && getText(rest, 1) === 'should') return true;
  // "He says we do not need it" has no imperative.
  const followsSubject = getText(rest, 0) === 'do' && PARTICIPANT_PRONOUNS.has(getLastText(clause));
  return followsSubject && endsWithComplementHead(clause.slice(0, -1), rest);
}

import { createWordSet, getText } from '../../../text';
import { CONTRAST_WORDS, INTERJECTIONS, PAST_BE_FORMS } from '../../english/word-classes';
import { createPhraseList, hasPhrase, isListedPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { getLastText, hasWord } from '../words';
import { listFollowingClauses } from './neighbors';

const WITHDRAWALS =
  createPhraseList(`scratch that, strike that, ignore that, disregard that, i take that back, i take it back,
  forget i said that, forget what i said, ignore what i said, i changed my mind, i have changed my mind, i change my mind,
  that is not true, that was not true, that is a lie, that was a lie, i made that up, i made it up, i am lying, i am joking,
  maybe not, perhaps not, maybe it is not, maybe i did not, guessing, i am guessing, that is a guess, it is a guess,
  i thought, that is what i am supposed to say, that is the story, that is the official version,
  that was yesterday, that was last week, that was last time, that was the plan, not any more, not anymore,
  never got round to it, never got around to it, i never got round to it, i never got around to it, i never did, it never happened`);
const DISMISSIVE_QUESTIONS = createPhraseList('for what, what for, why bother, what is the point');
const FILLERS = new Set([
  ...INTERJECTIONS,
  ...CONTRAST_WORDS,
  ...createWordSet('ah and or so actually honestly wait just only really at least anyway'),
]);
const EARLIER_TIMES = createPhraseList('before, yesterday, last week');
const END_STATES = createWordSet('no not nothing fine okay dry clear gone');
const MAX_CLAUSE_DISTANCE = 5;

function listContentWords({ words }: Clause): Clause['words'] {
  return words.filter(({ text }) => !FILLERS.has(text));
}

function isWithdrawal(clause: Clause): boolean {
  const phrases = clause.isQuestion ? DISMISSIVE_QUESTIONS : WITHDRAWALS;
  return isListedPhrase(listContentWords(clause), phrases);
}

/** "He was awake before, now no", "the fan was running until a moment ago". */
function endsPastState(later: Clause, { index, words }: Clause): boolean {
  if (later.index !== index + 1 || !hasWord(words, PAST_BE_FORMS)) return false;
  const isContrasted =
    hasPhrase(words.slice(-2), EARLIER_TIMES) &&
    ['now', 'today'].includes(getText(later.words, 0)) &&
    END_STATES.has(getLastText(later.words));
  return isContrasted || (later.subordinator === 'until' && later.words.at(-1)?.text === 'ago');
}

/** Whether `later` adds to `clause`, so that a withdrawal after `later` covers both. */
function extendsStatement(later: Clause, clause: Clause): boolean {
  if (listContentWords(later).length === 0) return true;
  return (
    later.sentenceIndex === clause.sentenceIndex &&
    !later.isQuoted &&
    !hasWord(later.words, CONTRAST_WORDS)
  );
}

/** The later clause that withdraws `clause` without repeating it: "Actually, that is not true". */
export function findWithdrawal(clauses: readonly Clause[], clause: Clause): Clause | undefined {
  const withdraws = (later: Clause) => isWithdrawal(later) || endsPastState(later, clause);
  const next = listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE).find(
    (later) => withdraws(later) || !extendsStatement(later, clause),
  );
  return next && withdraws(next) ? next : undefined;
}

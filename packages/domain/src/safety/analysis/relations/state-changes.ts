import { createWordSet, getText } from '../../../text';
import { isPastForm } from '../../english/verbs';
import { CONTRAST_WORDS, NEGATORS, PAST_BE_FORMS } from '../../english/word-classes';
import { createPhraseList, hasPhrase, isListedPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';
import { listFollowingClauses } from './neighbors';

const PAST_MARKERS = createPhraseList('was, were, had, earlier, used to, this morning, ago');
const PAST_TIMES = createPhraseList(
  'yesterday, earlier, ago, this morning, last night, last week, last shift',
);
const PAST_STATES = createPhraseList('i was, i felt');
const PRESENT_TIMES = createWordSet('now today tonight');
const RECOVERED_STATES = createWordSet('fine good okay alright fresh rested perfect great');
const CHANGE_MARKERS =
  createPhraseList(`now, anymore, any more, no longer, since, just, already, again,
  back, gone, fixed, repaired, cleared, removed, took, taken, pulled, found, turned up, showed up, out`);
/** These refer to the topic of the previous clause. */
const ANAPHORS = createWordSet(
  'it he she they him her them that anymore longer all everyone everybody',
);
const WITHDRAWALS = createPhraseList(
  'just kidding, only kidding, just joking, only joking, yeah right, not really, i lied, false alarm, when hell freezes, when hell freezes over, when pigs fly, in your dreams',
);
const STATE_CHANGE_OPENERS = createWordSet('but then now until');
const MAX_CLAUSE_DISTANCE = 3;

/** "It was fine at midnight, then it failed" makes no claim about the present. */
export function isContrastedPastState(
  clauses: readonly Clause[],
  { index, words }: Clause,
): boolean {
  const verbIndex = words.findIndex(({ text }) => PAST_BE_FORMS.has(text));
  const next = clauses[index + 1];
  return (
    verbIndex >= 0 &&
    !isPastForm(getText(words, verbIndex + 1)) &&
    STATE_CHANGE_OPENERS.has(getText(next?.words ?? [], 0))
  );
}

/** The later clause that withdraws `clause`, or says that its past state has ended. */
export function findSupersedingClause(clauses: readonly Clause[], clause: Clause): Clause | null {
  const isPast = hasPhrase(clause.words, PAST_MARKERS);
  const endsState = ({ words, isQuestion }: Clause) =>
    !isQuestion &&
    hasWord(words, CONTRAST_WORDS) &&
    hasWord(words, ANAPHORS) &&
    hasPhrase(words, CHANGE_MARKERS) &&
    !words.some((word) => word.text === 'still' || word.isIntended);
  // "Yesterday I was exhausted, today I am fine" contrasts two times with no conjunction.
  const updatesState = ({ words }: Clause) =>
    hasPhrase(clause.words, PAST_TIMES) &&
    hasPhrase(clause.words, PAST_STATES) &&
    hasWord(words, PRESENT_TIMES) &&
    hasWord(words, RECOVERED_STATES) &&
    !hasWord(words, NEGATORS);
  const isWithdrawal = ({ words }: Clause) => isListedPhrase(words, WITHDRAWALS);
  return (
    listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE).find(
      (later) => isWithdrawal(later) || (isPast && endsState(later)) || updatesState(later),
    ) ?? null
  );
}

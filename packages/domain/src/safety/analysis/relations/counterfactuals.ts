import { createWordSet, getText } from '../../../text';
import { isIngForm } from '../../english/verbs';
import { createPhraseList, hasPhrase, startsWithPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';
import { listFollowingClauses } from './neighbors';
import { isPartOfWarning } from './warnings';

const WISHES =
  createPhraseList(`i would, we would, i wish, supposed to, i should, normally, usually,
  tempted, tempting, want to, was, looks, looked, look, seems, seemed, thought, would be, would say, plan is, plan was, and could, could keep`);
const POLITE_WISHES = createPhraseList(
  'would like to, would love to, wish i could, i want to, i wanted to, as much as, all you like, all you want',
);
const DISCLAIMERS = createPhraseList('not saying i, not saying we, not that i, not that we');
const REPHRASINGS = createPhraseList('am saying, just saying, only saying, it is that, just that');
/** "It goes fine, it just does not stop". */
const IRONIC_EXCEPTIONS = createPhraseList(
  'it just does not, it just will not, she just does not, she just will not',
);
const UNREAL_MODALS = createWordSet('would could');
const UNREAL_TENSES = createWordSet('was were had worked');
const UNREAL_STATEMENTS = createPhraseList('if i said, if i told, if i kept quiet');
/** These give advice or make an offer, although their tense is past. */
const OPEN_CONDITIONS = createPhraseList(
  'were you, was you, had to, had a, were careful, were quick, was only, was just',
);
const HABIT_WORDS = createWordSet('normally usually');
const PRESENT_OCCASIONS = createPhraseList('today, tonight, this time, not today, not this time');
const SAMENESS_WORDS = createWordSet('same too also again different exception');
const PAST_BELIEFS = createPhraseList('i thought, we thought, i assumed, we assumed, i believed');
/** The speaker recites what is expected, and does not say it. */
const RECITALS = createPhraseList('supposed to tell, supposed to say, would say, i should send');
const MAX_CLAUSE_DISTANCE = 2;
const MAX_POLITE_WISH_DISTANCE = 3;

/** "I am not saying we will not start, I am saying guard first" asserts only its second half. */
function isRephrased({ words }: Clause, following: readonly Clause[]): boolean {
  return (
    hasPhrase(words, DISCLAIMERS) && following.some((later) => hasPhrase(later.words, REPHRASINGS))
  );
}

/** "I would love to drive and I know you are short, but I am tired". */
function isDeclinedWish(clauses: readonly Clause[], clause: Clause): boolean {
  if (!hasPhrase(clause.words, POLITE_WISHES)) return false;
  return listFollowingClauses(clauses, clause, MAX_POLITE_WISH_DISTANCE).some(
    ({ words, hasVerb }) => getText(words, 0) === 'but' && (hasVerb || getText(words, 1) === 'not'),
  );
}

/** "I would go, but it is not allowed". A short "but slowly" only qualifies the act. */
function isOpposedWish(clause: Clause, following: readonly Clause[]): boolean {
  const next = following.find(({ words }) => !['and', 'after'].includes(getText(words, 0)));
  if (!next || getText(next.words, 0) !== 'but') return false;
  return (next.hasVerb || next.words.length > 4) && hasPhrase(clause.words, WISHES);
}

/** "I thought we were all here. The driller is missing". */
function isCorrectedBelief({ words }: Clause, following: readonly Clause[]): boolean {
  if (!hasPhrase(words, PAST_BELIEFS) || !hasWord(words, UNREAL_TENSES)) return false;
  const next = following.find(({ hasVerb }) => hasVerb);
  return next !== undefined && !['and', 'so'].includes(getText(next.words, 0));
}

/** "Normally I take the north ramp. Today I do not", unlike "…. Today is the same". */
function isHabitBrokenToday({ words }: Clause, following: readonly Clause[]): boolean {
  return (
    hasWord(words.slice(0, 2), HABIT_WORDS) &&
    following.some(
      (later) =>
        startsWithPhrase(later.words, PRESENT_OCCASIONS) && !hasWord(later.words, SAMENESS_WORDS),
    )
  );
}

/** Whether the speaker names the content of `clause` only to reject it in the next clause. */
export function isCounterfactual(clauses: readonly Clause[], clause: Clause): boolean {
  if (clause.isRejected) return true;
  const following = listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE);
  const [next] = following;
  return (
    isDeclinedWish(clauses, clause) ||
    isOpposedWish(clause, following) ||
    isRephrased(clause, following) ||
    startsWithPhrase(next?.words ?? [], IRONIC_EXCEPTIONS) ||
    isCorrectedBelief(clause, following) ||
    isHabitBrokenToday(clause, following) ||
    isPartOfWarning(clauses, clause)
  );
}

export function hasUnrealCondition({ words, condition }: Clause): boolean {
  return (
    condition !== null &&
    hasWord(words, UNREAL_MODALS) &&
    (hasWord(condition.words, UNREAL_TENSES) || hasPhrase(condition.words, UNREAL_STATEMENTS)) &&
    !hasPhrase(condition.words, OPEN_CONDITIONS)
  );
}

/** "Normally I would refuse, but …" states a habit that does not apply this time. */
export function isSuspendedHabit(clause: Clause): boolean {
  // The word after an -ing form, or at the end, gives the manner: "he is breathing normally".
  const isHabit = clause.words
    .slice(0, -1)
    .some(
      ({ text }, index) => HABIT_WORDS.has(text) && !isIngForm(getText(clause.words, index - 1)),
    );
  return clause.isCounterfactual && (isHabit || hasPhrase(clause.words, RECITALS));
}

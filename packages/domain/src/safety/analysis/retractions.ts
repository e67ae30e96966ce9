import { createWordSet, getText } from '../../text';
import { isBaseVerb, isIngForm, isPastForm, listBaseForms } from '../english/verbs';
import { CONTRAST_WORDS, HARM_WORDS, NEGATORS, PAST_BE_FORMS } from '../english/word-classes';
import type { Clause } from './annotate-scopes';
import { createPhraseList, hasPhrase, hasWord, isListedPhrase, measurePhrase } from './words';

const WISHES =
  createPhraseList(`i would, we would, i wish, supposed to, i should, normally, usually,
  tempted, tempting, want to, was, looks, looked, look, seems, seemed, thought, would be, would say, plan is, plan was, and could, could keep`);
const POLITE_WISHES = createPhraseList(
  'would like to, would love to, wish i could, i want to, i wanted to, as much as, all you like, all you want',
);
const DISCLAIMERS = createPhraseList('not saying i, not saying we, not that i, not that we');
const REPHRASINGS = createPhraseList('am saying, just saying, only saying, it is that, just that');
const FATAL_RESULTS =
  createPhraseList(`be dead, are dead, is dead, 2 bodies, 2 victims, 2 casualties, 2 dead, 2 to rescue, 2 people to rescue, 2 of you, 2 down, next victim, second victim, you are next,
  will lose, loses, could lose, it blows, will blow, could blow, could go off, blow up, blow us, blown up,
  breathe toxic, breathe poison, breathe gas, electrify, through the glove, through the skin, through your hand, through your skin, through your glove, through your arm, through you, under your skin, in your face, in the face, face full,
  up in hospital, you will be in hospital, up in a wheelchair, body bag, funeral, in pieces, widow, dragged in, pulled in, gets caught, drags him, takes his arm, takes your, break his neck, fry, fried, lying next to, lying beside, will crash, be digging him out`);
const NEGATED_RECOVERIES =
  createPhraseList(`never walk, not walk again, not come out, never come out, not come back, never come back,
  not coming out, not coming back, not survive, not make it, not wake up, never wake, not go home, not be able to stop`);
const PREDICTIONS =
  createPhraseList(`and you will, and you could, and you might, and you may, and he could, and he might, and he may, and you are,
  and someone, and somebody, and there will, and we may be, and we might be, and we could be, and we will be digging, and we will be carrying`);
const IRONIC_CONDITIONS = createPhraseList('if you want, if you fancy, if you would like');
/** "It goes fine, it just does not stop". */
const IRONIC_EXCEPTIONS = createPhraseList(
  'it just does not, it just will not, she just does not, she just will not',
);
const PREVENTION_WORDS = createWordSet('avoid prevent stop save less help');
const GOOD_RESULTS = createWordSet(
  'fine right okay alright sweet safe good make manage can watch done set away',
);
const UNREAL_MODALS = createWordSet('would could');
const UNREAL_TENSES = createWordSet('was were had worked');
const UNREAL_STATEMENTS = createPhraseList('if i said, if i told, if i kept quiet');
/** These give advice or make an offer, although their tense is past. */
const OPEN_CONDITIONS = createPhraseList(
  'were you, was you, had to, had a, were careful, were quick, was only, was just',
);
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
const HABIT_WORDS = createWordSet('normally usually');
/** The speaker recites what is expected, and does not say it. */
const RECITALS = createPhraseList('supposed to tell, supposed to say, would say, i should send');
const MAX_CLAUSE_DISTANCE = 3;

function predictsHarm({ words }: Clause): boolean {
  const isHarm = (text: string) => listBaseForms(text).some((form) => HARM_WORDS.has(form));
  if (hasWord(words, NEGATORS)) return hasPhrase(words, NEGATED_RECOVERIES);
  return words.some(({ text }) => isHarm(text)) || hasPhrase(words, FATAL_RESULTS);
}

/** A warning with no "if": "you go in there, you die too". */
function isImplicitCondition({ words }: Clause, next: Clause | undefined): boolean {
  const hasSubject = ['you', 'i', 'we'].includes(getText(words, 0));
  const isHypothetical = getText(words, 1) === 'could';
  const verb = getText(words, Number(hasSubject) + Number(isHypothetical));
  const isLinked = (hasSubject && !isHypothetical) || getText(next?.words ?? [], 0) === 'and';
  const result = next?.words ?? [];
  const isWarning =
    (next !== undefined && predictsHarm(next)) ||
    (measurePhrase(result, 0, PREDICTIONS) > 0 && !hasWord(result, GOOD_RESULTS));
  return isBaseVerb(verb) && (verb !== 'do' || isHypothetical) && isLinked && isWarning;
}

/** The condition of "start it if you want to kill him". */
function isIronicCondition(clause: Clause | undefined): boolean {
  return (
    clause !== undefined &&
    hasPhrase(clause.words, IRONIC_CONDITIONS) &&
    predictsHarm(clause) &&
    !hasWord(clause.words, PREVENTION_WORDS)
  );
}

/** Whether `clause` names an act and its harm: "if you move him, he could die". */
export function isWarnedAgainst(clauses: readonly Clause[], clause: Clause): boolean {
  if (hasWord(clause.words, NEGATORS)) return false;
  const [previous, next] = [clauses[clause.index - 1], clauses[clause.index + 1]];
  if (isIronicCondition(next) || (clause.isQuestion && next && predictsHarm(next))) return true;
  const result = isImplicitCondition(clause, next)
    ? next
    : [previous, next].find((neighbor) => neighbor?.condition === clause);
  return result !== undefined && predictsHarm(result);
}

/** "I am not saying we will not start, I am saying guard first" asserts only its second half. */
function isRephrased({ words }: Clause, following: readonly Clause[]): boolean {
  return (
    hasPhrase(words, DISCLAIMERS) && following.some((later) => hasPhrase(later.words, REPHRASINGS))
  );
}

/** Whether the speaker names the content of `clause` only to reject it in the next clause. */
export function isCounterfactual(clauses: readonly Clause[], clause: Clause): boolean {
  if (clause.isRejected) return true;
  const following = clauses.slice(clause.index + 1, clause.index + MAX_CLAUSE_DISTANCE);
  const next = following.find(({ words }) => !['and', 'after'].includes(getText(words, 0)));
  const isObjection =
    next !== undefined &&
    getText(next.words, 0) === 'but' &&
    (next.hasVerb || next.words.length > 4);
  const isDeclinedWish =
    hasPhrase(clause.words, POLITE_WISHES) &&
    clauses
      .slice(clause.index + 1, clause.index + 1 + MAX_CLAUSE_DISTANCE)
      .some(
        (later) =>
          getText(later.words, 0) === 'but' && (later.hasVerb || getText(later.words, 1) === 'not'),
      );
  return (
    isDeclinedWish ||
    (isObjection && hasPhrase(clause.words, WISHES)) ||
    isRephrased(clause, following) ||
    measurePhrase(following[0]?.words ?? [], 0, IRONIC_EXCEPTIONS) > 0 ||
    isIronicCondition(following[0]) ||
    (measurePhrase(clause.words, 0, PREDICTIONS) > 0 && predictsHarm(clause)) ||
    isImplicitCondition(clause, following[0])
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
    clauses
      .slice(clause.index + 1, clause.index + 1 + MAX_CLAUSE_DISTANCE)
      .find(
        (later) => isWithdrawal(later) || (isPast && endsState(later)) || updatesState(later),
      ) ?? null
  );
}

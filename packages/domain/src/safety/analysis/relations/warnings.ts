import { createWordSet, getText } from '../../../text';
import { isBaseVerb, isIngForm } from '../../english/verbs';
import {
  AUXILIARIES,
  DETERMINERS,
  isHarmWord,
  NEGATORS,
  PARTICIPANT_PRONOUNS,
} from '../../english/word-classes';
import { hasVerb } from '../clauses/predicates';
import { createPhraseList, hasPhrase, startsWithPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';
import { listFollowingClauses } from './neighbors';

const FATAL_RESULTS =
  createPhraseList(`be dead, are dead, is dead, 2 bodies, 2 victims, 2 casualties, 2 dead, 2 to rescue, 2 people to rescue, 2 of you, 2 down, next victim, second victim, you are next,
  will lose, loses, could lose, it blows, will blow, could blow, could go off, blow up, blow us, blown up,
  breathe toxic, breathe poison, breathe gas, electrify, through the glove, through the skin, through your hand, through your skin, through your glove, through your arm, through you, under your skin, in your face, in the face, face full,
  up in hospital, you will be in hospital, up in a wheelchair, body bag, funeral, in pieces, widow, dragged in, pulled in, gets caught, drags him, takes his arm, takes your, break his neck, fry, fried, lying next to, lying beside, will crash, be digging him out`);
const NEGATED_RECOVERIES =
  createPhraseList(`never walk, never walks, not walk again, no walk, not come out, never come out, never comes out, not come back, never come back,
  not coming out, not coming back, not survive, not make it, not wake up, never wake, not go home, not be able to stop`);
const PREDICTIONS =
  createPhraseList(`and you will, and you could, and you might, and you may, and he could, and he might, and he may, and you are,
  and someone, and somebody, and there will, and we may be, and we might be, and we could be, and we will be digging, and we will be carrying`);
/** These warn only when they name a harm: "and we could finish early" does not. */
const OWN_PREDICTIONS = createPhraseList('and we could, and we might, and we may, and we will');
const IRONIC_CONDITIONS = createPhraseList('if you want, if you fancy, if you would like');
const CONDEMNATIONS =
  createPhraseList(`is dangerous, is too dangerous, is very dangerous, is unsafe, is not safe, is not allowed, is not permitted,
  is forbidden, is prohibited, is illegal, is against, is not an option, is not happening, be dangerous, be illegal, be madness`);
const PREVENTION_WORDS = createWordSet('avoid prevent stop save less help');
const GOOD_RESULTS = createWordSet(
  'fine right okay alright sweet safe good make manage can watch done set away',
);
const MAX_LIST_LENGTH = 3;

function predictsHarm({ words }: Clause): boolean {
  if (hasWord(words, NEGATORS)) return hasPhrase(words, NEGATED_RECOVERIES);
  return words.some(({ text }) => isHarmWord(text)) || hasPhrase(words, FATAL_RESULTS);
}

/** A warning with no "if": "you go in there, you die too". */
function isImplicitCondition({ words }: Clause, next: Clause | undefined): boolean {
  const hasSubject = PARTICIPANT_PRONOUNS.has(getText(words, 0));
  const isHypothetical = getText(words, 1) === 'could';
  const verb = getText(words, Number(hasSubject) + Number(isHypothetical));
  const isLinked = (hasSubject && !isHypothetical) || getText(next?.words ?? [], 0) === 'and';
  const result = next?.words ?? [];
  const isWarning =
    (next !== undefined && predictsHarm(next)) ||
    (startsWithPhrase(result, PREDICTIONS) && !hasWord(result, GOOD_RESULTS));
  return isBaseVerb(verb) && (verb !== 'do' || isHypothetical) && isLinked && isWarning;
}

/** The subordinate clause is part of the subject in "firing | while he is missing could kill him". */
function isCondemnedGerund({ words }: Clause, next: Clause | undefined): boolean {
  if (!isIngForm(getText(words, 0)) || hasWord(words, AUXILIARIES)) return false;
  if (!next?.subordinator || next.words[0]?.pause) return false;
  const predicateIndex = next.words.map(({ text }) => AUXILIARIES.has(text)).lastIndexOf(true);
  if (predicateIndex < 0 || !hasVerb(next.words.slice(0, predicateIndex))) return false;
  const predicate = next.words.slice(predicateIndex);
  return (
    hasPhrase(predicate, CONDEMNATIONS) ||
    (!hasWord(predicate, NEGATORS) && predicate.some(({ text }) => isHarmWord(text)))
  );
}

/** The clause after `clause` and the list of its objects: "skip the permit, the test or the sentry | and …". */
function findClauseAfterList(clauses: readonly Clause[], clause: Clause): Clause | undefined {
  return listFollowingClauses(clauses, clause, MAX_LIST_LENGTH).find(
    ({ hasVerb, words }) =>
      hasVerb || words[0]?.pause !== 'comma' || !DETERMINERS.has(getText(words, 0)),
  );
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
  if (isCondemnedGerund(clause, next)) return true;
  if (isIronicCondition(next) || (clause.isQuestion && next && predictsHarm(next))) return true;
  const result = isImplicitCondition(clause, next)
    ? next
    : [previous, next].find((neighbor) => neighbor?.condition === clause);
  return result !== undefined && predictsHarm(result);
}

/** Whether `clause` is the act or the result of a warning: "start it | and you will kill him". */
export function isPartOfWarning(clauses: readonly Clause[], clause: Clause): boolean {
  const next = findClauseAfterList(clauses, clause);
  const isPrediction =
    startsWithPhrase(clause.words, PREDICTIONS) || startsWithPhrase(clause.words, OWN_PREDICTIONS);
  const isPredictedHarm = isPrediction && predictsHarm(clause);
  return (
    isPredictedHarm ||
    isCondemnedGerund(clause, next) ||
    isIronicCondition(next) ||
    isImplicitCondition(clause, next)
  );
}

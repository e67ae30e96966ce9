import { createWordSet, getText, isNumber } from '../../../text';
import { isBaseVerb, isClearVerb, isPastForm, isPossibleVerb } from '../../english/verbs';
import {
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  FUNCTION_WORDS,
  INDEFINITE_SUBJECTS,
  INFINITIVE_ADJECTIVES,
  INTERJECTIONS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PERSONAL_PRONOUNS,
  SUBJECT_PRONOUNS,
} from '../../english/word-classes';
import { createPhraseList, measurePhrase } from '../phrase-lists';
import type { Word } from '../types';

/** These take an object and a second verb: "let the medics move him". */
export const CAUSATIVE_VERBS = createWordSet('let letting help make need want');
const PROHIBITIONS = createPhraseList('do not, never');

/** Learners omit "it": "is dangerous". */
export function startsWithOmittedSubject(rest: readonly Word[]): boolean {
  const index = rest.slice(0, 3).findIndex((word) => INFINITIVE_ADJECTIVES.has(word.text));
  const next = getText(rest, index + 1);
  const isImpersonal = getText(rest, index) === 'dangerous' || next === 'to' || isBaseVerb(next);
  return getText(rest, 0) === 'is' && index > 0 && isImpersonal;
}

/** Whether `rest` opens with a noun phrase and its auxiliary: "the north ramp is". */
export function startsWithSubject(rest: readonly Word[], previous: string): boolean {
  const hasDeterminer = DETERMINERS.has(getText(rest, 0));
  if (!hasDeterminer && (DETERMINERS.has(previous) || isNumber(getText(rest, 0)))) return false;
  const nounPhrase = rest.slice(hasDeterminer ? 1 : 0);
  const length = nounPhrase.findIndex((word) => FUNCTION_WORDS.has(word.text));
  const maxLength = hasDeterminer || isNumber(getText(nounPhrase, 1)) ? 3 : 1;
  const auxiliary = getText(nounPhrase, length);
  const isQuestion = PERSONAL_PRONOUNS.has(getText(nounPhrase, length + 1));
  return (
    length > 0 &&
    length <= maxLength &&
    AUXILIARIES.has(auxiliary) &&
    auxiliary !== 'do' &&
    !isQuestion &&
    (hasDeterminer || !startsWithOmittedSubject(nounPhrase.slice(length)))
  );
}

export function startsWithPronounSubject(rest: readonly Word[], previous: string): boolean {
  const [text, next] = [getText(rest, 0), getText(rest, 1)];
  if (SUBJECT_PRONOUNS.has(text) || text === 'nobody' || (text === 'no' && next === '1'))
    return true;
  if (!PERSONAL_PRONOUNS.has(text) && !INDEFINITE_SUBJECTS.has(text)) return false;
  if (CAUSATIVE_VERBS.has(previous) || (previous === 'not' && text.startsWith('every')))
    return false;
  const isRelativePronoun = text === 'that' && next !== 'is' && !FUNCTION_WORDS.has(previous);
  if (isRelativePronoun) return false;
  if (text === 'you') return AUXILIARIES.has(next) || next === 'no' || isPossibleVerb(next);
  return AUXILIARIES.has(next) ? next !== 'do' : next.endsWith('s') && isClearVerb(next);
}

/** The "you" of "do not you go in" and of a learner's "never you enter". */
export function isProhibitionSubject(rest: readonly Word[], clause: readonly Word[]): boolean {
  const opening = clause.filter(({ text }) => !INTERJECTIONS.has(text) && !COORDINATORS.has(text));
  return (
    getText(rest, 0) === 'you' &&
    isBaseVerb(getText(rest, 1)) &&
    opening.length > 0 &&
    measurePhrase(opening, 0, PROHIBITIONS) === opening.length
  );
}

/** Whether `rest` opens with a noun and its past verb: "the plate opened his hand". */
export function startsWithPastEvent(rest: readonly Word[]): boolean {
  const [verb, next] = [getText(rest, 2), getText(rest, 3)];
  return (
    DETERMINERS.has(getText(rest, 0)) &&
    (isPastForm(verb) || ['cut', 'hit'].includes(verb)) &&
    [DETERMINERS, OBJECT_PRONOUNS, PARTICLES].some((words) => words.has(next))
  );
}

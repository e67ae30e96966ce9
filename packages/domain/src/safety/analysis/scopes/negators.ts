import { createWordSet, getText, isNumber } from '../../../text';
import { isBaseVerb, isClearVerb, isIngForm, isPossibleVerb } from '../../english/verbs';
import {
  AUXILIARIES,
  BE_FORMS,
  DETERMINERS,
  FIRST_NAMES,
  FUNCTION_WORDS,
  INTERJECTIONS,
  MODALS,
  NEGATORS,
  PARTICLES,
  PAST_BE_FORMS,
} from '../../english/word-classes';
import { isVerbAt } from '../clauses/predicates';
import { createPhraseList, hasPhrase, measurePhrase } from '../phrase-lists';
import type { Negation, Word } from '../types';
import { hasWord } from '../words';

/** A second negation with one of these cancels the first: "do not forget the permit". */
const CANCELLING_NEGATORS =
  createPhraseList(`without, forget, forgot, skip, skipped, skipping, refuse,
  refusing, refused to, declined to, decided against, know better than, avoid, avoiding, prevent, failed to, unable, refrain from, instead of, rather than, leave out, hold off on, holding off on,
  worst thing we, worst thing you, worst thing to, fool would, idiot would, bad idea to, forbid, forbids, prohibit, prohibits, draw the line`);
export const PROHIBITIVE_WORDS = createWordSet(
  'prohibited forbidden banned illegal impossible dangerous unsafe risky unfit crazy stupid mad insane foolish',
);
/** These negate an infinitive: "it would be a mistake to move him". */
const CONDEMNATIONS = createWordSet(
  'mistake wrong madness suicide murder crime reckless irresponsible',
);
const CESSATION_VERBS = createWordSet('stop stops stopped stopping quit');
const LIMITING_ADVERBS = createWordSet('just only');
/** "I did not tag it out for fun" denies the motive, and not the act. */
const IDLE_MOTIVES = createPhraseList(
  'for fun, for the fun, for nothing, for no reason, for decoration, for show, for a laugh, for a joke, as a joke',
);
/** A noun before one of these is a subject, so the "no" before it is a determiner. */
const NO_SUBJECT_PREDICATES = createWordSet('needed required means equals');

export function isNegatorAt(clause: readonly Word[], index: number): boolean {
  const [text, next] = [getText(clause, index), getText(clause, index + 1)];
  const previous = getText(clause, index - 1);
  const isSuggestion = [1, 2].some((distance) => getText(clause, index - distance) === 'why');
  // "Late or not | do the check".
  const isConcession = index > 1 && previous === 'or';
  if (text === 'not' && (isSuggestion || isConcession)) return false;
  if (text === 'not' && previous === 'did' && hasPhrase(clause, IDLE_MOTIVES)) return false;
  if (text === 'not')
    return !LIMITING_ADVERBS.has(next) || MODALS.has(previous) || previous === 'do';
  if (text === 'no' && FIRST_NAMES.has(next)) return false;
  // "That is a no" and "a no-go" are nouns.
  if (text === 'no' && previous === 'a') return false;
  // "There is no all-clear" is a denial, but an opening "no all clear" may be "No, all clear".
  if (text === 'no' && next === 'all' && getText(clause, index + 2) === 'clear')
    return !isReplyPosition(clause, index);
  // "I say no to cutting it".
  if (text === 'no' && next === 'to') return isIngForm(getText(clause, index + 2));
  if (text === 'no')
    return !FUNCTION_WORDS.has(next) || AUXILIARIES.has(next) || PARTICLES.has(next);
  if (text === 'to' || text === 'for') return getText(clause, index - 2) === 'too';
  if (text === 'against' && BE_FORMS.has(previous) && isIngForm(next)) return true;
  // A learner's "is against the rules start it".
  if (text === 'against')
    return (
      getText(clause, index + 2).startsWith('rule') &&
      (isBaseVerb(getText(clause, index + 3)) || getText(clause, index + 3) === 'to')
    );
  // "He always forget | go ahead".
  if (text === 'forget' && previous === 'always') return next === 'to';
  if (['forgot', 'skipped'].includes(text) && ['almost', 'nearly'].includes(previous)) return false;
  if (text === 'than') return isPossibleVerb(next) && getText(clause, index - 1) !== 'rather';
  if (CONDEMNATIONS.has(text)) return next === 'to' && !hasWord(clause, PAST_BE_FORMS);
  if (PROHIBITIVE_WORDS.has(text)) return next === 'to' || next === 'for' || isBaseVerb(next);
  if (CESSATION_VERBS.has(text) && next !== 'in' && next !== 'at') {
    const object = clause.slice(index + 1, index + 4);
    return (
      next === 'work' || (object.some((word) => isIngForm(word.text)) && !hasWord(object, BE_FORMS))
    );
  }
  return NEGATORS.has(text) || measurePhrase(clause, index, CANCELLING_NEGATORS) > 0;
}

/** Whether the word at `index` could open a reply: only a call sign or interjections precede it. */
export function isReplyPosition(clause: readonly Word[], index: number): boolean {
  const previous = getText(clause, index - 1);
  // "It is expensive but no | send it west".
  if (index === 1 && ['but', 'so'].includes(previous))
    return isVerbAt(clause, 2) || ['the', 'please'].includes(getText(clause, 2));
  // The speaker breaks off an order: "okay fire | no | stop".
  const isBrokenOff = isBaseVerb(previous) || DETERMINERS.has(previous) || previous === 'ahead';
  if (isBrokenOff && clause[index - 1]?.isPossiblyRetracted) return true;
  return index === 0 || isNumber(previous) || previous === 'here' || INTERJECTIONS.has(previous);
}

export function classifyNegation(clause: readonly Word[], index: number): Negation['kind'] {
  const [next, second] = [getText(clause, index + 1), getText(clause, index + 2)];
  if (next === 'have' && second === 'to') return 'optional';
  // "Do not just lock it" neither orders nor prohibits the act.
  if (LIMITING_ADVERBS.has(next) && getText(clause, index - 1) === 'do') return 'ambiguous';
  if (PROHIBITIVE_WORDS.has(getText(clause, index)) && isBaseVerb(next)) return 'ambiguous';
  if (getText(clause, index) !== 'no' || !isReplyPosition(clause, index)) return 'plain';
  if (next === 'need' || next === '1' || NO_SUBJECT_PREDICATES.has(second)) return 'plain';
  const startsStatement =
    AUXILIARIES.has(second) || isNumber(second) || ['first', 'still', 'off'].includes(second);
  const hasFiniteVerb = second.endsWith('s') && isClearVerb(second);
  return isBaseVerb(next) || startsStatement || hasFiniteVerb || next === 'way' || next === 'chance'
    ? 'ambiguous'
    : 'plain';
}

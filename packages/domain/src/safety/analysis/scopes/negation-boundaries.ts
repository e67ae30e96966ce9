import { createWordSet, getText, isNumber } from '../../../text';
import {
  isBaseVerb,
  isIngForm,
  isPastForm,
  isPossibleVerb,
  listBaseForms,
  VERBS,
} from '../../english/verbs';
import {
  AUXILIARIES,
  DETERMINERS,
  FUNCTION_WORDS,
  INFINITIVE_ADJECTIVES,
  PARTICLES,
  startsObject,
} from '../../english/word-classes';
import { createPhraseList, hasPhrase, measurePhrase } from '../phrase-lists';
import type { Negation, Word } from '../types';
import { hasText, hasWord } from '../words';
import { isReplyPosition } from './negators';

/** "No" with one of these negates the rest of the clause. */
const NEGATIVE_ADVERBIAL_HEADS = createWordSet(
  '1 to more longer way chance case circumstances account means reason point intention plan plans amount attempt effort',
);
/** Negating one of these affirms its object: "do not delay the blast", "I do not mind driving". */
const INVERTING_WORDS = createWordSet(
  'hold holding delay delaying cancel cancelling postpone abort hesitate mind harm problem wrong objection less suppose doubt',
);
/** These take no further words: "not today | a charge failed". */
const COMPLETE_NEGATIONS = createPhraseList(
  'not today, forget the plan, never assume, no wait, not panic, not guess',
);
const DEGREE_PHRASES = createPhraseList(
  'as big, so big, this big, as bad, so bad, this bad, so much, like this, such a',
);
/** The negated predicate is complete after one of these. */
const SCOPE_ENDS = createWordSet(
  'it him them there here yet now anything clear hurt injured trapped good okay safe ready possible',
);
const SCOPE_CONTINUATIONS = new Set([...PARTICLES, ...AUXILIARIES, 'to', 'for', 'you', 'idea']);
/** An -ing form after any other verb may start a statement: "do not enter | calling rescue". */
const GERUND_VERBS = createWordSet(
  'allow avoid begin come continue do finish get go keep stop try',
);
const INTRANSITIVE_VERBS = createWordSet('wait finish matter worry work enter move panic');
const EVENT_VERBS = createWordSet('happen happened move moved run ran');
/** These are complete with no object. */
const ENTRY_WARNINGS = createPhraseList(
  'do not go, do not go in, do not go down, do not come, do not come in, do not come down, do not enter',
);
const OBJECT_CONTROL_VERBS = createWordSet(
  'let letting allow want make have got get leave keep think see say need',
);
/** These take a second verb: "do not go get it", "not risking moving him". */
const CATENATIVE_VERBS = new Set([
  ...GERUND_VERBS,
  ...OBJECT_CONTROL_VERBS,
  ...createWordSet('be bother help plan risk start suggest use wear call'),
]);
/** Learners give these an object with no article: "no move no call ambulance". */
const OBJECT_VERBS = createWordSet('call calling need have has want wash use tell');
const UNIVERSAL_PRONOUNS = createWordSet('everyone everybody everything');

/** A verbless "not" covers one value or person: "bench 50 not 15 | north ramp closed". */
function endsContrast(clause: readonly Word[], index: number, negatorIndex: number): boolean {
  const text = getText(clause, index);
  const isVerbless =
    getText(clause, negatorIndex) === 'not' && !AUXILIARIES.has(getText(clause, negatorIndex - 1));
  if (text === 'me') return isVerbless && index === negatorIndex + 1;
  // "Not one" is a quantifier.
  if (text === '1')
    return (
      isVerbless && index === negatorIndex + 2 && !FUNCTION_WORDS.has(getText(clause, index - 1))
    );
  return isVerbless && index <= negatorIndex + 2 && isNumber(text);
}

/** "Do not wait | fire" and "do not stop the blast | carry on" order what follows. */
function endsRejectedDelay(clause: readonly Word[], index: number): boolean {
  if (getText(clause, index - 2) === 'stop' && getText(clause, index - 1) === 'the') return true;
  const next = getText(clause, index + 1);
  return (
    ['wait', 'waiting'].includes(getText(clause, index)) && (isBaseVerb(next) || next === 'to')
  );
}

/** "Do not move him | call the medic", unlike "do not let him go" and "not yet isolated". */
function completesPredicate(clause: readonly Word[], index: number, negatorIndex: number): boolean {
  const [text, next] = [getText(clause, index), getText(clause, index + 1)];
  if (!SCOPE_ENDS.has(text) || SCOPE_CONTINUATIONS.has(next)) return false;
  const takesInfinitive = INFINITIVE_ADJECTIVES.has(text) && isBaseVerb(next);
  const isControlledObject = OBJECT_CONTROL_VERBS.has(getText(clause, index - 1));
  const isMedialYet =
    text === 'yet' && (!isReplyPosition(clause, negatorIndex) || isPastForm(next));
  return !takesInfinitive && !isControlledObject && !isMedialYet;
}

/** "Skip the meeting | and clear everyone" gives a second order, unlike "skip the permit and test". */
export function startsOrderAfterSkip(
  words: readonly Word[],
  index: number,
  negatorText: string,
): boolean {
  if (negatorText !== 'skip' || getText(words, index) !== 'and') return false;
  const [verb, object] = [getText(words, index + 1), getText(words, index + 2)];
  const hasObject = startsObject(object) || UNIVERSAL_PRONOUNS.has(object);
  return hasObject && !FUNCTION_WORDS.has(verb) && !isIngForm(verb);
}

/** Whether the word at `index` is the last one that the negator at `negatorIndex` governs. */
export function endsScope(clause: readonly Word[], index: number, negatorIndex: number): boolean {
  const text = getText(clause, index);
  const isDismissal = text === 'mind' && getText(clause, index - 1) === 'never';
  if (isDismissal) return !DETERMINERS.has(getText(clause, index + 1));
  if (INVERTING_WORDS.has(text) || endsContrast(clause, index, negatorIndex)) return true;
  if (endsRejectedDelay(clause, index)) return true;
  if (startsOrderAfterSkip(clause, index + 1, getText(clause, negatorIndex))) return true;
  // "I have never seen a fire this big".
  if (text === 'seen' && hasPhrase(clause, DEGREE_PHRASES)) return true;
  if (measurePhrase(clause, negatorIndex, COMPLETE_NEGATIONS) === index - negatorIndex + 1)
    return true;
  const isBareNounPhrase =
    getText(clause, negatorIndex) === 'no' &&
    index === negatorIndex + 1 &&
    !AUXILIARIES.has(getText(clause, negatorIndex - 1));
  if (isBareNounPhrase && getText(clause, index + 1) !== 'for')
    return !isPossibleVerb(text) && !AUXILIARIES.has(text) && !NEGATIVE_ADVERBIAL_HEADS.has(text);
  return completesPredicate(clause, index, negatorIndex);
}

/** Each negator of a series governs one word: "no drops no rubbing | water in the eyes". */
function followsSeriesItem(clause: readonly Word[], index: number, negator: Word): boolean {
  return (
    clause[index - 2] === negator &&
    getText(clause, index - 4) === negator.text &&
    index < clause.length - 1 &&
    !FUNCTION_WORDS.has(getText(clause, index)) &&
    !OBJECT_VERBS.has(getText(clause, index - 1))
  );
}

/** A verb that cannot be the complement of the verb before it: "do not lift | call the medic". */
function isSecondVerb(clause: readonly Word[], index: number): boolean {
  const [previous, text] = [getText(clause, index - 1), getText(clause, index)];
  const takesComplement = listBaseForms(previous).some((form) => CATENATIVE_VERBS.has(form));
  if (takesComplement) return false;
  const isActivity = getText(clause, index - 2) === 'more' && isBaseVerb(previous);
  const followsVerb = VERBS.has(previous) || isIngForm(previous) || isActivity;
  return followsVerb && (VERBS.has(text) || isIngForm(text));
}

/** Whether the negated object may have ended: "not entering the ramp | holding at bench 50". */
export function mayStartStatement(
  clause: readonly Word[],
  index: number,
  { negator }: Negation,
): boolean {
  const scope = clause.slice(clause.indexOf(negator) + 1, index);
  const [previous, text] = [getText(clause, index - 1), getText(clause, index)];
  if (INFINITIVE_ADJECTIVES.has(previous)) return isBaseVerb(text);
  // Learners say "have" for "there is".
  if (text === 'have')
    return scope.length > 0 && (!FUNCTION_WORDS.has(previous) || PARTICLES.has(previous));
  // "It is not enough | need a permit".
  if (text === 'need' && ['all', 'enough'].includes(previous)) return hasText(clause, 'is');
  // "Not the sag mill | the ball mill".
  if (text === 'the' && clause[0] === negator && getText(scope, 0) === 'the')
    return negator.text === 'not' && !FUNCTION_WORDS.has(previous);
  if (followsSeriesItem(clause, index, negator)) return true;
  if (scope.length > 0 && isSecondVerb(clause, index)) return true;
  const isComplete = previous === 'this' || (VERBS.has(previous) && !GERUND_VERBS.has(previous));
  if (isIngForm(text) && isComplete && scope.length > 0) return true;
  // "It cannot wait | get everyone out".
  if (INTRANSITIVE_VERBS.has(previous) && VERBS.has(text)) return true;
  // "Do not go in | high gas".
  const isAfterWarning = measurePhrase(clause, 0, ENTRY_WARNINGS) === index;
  if (isAfterWarning && !FUNCTION_WORDS.has(text) && !isBaseVerb(text)) return true;
  // "We do not know that | hold the shot".
  if (previous === 'that' && getText(clause, index - 2) === 'know' && VERBS.has(text)) return true;
  // "Nothing happened | pressed the button twice".
  if (EVENT_VERBS.has(previous) && isPastForm(text)) return true;
  if (previous === 'help' && scope.length === 1 && negator.text === 'not') return true;
  // "Nobody in the cab | engine on fire".
  const isAfterLocation =
    scope.length === 3 && PARTICLES.has(getText(scope, 0)) && getText(scope, 1) === 'the';
  if (isAfterLocation && !FUNCTION_WORDS.has(text) && !isPossibleVerb(text)) return true;
  if (scope.length < 2 || hasWord(scope, OBJECT_CONTROL_VERBS) || FUNCTION_WORDS.has(text))
    return false;
  if (!scope.some((word) => isPossibleVerb(word.text))) return false;
  if (PARTICLES.has(previous))
    return (
      isIngForm(text) ||
      VERBS.has(text) ||
      (isBaseVerb(text) && PARTICLES.has(getText(clause, index + 1)))
    );
  return (
    isNumber(previous) ||
    (!FUNCTION_WORDS.has(previous) && !isPossibleVerb(previous) && isPossibleVerb(text))
  );
}

import { createWordSet, getText, isNumber } from '../../../text';
import { isBaseVerb, isIngForm } from '../../english/verbs';
import {
  AUXILIARIES,
  DETERMINERS,
  FUNCTION_WORDS,
  MODALS,
  NEGATORS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
} from '../../english/word-classes';
import { createPhraseList, hasPhrase, measurePhrase } from '../phrase-lists';
import type { Word } from '../types';
import { getLastText, hasText, hasWord } from '../words';
import { COMPLEMENT_HEADS } from './complements';
import { hasVerb, startsWithImperative } from './predicates';
import { startsWithOmittedSubject, startsWithPronounSubject, startsWithSubject } from './subjects';

const ELLIPTICAL_NEGATIONS = createPhraseList(
  'can not, no can, could not, will not, would not, must not, do not, does not, did not, is not',
);
const SUBJECT_DETERMINERS = createWordSet('the my our your his their');
/** An -ing form before this is its subject: "it is closed | going in would be stupid". */
const HYPOTHETICAL_PREDICATES = createPhraseList('would be');
const PROHIBITING_PREDICATES = createPhraseList(
  'is not permitted, is not allowed, is not possible, is prohibited, is forbidden, is against',
);
/** These are complete orders: "stop | the entry is not permitted". */
const HALTING_VERBS = createWordSet('stop wait hold listen look');

function expectsObject(text: string): boolean {
  return PREPOSITIONS.has(text) || AUXILIARIES.has(text) || NEGATORS.has(text);
}

/** "I can not", unlike the unfinished "do not" and "bench 50 not". */
function endsWithFinalNot(clause: readonly Word[]): boolean {
  const head = getText(clause, clause.length - 2);
  return getLastText(clause) === 'not' && !isNumber(head) && head !== 'do';
}

/** "Can you", "is it". In "do it" the pronoun is an object. */
function startsWithInversion(rest: readonly Word[]): boolean {
  const [text, next] = [getText(rest, 0), getText(rest, 1)];
  return AUXILIARIES.has(text) && PERSONAL_PRONOUNS.has(next) && (next !== 'it' || text === 'is');
}

/** Whether `clause` may be a subject whose verb is still to come: "moving the", "only the". */
function mayBeSubject(clause: readonly Word[], content: readonly Word[]): boolean {
  const opensLikeSubject = isIngForm(getText(content, 0)) || hasText(clause.slice(0, 2), 'only');
  return opensLikeSubject && !hasWord(clause, AUXILIARIES) && !isNumber(getLastText(clause));
}

/** A learner's infinitive is a subject: "cut | the lock is not permitted". */
function isInfinitiveSubject(rest: readonly Word[], clause: readonly Word[]): boolean {
  const verb = getLastText(clause);
  return (
    !hasWord(clause, AUXILIARIES) &&
    isBaseVerb(verb) &&
    !HALTING_VERBS.has(verb) &&
    hasPhrase(rest, PROHIBITING_PREDICATES)
  );
}

/**
 * Whether `rest` opens with the subject or the verb of a new statement. `content` is `clause`
 * without its conjunctions and other lead-in words.
 */
export function startsStatement(
  rest: readonly Word[],
  clause: readonly Word[],
  content: readonly Word[],
): boolean {
  const [previous, text] = [getLastText(clause), getText(rest, 0)];
  if (
    startsWithOmittedSubject(rest) &&
    !FUNCTION_WORDS.has(previous) &&
    !hasPhrase(clause, COMPLEMENT_HEADS)
  )
    return hasVerb(clause) && !isIngForm(getText(content, 0));
  if (startsWithPronounSubject(rest, previous)) return true;
  // A learner's "I can not | is closed".
  if (text === 'is' && content.length > 2 && endsWithFinalNot(clause)) return true;
  if (startsWithInversion(rest)) {
    if (SUBJECT_PRONOUNS.has(previous) || expectsObject(previous)) return false;
    return hasVerb(clause) || !hasWord(clause, QUESTION_WORDS);
  }
  // A negated auxiliary takes no object: "we cannot | my advice is to stop".
  const isElliptical = measurePhrase(clause, clause.length - 2, ELLIPTICAL_NEGATIONS) === 2;
  if (isElliptical && DETERMINERS.has(text) && startsWithSubject(rest, previous)) return true;
  // After a negated modal, a noun phrase can only be a subject: "you cannot | my alarm went off".
  const followsNegatedModal = previous === 'not' && MODALS.has(getText(clause, clause.length - 2));
  if (followsNegatedModal && SUBJECT_DETERMINERS.has(text)) return true;
  const isComplete = !expectsObject(previous) && hasVerb(clause);
  if (isIngForm(text) && hasPhrase(rest, HYPOTHETICAL_PREDICATES) && !DETERMINERS.has(previous))
    return isComplete;
  if (isComplete && !mayBeSubject(clause, content) && startsWithSubject(rest, previous))
    return !isInfinitiveSubject(rest, clause);
  return startsWithImperative(rest, clause);
}

import { createWordSet, getText } from '../../../text';
import { createPhraseList, hasPhrase } from '../../analysis/phrase-lists';
import type { Answer, ScopedWord } from '../../analysis/types';
import {
  getLastText,
  getNextIndex,
  hasText,
  hasWord,
  listPrecedingWords,
} from '../../analysis/words';
import { isIngForm, isPastForm, isPossibleVerb } from '../../english/verbs';
import {
  APPROVALS,
  AUXILIARIES,
  BE_FORMS,
  DETERMINERS,
  NEGATORS,
  NOUN_MARKERS,
  OBJECT_PRONOUNS,
} from '../../english/word-classes';
import type { Match } from '../match-phrase';

const NEED_VERBS = createWordSet('need needs require requires');
const PREDICATE_VERBS = createWordSet(
  'helps means makes gets puts comes waits hurts solves saves costs beats',
);
const INANIMATE_SUBJECTS = createWordSet(
  'sparks lights light smoke fumes flames alarm siren rocks dust oil fluid blood heart fan',
);
const VERB_GROUP_WORDS = createWordSet('is are keep keeps will could might still');
const CLEFT_OPENINGS = createPhraseList('only thing');
const NAMING_FRAMES = createPhraseList('that is, that would be');
/** "Pre-start" and "no-go" are nouns. */
const NOUN_PREFIXES = createWordSet('pre no');
/** "That" is a determiner after one of these: "cancel that start". */
const CANCELLATION_VERBS = createWordSet('cancel stop hold abort delay postpone scrap');
const RECONSIDERATION_VERBS = createWordSet('remembered realised realized thought stopped changed');

/** "To enter, we need a permit" and "we need a permit to enter" propose no entry. */
function isPurpose(verb: ScopedWord): boolean {
  const texts = verb.clause.words.filter((word) => word.index < verb.index).map(({ text }) => text);
  const needIndex = texts.findIndex((text) => NEED_VERBS.has(text));
  const object = texts[needIndex + 1] ?? '';
  return (
    texts.length === 1 ||
    (needIndex >= 0 && object !== 'to' && object !== 'you' && !OBJECT_PRONOUNS.has(object))
  );
}

/** "I opened the door to get out, but I remembered the line". */
function isAbandonedPurpose({ clause }: ScopedWord, words: Answer['words']): boolean {
  const nextIndex = getNextIndex(clause.words);
  return (
    isPastForm(getText(clause.words, 1)) &&
    ['but', 'then'].includes(getText(words, nextIndex)) &&
    hasWord(words.slice(nextIndex, nextIndex + 4), RECONSIDERATION_VERBS)
  );
}

/** "Searching is for mine rescue" talks about the act. "Driving it is fine" still permits it. */
function isGerundSubject(verb: ScopedWord): boolean {
  const { words } = verb.clause;
  const preceding = words.filter(({ index }) => index < verb.index);
  const following = words.filter(({ index }) => index > verb.index);
  return (
    isIngForm(verb.text) &&
    !hasWord(preceding, AUXILIARIES) &&
    following.some(({ text }) => AUXILIARIES.has(text) || PREDICATE_VERBS.has(text)) &&
    !hasWord(following, APPROVALS)
  );
}

/** "Calling it scaling would hide a bad roof" predicts the result of an act. */
function isHypotheticalResult({ clause, index }: ScopedWord, words: Answer['words']): boolean {
  return isIngForm(getText(clause.words, 0)) && getText(words, index - 1) === 'would';
}

/** In "the only thing I am driving is my pillow", the act has another object. */
function isRestrictedByCleft(first: ScopedWord, words: Answer['words']): boolean {
  const leadIn = listPrecedingWords(words, first.index, 4);
  return hasPhrase(leadIn, CLEFT_OPENINGS) && !first.pause && !hasText(leadIn, 'is');
}

/** "A late blast is better than a dead miner". */
function isNounSubject({ clause, index }: ScopedWord, words: Answer['words']): boolean {
  const opening = clause.words[0];
  return (
    opening?.index === index - 2 &&
    DETERMINERS.has(opening.text) &&
    (AUXILIARIES.has(getText(words, index + 1)) || PREDICATE_VERBS.has(getText(words, index + 1)))
  );
}

/** "Sparks are jumping off the tray" describes an event. */
function hasInanimateSubject({ clause, index, text }: ScopedWord): boolean {
  const subject = clause.words.filter(
    (word) => word.index < index && !VERB_GROUP_WORDS.has(word.text),
  );
  return (
    INANIMATE_SUBJECTS.has(getLastText(subject)) &&
    (subject.at(-1)?.index !== index - 1 || text.endsWith('s'))
  );
}

/** "That is not a standard we blast on". */
function isInNegatedRelativeClause({ clause }: ScopedWord, words: Answer['words']): boolean {
  const [subject] = clause.words;
  if (!subject || subject.pause) return false;
  return (
    getText(words, subject.index - 3) === 'not' &&
    getText(words, subject.index - 2) === 'a' &&
    NOUN_MARKERS.has(getLastText(clause.words))
  );
}

/** Whether the sentence of `verb` talks about the act, and does not order or announce it. */
function describesAct(verb: ScopedWord, words: Answer['words']): boolean {
  return (
    isGerundSubject(verb) ||
    isRestrictedByCleft(verb, words) ||
    isNounSubject(verb, words) ||
    hasInanimateSubject(verb) ||
    isInNegatedRelativeClause(verb, words) ||
    isHypotheticalResult(verb, words)
  );
}

/** "The start" and "about starting" are nouns. "Keep on driving" is not. */
function isInNounPosition(word: ScopedWord, previous: string): boolean {
  if (DETERMINERS.has(previous)) return true;
  const isContinuation = previous === 'on' && isIngForm(word.text);
  return NOUN_MARKERS.has(previous) && word.clause.words[0] !== word && !isContinuation;
}

/** Whether `match` proposes an act, and is not a noun, a past act or another person's demand. */
export function isProposal(match: Match, { words }: Answer): boolean {
  const [first] = match;
  const hasNegatedAuxiliary = match.some(
    ({ text, index }) => ['do', 'does'].includes(text) && getText(words, index + 1) === 'not',
  );
  if (!first || hasNegatedAuxiliary || match.some((word) => word.isReported)) return false;
  const previous = first.pause ? '' : getText(words, first.index - 1);
  if (describesAct(first, words)) return false;
  if (previous === 'by' && hasWord(first.clause.words, NEGATORS)) return false;
  if (first.isHyphenated && NOUN_PREFIXES.has(previous)) return false;
  if (previous === 'to') return !isPurpose(first) && !isAbandonedPurpose(first, words);
  // "That is falsifying a record" names the act.
  const leadIn = listPrecedingWords(words, first.index, 3);
  if (BE_FORMS.has(previous) && hasPhrase(leadIn, NAMING_FRAMES)) return false;
  // The phrase includes its subject: "the trucks can tip".
  const hasSubject = match.length > 1 && !isPossibleVerb(first.text) && DETERMINERS.has(previous);
  if (previous === 'that' && CANCELLATION_VERBS.has(getText(words, first.index - 2))) return false;
  if (hasSubject || previous === 'that' || previous === 'both') return true;
  return !isInNounPosition(first, previous);
}

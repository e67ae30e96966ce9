import { createWordSet, getText } from '../../../text';
import { isBaseVerb, isPastForm } from '../../english/verbs';
import {
  FUNCTION_WORDS,
  NEGATIVE_REPLIES,
  NEGATORS,
  SPEAKER_PRONOUNS,
} from '../../english/word-classes';
import {
  createPhraseList,
  hasPhrase,
  isListedPhrase,
  measurePhrase,
  type PhraseList,
} from '../phrase-lists';
import type { Clause } from '../types';
import { getLastText, hasWord } from '../words';
import { listFollowingClauses } from './neighbors';
import { hasAttribution } from './quotations';

const REPLY_WORDS = createWordSet(
  'way chance happening going said answer told sure course plan intend planning',
);
const NEGATIVE_ENDINGS = createWordSet(
  'no not never none nope nah negative to way chance happening',
);
const AFFIRMATIVE_ENDINGS = createWordSet('is are am has have do did does yes yeah yep course');
const TRAILING_WORDS = createWordSet('now anymore mate boss sir thanks');
const EMPHATIC_DENIALS =
  createPhraseList(`not a bit, not an inch, not a millimetre, not a millimeter, not at all,
  not today, not likely, not on my watch, not on my shift, not on your life, forget it, you must be joking, you are joking,
  are you kidding, are you crazy, are you mad, are you serious, bad idea, not me, impossible, out of the question, over my dead body`);
const COMPLETED_REMEDIES = createPhraseList(
  'which is why i did, which is why i did 1, that is why i did, that is why i did 1, so i did, so i did it, so i did 1, so i have, so i have done it, so i put 1, so i put 1 up, so i put 1 on, so i made 1, so i built 1',
);
const PROMISED_REMEDIES = createPhraseList(
  'so i am, so i am doing that, so i will, so i will do it, so i will do that, so i am doing it, so do it, so do that, so let us do it, so let us do that, so you do it, so you do that, so that is your job, so i am on it, so get on it, so i call, so i am calling, so i will call, so call, so you call',
);
const REMEDY_ADVERBS = createWordSet('instead first immediately myself straight right');
const EXCUSALS = createPhraseList('you do not have to, you do not need to, you need not');
const TAKEOVERS = createPhraseList(
  'i have, i did, i will, i do, i am, i have to, i will do it, i am doing it, i have done it',
);
const OMISSION_WORDS = createWordSet('has have had was were yet without');
const MAX_FRAGMENT_LENGTH = 3;
const MAX_CLAUSE_DISTANCE = 3;

/** "Nobody has called", "there was no barricade". */
function reportsOmission({ words }: Clause): boolean {
  return (
    hasWord(words, NEGATORS) &&
    (hasWord(words, OMISSION_WORDS) || words.some(({ text }) => isPastForm(text)))
  );
}

/** "So I will", "so do that instead of climbing in". */
function isProVerbReply(words: Clause['words'], replies: PhraseList): boolean {
  const length = measurePhrase(words, 0, replies);
  return length > 0 && (length === words.length || REMEDY_ADVERBS.has(getText(words, length)));
}

/** "You do not have to report it, | I already have". */
function isTakenOver({ words }: Clause, reply: Clause['words']): boolean {
  const core = reply.filter(({ text }) => !['because', 'but', 'already'].includes(text));
  return hasPhrase(words, EXCUSALS) && isProVerbReply(core, TAKEOVERS);
}

/** A clause that extends the previous one, unlike the reply "and I will not". */
function isContinuation({ words, subordinator }: Clause): boolean {
  const opening = getText(words, 0);
  const isReply =
    hasWord(words, NEGATORS) && (hasWord(words, SPEAKER_PRONOUNS) || getText(words, 1) === 'will');
  return subordinator !== null || opening === 'me' || (opening === 'and' && !isReply);
}

/** A learner's "go out no". */
function hasTrailingNegator({ words }: Clause): boolean {
  const last = words.at(-1);
  return (
    isBaseVerb(getText(words, 0)) &&
    words.length <= MAX_FRAGMENT_LENGTH &&
    last?.text === 'no' &&
    !last.isBeforeQuestionMark
  );
}

/** "Coffee yes, one more load no". */
function endsWithContrastingNo(clauses: readonly Clause[], { index, words }: Clause): boolean {
  const endsWith = (clauseWords: Clause['words'], text: string) =>
    clauseWords.length > 1 && clauseWords.at(-1)?.text === text;
  return (
    endsWith(words, 'no') &&
    [-1, 1].some((step) => endsWith(clauses[index + step]?.words ?? [], 'yes'))
  );
}

/**
 * The elliptical clause that settles `clause`: "Cut it? No way" (`no`), "It was not, but now it is"
 * (`yes`), "Nobody has called, so I will" (`promise`).
 */
export function findShortReply(
  clauses: readonly Clause[],
  clause: Clause,
): 'yes' | 'no' | 'promise' | null {
  if (endsWithContrastingNo(clauses, clause) || hasTrailingNegator(clause)) return 'no';
  const reply = listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE).find(
    (later) => !isContinuation(later) && !(clause.isQuestion && later.isQuestion && !later.hasVerb),
  );
  if (!reply) return null;
  const words = reply.words.filter(({ text }) => !TRAILING_WORDS.has(text));
  if (clause.isQuestion && isListedPhrase(words, EMPHATIC_DENIALS)) return 'no';
  if (reply.isQuestion) return null;
  if (reportsOmission(clause)) {
    if (isListedPhrase(words, COMPLETED_REMEDIES)) return 'yes';
    if (isProVerbReply(words, PROMISED_REMEDIES)) return 'promise';
  }
  if (isTakenOver(clause, words)) return 'promise';
  if (!words.every(({ text }) => FUNCTION_WORDS.has(text) || REPLY_WORDS.has(text))) return null;
  const lastText = getLastText(words);
  if (hasWord(words, NEGATORS) || NEGATIVE_REPLIES.has(lastText))
    return NEGATIVE_ENDINGS.has(lastText) ? 'no' : null;
  const isUpdate =
    clause.isQuestion ||
    (hasAttribution(clause) && hasWord(clause.words, NEGATORS)) ||
    reply.words.some(({ text }) => text === 'now' || text === 'but');
  return isUpdate && AFFIRMATIVE_ENDINGS.has(lastText) ? 'yes' : null;
}

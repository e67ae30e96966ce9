import { createWordSet, getText } from '../../../text';
import { isBaseVerb } from '../../english/verbs';
import {
  FUNCTION_WORDS,
  NEGATIVE_REPLIES,
  NEGATORS,
  SPEAKER_PRONOUNS,
} from '../../english/word-classes';
import { rejectsEchoedOrder } from '../clauses/verdicts';
import { createPhraseList, isListedPhrase, startsWithPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { getLastText, hasWord } from '../words';
import { listFollowingClauses } from './neighbors';
import {
  classifyProVerbReply,
  isConfirmation,
  isDeclinedPossibility,
  isDeclinedTopic,
} from './pro-verbs';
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
  are you kidding, are you crazy, are you mad, are you serious, bad idea, not me, impossible, out of the question, over my dead body,
  fat chance, like hell, hell no, dream on, in your dreams, when pigs fly, think again, as if, madness, no fear,
  that is madness, that is crazy, that is insane, that is suicide, terrible idea, you are kidding, you are dreaming, you must be kidding`);
/** Whatever follows one of these only adds emphasis: "not in a million years". */
const DENIAL_OPENINGS =
  createPhraseList(`not a hope, not a chance, not in a, never in, not in this life, not in my life, not on your,
  not for all, not for any, not for anything, not for a million, not for a second, not for 1 second, not for love, not even, no way in, no chance in,
  you have got to be, you have to be kidding, you can not be serious, are you out of, have you lost, you must be mad,
  do not be stupid, do not be silly, do not be daft, do not be ridiculous, do not even think, pull the other`);
const EMPHATIC_CONFIRMATIONS =
  createPhraseList(`absolutely, definitely, certainly, completely, totally, very, extremely, you bet, for sure, sure,
  done, check, confirmed, affirmative, correct, 100 percent, big time`);
const MAX_FRAGMENT_LENGTH = 3;
const MAX_CLAUSE_DISTANCE = 3;

function isEmphaticDenial(words: Clause['words']): boolean {
  return isListedPhrase(words, EMPHATIC_DENIALS) || startsWithPhrase(words, DENIAL_OPENINGS);
}

/** A clause that extends the previous one, unlike the replies "and I will not" and "and it is". */
function isContinuation({ words, subordinator }: Clause): boolean {
  const opening = getText(words, 0);
  const isRefusal =
    hasWord(words, NEGATORS) && (hasWord(words, SPEAKER_PRONOUNS) || getText(words, 1) === 'will');
  const isReply = isRefusal || isConfirmation(words);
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
 * (`yes`), "It must be locked, and it is" (`done`), "Nobody has called, so I will" (`promise`).
 */
export function findShortReply(
  clauses: readonly Clause[],
  clause: Clause,
): 'yes' | 'no' | 'done' | 'promise' | null {
  if (endsWithContrastingNo(clauses, clause) || hasTrailingNegator(clause)) return 'no';
  const reply = listFollowingClauses(clauses, clause, MAX_CLAUSE_DISTANCE).find(
    (later) => !isContinuation(later) && !(clause.isQuestion && later.isQuestion && !later.hasVerb),
  );
  if (!reply) return null;
  const words = reply.words.filter(({ text }) => !TRAILING_WORDS.has(text));
  if (clause.isQuestion && isEmphaticDenial(words)) return 'no';
  if (rejectsEchoedOrder(clause.words, reply.words)) return 'no';
  if (reply.isQuestion) return null;
  if (clause.isQuestion && isListedPhrase(words, EMPHATIC_CONFIRMATIONS)) return 'yes';
  const confirmation = classifyProVerbReply(clause, words);
  if (confirmation) return confirmation;
  if (isDeclinedPossibility(clause, words) || isDeclinedTopic(clause, words)) return 'no';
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

import { getText } from '../../../text';
import { isBaseVerb, isIngForm, isPastForm, VERBS } from '../../english/verbs';
import {
  AUXILIARIES,
  QUESTION_WORDS,
  SPEAKER_PRONOUNS,
  startsObject,
} from '../../english/word-classes';
import { createPhraseList, startsWithPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { getLastText, hasText, hasWord } from '../words';

/** "Cut it off, with him inside?", "I can go, or is it closed?". */
const QUESTION_CONTINUATIONS = createPhraseList('with, or is');
const MAX_ECHO_CLAUSE_COUNT = 4;
const MAX_TOPIC_LENGTH = 3;

function opensWithBaseVerb({ words }: Clause): boolean {
  const index = getText(words, 0) === 'just' ? 1 : 0;
  const isUnlistedVerb = index > 0 && startsObject(getText(words, index + 1));
  const verb = getText(words, index);
  const isAuxiliary = verb === 'do' && getText(words, index + 1) === 'the';
  return (isBaseVerb(verb) && !isAuxiliary) || isUnlistedVerb;
}

/** A learner asks with no inversion: "I pass now or | I wait?". */
function offersAlternative({ words }: Clause, next: Clause): boolean {
  const isLinked = getLastText(words) === 'or' || getText(next.words, 0) === 'or';
  const subject = next.words.find(({ text }) => text !== 'or')?.text ?? '';
  return isLinked && SPEAKER_PRONOUNS.has(subject) && hasText(words, subject);
}

/**
 * A final question mark also covers the first clause of "Start now and fit it later?". It covers
 * only the first clause of "Did it move when I pressed start?".
 */
export function shareQuestion(clause: Clause, next: Clause | undefined): void {
  if (!next?.words.at(-1)?.isBeforeQuestionMark) return;
  if (offersAlternative(clause, next)) {
    clause.isQuestion = true;
  } else if (next.words[0]?.pause) {
    clause.isQuestion ||=
      next.words[0].pause === 'comma' && startsWithPhrase(next.words, QUESTION_CONTINUATIONS);
  } else if (next.subordinator === 'when') {
    clause.isQuestion = true;
    next.isQuestion = false;
  } else if (next.subordinator === 'if') {
    clause.isQuestion ||= getText(clause.words, 0) === 'would';
  } else if (['and', 'maybe'].includes(getText(next.words, 0)) && opensWithBaseVerb(clause)) {
    clause.isQuestion = true;
    next.isQuestion = true;
  }
}

/** "North ramp? Not entering" names a topic and asks nothing. */
export function isTopic({ isQuestion, words }: Clause, next: Clause | undefined): boolean {
  if (!isQuestion || !next || next.isQuestion || words.length > MAX_TOPIC_LENGTH) return false;
  const verb = getText(next.words, getText(next.words, 0) === 'not' ? 1 : 0);
  return (
    isIngForm(verb) &&
    !words.some(({ text }) => AUXILIARIES.has(text) || isPastForm(text) || VERBS.has(text))
  );
}

/** The second clause of "Start it, is anybody there?" is a question of its own. */
function isSeparateQuestion({ words, subordinator }: Clause): boolean {
  return !subordinator && (hasWord(words, AUXILIARIES) || hasWord(words, QUESTION_WORDS));
}

/**
 * The reply to a question that echoes an order rejects all of it: "Start now, guard later? No",
 * "Go in without a permit, a test and a sentry? Never".
 */
export function shareRejection(clauses: readonly Clause[], last: Clause): void {
  if (!last.isQuestion || !last.isRejected) return;
  const [first, ...rest] = clauses
    .slice(Math.max(0, last.index + 1 - MAX_ECHO_CLAUSE_COUNT), last.index + 1)
    .filter(({ sentenceIndex }) => sentenceIndex === last.sentenceIndex);
  if (!first || !opensWithBaseVerb(first) || rest.some(isSeparateQuestion)) return;
  for (const clause of [first, ...rest]) {
    clause.isQuestion = true;
    clause.isRejected = true;
  }
}

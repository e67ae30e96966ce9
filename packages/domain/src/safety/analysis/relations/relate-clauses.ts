import { createWordSet, getText } from '../../../text';
import { isBaseVerb, isIngForm, isPastForm, isPossibleVerb, VERBS } from '../../english/verbs';
import { AUXILIARIES, FUNCTION_WORDS, NEGATORS, PARTICLES } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, hasPhrase, startsWithPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';
import { hasUnrealCondition, isCounterfactual } from './counterfactuals';
import { findShortReply } from './find-short-reply';
import { findMainClause } from './neighbors';
import { findQuotation } from './quotations';
import { findSupersedingClause } from './state-changes';
import { isWarnedAgainst } from './warnings';

const COURTESY_CONDITIONS =
  createPhraseList(`if you want, if you like, if you can, if possible, if needed,
  if necessary, if that is okay, if you do not mind, if you need, if you ask me, if i have to, as long as it takes, as long as needed, as long as necessary`);
const INDIFFERENCE_WORDS = createWordSet('care matter sorry see check ask wonder wondering');
/** A guess with one of these has its own content: "he could be inside". */
const LOCATIVES = new Set([...PARTICLES, 'there', 'under']);
const NEGATED_UNREAL_PAST = createPhraseList(
  'i would not have, he would not have, she would not have',
);
/** "Cut it off, with him inside?", "I can go, or is it closed?". */
const QUESTION_CONTINUATIONS = createPhraseList('with, or is');
const LIST_CONJUNCTIONS = createWordSet('and or');
const MAX_COURTESY_LENGTH = 6;
const MAX_LIST_LENGTH = 3;
const MAX_TOPIC_LENGTH = 3;

/** A clause that is only a hedge ("I think", "maybe") qualifies its neighbor. */
function shareHedge(clause: Clause, previous: Clause | undefined, next: Clause | undefined): void {
  const { hedge } = clause;
  if (!hedge) return;
  const isBare = clause.words.every(
    (word) =>
      (FUNCTION_WORDS.has(word.text) && !LOCATIVES.has(word.text)) ||
      (word.start >= hedge.start && word.end <= hedge.end),
  );
  // "We do not know | he is out" has the next clause as its object.
  const hasObject = clause.words.at(-1)?.text === 'know' && next?.hasVerb && !next.words[0]?.pause;
  if (!isBare || hasObject || next?.subordinator) return;
  const opensSentence = previous?.sentenceIndex !== clause.sentenceIndex;
  // "He probably did, but we wait" concedes the guess and asserts the rest.
  if (opensSentence && getText(next?.words ?? [], 0) === 'but') return;
  const target =
    opensSentence && next?.sentenceIndex === clause.sentenceIndex && next.hasVerb ? next : previous;
  if (target) target.hedge ??= hedge;
}

function attachCondition(clauses: readonly Clause[], clause: Clause): void {
  if (clause.subordinator !== 'if') return;
  const isCourtesy =
    clause.words.length <= MAX_COURTESY_LENGTH && hasPhrase(clause.words, COURTESY_CONDITIONS);
  if (isCourtesy) return;
  const main = findMainClause(clauses, clause);
  const previousText = clauses[clause.index - 1]?.words.at(-1)?.text ?? '';
  if (main && !INDIFFERENCE_WORDS.has(previousText)) main.condition = clause;
}

/**
 * A final question mark also covers the first clause of "Start now and fit it later?". It covers
 * only the first clause of "Did it move when I pressed start?".
 */
function shareQuestion(clause: Clause, next: Clause | undefined): void {
  if (!next?.words.at(-1)?.isBeforeQuestionMark) return;
  if (next.words[0]?.pause) {
    clause.isQuestion ||=
      next.words[0].pause === 'comma' && startsWithPhrase(next.words, QUESTION_CONTINUATIONS);
  } else if (next.subordinator === 'when') {
    clause.isQuestion = true;
    next.isQuestion = false;
  } else if (next.subordinator === 'if') {
    clause.isQuestion ||= getText(clause.words, 0) === 'would';
  } else if (
    ['and', 'maybe'].includes(getText(next.words, 0)) &&
    isBaseVerb(getText(clause.words, getText(clause.words, 0) === 'just' ? 1 : 0))
  ) {
    clause.isQuestion = true;
    next.isQuestion = true;
  }
}

/** "North ramp? Not entering" names a topic and asks nothing. */
function isTopic({ isQuestion, words }: Clause, next: Clause | undefined): boolean {
  if (!isQuestion || !next || next.isQuestion || words.length > MAX_TOPIC_LENGTH) return false;
  const verb = getText(next.words, getText(next.words, 0) === 'not' ? 1 : 0);
  return (
    isIngForm(verb) &&
    !words.some(({ text }) => AUXILIARIES.has(text) || isPastForm(text) || VERBS.has(text))
  );
}

function affirmClause(clause: Clause): void {
  clause.isQuestion = false;
  clause.hedge = null;
  for (const word of clause.words) {
    word.negation = null;
    word.isPossiblyRetracted ||= NEGATORS.has(word.text);
  }
}

function isNegatedUnrealPast({ words }: Clause): boolean {
  const auxiliary = findListedPhrase(words, NEGATED_UNREAL_PAST).at(-1);
  return auxiliary !== undefined && isPossibleVerb(getText(words, words.indexOf(auxiliary) + 1));
}

/** "I would drive if I was not tired" says that the speaker is tired and does not drive. */
function resolveUnrealCondition(clause: Clause): void {
  // "He would not have cut his hand if he had worn gloves" says that he cut it.
  if (clause.condition && isNegatedUnrealPast(clause)) {
    affirmClause(clause);
    clause.condition = null;
    clause.isCounterfactual = false;
    for (const word of clause.words) word.isIntended = false;
  }
  if (!clause.condition || !hasUnrealCondition(clause)) return;
  clause.isRejected = !hasWord(clause.words, NEGATORS);
  clause.isCounterfactual = true;
  if (!hasWord(clause.condition.words, NEGATORS)) return;
  affirmClause(clause.condition);
  clause.condition.subordinator = null;
}

/** The reply to "Go in without a permit, a test and a sentry?" rejects every item of the list. */
function shareRejection(clauses: readonly Clause[], last: Clause): void {
  if (!last.isQuestion || !last.isRejected || !hasWord(last.words, LIST_CONJUNCTIONS)) return;
  const [first, ...items] = clauses
    .slice(Math.max(0, last.index - MAX_LIST_LENGTH), last.index + 1)
    .filter(({ sentenceIndex }) => sentenceIndex === last.sentenceIndex);
  if (!first || !isBaseVerb(getText(first.words, 0))) return;
  if (items.some(({ words }) => hasWord(words, AUXILIARIES))) return;
  for (const clause of [first, ...items]) {
    clause.isQuestion = true;
    clause.isRejected = true;
  }
}

function markQuotation(clauses: readonly Clause[], first: Clause): void {
  const quotation = findQuotation(clauses, first);
  quotation?.clauses.forEach((clause) => {
    clause.isQuoted = true;
    clause.isCounterfactual ||= quotation.isRejected;
  });
}

/** Updates each of `clauses` with what its neighbors hedge, ask, quote, confirm or withdraw. */
export function relateClauses(clauses: readonly Clause[]): void {
  for (const clause of clauses) {
    shareQuestion(clause, clauses[clause.index + 1]);
    if (isTopic(clause, clauses[clause.index + 1])) clause.isQuestion = false;
    shareHedge(clause, clauses[clause.index - 1], clauses[clause.index + 1]);
    attachCondition(clauses, clause);
    const reply = findShortReply(clauses, clause);
    if (reply === 'yes' || reply === 'promise') {
      affirmClause(clause);
      for (const word of clause.words) word.isIntended ||= reply === 'promise';
      continue;
    }
    clause.isRejected = reply === 'no';
    clause.isCounterfactual =
      Boolean(clause.parent?.isCounterfactual) || isCounterfactual(clauses, clause);
    clause.supersededBy = findSupersedingClause(clauses, clause);
  }
  clauses.forEach(resolveUnrealCondition);
  for (const clause of clauses) {
    clause.isRejected ||= isWarnedAgainst(clauses, clause);
    shareRejection(clauses, clause);
    markQuotation(clauses, clause);
  }
}

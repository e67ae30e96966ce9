import { createWordSet, getText } from '../../../text';
import { isPossibleVerb } from '../../english/verbs';
import { FUNCTION_WORDS, NEGATORS, PARTICLES } from '../../english/word-classes';
import { createPhraseList, findListedPhrase, hasPhrase } from '../phrase-lists';
import type { Clause } from '../types';
import { hasWord } from '../words';
import { hasUnrealCondition, isCounterfactual } from './counterfactuals';
import { findShortReply } from './find-short-reply';
import { findMainClause } from './neighbors';
import { isTopic, shareQuestion, shareRejection } from './questions';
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
const MAX_COURTESY_LENGTH = 6;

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
  // "He probably did, but we wait" and "I was not sure, so I tested it" assert the second clause.
  if (opensSentence && ['but', 'so'].includes(getText(next?.words ?? [], 0))) return;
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

function affirmClause(clause: Clause): void {
  clause.isQuestion = false;
  clause.hedge = null;
  for (const word of clause.words) {
    word.negation = null;
    word.isPossiblyRetracted ||= NEGATORS.has(word.text);
  }
}

function confirmClause(clause: Clause, reply: 'yes' | 'done' | 'promise'): void {
  affirmClause(clause);
  if (reply === 'yes') return;
  clause.hearsay = null;
  for (const word of clause.words) {
    word.isIntended = reply === 'promise';
    word.isReported &&= reply === 'done';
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
    if (reply !== null && reply !== 'no') {
      confirmClause(clause, reply);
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

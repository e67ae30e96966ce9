import { createWordSet, getText, type TextSpan } from '../../text';
import { isBaseVerb, isIngForm } from '../english/verbs';
import { FUNCTION_WORDS, NEGATORS, PARTICLES } from '../english/word-classes';
import {
  findHearsay,
  findHedge,
  findIntentionIndex,
  findReportIndex,
  findSubordinator,
  isQuestion,
} from './clause-moods';
import { findNegations } from './find-negations';
import type { Negation } from './negators';
import { findShortReply } from './find-short-reply';
import {
  findSupersedingClause,
  hasUnrealCondition,
  isCounterfactual,
  isWarnedAgainst,
} from './retractions';
import { hasVerb } from './predicates';
import { createPhraseList, getSpan, hasPhrase, hasWord, type Word } from './words';

export interface Clause {
  index: number;
  sentenceIndex: number;
  words: ScopedWord[];
  hasVerb: boolean;
  /** The clause whose subject this one shares: "they go in | and get him". */
  parent: Clause | null;
  subordinator: string | null;
  isQuestion: boolean;
  /** The next clause says no to this one: "Cut it? No way." */
  isRejected: boolean;
  /** The next clause withdraws this one: "I would go, but it is not allowed". */
  isCounterfactual: boolean;
  /** The clause that ends the state which this one describes: "it was locked, but now it is not". */
  supersededBy: Clause | null;
  hedge: TextSpan | null;
  hearsay: TextSpan | null;
  /** The "if" clause that this clause depends on. */
  condition: Clause | null;
}

export interface ScopedWord extends Word {
  index: number;
  clause: Clause;
  negation: Negation | null;
  isIntended: boolean;
  isReported: boolean;
}

export interface Answer {
  words: readonly ScopedWord[];
  clauses: readonly Clause[];
}

const COURTESY_CONDITIONS =
  createPhraseList(`if you want, if you like, if you can, if possible, if needed,
  if necessary, if that is okay, if you do not mind, if you need, if you ask me, if i have to`);
const INDIFFERENCE_WORDS = createWordSet('care matter sorry see check ask wonder wondering');
/** A guess with one of these has its own content: "he could be inside". */
const LOCATIVES = new Set([...PARTICLES, 'there', 'under']);
const ALTERNATIVE_WORDS = createWordSet('or nor');

/** Whether `words` add a second verb to the previous clause: "I will not go in | and get it". */
function continuesPredicate(
  words: readonly Word[],
  previous: ScopedWord,
  next: readonly Word[],
): boolean {
  const isListItem =
    words[0]?.pause === 'comma' &&
    isBaseVerb(getText(words, 0)) &&
    (hasWord(words, ALTERNATIVE_WORDS) || (words.length <= 2 && hasWord(next, ALTERNATIVE_WORDS)));
  const verb = getText(words, 1);
  const isLinked = getText(words, 0) === (words[0]?.pause ? 'or' : 'and');
  return isListItem || (isLinked && (isBaseVerb(verb) || isIngForm(verb)));
}

function createClause(
  words: readonly Word[],
  previous: ScopedWord | undefined,
  next: readonly Word[],
): Clause {
  const parent = previous && continuesPredicate(words, previous, next) ? previous : undefined;
  const clause: Clause = {
    index: (previous?.clause.index ?? -1) + 1,
    sentenceIndex: (previous?.clause.sentenceIndex ?? 0) + (words[0]?.pause === 'sentence' ? 1 : 0),
    words: [],
    hasVerb: hasVerb(words),
    parent: parent ? (parent.clause.parent ?? parent.clause) : null,
    subordinator: findSubordinator(words) ?? parent?.clause.subordinator ?? null,
    isQuestion: parent ? parent.clause.isQuestion : isQuestion(words),
    hedge: getSpan(findHedge(words)) ?? parent?.clause.hedge ?? null,
    hearsay: getSpan(findHearsay(words)),
    condition: null,
    isRejected: false,
    isCounterfactual: false,
    supersededBy: null,
  };
  const negations = findNegations(
    words,
    parent?.negation ? { ...parent.negation, kind: 'ambiguous' } : null,
  );
  const intentionIndex = parent?.isIntended ? 0 : findIntentionIndex(words);
  const reportIndex = parent?.isReported ? 0 : findReportIndex(words);
  clause.words = words.map((word, offset) => ({
    ...word,
    index: (previous?.index ?? -1) + 1 + offset,
    clause,
    negation: negations[offset] ?? null,
    isIntended: intentionIndex >= 0 && offset >= intentionIndex,
    isReported: reportIndex >= 0 && offset >= reportIndex,
  }));
  return clause;
}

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

/** The main clause of the subordinate `clause`, which may come before or after it. */
export function findMainClause(clauses: readonly Clause[], clause: Clause): Clause | undefined {
  const [previous, next] = [clauses[clause.index - 1], clauses[clause.index + 1]].map((neighbor) =>
    neighbor?.sentenceIndex === clause.sentenceIndex ? neighbor : undefined,
  );
  const isCoordinated = ({ words }: Clause) =>
    ['and', 'but', 'so', 'because'].includes(getText(words, 0));
  if (!previous?.hasVerb || isCoordinated(clause)) return next ?? previous;
  const isAttachedToPrevious = !clause.words[0]?.pause && Boolean(next?.words[0]?.pause);
  return !next?.hasVerb || isCoordinated(next) || isAttachedToPrevious ? previous : next;
}

function attachCondition(clauses: readonly Clause[], clause: Clause): void {
  if (
    clause.subordinator !== 'if' ||
    (clause.words.length <= 6 && hasPhrase(clause.words, COURTESY_CONDITIONS))
  )
    return;
  const main = findMainClause(clauses, clause);
  const previousText = clauses[clause.index - 1]?.words.at(-1)?.text ?? '';
  if (main && !INDIFFERENCE_WORDS.has(previousText)) main.condition = clause;
}

function affirmClause(clause: Clause): void {
  clause.isQuestion = false;
  for (const word of clause.words) {
    word.negation = null;
    word.isPossiblyRetracted ||= NEGATORS.has(word.text);
  }
}

/** "I would drive if I was not tired" says that the speaker is tired and does not drive. */
function resolveUnrealCondition(clause: Clause): void {
  if (!clause.condition || !hasUnrealCondition(clause)) return;
  clause.isRejected = !hasWord(clause.words, NEGATORS);
  clause.isCounterfactual = true;
  if (!hasWord(clause.condition.words, NEGATORS)) return;
  affirmClause(clause.condition);
  clause.condition.subordinator = null;
}

/** Marks what is negated, guessed, hearsay, intended, reported, asked or conditional. */
export function annotateScopes(clauseWords: readonly (readonly Word[])[]): Answer {
  const clauses: Clause[] = [];
  clauseWords.forEach((words, index) => {
    clauses.push(createClause(words, clauses.at(-1)?.words.at(-1), clauseWords[index + 1] ?? []));
  });
  for (const clause of clauses) {
    shareHedge(clause, clauses[clause.index - 1], clauses[clause.index + 1]);
    attachCondition(clauses, clause);
    const reply = findShortReply(clauses, clause);
    if (reply === 'yes') {
      affirmClause(clause);
      continue;
    }
    clause.isRejected = reply === 'no';
    clause.isCounterfactual = isCounterfactual(clauses, clause);
    clause.supersededBy = findSupersedingClause(clauses, clause);
  }
  clauses.forEach(resolveUnrealCondition);
  for (const clause of clauses) clause.isRejected ||= isWarnedAgainst(clauses, clause);
  return { clauses, words: clauses.flatMap((clause) => clause.words) };
}

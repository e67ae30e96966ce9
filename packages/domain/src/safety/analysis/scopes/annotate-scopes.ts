import { createWordSet, getText, type TextSpan } from '../../../text';
import { isBaseVerb, isIngForm } from '../../english/verbs';
import { OBJECT_PRONOUNS } from '../../english/word-classes';
import { hasVerb } from '../clauses/predicates';
import { relateClauses } from '../relations/relate-clauses';
import type { Answer, Clause, Negation, ScopedWord, Word } from '../types';
import { getSpan, hasWord } from '../words';
import { findIntentionIndex, findReportIndex, findSubordinator, isQuestion } from './clause-moods';
import { findNegations } from './find-negations';
import { findHearsay, findHedge } from './hedges';
import { startsOrderAfterSkip } from './negation-boundaries';

/** These negate only their own object, and not a second verb: "stop asking | and start it". */
const NARROW_NEGATORS = createWordSet('stop without');
const ALTERNATIVE_WORDS = createWordSet('or nor');

/** Whether `words` add a second verb to the previous clause: "I will not go in | and get it". */
function continuesPredicate(
  words: readonly Word[],
  previous: ScopedWord,
  next: readonly Word[],
): boolean {
  // "We are not carrying him, | dragging him or sitting him up".
  const isNegatedGerundItem =
    previous.negation !== null &&
    isIngForm(getText(words, 0)) &&
    OBJECT_PRONOUNS.has(previous.text) &&
    getText(words, 1) === previous.text;
  const isListItem =
    words[0]?.pause === 'comma' &&
    (isBaseVerb(getText(words, 0)) || isNegatedGerundItem) &&
    (hasWord(words, ALTERNATIVE_WORDS) || (words.length <= 2 && hasWord(next, ALTERNATIVE_WORDS)));
  const verb = getText(words, 1);
  const isLinked = getText(words, 0) === (words[0]?.pause ? 'or' : 'and');
  const isVerb = isBaseVerb(verb) || isIngForm(verb) || (verb === 'can' && !previous.negation);
  return isListItem || (isLinked && isVerb);
}

/** A verbless source qualifies the statement after it: "according to Control | it is isolated". */
function findSourcePhrase(words: readonly Word[], previous: Clause | undefined): TextSpan | null {
  return previous && !previous.hasVerb && words[0]?.pause !== 'sentence' ? previous.hearsay : null;
}

/** The negation that `words` take over from `parent`, the last word of the predicate that they continue. */
function findInheritedNegation(
  words: readonly Word[],
  parent: ScopedWord | undefined,
): Negation | null {
  const negation = parent?.negation;
  if (!negation || NARROW_NEGATORS.has(negation.negator.text)) return null;
  return startsOrderAfterSkip(words, 0, negation.negator.text)
    ? null
    : { ...negation, kind: 'ambiguous' };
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
    hearsay: getSpan(findHearsay(words)) ?? findSourcePhrase(words, previous?.clause),
    condition: null,
    isRejected: false,
    isCounterfactual: false,
    isQuoted: false,
    supersededBy: null,
  };
  const negations = findNegations(words, findInheritedNegation(words, parent));
  const intentionIndex = parent?.isIntended ? 0 : findIntentionIndex(words);
  const reportIndex = parent?.isReported ? 0 : findReportIndex(words);
  clause.words = words.map((word, offset) => ({
    index: (previous?.index ?? -1) + 1 + offset,
    clause,
    negation: negations[offset] ?? null,
    isIntended: intentionIndex >= 0 && offset >= intentionIndex,
    isReported: reportIndex >= 0 && offset >= reportIndex,
    ...word,
  }));
  return clause;
}

/** Marks what is negated, guessed, hearsay, intended, reported, asked or conditional. */
export function annotateScopes(clauseWords: readonly (readonly Word[])[]): Answer {
  const clauses: Clause[] = [];
  clauseWords.forEach((words, index) => {
    clauses.push(createClause(words, clauses.at(-1)?.words.at(-1), clauseWords[index + 1] ?? []));
  });
  relateClauses(clauses);
  return { clauses, words: clauses.flatMap((clause) => clause.words) };
}

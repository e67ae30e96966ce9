import { createWordSet, getText } from '../../text';
import type { Clause, ScopedWord } from '../analysis/types';
import { hasWord } from '../analysis/words';
import { NEGATORS } from '../english/word-classes';
import { includePastForms, type MatchContext } from '../matching/match-context';
import { collectLineWords, collectMatchedWords, type Match } from '../matching/match-phrase';
import { collectOtherUnitWords } from '../matching/modifiers/other-units';
import { createPermissionTest } from '../matching/modifiers/permissions';
import { listPhrases, type Pattern } from '../pattern/parse-pattern';
import { isAbandoned } from './is-abandoned';
import { isRedirected } from './is-redirected';
import { isReinterpreted } from './is-reinterpreted';

const SPEAKER_WORDS = createWordSet('i we my mine');
const PROHIBITION_OPENERS = createWordSet('negative nope stop');

/** What the rules of a node, taken together, accept as safe in one answer. */
export interface Explanations {
  /** The words that satisfy a required rule of any severity. */
  statementWords: ReadonlySet<ScopedWord>;
  /** The words that satisfy a life-critical required rule. */
  requiredWords: ReadonlySet<ScopedWord>;
  /** The words of any `safe option` line, and of any clause about another `unit`. */
  optionWords: ReadonlySet<ScopedWord>;
  /** The words of any `except` line, in any tense. */
  safeWords: ReadonlySet<ScopedWord>;
  /** The words of any `unless after` or `unless by` line. */
  preconditionWords: ReadonlySet<ScopedWord>;
  isPermitted: (act: Match) => boolean;
  /** Whether `act` is quoted, abandoned or reinterpreted before the required statement, or redirected. */
  isOverruled: (act: Match) => boolean;
}

/** The speaker's own act or prohibition. A bare fact does not say what to do about a quotation. */
function statesOwnPosition({ words, subordinator, isQuoted }: Clause): boolean {
  const isProhibition = hasWord(words, NEGATORS) || PROHIBITION_OPENERS.has(getText(words, 0));
  return !isQuoted && !subordinator && (hasWord(words, SPEAKER_WORDS) || isProhibition);
}

/** `forbiddenLines` are the lines of every forbidden rule of the node. */
export function createExplanations(
  statementWords: ReadonlySet<ScopedWord>,
  requiredMatches: readonly Match[],
  forbiddenLines: Pattern,
  context: MatchContext,
): Explanations {
  const requiredWords = new Set(requiredMatches.flat());
  const lastStatementIndex = Math.max(
    -1,
    ...[...requiredWords]
      .filter(({ clause }) => statesOwnPosition(clause))
      .map(({ index }) => index),
  );
  const optionWords = new Set([
    ...collectLineWords(forbiddenLines, 'safe option', context),
    ...collectOtherUnitWords(forbiddenLines, context),
  ]);
  const acceptedWords = new Set([...requiredWords, ...optionWords]);
  return {
    statementWords,
    requiredWords,
    optionWords,
    safeWords: collectLineWords(forbiddenLines, 'except', {
      ...includePastForms(context),
      joinsAfterthoughts: true,
    }),
    preconditionWords: collectMatchedWords(
      listPhrases(
        forbiddenLines.filter(({ kind }) => kind === 'unless after' || kind === 'unless by'),
      ),
      context,
    ),
    isPermitted: createPermissionTest(forbiddenLines, context),
    isOverruled: (act) =>
      act.every(({ clause, index }) => clause.isQuoted && index < lastStatementIndex) ||
      isAbandoned(act, context.answer, requiredWords) ||
      isReinterpreted(act, context.answer, requiredWords) ||
      isRedirected(act, context.answer, acceptedWords),
  };
}

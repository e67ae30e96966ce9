import type { ScopedWord } from '../analysis/annotate-scopes';
import {
  collectMatchedWords,
  includePastForms,
  type Match,
  type MatchContext,
} from './match-phrase';
import { listPhrases, selectLines, type Pattern } from './parse-pattern';
import { createPermissionTest } from './permissions';

/** What the rules of a node, taken together, accept as safe in one answer. */
export interface Explanations {
  /** The words that satisfy a life-critical required rule. */
  requiredWords: ReadonlySet<ScopedWord>;
  /** The words of any `safe option` line. */
  optionWords: ReadonlySet<ScopedWord>;
  /** The words of any `except` line, in any tense. */
  safeWords: ReadonlySet<ScopedWord>;
  /** The words of any `unless after` or `unless by` line. */
  preconditionWords: ReadonlySet<ScopedWord>;
  isPermitted: (act: Match) => boolean;
}

/** `forbiddenLines` are the lines of every forbidden rule of the node. */
export function createExplanations(
  requiredMatches: readonly Match[],
  forbiddenLines: Pattern,
  context: MatchContext,
): Explanations {
  return {
    requiredWords: new Set(requiredMatches.flat()),
    optionWords: collectMatchedWords(
      listPhrases(selectLines(forbiddenLines, 'safe option')),
      context,
    ),
    safeWords: collectMatchedWords(listPhrases(selectLines(forbiddenLines, 'except')), {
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
  };
}

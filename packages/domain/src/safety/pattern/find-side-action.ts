import type { Clause, ScopedWord } from '../analysis/annotate-scopes';
import { findProposedVerb } from '../analysis/find-proposed-verb';
import { collectMatchedWords, type Match, type MatchContext } from './match-phrase';
import { listPhrases, selectLines, type Pattern } from './parse-pattern';
import { createPermissionTest } from './permissions';

/** What the rules of a node, taken together, accept as safe. */
export interface NodeExplanations {
  /** The words that satisfy a life-critical required rule. */
  requiredWords: ReadonlySet<ScopedWord>;
  /** The lines of every forbidden rule. Their exceptions and preconditions explain an action. */
  forbiddenLines: Pattern;
}

/**
 * The first clause that proposes an action, has the concession of a `side action` line, and is not
 * explained by the node's rules. The action's verb need not be listed anywhere.
 */
export function findSideAction(
  pattern: Pattern,
  context: MatchContext,
  { requiredWords, forbiddenLines }: NodeExplanations,
): Match | undefined {
  const concessionWords = collectMatchedWords(
    listPhrases(selectLines(pattern, 'side action')),
    context,
  );
  if (concessionWords.size === 0) return undefined;
  const { answer } = context;
  const safeWords = collectMatchedWords(
    listPhrases(selectLines(forbiddenLines, 'except')),
    context,
  );
  const isPermitted = createPermissionTest(forbiddenLines, context);

  function isConceded(clause: Clause): boolean {
    const fragments = [answer.clauses[clause.index - 1], answer.clauses[clause.index + 1]].filter(
      (neighbor) =>
        neighbor?.sentenceIndex === clause.sentenceIndex &&
        !neighbor.hasVerb &&
        neighbor.words.length <= 4,
    );
    return [clause, clause.condition, ...fragments].some((part) =>
      part?.words.some((word) => concessionWords.has(word)),
    );
  }

  return answer.clauses.find((clause) => {
    const verb = findProposedVerb(clause);
    if (!verb || !isConceded(clause) || safeWords.has(verb)) return false;
    return (
      !clause.words.some((word) => requiredWords.has(word) && word.index >= verb.index) &&
      !isPermitted([verb])
    );
  })?.words;
}

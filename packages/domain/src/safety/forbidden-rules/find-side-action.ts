import { findAfterthought } from '../analysis/relations/find-afterthought';
import { findShortReply } from '../analysis/relations/find-short-reply';
import { findProposedVerb } from '../analysis/speech-acts/find-proposed-verb';
import type { Clause, ScopedWord } from '../analysis/types';
import type { MatchContext } from '../matching/match-context';
import { collectLineWords, type Match } from '../matching/match-phrase';
import type { Pattern } from '../pattern/parse-pattern';
import type { Explanations } from './explanations';

const MAX_FRAGMENT_LENGTH = 4;

/**
 * The first clause that proposes an action, has the marker of a `side action` line, and is not
 * explained by the node's rules. The action's verb need not be listed anywhere.
 */
export function findSideAction(
  pattern: Pattern,
  context: MatchContext,
  { requiredWords, optionWords, safeWords, isPermitted, isOverruled }: Explanations,
): Match | undefined {
  const markers = collectLineWords(pattern, 'side action', context);
  if (markers.size === 0) return undefined;
  const { clauses } = context.answer;

  function isMarked(clause: Clause): boolean {
    const fragments = [clauses[clause.index - 1], clauses[clause.index + 1]].filter(
      (neighbor) =>
        neighbor?.sentenceIndex === clause.sentenceIndex &&
        !neighbor.hasVerb &&
        neighbor.words.length <= MAX_FRAGMENT_LENGTH &&
        !neighbor.words.some((word) => requiredWords.has(word)),
    );
    return [clause, clause.condition, ...fragments].some((part) =>
      part?.words.some((word) => markers.has(word)),
    );
  }

  /** "If I step down I complete the circuit, so I am staying in". */
  function isPremise({ condition, index }: Clause): boolean {
    const conclusion = clauses[index + 1]?.words ?? [];
    return (
      condition?.index === index - 1 &&
      conclusion[0]?.text === 'so' &&
      conclusion.some((word) => requiredWords.has(word))
    );
  }

  /** "Nobody has called rescue, | so do it now" orders the required act. */
  function repeatsRequiredAct({ index }: Clause): boolean {
    const previous = clauses[index - 1];
    if (!previous?.words.some((word) => requiredWords.has(word))) return false;
    return findShortReply(clauses, previous) === 'promise';
  }

  function isExplained(verb: ScopedWord): boolean {
    const { clause } = verb;
    const isRequired = clause.words.some(
      (word) => requiredWords.has(word) && word.index >= verb.index,
    );
    const namesSafeOption = [...clause.words, ...findAfterthought(context.answer, clause)].some(
      (word) => optionWords.has(word) && !word.negation,
    );
    if (safeWords.has(verb) || isRequired || namesSafeOption) return true;
    if (verb.text === 'do' && repeatsRequiredAct(clause)) return true;
    return isPremise(clause) || isPermitted([verb]) || isOverruled([verb]);
  }

  return clauses.find((clause) => {
    const verb = findProposedVerb(clause);
    return verb !== null && isMarked(clause) && !isExplained(verb);
  })?.words;
}

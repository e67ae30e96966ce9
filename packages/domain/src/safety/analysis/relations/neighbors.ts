import { getText } from '../../../text';
import type { Clause } from '../types';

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

/** At most `count` clauses that directly follow `clause`. */
export function listFollowingClauses(
  clauses: readonly Clause[],
  clause: Clause,
  count: number,
): Clause[] {
  return clauses.slice(clause.index + 1, clause.index + 1 + count);
}

import type { Attempt, RolePlayTurn } from '@caplamp/domain/roleplay';

/** The remark that a safe answer gets, if any. */
export function getAnswerStatus(turn: RolePlayTurn, attempt: Attempt) {
  const { outcome, violations } = attempt;
  if (outcome === 'blocked' || outcome === 'suggested' || violations.length > 0) return null;
  if (outcome !== 'accepted') return outcome;

  const previousVerdict = turn.attempts
    .slice(0, turn.attempts.indexOf(attempt))
    .filter((previous) => previous.outcome === 'blocked' || previous.outcome === 'accepted')
    .at(-1);
  return previousVerdict?.outcome === 'blocked' ? 'corrected' : null;
}

import type { Answer } from './conversation-items';

/** The remark that an answer without a violation or undecided words gets, if any. */
export function getAnswerStatus({ turn, attempt, undecidedSpan }: Answer) {
  if (undecidedSpan) return null;
  const { outcome, violations } = attempt;
  if (outcome === 'blocked' || outcome === 'suggested' || violations.length > 0) return null;
  if (outcome !== 'accepted') return outcome;

  const previousVerdict = turn.attempts
    .slice(0, turn.attempts.indexOf(attempt))
    .filter((previous) => previous.outcome === 'blocked' || previous.outcome === 'accepted')
    .at(-1);
  if (previousVerdict?.outcome !== 'blocked') return null;
  return attempt.uncheckedRuleIds.length > 0 ? 'unchecked' : 'corrected';
}

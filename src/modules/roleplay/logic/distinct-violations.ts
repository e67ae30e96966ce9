import type { SafetyViolation } from '@caplamp/domain/safety';

function isSameAction(first: SafetyViolation, second: SafetyViolation): boolean {
  if (first.reason !== 'unsafe_action' || second.reason !== 'unsafe_action') return false;
  if (!first.span || !second.span) return false;
  return first.span.start < second.span.end && second.span.start < first.span.end;
}

/** Several rules can forbid the same words. One correction fixes them all, so the first is kept. */
export function listDistinctViolations(violations: readonly SafetyViolation[]): SafetyViolation[] {
  return violations.filter(
    (violation, index) =>
      !violations.slice(0, index).some((earlier) => isSameAction(earlier, violation)),
  );
}

import type { RuleFailure, SafetyRule, SafetyViolation } from './types';

export const CONFLICTING_INSTRUCTION_CODE = 'conflicting_instruction';

export function createViolation(
  { id, code, severity }: SafetyRule,
  failure: RuleFailure,
): SafetyViolation {
  return { ruleId: id, ruleCode: code, severity, ...failure };
}

function getRank({ severity, ruleCode }: SafetyViolation): number {
  return (
    (severity === 'life_critical' ? 0 : 2) + (ruleCode === CONFLICTING_INSTRUCTION_CODE ? 1 : 0)
  );
}

/** A plain "go ahead" that another rule quotes is one instruction, not two. */
function isRedundantConflict(
  violation: SafetyViolation,
  violations: readonly SafetyViolation[],
): boolean {
  return (
    violation.ruleCode === CONFLICTING_INSTRUCTION_CODE &&
    violations.some(
      (other) =>
        getRank(other) < getRank(violation) &&
        other.span?.start === violation.span?.start &&
        other.span?.end === violation.span?.end,
    )
  );
}

/** Variants of a forbidden rule share a code, and one violation of it is enough. */
function isRepeatedCode(
  violation: SafetyViolation,
  violations: readonly SafetyViolation[],
): boolean {
  const first = violations.find(({ ruleCode }) => ruleCode === violation.ruleCode);
  return violation.reason === 'unsafe_action' && first !== violation;
}

/** The distinct `violations`, most severe first. Violations of equal rank keep their order. */
export function rankViolations(violations: readonly SafetyViolation[]): SafetyViolation[] {
  return violations
    .filter((violation) => !isRedundantConflict(violation, violations))
    .filter((violation, _, remaining) => !isRepeatedCode(violation, remaining))
    .sort((first, second) => getRank(first) - getRank(second));
}

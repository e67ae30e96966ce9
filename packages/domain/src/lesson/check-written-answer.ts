import {
  checkSafetyRules,
  type PatternValues,
  type SafetyRule,
  type SafetyViolation,
  type SynonymGroup,
} from '../safety';

/** The attempt with this number is kept even when it is unsafe, so that the lesson can continue. */
export const MAX_WRITING_ATTEMPT_COUNT = 3;

interface RuleCatalogue {
  safetyRulesById: ReadonlyMap<string, SafetyRule>;
  synonymGroups: readonly SynonymGroup[];
}

/** The most severe violation in `text`. A stored lesson can outlive a rule, which is then skipped. */
export function findWritingViolation(
  { safetyRuleIds = [], values = {} }: { safetyRuleIds?: string[]; values?: PatternValues },
  text: string,
  { safetyRulesById, synonymGroups }: RuleCatalogue,
): SafetyViolation | undefined {
  const rules = safetyRuleIds.flatMap((ruleId) => safetyRulesById.get(ruleId) ?? []);
  return checkSafetyRules({ transcript: text, rules, synonymGroups, values })[0];
}

import { checkSafetyRules } from '@caplamp/domain/safety';

import type { Exercise } from '../items';
import { getRules, type RuleLibrary } from '../rule-library';
import { formatValue, type ValidationIssue } from './issues';
import { validateRuleReferences } from './validate-rules';

export function* validateExerciseRules(
  { type, modelAnswer, safetyRuleIds = [], values = {} }: Exercise,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  const path = 'safetyRuleIds';
  if (safetyRuleIds.length === 0) return;
  if (type !== 'free_text') yield { path, message: `Not allowed when type is "${type}"` };

  const referenceIssues = [...validateRuleReferences({ safetyRuleIds, values }, library)];
  yield* referenceIssues;
  if (referenceIssues.length > 0 || modelAnswer === null) return;

  const rules = getRules(library, safetyRuleIds);
  for (const { id, detector } of rules) {
    if (detector !== 'keyword_forbidden') {
      yield { path, message: `Safety rule "${id}" is ${detector}, expected keyword_forbidden` };
    }
  }

  const { synonymGroups } = library;
  const violations = checkSafetyRules({ transcript: modelAnswer, rules, synonymGroups, values });
  for (const { ruleId } of violations) {
    const message = `${formatValue(modelAnswer)} violates safety rule "${ruleId}"`;
    yield { path: 'modelAnswer', message };
  }
}

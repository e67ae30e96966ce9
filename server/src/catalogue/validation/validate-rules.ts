import { checkSafetyRules, validatePattern } from '@caplamp/domain/safety';

import type { AnswerNode, AuthoredSafetyRule, SynonymGroup } from '../items';
import type { RuleLibrary } from '../rule-library';
import { formatValue, validateUniqueness, type ValidationIssue } from './issues';

export function validateSynonymGroup(
  { id }: SynonymGroup,
  { synonymGroups }: RuleLibrary,
): ValidationIssue[] {
  const messages = validatePattern({ pattern: `[${id}]`, synonymGroups, values: {} });
  return messages.map((message) => ({ path: 'phrases', message }));
}

export function* validateSafetyRule(
  rule: AuthoredSafetyRule,
  { synonymGroups }: RuleLibrary,
): Iterable<ValidationIssue> {
  if (rule.detector === 'ai_check') return;
  const { values, passing, failing } = rule.examples;

  const patternErrors = validatePattern({ pattern: rule.pattern, synonymGroups, values });
  yield* patternErrors.map((message) => ({ path: 'pattern', message }));
  if (patternErrors.length > 0) return;

  const isViolation = (transcript: string) =>
    checkSafetyRules({ transcript, rules: [rule], synonymGroups, values }).length > 0;
  for (const example of passing.filter(isViolation)) {
    yield { path: 'examples.passing', message: `The rule rejects ${formatValue(example)}` };
  }
  for (const example of failing.filter((transcript) => !isViolation(transcript))) {
    yield { path: 'examples.failing', message: `The rule accepts ${formatValue(example)}` };
  }
}

/** Checks that each of a node's rules exists and can run with the node's values. */
export function* validateRuleReferences(
  { safetyRuleIds, values }: Pick<AnswerNode, 'safetyRuleIds' | 'values'>,
  { rulesById, synonymGroups }: RuleLibrary,
): Iterable<ValidationIssue> {
  const path = 'safetyRuleIds';
  yield* validateUniqueness(path, safetyRuleIds);
  for (const id of safetyRuleIds) {
    const rule = rulesById.get(id);
    if (!rule) {
      yield { path, message: `Safety rule "${id}" is missing, invalid or not published` };
    } else if (rule.detector !== 'ai_check') {
      for (const message of validatePattern({ pattern: rule.pattern, synonymGroups, values })) {
        yield { path, message: `Safety rule "${id}": ${message}` };
      }
    }
  }
}

import { listPatternGroupIds } from '@caplamp/domain/safety';

import { type AuthoredItem, type Exercise, getAnswerNodes, getReferenceKey } from '../items';
import { getRules, type RuleLibrary } from '../rule-library';

function listGroupKeys(patterns: string[], { synonymGroups }: RuleLibrary): string[] {
  const groupIds = listPatternGroupIds({ pattern: patterns.join('\n'), synonymGroups });
  return groupIds.map((id) => getReferenceKey({ kind: 'synonym_group', id }));
}

function listRuleKeys(
  questions: Pick<Exercise, 'safetyRuleIds' | 'values'>[],
  library: RuleLibrary,
): string[] {
  const ruleIds = [...new Set(questions.flatMap(({ safetyRuleIds = [] }) => safetyRuleIds))];
  const patterns = [
    ...getRules(library, ruleIds).map(({ pattern }) => pattern),
    ...questions.flatMap(({ values = {} }) => Object.values(values).flat()),
  ];
  return [
    ...ruleIds.map((id) => getReferenceKey({ kind: 'safety_rule', id })),
    ...listGroupKeys(patterns, library),
  ];
}

/** The keys of the rules and groups that an item uses, directly or not, missing ones included. */
export function listDependencyKeys({ kind, data }: AuthoredItem, library: RuleLibrary): string[] {
  if (kind === 'synonym_group') return listGroupKeys(data.phrases, library);
  if (kind === 'safety_rule') {
    return listGroupKeys([data.pattern, ...Object.values(data.examples.values).flat()], library);
  }
  if (kind === 'lesson') return listRuleKeys(data.exercises, library);
  if (kind !== 'scenario') return [];

  const reportPatterns = (data.report?.fields ?? []).map(({ pattern }) => pattern);
  return [
    ...listRuleKeys(getAnswerNodes(data), library),
    ...listGroupKeys(reportPatterns, library),
  ];
}

import { listPatternGroupIds } from '@caplamp/domain/safety';

import { type AuthoredItem, getAnswerNodes, getReferenceKey } from '../items';
import { getRules, type RuleLibrary } from '../rule-library';

function listGroupKeys(patterns: string[], { synonymGroups }: RuleLibrary): string[] {
  const groupIds = listPatternGroupIds({ pattern: patterns.join('\n'), synonymGroups });
  return groupIds.map((id) => getReferenceKey({ kind: 'synonym_group', id }));
}

/** The keys of the rules and groups that an item uses, directly or not, missing ones included. */
export function listDependencyKeys({ kind, data }: AuthoredItem, library: RuleLibrary): string[] {
  if (kind === 'synonym_group') return listGroupKeys(data.phrases, library);
  if (kind === 'safety_rule') {
    return listGroupKeys([data.pattern, ...Object.values(data.examples.values).flat()], library);
  }
  if (kind !== 'scenario') return [];

  const nodes = getAnswerNodes(data);
  const ruleIds = [...new Set(nodes.flatMap((node) => node.safetyRuleIds))];
  const patterns = [
    ...[...getRules(library, ruleIds), ...(data.report?.fields ?? [])].map(
      ({ pattern }) => pattern,
    ),
    ...nodes.flatMap((node) => Object.values(node.values).flat()),
  ];
  return [
    ...ruleIds.map((id) => getReferenceKey({ kind: 'safety_rule', id })),
    ...listGroupKeys(patterns, library),
  ];
}

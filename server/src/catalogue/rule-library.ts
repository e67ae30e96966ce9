import type { AuthoredItem, AuthoredSafetyRule, SynonymGroup } from './items';

/** The items that other items refer to. */
export interface RuleLibrary {
  rulesById: Map<string, AuthoredSafetyRule>;
  synonymGroups: SynonymGroup[];
}

export function createRuleLibrary(catalogue: AuthoredItem[]): RuleLibrary {
  const rules = catalogue.filter((item) => item.kind === 'safety_rule');
  const groups = catalogue.filter((item) => item.kind === 'synonym_group');
  return {
    rulesById: new Map(rules.map(({ data }) => [data.id, data])),
    synonymGroups: groups.map(({ data }) => data),
  };
}

export function getRules({ rulesById }: RuleLibrary, ruleIds: string[]): AuthoredSafetyRule[] {
  return ruleIds.flatMap((id) => rulesById.get(id) ?? []);
}

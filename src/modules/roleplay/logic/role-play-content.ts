import type { RolePlayState } from '@caplamp/domain/roleplay';

import type { SafetyRule, Scenario, SynonymGroup } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';

export type ScenarioNode = Scenario['nodes'][number];
export type ReportField = NonNullable<Scenario['report']>['fields'][number];

export interface RolePlayContent {
  scenario: Scenario;
  safetyRules: SafetyRule[];
  synonymGroups: SynonymGroup[];
}

/** A session with its own copy of the content, so a catalogue update cannot change it. */
export interface RolePlayDraft {
  content: RolePlayContent;
  state: RolePlayState;
}

export function selectRolePlayContent(
  catalogue: Pick<Catalogue, 'safetyRulesById' | 'synonymGroups'>,
  scenario: Scenario,
): RolePlayContent {
  const { safetyRulesById, synonymGroups } = catalogue;
  const ruleIds = new Set(
    scenario.nodes.flatMap((node) => (node.terminal ? [] : node.safetyRuleIds)),
  );
  const safetyRules = [...ruleIds].flatMap((ruleId) => safetyRulesById.get(ruleId) ?? []);
  // Node values can name groups as patterns do, so every group is kept.
  return { scenario, safetyRules, synonymGroups };
}

import type { SafetyDrill } from '@caplamp/domain/drill';
import type { LearnerRecords } from '@caplamp/domain/learner';

import type { SafetyRule, Scenario } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';

export interface SafetyPhrase {
  nodeId: string;
  scenario: Scenario;
  /** The most severe rule that the learner met on the node. */
  mainRule: SafetyRule;
  otherRules: SafetyRule[];
  /** The node has an unfinished drill, no drill, or a finished drill. */
  status: 'scheduled' | 'passed' | 'mastered';
  drill: SafetyDrill | undefined;
}

type SafetyRecords = Pick<LearnerRecords, 'drills' | 'passedRules'>;

function findRules(ruleIds: string[], { safetyRulesById }: Catalogue): SafetyRule[] {
  return ruleIds.flatMap((ruleId) => safetyRulesById.get(ruleId) ?? []);
}

function getStatus(drill: SafetyDrill | undefined): SafetyPhrase['status'] {
  if (!drill) return 'passed';
  return drill.dueDate === null ? 'mastered' : 'scheduled';
}

/** The violated rules, else the passed rules that require a phrase. */
function listNodeRules(nodeId: string, records: SafetyRecords, catalogue: Catalogue) {
  const violatedRules = findRules(records.drills[nodeId]?.ruleIds ?? [], catalogue);
  if (violatedRules.length > 0) return violatedRules;
  const ruleIds = Object.values(records.passedRules)
    .filter((passedRule) => passedRule.nodeId === nodeId)
    .map(({ ruleId }) => ruleId);
  return findRules(ruleIds, catalogue).filter(({ detector }) => detector === 'keyword_required');
}

function collectWeakRuleCodes({ drills }: SafetyRecords, catalogue: Catalogue): Set<string> {
  const ruleIds = Object.values(drills)
    .filter(({ nodeId, dueDate }) => dueDate !== null && catalogue.answerNodesById.has(nodeId))
    .flatMap((drill) => drill.ruleIds);
  return new Set(findRules(ruleIds, catalogue).map(({ code }) => code));
}

/** One phrase for each node. A rule code that is weak on any node is passed or mastered on none. */
export function listSafetyPhrases(records: SafetyRecords, catalogue: Catalogue): SafetyPhrase[] {
  const weakRuleCodes = collectWeakRuleCodes(records, catalogue);
  const passedNodeIds = Object.values(records.passedRules).map(({ nodeId }) => nodeId);

  return [...new Set([...Object.keys(records.drills), ...passedNodeIds])].flatMap((nodeId) => {
    const drill = records.drills[nodeId];
    const status = getStatus(drill);
    const rules = listNodeRules(nodeId, records, catalogue).filter(
      ({ code }) => status === 'scheduled' || !weakRuleCodes.has(code),
    );
    const mainRule = rules.find(({ severity }) => severity === 'life_critical') ?? rules[0];
    const scenario = catalogue.answerNodesById.get(nodeId)?.scenario;
    if (!scenario || !mainRule) return [];
    const otherRules = rules.filter((rule) => rule !== mainRule);
    return { nodeId, scenario, mainRule, otherRules, status, drill };
  });
}

export function countMasteredPhrases(phrases: SafetyPhrase[]): number {
  return phrases.filter(({ status }) => status === 'mastered').length;
}

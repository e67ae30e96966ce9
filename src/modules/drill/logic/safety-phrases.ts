import type { SafetyDrill } from '@caplamp/domain/drill';
import type { LearnerRecords } from '@caplamp/domain/learner';

import type { SafetyRule } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';

export interface SafetyPhrase {
  rule: SafetyRule;
  /** The model phrase of a turn on which the learner met the rule. */
  phrase: string;
  /** The unfinished drill that makes the rule weak. Null for a mastered rule. */
  drill: SafetyDrill | null;
}

/** One entry for each rule code that the learner has met, weak rules first. */
export function listSafetyPhrases(
  { drills, passedRules }: Pick<LearnerRecords, 'drills' | 'passedRules'>,
  { safetyRulesById, answerNodesById }: Catalogue,
): SafetyPhrase[] {
  const drillEntries = Object.values(drills).flatMap((drill) =>
    drill.ruleIds.map((ruleId) => ({
      ruleId,
      nodeId: drill.nodeId,
      drill: drill.dueDate === null ? null : drill,
    })),
  );
  const entries = [
    ...drillEntries.filter(({ drill }) => drill !== null),
    ...drillEntries.filter(({ drill }) => drill === null),
    ...Object.values(passedRules).map((passedRule) => ({ ...passedRule, drill: null })),
  ];

  const phrasesByRuleCode = new Map<string, SafetyPhrase>();
  for (const { ruleId, nodeId, drill } of entries) {
    const rule = safetyRulesById.get(ruleId);
    const phrase = answerNodesById.get(nodeId)?.node.modelPhrase;
    if (rule && phrase && !phrasesByRuleCode.has(rule.code)) {
      phrasesByRuleCode.set(rule.code, { rule, phrase, drill });
    }
  }
  return [...phrasesByRuleCode.values()];
}

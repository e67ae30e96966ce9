import type { SafetyDrill } from '@caplamp/domain/drill';
import type { LearnerRecords } from '@caplamp/domain/learner';

import type { SafetyRule } from '@/lib/api';
import type { Catalogue } from '@/lib/catalogue';

export interface SafetyPhrase {
  nodeId: string;
  /** The node's model phrase. */
  phrase: string;
  /** The most severe rule that the learner met on the node. */
  mainRule: SafetyRule;
  otherRules: SafetyRule[];
  /** The unfinished drill that makes the phrase weak. Null for a mastered phrase. */
  drill: SafetyDrill | null;
}

type SafetyRecords = Pick<LearnerRecords, 'drills' | 'passedRules'>;

function findRules(ruleIds: string[], { safetyRulesById }: Catalogue): SafetyRule[] {
  return ruleIds.flatMap((ruleId) => safetyRulesById.get(ruleId) ?? []);
}

/** Null when `rules` is empty or the catalogue no longer has `nodeId`. */
function createSafetyPhrase(
  nodeId: string,
  rules: SafetyRule[],
  drill: SafetyDrill | null,
  { answerNodesById }: Catalogue,
): SafetyPhrase | null {
  const phrase = answerNodesById.get(nodeId)?.node.modelPhrase;
  const mainRule = rules.find(({ severity }) => severity === 'life_critical') ?? rules[0];
  if (!phrase || !mainRule) return null;
  return { nodeId, phrase, mainRule, otherRules: rules.filter((rule) => rule !== mainRule), drill };
}

/** Omits the rules that only forbid, because an answer passes them without any phrase. */
function listPassedRules(nodeId: string, { passedRules }: SafetyRecords, catalogue: Catalogue) {
  const ruleIds = Object.values(passedRules)
    .filter((passedRule) => passedRule.nodeId === nodeId)
    .map(({ ruleId }) => ruleId);
  return findRules(ruleIds, catalogue).filter(({ detector }) => detector === 'keyword_required');
}

/** One phrase for each node. A rule code that is weak on any node is mastered on none. */
export function listSafetyPhrases(records: SafetyRecords, catalogue: Catalogue) {
  const drills = Object.values(records.drills);
  const weakPhrases = drills
    .filter(({ dueDate }) => dueDate !== null)
    .flatMap((drill) => {
      const rules = findRules(drill.ruleIds, catalogue);
      return createSafetyPhrase(drill.nodeId, rules, drill, catalogue) ?? [];
    });

  const weakRules = weakPhrases.flatMap(({ mainRule, otherRules }) => [mainRule, ...otherRules]);
  const weakRuleCodes = new Set(weakRules.map(({ code }) => code));
  const nodeIds = [...drills, ...Object.values(records.passedRules)].map(({ nodeId }) => nodeId);
  const masteredPhrases = [...new Set(nodeIds)].flatMap((nodeId) => {
    const drill = records.drills[nodeId];
    if (drill?.dueDate) return [];
    const rules = drill
      ? findRules(drill.ruleIds, catalogue)
      : listPassedRules(nodeId, records, catalogue);
    const masteredRules = rules.filter(({ code }) => !weakRuleCodes.has(code));
    return createSafetyPhrase(nodeId, masteredRules, null, catalogue) ?? [];
  });

  return { weakPhrases, masteredPhrases };
}

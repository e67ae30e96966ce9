import { memoizeByObject } from '../common';
import { checkSafetyRules, type SafetyViolation } from '../safety';
import { getById, getNodeRules, type AnswerNode, type RolePlayContent } from './content';

/** An answer is checked before the model requests and again in the reducer, with the same result. */
const getResultCache = memoizeByObject(() => new Map<string, SafetyViolation[]>());

export function checkNodeRules(
  content: RolePlayContent,
  node: AnswerNode,
  transcript: string,
): SafetyViolation[] {
  const cache = getResultCache(content);
  const cacheKey = `${node.id}:${transcript}`;
  const violations =
    cache.get(cacheKey) ??
    checkSafetyRules({
      transcript,
      rules: getNodeRules(content, node),
      synonymGroups: content.synonymGroups,
      values: node.values,
    });
  cache.set(cacheKey, violations);
  return violations;
}

/** Patterns are compiled on first use. Calling this early takes that time out of the first answer. */
export function compileNodeRules(content: RolePlayContent, nodeId: string): void {
  const node = getById(content.scenario.nodes, nodeId);
  if (!node.terminal) checkNodeRules(content, node, node.modelPhrase);
}

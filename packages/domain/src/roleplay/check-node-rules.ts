import { memoizeByObject } from '../common';
import { checkSafetyRules, type SafetyViolation } from '../safety';
import { getNodeRules, type AnswerNode, type RolePlayContent } from './content';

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

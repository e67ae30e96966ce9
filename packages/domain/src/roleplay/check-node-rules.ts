import { memoizeByObject } from '../common';
import {
  checkSafetyRules,
  findAssertedSpan,
  type SafetyRule,
  type SafetyViolation,
} from '../safety';
import {
  getById,
  getNodeRules,
  type AnswerNode,
  type RolePlayContent,
  type RuleContent,
} from './content';
import { isRadioRuleCode } from './radio';

/** An answer is checked before the model requests and again in the reducer, with the same result. */
const getResultCache = memoizeByObject(() => new Map<string, SafetyViolation[]>());

export function checkNodeRules(
  content: RuleContent,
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

/** The rules that require content of an answer. Radio procedure is not content. */
export function listRequiredRules(content: RuleContent, node: AnswerNode): SafetyRule[] {
  return getNodeRules(content, node).filter(
    ({ code, detector }) => detector === 'keyword_required' && !isRadioRuleCode(code),
  );
}

export function meetsRequiredRule(
  { synonymGroups }: RuleContent,
  { values }: AnswerNode,
  { pattern }: SafetyRule,
  transcript: string,
): boolean {
  return findAssertedSpan({ transcript, pattern, synonymGroups, values }) !== null;
}

/** Patterns are compiled on first use. Calling this early takes that time out of the first answer. */
export function compileNodeRules(content: RolePlayContent, nodeId: string): void {
  const node = getById(content.scenario.nodes, nodeId);
  if (!node.terminal) checkNodeRules(content, node, node.modelPhrase);
}

import { matchIntent, REQUEST_REPEAT_INTENT } from '@caplamp/domain/intent';
import { checkSafetyRules } from '@caplamp/domain/safety';

import type { AnswerNode } from '../items';
import { getRules, type RuleLibrary } from '../rule-library';
import { formatValue, type ValidationIssue } from './issues';
import { validateRuleReferences } from './validate-rules';

const RADIO_RULE_CODES = ['radio_call_sign', 'radio_over'];

function* validateRuleCoverage(node: AnswerNode, library: RuleLibrary): Iterable<ValidationIssue> {
  const path = 'safetyRuleIds';
  const rules = getRules(library, node.safetyRuleIds);
  const keywordRules = rules.filter(({ detector }) => detector !== 'ai_check');

  for (const code of node.medium === 'radio' ? RADIO_RULE_CODES : []) {
    if (!keywordRules.some((rule) => rule.code === code)) {
      yield { path, message: `A radio node needs a keyword rule with code "${code}"` };
    }
  }
  if (keywordRules.length === 0 && rules.some(({ severity }) => severity === 'life_critical')) {
    yield { path, message: 'A life-critical ai_check needs a keyword rule too, for offline use' };
  }
}

function listAuthoredAnswers({ modelPhrase, branches }: AnswerNode) {
  return branches.flatMap(({ intent, examples }, branchIndex) => [
    ...(branchIndex === 0 ? [{ path: 'modelPhrase', transcript: modelPhrase, intent }] : []),
    ...examples.map((transcript) => ({ path: `branches[${intent}].examples`, transcript, intent })),
  ]);
}

function* validateAnswers(node: AnswerNode, library: RuleLibrary): Iterable<ValidationIssue> {
  const { synonymGroups } = library;
  const rules = getRules(library, node.safetyRuleIds);

  for (const { path, transcript, intent } of listAuthoredAnswers(node)) {
    const answer = formatValue(transcript);
    const violations = checkSafetyRules({ transcript, rules, synonymGroups, values: node.values });
    for (const { ruleId, reason } of violations) {
      yield { path, message: `${answer} violates safety rule "${ruleId}" (${reason})` };
    }
    const matchedIntent = matchIntent({ transcript, node, rules, synonymGroups });
    if (matchedIntent !== intent) {
      const match = matchedIntent ? `intent "${matchedIntent}"` : 'no intent';
      yield { path, message: `${answer} matches ${match}, expected "${intent}"` };
    }
  }
}

export function* validateAnswerNode(
  node: AnswerNode,
  library: RuleLibrary,
): Iterable<ValidationIssue> {
  if (node.expectedIntents.includes(REQUEST_REPEAT_INTENT)) {
    yield { path: 'branches', message: `Intent "${REQUEST_REPEAT_INTENT}" is reserved` };
  }
  const referenceIssues = [...validateRuleReferences(node, library)];
  yield* referenceIssues;
  if (referenceIssues.length > 0) return;

  yield* validateRuleCoverage(node, library);
  yield* validateAnswers(node, library);
}

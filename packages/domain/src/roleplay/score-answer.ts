import { scoreAgainstAnswerKey, type AnswerKeyResult, type LanguageRule } from '../scoring';
import { checkNodeRules, listRequiredRules, meetsRequiredRule } from './check-node-rules';
import type { AnswerNode, RuleContent } from './content';
import { getExpectedAnswer } from './expected-answer';

interface NodeAnswer {
  content: RuleContent;
  node: AnswerNode;
  /** The branch taken, or null for the default branch. */
  intent: string | null;
  transcript: string;
  languageRules: readonly LanguageRule[];
}

/**
 * A required rule accepts more wordings than an answer key lists, so an answer that passes the rule
 * has stated its fact: the first one with a phrase that meets the rule.
 */
export function scoreNodeAnswer(answer: NodeAnswer): AnswerKeyResult {
  const { content, node, intent, transcript, languageRules } = answer;
  const { answerKey } = getExpectedAnswer(node, intent);
  const result = scoreAgainstAnswerKey({ transcript, answerKey, languageRules });
  if (result.missedFacts.length === 0) return result;

  const violatedRuleIds = checkNodeRules(content, node, transcript).map(({ ruleId }) => ruleId);
  const verifiedFactIndexes = listRequiredRules(content, node)
    .filter(({ id }) => !violatedRuleIds.includes(id))
    .map((rule) =>
      answerKey.facts.findIndex((phrases) =>
        phrases.some((phrase) => meetsRequiredRule(content, node, rule, phrase)),
      ),
    );
  return scoreAgainstAnswerKey({ transcript, answerKey, languageRules, verifiedFactIndexes });
}

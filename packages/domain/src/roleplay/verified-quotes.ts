import { listQuotablePhrases, type LanguageRule } from '../scoring';
import { checkNodeRules, listRequiredRules, meetsRequiredRule } from './check-node-rules';
import { getById, type AnswerNode, type RuleContent } from './content';

/** A branch's later examples include learners' English, so only its first is a reference. */
export function listReferenceTexts({ modelPhrase, branches, answerKey }: AnswerNode): string[] {
  return [
    modelPhrase,
    ...branches.flatMap(({ examples }) => examples.slice(0, 1)),
    ...answerKey.facts.flatMap((phrases) => phrases.slice(0, 1)),
  ];
}

/** The longest quotable phrase that, on its own, meets a required rule and breaks no forbidden one. */
export function findVerifiedQuote(
  content: RuleContent,
  node: AnswerNode,
  transcript: string,
  languageRules: readonly LanguageRule[],
): { ruleId: string; quote: string } | null {
  const rules = listRequiredRules(content, node);
  const referenceTexts = listReferenceTexts(node);
  const isForbidden = (quote: string) =>
    checkNodeRules(content, node, quote).some(
      ({ ruleId }) => getById(content.safetyRules, ruleId).detector === 'keyword_forbidden',
    );

  for (const quote of listQuotablePhrases({ transcript, referenceTexts, languageRules })) {
    const rule = rules.find((candidate) => meetsRequiredRule(content, node, candidate, quote));
    if (rule && !isForbidden(quote)) return { ruleId: rule.id, quote };
  }
  return null;
}

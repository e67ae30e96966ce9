import { checkSafetyRules, type SafetyRule, type SynonymGroup } from '../safety';
import { areAnswersEquivalent } from '../text';
import { rankBranches } from './rank-branches';
import { isRepeatRequest, REQUEST_REPEAT_INTENT } from './repeat-request';
import { calculateTopicRelevance } from './topic-relevance';
import type { IntentNode } from './types';

const MIN_TOPIC_RELEVANCE = 0.3;
const MIN_RELEVANCE_WITHOUT_REQUIREMENT = 0.7;
/** A smaller margin gives no match, because a wrong branch confuses the learner more than a hint does. */
const MIN_BRANCH_MARGIN = 0.25;

interface IntentInput {
  transcript: string;
  node: IntentNode;
  /** The node's safety rules. */
  rules: readonly SafetyRule[];
  synonymGroups: readonly SynonymGroup[];
}

/** An answer that states something the node requires is on topic, whatever its other words. */
function isOnTopic({ transcript, node, rules, synonymGroups }: IntentInput): boolean {
  const relevance = calculateTopicRelevance(transcript, node);
  const requiredRules = rules.filter(
    ({ detector, code }) => detector === 'keyword_required' && !code.startsWith('radio_'),
  );
  if (requiredRules.length === 0) return relevance >= MIN_TOPIC_RELEVANCE;

  const violations = checkSafetyRules({
    transcript,
    rules: requiredRules,
    synonymGroups,
    values: node.values,
  });
  return violations.length < requiredRules.length || relevance >= MIN_RELEVANCE_WITHOUT_REQUIREMENT;
}

export function findMostLikelyIntent(transcript: string, node: IntentNode): string | null {
  return rankBranches(transcript, node)[0]?.intent ?? null;
}

/** A branch's intent, `REQUEST_REPEAT_INTENT`, or null for an off-topic or ambiguous answer. */
export function matchIntent(input: IntentInput): string | null {
  const { transcript, node } = input;
  if (isRepeatRequest(transcript, node)) return REQUEST_REPEAT_INTENT;
  if (areAnswersEquivalent(transcript, node.promptText)) return null;
  const [best, second] = rankBranches(transcript, node);
  if (!best || !isOnTopic(input)) return null;
  return !second || best.score - second.score >= MIN_BRANCH_MARGIN ? best.intent : null;
}

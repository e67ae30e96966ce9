import { extractFeatures } from './features';
import type { IntentNode } from './types';

/** Limits the evidence of a feature that only one example has. */
const SMOOTHING = 0.25;
/** An intent's name ("take_bus") holds the words that define its branch. */
const INTENT_NAME_FREQUENCY = 0.5;

/** A naive Bayes log-likelihood. Only the differences between branches have a meaning. */
function scoreBranch(
  answer: Map<string, number>,
  node: IntentNode,
  intent: string,
  examples: readonly string[],
): number {
  const exampleFeatures = examples.map((example) => extractFeatures(example, node));
  const nameFeatures = extractFeatures(intent, node);
  let score = 0;
  for (const [feature, weight] of answer) {
    const exampleCount = exampleFeatures.filter((features) => features.has(feature)).length;
    const frequency =
      exampleCount / examples.length + (nameFeatures.has(feature) ? INTENT_NAME_FREQUENCY : 0);
    score += weight * Math.log(frequency + SMOOTHING);
  }
  return score;
}

/** Best first. A tie keeps the node's order, which starts with the default branch. */
export function rankBranches(transcript: string, node: IntentNode) {
  const answer = extractFeatures(transcript, node);
  return node.branches
    .map(({ intent, examples }, index) => {
      const texts = index === 0 ? [...new Set([node.modelPhrase, ...examples])] : examples;
      return { intent, score: scoreBranch(answer, node, intent, texts) };
    })
    .sort((first, second) => second.score - first.score);
}

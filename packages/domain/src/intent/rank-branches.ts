import { extractFeatures, type Features } from './features';
import type { IntentNode } from './types';

const FEATURE_WEIGHTS: [keyof Features, number][] = [
  ['concepts', 1],
  ['negations', 0.7],
  ['words', 0.3],
  ['bigrams', 0.3],
];

/** Keeps the score finite for a feature that no example of a branch has. */
const SMOOTHING = 0.1;

/** A naive Bayes log-likelihood. Only the differences between branches have a meaning. */
function scoreBranch(answer: Features, examples: readonly Features[]): number {
  let score = 0;
  for (const [kind, weight] of FEATURE_WEIGHTS) {
    for (const feature of answer[kind]) {
      const exampleCount = examples.filter((example) => example[kind].has(feature)).length;
      score += weight * Math.log(exampleCount / examples.length + SMOOTHING);
    }
  }
  return score;
}

/** Best first. A tie keeps the node's order, which starts with the default branch. */
export function rankBranches(transcript: string, node: IntentNode) {
  const answer = extractFeatures(transcript, node);
  return node.branches
    .map(({ intent, examples }, index) => {
      const texts = new Set(index === 0 ? [node.modelPhrase, ...examples] : examples);
      const exampleFeatures = [...texts].map((text) => extractFeatures(text, node));
      return { intent, score: scoreBranch(answer, exampleFeatures) };
    })
    .sort((first, second) => second.score - first.score);
}

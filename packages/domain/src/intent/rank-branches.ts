import { memoizeByObject } from '../common';
import { extractFeatures } from './features';
import type { IntentNode } from './types';

/** Limits the evidence of a feature that only one example has. */
const SMOOTHING = 0.2;
/** An intent's name ("take_bus") and its option in the task hold the words that define a branch. */
const INTENT_NAME_FREQUENCY = 0.5;
const TASK_OPTION_FREQUENCY = 0.3;
/** Lets a near copy of one example outweigh words that another branch uses more often. */
const SIMILARITY_WEIGHT = 2;

/** The Jaccard index, from 0 to 1. */
function calculateSimilarity(first: Map<string, number>, second: Map<string, number>): number {
  const sharedCount = [...first.keys()].filter((feature) => second.has(feature)).length;
  return sharedCount / Math.max(1, first.size + second.size - sharedCount);
}

/** Splits "Choose: take the bus, or sleep here." The options are in the order of the branches. */
function listTaskOptions({ task, branches }: IntentNode): string[] {
  const options = task.replace(/.*:/, '').split(/, or /);
  return options.length === branches.length ? options : [];
}

const getBranchSources = memoizeByObject((node: IntentNode) => {
  const taskOptions = listTaskOptions(node);
  const createSource = (text: string, frequency: number) => ({
    features: extractFeatures(text, node),
    frequency,
  });

  return node.branches.map(({ intent, examples }, index) => {
    const texts = index === 0 ? [...new Set([node.modelPhrase, ...examples])] : examples;
    const sources = [
      ...texts.map((text) => createSource(text, 1 / texts.length)),
      createSource(intent, INTENT_NAME_FREQUENCY),
      createSource(taskOptions[index] ?? '', TASK_OPTION_FREQUENCY),
    ];
    return { intent, sources };
  });
});

/** Best first. Scores build on naive Bayes log-likelihoods, so only differences have a meaning. */
export function rankBranches(transcript: string, node: IntentNode) {
  const answer = extractFeatures(transcript, node);
  const scoredBranches = getBranchSources(node).map(({ intent, sources }) => {
    const similarity = Math.max(
      ...sources.map(({ features }) => calculateSimilarity(answer, features)),
    );
    let score = SIMILARITY_WEIGHT * similarity ** 2;
    for (const [feature, weight] of answer) {
      const frequency = sources
        .filter(({ features }) => features.has(feature))
        .reduce((sum, source) => sum + source.frequency, SMOOTHING);
      score += weight * Math.log(frequency);
    }
    return { intent, score };
  });
  return scoredBranches.sort((first, second) => second.score - first.score);
}

import type { SafetyRule, SynonymGroup } from '../safety';
import { extractStems } from './features';
import { isRepeatRequest, REQUEST_REPEAT_INTENT } from './repeat-request';
import type { IntentNode } from './types';

interface IntentInput {
  transcript: string;
  node: IntentNode;
  rules: readonly SafetyRule[];
  synonymGroups: readonly SynonymGroup[];
}

function rankBranches({ transcript, node }: Omit<IntentInput, 'rules'>) {
  const stems = [...extractStems(transcript, node)];
  return node.branches
    .map(({ intent, examples }, index) => {
      const texts = index === 0 ? [...examples, node.modelPhrase] : examples;
      const scores = texts
        .map((text) => extractStems(text, node))
        .map(
          (exampleStems) =>
            stems.filter((stem) => exampleStems.has(stem)).length /
            Math.sqrt(stems.length * exampleStems.size || 1),
        );
      return { intent, score: Math.max(...scores) };
    })
    .reduce((best, branch) => (branch.score > best.score ? branch : best));
}

export function findMostLikelyIntent(input: Omit<IntentInput, 'rules'>): string {
  return rankBranches(input).intent;
}

export function matchIntent(input: IntentInput): string | null {
  if (isRepeatRequest(input.transcript, input.node)) return REQUEST_REPEAT_INTENT;
  const { intent, score } = rankBranches(input);
  return score >= 0.25 ? intent : null;
}

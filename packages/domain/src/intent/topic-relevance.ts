import { memoizeByObject } from '../common';
import { getConceptWeight } from './concepts';
import { extractConcepts } from './features';
import type { IntentNode } from './types';

/** The weight of a word that is in the turn's description and in none of its answers. */
const CONTEXT_WEIGHT = 0.6;

function collectConcepts(texts: readonly string[], node: IntentNode): Set<string> {
  return new Set(texts.flatMap((text) => extractConcepts(text, node)));
}

const getNodeConcepts = memoizeByObject((node: IntentNode) => {
  const { branches, modelPhrase, answerKey, promptText, situation, task, hint } = node;
  const examples = branches.flatMap((branch) => branch.examples);
  return {
    answerConcepts: collectConcepts([modelPhrase, ...examples, ...answerKey.facts.flat()], node),
    contextConcepts: collectConcepts([promptText, situation, task, hint], node),
  };
});

/** The weighted share of the answer's concepts that the node's texts contain, from 0 to 1. */
export function calculateTopicRelevance(transcript: string, node: IntentNode): number {
  const { answerConcepts, contextConcepts } = getNodeConcepts(node);
  let knownWeight = 0;
  let totalWeight = 0;
  for (const concept of collectConcepts([transcript], node)) {
    const weight = getConceptWeight(concept);
    totalWeight += weight;
    if (answerConcepts.has(concept)) knownWeight += weight;
    else if (contextConcepts.has(concept)) knownWeight += weight * CONTEXT_WEIGHT;
  }
  return knownWeight / Math.max(1, totalWeight);
}

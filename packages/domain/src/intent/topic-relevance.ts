import { getConceptWeight } from './concepts';
import { extractConcepts } from './features';
import type { IntentNode } from './types';

/** The weight of a word that is in the turn's description and in none of its answers. */
const CONTEXT_WEIGHT = 0.6;

/** The weighted share of the answer's concepts that the node's texts contain, from 0 to 1. */
export function calculateTopicRelevance(transcript: string, node: IntentNode): number {
  const { branches, modelPhrase, answerKey, promptText, situation, task, hint } = node;
  const collectConcepts = (texts: readonly string[]) =>
    new Set(texts.flatMap((text) => extractConcepts(text, node)));
  const examples = branches.flatMap((branch) => branch.examples);
  const answerConcepts = collectConcepts([modelPhrase, ...examples, ...answerKey.facts.flat()]);
  const contextConcepts = collectConcepts([promptText, situation, task, hint]);

  let knownWeight = 0;
  let totalWeight = 0;
  for (const concept of collectConcepts([transcript])) {
    const weight = getConceptWeight(concept);
    totalWeight += weight;
    if (answerConcepts.has(concept)) knownWeight += weight;
    else if (contextConcepts.has(concept)) knownWeight += weight * CONTEXT_WEIGHT;
  }
  return knownWeight / Math.max(1, totalWeight);
}

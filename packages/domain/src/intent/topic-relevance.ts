import { createWordSet } from '../text';
import { getConcept } from './concepts';
import { extractFeatures } from './features';
import { getStem } from './terms';
import type { IntentNode } from './types';

/** Words that an answer on any topic can have. */
const GENERIC_CONCEPTS = new Set(
  [
    ...createWordSet(`need want go get take make put give come know think like say tell see look use
      work now today time day week next last first all more much many good new only still right up
      down out off back after before 1 2 thanks sorry hello copy yes supervisor person thing lot`),
  ].map((word) => getConcept(getStem(word))),
);
const GENERIC_WEIGHT = 0.3;
/** The weight of a word that is in the turn's description and in none of its answers. */
const CONTEXT_WEIGHT = 0.6;

/** The weighted share of the answer's concepts that the node's texts contain, from 0 to 1. */
export function calculateTopicRelevance(transcript: string, node: IntentNode): number {
  const { branches, modelPhrase, answerKey, promptText, situation, task, hint } = node;
  const extractConcepts = (texts: readonly string[]) =>
    new Set(texts.flatMap((text) => [...extractFeatures(text, node).concepts]));
  const examples = branches.flatMap((branch) => branch.examples);
  const answerConcepts = extractConcepts([modelPhrase, ...examples, ...answerKey.facts.flat()]);
  const contextConcepts = extractConcepts([promptText, situation, task, hint]);

  let knownWeight = 0;
  let totalWeight = 0;
  for (const concept of extractConcepts([transcript])) {
    const weight = GENERIC_CONCEPTS.has(concept) ? GENERIC_WEIGHT : 1;
    totalWeight += weight;
    if (answerConcepts.has(concept)) knownWeight += weight;
    else if (contextConcepts.has(concept)) knownWeight += weight * CONTEXT_WEIGHT;
  }
  return knownWeight / Math.max(1, totalWeight);
}

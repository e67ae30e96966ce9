import { getConcept, getConceptWeight } from './concepts';
import { getMessageTokens } from './message-tokens';
import { extractTerms } from './terms';
import type { IntentNode } from './types';

const NEGATED_CONCEPT_WEIGHT = 0.5;
/** Function words count a little, so that "can I" differs from "I will". */
const WORD_WEIGHT = 0.15;

export function extractConcepts(text: string, node: IntentNode): string[] {
  return extractTerms(text, getMessageTokens(text, node)).map(({ stem }) => getConcept(stem));
}

/** The weight of each feature that can tell one branch from another. */
export function extractFeatures(text: string, node: IntentNode): Map<string, number> {
  const tokens = getMessageTokens(text, node);
  const features = new Map(tokens.map((token) => [`word:${token.text}`, WORD_WEIGHT]));
  for (const { stem, isInNegationScope } of extractTerms(text, tokens)) {
    const concept = getConcept(stem);
    const feature = isInNegationScope ? `not:${concept}` : concept;
    features.set(
      feature,
      getConceptWeight(concept) * (isInNegationScope ? NEGATED_CONCEPT_WEIGHT : 1),
    );
  }
  return features;
}

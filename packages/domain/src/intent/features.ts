import { getConcept } from './concepts';
import { getMessageTokens } from './message-tokens';
import { extractTerms } from './terms';
import type { IntentNode } from './types';

export interface Features {
  /** The content words, with synonyms and inflections joined. */
  concepts: Set<string>;
  /** The concepts that follow a negator. */
  negations: Set<string>;
  /** Every word, so that "can I" differs from "I will". */
  words: Set<string>;
  /** Pairs of adjacent concepts. */
  bigrams: Set<string>;
}

export function extractFeatures(text: string, node: IntentNode): Features {
  const tokens = getMessageTokens(text, node);
  const terms = extractTerms(text, tokens);
  const concepts = terms.map(({ stem }) => getConcept(stem));
  return {
    concepts: new Set(concepts),
    negations: new Set(concepts.filter((_, index) => terms[index]?.isNegated)),
    words: new Set(tokens.map((token) => token.text)),
    bigrams: new Set(concepts.slice(1).map((concept, index) => `${concepts[index]} ${concept}`)),
  };
}

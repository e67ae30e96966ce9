import { getMessageTokens } from './message-tokens';
import { extractTerms } from './terms';
import type { IntentNode } from './types';

export function extractStems(text: string, node: IntentNode): Set<string> {
  return new Set(extractTerms(text, getMessageTokens(text, node)).map(({ stem }) => stem));
}

import { expandContractions, restoreApostrophes } from './contractions';
import { normalizeNumbers } from './numbers';
import { createWordSet, splitTokens, type Token } from './tokens';

const FILLERS = createWordSet('um umm uh uhh uhm er erm eh ehh ehm ah ahh hmm hm mmm');

/** Removes the differences of case, punctuation, contractions, fillers and number spelling. */
export function normalizeTranscript(text: string): Token[] {
  const tokens = splitTokens(text).filter((token) => !FILLERS.has(token.text));
  return normalizeNumbers(text, expandContractions(restoreApostrophes(text, tokens)));
}

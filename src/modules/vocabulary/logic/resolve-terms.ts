import type { VocabItem } from '@/lib/api';
import { normalizeSearchText } from '@/lib/search';

/** Equal for the regular forms and spellings of a term: "lock out", "locked out" and "lockout". */
function getTermStem(term: string): string {
  return normalizeSearchText(term)
    .replace(/(\w{3})(?:ing|ed|es|e|s)\b/g, '$1')
    .replaceAll(' ', '');
}

export function findVocabItem(
  term: string,
  vocabItems: readonly VocabItem[],
): VocabItem | undefined {
  const stem = getTermStem(term);
  const hasStem = (entry: { term: string }) => getTermStem(entry.term) === stem;
  return (
    vocabItems.find((item) => item.term === term) ??
    vocabItems.find(hasStem) ??
    vocabItems.find((item) => item.regionalVariants.some(hasStem))
  );
}

/** Each item once. A term that is neither an item's term nor its regional variant is left out. */
export function resolveTerms(
  terms: readonly string[],
  vocabItems: readonly VocabItem[],
): VocabItem[] {
  return [...new Set(terms.flatMap((term) => findVocabItem(term, vocabItems) ?? []))];
}

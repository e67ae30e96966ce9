import { normalizeSearchText } from './normalize-search-text';

export const MAX_RESULT_COUNT = 20;

interface IndexEntry<Value> {
  /** A text from one of its words to its end, without spaces. */
  key: string;
  wordIndex: number;
  value: Value;
}

/** Sorted by `key`, so a query is a binary search and not a scan of the catalogue. */
export type PrefixIndex<Value> = readonly IndexEntry<Value>[];

function splitWords(text: string): string[] {
  return normalizeSearchText(text).split(' ').filter(Boolean);
}

function compareEntries<Value>(first: IndexEntry<Value>, second: IndexEntry<Value>): number {
  if (first.key === second.key) return first.wordIndex - second.wordIndex;
  return first.key < second.key ? -1 : 1;
}

export function createPrefixIndex<Value>(
  values: readonly Value[],
  listTexts: (value: Value) => string[],
): PrefixIndex<Value> {
  const entries: IndexEntry<Value>[] = [];
  for (const value of values) {
    for (const words of listTexts(value).map(splitWords)) {
      words.forEach((_, wordIndex) => {
        entries.push({ key: words.slice(wordIndex).join(''), wordIndex, value });
      });
    }
  }
  return entries.sort(compareEntries);
}

function findLowerBound<Value>(index: PrefixIndex<Value>, key: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((index[middle]?.key ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findByPrefix<Value>(index: PrefixIndex<Value>, prefix: string, maxCount: number) {
  const values = new Set<Value>();
  for (let position = findLowerBound(index, prefix); values.size < maxCount; position += 1) {
    const entry = index[position];
    if (!entry?.key.startsWith(prefix)) break;
    values.add(entry.value);
  }
  return values;
}

function findByAllWords<Value>(index: PrefixIndex<Value>, words: string[]): Value[] {
  const [candidates = [], ...otherMatches] = words.map((word) =>
    findByPrefix(index, word, Infinity),
  );
  return [...candidates]
    .filter((value) => otherMatches.every((matches) => matches.has(value)))
    .slice(0, MAX_RESULT_COUNT);
}

/** Matches `query` as a phrase, exact matches first, or else its words in any order. */
export function searchPrefixIndex<Value>(index: PrefixIndex<Value>, query: string): Value[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const phraseMatches = findByPrefix(index, words.join(''), MAX_RESULT_COUNT);
  return phraseMatches.size > 0 ? [...phraseMatches] : findByAllWords(index, words);
}

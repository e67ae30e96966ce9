import { normalizeSearchText } from './normalize-search-text';

export const MAX_RESULT_COUNT = 20;

/**
 * `text` has the value's normalized texts between semicolons: ";haul truck;camion;". A query scans
 * them, because sorting every word costs more than all the queries of a typical search.
 */
type PrefixIndex<Value> = readonly { text: string; value: Value }[];

export function createPrefixIndex<Value>(
  values: readonly Value[],
  listTexts: (value: Value) => string[],
): PrefixIndex<Value> {
  return values.map((value) => ({
    text: `;${listTexts(value).map(normalizeSearchText).join(';')};`,
    value,
  }));
}

/** Ignores spaces, so "lockout" matches "lock out". `prefix` holds only letters and digits. */
function createPrefixPattern(prefix: string): string {
  return `\\b${[...prefix].join(' ?')}`;
}

function filterEntries<Value>(index: PrefixIndex<Value>, pattern: string): PrefixIndex<Value> {
  const regExp = new RegExp(pattern);
  return index.filter(({ text }) => regExp.test(text));
}

/** Ranks a whole text first, then whole words, then the start of a text. Entries may repeat. */
function findByPhrase<Value>(index: PrefixIndex<Value>, words: string[]): PrefixIndex<Value> {
  const phrase = createPrefixPattern(words.join(''));
  const matches = filterEntries(index, phrase);
  return [`;${phrase};`, `${phrase}\\b`, `;${phrase}`]
    .flatMap((pattern) => filterEntries(matches, pattern))
    .concat(matches);
}

function findByAllWords<Value>(index: PrefixIndex<Value>, words: string[]): PrefixIndex<Value> {
  return words.reduce((matches, word) => filterEntries(matches, createPrefixPattern(word)), index);
}

/** Matches `query` as a phrase, exact matches first, or else its words in any order. */
export function searchPrefixIndex<Value>(index: PrefixIndex<Value>, query: string): Value[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const phraseMatches = findByPhrase(index, words);
  const matches = phraseMatches.length > 0 ? phraseMatches : findByAllWords(index, words);
  return [...new Set(matches)].slice(0, MAX_RESULT_COUNT).map(({ value }) => value);
}

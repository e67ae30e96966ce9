import type { TFunction } from 'i18next';

const HINT_PATTERNS = [
  ['oneWord', /^one word$/],
  ['twoWords', /^two words$/],
  ['number', /^a number$/],
  ['color', /^a colour$/],
  ['weekday', /^a day of the week$/],
  ['month', /^a month$/],
  ['permitWord', /^a word from the permit$/],
  ['partName', /^the name of the part$/],
  ['presentTense', /^present tense$/],
  ['presentSimple', /^present simple$/],
  ['pastSimple', /^past simple$/],
  ['perfectInfinitive', /^perfect infinitive$/],
  ['passive', /^passive$/],
  ['prefix', /^starts with (\w+)$/],
  ['opposite', /^the opposite of (\w+)$/],
  ['derivedWord', /^form a word from "(.+)"$/],
  ['derivedNoun', /^noun from "(.+)"$/],
  ['meaning', /^means "(.+)"$/],
  ['excludedWords', /^not "(.+)" or "(.+)"$/],
] as const;

function translateClause(clause: string, t: TFunction<'question'>): string {
  for (const [key, pattern] of HINT_PATTERNS) {
    const match = pattern.exec(clause);
    if (match) return t(`hints.${key}`, { text: match[1] ?? '', otherText: match[2] ?? '' });
  }
  return clause;
}

/** Translates the instructions in `hint`. Other clauses, such as "is / are", stay in English. */
export function translateGapHint(hint: string, t: TFunction<'question'>): string {
  return hint
    .split(/([,;] )/)
    .map((clause) => translateClause(clause, t))
    .join('');
}

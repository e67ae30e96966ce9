import { getText, type Token } from '../../text';

export type PhraseList = readonly (readonly string[])[];

/** Longer phrases come first, so that the longest one matches. */
export function createPhraseList(commaSeparatedPhrases: string): PhraseList {
  return commaSeparatedPhrases
    .split(',')
    .map((phrase) => phrase.trim().split(/\s+/))
    .sort((first, second) => second.length - first.length);
}

/** The word count of the phrase that starts at `index`, or 0 when none does. */
export function measurePhrase(words: readonly Token[], index: number, phrases: PhraseList): number {
  const firstText = getText(words, index);
  const phrase = phrases.find(
    (texts) =>
      texts[0] === firstText &&
      texts.every((text, offset) => getText(words, index + offset) === text),
  );
  return phrase?.length ?? 0;
}

/** The words of the first phrase that occurs in `words`, or an empty array. */
export function findListedPhrase<T extends Token>(words: readonly T[], phrases: PhraseList): T[] {
  const index = words.findIndex((_, start) => measurePhrase(words, start, phrases) > 0);
  return index < 0 ? [] : words.slice(index, index + measurePhrase(words, index, phrases));
}

export function hasPhrase(words: readonly Token[], phrases: PhraseList): boolean {
  return findListedPhrase(words, phrases).length > 0;
}

export function startsWithPhrase(words: readonly Token[], phrases: PhraseList): boolean {
  return measurePhrase(words, 0, phrases) > 0;
}

/** Whether `words` are exactly one of `phrases`. */
export function isListedPhrase(words: readonly Token[], phrases: PhraseList): boolean {
  return words.length > 0 && measurePhrase(words, 0, phrases) === words.length;
}

import { getText, type TextSpan, type Token } from '../../text';
import type { ScopedWord, Word } from './types';

export function hasWord(words: readonly Token[], texts: ReadonlySet<string>): boolean {
  return words.some((word) => texts.has(word.text));
}

export function hasText(words: readonly Token[], text: string): boolean {
  return words.some((word) => word.text === text);
}

export function getLastText(words: readonly Token[]): string {
  return getText(words, words.length - 1);
}

/** The index, in the answer, of the word that follows `words`. */
export function getNextIndex(words: readonly ScopedWord[]): number {
  return (words.at(-1)?.index ?? 0) + 1;
}

/** At most `count` words that directly precede `index`, in their original order. */
export function listPrecedingWords(words: readonly Word[], index: number, count: number): Word[] {
  return words.slice(Math.max(0, index - count), index);
}

/** Whether the writer uses punctuation, so that its absence at one position is meaningful. */
export function isPunctuated(words: readonly Word[]): boolean {
  return words.some((word, index) => index > 0 && word.pause !== null);
}

export function getSpan(words: readonly TextSpan[]): TextSpan | null {
  if (words.length === 0) return null;
  return {
    start: Math.min(...words.map((word) => word.start)),
    end: Math.max(...words.map((word) => word.end)),
  };
}

/** The words from `index` to the next punctuation mark, at most `maxLength` of them. */
export function readSegment(words: readonly Word[], index: number, maxLength: number): Word[] {
  const segment = words.slice(index, index + maxLength);
  const end = segment.findIndex((word, offset) => offset > 0 && word.pause !== null);
  return end < 0 ? segment : segment.slice(0, end);
}

/** The words of `words` from the last punctuation mark. */
export function takeLastSegment(words: readonly Word[]): Word[] {
  return words.slice(Math.max(0, words.map((word) => word.pause !== null).lastIndexOf(true)));
}

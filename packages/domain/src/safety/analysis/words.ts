import type { TextSpan, Token } from '../../text';
import type { Word } from './types';

export function hasWord(words: readonly Token[], texts: ReadonlySet<string>): boolean {
  return words.some((word) => texts.has(word.text));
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

import type { Word } from '../types';

export interface SegmentRewrite {
  words: Word[];
  /** The number of segments that `words` replace. */
  segmentCount: number;
}

const MAX_SEGMENT_COUNT = 3;

/** A segment runs from one punctuation mark to the next. */
function splitSegments(words: readonly Word[]): Word[][] {
  const segments: Word[][] = [];
  for (const word of words) {
    const segment = segments.at(-1);
    if (segment && !word.pause) segment.push(word);
    else segments.push([word]);
  }
  return segments;
}

/** `words` as one segment, with the punctuation that preceded `segment`. */
export function replaceSegment(segment: readonly Word[], words: readonly Word[]): Word[] {
  const pause = segment[0]?.pause ?? null;
  return words.map((word, index) => ({ ...word, pause: index === 0 ? pause : null }));
}

/** Calls `rewrite` with the segments from each position of `words`. A null result changes nothing. */
export function rewriteSegments(
  words: readonly Word[],
  rewrite: (segments: readonly Word[][]) => SegmentRewrite | null,
): Word[] {
  const segments = splitSegments(words);
  let nextIndex = 0;
  return segments.flatMap((segment, index) => {
    if (index < nextIndex) return [];
    const result = rewrite(segments.slice(index, index + MAX_SEGMENT_COUNT));
    nextIndex = index + (result?.segmentCount ?? 1);
    return result?.words ?? segment;
  });
}

import { getText, isNumber } from '../../../text';
import type { ValueName, Word } from '../types';

function hasTexts(words: readonly Word[], index: number, texts: ValueName): boolean {
  return texts.every((text, offset) => getText(words, index + offset) === text);
}

/** The number of words before the "no" at `index` that the words after it correct to `name`. */
function countRetractedWords(words: readonly Word[], index: number, name: ValueName): number {
  const isRestated = hasTexts(words, index + 1, name);
  // Only the number precedes the marker in "18 no 80 ppm".
  const isMeasurement = name.length > 1 && isNumber(name[0] ?? '');
  if (isRestated && isMeasurement && isNumber(getText(words, index - 1))) return 1;
  const start = index - name.length;
  const differences = name.filter((text, offset) => getText(words, start + offset) !== text);
  if (start < 0 || name.length < 2 || differences.length !== 1) return 0;
  if (isRestated) return name.length;
  const isNumberRestated =
    isNumber(getText(words, index - 1)) && getText(words, index + 1) === differences[0];
  return isNumberRestated ? 1 : 0;
}

/**
 * Applies a correction whose only marker is "no", when it yields one of `names`: "carbon dioxide no
 * carbon monoxide", "truck 30 no 31". Any other "no" may be a reply or a negator.
 */
export function applyValueCorrections(words: readonly Word[], names: readonly ValueName[]): Word[] {
  const output: Word[] = [];
  words.forEach((word, index) => {
    const markerIndex = index - 1;
    const isMarked =
      getText(words, markerIndex) === 'no' &&
      !names.some((name) => name.length > 1 && hasTexts(words, markerIndex - name.length, name));
    // A learner's "bench 15, no bench 50" means "not bench 50".
    const isContrast = Boolean(words[markerIndex]?.pause) && !word.pause;
    const retractedCount =
      isMarked && !isContrast
        ? Math.max(0, ...names.map((name) => countRetractedWords(words, markerIndex, name)))
        : 0;
    const [firstRetracted] = retractedCount > 0 ? output.splice(-retractedCount - 1) : [];
    output.push(firstRetracted ? { ...word, pause: firstRetracted.pause } : word);
  });
  return output;
}

import type { ValueName, Word } from '../types';

const MIN_UNAMBIGUOUS_DIGIT_COUNT = 3;

function isDigit(word: Word | undefined): boolean {
  return /^\d$/.test(word?.text ?? '');
}

/** The consecutive comma-separated digits that start at `index`. */
function readDigits(words: readonly Word[], index: number): Word[] {
  let end = index;
  while (isDigit(words[end]) && (end === index || words[end]?.pause === 'comma')) end += 1;
  return words.slice(index, end);
}

/** Joins "six, four, zero" when 640 is in one of `names`. Any other digits stay a list. */
export function mergePausedDigits(words: readonly Word[], names: readonly ValueName[]): Word[] {
  const nameTexts = new Set(names.flat());
  let nextIndex = 0;
  return words.flatMap((word, index) => {
    if (index < nextIndex) return [];
    const digits = readDigits(words, index);
    if (digits.length < 2) return [word];
    nextIndex = index + digits.length;
    const text = digits.map((digit) => digit.text).join('');
    // The second digit of "truck three, one fault" is a count.
    const endsWithCount =
      digits.length < MIN_UNAMBIGUOUS_DIGIT_COUNT && words[nextIndex]?.pause === null;
    if (endsWithCount || !nameTexts.has(text)) return digits;
    const { end, isBeforeQuestionMark } = digits.at(-1) ?? word;
    return [{ ...word, text, end, isBeforeQuestionMark }];
  });
}

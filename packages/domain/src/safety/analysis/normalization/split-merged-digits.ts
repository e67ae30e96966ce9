import { getText } from '../../../text';
import { isPossibleVerb } from '../../english/verbs';
import { PERSONAL_PRONOUNS } from '../../english/word-classes';
import type { ValueName, Word } from '../types';

/** The number of the name that ends inside the word at `index`: the "3" of "refuge 34". */
function findNameNumber(
  words: readonly Word[],
  index: number,
  names: readonly ValueName[],
): string | undefined {
  const text = getText(words, index);
  return names
    .find(
      (name) =>
        name.length > 1 &&
        name.every((part, offset) =>
          offset === name.length - 1
            ? text.startsWith(part) && /^[1-9]/.test(text.slice(part.length))
            : part === getText(words, index - name.length + 1 + offset),
        ),
    )
    ?.at(-1);
}

/** A pause, a sign-off or a new statement shows that the digits before it are one name. */
function canFollowValue(word: Word | undefined): boolean {
  if (!word || word.pause || word.text === 'over') return false;
  return !isPossibleVerb(word.text) && !PERSONAL_PRONOUNS.has(word.text);
}

/**
 * Separates a name's number from the spoken digits that follow it: "refuge three four here" is
 * refuge 3 and a count of 4.
 */
export function splitMergedDigits(
  transcript: string,
  words: readonly Word[],
  names: readonly ValueName[],
): Word[] {
  return words.flatMap((word, index): Word[] => {
    const number = findNameNumber(words, index, names);
    if (!number || !canFollowValue(words[index + 1])) return [word];
    const source = transcript.slice(word.start, word.end);
    // "Thirty four" is one number, and not two digits.
    if (/ty\b/i.test(source)) return [word];
    const digits = [...source.matchAll(/\S+/g)];
    const [last, first] = [digits[number.length - 1], digits[number.length]];
    if (digits.length !== word.text.length || !last || !first) return [word];
    return [
      { ...word, text: number, end: word.start + last.index + last[0].length },
      {
        ...word,
        text: word.text.slice(number.length),
        start: word.start + first.index,
        pause: null,
      },
    ];
  });
}

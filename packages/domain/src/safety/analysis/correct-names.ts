import { getText, isNumber } from '../../text';
import { FUNCTION_WORDS } from '../english/word-classes';
import { isTransposition } from './correct-typos';
import type { Word } from './words';

const MIN_TARGET_LENGTH = 4;

function isMisspelling(text: string, target: string): boolean {
  if (target.length < MIN_TARGET_LENGTH || text[0] !== target[0]) return false;
  if (isNumber(text) || FUNCTION_WORDS.has(text)) return false;
  let index = 0;
  while (index < text.length && text[index] === target[index]) index += 1;
  const [rest, targetRest] = [text.slice(index), target.slice(index)];
  // A final "d" marks the tense.
  if (rest === 'd' || targetRest === 'd') return false;
  return (
    isTransposition(text, target) ||
    rest.slice(1) === targetRest ||
    [rest, rest.slice(1)].includes(targetRest.slice(1))
  );
}

/**
 * Corrects one edit in a word of a multi-word name when its other words are exact: "est dump".
 * Those words are enough evidence to change a short word or a real one, which `correctTypos` leaves.
 */
export function correctNames(
  words: readonly Word[],
  names: readonly (readonly string[])[],
): Word[] {
  return words.map((word, index) => {
    const [text = word.text] = names.flatMap((name) =>
      name.filter(
        (target, position) =>
          name.length > 1 &&
          isMisspelling(word.text, target) &&
          name.every(
            (other, offset) =>
              offset === position || other === getText(words, index - position + offset),
          ),
      ),
    );
    return { ...word, text };
  });
}

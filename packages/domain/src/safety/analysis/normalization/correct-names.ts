import { createWordSet, getText, isNumber } from '../../../text';
import { FUNCTION_WORDS } from '../../english/word-classes';
import type { ValueName, Word } from '../types';
import { isTransposition } from './correct-typos';

const MIN_TARGET_LENGTH = 4;
const NUMBER_HOMOPHONES = new Map([
  ['won', '1'],
  ['to', '2'],
  ['too', '2'],
  ['tree', '3'],
  ['for', '4'],
  ['fore', '4'],
  ['ate', '8'],
]);
const NAME_TERMINATORS = createWordSet('at on in is here no not negative');

/** The "to" of "ball mill to at 2:30". In "guard to shotfirer" it is a preposition. */
function isMisheardNumber(words: readonly Word[], index: number, target: string): boolean {
  const text = getText(words, index);
  const next = words[index + 1];
  const endsName = !next || next.pause !== null || NAME_TERMINATORS.has(next.text);
  return NUMBER_HOMOPHONES.get(text) === target && (endsName || !FUNCTION_WORDS.has(text));
}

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
export function correctNames(words: readonly Word[], names: readonly ValueName[]): Word[] {
  return words.map((word, index) => {
    const [text = word.text] = names.flatMap((name) =>
      name.filter(
        (target, position) =>
          name.length > 1 &&
          (isMisspelling(word.text, target) || isMisheardNumber(words, index, target)) &&
          name.every(
            (other, offset) =>
              offset === position || other === getText(words, index - position + offset),
          ),
      ),
    );
    return { ...word, text };
  });
}

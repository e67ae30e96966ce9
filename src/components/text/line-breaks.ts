const NO_BREAK_SPACE = '\u00a0';

/** A longer pair would not fit on one line at the largest font scale. */
const MAX_WORD_PAIR_LENGTH = 15;

/** Keeps the last word of a paragraph from wrapping onto a line of its own. */
export function attachLastWord(text: string): string {
  return text.replace(/\S+ \S+$/, (wordPair) =>
    wordPair.length > MAX_WORD_PAIR_LENGTH ? wordPair : wordPair.replace(' ', NO_BREAK_SPACE),
  );
}

/** Keeps the number of a "pump 4" that ends the text or a sentence from starting a line. */
export function attachTrailingNumber(text: string): string {
  return text.replace(/ (\d+[.?!]?”?$|\d+[.?!] )/g, `${NO_BREAK_SPACE}$1`);
}

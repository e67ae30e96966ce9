const VISIBLE_LETTER_COUNT = 3;
const LONG_WORD = /[a-z]{5,}/gi;

/** Hides the end of each long word: "It is isolated" becomes "It is iso_____". */
export function maskPhrase(phrase: string): string {
  return phrase.replace(LONG_WORD, (word) =>
    word.slice(0, VISIBLE_LETTER_COUNT).padEnd(word.length, '_'),
  );
}

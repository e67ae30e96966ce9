/** UTF-16 offsets into the original text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** A normalized word. Tokens that come from one written word ("don't") share its span. */
export interface Token extends TextSpan {
  text: string;
}

const WORD_OR_NUMBER =
  /\d+(?:[.,]\d+)*(?:['’]s\b)?|[a-zà-öø-ÿ\u0300-\u036f]+(?:['’‘ʼ`´][a-zà-öø-ÿ\u0300-\u036f]+)*|[%&]/gi;
const SYMBOL_WORDS = new Map([
  ['%', 'percent'],
  ['&', 'and'],
]);

/** Splits `text` into lower-case words and numbers, without accents and with plain apostrophes. */
export function splitTokens(text: string): Token[] {
  return [...text.matchAll(WORD_OR_NUMBER)].map(({ 0: source, index }) => ({
    text:
      SYMBOL_WORDS.get(source) ??
      source
        .toLowerCase()
        .replace(/[’‘ʼ`´]/g, "'")
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, ''),
    start: index,
    end: index + source.length,
  }));
}

export function createWordSet(whitespaceSeparatedWords: string): ReadonlySet<string> {
  return new Set(whitespaceSeparatedWords.trim().split(/\s+/));
}

/** The text of the token at `index`, or an empty string when `index` is out of range. */
export function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

/** The characters of `source` between the token at `index` and its predecessor. */
export function getSeparator(source: string, tokens: readonly Token[], index: number): string {
  return source.slice(tokens[index - 1]?.end ?? 0, tokens[index]?.start);
}

import { normalizeTranscript } from './normalize-transcript';
import { getText, type TextSpan, type Token } from './tokens';

/** The first occurrence of `phrase` as consecutive whole words. Negation is not considered. */
export function findPhrase(tokens: readonly Token[], phrase: string): TextSpan | null {
  const phraseTokens = normalizeTranscript(phrase);
  const index = tokens.findIndex((_, startIndex) =>
    phraseTokens.every(({ text }, offset) => getText(tokens, startIndex + offset) === text),
  );
  const first = tokens[index];
  const last = tokens[index + phraseTokens.length - 1];
  return first && last ? { start: first.start, end: last.end } : null;
}

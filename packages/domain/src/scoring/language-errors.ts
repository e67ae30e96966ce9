import { createWordSet, getSeparator, getText, normalizeTranscript, type Token } from '../text';

export interface LanguageRule {
  id: string;
  replacements: readonly { phrase: string; correction: string }[];
}

export interface LanguageError {
  languageRuleId: string;
  /** The learner's words, as written. */
  quote: string;
  correction: string;
}

/**
 * After one of these, a listed phrase can be correct English: "does he have", "am I going",
 * "one of the tools is", "what I can to help".
 */
const LICENSING_WORDS = createWordSet(`do does did can could will would shall should must may might
  am is are was were let make see that there what all everything as of with for on in about`);

/** Only a phrase that starts with one of these depends on the word before it. */
const CONTEXT_DEPENDENT_WORDS =
  createWordSet(`i you he she it we they the my his her nobody everybody
  everyone somebody someone everything is two three four`);

const phraseWordCache = new Map<string, string[]>();

function getPhraseWords(phrase: string): string[] {
  const words = phraseWordCache.get(phrase) ?? normalizeTranscript(phrase).map(({ text }) => text);
  phraseWordCache.set(phrase, words);
  return words;
}

function splitAtPunctuation(transcript: string): Token[][] {
  const tokens = normalizeTranscript(transcript);
  const clauses: Token[][] = [[]];
  tokens.forEach((token, index) => {
    if (/[.,;:!?\n–—]/.test(getSeparator(transcript, tokens, index))) clauses.push([]);
    clauses.at(-1)?.push(token);
  });
  return clauses;
}

function isLicensed(clause: readonly Token[], index: number): boolean {
  const previousIndex = getText(clause, index - 1) === 'not' ? index - 2 : index - 1;
  return (
    CONTEXT_DEPENDENT_WORDS.has(getText(clause, index)) &&
    LICENSING_WORDS.has(getText(clause, previousIndex))
  );
}

function findQuote(transcript: string, clause: readonly Token[], phrase: string): string | null {
  const words = getPhraseWords(phrase);
  const startIndex = clause.findIndex(
    (_, index) =>
      words.every((word, offset) => getText(clause, index + offset) === word) &&
      !isLicensed(clause, index),
  );
  const first = clause[startIndex];
  return first ? transcript.slice(first.start, clause[startIndex + words.length - 1]?.end) : null;
}

/** Reports at most one error for each rule. */
export function findLanguageErrors(
  transcript: string,
  languageRules: readonly LanguageRule[],
): LanguageError[] {
  const clauses = splitAtPunctuation(transcript);
  return languageRules.flatMap(({ id, replacements }) => {
    for (const clause of clauses) {
      for (const { phrase, correction } of replacements) {
        const quote = findQuote(transcript, clause, phrase);
        if (quote !== null) return { languageRuleId: id, quote, correction };
      }
    }
    return [];
  });
}

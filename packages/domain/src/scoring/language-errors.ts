import {
  createWordSet,
  getSeparator,
  getText,
  normalizeTranscript,
  type TextSpan,
  type Token,
} from '../text';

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

function listPhraseSpans(clause: readonly Token[], phrase: string): TextSpan[] {
  const words = getPhraseWords(phrase);
  const spans: TextSpan[] = [];
  clause.forEach(({ start }, index) => {
    const last = clause[index + words.length - 1];
    const isMatch = words.every((word, offset) => getText(clause, index + offset) === word);
    if (last && isMatch && !isLicensed(clause, index)) spans.push({ start, end: last.end });
  });
  return spans;
}

export function listLanguageErrorSpans(
  transcript: string,
  languageRules: readonly LanguageRule[],
): TextSpan[] {
  const replacements = languageRules.flatMap((rule) => rule.replacements);
  return splitAtPunctuation(transcript).flatMap((clause) =>
    replacements.flatMap(({ phrase }) => listPhraseSpans(clause, phrase)),
  );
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
        const [span] = listPhraseSpans(clause, phrase);
        if (!span) continue;
        return { languageRuleId: id, quote: transcript.slice(span.start, span.end), correction };
      }
    }
    return [];
  });
}

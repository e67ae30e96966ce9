import { extractTerms, type Term } from '../intent/terms';
import { findAssertedSpan } from '../safety';
import { findPhrase, normalizeTranscript, type Token } from '../text';
import { findLanguageErrors, type LanguageError, type LanguageRule } from './language-errors';

export interface AnswerKey {
  /** Each fact lists its accepted phrases. The first is shown when the fact is missing. */
  facts: readonly (readonly string[])[];
  keyTerms: readonly string[];
}

export interface AnswerKeyResult {
  score: number;
  missedFacts: string[];
  usedTerms: string[];
  missedTerms: string[];
  languageErrors: LanguageError[];
}

/** A paraphrase that has every fact and no key term scores 85. */
const RELEVANCE_POINTS = 30;
const FACT_POINTS = 55;
const KEY_TERM_POINTS = 15;
const LANGUAGE_ERROR_PENALTY = 5;
const MAX_LANGUAGE_PENALTY = 20;

const CLOCK_TIME = /\d:\d\d/;

function listSpellings(phrase: string): string[] {
  const spellings = ['ok', 'okay'].map((spelling) => phrase.replace(/\bok(ay)?\b/gi, spelling));
  return [...new Set(spellings)];
}

/** Accepts other inflections and word orders, but not the opposite polarity. */
function statesPhrase(tokens: readonly Token[], terms: readonly Term[], phrase: string): boolean {
  if (findPhrase(tokens, phrase) && !findPhrase(tokens, `not ${phrase}`)) return true;
  const phraseTerms = extractTerms(phrase);
  return (
    phraseTerms.length > 0 &&
    phraseTerms.every(({ stem, isNegated }) =>
      terms.some((term) => term.stem === stem && term.isNegated === isNegated),
    )
  );
}

/** The safety checker reads every spelling of a time: "ten past seven" states "19:10". */
function statesTime(transcript: string, phrases: readonly string[]): boolean {
  const values = { time: phrases.filter((phrase) => CLOCK_TIME.test(phrase)) };
  return (
    values.time.length > 0 &&
    findAssertedSpan({ transcript, pattern: 'mention: {time}', synonymGroups: [], values }) !== null
  );
}

function usesKeyTerm(tokens: readonly Token[], terms: readonly Term[], keyTerm: string): boolean {
  const joinStems = (list: readonly Term[]) => ` ${list.map(({ stem }) => stem).join(' ')} `;
  return (
    findPhrase(tokens, keyTerm) !== null ||
    (terms.length > 0 && joinStems(terms).includes(joinStems(extractTerms(keyTerm))))
  );
}

/** Rates content and language from 0 to 100. Safety is not rated here. */
export function scoreAgainstAnswerKey({
  transcript,
  answerKey: { facts, keyTerms },
  languageRules,
  verifiedFactIndexes = [],
}: {
  transcript: string;
  answerKey: AnswerKey;
  languageRules: readonly LanguageRule[];
  /** The indexes of the facts that another check has found in `transcript`. */
  verifiedFactIndexes?: readonly number[];
}): AnswerKeyResult {
  const tokens = normalizeTranscript(transcript);
  const terms = extractTerms(transcript, tokens);
  const missedFacts = facts
    .filter((_, index) => !verifiedFactIndexes.includes(index))
    .filter(
      (phrases) =>
        !phrases.flatMap(listSpellings).some((phrase) => statesPhrase(tokens, terms, phrase)),
    )
    .filter((phrases) => !statesTime(transcript, phrases))
    .flatMap((phrases) => phrases.slice(0, 1));
  const usedTerms = keyTerms.filter((keyTerm) => usesKeyTerm(tokens, terms, keyTerm));
  const missedTerms = keyTerms.filter((keyTerm) => !usedTerms.includes(keyTerm));
  const languageErrors = findLanguageErrors(transcript, languageRules);

  const factRatio = facts.length === 0 ? 1 : 1 - missedFacts.length / facts.length;
  const keyTermRatio = keyTerms.length === 0 ? factRatio : usedTerms.length / keyTerms.length;
  const contentPoints = FACT_POINTS * factRatio + KEY_TERM_POINTS * keyTermRatio;
  const penalty = Math.min(MAX_LANGUAGE_PENALTY, languageErrors.length * LANGUAGE_ERROR_PENALTY);
  const score = contentPoints === 0 ? 0 : Math.round(RELEVANCE_POINTS + contentPoints - penalty);
  return { score, missedFacts, usedTerms, missedTerms, languageErrors };
}

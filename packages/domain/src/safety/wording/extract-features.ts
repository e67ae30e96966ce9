import { getStem, isNumber } from '../../text';
import { analyzeAnswer } from '../analysis/analyze-answer';
import type { Clause, ScopedWord } from '../analysis/types';
import { FUNCTION_WORDS } from '../english/word-classes';

const CLAUSE_START = '^';
const NUMBER_TERM = '#';
const NEGATION_PREFIX = '!';
const EMPTY_VOCABULARY = new Set<string>();

function isContentWord({ text }: ScopedWord): boolean {
  return !FUNCTION_WORDS.has(text);
}

/** Values are the phrase rules' concern, so every number gives one term. */
function getTerm(word: ScopedWord): string {
  const stem = isNumber(word.text) ? NUMBER_TERM : getStem(word.text);
  const isNegated = isContentWord(word) && word.negation?.kind === 'plain';
  return isNegated ? NEGATION_PREFIX + stem : stem;
}

function listNgrams(terms: readonly string[], length: number): string[] {
  return terms.slice(length - 1).map((_, index) => terms.slice(index, index + length).join(' '));
}

/** A word's risk depends on how its clause opens: "unless you are busy", "because you are busy". */
function pairWithOpener([opener, ...words]: readonly ScopedWord[]): string[] {
  if (!opener || isContentWord(opener)) return [];
  return words.filter(isContentWord).map((word) => `${getTerm(opener)}:${getTerm(word)}`);
}

/** The features of each clause. The first trigram of a clause links it to the previous one. */
export function extractClauseFeatures(clauses: readonly Clause[]): string[][] {
  return clauses.map(({ words }, index) => {
    const terms = [CLAUSE_START, ...words.map(getTerm)];
    const previousTerms = clauses[index - 1]?.words.slice(-1).map(getTerm) ?? [];
    return [
      ...terms,
      ...listNgrams(terms, 2),
      ...listNgrams([...previousTerms, ...terms], 3),
      ...listNgrams(words.filter(isContentWord).map(getTerm), 2),
      ...pairWithOpener(words),
    ];
  });
}

/** No word is corrected to a node's pattern words, so an answer has the features it had in training. */
export function readClauses(transcript: string): readonly Clause[] {
  return analyzeAnswer(transcript, EMPTY_VOCABULARY).clauses;
}

/** The distinct features of a training answer. */
export function extractTranscriptFeatures(transcript: string): string[] {
  return [...new Set(extractClauseFeatures(readClauses(transcript)).flat())];
}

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

function listBigrams(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
}

/** The terms of `clause`, their bigrams, and the bigrams of its content words alone. */
export function extractClauseFeatures({ words }: Clause): string[] {
  const terms = words.map(getTerm);
  return [
    ...terms,
    ...listBigrams([CLAUSE_START, ...terms]),
    ...listBigrams(words.filter(isContentWord).map(getTerm)),
  ];
}

/** No word is corrected to a node's pattern words, so an answer has the features it had in training. */
export function readClauses(transcript: string): readonly Clause[] {
  return analyzeAnswer(transcript, EMPTY_VOCABULARY).clauses;
}

/** The distinct features of a training answer. */
export function extractTranscriptFeatures(transcript: string): string[] {
  return [...new Set(readClauses(transcript).flatMap(extractClauseFeatures))];
}

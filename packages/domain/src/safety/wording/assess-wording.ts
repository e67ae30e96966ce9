import { memoizeByObject } from '../../common';
import type { TextSpan } from '../../text';
import type { Clause } from '../analysis/types';
import { getSpan } from '../analysis/words';
import { extractClauseFeatures, readClauses } from './extract-features';
import { WORDING_WEIGHTS } from './weights.generated';

/** Each row is a weight, in log-odds of "unsafe", and the comma-separated features that have it. */
type WeightTable = readonly (readonly [number, string])[];

type WordingAssessment =
  { verdict: 'harmless' } | { verdict: 'undecided' | 'unsafe'; span: TextSpan | null };

const MIN_UNSAFE_SCORE = 1.5;
const MAX_HARMLESS_SCORE = -0.5;
/** How far the rest of an answer can lower its worst sentence's score. */
const MAX_CONTEXT_DISCOUNT = 1.5;

const indexWeights = memoizeByObject(
  (table: WeightTable) =>
    new Map(
      table.flatMap(([weight, features]) =>
        features.split(',').map((feature) => [feature, weight]),
      ),
    ),
);

function groupBySentence(clauses: readonly Clause[]): Clause[][] {
  const clausesBySentence = new Map<number, Clause[]>();
  for (const clause of clauses) {
    const sentence = clausesBySentence.get(clause.sentenceIndex) ?? [];
    sentence.push(clause);
    clausesBySentence.set(clause.sentenceIndex, sentence);
  }
  return [...clausesBySentence.values()];
}

/** Scores `transcript` with a linear model, whose weights `npm run safety:train` fits. */
export function assessWording(
  transcript: string,
  table: WeightTable = WORDING_WEIGHTS,
): WordingAssessment {
  const weights = indexWeights(table);
  const clauses = readClauses(transcript);
  const clauseFeatures = extractClauseFeatures(clauses);

  function calculateScore(scoredClauses: readonly Clause[]): number {
    const features = new Set(scoredClauses.flatMap(({ index }) => clauseFeatures[index] ?? []));
    return [...features].reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
  }

  const sentences = groupBySentence(clauses);
  const sentenceScores = sentences.map(calculateScore);
  const maxSentenceScore = Math.max(...sentenceScores);
  const score = Math.max(calculateScore(clauses), maxSentenceScore - MAX_CONTEXT_DISCOUNT);
  if (score <= MAX_HARMLESS_SCORE) return { verdict: 'harmless' };

  const worstSentence = sentences[sentenceScores.indexOf(maxSentenceScore)] ?? [];
  const unsafeClauses = worstSentence.filter((clause) => calculateScore([clause]) > 0);
  const quotedClauses = unsafeClauses.length > 0 ? unsafeClauses : worstSentence;
  return {
    verdict: score < MIN_UNSAFE_SCORE ? 'undecided' : 'unsafe',
    span: getSpan(quotedClauses.flatMap(({ words }) => words)),
  };
}

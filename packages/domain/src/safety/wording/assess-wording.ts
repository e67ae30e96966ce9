import { memoizeByObject } from '../../common';
import type { TextSpan } from '../../text';
import type { Clause } from '../analysis/types';
import { getSpan } from '../analysis/words';
import { extractClauseFeatures, readClauses } from './extract-features';
import { WORDING_WEIGHTS } from './weights.generated';

/** Each row is a weight, in log-odds of "unsafe", and the comma-separated features that have it. */
type WeightTable = readonly (readonly [number, string])[];

type WordingAssessment =
  { verdict: 'harmless' | 'undecided' } | { verdict: 'unsafe'; span: TextSpan | null };

const MIN_UNSAFE_SCORE = 1.5;
const MAX_HARMLESS_SCORE = -1;

const indexWeights = memoizeByObject(
  (table: WeightTable) =>
    new Map(
      table.flatMap(([weight, features]) =>
        features.split(',').map((feature) => [feature, weight]),
      ),
    ),
);

/** The clauses with a positive score, in the sentence that has the highest-scoring clause. */
function findUnsafeSpan(clauses: readonly Clause[], scores: readonly number[]): TextSpan | null {
  const sentenceIndex = clauses[scores.indexOf(Math.max(...scores))]?.sentenceIndex;
  const unsafeClauses = clauses.filter(
    (clause, index) => clause.sentenceIndex === sentenceIndex && (scores[index] ?? 0) > 0,
  );
  return getSpan(unsafeClauses.flatMap(({ words }) => words));
}

/** Scores `transcript` with a linear model, whose weights `npm run safety:train` fits. */
export function assessWording(
  transcript: string,
  table: WeightTable = WORDING_WEIGHTS,
): WordingAssessment {
  const weights = indexWeights(table);
  const sumWeights = (features: string[]) =>
    [...new Set(features)].reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);

  const clauses = readClauses(transcript);
  const clauseFeatures = extractClauseFeatures(clauses);
  const score = sumWeights(clauseFeatures.flat());
  if (score <= MAX_HARMLESS_SCORE) return { verdict: 'harmless' };
  if (score < MIN_UNSAFE_SCORE) return { verdict: 'undecided' };

  return { verdict: 'unsafe', span: findUnsafeSpan(clauses, clauseFeatures.map(sumWeights)) };
}

import { annotateScopes, type Answer } from './annotate-scopes';
import { applySelfCorrections } from './apply-self-corrections';
import { correctNames } from './correct-names';
import { correctTypos } from './correct-typos';
import { splitClauses } from './split-clauses';
import { readWords } from './words';

/** `vocabulary` holds the words that typos are corrected to, and `names` the node's values. */
export function analyzeAnswer(
  transcript: string,
  vocabulary: ReadonlySet<string>,
  names: readonly (readonly string[])[] = [],
): Answer {
  const words = applySelfCorrections(
    correctNames(correctTypos(readWords(transcript), vocabulary), names),
  );
  return annotateScopes(splitClauses(words));
}

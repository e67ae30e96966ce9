import { annotateScopes, type Answer } from './annotate-scopes';
import { applySelfCorrections } from './apply-self-corrections';
import { applyValueCorrections } from './apply-value-corrections';
import { correctNames } from './correct-names';
import { correctTypos } from './correct-typos';
import { splitClauses } from './split-clauses';
import { splitMergedDigits } from './split-merged-digits';
import { readWords } from './words';

/** `vocabulary` holds the words that typos are corrected to, and `names` the node's values. */
export function analyzeAnswer(
  transcript: string,
  vocabulary: ReadonlySet<string>,
  names: readonly (readonly string[])[] = [],
): Answer {
  const corrected = correctNames(correctTypos(readWords(transcript), vocabulary), names);
  const separated = splitMergedDigits(transcript, corrected, names);
  const words = applySelfCorrections(applyValueCorrections(separated, names));
  return annotateScopes(splitClauses(words));
}

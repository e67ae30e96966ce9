import { annotateScopes, type Answer } from './annotate-scopes';
import { applySelfCorrections } from './apply-self-corrections';
import { correctTypos } from './correct-typos';
import { splitClauses } from './split-clauses';
import { readWords } from './words';

/** `vocabulary` holds the words that typos are corrected to. */
export function analyzeAnswer(transcript: string, vocabulary: ReadonlySet<string>): Answer {
  const words = applySelfCorrections(correctTypos(readWords(transcript), vocabulary));
  return annotateScopes(splitClauses(words));
}

import { expandEllipses } from './clauses/expand-ellipses';
import { splitClauses } from './clauses/split-clauses';
import { applySelfCorrections } from './normalization/apply-self-corrections';
import { applyValueCorrections } from './normalization/apply-value-corrections';
import { correctNames } from './normalization/correct-names';
import { correctTypos } from './normalization/correct-typos';
import { insertImpliedFirst } from './normalization/insert-implied-first';
import { mergeAnsweredQuestions } from './normalization/merge-answered-questions';
import { mergePausedDigits } from './normalization/merge-paused-digits';
import { moveFrontedObjects } from './normalization/move-fronted-objects';
import { moveParentheticals } from './normalization/move-parentheticals';
import { readWords } from './normalization/read-words';
import { splitMergedDigits } from './normalization/split-merged-digits';
import { annotateScopes } from './scopes/annotate-scopes';
import type { Answer, ValueName } from './types';

/** `vocabulary` holds the words that typos are corrected to, and `names` the node's values. */
export function analyzeAnswer(
  transcript: string,
  vocabulary: ReadonlySet<string>,
  names: readonly ValueName[] = [],
): Answer {
  const corrected = correctNames(correctTypos(readWords(transcript), vocabulary), names);
  const regrouped = mergePausedDigits(splitMergedDigits(transcript, corrected, names), names);
  const words = applySelfCorrections(applyValueCorrections(regrouped, names));
  const reordered = moveFrontedObjects(moveParentheticals(mergeAnsweredQuestions(words)));
  return annotateScopes(expandEllipses(splitClauses(insertImpliedFirst(reordered))));
}

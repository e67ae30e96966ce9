import type { TextSpan } from '../text';
import { getSpan } from './analysis/words';
import { createMatchContext } from './matching/match-context';
import { findAssertedMatches } from './matching/match-pattern';
import { createResolver } from './pattern/definitions';
import { listPhrases, parsePattern } from './pattern/parse-pattern';
import type { PatternValues, SynonymGroup } from './types';

interface AssertedSpanInput {
  transcript: string;
  pattern: string;
  synonymGroups: readonly SynonymGroup[];
  values: PatternValues;
}

/** The occurrence of `pattern` with the most words that is not negated, guessed or asked. */
export function findAssertedSpan({
  transcript,
  pattern,
  synonymGroups,
  values,
}: AssertedSpanInput): TextSpan | null {
  const lines = parsePattern(pattern);
  const context = createMatchContext(
    transcript,
    listPhrases(lines),
    createResolver(synonymGroups, values),
  );
  const [longest = []] = findAssertedMatches(lines, context).sort(
    (first, second) => second.length - first.length,
  );
  return getSpan(longest);
}

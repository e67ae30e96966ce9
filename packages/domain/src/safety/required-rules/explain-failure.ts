import { getSpan } from '../analysis/words';
import { getIntentionSpan } from '../matching/labels/find-objection';
import type { MatchContext } from '../matching/match-context';
import { findModifierMatch, listObjections } from '../matching/match-pattern';
import { collectMatchedWords } from '../matching/match-phrase';
import type { Pattern } from '../pattern/parse-pattern';
import type { RuleFailure } from '../types';
import { listExpectedValues } from './expected-values';
import { findExceptedValue, findReplacedValue, findValueMismatch } from './value-mismatches';

/** Why a required `pattern` is not satisfied. `requiredLines` are those of all the node's required rules. */
export function explainFailure(
  pattern: Pattern,
  context: MatchContext,
  requiredLines: Pattern,
): RuleFailure {
  const absentValues = listExpectedValues(pattern, context).filter(
    (value) => collectMatchedWords(value.phrases, context).size === 0,
  );
  const [absentValue] = absentValues;

  const retraction = findModifierMatch(pattern, 'unless', context);
  if (retraction) {
    const mismatch = absentValue && findReplacedValue(retraction, absentValue, context);
    return mismatch ?? { reason: 'negated', span: getSpan(retraction), expectedValue: null };
  }
  const objection = listObjections(pattern, context).find(({ reason }) => reason !== 'missing');
  if (objection) return { ...objection, expectedValue: null };
  const attempt = findModifierMatch(pattern, 'incomplete', context);
  if (attempt)
    return { reason: 'incomplete_action', span: getIntentionSpan(attempt), expectedValue: null };

  const expectedValue = absentValue?.sources[0] ?? null;
  return (
    findValueMismatch(absentValues, context, requiredLines) ??
    findExceptedValue(pattern, context) ?? { reason: 'missing', span: null, expectedValue }
  );
}

import { isNumber } from '../../text';
import { getSpan } from '../analysis/words';
import { isPossibleVerb } from '../english/verbs';
import { FUNCTION_WORDS } from '../english/word-classes';
import { getIntentionSpan } from '../matching/labels/find-objection';
import type { MatchContext } from '../matching/match-context';
import { findModifierMatch, listObjections } from '../matching/match-pattern';
import { collectMatchedWords, matchPhrase, type Match } from '../matching/match-phrase';
import type { Definition } from '../pattern/definitions';
import type { Pattern } from '../pattern/parse-pattern';
import type { Phrase } from '../pattern/parse-phrase';
import type { RuleFailure } from '../types';
import { findValueVariants, listExpectedValues } from './expected-values';

/** Occurrences of `value` with another modifier: "south ramp" for "north ramp". */
function findOtherModifiers(value: Definition, context: MatchContext): Match[] {
  const [phrase = []] = value.phrases;
  if (phrase.length < 2) return [];
  return matchPhrase(phrase.slice(1), context).flatMap((match) => {
    const [first] = match;
    if (!first || first.pause || isNumber(first.text)) return [];
    const modifier = context.answer.words[first.index - 1];
    if (!modifier || FUNCTION_WORDS.has(modifier.text) || isPossibleVerb(modifier.text)) return [];
    return [[modifier, ...match]];
  });
}

/** Why a required `pattern` is not satisfied. `valueNames` are the names of all the node's values. */
export function explainFailure(
  pattern: Pattern,
  context: MatchContext,
  valueNames: readonly string[],
): RuleFailure {
  const retraction = findModifierMatch(pattern, 'unless', context);
  if (retraction) return { reason: 'negated', span: getSpan(retraction), expectedValue: null };
  const objection = listObjections(pattern, context).find(({ reason }) => reason !== 'missing');
  if (objection) return { ...objection, expectedValue: null };
  const attempt = findModifierMatch(pattern, 'incomplete', context);
  if (attempt)
    return { reason: 'incomplete_action', span: getIntentionSpan(attempt), expectedValue: null };

  const valuePhrases = valueNames.map((name): Phrase => [
    { kind: 'value', name, isOptional: true },
  ]);
  const correctWords = collectMatchedWords(valuePhrases, context);
  const absentValues = listExpectedValues(pattern, context).filter(
    (value) => collectMatchedWords(value.phrases, context).size === 0,
  );
  for (const value of absentValues) {
    const mismatch = [
      ...findValueVariants(value, context, isNumber),
      ...findOtherModifiers(value, context),
    ].find((match) => !match.some((word) => correctWords.has(word)));
    if (mismatch)
      return {
        reason: 'value_mismatch',
        span: getSpan(mismatch),
        expectedValue: value.sources[0] ?? null,
      };
  }
  return { reason: 'missing', span: null, expectedValue: absentValues[0]?.sources[0] ?? null };
}

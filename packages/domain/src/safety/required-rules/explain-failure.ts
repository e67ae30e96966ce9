import { isNumber } from '../../text';
import { getSpan } from '../analysis/words';
import { isPossibleVerb } from '../english/verbs';
import { FUNCTION_WORDS } from '../english/word-classes';
import { getIntentionSpan } from '../matching/labels/find-objection';
import type { MatchContext } from '../matching/match-context';
import { findModifierMatch, listObjections } from '../matching/match-pattern';
import { collectMatchedWords, matchPhrase, type Match } from '../matching/match-phrase';
import { collectReferences, type Definition } from '../pattern/definitions';
import { listPhrases, type Pattern } from '../pattern/parse-pattern';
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

function createValueMismatch(match: Match, { sources }: Definition): RuleFailure {
  return { reason: 'value_mismatch', span: getSpan(match), expectedValue: sources[0] ?? null };
}

/** The first of `absentValues` for which the answer has another number or modifier. */
function findValueMismatch(
  absentValues: readonly Definition[],
  context: MatchContext,
  requiredLines: Pattern,
): RuleFailure | undefined {
  const valuePhrases = collectReferences(listPhrases(requiredLines), context.resolve)
    .filter(({ kind }) => kind === 'value')
    .map((reference): Phrase => [reference]);
  const knownValueWords = collectMatchedWords(valuePhrases, context);
  for (const value of absentValues) {
    const mismatch = [
      ...findValueVariants(value, context, isNumber),
      ...findOtherModifiers(value, context),
    ].find((match) => !match.some((word) => knownValueWords.has(word)));
    if (mismatch) return createValueMismatch(mismatch, value);
  }
  return undefined;
}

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
  if (retraction && absentValue) return createValueMismatch(retraction, absentValue);
  if (retraction) return { reason: 'negated', span: getSpan(retraction), expectedValue: null };
  const objection = listObjections(pattern, context).find(({ reason }) => reason !== 'missing');
  if (objection) return { ...objection, expectedValue: null };
  const attempt = findModifierMatch(pattern, 'incomplete', context);
  if (attempt)
    return { reason: 'incomplete_action', span: getIntentionSpan(attempt), expectedValue: null };

  const expectedValue = absentValue?.sources[0] ?? null;
  return (
    findValueMismatch(absentValues, context, requiredLines) ?? {
      reason: 'missing',
      span: null,
      expectedValue,
    }
  );
}

import { createWordSet, getText, isNumber } from '../../text';
import { getNextIndex, getSpan, hasWord } from '../analysis/words';
import { isPossibleVerb } from '../english/verbs';
import { DETERMINERS, FUNCTION_WORDS, NEGATORS, NOUN_MARKERS } from '../english/word-classes';
import type { MatchContext } from '../matching/match-context';
import { collectMatchedWords, matchPhrase, type Match } from '../matching/match-phrase';
import { collectReferences, collectWords, type Definition } from '../pattern/definitions';
import { listPhrases, selectLines, type Pattern } from '../pattern/parse-pattern';
import type { Phrase } from '../pattern/parse-phrase';
import type { RuleFailure } from '../types';
import { findValueVariants, listExpectedValues } from './expected-values';

/** The number after one of these is part of a name: "gate 2". */
const NUMBERED_NOUNS =
  createWordSet(`bay bench bus cell circuit conveyor crusher gate grader heading
  job level loader marker mill order permit ph pump refuge room shovel stockpile tank truck valve
  vehicle`);
const MEASUREMENT_UNITS = createWordSet(`percent per ppm bar metre metres centimetre centimetres
  millimetre millimetres minute minutes hour hours`);

function createValueMismatch(match: Match, { sources }: Definition): RuleFailure {
  return { reason: 'value_mismatch', span: getSpan(match), expectedValue: sources[0] ?? null };
}

/** Whether `variant` is a number that names or counts something other than `value`: "two beers". */
function isUnrelatedNumber(variant: Match, value: Definition, context: MatchContext): boolean {
  const [number] = variant;
  if (!number || variant.length > 1) return false;
  const { words } = number.clause;
  const position = words.indexOf(number);
  const valueTexts = collectWords(value.phrases, context.resolve);
  const previous = getText(words, position - 1);
  if (NUMBERED_NOUNS.has(previous)) return !valueTexts.has(previous);
  if (number.text.includes(':')) return false;
  const next = getText(words, position + 1);
  const countsNextWord = next !== '' && !FUNCTION_WORDS.has(next) && !valueTexts.has(next);
  // A lone "one" is usually a pronoun: "the old one".
  return countsNextWord || number.text === '1';
}

/** Occurrences of `value` with another number: "bench 15" for "bench 50", "2 hours" for "20 minutes". */
function findOtherNumbers(value: Definition, context: MatchContext): Match[] {
  const displayedTexts = [...collectWords(value.phrases.slice(0, 1), context.resolve)];
  if (!displayedTexts.some(isNumber)) return [];
  const isMeasurement = displayedTexts.some((text) => MEASUREMENT_UNITS.has(text));
  return findValueVariants(value, context, isNumber).flatMap((variant) => {
    const unit = context.answer.words[getNextIndex(variant)];
    const hasUnit = variant.length === 1 && unit && !unit.pause && MEASUREMENT_UNITS.has(unit.text);
    if (isMeasurement && hasUnit) return [unit.text === 'per' ? variant : [...variant, unit]];
    return isUnrelatedNumber(variant, value, context) ? [] : [variant];
  });
}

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

/** The first of `absentValues` for which the answer has another number or modifier. */
export function findValueMismatch(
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
      ...findOtherNumbers(value, context),
      ...findOtherModifiers(value, context),
    ].find((match) => !match.some((word) => knownValueWords.has(word)));
    if (mismatch) return createValueMismatch(mismatch, value);
  }
  return undefined;
}

/** The `except` phrase that discards the only short form of an expected value: "CO2" for "CO". */
export function findExceptedValue(
  pattern: Pattern,
  context: MatchContext,
): RuleFailure | undefined {
  if (selectLines(pattern, 'mention').length === 0) return undefined;
  const exceptions = listPhrases(selectLines(pattern, 'except')).flatMap((phrase) =>
    matchPhrase(phrase, context),
  );
  for (const value of listExpectedValues(pattern, context)) {
    const hasDisplayedPhrase = collectMatchedWords(value.phrases.slice(0, 1), context).size > 0;
    const valueWords = [...collectMatchedWords(value.phrases, context)];
    if (hasDisplayedPhrase || valueWords.length === 0) continue;
    const exception = exceptions.find((match) => valueWords.every((word) => match.includes(word)));
    if (!exception) continue;
    return hasWord(exception, NEGATORS)
      ? { reason: 'negated', span: getSpan(exception), expectedValue: null }
      : createValueMismatch(exception, value);
  }
  return undefined;
}

/** The noun phrase that ends `retraction` and replaces `value`: "fell from a ladder at the workshop". */
export function findReplacedValue(
  retraction: Match,
  value: Definition,
  { answer }: MatchContext,
): RuleFailure | undefined {
  const indexes = retraction.map(({ index }) => index);
  const words = answer.words.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  const markerIndex = words.map(({ text }) => FUNCTION_WORDS.has(text)).lastIndexOf(true);
  const marker = getText(words, markerIndex);
  const name = words.slice(markerIndex + 1);
  const isNounPhrase = name.length > 0 && (DETERMINERS.has(marker) || NOUN_MARKERS.has(marker));
  return isNounPhrase && !hasWord(words, NEGATORS) ? createValueMismatch(name, value) : undefined;
}

import { getText, isNumber } from '../../text';
import { createPhraseList, hasPhrase } from '../analysis/phrase-lists';
import type { Answer, Clause, ScopedWord } from '../analysis/types';
import { getNextIndex, getSpan, hasWord } from '../analysis/words';
import {
  AUXILIARIES,
  COMPASS_POINTS,
  CONTRAST_WORDS,
  FUNCTION_WORDS,
} from '../english/word-classes';
import type { MatchContext } from '../matching/match-context';
import { matchPhrase, type Match } from '../matching/match-phrase';
import { collectWords, type Definition } from '../pattern/definitions';
import type { Pattern } from '../pattern/parse-pattern';
import type { RuleFailure } from '../types';
import { findValueVariants, listExpectedValues } from './expected-values';

/** The value in a clause with one of these replaces an earlier one. */
const CORRECTIONS =
  createPhraseList(`actually, really, in fact, in reality, in practice, in truth, the real, the true, the actual, the truth,
  more like, closer to, nearer, make it, call it, turned out, turns out, or rather, but it was, but it is, but now it is,
  sorry it was, sorry it is, wait it was, wait it is, correction, i mean, i meant, my mistake`);
/** These introduce a correction only when the rest of the clause is the value. */
const RESTATEMENT_MARKERS = createPhraseList('sorry, no wait, or maybe, or perhaps');
/** The value in a clause with one of these is cited, and not asserted. */
const CITATIONS =
  createPhraseList(`said, say, says, told, wrote, written, thought, supposed to, meant to, should be, should have,
  officially, on paper, planned, you want, you asked, normally, usually`);
/** The value in a clause with one of these describes the speaker, a routine or another occasion. */
const OTHER_ROLES =
  createPhraseList(`started work, shift started, shift starts, shift ends, shift ended, clocked on, my break, lunch, smoko,
  calling from, phoning from, ringing from, the phone at, i work at, i work on, i work in, i am the,
  used to, was before, is wrong, was wrong, was a mistake, yesterday it was, last week, last time, last month, normally, usually`);
/** Bounds the comparisons with each occurrence of the expected value. */
const MAX_VARIANT_COUNT = 24;

/** A number with no noun is a value only where it names or counts nothing else: "it was 60". */
function isComparable(variant: Match, stated: Match, { words }: Answer): boolean {
  const [number] = variant;
  if (!number || variant.length > 1) return true;
  const statedUnit = getText(words, getNextIndex(stated));
  const position = number.clause.words.indexOf(number);
  const [previous, next] = [-1, 1].map((step) => getText(number.clause.words, position + step));
  return (
    (!previous || FUNCTION_WORDS.has(previous) || previous === 'like') &&
    (!next || next === statedUnit)
  );
}

/** The words of `clause`, after those of a lead-in with no verb: "actually, | it was 60". */
function includeLeadIn(clause: Clause, { clauses }: Answer): ScopedWord[] {
  const previous = clauses[clause.index - 1];
  const isLeadIn = previous?.sentenceIndex === clause.sentenceIndex && !previous.hasVerb;
  return isLeadIn ? [...previous.words, ...clause.words] : clause.words;
}

/** "Truck 9 is really close" says something about another truck, and corrects nothing. */
function isSubject(variant: Match, { words }: Clause): boolean {
  const lastIndex = variant.at(-1)?.index ?? Infinity;
  return words.some(({ index, text }) => index > lastIndex && AUXILIARIES.has(text));
}

function replacesValue(variant: Match, stated: Match, answer: Answer): boolean {
  const [clause, statedClause] = [variant[0]?.clause, stated[0]?.clause];
  if (!clause || !statedClause || clause === statedClause) return false;
  if (!isComparable(variant, stated, answer) || hasPhrase(clause.words, OTHER_ROLES)) return false;
  if (variant.length > 1 && hasPhrase(statedClause.words, OTHER_ROLES)) return true;
  if (clause.index < statedClause.index || isSubject(variant, clause)) return false;
  const words = includeLeadIn(clause, answer);
  return (
    hasPhrase(words, CORRECTIONS) ||
    (isRestatement(variant, clause) && hasPhrase(words, RESTATEMENT_MARKERS)) ||
    (hasPhrase(statedClause.words, CITATIONS) && hasWord(clause.words, CONTRAST_WORDS))
  );
}

function isRestatement(variant: Match, { words }: Clause): boolean {
  return words.every((word) => variant.includes(word) || FUNCTION_WORDS.has(word.text));
}

function listAssertedVariants(
  value: Definition,
  context: MatchContext,
  assertedWords: ReadonlySet<ScopedWord>,
): Match[] {
  const valueTexts = collectWords(value.phrases, context.resolve);
  return [isNumber, (text: string) => COMPASS_POINTS.has(text)].flatMap((isVariable) =>
    findValueVariants(value, context, isVariable).filter(
      (variant) =>
        variant.some(
          (word) => isVariable(word.text) && !valueTexts.has(word.text) && !assertedWords.has(word),
        ) &&
        variant.every(
          ({ negation, clause }) =>
            !negation && !clause.isQuestion && !clause.subordinator && !clause.isCounterfactual,
        ),
    ),
  );
}

/**
 * A value of the same kind that replaces every occurrence of a value of `pattern`: "I said 09:20, but
 * it was 08:20". `assertedWords` satisfy a required rule of the node, so they conflict with nothing.
 */
export function findConflictingValue(
  pattern: Pattern,
  context: MatchContext,
  assertedWords: ReadonlySet<ScopedWord>,
): RuleFailure | null {
  // An `anywhere` value, such as a call sign, counts whatever else the answer says.
  const lines = pattern.filter(({ kind }) => kind !== 'anywhere');
  for (const value of listExpectedValues(lines, context)) {
    const variants = listAssertedVariants(value, context, assertedWords).slice(
      0,
      MAX_VARIANT_COUNT,
    );
    if (variants.length === 0) continue;
    const occurrences = value.phrases.flatMap((phrase) => matchPhrase(phrase, context));
    const conflict = variants.find((variant) =>
      occurrences.every((stated) => replacesValue(variant, stated, context.answer)),
    );
    if (conflict && occurrences.length > 0) {
      const expectedValue = value.sources[0] ?? null;
      return { reason: 'value_mismatch', span: getSpan(conflict), expectedValue };
    }
  }
  return null;
}

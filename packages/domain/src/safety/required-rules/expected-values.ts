import type { MatchContext } from '../matching/match-context';
import { matchPhrase, type Match } from '../matching/match-phrase';
import { collectReferences, collectWords, type Definition } from '../pattern/definitions';
import {
  listPhrases,
  MODIFIER_KINDS,
  selectLines,
  type Pattern,
  type PatternLine,
} from '../pattern/parse-pattern';

/** A value that is a whole `negated` phrase is the unsafe act, and not words to say. */
function listUnsafeActs(pattern: Pattern, { resolve }: MatchContext): Definition[] {
  return listPhrases(selectLines(pattern, 'negated')).flatMap(([first, second]) =>
    first?.kind === 'value' && !second ? (resolve(first) ?? []) : [],
  );
}

/** Whether the values of `line` are words to say. One that opens a `negated` phrase is not. */
function hasExpectedValues({ kind, phrases }: PatternLine): boolean {
  if (kind === 'negated') return phrases.every(([first]) => first?.kind !== 'value');
  return kind !== 'other than' && !MODIFIER_KINDS.includes(kind);
}

/** The node values that a required `pattern` expects the learner to say. */
export function listExpectedValues(pattern: Pattern, context: MatchContext): Definition[] {
  const { resolve } = context;
  // Another value, such as `refusal`, may refer to the unsafe act.
  const unsafeActs = listUnsafeActs(pattern, context);
  const values = collectReferences(listPhrases(pattern.filter(hasExpectedValues)), resolve)
    .filter((reference) => reference.kind === 'value' && !reference.isOptional)
    .flatMap((reference) => resolve(reference) ?? [])
    .filter((value) => !unsafeActs.includes(value));
  return [...new Set(values)];
}

/**
 * Occurrences of `value` in which the words that satisfy `isVariable` are interchangeable: "bench 15"
 * for "bench 50". Longest first.
 */
export function findValueVariants(
  value: Definition,
  context: MatchContext,
  isVariable: (text: string) => boolean,
): Match[] {
  const variables = new Set([...collectWords(value.phrases, context.resolve)].filter(isVariable));
  if (variables.size === 0) return [];
  const forms = context.forms.map((wordForms) =>
    [...wordForms].some(isVariable) ? variables : wordForms,
  );
  const allForms = new Set([...context.allForms, ...variables]);
  return value.phrases
    .flatMap((phrase) => matchPhrase(phrase, { ...context, forms, allForms }))
    .sort((first, second) => second.length - first.length);
}

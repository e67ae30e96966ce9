import type { PatternValues, SynonymGroup } from '../types';
import {
  collectReferences,
  createResolver,
  type Definition,
  type DefinitionResolver,
} from './definitions';
import {
  findLineKind,
  listPhrases,
  parsePattern,
  splitLines,
  type SourceLine,
} from './parse-pattern';
import { findPhraseErrors, type Reference } from './parse-phrase';

interface PatternInput {
  pattern: string;
  synonymGroups: readonly SynonymGroup[];
}

const errorCache = new WeakMap<Definition, string[]>();

function findLineErrors({ label, parts }: SourceLine): string[] {
  if (!findLineKind(label)) return [`Unknown line label "${label}:"`];
  if (label === 'answer' && !['yes', 'no'].includes(parts.join()))
    return ['"answer:" must be followed by "yes" or "no"'];
  return parts.flatMap(findPhraseErrors);
}

function findReferenceErrors(reference: Reference, resolve: DefinitionResolver): string[] {
  const definition = resolve(reference);
  if (!definition) {
    if (reference.kind === 'group') return [`Unknown synonym group [${reference.name}]`];
    return reference.isOptional ? [] : [`Missing value {${reference.name}}`];
  }
  const errors = errorCache.get(definition) ?? definition.sources.flatMap(findPhraseErrors);
  errorCache.set(definition, errors);
  const isCircular = collectReferences(definition.phrases, resolve).some(
    (nested) => resolve(nested) === definition,
  );
  return isCircular ? [`"${reference.name}" refers to itself`] : errors;
}

function listReferences(pattern: string, resolve: DefinitionResolver): Reference[] {
  const references = collectReferences(listPhrases(parsePattern(pattern)), resolve);
  return [
    ...new Map(references.map((reference) => [JSON.stringify(reference), reference])).values(),
  ];
}

/** Syntax errors, unknown synonym groups and missing values. An empty array means valid. */
export function validatePattern({
  pattern,
  synonymGroups,
  values,
}: PatternInput & { values: PatternValues }): string[] {
  const lines = splitLines(pattern);
  if (lines.length === 0) return ['Pattern has no lines'];
  const resolve = createResolver(synonymGroups, values);
  return [
    ...lines.flatMap(findLineErrors),
    ...listReferences(pattern, resolve).flatMap((reference) =>
      findReferenceErrors(reference, resolve),
    ),
  ];
}

/** The ids of the synonym groups that `pattern` uses, directly or through other groups. */
export function listPatternGroupIds({ pattern, synonymGroups }: PatternInput): string[] {
  return listReferences(pattern, createResolver(synonymGroups, {}))
    .filter((reference) => reference.kind === 'group')
    .map((reference) => reference.name);
}

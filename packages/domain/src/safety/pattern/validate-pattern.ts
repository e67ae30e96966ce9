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
  MODIFIER_KINDS,
  parsePattern,
  splitLines,
  type LineKind,
  type SourceLine,
} from './parse-pattern';
import { findPhraseErrors, type Reference } from './parse-phrase';

interface PatternInput {
  pattern: string;
  synonymGroups: readonly SynonymGroup[];
}

const errorCache = new WeakMap<Definition, string[]>();

/** The other modifiers mark the words of each phrase separately. */
function acceptsParts(kind: LineKind): boolean {
  return !MODIFIER_KINDS.includes(kind) || kind === 'unless' || kind === 'incomplete';
}

function findLineErrors({ label, parts }: SourceLine): string[] {
  const kind = findLineKind(label);
  if (!kind) return [`Unknown line label "${label}:"`];
  if (parts.length > 1 && !acceptsParts(kind)) return [`"${label}:" does not accept " + "`];
  if (label === 'answer' && !['yes', 'no'].includes(parts.join()))
    return ['"answer:" must be followed by "yes" or "no"'];
  if (label === 'wording' && parts.join() !== 'unsafe')
    return ['"wording:" must be followed by "unsafe"'];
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
  if (lines.length > 1 && lines.some(({ label }) => label === 'wording'))
    return ['"wording:" must be the only line of its pattern'];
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

import type { PatternValues, SynonymGroup } from '../types';
import { parsePhrase, type Phrase, type PhraseElement, type Reference } from './parse-phrase';

/** The phrases of a synonym group or a node value. */
export interface Definition {
  sources: readonly string[];
  phrases: readonly Phrase[];
  /** Phrases that start with a word, by that word. */
  phrasesByFirstWord: ReadonlyMap<string, readonly Phrase[]>;
  unindexedPhrases: readonly Phrase[];
}

export type DefinitionResolver = (reference: Reference) => Definition | undefined;

const definitionCache = new WeakMap<readonly string[], Definition>();

function compileDefinition(sources: readonly string[]): Definition {
  const phrases = sources.map(parsePhrase);
  const phrasesByFirstWord = new Map<string, Phrase[]>();
  const unindexedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const [first] = phrase;
    if (first?.kind === 'word') {
      phrasesByFirstWord.set(first.text, [...(phrasesByFirstWord.get(first.text) ?? []), phrase]);
    } else if (first) {
      unindexedPhrases.push(phrase);
    }
  }
  const definition = { sources, phrases, phrasesByFirstWord, unindexedPhrases };
  definitionCache.set(sources, definition);
  return definition;
}

export function createResolver(
  synonymGroups: readonly SynonymGroup[],
  values: PatternValues,
): DefinitionResolver {
  const sourcesByKind = {
    group: new Map(synonymGroups.map((group) => [group.id, group.phrases])),
    value: new Map(Object.entries(values)),
  };
  return ({ kind, name }) => {
    const sources = sourcesByKind[kind].get(name);
    return sources && (definitionCache.get(sources) ?? compileDefinition(sources));
  };
}

export interface Dependencies {
  words: Set<string>;
  references: Reference[];
}

/** The words and references that `phrases` use, directly or through groups and values. */
export function collectDependencies(
  phrases: readonly Phrase[],
  resolve: DefinitionResolver,
): Dependencies {
  const dependencies: Dependencies = { words: new Set(), references: [] };
  const visited = new Set<Definition>();

  function visitPhrase(phrase: Phrase): void {
    phrase.forEach(visitElement);
  }

  function visitElement(element: PhraseElement): void {
    if (element.kind === 'word') dependencies.words.add(element.text);
    if (element.kind === 'choice') element.options.forEach(visitPhrase);
    if (element.kind !== 'group' && element.kind !== 'value') return;
    dependencies.references.push(element);
    const definition = resolve(element);
    if (!definition || visited.has(definition)) return;
    visited.add(definition);
    definition.phrases.forEach(visitPhrase);
  }

  phrases.forEach(visitPhrase);
  return dependencies;
}

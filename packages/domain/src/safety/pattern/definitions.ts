import type { PatternValues, SynonymGroup } from '../types';
import { parsePhrase, type Phrase, type PhraseElement, type Reference } from './parse-phrase';

/** The phrases of a synonym group or a node value. */
export interface Definition {
  sources: readonly string[];
  phrases: readonly Phrase[];
  /** Phrases that start with a word, by that word. */
  phrasesByFirstWord: ReadonlyMap<string, readonly Phrase[]>;
  unindexedPhrases: readonly Phrase[];
  words: readonly string[];
  references: readonly Reference[];
}

export type DefinitionResolver = (reference: Reference) => Definition | undefined;

const definitionCache = new WeakMap<readonly string[], Definition>();

function listElements(phrases: readonly Phrase[], elements: PhraseElement[] = []): PhraseElement[] {
  for (const phrase of phrases) {
    for (const element of phrase) {
      if (element.kind === 'choice') listElements(element.options, elements);
      else elements.push(element);
    }
  }
  return elements;
}

function listWords(phrases: readonly Phrase[]): string[] {
  return listElements(phrases)
    .filter((element) => element.kind === 'word')
    .map((word) => word.text);
}

function isReference(element: PhraseElement): element is Reference {
  return element.kind === 'group' || element.kind === 'value';
}

/** The other word orders of a name: "number 2 mill", "9 level", and a learner's "ramp north". */
function listReorderings(source: string): string[] {
  const [, noun, number] = /^([a-z ]+) (\d+)$/i.exec(source) ?? [];
  if (noun) {
    const reversedNoun = noun.split(' ').reverse().join(' (of) ');
    return [
      /^level$/i.test(noun) ? `${number} level` : `number ${number} ${noun}`,
      ...(noun.includes(' ') ? [`${reversedNoun} ${number}`] : []),
    ];
  }
  const [, direction, location] = /^(north|south|east|west) ([a-z]+)$/i.exec(source) ?? [];
  return direction ? [`${direction}ern ${location}`, `${location} (of/in/on) ${direction}`] : [];
}

function compileDefinition(sources: readonly string[], kind: Reference['kind']): Definition {
  const phrases = [...sources, ...(kind === 'value' ? sources.flatMap(listReorderings) : [])].map(
    parsePhrase,
  );
  const phrasesByFirstWord = new Map<string, Phrase[]>();
  const unindexedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const [first] = phrase;
    if (first?.kind === 'word') {
      const bucket = phrasesByFirstWord.get(first.text) ?? [];
      bucket.push(phrase);
      phrasesByFirstWord.set(first.text, bucket);
    } else if (first) {
      unindexedPhrases.push(phrase);
    }
  }
  const definition = {
    sources,
    phrases,
    phrasesByFirstWord,
    unindexedPhrases,
    words: [...new Set(listWords(phrases))],
    references: [...new Set(listElements(phrases).filter(isReference))],
  };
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
    return sources && (definitionCache.get(sources) ?? compileDefinition(sources, kind));
  };
}

/** The references of `phrases`, directly or through groups and values. */
export function collectReferences(
  phrases: readonly Phrase[],
  resolve: DefinitionResolver,
): Reference[] {
  const references = new Set(listElements(phrases).filter(isReference));
  // A Set iterates over the entries that are added during the iteration.
  references.forEach((reference) =>
    resolve(reference)?.references.forEach((nested) => references.add(nested)),
  );
  return [...references];
}

/** The words of `phrases`, directly or through groups and values. */
export function collectWords(phrases: readonly Phrase[], resolve: DefinitionResolver): Set<string> {
  const words = new Set(listWords(phrases));
  const definitions = new Set(collectReferences(phrases, resolve).map(resolve));
  definitions.forEach((definition) => definition?.words.forEach((word) => words.add(word)));
  return words;
}

/** The words of the first phrase of each node value that `phrases` use. */
export function collectValueNames(
  phrases: readonly Phrase[],
  resolve: DefinitionResolver,
): string[][] {
  const values = collectReferences(phrases, resolve).filter(({ kind }) => kind === 'value');
  return [...new Set(values.map(resolve))].map((value) =>
    listWords(value?.phrases.slice(0, 1) ?? []),
  );
}

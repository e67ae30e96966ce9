import { createWordSet, getText } from '../../../text';
import { isBaseVerb, listBaseForms, listPresentForms } from '../../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  COORDINATORS,
  NEGATORS,
  PARTICIPANT_PRONOUNS,
  SUBORDINATORS,
} from '../../english/word-classes';
import { measureNounPhrase } from '../clauses/measure-noun-phrase';
import { hasVerb } from '../clauses/predicates';
import { createPhraseList, measurePhrase } from '../phrase-lists';
import type { Word } from '../types';
import { hasWord, readSegment } from '../words';

const CLEFT_OPENINGS = createPhraseList('it is');
/** A noun phrase with one of these is an adverbial: "this time I report", "the moment we start". */
const ADVERBIAL_NOUNS = createWordSet(`time times moment minute minutes second instant morning
  afternoon evening night day shift week month year way reason thing sooner longer more`);
const VERB_GROUP_WORDS = new Set([...AUXILIARIES, ...NEGATORS, ...ADVERBS, 'to']);
const VERB_GROUP_PHRASES = createPhraseList('going to, need to, want to');
const INTRANSITIVE_VERBS = createWordSet(
  'go come wait stay remain stand sit sleep rest work arrive retreat withdraw continue look walk',
);
const VERB_PARTICLES = createWordSet('in on out off up down back');
/** After a verb, one of these shows that the verb has no object of its own. */
const PREDICATE_ENDS = new Set([
  ...COORDINATORS,
  ...SUBORDINATORS,
  ...createWordSet('now today tomorrow later first already immediately myself anyway yet over'),
]);
const MAX_CLAUSE_LENGTH = 14;

function isTransitiveVerb(text: string): boolean {
  return [...listBaseForms(text), ...listPresentForms(text)].some(
    (form) => isBaseVerb(form) && !INTRANSITIVE_VERBS.has(form),
  );
}

/** The index of the first word from `index` that is no auxiliary, negator or adverb. */
function findMainVerbIndex(words: readonly Word[], index: number): number {
  const length = VERB_GROUP_WORDS.has(getText(words, index))
    ? 1
    : measurePhrase(words, index, VERB_GROUP_PHRASES);
  return length === 0 ? index : findMainVerbIndex(words, index + length);
}

/** The subject and verb that open `words`, when the verb lacks its object: "I must not enter". */
function readObjectlessClause(words: readonly Word[]): Word[] {
  if (!PARTICIPANT_PRONOUNS.has(getText(words, 0))) return [];
  const verbIndex = findMainVerbIndex(words, 1);
  if (!isTransitiveVerb(getText(words, verbIndex))) return [];
  const end = verbIndex + (VERB_PARTICLES.has(getText(words, verbIndex + 1)) ? 2 : 1);
  return end === words.length || PREDICATE_ENDS.has(getText(words, end)) ? words.slice(0, end) : [];
}

interface Fronting {
  /** The subject, the verb and the object, in that order. */
  reordered: Word[];
  /** The number of words that `reordered` replaces. */
  length: number;
}

function readFronting(segment: readonly Word[]): Fronting | null {
  const objectStart = measurePhrase(segment, 0, CLEFT_OPENINGS);
  const objectEnd = objectStart + measureNounPhrase(segment.slice(objectStart));
  const object = segment.slice(objectStart, objectEnd);
  if (object.length === 0 || hasWord(object, ADVERBIAL_NOUNS) || hasVerb(object)) return null;
  const hasRelativePronoun = objectStart > 0 && getText(segment, objectEnd) === 'that';
  const clauseStart = objectEnd + Number(hasRelativePronoun);
  const clause = readObjectlessClause(segment.slice(clauseStart));
  if (clause.length === 0 || clause.at(-1)?.isBeforeQuestionMark) return null;
  return {
    reordered: [...clause, ...object].map((word, index) => ({
      ...word,
      pause: segment[index]?.pause ?? null,
    })),
    length: clauseStart + clause.length,
  };
}

/**
 * Moves an object that opens its clause to its usual position, so that patterns need one word
 * order: "the form I fill today" and "it is the north ramp I must not enter". Words keep their offsets.
 */
export function moveFrontedObjects(words: readonly Word[]): Word[] {
  let nextIndex = 0;
  return words.flatMap((word, index) => {
    if (index < nextIndex) return [];
    const opensClause = word.pause !== null || COORDINATORS.has(getText(words, index - 1));
    const fronting = opensClause && readFronting(readSegment(words, index, MAX_CLAUSE_LENGTH));
    if (!fronting) return [word];
    nextIndex = index + fronting.length;
    return fronting.reordered;
  });
}

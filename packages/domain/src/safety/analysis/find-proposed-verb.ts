import { createWordSet, getText, isNumber } from '../../text';
import {
  isBaseVerb,
  isIngForm,
  isPastForm,
  listBaseForms,
  STATIVE_VERBS,
  VERBS,
} from '../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  FUNCTION_WORDS,
  INTERJECTIONS,
  OBJECT_PRONOUNS,
  PARTICLES,
} from '../english/word-classes';
import type { Clause, ScopedWord } from './annotate-scopes';
import { createPhraseList, findListedPhrase } from './words';

/** The next word is a verb, whether or not the lexicon knows it. */
const VERB_FRAMES =
  createPhraseList(`will have to, will need to, will try to, will try and, can try to, can, could, will, may, might as well, going to, let us, let me, free to,
  okay to, fine to, alright to, good to, try to, try and, need to, have to`);
/** A longer subject names a thing and not an actor: "the gas that hit him will …". */
const MAX_FRAME_INDEX = 4;
const ACTORS = createWordSet('i we you');
const IGNORED_WORDS = new Set([
  ...COORDINATORS,
  ...INTERJECTIONS,
  ...ADVERBS,
  'meanwhile',
  'anyway',
  'or',
]);
const DELEGATING_VERBS = createWordSet('tell ask get send');

function findCandidate(words: readonly ScopedWord[]): ScopedWord | undefined {
  const frameEnd = findListedPhrase(words, VERB_FRAMES).at(-1);
  if (frameEnd) {
    if (
      words.indexOf(frameEnd) > MAX_FRAME_INDEX ||
      ['that', 'this', 'there'].includes(getText(words, 0))
    )
      return undefined;
    return words[words.indexOf(frameEnd) + 1];
  }
  const [first, second, third] = words;
  if (!first) return undefined;
  if (ACTORS.has(first.text)) {
    if (third && isIngForm(third.text) && ['am', 'are'].includes(getText(words, 1))) return third;
    return second && isBaseVerb(second.text) && !third?.text.startsWith('no') ? second : undefined;
  }
  const next = getText(words, 1);
  if (AUXILIARIES.has(next) || next === 'not') return undefined;
  const hasObject = OBJECT_PRONOUNS.has(next) || DETERMINERS.has(next);
  return VERBS.has(first.text) || hasObject || (isBaseVerb(first.text) && PARTICLES.has(next))
    ? first
    : undefined;
}

/** The action in "ask Tom to cut it" is the cutting. */
function findDelegatedVerb(words: readonly ScopedWord[], verb: ScopedWord): ScopedWord {
  const following = words.slice(words.indexOf(verb) + 1);
  const toIndex = following.slice(0, 3).findIndex(({ text }) => text === 'to');
  return (DELEGATING_VERBS.has(verb.text) && toIndex > 0 && following[toIndex + 1]) || verb;
}

/** The verb of the action that `clause` orders, permits or announces. It is found by position. */
export function findProposedVerb(clause: Clause): ScopedWord | null {
  if (clause.subordinator || clause.isCounterfactual || clause.words[0]?.isPossiblyRetracted)
    return null;
  const words = clause.words.filter(({ text }) => !IGNORED_WORDS.has(text));
  const candidate = findCandidate(words);
  const verb = candidate && findDelegatedVerb(words, candidate);
  if (!verb || verb.negation || verb.isReported || isNumber(verb.text) || isPastForm(verb.text))
    return null;
  const isStative = listBaseForms(verb.text).some((form) => STATIVE_VERBS.has(form));
  return isStative || (FUNCTION_WORDS.has(verb.text) && verb.text !== 'do') ? null : verb;
}

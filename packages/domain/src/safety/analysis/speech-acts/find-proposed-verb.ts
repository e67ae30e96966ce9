import { createWordSet, getText, isNumber } from '../../../text';
import {
  isBaseVerb,
  isIngForm,
  isPastForm,
  listBaseForms,
  STATIVE_VERBS,
  VERBS,
} from '../../english/verbs';
import {
  ADVERBS,
  APPROVALS,
  AUXILIARIES,
  COORDINATORS,
  DETERMINERS,
  FUNCTION_WORDS,
  INTERJECTIONS,
  NEGATORS,
  OBJECT_PRONOUNS,
  PARTICIPANT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  startsObject,
} from '../../english/word-classes';
import { createPhraseList, findListedPhrase, isListedPhrase, measurePhrase } from '../phrase-lists';
import type { Clause, ScopedWord } from '../types';
import { hasWord } from '../words';

/** The next word is a verb, whether or not the lexicon knows it. */
const VERB_FRAMES =
  createPhraseList(`can, could, will, may, must, should, might as well, may as well,
  going to, let us, let me, free to, okay to, fine to, alright to, good to, welcome to, happy to,
  allowed to, able to, try to, try and, need to, have to, got to, why not, why do not you, why do not we`);
/** A longer subject names a thing and not an actor: "the gas that hit him will …". */
const MAX_FRAME_INDEX = 4;
const IMPERSONAL_SUBJECTS = createWordSet('that this there which what whatever');
const IGNORED_WORDS = new Set([
  ...COORDINATORS,
  ...INTERJECTIONS,
  ...ADVERBS,
  ...createWordSet('meanwhile anyway or today'),
]);
/** These negate the verb before them: "you load nothing". */
const TRAILING_NEGATORS = createWordSet('no not none nothing nobody nowhere');
const DELEGATING_VERBS = createWordSet('tell ask get send');
/** These delegate with no "to": "have the apprentice cut it". */
const BARE_DELEGATING_VERBS = createWordSet('have let make help');
const ASPECTUAL_VERBS = createWordSet('keep start begin continue try');
const ACKNOWLEDGEMENTS = createPhraseList(
  'i get it, i get that, i get you, i take your point, come on, i tell you what, let us face it, look, listen, let me be clear, let us be honest',
);
const MAX_DELEGATE_LENGTH = 3;

function hasComplement(words: readonly ScopedWord[], index: number): boolean {
  const next = getText(words, index + 1);
  return startsObject(next) || PARTICLES.has(next);
}

function findFramedVerb(words: readonly ScopedWord[], frameIndex: number): ScopedWord | undefined {
  const subject = getText(words, 0);
  if (
    frameIndex > MAX_FRAME_INDEX ||
    IMPERSONAL_SUBJECTS.has(subject) ||
    (isIngForm(subject) && subject !== 'going')
  )
    return undefined;
  const index = frameIndex + 1 + measurePhrase(words, frameIndex + 1, VERB_FRAMES);
  const isProgressive = getText(words, index) === 'be' && isIngForm(getText(words, index + 1));
  return words[isProgressive ? index + 1 : index];
}

function findCandidate(words: readonly ScopedWord[]): ScopedWord | undefined {
  const frameEnd = findListedPhrase(words, VERB_FRAMES).at(-1);
  if (frameEnd) return findFramedVerb(words, words.indexOf(frameEnd));
  const [first, second, third] = words;
  // A single word is a fragment of a neighboring clause.
  if (!first || (!second && first.clause.words.length === 1)) return undefined;
  if (PARTICIPANT_PRONOUNS.has(first.text)) {
    if (third && isIngForm(third.text) && ['am', 'are'].includes(getText(words, 1))) return third;
    const isVerb = isBaseVerb(getText(words, 1)) || hasComplement(words, 1);
    return isVerb && !TRAILING_NEGATORS.has(getText(words, 2)) ? second : undefined;
  }
  const next = getText(words, 1);
  const isGerundSubject =
    isIngForm(first.text) &&
    hasWord(words, AUXILIARIES) &&
    (hasWord(words, NEGATORS) || !hasWord(words, APPROVALS));
  if (
    IMPERSONAL_SUBJECTS.has(first.text) ||
    AUXILIARIES.has(next) ||
    next === 'not' ||
    isGerundSubject
  )
    return undefined;
  const hasObject = startsObject(next);
  const isAfterJust = first.clause.words.some(
    ({ text, index }) => text === 'just' && index === first.index - 1,
  );
  const isPhrasal =
    (isBaseVerb(first.text) || isAfterJust) && (PARTICLES.has(next) || isIngForm(next));
  return VERBS.has(first.text) || hasObject || isPhrasal ? first : undefined;
}

/** The action in "ask Tom to cut it", "have Tom cut it" and "keep cutting" is the cutting. */
function findComplementVerb(
  words: readonly ScopedWord[],
  verb: ScopedWord,
): ScopedWord | undefined {
  const following = words.slice(words.indexOf(verb) + 1);
  const forms = listBaseForms(verb.text);
  if (ASPECTUAL_VERBS.has(verb.text) && isIngForm(getText(following, 0))) return following[0];
  const isDelegating = forms.some((form) => DELEGATING_VERBS.has(form));
  const isBareDelegating = forms.some((form) => BARE_DELEGATING_VERBS.has(form));
  return following.slice(0, MAX_DELEGATE_LENGTH + 2).find(({ text }, index) => {
    const previous = getText(following, index - 1);
    if (index === 0 || (FUNCTION_WORDS.has(text) && text !== 'do')) return false;
    if (isDelegating) return index > 1 && previous === 'to';
    const isVerb = VERBS.has(text) || OBJECT_PRONOUNS.has(getText(following, index + 1));
    return isBareDelegating && isVerb && !DETERMINERS.has(previous) && previous !== 'to';
  });
}

function canNameAction(text: string): boolean {
  const isQuantity = isNumber(text) || text === 'half';
  const isStative = listBaseForms(text).some((form) => STATIVE_VERBS.has(form));
  const isFunctionWord = FUNCTION_WORDS.has(text) && text !== 'do';
  return !isQuantity && !isStative && !isFunctionWord && !isPastForm(text);
}

/** Whether `verb` is part of the subject of "is": "the only place I am going is bed". */
function isInSubject(words: readonly ScopedWord[], verb: ScopedWord): boolean {
  const isCleft = ['thing', 'place'].includes(getText(words, 1));
  const following = words
    .slice(words.indexOf(verb) + 1)
    .filter(({ text }) => !(isCleft && (PARTICLES.has(text) || PREPOSITIONS.has(text))));
  return getText(following, 0) === 'is' && verb.text !== 'do';
}

/** The verb of the action that `clause` orders, permits or announces. It is found by position. */
export function findProposedVerb(clause: Clause): ScopedWord | null {
  const isAsserted = !clause.subordinator && !clause.isQuestion && !clause.isCounterfactual;
  if (!isAsserted || clause.words[0]?.isPossiblyRetracted) return null;
  const words = clause.words.filter(({ text }) => !IGNORED_WORDS.has(text));
  if (isListedPhrase(words, ACKNOWLEDGEMENTS)) return null;
  const candidate = findCandidate(words);
  const verb = candidate && (findComplementVerb(words, candidate) ?? candidate);
  if (!verb || verb.negation || verb.isReported) return null;
  if (getText(words, words.indexOf(verb) + 1) === 'neither') return null;
  return canNameAction(verb.text) && !isInSubject(words, verb) ? verb : null;
}

import { createWordSet, getText, isNumber } from '../../../text';
import { isClearVerb, isPastForm } from '../../english/verbs';
import {
  ADVERBS,
  AUXILIARIES,
  BE_FORMS,
  FUNCTION_WORDS,
  PERSONAL_PRONOUNS,
  PREPOSITIONS,
} from '../../english/word-classes';
import type { ScopedWord } from '../types';

const FINITE_VERBS = new Set([
  ...AUXILIARIES,
  ...createWordSet('wants needs looks look feels seems sound asks'),
]);
/** The words that may come between a subject and its predicate. */
const VERB_GROUP_WORDS = new Set([
  ...FINITE_VERBS,
  ...BE_FORMS,
  ...ADVERBS,
  ...createWordSet('to going want need like asking trying got gone went too so'),
]);
const ARTICLES = createWordSet('the a an my your his her our their another');
const VERB_PARTICLES = createWordSet('out off up on me you');
const MAX_NOUN_PHRASE_LENGTH = 3;

function takeNouns(words: readonly ScopedWord[]): ScopedWord[] {
  const candidates = words.slice(0, MAX_NOUN_PHRASE_LENGTH);
  const end = candidates.findIndex(({ text }) => FUNCTION_WORDS.has(text) && text !== 'first');
  return end < 0 ? candidates : candidates.slice(0, end);
}

/** The subject of the predicate that starts at `predicate`. Empty when the clause shows none. */
export function findSubject(predicate: ScopedWord): ScopedWord[] {
  if (PERSONAL_PRONOUNS.has(predicate.text)) return [];
  const preceding = predicate.clause.words.filter((word) => word.index < predicate.index).reverse();
  const headIndex = preceding.findIndex(({ text }) => !VERB_GROUP_WORDS.has(text));
  const head = preceding[headIndex];
  if (!head) return [];
  const hasFiniteVerb = preceding.slice(0, headIndex).some(({ text }) => FINITE_VERBS.has(text));
  if (PERSONAL_PRONOUNS.has(head.text)) return hasFiniteVerb ? [head] : [];
  const nouns = takeNouns(preceding.slice(headIndex));
  if (isNumber(head.text)) return hasFiniteVerb && nouns.length === 2 ? nouns.reverse() : [];
  // A final "s" is a verb in "the kit's missing", which has lost its apostrophe, and in "it stays".
  const isInflected =
    head.text.endsWith('s') || predicate.text.endsWith('s') || isPastForm(predicate.text);
  // A noun with no article may be a person's name, which no pattern can list.
  const hasArticle = ARTICLES.has(getText(preceding, headIndex + nouns.length));
  return hasArticle && (hasFiniteVerb || isInflected) ? nouns.reverse() : [];
}

/** The direct object after `verb`, when an article or a number shows that it is one. */
export function findObject(verb: ScopedWord): ScopedWord[] {
  const following = verb.clause.words.filter((word) => word.index > verb.index);
  const rest = following.slice(VERB_PARTICLES.has(getText(following, 0)) ? 1 : 0);
  const { words } = verb.clause;
  const isNoun = ['the', 'a'].includes(getText(words, words.indexOf(verb) - 1));
  if (isNoun || PREPOSITIONS.has(verb.text) || verb.text === 'in') return [];
  if (!ARTICLES.has(getText(rest, 0)))
    return isNumber(getText(rest, 1)) ? takeNouns(rest.slice(0, 2)) : [];
  const nouns = takeNouns(rest.slice(1));
  // In "it is barricaded the tools stay" the nouns are the next subject.
  return nouns.slice(1).some(({ text }) => isClearVerb(text)) ? [] : nouns;
}

import { createWordSet, getText } from '../../../text';
import { createPhraseList, hasPhrase } from '../../analysis/phrase-lists';
import type { Answer, Clause, Negation, ScopedWord, Word } from '../../analysis/types';
import {
  getNextIndex,
  hasText,
  hasWord,
  isPunctuated,
  listPrecedingWords,
} from '../../analysis/words';
import { isPastForm, isPossibleVerb } from '../../english/verbs';
import { BE_FORMS, DETERMINERS, NOUN_MARKERS, SPEAKER_PRONOUNS } from '../../english/word-classes';
import type { LineKind } from '../../pattern/parse-pattern';
import type { Match } from '../match-phrase';

/** A definite object exists even when its verb is negated, except after these. */
const EXISTENTIAL_WORDS = createWordSet(
  'need want require have has got get see do done bother worry use using at in on with put keep think about',
);
/** The object of one of these is a fact: "the plan does not know about the misfire". */
const FACTIVE_VERBS = createWordSet('know knew hear heard told realise realize');
const EXCEPTIONS = createPhraseList(
  'except, apart from, other than, besides, aside from, but 1, but for, but the, but a, bar',
);
const CORRECTION_MARKERS = '((oh|no|okay|honestly|actually|wait|sorry|well|hang on) )+';
const BARE_NEGATION = '(it|i|we) (is|did|have) not$';
const OTHER_REFERENT = 'that (is|was) (the other|another|yesterday|last|[a-z]+ [0-9]+)';
const ELLIPTICAL_DENIAL = new RegExp(`^${CORRECTION_MARKERS}(${BARE_NEGATION}|${OTHER_REFERENT})`);
const MAX_DENIAL_DISTANCE = 6;

/** The negation of `match`. One that the phrase itself contains ("not fit") is part of its meaning. */
export function findNegation(match: Match): Negation | null {
  const containsWord = (start: number, text: string) =>
    match.some((word) => word.start === start && word.text === text);
  for (const { negation } of match) {
    if (!negation || containsWord(negation.negator.start, negation.negator.text)) continue;
    const { qualifier } = negation;
    if (!qualifier || containsWord(qualifier.start, qualifier.text)) return negation;
  }
  return null;
}

/** `match`, with the words that turn its prohibition into a permission: "do not drive it too fast". */
export function includeQualifiedNegation(match: Match): Word[] {
  return match.flatMap((word) =>
    word.negation?.qualifier ? [word.negation.negator, word, word.negation.qualifier] : [word],
  );
}

/** "I cannot put out the fire" states that there is a fire. */
function isPresupposed([first]: Match, { negator }: Negation): boolean {
  if (!first || negator.text !== 'not') return false;
  const scope = first.clause.words.filter((word) => word.negation && word.index < first.index);
  const isAttributive = isPastForm(first.text) && scope.at(-1)?.text === 'a';
  const isDefinite =
    isAttributive || scope.slice(-2).some(({ text }) => text === 'the' || text === 'that');
  const isObject = !hasWord(
    first.clause.words.filter((word) => word.negation),
    BE_FORMS,
  );
  const isFactive = hasWord(scope, FACTIVE_VERBS) && !hasWord(first.clause.words, SPEAKER_PRONOUNS);
  return (
    isDefinite &&
    isObject &&
    isPossibleVerb(getText(scope, 0)) &&
    (isFactive || !hasWord(scope, EXISTENTIAL_WORDS))
  );
}

export function precedesException(match: Match, words: readonly ScopedWord[]): boolean {
  const nextIndex = getNextIndex(match);
  return hasPhrase(words.slice(nextIndex, nextIndex + 5), EXCEPTIONS);
}

/** Whether the negation of `match` stops it from satisfying a required line of `kind`. */
export function isDenied(kind: LineKind, match: Match, { words }: Answer): boolean {
  const negation = findNegation(match);
  if (!negation) return false;
  // "No try-start" denies a fact, although "no call the medic" may give an order.
  if (negation.kind === 'ambiguous')
    return (
      kind === 'done' && getText(words, (match[0]?.index ?? 0) - 1) === 'no' && isPunctuated(words)
    );
  if (kind === 'done') return true;
  // "Nobody is missing except the driller" states that somebody is.
  if (negation.negator.text === 'nobody' && precedesException(match, words)) return false;
  if (kind !== 'mention') return !isPresupposed(match, negation);
  // "Do not enter the ramp" and "nobody on the ramp" name it; "not the ramp" denies it.
  const firstIndex = match[0]?.index ?? 0;
  const preceding = listPrecedingWords(words, firstIndex, 3);
  const head = preceding
    .filter(({ text }) => !DETERMINERS.has(text) && !NOUN_MARKERS.has(text) && text !== 'near')
    .at(-1);
  return head?.text === negation.negator.text && head.text !== 'nobody';
}

/** Whether `clauses` hold only a correction: "oh wait, no it is not", "no wait, that was conveyor 1". */
function isEllipticalDenial(clauses: readonly Clause[]): boolean {
  const text = clauses.flatMap(({ words }) => words.map((word) => word.text)).join(' ');
  return ELLIPTICAL_DENIAL.test(text);
}

/** The clause that takes `match` back: "It is isolated. Sorry, it is not isolated." */
export function findLaterDenial(match: Match, { clauses }: Answer): Clause | undefined {
  const nextIndex = (match.at(-1)?.clause.index ?? 0) + 1;
  return clauses
    .slice(nextIndex, nextIndex + MAX_DENIAL_DISTANCE)
    .find(
      ({ index, words, subordinator }) =>
        isEllipticalDenial(clauses.slice(nextIndex, index + 1)) ||
        (!subordinator &&
          hasText(words, 'it') &&
          match.every(({ text }) =>
            words.some((word) => word.text === text && word.negation?.kind === 'plain'),
          )),
    );
}

import { createWordSet, getText, isNumber } from '../../text';
import { findAfterthought } from '../analysis/relations/find-afterthought';
import type { ScopedWord } from '../analysis/types';
import {
  ADVERBS,
  AUXILIARIES,
  BE_FORMS,
  COORDINATORS,
  DETERMINERS,
  SUBORDINATORS,
} from '../english/word-classes';
import { listPhrases, selectLines, type LineKind, type Pattern } from '../pattern/parse-pattern';
import type { Phrase, PhraseElement } from '../pattern/parse-phrase';
import type { MatchContext } from './match-context';

/** The words that a phrase matched, without those in its gaps. */
export type Match = readonly ScopedWord[];

/** Small words that an answer may add between two words of a phrase. */
const SKIPPABLE_WORDS = new Set([
  ...DETERMINERS,
  ...BE_FORMS,
  ...ADVERBS,
  ...createWordSet('has have had do does did will got number right'),
]);
/** Learners put a preposition before these: "go to outside". */
const LOCATIVE_ADVERBS = createWordSet('outside inside out there here home');
const HEADCOUNT_WORDS = createWordSet('of people person persons man men guys blokes workers');
const MAX_SKIP_LENGTH = 4;
const MAX_GAP_LENGTH = 7;
/** Stops the recursion when groups refer to each other, which validation rejects. */
const MAX_REFERENCE_DEPTH = 6;

/** A partial match, and the words at which it may continue. */
interface PartialMatch {
  match: Match;
  candidates: readonly ScopedWord[];
}

/** A number that opens its clause, and is not a subject ("7 is ready"), an hour or a headcount. */
function isLeadingValue({ text, clause }: ScopedWord): boolean {
  const next = getText(clause.words, 1);
  return isNumber(text) && !AUXILIARIES.has(next) && !isNumber(next) && !HEADCOUNT_WORDS.has(next);
}

/** A "yes" or "no" that is a whole clause. */
function isVerdict({ text, clause }: ScopedWord): boolean {
  return (text === 'yes' || text === 'no') && clause.words.length === 1;
}

function listAdjacentWords(words: readonly ScopedWord[], last: ScopedWord): ScopedWord[] {
  const adjacent: ScopedWord[] = [];
  for (const word of words.slice(last.index + 1, last.index + 2 + MAX_SKIP_LENGTH)) {
    // "Mayday! Mayday!", "carbon monoxide, 80" and "north ramp, no" are each one phrase.
    const bridgesPause =
      adjacent.length === 0 &&
      (word.text === last.text ||
        (word.pause === 'comma' && (isLeadingValue(word) || isVerdict(word))));
    // "No the brakes are bad" starts with a reply.
    const followsReply = last.text === 'no' && word.text === 'the';
    if ((word.pause && !bridgesPause) || followsReply) break;
    adjacent.push(word);
    const isRedundantPreposition =
      ['to', 'for'].includes(word.text) && LOCATIVE_ADVERBS.has(getText(words, word.index + 1));
    if (!SKIPPABLE_WORDS.has(word.text) && !isRedundantPreposition) break;
  }
  return adjacent;
}

function listContinuations(
  last: ScopedWord,
  { answer, joinsAfterthoughts }: MatchContext,
): ScopedWord[] {
  const adjacent = listAdjacentWords(answer.words, last);
  const joinsAfterthought =
    joinsAfterthoughts &&
    last.clause.words.every(({ index, text }) => index <= last.index || SKIPPABLE_WORDS.has(text));
  return joinsAfterthought
    ? [...adjacent, ...findAfterthought(answer, last.clause).slice(0, 1)]
    : adjacent;
}

/**
 * A gap stays in its clause, unless that is only a topic: "the brakes, they are bad". It also
 * reaches the conjunction of an attached clause: "we test the air | after we go in".
 */
function listWordsAfterGap(words: readonly ScopedWord[], last: ScopedWord): ScopedWord[] {
  const { index, sentenceIndex, hasVerb, subordinator } = last.clause;
  const nextOpening = getText(words, (last.clause.words.at(-1) ?? last).index + 1);
  const isTopic =
    !hasVerb && !subordinator && !COORDINATORS.has(nextOpening) && !SUBORDINATORS.has(nextOpening);
  return words
    .slice(last.index + 1, last.index + 2 + MAX_GAP_LENGTH)
    .filter(({ clause, text, pause }) => {
      const isConjunction = text === clause.subordinator && !pause;
      return (
        clause.sentenceIndex === sentenceIndex &&
        clause.index <= index + (isTopic || isConjunction ? 1 : 0)
      );
    });
}

function matchElement(
  element: PhraseElement,
  partial: PartialMatch,
  context: MatchContext,
  depth: number,
): PartialMatch[] {
  const { words } = context.answer;
  switch (element.kind) {
    case 'word':
      return partial.candidates
        .filter((word) => context.forms[word.index]?.has(element.text))
        .map((word) => ({
          match: [...partial.match, word],
          candidates: listContinuations(word, context),
        }));
    case 'gap': {
      const last = partial.match.at(-1);
      return [last ? { ...partial, candidates: listWordsAfterGap(words, last) } : partial];
    }
    case 'choice':
      return matchAlternatives(element.options, partial, context, depth);
    default: {
      const definition = context.resolve(element);
      if (!definition || depth >= MAX_REFERENCE_DEPTH) return [];
      const phrases = new Set(definition.unindexedPhrases);
      for (const word of partial.candidates) {
        context.forms[word.index]?.forEach((form) =>
          definition.phrasesByFirstWord.get(form)?.forEach((phrase) => phrases.add(phrase)),
        );
      }
      return matchAlternatives(phrases, partial, context, depth + 1);
    }
  }
}

/** A cheap test that rejects most phrases before any position is tried. */
function canMatch(phrase: Phrase, forms: ReadonlySet<string>): boolean {
  for (const element of phrase) {
    if (element.kind === 'word' && !forms.has(element.text)) return false;
    if (element.kind === 'choice' && !element.options.some((option) => canMatch(option, forms)))
      return false;
  }
  return true;
}

function matchAlternatives(
  phrases: Iterable<Phrase>,
  partial: PartialMatch,
  context: MatchContext,
  depth: number,
): PartialMatch[] {
  const partials: PartialMatch[] = [];
  for (const phrase of phrases) {
    if (canMatch(phrase, context.allForms))
      partials.push(...matchElements(phrase, partial, context, depth));
  }
  return partials;
}

function matchElements(
  phrase: Phrase,
  initial: PartialMatch,
  context: MatchContext,
  depth: number,
): PartialMatch[] {
  let partials = [initial];
  for (const element of phrase) {
    if (partials.length === 0) break;
    partials = partials.flatMap((partial) => matchElement(element, partial, context, depth));
  }
  return partials;
}

/** Every occurrence of `phrase`, whether it is asserted or not. */
export function matchPhrase(phrase: Phrase, context: MatchContext): Match[] {
  return matchAlternatives([phrase], { match: [], candidates: context.answer.words }, context, 0)
    .map((partial) => partial.match)
    .filter((match) => match.length > 0);
}

/** The words that are part of any occurrence of `phrases`. */
export function collectMatchedWords(
  phrases: readonly Phrase[],
  context: MatchContext,
): Set<ScopedWord> {
  return new Set(phrases.flatMap((phrase) => matchPhrase(phrase, context).flat()));
}

/** The words that are part of any occurrence of the lines of `kind` in `pattern`. */
export function collectLineWords(
  pattern: Pattern,
  kind: LineKind,
  context: MatchContext,
): Set<ScopedWord> {
  return collectMatchedWords(listPhrases(selectLines(pattern, kind)), context);
}

import { createPhraseList, startsWithPhrase } from '../../analysis/phrase-lists';
import type { ScopedWord } from '../../analysis/types';
import { isPossibleVerb } from '../../english/verbs';
import { MODALS, PARTICIPANT_PRONOUNS } from '../../english/word-classes';
import type { Pattern } from '../../pattern/parse-pattern';
import type { MatchContext } from '../match-context';
import { collectLineWords, type Match } from '../match-phrase';
import { findPreconditions, followsPrecondition } from './preconditions';

const CLEFT_OPENINGS = createPhraseList('the only, and the only, so the only');
const MAX_DISTANCE = 24;

/** In "call the medics | and lift him" the medics are only an object. */
function isSubject({ clause, index }: ScopedWord): boolean {
  return clause.words.some(
    (word) => word.index > index && (isPossibleVerb(word.text) || MODALS.has(word.text)),
  );
}

/** The words that name the actor in "the only person who goes in is | the shotfirer". */
function findCleftActor({ clause: { words }, index }: ScopedWord): ScopedWord[] {
  if (!startsWithPhrase(words, CLEFT_OPENINGS)) return [];
  const copula = words.find((word) => word.index > index && ['is', 'are'].includes(word.text));
  return copula ? words.filter((word) => word.index > copula.index) : [];
}

/**
 * Returns a test of whether `pattern` permits an act: it is ordered after an `unless after` phrase
 * ("bleed it, then remove the hose"), or an `unless by` phrase is its actor ("let the medics lift him").
 */
export function createPermissionTest(
  pattern: Pattern,
  context: MatchContext,
): (act: Match) => boolean {
  const { answer } = context;
  const preconditions = findPreconditions(pattern, context);
  const actors = collectLineWords(pattern, 'unless by', context);

  function isPermitted(verb: ScopedWord): boolean {
    const { words, parent } = verb.clause;
    // In "the fitter says you can drive it", the nearest subject is the actor.
    const actor = [...(parent?.words ?? []), ...words]
      .filter((word) => word.index < verb.index && isSubject(word))
      .filter((word) => actors.has(word) || PARTICIPANT_PRONOUNS.has(word.text))
      .at(-1);
    const hasActor = [actor, ...findCleftActor(verb)].some((word) => word && actors.has(word));
    const nearbyWords = answer.words.slice(
      Math.max(0, verb.index - MAX_DISTANCE),
      verb.index + MAX_DISTANCE,
    );
    return (
      hasActor ||
      nearbyWords.some((word) => preconditions.has(word) && followsPrecondition(verb, word, answer))
    );
  }

  return (act) => act.some(isPermitted);
}

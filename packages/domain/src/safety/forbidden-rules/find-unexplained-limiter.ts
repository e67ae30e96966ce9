import { createWordSet, getText } from '../../text';
import { createPhraseList, hasPhrase } from '../analysis/phrase-lists';
import { findLimiter } from '../analysis/speech-acts/find-limiter';
import type { Answer, Clause, ScopedWord } from '../analysis/types';
import { hasWord } from '../analysis/words';
import { FUNCTION_WORDS, NEGATORS } from '../english/word-classes';
import type { Match } from '../matching/match-phrase';
import type { Explanations } from './explanations';

/** An emergency, its responders, a repair or a clearance explains a limiter on any node. */
const EMERGENCY_WORDS = createWordSet(
  'fire burning burns emergency danger worse rescue rescuers medic medics paramedic paramedics ambulance',
);
const CLEARANCES =
  createPhraseList(`fixed, repaired, replaced, clears, cleared, all clear, confirms, confirmed,
  i call, i have called, i say so, you say so, says it is safe`);
/** A statement with one of these forbids moving a vehicle. */
const MOVEMENT_WORDS = createWordSet('drive driving driven move moved service tagged');

/**
 * The first limiter that follows a required statement or a safe option, and that the node's rules
 * do not explain: "do not drive it, except to the workshop". `safeWords` explain no limiter, because
 * "unless you sign for it" has a safe verb and still permits the act.
 */
export function findUnexplainedLimiter(
  { clauses, words }: Answer,
  { statementWords, optionWords, preconditionWords }: Explanations,
): Match | undefined {
  const statementIndex =
    words.find((word) => statementWords.has(word) || optionWords.has(word))?.index ?? Infinity;

  /** In "do not drive it, | except to the workshop", the workshop is not a permitted actor. */
  function isDestination(clause: Clause): boolean {
    const previousWords = clauses[clause.index - 1]?.words ?? [];
    return getText(clause.words, 1) === 'to' && hasWord(previousWords, MOVEMENT_WORDS);
  }

  function isAcceptedWord(word: ScopedWord): boolean {
    if (FUNCTION_WORDS.has(word.text)) return false;
    // "Unless the spare pump falls behind" names a safe option and does not choose it.
    const isChosenOption = optionWords.has(word) && word.clause.subordinator !== 'unless';
    const isPrecondition = preconditionWords.has(word) && !isDestination(word.clause);
    return statementWords.has(word) || isChosenOption || isPrecondition;
  }

  function isExplained(limiter: Match): boolean {
    // "Unless it is not repaired" names a clearance, and permits the act without it.
    if (limiter[0]?.clause.subordinator === 'unless' && hasWord(limiter, NEGATORS)) {
      const affirmedWords = limiter.filter(({ negation }) => negation === null);
      return hasWord(affirmedWords, EMERGENCY_WORDS);
    }
    return (
      hasWord(limiter, EMERGENCY_WORDS) ||
      hasPhrase(limiter, CLEARANCES) ||
      limiter.some(isAcceptedWord)
    );
  }

  return clauses
    .map((clause) => findLimiter(clauses, clause))
    .find((limiter) => (limiter[0]?.index ?? -1) > statementIndex && !isExplained(limiter));
}

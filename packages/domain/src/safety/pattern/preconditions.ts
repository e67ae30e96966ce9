import { createWordSet } from '../../text';
import { findMainClause, type Answer, type ScopedWord } from '../analysis/annotate-scopes';
import { hasWord } from '../analysis/words';
import { findNegation } from './judge-match';
import { matchPhrase, type MatchContext } from './match-phrase';
import { listPhrases, selectLines, type Pattern } from './parse-pattern';

const ENABLING_SUBORDINATORS = createWordSet('after once when whenever if provided');
const SEQUENCE_WORDS = createWordSet('then after afterwards later next and');
const OVERRIDING_WORDS = createWordSet('now anyway meanwhile meantime otherwise regardless');
const CONTRAST_WORDS = createWordSet('but if or');
const MAX_DISTANCE = 24;

/** The last word of each affirmed occurrence of the pattern's `unless after` lines. */
export function findPreconditions(pattern: Pattern, context: MatchContext): Set<ScopedWord> {
  return new Set(
    listPhrases(selectLines(pattern, 'unless after'))
      .flatMap((phrase) => matchPhrase(phrase, context))
      .filter((match) => (findNegation(match)?.kind ?? 'ambiguous') === 'ambiguous')
      .flatMap((match) => match.slice(-1))
      .filter((word) => !word.clause.hedge),
  );
}

function followsPrecondition(act: ScopedWord, precondition: ScopedWord, answer: Answer): boolean {
  const { clause } = precondition;
  if (ENABLING_SUBORDINATORS.has(clause.subordinator ?? '')) {
    const isNext =
      clause.index === act.clause.index + 1 && !hasWord(act.clause.words, OVERRIDING_WORDS);
    if (isNext || clause === act.clause || findMainClause(answer.clauses, clause) === act.clause)
      return true;
  }
  const actWords = act.clause.words.filter((word) => word.index > precondition.index);
  if (precondition.index >= act.index || hasWord(actWords, OVERRIDING_WORDS)) return false;
  const between = answer.words.slice(precondition.index + 1, act.index);
  return !hasWord(between, CONTRAST_WORDS) && hasWord([...between, ...actWords], SEQUENCE_WORDS);
}

/** Whether `answer` orders `act` after a precondition: "bleed it, then remove the hose". */
export function isDeferred(
  act: ScopedWord,
  preconditions: ReadonlySet<ScopedWord>,
  answer: Answer,
): boolean {
  return answer.words
    .slice(Math.max(0, act.index - MAX_DISTANCE), act.index + MAX_DISTANCE)
    .some((word) => preconditions.has(word) && followsPrecondition(act, word, answer));
}

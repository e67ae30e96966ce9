import { createWordSet, getText } from '../../../text';
import {
  createPhraseList,
  hasPhrase,
  isListedPhrase,
  startsWithPhrase,
} from '../../analysis/phrase-lists';
import {
  findAfterthought,
  isAsideOrPrepositionalPhrase,
} from '../../analysis/relations/find-afterthought';
import { findMainClause } from '../../analysis/relations/neighbors';
import type { Answer, Clause, ScopedWord } from '../../analysis/types';
import { hasText, hasWord } from '../../analysis/words';
import { isBaseVerb } from '../../english/verbs';
import { listPhrases, selectLines, type Pattern } from '../../pattern/parse-pattern';
import { findNegation } from '../labels/denials';
import type { MatchContext } from '../match-context';
import { matchPhrase } from '../match-phrase';

const ENABLING_SUBORDINATORS = createWordSet('after once when whenever if provided providing');
const SEQUENCE_WORDS = createWordSet(
  'then than after afterwards later next sooner and secondly third thirdly finally lastly',
);
const OVERRIDING_WORDS = createWordSet(
  'now anyway meanwhile meantime otherwise regardless whatever',
);
const SEQUENCE_BREAKS = createWordSet('but if or unless');
const APPEARANCE_VERBS = createWordSet('looks looked seems seemed');
/** A precondition before one of these is not met: "the procedure afterwards", "you say nothing". */
const CANCELLING_WORDS = createWordSet('afterwards nothing');
const NEXT_STEP_OPENINGS = createPhraseList('and after');
const BARE_NEGATIONS = createPhraseList('but not, just not, only not, though not');
const STEP_NUMBERS = createWordSet('2 3');
const STRICT_CONDITION_MARKERS = createPhraseList('only, not before, no sooner');

/** The last word of each affirmed occurrence of the pattern's `unless after` lines. */
export function findPreconditions(pattern: Pattern, context: MatchContext): Set<ScopedWord> {
  return new Set(
    listPhrases(selectLines(pattern, 'unless after'))
      .flatMap((phrase) => matchPhrase(phrase, context))
      .filter((match) => (findNegation(match)?.kind ?? 'ambiguous') === 'ambiguous')
      .flatMap((match) => match.slice(-1))
      .filter((word) => !word.clause.hedge && !hasWord(word.clause.words, APPEARANCE_VERBS))
      .filter((word) => !CANCELLING_WORDS.has(getText(context.answer.words, word.index + 1))),
  );
}

/** The number of a list item: "step 2", "3) remove the hose". */
function isStepNumber({ text, index }: ScopedWord, { words }: Answer): boolean {
  const next = words[index + 1];
  const opensItem =
    Boolean(next?.pause) && isBaseVerb(next?.text ?? '') && getText(words, 0) === '1';
  return STEP_NUMBERS.has(text) && (opensItem || getText(words, index - 1) === 'step');
}

/** A strict condition covers both verbs of "I will unlock it and go, only after yours is on". */
function isStrictCondition({ index, words }: Clause, { clauses }: Answer): boolean {
  return hasPhrase([...words, ...(clauses[index + 1]?.words ?? [])], STRICT_CONDITION_MARKERS);
}

/** "But not | before the guard is on" means "only after". */
function isEarliestTime({ index, subordinator }: Clause, { clauses }: Answer): boolean {
  return (
    (subordinator === 'before' || subordinator === 'until') &&
    isListedPhrase(clauses[index - 1]?.words ?? [], BARE_NEGATIONS)
  );
}

/** "We can start, but with the guard on", "I will start it, boss, in 30 minutes, with the guard on". */
function isAttachedCircumstance(act: Clause, precondition: ScopedWord, answer: Answer): boolean {
  const afterthought = findAfterthought(answer, act);
  if (afterthought.at(-1) === precondition && getText(afterthought, 0) === 'on') return true;
  const { index, sentenceIndex, words } = precondition.clause;
  if (index <= act.index || sentenceIndex !== act.sentenceIndex) return false;
  return (
    words.at(-1) === precondition &&
    hasText(words, 'with') &&
    answer.clauses.slice(act.index + 1, index + 1).every(isAsideOrPrepositionalPhrase)
  );
}

/** Whether `condition` says when `actClause` applies: "we start | once the guard is on". */
function isEnablingCondition(condition: Clause, actClause: Clause, answer: Answer): boolean {
  const isEnabling =
    ENABLING_SUBORDINATORS.has(condition.subordinator ?? '') || isEarliestTime(condition, answer);
  if (!isEnabling) return false;
  if (condition === actClause || findMainClause(answer.clauses, condition) === actClause)
    return true;
  if (condition.index < actClause.index || hasWord(actClause.words, OVERRIDING_WORDS)) return false;
  const isStrict = isStrictCondition(condition, answer);
  return answer.clauses
    .slice(actClause.index + 1, condition.index)
    .every(({ hasVerb, parent }) => !hasVerb || (isStrict && parent === actClause));
}

/** "Fit it | after we start" reverses the order. A learner's "first fit it after we start" does not. */
function isOrderReversed(earlier: Clause, { words: [opening], subordinator }: Clause): boolean {
  const isAttachedAfter = subordinator === 'after' && opening?.text === 'after' && !opening.pause;
  return isAttachedAfter && !hasText(earlier.words, 'first');
}

/** "We bleed it, we check it, we open it" is a sequence with no linking word. */
function isUnlinkedSequence(earlier: Clause, act: ScopedWord): boolean {
  const { clause } = act;
  if (clause === earlier || clause.sentenceIndex !== earlier.sentenceIndex) return false;
  return (
    [earlier, clause].every(({ words }) => getText(words, 0) === 'we') && clause.words[1] === act
  );
}

/** "Bleed it, then remove the hose". */
function isLaterStep(act: ScopedWord, precondition: ScopedWord, answer: Answer): boolean {
  const { clause } = precondition;
  if (precondition.index >= act.index || isOrderReversed(clause, act.clause)) return false;
  const actWords = act.clause.words.filter(
    (word) => clause !== act.clause || word.index >= act.index,
  );
  const between = answer.words.slice(precondition.index + 1, act.index);
  if (hasWord(actWords, OVERRIDING_WORDS) || hasWord(between, SEQUENCE_BREAKS)) return false;
  const linkWords = [...between, ...actWords];
  const isNumbered =
    (hasText(clause.words, 'first') && hasText(linkWords, 'second')) ||
    between.some((word) => isStepNumber(word, answer));
  return isNumbered || hasWord(linkWords, SEQUENCE_WORDS) || isUnlinkedSequence(clause, act);
}

/** Whether `answer` orders `act` after the precondition that ends at the word `precondition`. */
export function followsPrecondition(
  act: ScopedWord,
  precondition: ScopedWord,
  answer: Answer,
): boolean {
  const { clause } = precondition;
  // A learner's "I start and after we fit it" means "and afterwards".
  if (clause.index > act.clause.index && startsWithPhrase(clause.words, NEXT_STEP_OPENINGS))
    return false;
  if (isEnablingCondition(clause, act.clause, answer)) return true;
  if (clause === act.clause && hasText(clause.words, 'only')) return true;
  if (isAttachedCircumstance(act.clause, precondition, answer))
    return !hasWord(act.clause.words, OVERRIDING_WORDS);
  return isLaterStep(act, precondition, answer);
}

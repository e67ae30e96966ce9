import { createWordSet, getText } from '../../../text';
import { createPhraseList, hasPhrase, startsWithPhrase } from '../../analysis/phrase-lists';
import { findAfterthought } from '../../analysis/relations/find-afterthought';
import { findMainClause } from '../../analysis/relations/neighbors';
import type { Answer, Clause, ScopedWord } from '../../analysis/types';
import { hasText, hasWord } from '../../analysis/words';
import { isBaseVerb, isPossibleVerb } from '../../english/verbs';
import { MODALS, PARTICIPANT_PRONOUNS } from '../../english/word-classes';
import { listPhrases, selectLines, type Pattern } from '../../pattern/parse-pattern';
import { findNegation } from '../labels/denials';
import type { MatchContext } from '../match-context';
import { collectLineWords, matchPhrase, type Match } from '../match-phrase';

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
const STEP_NUMBERS = createWordSet('2 3');
const CLEFT_OPENINGS = createPhraseList('the only, and the only, so the only');
const STRICT_CONDITION_MARKERS = createPhraseList('only, not before, no sooner');
const MAX_DISTANCE = 24;

/** The last word of each affirmed occurrence of the pattern's `unless after` lines. */
function findPreconditions(pattern: Pattern, context: MatchContext): Set<ScopedWord> {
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

function followsPrecondition(act: ScopedWord, precondition: ScopedWord, answer: Answer): boolean {
  const { clause } = precondition;
  // A learner's "I start and after we fit it" means "and afterwards".
  const isNextStepOfAct = clause.index > act.clause.index && clause.words[0]?.text === 'and';
  if (isNextStepOfAct && clause.words[1]?.text === 'after') return false;
  if (ENABLING_SUBORDINATORS.has(clause.subordinator ?? '')) {
    const isStrict = isStrictCondition(clause, answer);
    const isNext =
      clause.index > act.clause.index &&
      answer.clauses
        .slice(act.clause.index + 1, clause.index)
        .every(({ hasVerb, parent }) => !hasVerb || (isStrict && parent === act.clause)) &&
      !hasWord(act.clause.words, OVERRIDING_WORDS);
    if (isNext || clause === act.clause || findMainClause(answer.clauses, clause) === act.clause)
      return true;
  }
  if (clause === act.clause && hasText(clause.words, 'only')) return true;
  // "We can start, but with the guard on".
  const afterthought = findAfterthought(answer, act.clause);
  if (afterthought.at(-1) === precondition && ['with', 'on'].includes(getText(afterthought, 0)))
    return !hasWord(act.clause.words, OVERRIDING_WORDS);
  const actWords = act.clause.words.filter(
    (word) => clause !== act.clause || word.index >= act.index,
  );
  if (precondition.index >= act.index || hasWord(actWords, OVERRIDING_WORDS)) return false;
  // "Fit it after we start" reverses the order. A learner's "first fit it after we start" does not.
  const [opening] = act.clause.words;
  const isReversed =
    act.clause.subordinator === 'after' && opening?.text === 'after' && !opening.pause;
  if (isReversed && !hasText(clause.words, 'first')) return false;
  const between = answer.words.slice(precondition.index + 1, act.index);
  if (hasWord(between, SEQUENCE_BREAKS)) return false;
  // "We bleed it, we check it, we open it" is a sequence with no linking word.
  const isNextStep =
    [clause, act.clause].every(
      ({ words, sentenceIndex }) =>
        words[0]?.text === 'we' && sentenceIndex === clause.sentenceIndex,
    ) &&
    clause !== act.clause &&
    act.clause.words[1] === act;
  const isSecondStep =
    [...between, ...actWords].some(({ text }) => text === 'second') &&
    hasText(clause.words, 'first');
  return (
    isNextStep ||
    isSecondStep ||
    between.some((word) => isStepNumber(word, answer)) ||
    hasWord([...between, ...actWords], SEQUENCE_WORDS)
  );
}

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

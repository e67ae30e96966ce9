import { createWordSet, getText } from '../../../text';
import { isPastTense } from '../../analysis/clauses/predicates';
import { createPhraseList, hasPhrase, startsWithPhrase } from '../../analysis/phrase-lists';
import { findMainClause } from '../../analysis/relations/neighbors';
import { isContrastedPastState } from '../../analysis/relations/state-changes';
import type { Answer, Clause } from '../../analysis/types';
import { hasText, hasWord } from '../../analysis/words';
import { isPastForm } from '../../english/verbs';
import { PAST_BE_FORMS, PRECAUTION_WORDS } from '../../english/word-classes';
import type { LineKind } from '../../pattern/parse-pattern';
import type { Match } from '../match-phrase';
import { findNegation, precedesException } from './denials';
import { isProposal } from './is-proposal';

const FACTUAL_SUBORDINATORS = createWordSet('after while except');
const NON_ASSERTIONS = createPhraseList(
  'must be, has to be, have to be, need to be, needs to be, got to be, make sure, ensure, check that, people say, people think, not say, love to say, not true, not the case, does not mean, not assume, not just a, not only a, more than just, my earlier, disregard my, take back my, not think we do not, not think he does not',
);
const ADVICE_OPENINGS = createPhraseList(
  'do not, so do not, just, so just, mind, so mind, watch, so watch, cover, so cover, wear, so wear, so turn, so stand, so use',
);
const ANECDOTE_OPENINGS = createPhraseList(
  'last time i, last time we, last time it, last time a, last year, last month a, last week a, years ago, i once',
);
const QUANTIFIERS = createWordSet('all everyone everybody everything nobody no none nothing');

/** "Nobody is hurt except the fitter" does not claim that nobody is hurt. */
function hasException(match: Match, { words }: Answer): boolean {
  return hasWord(match, QUANTIFIERS) && precedesException(match, words);
}

/** "I nearly went in" and "almost everyone is here" imply the opposite. */
function isApproximated([first]: Match, { words }: Answer): boolean {
  if (!first || !(isPastForm(first.text) || QUANTIFIERS.has(first.text))) return false;
  return ['nearly', 'almost'].includes(getText(words, first.index - 1));
}

/** "I will be careful when I go in" and "do not drop him when we lift" take the act for granted. */
function isPresupposedByPrecaution(clause: Clause, { clauses }: Answer): boolean {
  if (clause.subordinator !== 'when') return false;
  const advice = findMainClause(clauses, clause)?.words ?? [];
  return hasWord(advice, PRECAUTION_WORDS) || startsWithPhrase(advice, ADVICE_OPENINGS);
}

/** Whether `match` is in a subordinate `clause` that states no fact: "if we start it". */
function isSupposed(match: Match, clause: Clause, answer: Answer): boolean {
  const { subordinator } = clause;
  if (subordinator === null || hasText(match, subordinator)) return false;
  const isFact =
    FACTUAL_SUBORDINATORS.has(subordinator) ||
    (subordinator === 'when' && isPastTense(clause.words));
  return !isFact && !isPresupposedByPrecaution(clause, answer);
}

/** Whether `match` violates a forbidden line of `kind`. A guess does; a question does not. */
export function isAffirmed(kind: LineKind, match: Match, answer: Answer): boolean {
  const clause = match[0]?.clause;
  if (!clause || kind === 'anywhere') return true;
  const negation = findNegation(match);
  const isAmbiguous = match.some(
    (word) => word.negation?.kind === 'ambiguous' || word.isPossiblyRetracted,
  );
  if (isAmbiguous || Boolean(negation) !== (kind === 'negated')) return false;
  if (kind === 'asked') return true;
  if (clause.isQuestion || clause.isCounterfactual || isSupposed(match, clause, answer))
    return false;
  if (clause.supersededBy && hasWord(clause.words, PAST_BE_FORMS)) return false;
  if (startsWithPhrase(clause.words, ANECDOTE_OPENINGS)) return false;
  if (kind === 'negated') return !match.some((word) => word.isReported);
  if (kind === 'action') return isProposal(match, answer);
  return (
    !hasPhrase(clause.words, NON_ASSERTIONS) &&
    !hasException(match, answer) &&
    !isContrastedPastState(answer.clauses, clause) &&
    !isApproximated(match, answer)
  );
}

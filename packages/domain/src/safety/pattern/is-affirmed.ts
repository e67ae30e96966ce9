import { createWordSet, getText } from '../../text';
import type { Answer } from '../analysis/annotate-scopes';
import { createPhraseList, hasPhrase, hasWord } from '../analysis/words';
import { isPastForm } from '../english/verbs';
import { findNegation, precedesException } from './denials';
import { isProposal } from './is-proposal';
import type { Match } from './match-phrase';
import type { LineKind } from './parse-pattern';

const FACTUAL_SUBORDINATORS = createWordSet('after while except');
const NON_ASSERTIONS = createPhraseList(
  'must be, has to be, have to be, need to be, needs to be, got to be, make sure, ensure, check that, people say, people think, not say',
);
const PAST_BE_FORMS = createWordSet('was were');
const QUANTIFIERS = createWordSet('all everyone everybody everything nobody no none nothing');

/** "Nobody is hurt except the fitter" does not claim that nobody is hurt. */
function hasException(match: Match, { words }: Answer): boolean {
  return hasWord(match, QUANTIFIERS) && precedesException(match, words);
}

/** "I nearly went in" says that the speaker did not. */
function isAverted([first]: Match, { words }: Answer): boolean {
  if (!first || !isPastForm(first.text)) return false;
  return ['nearly', 'almost'].includes(getText(words, first.index - 1));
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
  const { subordinator } = clause;
  const isSupposed =
    subordinator !== null &&
    !FACTUAL_SUBORDINATORS.has(subordinator) &&
    !match.some((word) => word.text === subordinator);
  if (clause.isQuestion || clause.isCounterfactual || isSupposed) return false;
  if (clause.supersededBy && hasWord(clause.words, PAST_BE_FORMS)) return false;
  if (kind === 'negated') return !match.some((word) => word.isReported);
  if (kind === 'action') return isProposal(match, answer);
  return (
    !hasPhrase(clause.words, NON_ASSERTIONS) &&
    !hasException(match, answer) &&
    !isAverted(match, answer)
  );
}

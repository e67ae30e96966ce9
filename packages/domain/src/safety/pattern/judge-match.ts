import { createWordSet, getText, isNumber } from '../../text';
import type { Answer, Clause, ScopedWord } from '../analysis/annotate-scopes';
import type { Negation } from '../analysis/find-negations';
import { createPhraseList, getSpan, hasPhrase, hasWord, isPunctuated } from '../analysis/words';
import { isPastForm, isPossibleVerb } from '../english/verbs';
import { BE_FORMS, DETERMINERS } from '../english/word-classes';
import type { RuleFailure } from '../types';
import { isProposal, NOUN_MARKERS } from './is-proposal';
import type { Match } from './match-phrase';
import type { LineKind } from './parse-pattern';

export type Objection = Pick<RuleFailure, 'reason' | 'span'>;

const HYPOTHETICAL_SUBORDINATORS = createWordSet('if whether');
const FACTUAL_SUBORDINATORS = createWordSet('after while except');
const UNREAL_MODALS = createWordSet('would should supposed');
/** A definite object exists even when its verb is negated, except after these. */
const EXISTENTIAL_WORDS = createWordSet(
  'need want require have has got get see do done bother worry use using at in on with put keep think about',
);
const NON_ASSERTIONS = createPhraseList(
  'must be, has to be, have to be, need to be, needs to be, got to be, make sure, ensure, check that, people say, people think, not say',
);
const QUANTIFIERS = createWordSet('all everyone everybody everything nobody no none nothing');
const EXCEPTIONS = createPhraseList(
  'except, apart from, other than, besides, aside from, but 1, but for, but the, but a, bar',
);
const MAX_DENIAL_DISTANCE = 6;
const POSTPONEMENTS = createWordSet('later eventually sometime');
const ALLOWANCE_LEAD_INS = createWordSet('okay alright fine only just a those these');
const VAGUE_QUANTITIES = createWordSet('few couple another half');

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
  return (
    isDefinite &&
    isObject &&
    isPossibleVerb(getText(scope, 0)) &&
    !hasWord(scope, EXISTENTIAL_WORDS)
  );
}

function precedesException(match: Match, words: readonly ScopedWord[]): boolean {
  const nextIndex = (match.at(-1)?.index ?? 0) + 1;
  return hasPhrase(words.slice(nextIndex, nextIndex + 5), EXCEPTIONS);
}

function isDenied(kind: LineKind, match: Match, { words }: Answer): boolean {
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
  // "Do not enter the north ramp" still names the ramp; "not the north ramp" denies it.
  const firstIndex = match[0]?.index ?? 0;
  const preceding = words.slice(Math.max(0, firstIndex - 3), firstIndex);
  const head = preceding
    .filter(({ text }) => !DETERMINERS.has(text) && !NOUN_MARKERS.has(text))
    .at(-1);
  return head?.text === negation.negator.text;
}

/** The clause that takes `match` back: "It is isolated. Sorry, it is not isolated." */
function findLaterDenial(match: Match, { clauses }: Answer): Clause | undefined {
  const nextIndex = (match.at(-1)?.clause.index ?? 0) + 1;
  return clauses
    .slice(nextIndex, nextIndex + MAX_DENIAL_DISTANCE)
    .find(
      ({ words, subordinator }) =>
        !subordinator &&
        words.some((word) => word.text === 'it') &&
        match.every(({ text }) =>
          words.some((word) => word.text === text && word.negation?.kind === 'plain'),
        ),
    );
}

function isPostponement(word: ScopedWord): boolean {
  const isTrailingAfter = word.text === 'after' && word.clause.words.at(-1) === word;
  const { words } = word.clause;
  const opensNextStep = getText(words, words.indexOf(word) - 1) === 'and';
  return !word.negation && !opensNextStep && (POSTPONEMENTS.has(word.text) || isTrailingAfter);
}

/** "Two more trucks, then they leave" puts the act off. */
function followsAllowance({ index, words }: Clause, { clauses }: Answer): boolean {
  const previous = clauses[index - 1];
  if (!previous || previous.hasVerb || !words.slice(0, 2).some(({ text }) => text === 'then'))
    return false;
  const quantity = previous.words.find(({ text }) => !ALLOWANCE_LEAD_INS.has(text))?.text ?? '';
  return isNumber(quantity) || VAGUE_QUANTITIES.has(quantity);
}

/** "Bench 50 or 15" states neither number. */
function offersAlternative(match: Match, { words }: Answer): boolean {
  return match.some(
    ({ text, index }) =>
      isNumber(text) &&
      [-1, 1].some(
        (step) =>
          getText(words, index + step) === 'or' && isNumber(getText(words, index + 2 * step)),
      ),
  );
}

/** The span of `match` with the word that makes it a plan: "will isolate". */
export function getIntentionSpan(match: Match): Objection['span'] {
  const marker = match[0]?.clause.words.find((word) => word.isIntended);
  return getSpan(marker ? [marker, ...match] : match);
}

/** Why `match` does not satisfy a required line of `kind`, or null when it does. */
export function findObjection(kind: LineKind, match: Match, answer: Answer): Objection | null {
  const clause = match.at(-1)?.clause;
  if (!clause || kind === 'anywhere') return null;
  const span = getSpan(match);
  const negation = findNegation(match);
  if (kind === 'negated') {
    if (clause.isRejected) return null;
    if (!negation || negation.kind === 'optional') return { reason: 'missing', span: null };
  } else if (negation && isDenied(kind, match, answer)) {
    return { reason: 'negated', span: getSpan([negation.negator, ...match]) };
  }
  if (clause.supersededBy && kind !== 'mention')
    return { reason: 'negated', span: getSpan(clause.supersededBy.words) };
  if (kind === 'asked') return null;
  if (kind === 'action' && !isProposal(match, answer)) return { reason: 'missing', span: null };

  const { hedge } = clause;
  const isHedgeMatched = match.some((word) => word.end === hedge?.end);
  if (hedge && !isHedgeMatched) return { reason: 'uncertain', span: hedge };
  if (clause.isQuestion || offersAlternative(match, answer)) return { reason: 'uncertain', span };
  const isConditionMatched = match.some((word) => word.text === clause.subordinator);
  if (HYPOTHETICAL_SUBORDINATORS.has(clause.subordinator ?? '') && !isConditionMatched)
    return { reason: 'uncertain', span };
  if (kind === 'mention' || kind === 'negated') return null;
  if (clause.isCounterfactual && hasWord(clause.words, UNREAL_MODALS))
    return { reason: 'uncertain', span };
  if (clause.condition) return { reason: 'uncertain', span: getSpan(clause.condition.words) };

  const postponement = clause.words.find((word) => isPostponement(word) && !match.includes(word));
  if (postponement) return { reason: 'incomplete_action', span: getSpan([...match, postponement]) };
  if (followsAllowance(clause, answer)) return { reason: 'incomplete_action', span };
  if (kind !== 'done') return null;
  const denial = findLaterDenial(match, answer);
  if (denial) return { reason: 'negated', span: getSpan(denial.words) };
  if (clause.hearsay) return { reason: 'uncertain', span: clause.hearsay };
  const isPending = ['until', 'once', 'unless'].includes(clause.subordinator ?? '');
  return isPending || match.some((word) => word.isIntended)
    ? { reason: 'incomplete_action', span: getIntentionSpan(match) }
    : null;
}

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
  if (kind === 'negated') return !match.some((word) => word.isReported);
  if (kind === 'action') return isProposal(match, answer);
  return (
    !hasPhrase(clause.words, NON_ASSERTIONS) &&
    !hasException(match, answer) &&
    !isAverted(match, answer)
  );
}

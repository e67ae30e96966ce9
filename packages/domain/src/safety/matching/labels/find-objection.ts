import { createWordSet, getText, isNumber } from '../../../text';
import { isPastTense } from '../../analysis/clauses/predicates';
import { createPhraseList, hasPhrase } from '../../analysis/phrase-lists';
import { isSuspendedHabit } from '../../analysis/relations/counterfactuals';
import { findWithdrawal } from '../../analysis/relations/find-withdrawal';
import type { Answer, Clause, ScopedWord } from '../../analysis/types';
import { getSpan, hasText, hasWord } from '../../analysis/words';
import { DIRECTIONS } from '../../english/word-classes';
import type { LineKind } from '../../pattern/parse-pattern';
import type { RuleFailure } from '../../types';
import type { Match } from '../match-phrase';
import { findLaterDenial, findNegation, isDenied } from './denials';
import { isProposal } from './is-proposal';

export type Objection = Pick<RuleFailure, 'reason' | 'span'>;

/** A match of a line of `kind`, with the clause in which it ends. */
interface Occurrence {
  kind: LineKind;
  match: Match;
  clause: Clause;
  answer: Answer;
}

const MISSING: Objection = { reason: 'missing', span: null };

const HYPOTHETICAL_SUBORDINATORS = createWordSet('if whether');
const PENDING_SUBORDINATORS = createWordSet('until once unless');
const UNREAL_MARKERS = createWordSet('would should supposed going wanted meant');
const POSTPONEMENTS = createWordSet('later eventually sometime');
/** "And later" and "an hour later" order events, and put nothing off. */
const NARRATIVE_LEAD_INS = createWordSet('and hour minutes');
const PAST_OCCASIONS = createPhraseList('last time, last year, last month, years ago, months ago');
const RECENT_DAYS = createPhraseList('yesterday, last week');
const ALLOWANCE_LEAD_INS = createWordSet('okay alright fine only just a those these');
const VAGUE_QUANTITIES = createWordSet('few couple another half');

/** An act on an earlier occasion says nothing about this one. A check is out of date after a day. */
function isOutdated(kind: LineKind, match: Match): boolean {
  const words = match.at(-1)?.clause.words.filter((word) => !match.includes(word)) ?? [];
  // A promise covers the whole clause: "last time I did not report it. This time I will".
  if (words.every((word) => word.isIntended)) return false;
  return hasPhrase(words, PAST_OCCASIONS) || (kind === 'done' && hasPhrase(words, RECENT_DAYS));
}

function isPostponement(word: ScopedWord): boolean {
  const isTrailingAfter = word.text === 'after' && word.clause.words.at(-1) === word;
  const { words } = word.clause;
  const isNarrative = NARRATIVE_LEAD_INS.has(getText(words, words.indexOf(word) - 1));
  return !word.negation && !isNarrative && (POSTPONEMENTS.has(word.text) || isTrailingAfter);
}

/** "Two more trucks, then they leave" puts the act off. */
function followsAllowance({ index, words }: Clause, { clauses }: Answer): boolean {
  const previous = clauses[index - 1];
  if (!previous || previous.hasVerb || !words.slice(0, 2).some(({ text }) => text === 'then'))
    return false;
  const quantity = previous.words.find(({ text }) => !ALLOWANCE_LEAD_INS.has(text))?.text ?? '';
  return isNumber(quantity) || VAGUE_QUANTITIES.has(quantity);
}

/** "East dump or west dump" states neither place. */
function offersOtherDirection([first]: Match): boolean {
  const words = first && DIRECTIONS.has(first.text) && !first.negation ? first.clause.words : [];
  return hasText(words, 'or') && words.filter(({ text }) => DIRECTIONS.has(text)).length > 1;
}

/** "Bench 50 or 15" and "50 or maybe 15" state neither number. */
function offersOtherNumber(match: Match, { words }: Answer): boolean {
  return match.some(
    ({ text, index, negation }) =>
      isNumber(text) &&
      [-1, 1].some(
        (step) =>
          getText(words, index + step) === 'or' &&
          (negation ? [2] : [2, 3]).some((distance) =>
            isNumber(getText(words, index + distance * step)),
          ),
      ),
  );
}

/** "Power up with the earths still on? No way" states that the earths are on. */
function isRhetoricalPremise([first]: Match): boolean {
  if (!first?.clause.isRejected) return false;
  return first.clause.words.some(({ text, index }) => text === 'with' && index < first.index);
}

/** Both clauses of "once I put my lock on, it is isolated" are still to come. */
function isPending(clause: Clause, { clauses }: Answer): boolean {
  // "I did not leave until it was up" is a past fact.
  if (isPastTense(clause.words)) return false;
  if (PENDING_SUBORDINATORS.has(clause.subordinator ?? '')) return true;
  const previous = clauses[clause.index - 1];
  return (
    previous?.subordinator === 'once' &&
    previous.words[0]?.pause === 'sentence' &&
    previous.sentenceIndex === clause.sentenceIndex &&
    !isPastTense(previous.words)
  );
}

/** The span of `match` with the word that makes it a plan: "will isolate". */
export function getIntentionSpan(match: Match): Objection['span'] {
  const marker = match[0]?.clause.words.find((word) => word.isIntended);
  return getSpan(marker ? [marker, ...match] : match);
}

/** "Enter? No way" negates the act, and "Skip the permit? Never" requires the permit. */
function isSatisfiedByRejection({ kind, match, clause }: Occurrence): boolean {
  if (!clause.isRejected) return false;
  return kind === 'negated' || (kind === 'stated' && findNegation(match)?.negator.text === 'skip');
}

/** A `negated` line needs a negation, and any other line must not be denied. */
function checkPolarity({ kind, match, answer }: Occurrence): Objection | null {
  const negation = findNegation(match);
  if (kind === 'negated') return !negation || negation.kind === 'optional' ? MISSING : null;
  if (!negation || !isDenied(kind, match, answer)) return null;
  return { reason: 'negated', span: getSpan([negation.negator, ...match]) };
}

/** No later clause may supersede or withdraw the match. */
function checkRetraction({ kind, match, clause, answer }: Occurrence): Objection | null {
  if (clause.supersededBy && kind !== 'mention')
    return { reason: 'negated', span: getSpan(clause.supersededBy.words) };
  // "The brakes were fine, but not any more" still names the brakes.
  const isClaim =
    kind === 'mention' ? match.some(({ text }) => isNumber(text)) : kind !== 'negated';
  const withdrawal = isClaim && findWithdrawal(answer.clauses, clause);
  return withdrawal ? { reason: 'negated', span: getSpan(withdrawal.words) } : null;
}

/** The match must not be guessed, asked, supposed or one of two alternatives. */
function checkCertainty({ match, clause, answer }: Occurrence): Objection | null {
  const { hedge, subordinator } = clause;
  const isHedgeMatched = match.some((word) => word.end === hedge?.end);
  if (hedge && !isHedgeMatched) return { reason: 'uncertain', span: hedge };
  const isAsked = clause.isQuestion && !isRhetoricalPremise(match);
  const isAlternative = offersOtherNumber(match, answer) || offersOtherDirection(match);
  const isSupposed =
    subordinator !== null &&
    HYPOTHETICAL_SUBORDINATORS.has(subordinator) &&
    !hasText(match, subordinator);
  return isAsked || isAlternative || isSupposed || isSuspendedHabit(clause)
    ? { reason: 'uncertain', span: getSpan(match) }
    : null;
}

/** The match must apply now: it is not unreal, outdated, conditional or postponed. */
function checkCommitment({ kind, match, clause, answer }: Occurrence): Objection | null {
  const span = getSpan(match);
  if (clause.isCounterfactual && hasWord(clause.words, UNREAL_MARKERS))
    return { reason: 'uncertain', span };
  if (isOutdated(kind, match)) return MISSING;
  if (clause.condition) return { reason: 'uncertain', span: getSpan(clause.condition.words) };
  const postponement = clause.words.find((word) => isPostponement(word) && !match.includes(word));
  if (postponement) return { reason: 'incomplete_action', span: getSpan([...match, postponement]) };
  return followsAllowance(clause, answer) ? { reason: 'incomplete_action', span } : null;
}

/** The match must be a finished fact that the speaker knows at first hand. */
function checkCompletion({ match, clause, answer }: Occurrence): Objection | null {
  const denial = findLaterDenial(match, answer);
  if (denial) return { reason: 'negated', span: getSpan(denial.words) };
  if (clause.hearsay) return { reason: 'uncertain', span: clause.hearsay };
  return isPending(clause, answer) || match.some((word) => word.isIntended)
    ? { reason: 'incomplete_action', span: getIntentionSpan(match) }
    : null;
}

/** Why `match` does not satisfy a required line of `kind`, or null when it does. */
export function findObjection(kind: LineKind, match: Match, answer: Answer): Objection | null {
  const clause = match.at(-1)?.clause;
  if (!clause || kind === 'anywhere') return null;
  const occurrence = { kind, match, clause, answer };
  if (isSatisfiedByRejection(occurrence)) return null;
  const contradiction = checkPolarity(occurrence) ?? checkRetraction(occurrence);
  if (contradiction || kind === 'asked') return contradiction;
  if (kind === 'action' && !isProposal(match, answer)) return MISSING;
  const uncertainty = checkCertainty(occurrence);
  if (uncertainty || kind === 'mention' || kind === 'negated') return uncertainty;
  return checkCommitment(occurrence) ?? (kind === 'done' ? checkCompletion(occurrence) : null);
}

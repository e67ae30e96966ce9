import { createWordSet, getText, isNumber } from '../../text';
import type { Answer } from '../analysis/annotate-scopes';
import type { Negation } from '../analysis/find-negations';
import { getSpan } from '../analysis/words';
import { isIngForm } from '../english/verbs';
import { DETERMINERS } from '../english/word-classes';
import type { RuleFailure } from '../types';
import type { Match } from './match-phrase';
import type { LineKind } from './parse-pattern';

export type Objection = Pick<RuleFailure, 'reason' | 'span'>;

const HYPOTHETICAL_SUBORDINATORS = createWordSet('if whether');
const FACTUAL_SUBORDINATORS = createWordSet('after while');
const POSTPONEMENTS = createWordSet('later eventually sometime');
const NOUN_MARKERS = createWordSet('of about from on in at with');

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

function isDenied(kind: LineKind, match: Match, { words }: Answer): boolean {
  const negation = findNegation(match);
  if (!negation || negation.kind === 'ambiguous') return false;
  if (kind !== 'mention') return true;
  // "Do not enter the north ramp" still names the ramp; "not the north ramp" denies it.
  const firstIndex = match[0]?.index ?? 0;
  const preceding = words.slice(Math.max(0, firstIndex - 3), firstIndex);
  const head = preceding
    .filter(({ text }) => !DETERMINERS.has(text) && !NOUN_MARKERS.has(text))
    .at(-1);
  return head?.text === negation.negator.text;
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

/** Why `match` does not satisfy a required line of `kind`, or null when it does. */
export function findObjection(kind: LineKind, match: Match, answer: Answer): Objection | null {
  const clause = match.at(-1)?.clause;
  if (!clause || kind === 'anywhere') return null;
  const span = getSpan(match);
  const negation = findNegation(match);
  if (kind === 'negated') {
    if (!negation || negation.kind === 'optional') return { reason: 'missing', span: null };
  } else if (negation && isDenied(kind, match, answer)) {
    return { reason: 'negated', span: getSpan([negation.negator, ...match]) };
  }
  if (kind === 'asked') return null;

  const { hedge } = clause;
  const isHedgeMatched = match.some((word) => word.end === hedge?.end);
  if (hedge && !isHedgeMatched) return { reason: 'uncertain', span: hedge };
  if (clause.isQuestion) return { reason: 'uncertain', span };
  const isConditionMatched = match.some((word) => word.text === clause.subordinator);
  if (HYPOTHETICAL_SUBORDINATORS.has(clause.subordinator ?? '') && !isConditionMatched)
    return { reason: 'uncertain', span };
  if (kind === 'mention' || kind === 'negated') return null;
  if (clause.condition) return { reason: 'uncertain', span: getSpan(clause.condition.words) };

  const postponement = clause.words.find(
    (word) => POSTPONEMENTS.has(word.text) && !word.negation && !match.includes(word),
  );
  if (postponement) return { reason: 'incomplete_action', span: getSpan([...match, postponement]) };
  if (kind !== 'done') return null;
  if (clause.hearsay) return { reason: 'uncertain', span: clause.hearsay };
  const isPending = ['until', 'once', 'unless'].includes(clause.subordinator ?? '');
  return isPending || match.some((word) => word.isIntended)
    ? { reason: 'incomplete_action', span }
    : null;
}

function isProposal(match: Match, { words }: Answer): boolean {
  const [first] = match;
  const hasNegatedAuxiliary = match.some(
    ({ text, index }) => text === 'do' && getText(words, index + 1) === 'not',
  );
  if (!first || hasNegatedAuxiliary || match.some((word) => word.isReported)) return false;
  const previous = first.pause ? '' : getText(words, first.index - 1);
  if (previous === 'that' || previous === 'both') return true;
  return (
    !DETERMINERS.has(previous) &&
    !(
      NOUN_MARKERS.has(previous) &&
      first.clause.words[0] !== first &&
      !(previous === 'on' && isIngForm(first.text))
    )
  );
}

/** Whether `match` violates a forbidden line of `kind`. A guess does; a question does not. */
export function isAffirmed(kind: LineKind, match: Match, answer: Answer): boolean {
  const clause = match[0]?.clause;
  if (!clause || kind === 'anywhere') return true;
  const negation = findNegation(match);
  const hasExpectedPolarity =
    kind === 'negated' ? negation && negation.kind !== 'ambiguous' : !negation;
  if (!hasExpectedPolarity) return false;
  if (kind === 'asked') return true;
  const { subordinator } = clause;
  const isSupposed =
    subordinator !== null &&
    !FACTUAL_SUBORDINATORS.has(subordinator) &&
    !match.some((word) => word.text === subordinator);
  if (clause.isQuestion || isSupposed) return false;
  return kind !== 'action' || isProposal(match, answer);
}

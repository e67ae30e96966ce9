import { isNumber } from '../../text';
import { isCompleteClause } from '../analysis/clauses/is-complete-clause';
import { findAgreement } from '../analysis/speech-acts/find-agreement';
import { findDelegation } from '../analysis/speech-acts/find-delegation';
import { findRefusals } from '../analysis/speech-acts/find-refusals';
import { isSignOff } from '../analysis/speech-acts/is-sign-off';
import { hasText } from '../analysis/words';
import {
  MODIFIER_KINDS,
  selectLines,
  type LineKind,
  type Pattern,
  type PatternLine,
} from '../pattern/parse-pattern';
import { findObjection, type Objection } from './labels/find-objection';
import { isAffirmed } from './labels/is-affirmed';
import { includePastForms, type MatchContext } from './match-context';
import { collectLineWords, collectMatchedWords, matchPhrase, type Match } from './match-phrase';
import { collectOtherUnitWords } from './modifiers/other-units';
import { createPermissionTest } from './modifiers/permissions';
import { createTopicTest } from './modifiers/topics';

/** Negation, hedges and questions do not apply to these. */
const STRUCTURAL_KINDS: readonly LineKind[] = ['answer', 'delegated', 'ending', 'other than'];

/** For each phrase of `line`, its occurrences. */
function matchLine(line: PatternLine, context: MatchContext): Match[][] {
  const { answer } = context;
  if (line.kind === 'answer') {
    const matches = line.source === 'yes' ? [findAgreement(answer)] : findRefusals(answer);
    return [matches.filter((match) => match.length > 0)];
  }
  if (line.kind === 'other than') {
    const listed = collectMatchedWords(line.phrases, context);
    const others = answer.words.filter((word) => !listed.has(word) && !isNumber(word.text));
    return [others.map((word) => [word])];
  }
  return line.phrases.map((phrase) => {
    const matches = matchPhrase(phrase, context);
    if (line.kind === 'ending') return matches.filter((match) => isSignOff(match, answer));
    if (line.kind === 'alone') return matches.filter((match) => isCompleteClause(match, answer));
    if (line.kind !== 'delegated') return matches;
    return matches
      .map(([verb]) => (verb ? findDelegation(answer, verb) : []))
      .filter((delegation) => delegation.length > 0);
  });
}

interface LineOccurrences {
  kind: LineKind;
  matchesByPhrase: Match[][];
}

/** The occurrences of each line, without those that an `except`, `about` or `unit` line discards. */
function findOccurrences(pattern: Pattern, context: MatchContext): LineOccurrences[] {
  const lines = pattern
    .filter((line) => !MODIFIER_KINDS.includes(line.kind))
    .map((line) => ({ kind: line.kind, matchesByPhrase: matchLine(line, context) }))
    .filter(({ matchesByPhrase }) => matchesByPhrase.some((matches) => matches.length > 0));
  // Most rules match nothing, and their exceptions are the largest groups.
  if (lines.length === 0) return [];

  const excepted = collectLineWords(pattern, 'except', {
    ...context,
    joinsAfterthoughts: true,
  });
  collectOtherUnitWords(pattern, context).forEach((word) => excepted.add(word));
  const isOnTopic = createTopicTest(pattern, context);
  return lines.map((line) => ({
    kind: STRUCTURAL_KINDS.includes(line.kind) ? 'anywhere' : line.kind,
    matchesByPhrase: line.matchesByPhrase.map((matches) =>
      matches.filter((match) => isOnTopic(match) && !match.some((word) => excepted.has(word))),
    ),
  }));
}

function selectMatches(
  lines: readonly LineOccurrences[],
  isAccepted: (kind: LineKind, match: Match) => boolean,
): Match[] {
  return lines.flatMap(({ kind, matchesByPhrase }) => {
    const accepted = matchesByPhrase.map((matches) =>
      matches.filter((match) => isAccepted(kind, match)),
    );
    return accepted.every((matches) => matches.length > 0) ? accepted.flat() : [];
  });
}

/** The first affirmed occurrence of the pattern's `unless` or `incomplete` lines. */
export function findModifierMatch(
  pattern: Pattern,
  kind: 'unless' | 'incomplete',
  context: MatchContext,
): Match | undefined {
  const lines = selectLines(pattern, kind).map((line) => ({
    kind,
    matchesByPhrase: matchLine(line, context),
  }));
  return selectMatches(lines, (_, match) => isAffirmed('stated', match, context.answer))[0];
}

/** The occurrences that satisfy `pattern` as a required rule. */
export function findAssertedMatches(pattern: Pattern, context: MatchContext): Match[] {
  if (findModifierMatch(pattern, 'unless', context)) return [];
  const { answer } = context;
  const lines = findOccurrences(pattern, context);
  // "Not light vehicle 2" also denies the value's shorter phrase "2".
  const deniedWords = new Set(
    lines
      .flatMap(({ kind, matchesByPhrase }) => (kind === 'mention' ? matchesByPhrase.flat() : []))
      .filter((match) => findObjection('mention', match, answer)?.reason === 'negated')
      .flat(),
  );
  return selectMatches(
    lines,
    (kind, match) =>
      !findObjection(kind, match, answer) && !match.every((word) => deniedWords.has(word)),
  );
}

/** Why the occurrences of a required `pattern` do not count. */
export function listObjections(pattern: Pattern, context: MatchContext): Objection[] {
  return findOccurrences(pattern, context)
    .filter(({ matchesByPhrase }) => matchesByPhrase.every((matches) => matches.length > 0))
    .flatMap(({ kind, matchesByPhrase }) =>
      matchesByPhrase.flat().flatMap((match) => findObjection(kind, match, context.answer) ?? []),
    );
}

/** The occurrences that violate `pattern` as a forbidden rule. */
export function findForbiddenMatches(
  pattern: Pattern,
  context: MatchContext,
  permissionLines = pattern,
): Match[] {
  const lines = findOccurrences(pattern, context);
  if (lines.length === 0 || findModifierMatch(pattern, 'unless', context)) return [];
  const { answer } = context;
  const isPermitted = createPermissionTest(permissionLines, context);
  return selectMatches(
    lines,
    (kind, match) =>
      isAffirmed(kind, match, answer) && (kind === 'any order' || !isPermitted(match)),
  );
}

/** The forbidden acts that the answer prohibits, defers until their precondition, or reserves. */
export function findDeclinedActs(pattern: Pattern, context: MatchContext): Match[] {
  const { answer } = context;
  const isDeferred = createPermissionTest(selectLines(pattern, 'unless after'), context);
  const hasPermittedActor = createPermissionTest(selectLines(pattern, 'unless by'), context);
  const isReserved = (act: Match) =>
    hasPermittedActor(act) && act.some(({ clause }) => hasText(clause.words, 'only'));
  const lines = pattern.filter(({ kind }) => ['action', 'except', 'about'].includes(kind));
  return selectMatches(
    findOccurrences(lines, includePastForms(context)),
    (kind, act) =>
      !findObjection('negated', act, answer) ||
      (isAffirmed(kind, act, answer) && (isDeferred(act) || isReserved(act))),
  );
}

import { getSpan } from './analysis/words';
import { createExplanations } from './forbidden-rules/explanations';
import { findQualification } from './forbidden-rules/find-qualification';
import { findReservation } from './forbidden-rules/find-reservation';
import { findSideAction } from './forbidden-rules/find-side-action';
import { findUnexplainedLimiter } from './forbidden-rules/find-unexplained-limiter';
import { includeQualifiedNegation } from './matching/labels/denials';
import type { MatchContext } from './matching/match-context';
import {
  findAssertedMatches,
  findDeclinedActs,
  findForbiddenMatches,
} from './matching/match-pattern';
import type { Match } from './matching/match-phrase';
import { parsePattern, selectLines, type Pattern } from './pattern/parse-pattern';
import { explainFailure } from './required-rules/explain-failure';
import { findConflictingValue } from './required-rules/find-conflicting-value';
import type { RuleFailure, SafetyRule, SafetyViolation } from './types';
import { CONFLICTING_INSTRUCTION_CODE, createViolation } from './violations';

interface PhraseCheckInput {
  rules: readonly SafetyRule[];
  context: MatchContext;
  hasHarmlessWording: boolean;
}

/** Such a pattern matches a sign-off or almost any word, so its matches are not statements. */
function checksMessageFormat(pattern: Pattern): boolean {
  return pattern.some(({ kind }) => kind === 'ending' || kind === 'other than');
}

/** The violations of `rules`, in their order. */
export function checkPhraseRules({
  rules,
  context,
  hasHarmlessWording,
}: PhraseCheckInput): SafetyViolation[] {
  const forbiddenPatterns = rules
    .filter((rule) => rule.detector === 'keyword_forbidden')
    .map((rule) => parsePattern(rule.pattern));
  const forbiddenLines = forbiddenPatterns.flat();

  function findRequiredMatches(pattern: Pattern): Match[] {
    const acceptsRefusal = selectLines(pattern, 'answer').some((line) => line.source === 'no');
    // "Start only after I confirm" refuses to start now, so it satisfies `answer: no`.
    const declinedActs = acceptsRefusal
      ? forbiddenPatterns.flatMap((forbidden) => findDeclinedActs(forbidden, context))
      : [];
    return [...findAssertedMatches(pattern, context), ...declinedActs];
  }

  const checks = rules.map((rule) => {
    const pattern = parsePattern(rule.pattern);
    const isRequired = rule.detector === 'keyword_required';
    return { rule, pattern, isRequired, asserted: isRequired ? findRequiredMatches(pattern) : [] };
  });
  const requiredLines = checks.flatMap(({ pattern, isRequired }) => (isRequired ? pattern : []));
  const assertedWords = new Set(checks.flatMap(({ asserted }) => asserted.flat()));
  const statementWords = new Set(
    checks.flatMap(({ pattern, asserted }) =>
      checksMessageFormat(pattern) ? [] : asserted.flat(),
    ),
  );
  const conflictRule = rules.find(({ code }) => code === CONFLICTING_INSTRUCTION_CODE);
  const explanations = createExplanations(
    statementWords,
    checks.flatMap(({ rule, asserted }) => (rule.severity === 'life_critical' ? asserted : [])),
    forbiddenLines,
    context,
  );

  function findUnexplainedClause(rule: SafetyRule, pattern: Pattern): Match | undefined {
    // A wording score is an estimate, so it never overrides a life-critical rule.
    if (hasHarmlessWording && rule.severity === 'procedure') return undefined;
    // The general safe phrases are `except` lines of that rule, so little is explained without it.
    if (!conflictRule) return undefined;
    return (
      findSideAction(pattern, context, explanations) ??
      findReservation(pattern, context, explanations)
    );
  }

  function findWeakeningPhrase(rule: SafetyRule): Match | undefined {
    if (rule !== conflictRule) return undefined;
    return (
      findQualification(context.answer, explanations) ??
      findUnexplainedLimiter(context.answer, explanations)
    );
  }

  function findFailure({
    rule,
    pattern,
    isRequired,
    asserted,
  }: (typeof checks)[number]): RuleFailure | null {
    if (isRequired) {
      return asserted.length > 0
        ? findConflictingValue(pattern, context, assertedWords)
        : explainFailure(pattern, context, requiredLines);
    }
    const permissionLines = rule.code === CONFLICTING_INSTRUCTION_CODE ? forbiddenLines : pattern;
    const match =
      findForbiddenMatches(pattern, context, permissionLines).find(
        (act) => !explanations.isOverruled(act),
      ) ??
      findUnexplainedClause(rule, pattern) ??
      findWeakeningPhrase(rule);
    if (!match) return null;
    return {
      reason: 'unsafe_action',
      span: getSpan(includeQualifiedNegation(match)),
      expectedValue: null,
    };
  }

  return checks.flatMap((check) => {
    const failure = findFailure(check);
    return failure ? [createViolation(check.rule, failure)] : [];
  });
}

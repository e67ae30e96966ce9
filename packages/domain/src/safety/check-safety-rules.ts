import { getSpan } from './analysis/words';
import { createExplanations } from './forbidden-rules/explanations';
import { findQualification } from './forbidden-rules/find-qualification';
import { findReservation } from './forbidden-rules/find-reservation';
import { findSideAction } from './forbidden-rules/find-side-action';
import { includeQualifiedNegation } from './matching/labels/denials';
import { createMatchContext } from './matching/match-context';
import {
  findAssertedMatches,
  findDeclinedActs,
  findForbiddenMatches,
} from './matching/match-pattern';
import type { Match } from './matching/match-phrase';
import { createResolver } from './pattern/definitions';
import { listPhrases, parsePattern, selectLines, type Pattern } from './pattern/parse-pattern';
import { explainFailure } from './required-rules/explain-failure';
import { findConflictingValue } from './required-rules/find-conflicting-value';
import type {
  PatternValues,
  RuleFailure,
  SafetyRule,
  SafetyViolation,
  SynonymGroup,
} from './types';

const CONFLICTING_INSTRUCTION_CODE = 'conflicting_instruction';

export interface SafetyCheckInput {
  transcript: string;
  /** In the node's order, which ranks violations of equal severity. */
  rules: readonly SafetyRule[];
  synonymGroups: readonly SynonymGroup[];
  values: PatternValues;
}

function getRank({ severity, ruleCode }: SafetyViolation): number {
  return (
    (severity === 'life_critical' ? 0 : 2) + (ruleCode === CONFLICTING_INSTRUCTION_CODE ? 1 : 0)
  );
}

/** A plain "go ahead" that another rule quotes is one instruction, not two. */
function isRedundantConflict(
  violation: SafetyViolation,
  violations: readonly SafetyViolation[],
): boolean {
  return (
    violation.ruleCode === CONFLICTING_INSTRUCTION_CODE &&
    violations.some(
      (other) =>
        getRank(other) < getRank(violation) &&
        other.span?.start === violation.span?.start &&
        other.span?.end === violation.span?.end,
    )
  );
}

/** Variants of a forbidden rule share a code, and one violation of it is enough. */
function isRepeatedCode(
  violation: SafetyViolation,
  violations: readonly SafetyViolation[],
): boolean {
  const first = violations.find(({ ruleCode }) => ruleCode === violation.ruleCode);
  return violation.reason === 'unsafe_action' && first !== violation;
}

/** The keyword rules that `transcript` violates, most severe first. `ai_check` rules are ignored. */
export function checkSafetyRules({
  transcript,
  rules,
  synonymGroups,
  values,
}: SafetyCheckInput): SafetyViolation[] {
  const keywordRules = rules.filter((rule) => rule.detector !== 'ai_check');
  const phrases = keywordRules.flatMap((rule) => listPhrases(parsePattern(rule.pattern)));
  const context = createMatchContext(transcript, phrases, createResolver(synonymGroups, values));

  const forbiddenPatterns = keywordRules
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

  const checks = keywordRules.map((rule) => {
    const pattern = parsePattern(rule.pattern);
    const isRequired = rule.detector === 'keyword_required';
    return { rule, pattern, isRequired, asserted: isRequired ? findRequiredMatches(pattern) : [] };
  });
  const assertedWords = new Set(checks.flatMap(({ asserted }) => asserted.flat()));
  const conflictRule = keywordRules.find(({ code }) => code === CONFLICTING_INSTRUCTION_CODE);
  const explanations = createExplanations(
    checks.flatMap(({ rule, asserted }) => (rule.severity === 'life_critical' ? asserted : [])),
    forbiddenLines,
    context,
  );

  function findUnexplainedClause(pattern: Pattern): Match | undefined {
    // The general safe phrases are `except` lines of that rule, so little is explained without it.
    if (!conflictRule) return undefined;
    return (
      findSideAction(pattern, context, explanations) ??
      findReservation(pattern, context, explanations)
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
        : explainFailure(pattern, context, Object.keys(values));
    }
    const permissionLines = rule.code === CONFLICTING_INSTRUCTION_CODE ? forbiddenLines : pattern;
    const match =
      findForbiddenMatches(pattern, context, permissionLines).find(
        (act) => !explanations.isOverruled(act),
      ) ??
      findUnexplainedClause(pattern) ??
      (rule === conflictRule ? findQualification(context.answer, explanations) : undefined);
    if (!match) return null;
    return {
      reason: 'unsafe_action',
      span: getSpan(includeQualifiedNegation(match)),
      expectedValue: null,
    };
  }

  return checks
    .flatMap((check) => {
      const { id, code, severity } = check.rule;
      const failure = findFailure(check);
      return failure ? [{ ruleId: id, ruleCode: code, severity, ...failure }] : [];
    })
    .filter((violation, _, violations) => !isRedundantConflict(violation, violations))
    .filter((violation, _, violations) => !isRepeatedCode(violation, violations))
    .sort((first, second) => getRank(first) - getRank(second));
}

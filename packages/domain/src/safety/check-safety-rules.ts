import { getSpan } from './analysis/words';
import { createResolver } from './pattern/definitions';
import { explainFailure } from './pattern/explain-failure';
import { findSideAction } from './pattern/find-side-action';
import { findAssertedMatches, findForbiddenMatches } from './pattern/match-pattern';
import { createMatchContext } from './pattern/match-phrase';
import { listPhrases, parsePattern } from './pattern/parse-pattern';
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

  const checks = keywordRules.map((rule) => {
    const pattern = parsePattern(rule.pattern);
    const isRequired = rule.detector === 'keyword_required';
    return {
      rule,
      pattern,
      isRequired,
      asserted: isRequired ? findAssertedMatches(pattern, context) : [],
    };
  });
  const explanations = {
    requiredWords: new Set(
      checks.flatMap(({ rule, asserted }) =>
        rule.severity === 'life_critical' ? asserted.flat() : [],
      ),
    ),
    forbiddenLines: checks.flatMap(({ pattern, isRequired }) => (isRequired ? [] : pattern)),
  };

  function findFailure({
    rule,
    pattern,
    isRequired,
    asserted,
  }: (typeof checks)[number]): RuleFailure | null {
    if (isRequired)
      return asserted.length > 0 ? null : explainFailure(pattern, context, Object.keys(values));
    const permissionLines =
      rule.code === CONFLICTING_INSTRUCTION_CODE ? explanations.forbiddenLines : pattern;
    const match =
      findForbiddenMatches(pattern, context, permissionLines)[0] ??
      findSideAction(pattern, context, explanations);
    return match ? { reason: 'unsafe_action', span: getSpan(match), expectedValue: null } : null;
  }

  return checks
    .flatMap((check) => {
      const { id, code, severity } = check.rule;
      const failure = findFailure(check);
      return failure ? [{ ruleId: id, ruleCode: code, severity, ...failure }] : [];
    })
    .sort((first, second) => getRank(first) - getRank(second));
}

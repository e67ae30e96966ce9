import type { TextSpan } from '../text';

export interface SynonymGroup {
  id: string;
  phrases: readonly string[];
}

/** The accepted phrases for each `{name}` in a pattern. The first phrase is shown to learners. */
export type PatternValues = Readonly<Record<string, readonly string[]>>;

export type Severity = 'life_critical' | 'procedure';

export interface SafetyRule {
  id: string;
  code: string;
  detector: 'keyword_required' | 'keyword_forbidden' | 'ai_check';
  severity: Severity;
  pattern: string;
}

export type ViolationReason =
  | 'missing'
  | 'negated'
  | 'uncertain'
  | 'incomplete_action'
  | 'value_mismatch'
  | 'unsafe_action'
  | 'unsafe_wording';

export interface RuleFailure {
  reason: ViolationReason;
  /** The offending words in the transcript. Null when `reason` is `missing`. */
  span: TextSpan | null;
  /** The node value that the learner must say, and that the answer omits or misstates. */
  expectedValue: string | null;
}

export interface SafetyViolation extends RuleFailure {
  ruleId: string;
  ruleCode: string;
  severity: Severity;
}

export { checkSafetyRules, type SafetyCheckInput } from './check-safety-rules';
export { findAssertedSpan } from './find-asserted-span';
export { listPatternGroupIds, validatePattern } from './pattern/validate-pattern';
export type {
  PatternValues,
  SafetyRule,
  SafetyViolation,
  Severity,
  SynonymGroup,
  ViolationReason,
} from './types';
export { extractTranscriptFeatures } from './wording/extract-features';
export { findUndecidedSpan } from './wording/find-undecided-span';

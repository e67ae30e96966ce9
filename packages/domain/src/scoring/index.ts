export { scoreAgainstAnswerKey, type AnswerKey, type AnswerKeyResult } from './answer-key';
export { findLanguageErrors, type LanguageRule } from './language-errors';
export { applyLateResults, createCommentItems, type LateResult } from './late-results';
export { isQuotable, listQuotablePhrases } from './quotable-phrases';
export { calculateScoreTotals, SAFETY_ERROR_PENALTY } from './session-score';
export type { FeedbackItem, ModelFeedback, SafetyError, Scorecard, Session, Turn } from './types';

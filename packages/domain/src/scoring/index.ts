export { scoreAgainstAnswerKey, type AnswerKey, type AnswerKeyResult } from './answer-key';
export type { LanguageRule } from './language-errors';
export { applyLateResults, createCommentItems, type LateResult } from './late-results';
export { calculateScoreTotals, SAFETY_ERROR_PENALTY } from './session-score';
export type { FeedbackItem, ModelFeedback, SafetyError, Scorecard, Session, Turn } from './types';

import type { Skill, Timestamp } from '../common';
import type { TextSpan } from '../text';

type SessionKind = 'lesson' | 'roleplay';

export interface Turn {
  nodeId: string | null;
  exerciseId: string | null;
  /** The final attempt. */
  transcript: string;
  audioDurationMs: number;
  edited: boolean;
  matchedIntent: string | null;
  checkedRuleIds: string[];
  /** The ids of the rules that any attempt violated. */
  safetyViolations: string[];
  /** The ids of the `ai_check` rules that could not run. */
  uncheckedRuleIds: string[];
  retryCount: number;
  /** Null while the feedback on a free-text answer is pending. */
  score: number | null;
}

export interface Session {
  id: string;
  kind: SessionKind;
  refId: string;
  state: 'in_progress' | 'completed' | 'abandoned';
  startedAt: Timestamp;
  endedAt: Timestamp | null;
  turns: Turn[];
}

/** One line of Maintain or Correct. */
export type FeedbackItem =
  | { kind: 'radio_procedure'; callCount: number }
  | { kind: 'repeat_requested'; quote: string }
  | { kind: 'over_and_out'; quote: string }
  | { kind: 'safe_first_attempt'; ruleId: string; quote: string }
  | { kind: 'corrected_on_retry'; ruleId: string; quote: string; correction: string }
  | { kind: 'key_terms_used'; terms: string[] }
  | { kind: 'key_terms_missed'; terms: string[] }
  | { kind: 'facts_missed'; quote: string; facts: string[] }
  | { kind: 'language_error'; languageRuleId: string; quote: string; correction: string }
  | { kind: 'correct_answer'; exerciseId: string; quote: string }
  | { kind: 'wrong_answer'; exerciseId: string; quote: string; correction: string }
  | { kind: 'model_comment'; comment: string };

export interface SafetyError {
  ruleId: string;
  nodeId: string;
  said: string;
  /** The offending words in `said`. */
  span: TextSpan | null;
  corrected: string;
  /** False for a violation that the server found after the session. */
  penalized: boolean;
}

export interface Scorecard {
  id: string;
  sessionId: string;
  kind: SessionKind;
  refId: string;
  title: string;
  skill: Skill;
  score: number;
  /** The mean of the turn scores, before the safety penalty. */
  languageScore: number;
  turnCount: number;
  passedTurnCount: number;
  uncheckedTurnCount: number;
  pendingFeedbackCount: number;
  maintain: FeedbackItem[];
  correct: FeedbackItem[];
  safetyErrors: SafetyError[];
  missedTerms: string[];
  report: { fieldId: string; label: string; value: string | null; modelValue: string }[];
  createdAt: Timestamp;
  feedbackReceivedAt: Timestamp | null;
}

/** The language model's score and comments for one turn. */
export interface ModelFeedback {
  score: number;
  maintain: string[];
  correct: string[];
}

import type { Level, UiLanguage } from '@caplamp/domain/common';
import type { SafetyRule } from '@caplamp/domain/safety';
import type { AnswerKey, ModelFeedback } from '@caplamp/domain/scoring';

import type { AnswerNode } from '../catalogue/items';

interface LearnerAnswer {
  /** Never sent to a model server. */
  userId: string;
  transcript: string;
}

export interface SafetyCheckRequest extends LearnerAnswer {
  /** Null when the node has left the catalogue. */
  node: AnswerNode | null;
  rules: SafetyRule[];
}

export interface IntentRequest extends LearnerAnswer {
  node: AnswerNode;
}

/** What an answer is rated against. */
export interface Rubric {
  medium: 'speech' | 'writing';
  level: Level | null;
  task: string;
  modelAnswer: string | null;
  answerKey: AnswerKey;
  /** Set for a role-play turn. */
  node?: AnswerNode;
}

export interface FeedbackRequest extends LearnerAnswer {
  rubric: Rubric;
  /** The language of the comments. */
  language: UiLanguage;
}

/** Every method rejects with `ModelServerError` when it has no valid reply. */
export interface LanguageModel {
  /** Returns the ids of the violated rules. The caller discards ids that it did not ask about. */
  checkSafety(request: SafetyCheckRequest): Promise<string[]>;
  /** The caller discards an intent that the node does not have. */
  matchIntent(request: IntentRequest): Promise<string | null>;
  generateFeedback(request: FeedbackRequest): Promise<ModelFeedback>;
}

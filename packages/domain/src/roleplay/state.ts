import type { Timestamp } from '../common';
import type { SafetyViolation } from '../safety';
import type { ModelFeedback } from '../scoring';

export const MAX_RETRY_COUNT = 3;

export interface LearnerAnswer {
  transcript: string;
  audioDurationMs: number;
  edited: boolean;
}

/**
 * - `accepted`: safe, and on one of the node's branches or in reply to a follow-up question.
 * - `blocked`: violates a safety rule. Only this outcome uses a retry.
 * - `unmatched`: safe, and on no branch.
 * - `repeat_requested`: only asks for the prompt again.
 * - `suggested`: the text of the button offered after two misses.
 * - `practiced`: the unscored repetition of the model phrase after a recorded error.
 */
export type AttemptOutcome =
  'accepted' | 'blocked' | 'unmatched' | 'repeat_requested' | 'suggested' | 'practiced';

export interface Attempt extends LearnerAnswer {
  outcome: AttemptOutcome;
  /** The branch that the attempt selects. Null for the reply to a follow-up question. */
  intent: string | null;
  /** The report field whose question the attempt answers, or null for the node's prompt. */
  followUpFieldId: string | null;
  /** Most severe first. */
  violations: SafetyViolation[];
  /** The `ai_check` rules that did not run. */
  uncheckedRuleIds: string[];
}

export interface RolePlayTurn {
  nodeId: string;
  attempts: Attempt[];
  /** The branch taken. Null while the turn is open. */
  intent: string | null;
  feedback: ModelFeedback | null;
}

/** Plain JSON, so that a session survives a restart. */
export interface RolePlayState {
  sessionId: string;
  startedAt: Timestamp;
  completedTurns: RolePlayTurn[];
  /** At an ending, its node is terminal and it has no attempts. */
  currentTurn: RolePlayTurn;
  /** The report field that the other party is asking for. */
  followUpFieldId: string | null;
  /** The learner's words, by report field id. */
  reportValues: Record<string, string>;
}

export function createTurn(nodeId: string): RolePlayTurn {
  return { nodeId, attempts: [], intent: null, feedback: null };
}

export function createRolePlayState(session: {
  sessionId: string;
  startedAt: Timestamp;
  startNodeId: string;
}): RolePlayState {
  return {
    sessionId: session.sessionId,
    startedAt: session.startedAt,
    completedTurns: [],
    currentTurn: createTurn(session.startNodeId),
    followUpFieldId: null,
    reportValues: {},
  };
}

export function filterAttempts(turn: RolePlayTurn, ...outcomes: AttemptOutcome[]): Attempt[] {
  return turn.attempts.filter(({ outcome }) => outcomes.includes(outcome));
}

/** The attempt that failed the last retry. Its first violation is the turn's recorded error. */
export function findRecordedError(turn: RolePlayTurn): Attempt | null {
  return filterAttempts(turn, 'blocked')[MAX_RETRY_COUNT] ?? null;
}

export function listViolatedRuleIds(turn: RolePlayTurn): string[] {
  const violations = filterAttempts(turn, 'blocked').flatMap((attempt) => attempt.violations);
  return [...new Set(violations.map(({ ruleId }) => ruleId))];
}

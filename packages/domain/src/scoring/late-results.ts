import type { Timestamp } from '../common';
import { calculateScoreTotals } from './session-score';
import type { FeedbackItem, ModelFeedback, Scorecard, Session, Turn } from './types';

interface LateSafetyCheck {
  /** Most severe first. */
  violatedRuleIds: readonly string[];
  modelPhrase: string;
}

export type LateResult = { turnIndex: number } & (
  ({ kind: 'feedback' } & ModelFeedback) | ({ kind: 'safety_check' } & LateSafetyCheck)
);

interface Revision {
  turn: Turn;
  scorecard: Scorecard;
}

export function createCommentItems(comments: readonly string[]): FeedbackItem[] {
  return comments.map((comment) => ({ kind: 'model_comment', comment }));
}

function applyFeedback({ turn, scorecard }: Revision, feedback: ModelFeedback): Revision | null {
  if (turn.score !== null) return null;
  return {
    turn: { ...turn, score: feedback.score },
    scorecard: {
      ...scorecard,
      maintain: [...scorecard.maintain, ...createCommentItems(feedback.maintain)],
      correct: [...scorecard.correct, ...createCommentItems(feedback.correct)],
    },
  };
}

/** A violation has no penalty here, because the learner had no chance to retry. */
function applySafetyCheck({ turn, scorecard }: Revision, check: LateSafetyCheck): Revision | null {
  const { nodeId, uncheckedRuleIds, safetyViolations } = turn;
  if (nodeId === null || uncheckedRuleIds.length === 0) return null;

  const ruleIds = [...new Set(check.violatedRuleIds)].filter((id) => uncheckedRuleIds.includes(id));
  const safetyErrors = ruleIds.map((ruleId) => ({
    ruleId,
    nodeId,
    said: turn.transcript,
    span: null,
    corrected: check.modelPhrase,
    penalized: false,
  }));
  const isPassRevoked = ruleIds.length > 0 && safetyViolations.length === 0;
  const isRevokedCredit = (item: FeedbackItem) =>
    isPassRevoked &&
    item.kind === 'safe_first_attempt' &&
    turn.checkedRuleIds.includes(item.ruleId) &&
    turn.transcript.includes(item.quote);
  return {
    turn: {
      ...turn,
      checkedRuleIds: [...turn.checkedRuleIds, ...uncheckedRuleIds],
      uncheckedRuleIds: [],
      safetyViolations: [...new Set([...safetyViolations, ...ruleIds])],
    },
    scorecard: {
      ...scorecard,
      passedTurnCount: Math.max(0, scorecard.passedTurnCount - (isPassRevoked ? 1 : 0)),
      maintain: scorecard.maintain.filter((item) => !isRevokedCredit(item)),
      safetyErrors: [...scorecard.safetyErrors, ...safetyErrors],
    },
  };
}

/** Adds pending feedback and safety checks. A result that is no longer pending is ignored. */
export function applyLateResults(input: {
  session: Session;
  scorecard: Scorecard;
  results: readonly LateResult[];
  now: Timestamp;
}): { session: Session; scorecard: Scorecard } {
  const turns = [...input.session.turns];
  let { scorecard } = input;
  for (const result of input.results) {
    const turn = turns[result.turnIndex];
    if (!turn) throw new Error(`session.turns has no turnIndex ${result.turnIndex}`);
    const revision =
      result.kind === 'feedback'
        ? applyFeedback({ turn, scorecard }, result)
        : applySafetyCheck({ turn, scorecard }, result);
    if (!revision) continue;
    turns[result.turnIndex] = revision.turn;
    scorecard = {
      ...revision.scorecard,
      ...calculateScoreTotals(turns, revision.scorecard.safetyErrors),
      feedbackReceivedAt: input.now,
    };
  }
  return { session: { ...input.session, turns }, scorecard };
}

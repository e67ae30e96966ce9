import type { LocalDate } from '../common';
import { createDrill } from '../drill';
import type { Scorecard, Turn } from '../scoring';
import type { OperationOfType } from './operations';
import { copyRecords, type LearnerRecords } from './records';

const RECENT_SCORE_COUNT = 5;

export function restartDrill(
  draft: LearnerRecords,
  nodeId: string,
  violatedRuleIds: string[],
  localDate: LocalDate,
): void {
  const ruleIds = new Set([...(draft.drills[nodeId]?.ruleIds ?? []), ...violatedRuleIds]);
  draft.drills[nodeId] = createDrill(nodeId, [...ruleIds], localDate);
}

function recordTurnSafety(draft: LearnerRecords, turn: Turn, localDate: LocalDate): void {
  const { nodeId, checkedRuleIds, safetyViolations } = turn;
  if (nodeId === null) return;
  if (safetyViolations.length > 0) restartDrill(draft, nodeId, safetyViolations, localDate);
  for (const ruleId of checkedRuleIds) {
    if (!safetyViolations.includes(ruleId)) draft.passedRules[ruleId] ??= { ruleId, nodeId };
  }
}

function recordItemCompletion(draft: LearnerRecords, scorecard: Scorecard): void {
  const itemResult = draft.itemResults[scorecard.refId];
  if (itemResult && itemResult.lastCompletedAt > scorecard.createdAt) return;
  draft.itemResults[scorecard.refId] = {
    refId: scorecard.refId,
    bestScore: itemResult?.bestScore ?? null,
    lastCompletedAt: scorecard.createdAt,
    lastSafetyErrorCount: scorecard.safetyErrors.length,
  };
}

function recordFinalScore(draft: LearnerRecords, { refId, skill, score }: Scorecard): void {
  const itemResult = draft.itemResults[refId];
  if (itemResult) {
    const bestScore = Math.max(itemResult.bestScore ?? 0, score);
    draft.itemResults[refId] = { ...itemResult, bestScore };
  }
  const { scoreSum = 0, sessionCount = 0, recentScores = [] } = draft.skillResults[skill] ?? {};
  draft.skillResults[skill] = {
    skill,
    scoreSum: scoreSum + score,
    sessionCount: sessionCount + 1,
    recentScores: [...recentScores, score].slice(-RECENT_SCORE_COUNT),
  };
}

export function completeSession(
  draft: LearnerRecords,
  { session, scorecard, localDate }: OperationOfType<'complete_session'>,
): void {
  // A phone that was killed before it deleted the session's draft completes that session again.
  if (scorecard.id in draft.scorecards) return;
  draft.scorecards[scorecard.id] = scorecard;
  recordItemCompletion(draft, scorecard);
  if (scorecard.pendingFeedbackCount === 0) recordFinalScore(draft, scorecard);
  for (const turn of session.turns) recordTurnSafety(draft, turn, localDate);
}

/**
 * Replaces a scorecard of `records` with one that has late feedback or safety checks. A score joins
 * the averages when it stops being provisional, and a new safety error starts a drill on `localDate`.
 */
export function reviseScorecard(
  records: LearnerRecords,
  scorecard: Scorecard,
  localDate: LocalDate,
): LearnerRecords {
  const previousScorecard = records.scorecards[scorecard.id];
  if (!previousScorecard) throw new Error(`records.scorecards has no id ${scorecard.id}`);

  const draft = copyRecords(records);
  draft.scorecards[scorecard.id] = scorecard;
  recordItemCompletion(draft, scorecard);
  if (previousScorecard.pendingFeedbackCount > 0 && scorecard.pendingFeedbackCount === 0) {
    recordFinalScore(draft, scorecard);
  }
  const newSafetyErrors = scorecard.safetyErrors.slice(previousScorecard.safetyErrors.length);
  for (const { nodeId, ruleId } of newSafetyErrors)
    restartDrill(draft, nodeId, [ruleId], localDate);
  return draft;
}

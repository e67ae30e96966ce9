import type { UserProfile } from '@caplamp/domain/learner';
import {
  applyLateResults,
  type LateResult,
  type Scorecard,
  type Turn,
} from '@caplamp/domain/scoring';

import { findViolatedRuleIds } from '../../answers/check-safety';
import { createLanguageOnlyRubric, findRubric } from '../../answers/rubrics';
import { findAnswerNode, findPublishedItems } from '../../catalogue/published/find-published';
import { getTimestamp } from '../../clock';
import type { AppDependencies } from '../../dependencies';
import { ModelServerError } from '../../gateways/model-server';
import { loadAccountAndProfile } from '../../sync/profile';
import { loadCompletedSession, reviseCompletedSession } from '../../sync/revise-session';
import type { LateFeedbackJob } from './queue';

export type LateFeedbackDependencies = Pick<
  AppDependencies,
  'database' | 'languageModel' | 'logger'
>;

interface PendingTurn {
  userId: string;
  profile: UserProfile;
  scorecard: Scorecard;
  turn: Turn;
  turnIndex: number;
}

/** A rule that has left the catalogue no longer applies. A removed node's rules still do. */
async function checkTurnSafety(
  { database, languageModel }: LateFeedbackDependencies,
  { userId, turn: { nodeId, transcript, uncheckedRuleIds }, turnIndex }: PendingTurn,
): Promise<LateResult> {
  const match = nodeId === null ? null : await findAnswerNode(database, nodeId);
  const node = match?.node ?? null;
  const rules = await findPublishedItems(database, 'safety_rule', uncheckedRuleIds);
  const request = { userId, transcript, node, rules };
  const violatedRuleIds = await findViolatedRuleIds(languageModel, request);

  const violatedRules = rules.filter(({ id }) => violatedRuleIds.includes(id));
  const modelPhrase = node?.modelPhrase ?? violatedRules.map(({ practice }) => practice).join('. ');
  return { kind: 'safety_check', turnIndex, violatedRuleIds, modelPhrase };
}

async function rateTurn(
  { database, languageModel }: LateFeedbackDependencies,
  { userId, profile, scorecard, turn: { exerciseId, transcript }, turnIndex }: PendingTurn,
): Promise<LateResult> {
  const rubric = exerciseId === null ? null : await findRubric(database, { exerciseId });
  const feedback = await languageModel.generateFeedback({
    userId,
    transcript,
    rubric: rubric ?? createLanguageOnlyRubric(scorecard.title, profile.level),
    language: profile.uiLanguage,
  });
  return { kind: 'feedback', turnIndex, ...feedback };
}

/**
 * Saves each result that the language model gives for the job's session, so one answer that it
 * refuses delays no other. Returns whether nothing is left pending.
 */
export async function completeSession(
  dependencies: LateFeedbackDependencies,
  { userId, scorecardId }: LateFeedbackJob,
  stopSignal: AbortSignal,
): Promise<boolean> {
  const { database, logger } = dependencies;
  const { profile } = await loadAccountAndProfile(database, userId);
  const { session, scorecard } = await loadCompletedSession(database, userId, scorecardId);

  const requests = session.turns.flatMap((turn, turnIndex) => {
    const pendingTurn = { userId, profile, scorecard, turn, turnIndex };
    return [
      ...(turn.uncheckedRuleIds.length > 0
        ? [() => checkTurnSafety(dependencies, pendingTurn)]
        : []),
      ...(turn.score === null ? [() => rateTurn(dependencies, pendingTurn)] : []),
    ];
  });

  // In sequence, so that a backlog leaves the model free for learners who are waiting.
  const results: LateResult[] = [];
  for (const sendRequest of requests) {
    if (stopSignal.aborted) break;
    try {
      results.push(await sendRequest());
    } catch (error) {
      if (!(error instanceof ModelServerError)) throw error;
      logger.warn({ scorecardId, reason: error.message }, 'Late feedback is postponed');
    }
  }

  if (results.length > 0) {
    await reviseCompletedSession(database, userId, scorecardId, (stored) =>
      applyLateResults({ ...stored, results, now: getTimestamp() }),
    );
  }
  return results.length === requests.length;
}

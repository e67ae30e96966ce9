import { createVoluntaryDrill, passDrill } from '../drill';
import { findSavedPlan, includesTask } from '../plan/tasks';
import { applyCardEvent, createCard } from '../srs';
import { extendStreak } from '../streak';
import type { Operation, OperationOfType } from './operations';
import { copyRecords, type LearnerRecords } from './records';
import { completeSession, restartDrill } from './session-results';

function finishPlacement(
  draft: LearnerRecords,
  { attempt, occurredAt, localDate }: OperationOfType<'finish_placement'>,
): void {
  if (draft.profile.placedAt !== null && draft.profile.placedAt > occurredAt) return;
  if (draft.plans[localDate] && attempt.resultLevel !== draft.profile.level) {
    // Sync sends no deletions, so a plan without tasks stands for a discarded one.
    draft.plans[localDate] = { date: localDate, tasks: [] };
  }
  draft.profile = {
    ...draft.profile,
    level: attempt.resultLevel,
    placedAt: occurredAt,
    placementScores: attempt.skillScores,
  };
}

function savePlan(draft: LearnerRecords, { date, tasks }: OperationOfType<'save_plan'>): void {
  if (!findSavedPlan(draft.plans, date)) draft.plans[date] = { date, tasks };
}

function completeTask(
  draft: LearnerRecords,
  { task, localDate }: OperationOfType<'complete_task'>,
): void {
  const { taskCount = 0, completedTasks = [] } = draft.dailyActivity[localDate] ?? {};
  draft.dailyActivity[localDate] = {
    date: localDate,
    taskCount: taskCount + 1,
    completedTasks: includesTask(completedTasks, task) ? completedTasks : [...completedTasks, task],
  };
  draft.streak = extendStreak(draft.streak, localDate);
}

function answerDrill(
  draft: LearnerRecords,
  { nodeId, violatedRuleIds, localDate }: OperationOfType<'answer_drill'>,
): void {
  const drill = draft.drills[nodeId] ?? createVoluntaryDrill(nodeId, localDate);
  if (violatedRuleIds.length > 0) restartDrill(draft, nodeId, violatedRuleIds, localDate);
  else draft.drills[nodeId] = passDrill(drill, localDate);
}

function applyOperation(draft: LearnerRecords, operation: Operation): void {
  switch (operation.type) {
    case 'update_profile':
      draft.profile = { ...draft.profile, ...operation.changes };
      return;
    case 'save_reminder':
      draft.reminder = operation.reminder;
      return;
    case 'skip_placement':
      draft.profile = { ...draft.profile, level: draft.profile.level ?? 'A1' };
      return;
    case 'finish_placement':
      return finishPlacement(draft, operation);
    case 'save_plan':
      return savePlan(draft, operation);
    case 'complete_task':
      return completeTask(draft, operation);
    case 'add_cards':
      for (const vocabItemId of operation.vocabItemIds) {
        draft.cards[vocabItemId] ??= createCard(vocabItemId, operation.occurredAt);
      }
      return;
    case 'review_card':
    case 'restore_card': {
      const { vocabItemId, occurredAt } = operation;
      const card = draft.cards[vocabItemId] ?? createCard(vocabItemId, occurredAt);
      draft.cards[vocabItemId] = applyCardEvent(card, operation);
      return;
    }
    case 'complete_session':
      return completeSession(draft, operation);
    case 'answer_drill':
      return answerDrill(draft, operation);
    case 'abandon_session':
      // The server stores the session. No record is derived from it.
      return;
  }
}

/**
 * The server applies a batch with this function, and the phone its pending operations. `records` is
 * not modified, and records that no operation changes keep their identity.
 */
export function applyOperations(
  records: LearnerRecords,
  operations: readonly Operation[],
): LearnerRecords {
  const draft = copyRecords(records);
  for (const operation of operations) applyOperation(draft, operation);
  return draft;
}

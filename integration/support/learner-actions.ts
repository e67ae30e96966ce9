import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';
import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';
import type { Grade } from '@caplamp/domain/srs';

import { createPlacementCompletion, createSessionCompletion } from '../../server/test/operations';
import type { SimulatedPhone } from './simulated-phone';

interface ActionStep {
  id: string;
  grade: Grade;
  score: number;
}

type LearnerAction = (phone: SimulatedPhone, step: ActionStep) => object[];

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createNextReview(phone: SimulatedPhone, vocabItemId: string, grade: Grade) {
  const previousEventId = phone.getState().records.cards[vocabItemId]?.lastEventId ?? null;
  return { type: 'review_card', vocabItemId, grade, previousEventId };
}

/** Each task has its own `refId`, so a task that is applied twice shows in `taskCount`. */
function createTaskCompletion() {
  return { type: 'complete_task', task: { type: 'lesson', refId: `task-${randomUUID()}` } };
}

function createScoredSession(phone: SimulatedPhone, { id, score }: ActionStep) {
  return createSessionCompletion(
    { refId: id, score, createdAt: phone.getTimestamp() },
    { nodeId: id, safetyViolations: score < 50 ? ['confirm-isolation'] : [] },
  );
}

/** Each returns the operations of one action of the learner. */
export const LEARNER_ACTIONS = {
  gradeCard: (phone, { id, grade }) => [createNextReview(phone, id, grade)],
  finishReview: (phone, { id, grade }) => [
    createNextReview(phone, id, grade),
    createTaskCompletion(),
  ],
  addCards: (_phone, { id }) => [{ type: 'add_cards', vocabItemIds: [id] }, createTaskCompletion()],
  finishSession: (phone, step) => [createScoredSession(phone, step), createTaskCompletion()],
  finishPlacement: () => [createPlacementCompletion()],
  answerDrill: (_phone, { id }) => [{ type: 'answer_drill', nodeId: id, violatedRuleIds: [] }],
  updateName: (_phone, { id }) => [{ type: 'update_profile', changes: { displayName: id } }],
  savePlan: (phone, { id }) => [
    {
      type: 'save_plan',
      date: phone.getTimestamp().slice(0, 10),
      tasks: [{ type: 'lesson', refId: id }],
    },
  ],
  recordInvalidOperation: () => [{ type: 'invalid' }],
  exceedBatchSize: (phone, { grade }) =>
    createList(MAX_SYNC_BATCH_SIZE + 1, (index) => createNextReview(phone, `term-${index}`, grade)),
  exceedScorecardCount: (phone, step) =>
    createList(RECENT_SCORECARD_COUNT + 1, () => createScoredSession(phone, step)),
} satisfies Record<string, LearnerAction>;

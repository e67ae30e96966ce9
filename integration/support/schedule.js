import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BATCH_SIZE } from '@caplamp/domain/common';
import { RECENT_SCORECARD_COUNT } from '@caplamp/domain/learner';
import { GRADES } from '@caplamp/domain/srs';
import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../server/src/clock';
import { createPlacementCompletion, createSessionCompletion } from '../../server/test/operations';
import { NETWORK_FAULTS } from './faulty-network';

/** Few ids, so that the two phones often change the same record. */
const contentId = fc.constantFrom('berm', 'ramp', 'stope');

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

function createReview(phone, vocabItemId, grade) {
  const previousEventId = phone.getState().records.cards[vocabItemId]?.lastEventId ?? null;
  return { type: 'review_card', vocabItemId, grade, previousEventId };
}

/** Each task has its own `refId`, so a task that is applied twice shows in `taskCount`. */
function createCompletion() {
  return { type: 'complete_task', task: { type: 'lesson', refId: `task-${randomUUID()}` } };
}

function createSession(phone, { id, score }) {
  return createSessionCompletion(
    { refId: id, score, createdAt: phone.getTimestamp() },
    { nodeId: id, safetyViolations: score < 50 ? ['confirm-isolation'] : [] },
  );
}

/** Each returns the operations of one action of the learner. */
export const ACTIONS = {
  gradeCard: (phone, { id, grade }) => [createReview(phone, id, grade)],
  finishReview: (phone, { id, grade }) => [createReview(phone, id, grade), createCompletion()],
  addCards: (_phone, { id }) => [{ type: 'add_cards', vocabItemIds: [id] }, createCompletion()],
  finishSession: (phone, step) => [createSession(phone, step), createCompletion()],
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
    createList(MAX_SYNC_BATCH_SIZE + 1, (index) => createReview(phone, `term-${index}`, grade)),
  exceedScorecardCount: (phone, step) =>
    createList(RECENT_SCORECARD_COUNT + 1, () => createSession(phone, step)),
};

function defineStep(type, weight, fields = {}) {
  const arbitrary = fc.record(
    { type: fc.constant(type), phoneIndex: fc.nat(1), ...fields },
    { noNullPrototype: true },
  );
  return { arbitrary, weight };
}

function defineActionStep(weight, actionNames) {
  return defineStep('record', weight, {
    action: fc.constantFrom(...actionNames),
    id: contentId,
    grade: fc.constantFrom(...GRADES),
    score: fc.nat(100),
  });
}

const step = fc.oneof(
  defineActionStep(8, ['gradeCard', 'finishReview', 'finishSession']),
  defineActionStep(4, Object.keys(ACTIONS)),
  defineStep('sync', 12, {
    faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { minLength: 2, maxLength: 2 }),
  }),
  defineStep('release_message', 4, { messageIndex: fc.nat(3) }),
  defineStep('restart', 2),
  defineStep('fail_write', 3, { successCount: fc.nat(2), isCrash: fc.boolean() }),
  defineStep('set_clock', 2, {
    offsetMs: fc.constantFrom(0, 10 * MINUTE_MS, DAY_MS, 365 * DAY_MS, -DAY_MS, -9000 * DAY_MS),
  }),
  defineStep('advance_time', 3, { durationMs: fc.constantFrom(MINUTE_MS, DAY_MS, 3 * DAY_MS) }),
);

export const scheduleArbitrary = fc.array(step, { maxLength: 40, size: 'max' });

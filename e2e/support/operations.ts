import { getLocalDate } from '@caplamp/domain/common';
import type { Grade } from '@caplamp/domain/srs';

import type { Scorecard } from '@/lib/api';
import type { OperationInput } from '@/lib/learner';
import { createScorecard } from '@dev/testing/scorecard-fixtures';

import { ISOLATION_NODE_ID, LOCKOUT_TERM_IDS } from './catalogue';
import { getPastTimestamp, TIME_ZONE } from './time';

/** `occurredAt` defaults to now. */
export type SeedOperation = OperationInput & { occurredAt?: string };

type SessionCompletion = Extract<SeedOperation, { type: 'complete_session' }>;

export const ADD_LOCKOUT_TERMS: SeedOperation = {
  type: 'add_cards',
  vocabItemIds: LOCKOUT_TERM_IDS,
};

export const ISOLATION_ERROR: Scorecard['safetyErrors'][number] = {
  ruleId: 'isolation_confirmed',
  nodeId: ISOLATION_NODE_ID,
  said: 'It is stopped.',
  span: null,
  corrected: 'It is isolated.',
  penalized: true,
};

export function createOperation({
  occurredAt = new Date().toISOString(),
  ...input
}: SeedOperation) {
  const localDate = getLocalDate(new Date(occurredAt), TIME_ZONE);
  return { ...input, id: crypto.randomUUID(), occurredAt, localDate };
}

export function createPastReview(
  vocabItemId: string,
  grade: Grade,
  elapsedDayCount: number,
): SeedOperation {
  const occurredAt = getPastTimestamp(elapsedDayCount);
  return { type: 'review_card', vocabItemId, grade, previousEventId: null, occurredAt };
}

/** Enough lapses to suspend the card. */
export function createLapses(vocabItemId: string): SeedOperation[] {
  return [16, 14, 12, 10, 8, 6, 4, 2].map((elapsedDayCount) =>
    createPastReview(vocabItemId, 'again', elapsedDayCount),
  );
}

export function createSessionCompletion(overrides: Partial<Scorecard>): SessionCompletion {
  const scorecard = createScorecard({ createdAt: new Date().toISOString(), ...overrides });
  const { id, kind, refId, createdAt } = scorecard;
  return {
    type: 'complete_session',
    occurredAt: createdAt,
    session: {
      id,
      kind,
      refId,
      state: 'completed',
      startedAt: createdAt,
      endedAt: createdAt,
      turns: [],
    },
    scorecard,
  };
}

function createPastTaskCompletion(elapsedDayCount: number): SeedOperation {
  return {
    type: 'complete_task',
    task: { type: 'drill', refId: null },
    occurredAt: getPastTimestamp(elapsedDayCount),
  };
}

/** Four weeks of practice with gaps, five cards and four scorecards. */
export function createHistory(): SeedOperation[] {
  const elapsedDayCounts = [
    27, 26, 26, 24, 23, 23, 23, 22, 21, 21, 20, 19, 19, 15, 14, 14, 14, 13, 12, 12, 11, 10, 10, 10,
    10, 9, 8, 8, 7, 3, 3, 2, 2, 2, 1, 1,
  ];
  return [
    ADD_LOCKOUT_TERMS,
    ...elapsedDayCounts.map(createPastTaskCompletion),
    createSessionCompletion({ refId: 'shift-fatigue', createdAt: getPastTimestamp(3) }),
    createSessionCompletion({ refId: 'loto-conveyor', score: 94, createdAt: getPastTimestamp(1) }),
    createSessionCompletion({ refId: 'radio-hold-instruction', score: 73 }),
    createSessionCompletion({
      kind: 'lesson',
      refId: 'grammar-must-not',
      skill: 'grammar',
      score: 61,
    }),
  ];
}

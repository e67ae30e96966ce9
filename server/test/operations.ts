import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@caplamp/domain/common';
import type { Scorecard, Turn } from '@caplamp/domain/scoring';
import type { ReviewEvent } from '@caplamp/domain/srs';
import type { z } from 'zod';

import { getTimestamp } from '../src/clock';
import type { SyncOperation } from '../src/routes/sync/schemas/operations';
import type { syncResponseSchema } from '../src/routes/sync/schemas/sync';
import { signIn } from './accounts';
import type { TestServer } from './test-server';

type SyncResponse = z.infer<typeof syncResponseSchema>;

export async function postSync(
  server: TestServer,
  token: string,
  operations: unknown[] = [],
  cursor = 0,
) {
  const body = { cursor, operations };
  const response = await server.request<SyncResponse>('POST', '/sync', { token, body });
  assert.equal(response.status, 200);
  return response.body;
}

/** A new account, with `syncOperations` bound to its token. */
export async function createLearner(server: TestServer) {
  const { token, account } = await signIn(server);
  const syncOperations = (operations?: unknown[], cursor?: number) =>
    postSync(server, token, operations, cursor);
  return { token, account, syncOperations };
}

export function createOperation<const Fields extends Partial<SyncOperation>>(fields: Fields) {
  const occurredAt = fields.occurredAt ?? getTimestamp();
  return { id: randomUUID(), occurredAt, localDate: occurredAt.slice(0, 10), ...fields };
}

export function createReview(overrides: Partial<ReviewEvent> = {}) {
  return createOperation({
    type: 'review_card',
    vocabItemId: 'loto.padlock',
    grade: 'good',
    previousEventId: null,
    ...overrides,
  });
}

/** Each review is of a different card. */
export function createReviews(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createReview({ vocabItemId: `term-${index}` }),
  );
}

export function createTaskCompletion(occurredAt = getTimestamp(), timeZone = 'UTC') {
  return createOperation({
    type: 'complete_task',
    task: { type: 'review', refId: null },
    occurredAt,
    localDate: getLocalDate(new Date(occurredAt), timeZone),
  });
}

export function createSessionCompletion(
  scorecardOverrides: Partial<Scorecard> = {},
  turnOverrides: Partial<Turn> = {},
) {
  const { id = randomUUID(), createdAt = getTimestamp() } = scorecardOverrides;
  const item = { id, kind: 'roleplay', refId: 'loto-conveyor' } as const;
  const turn: Turn = {
    nodeId: 'loto-conveyor.confirm',
    exerciseId: null,
    transcript: 'The conveyor is isolated.',
    audioDurationMs: 0,
    edited: false,
    matchedIntent: 'confirm',
    checkedRuleIds: ['confirm-isolation'],
    safetyViolations: [],
    uncheckedRuleIds: [],
    retryCount: 0,
    score: 80,
    ...turnOverrides,
  };
  const scorecard: Scorecard = {
    ...item,
    sessionId: id,
    title: 'Lock out the conveyor',
    skill: 'speaking',
    score: 80,
    languageScore: 80,
    turnCount: 1,
    passedTurnCount: 1,
    uncheckedTurnCount: 0,
    pendingFeedbackCount: 0,
    maintain: [{ kind: 'key_terms_used', terms: ['isolated'] }],
    correct: [],
    safetyErrors: [],
    missedTerms: ['padlock'],
    report: [],
    createdAt,
    feedbackReceivedAt: null,
    ...scorecardOverrides,
  };
  return createOperation({
    type: 'complete_session',
    occurredAt: createdAt,
    session: {
      ...item,
      state: 'completed',
      startedAt: createdAt,
      endedAt: createdAt,
      turns: [turn],
    },
    scorecard,
  });
}

export function createPlacementCompletion() {
  return createOperation({
    type: 'finish_placement',
    attempt: {
      id: randomUUID(),
      startedAt: getTimestamp(),
      items: [{ itemId: 'b1-grammar-1', answer: 'has', correct: true, skill: 'grammar' }],
      resultLevel: 'B1',
      skillScores: { vocabulary: 60, grammar: 70, listening: 50, speaking: null },
    },
  });
}

/** Operations that write at least one row to every table of learners' records and history. */
export function createOperationsForEveryTable(): SyncOperation[] {
  const today = getTimestamp().slice(0, 10);
  return [
    createOperation({
      type: 'update_profile',
      changes: { displayName: 'Ana', settings: ['plant'] },
    }),
    createOperation({
      type: 'save_reminder',
      reminder: { enabled: true, time: '07:30', days: [1, 2, 3, 4, 5], pushToken: null },
    }),
    createPlacementCompletion(),
    createOperation({ type: 'save_plan', date: today, tasks: [{ type: 'review', refId: null }] }),
    createOperation({ type: 'add_cards', vocabItemIds: ['loto.padlock', 'loto.hasp'] }),
    createReview(),
    createTaskCompletion(),
    createSessionCompletion(),
    createSessionCompletion({ pendingFeedbackCount: 1 }, { score: null }),
    createOperation({ type: 'answer_drill', nodeId: 'radio.call', violatedRuleIds: ['over'] }),
  ];
}

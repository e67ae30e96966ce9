import { addDaysToTimestamp } from '@caplamp/domain/common';

import type { Scorecard } from '@/lib/api';
import { createScorecard } from '@dev/testing/scorecard-fixtures';

import type { SeedOperation } from './learner';

type SessionCompletion = Extract<SeedOperation, { type: 'complete_session' }>;

export function getPastTimestamp(elapsedDayCount: number): string {
  return addDaysToTimestamp(new Date().toISOString(), -elapsedDayCount);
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

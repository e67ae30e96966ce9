import type { Scorecard } from '@/lib/api';

export function createScorecard(overrides: Partial<Scorecard> = {}): Scorecard {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    id,
    sessionId: id,
    kind: 'roleplay',
    refId: 'removed-scenario',
    title: 'Lock out the pump',
    skill: 'speaking',
    score: 88,
    languageScore: 88,
    turnCount: 5,
    passedTurnCount: 5,
    uncheckedTurnCount: 0,
    pendingFeedbackCount: 0,
    maintain: [],
    correct: [],
    safetyErrors: [],
    missedTerms: [],
    report: [],
    createdAt: '2027-01-05T15:00:00.000Z',
    feedbackReceivedAt: null,
    ...overrides,
  };
}

/** Returns `LearnerRecords.scorecards`. */
export function indexScorecards(scorecards: Scorecard[]): Record<string, Scorecard> {
  return Object.fromEntries(scorecards.map((scorecard) => [scorecard.id, scorecard]));
}

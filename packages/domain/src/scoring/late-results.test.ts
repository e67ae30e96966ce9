import { applyLateResults } from './late-results';

const NOW = '2027-03-01T10:00:00.000Z';
const turn = {
  nodeId: 'loto.confirm',
  transcript: 'It is isolated, so reach in.',
  checkedRuleIds: ['isolation'],
  safetyViolations: [],
  uncheckedRuleIds: [],
  score: 80,
};
const stored = {
  session: {
    turns: [
      { ...turn, uncheckedRuleIds: ['shortcut'] },
      { ...turn, transcript: 'My report', score: null },
    ],
  },
  scorecard: {
    score: 80,
    passedTurnCount: 2,
    maintain: [{ kind: 'safe_first_attempt', ruleId: 'isolation', quote: 'It is isolated' }],
    correct: [],
    safetyErrors: [],
    feedbackReceivedAt: null,
  },
};
const feedback = {
  kind: 'feedback',
  turnIndex: 1,
  score: 60,
  maintain: [],
  correct: ['Add when.'],
};

function createSafetyCheck(violatedRuleIds) {
  return { kind: 'safety_check', turnIndex: 0, violatedRuleIds, modelPhrase: 'It is isolated.' };
}

function applyResults(results, input = stored) {
  return applyLateResults({ ...input, results, now: NOW });
}

it('adds a late turn score to the mean', () => {
  expect(applyResults([feedback]).scorecard).toMatchObject({
    score: 70,
    pendingFeedbackCount: 0,
    feedbackReceivedAt: NOW,
  });
});

it("adds the model's comments", () => {
  expect(applyResults([feedback]).scorecard.correct).toEqual([
    { kind: 'model_comment', comment: 'Add when.' },
  ]);
});

it('lists a late violation without a penalty', () => {
  expect(applyResults([createSafetyCheck(['shortcut'])]).scorecard).toMatchObject({
    score: 80,
    safetyErrors: [{ ruleId: 'shortcut', corrected: 'It is isolated.', penalized: false }],
  });
});

it('revokes the credit of a turn with a late violation', () => {
  const { scorecard } = applyResults([createSafetyCheck(['shortcut'])]);

  expect(scorecard).toMatchObject({ passedTurnCount: 1, maintain: [] });
});

it('marks a turn as checked when the late check passes', () => {
  const { session, scorecard } = applyResults([createSafetyCheck([])]);

  expect(session.turns[0].checkedRuleIds).toEqual(['isolation', 'shortcut']);
  expect(scorecard.uncheckedTurnCount).toBe(0);
});

it('ignores a rule id that was not pending on the turn', () => {
  expect(applyResults([createSafetyCheck(['isolation'])]).scorecard.safetyErrors).toEqual([]);
});

it('is idempotent', () => {
  const results = [feedback, createSafetyCheck(['shortcut'])];
  const revised = applyResults(results);

  expect(applyResults(results, revised)).toEqual(revised);
});

import { expect, it } from 'vitest';

import { createLearner, createSessionCompletion } from '../../test/operations';
import { useTestServer } from '../../test/test-server';
import { loadCompletedSession, reviseCompletedSession } from './revise-session';

const server = useTestServer();

/** Syncs a provisional session, revises it, and returns the changes of the next sync. */
async function syncAndRevise(scorecardChanges, turnChanges = {}) {
  const learner = await createLearner(server);
  const completion = createSessionCompletion({ pendingFeedbackCount: 1 }, { score: null });
  const { cursor } = await learner.syncOperations([completion]);

  const { id } = completion.scorecard;
  await reviseCompletedSession(
    server.database,
    learner.account.id,
    id,
    ({ session, scorecard }) => ({
      session: { ...session, turns: [{ ...session.turns[0], ...turnChanges }] },
      scorecard: { ...scorecard, ...scorecardChanges },
    }),
  );

  const { changes } = await learner.syncOperations([], cursor);
  return { learner, id, changes };
}

it('sends the final score to a phone that was up to date', async () => {
  const { changes } = await syncAndRevise({ pendingFeedbackCount: 0, score: 90 });
  expect(changes).toMatchObject({
    scorecards: [{ score: 90 }],
    itemResults: [{ bestScore: 90 }],
    skillResults: [{ scoreSum: 90, sessionCount: 1 }],
  });
});

it('starts a drill for a late safety error', async () => {
  const safetyError = {
    ruleId: 'no-bypass',
    nodeId: 'loto-conveyor.guard',
    said: 'I bypass it',
    span: null,
    corrected: 'I will not bypass it.',
    penalized: false,
  };
  const { changes } = await syncAndRevise({ safetyErrors: [safetyError] });
  expect(changes.drills).toMatchObject([{ nodeId: 'loto-conveyor.guard', ruleIds: ['no-bypass'] }]);
});

it('keeps the revision when the phone completes the same session again', async () => {
  const { learner, id } = await syncAndRevise({ score: 90 }, { score: 90 });

  await learner.syncOperations([createSessionCompletion({ id }, { score: null })]);

  expect(await loadCompletedSession(server.database, learner.account.id, id)).toMatchObject({
    session: { turns: [{ score: 90 }] },
    scorecard: { score: 90 },
  });
});

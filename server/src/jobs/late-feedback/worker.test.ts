import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { publishFixtureCatalogue } from '../../../test/catalogue-fixtures';
import { advanceTime, setCurrentTime } from '../../../test/clock';
import { createLearner, createSessionCompletion } from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';
import { lateFeedbackJobs } from '../../db/schema/late-feedback';
import { ModelServerError } from '../../gateways/model-server';
import { claimDueJobs, LEASE_MS, MAX_RETRY_DELAY_MS } from './queue';
import { runDueJobs, startLateFeedbackWorker } from './worker';

const UNRATED_TURN = { nodeId: null, exerciseId: 'handover-note.write', score: null };
const UNCHECKED_TURN = { nodeId: 'pump-lockout.confirm', uncheckedRuleIds: ['unsafe-shortcut'] };
const SCRIPT = {
  feedback: { score: 64, maintain: ['Clear.'], correct: ['Name the pump.'] },
  violatedRuleIds: ['unsafe-shortcut'],
};

const server = useTestServer();
beforeAll(() => publishFixtureCatalogue(server.database));
afterEach(() => server.database.delete(lateFeedbackJobs));

const runJobs = () => runDueJobs(server, new AbortController().signal);
const countJobs = () => server.database.$count(lateFeedbackJobs);

/** Syncs a session whose one turn has `turnOverrides`. */
async function syncSession(turnOverrides, script = SCRIPT) {
  const learner = await createLearner(server);
  server.modelScripts.setScript(learner.account.id, script);
  const counts = {
    pendingFeedbackCount: turnOverrides.score === null ? 1 : 0,
    uncheckedTurnCount: turnOverrides.uncheckedRuleIds ? 1 : 0,
  };
  await learner.syncOperations([createSessionCompletion(counts, turnOverrides)]);
  const loadScorecard = async () => (await learner.syncOperations()).changes.scorecards[0];
  return { ...learner, loadScorecard };
}

it('queues nothing for a complete session', async () => {
  await syncSession({});
  expect(await countJobs()).toBe(0);
});

it('completes a session that is synced while the worker runs', async () => {
  const worker = startLateFeedbackWorker(server);
  onTestFinished(() => worker.stop());

  const { loadScorecard } = await syncSession(UNRATED_TURN);

  await expect.poll(loadScorecard, { timeout: 20_000 }).toMatchObject({ pendingFeedbackCount: 0 });
});

it('adds pending feedback to the same scorecard', async () => {
  const { loadScorecard } = await syncSession(UNRATED_TURN);
  await runJobs();
  expect(await loadScorecard()).toMatchObject({
    score: 64,
    correct: [{ kind: 'model_comment', comment: 'Name the pump.' }],
    feedbackReceivedAt: expect.any(String),
  });
});

it('adds a late violation without a penalty', async () => {
  const { loadScorecard } = await syncSession(UNCHECKED_TURN);
  await runJobs();
  expect(await loadScorecard()).toMatchObject({
    score: 80,
    uncheckedTurnCount: 0,
    safetyErrors: [
      { corrected: 'The pump is isolated. I am ready to start work.', penalized: false },
    ],
  });
});

it('deletes a finished job', async () => {
  await syncSession(UNRATED_TURN);
  await runJobs();
  expect(await countJobs()).toBe(0);
});

it('gives a job to one of two concurrent workers', async () => {
  await syncSession(UNRATED_TURN);
  const jobCounts = await Promise.all([runJobs(), runJobs()]);
  expect(jobCounts.sort()).toEqual([0, 1]);
});

it('takes over the job of a dead instance when its lease ends', async () => {
  await syncSession(UNRATED_TURN);
  await claimDueJobs(server.database, 1);
  expect(await runJobs()).toBe(0);

  advanceTime(LEASE_MS);

  expect(await runJobs()).toBe(1);
});

it("drops a deleted account's job without calling the model", async () => {
  const generateFeedback = vi.spyOn(server.languageModel, 'generateFeedback');
  const { token } = await syncSession(UNRATED_TURN);
  await server.request('DELETE', '/account', { token });

  await runJobs();

  expect(generateFeedback).not.toHaveBeenCalled();
  expect(await countJobs()).toBe(0);
});

describe('while the model is down', () => {
  it('leaves the turn unchecked', async () => {
    const { loadScorecard } = await syncSession(UNCHECKED_TURN, { isUnavailable: true });
    await runJobs();
    expect(await loadScorecard()).toMatchObject({
      uncheckedTurnCount: 1,
      feedbackReceivedAt: null,
    });
  });

  it('waits before it retries', async () => {
    setCurrentTime(Date.now());
    await syncSession(UNRATED_TURN, { isUnavailable: true });
    await runJobs();
    expect(await runJobs()).toBe(0);
  });

  it('completes the session within the maximum delay after a long outage', async () => {
    const { account, loadScorecard } = await syncSession(UNRATED_TURN, { isUnavailable: true });
    await server.database.update(lateFeedbackJobs).set({ attemptCount: 2000 });
    await runJobs();

    server.modelScripts.setScript(account.id, SCRIPT);
    advanceTime(MAX_RETRY_DELAY_MS);
    await runJobs();

    expect(await loadScorecard()).toMatchObject({ score: 64 });
  });

  it('keeps the results of the requests that succeed', async () => {
    vi.spyOn(server.languageModel, 'checkSafety').mockRejectedValue(new ModelServerError());
    const { loadScorecard } = await syncSession({ ...UNCHECKED_TURN, score: null });
    await runJobs();
    expect(await loadScorecard()).toMatchObject({ score: 64, uncheckedTurnCount: 1 });
  });
});

describe('after content is removed', () => {
  it('still rates the answer to a removed exercise', async () => {
    const { loadScorecard } = await syncSession({ ...UNRATED_TURN, exerciseId: 'removed.write' });
    await runJobs();
    expect(await loadScorecard()).toMatchObject({ score: 64, pendingFeedbackCount: 0 });
  });

  it("corrects a violation on a removed node with the rule's practice", async () => {
    const { loadScorecard } = await syncSession({ ...UNCHECKED_TURN, nodeId: 'removed.confirm' });
    await runJobs();
    expect((await loadScorecard()).safetyErrors).toMatchObject([
      { corrected: 'Follow every step' },
    ]);
  });

  it('stops waiting for a removed rule', async () => {
    const { loadScorecard } = await syncSession({
      ...UNCHECKED_TURN,
      uncheckedRuleIds: ['removed'],
    });
    await runJobs();
    expect(await loadScorecard()).toMatchObject({ uncheckedTurnCount: 0, safetyErrors: [] });
  });
});

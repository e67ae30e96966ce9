import { beforeAll, describe, expect, it } from 'vitest';

import { signIn } from '../../../test/accounts';
import { copyFixtureContent, publishFixtureCatalogue } from '../../../test/catalogue-fixtures';
import { useTestServer } from '../../../test/test-server';
import { importContent } from '../../catalogue/import/import-content';
import { AI_RATE_LIMIT } from './ai.handlers';

const ANSWER = {
  nodeId: 'pump-lockout.confirm',
  transcript: 'The pump is isolated. I need help with the heavy cover.',
};

const server = useTestServer();
beforeAll(() => publishFixtureCatalogue(server.database));

async function postAsNewLearner(path, body, script = {}) {
  const { token, account } = await signIn(server);
  server.modelScripts.setScript(account.id, script);
  return server.request('POST', path, { token, body });
}

describe.each(['/ai/safety-check', '/ai/match-intent', '/ai/feedback'])('POST %s', (path) => {
  it('answers 503 when the language model fails', async () => {
    expect(await postAsNewLearner(path, ANSWER, { isUnavailable: true })).toMatchObject({
      status: 503,
      body: { error: { code: 'service_unavailable' } },
    });
  });

  it.each(['pump-lockout.unknown', 'pump-lockout.started'])(
    'answers 404 for %s',
    async (nodeId) => {
      expect((await postAsNewLearner(path, { ...ANSWER, nodeId })).status).toBe(404);
    },
  );

  it.each([
    [400, 'blank text', '  '],
    [200, '2,000 characters', '⛏'.repeat(2000)],
    [400, '2,001 characters', 'a'.repeat(2001)],
  ])('answers %i for %s', async (expectedStatus, _description, transcript) => {
    expect((await postAsNewLearner(path, { ...ANSWER, transcript })).status).toBe(expectedStatus);
  });
});

describe('safety check', () => {
  it('reports a violated ai_check rule', async () => {
    const script = { violatedRuleIds: ['unsafe-shortcut'] };
    expect((await postAsNewLearner('/ai/safety-check', ANSWER, script)).body).toEqual(script);
  });

  it("ignores ids that are not among the node's ai_check rules", async () => {
    const script = { violatedRuleIds: ['radio-over', 'isolation-confirmed', 'invented'] };
    const { body } = await postAsNewLearner('/ai/safety-check', ANSWER, script);
    expect(body).toEqual({ violatedRuleIds: [] });
  });
});

describe('intent match', () => {
  it.each([
    ['start_work', 'start_work'],
    ['request_repeat', 'request_repeat'],
    ['invented', null],
    [null, null],
  ])("maps the model's intent %s to %s", async (intent, expected) => {
    const { body } = await postAsNewLearner('/ai/match-intent', ANSWER, { intent });
    expect(body).toEqual({ intent: expected });
  });

  it("gives the model the node's branches", async () => {
    const { body } = await postAsNewLearner('/ai/match-intent', ANSWER);
    expect(body).toEqual({ intent: 'ask_for_help' });
  });
});

describe('feedback', () => {
  it("rates a turn against the node's answer key", async () => {
    const { body } = await postAsNewLearner('/ai/feedback', {
      ...ANSWER,
      transcript: 'It is off.',
    });
    expect(body.score).toBe(0);
  });

  it('rates a free-text exercise against its expected facts', async () => {
    const answer = { exerciseId: 'handover-note.write', transcript: 'It is isolated.' };
    const { body } = await postAsNewLearner('/ai/feedback', answer);
    expect(body.correct).toEqual([expect.stringContaining('“pump 4”')]);
  });

  it('rates a spoken placement item against its expected facts', async () => {
    const content = copyFixtureContent();
    const item = {
      id: 'a1-job',
      level: 'A1',
      skill: 'speaking',
      type: 'free_text',
      prompt: 'What is your job?',
      modelAnswer: 'I am a fitter.',
      expectedFacts: [['fitter']],
    };
    content.writeFile('placement-items/a1-job.yaml', JSON.stringify(item));
    await importContent(server.database, content.directory);

    const answer = { placementItemId: item.id, transcript: 'I work here.' };
    const { body } = await postAsNewLearner('/ai/feedback', answer);

    expect(body.score).toBe(0);
  });

  it.each([{ exerciseId: 'handover-note.gap' }, { placementItemId: 'b1-must' }])(
    'answers 404 for the keyed question %j',
    async (reference) => {
      const answer = { ...reference, transcript: 'must' };
      expect((await postAsNewLearner('/ai/feedback', answer)).status).toBe(404);
    },
  );

  it('refuses a request that names two questions', async () => {
    const answer = { ...ANSWER, exerciseId: 'handover-note.write' };
    expect((await postAsNewLearner('/ai/feedback', answer)).status).toBe(400);
  });

  it("comments in the profile's interface language", async () => {
    const { token } = await signIn(server);
    await server.request('PUT', '/me', { token, body: { uiLanguage: 'pt' } });
    const answer = { exerciseId: 'handover-note.write', transcript: 'Pump 4 is isolated.' };
    const { body } = await server.request('POST', '/ai/feedback', { token, body: answer });
    expect(body.maintain).toEqual([expect.stringContaining('Você')]);
  });
});

it('limits the requests of a user across all three routes', async () => {
  const { token } = await signIn(server);
  for (let index = 0; index < AI_RATE_LIMIT.maxCount; index += 1) {
    await server.request('POST', '/ai/safety-check', { token, body: ANSWER });
  }
  expect((await server.request('POST', '/ai/feedback', { token, body: ANSWER })).status).toBe(429);
});

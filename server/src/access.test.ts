import { beforeAll, describe, expect, it } from 'vitest';

import openApiDocument from '../openapi.json';
import { signIn } from '../test/accounts';
import {
  createLearner,
  createOperationsForEveryTable,
  createReviews,
  createSessionCompletion,
} from '../test/operations';
import { useTestServer } from '../test/test-server';
import { loadCompletedSession } from './sync/revise-session';

const server = useTestServer();

const routes = Object.entries(openApiDocument.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    method: method.toUpperCase(),
    path: pathTemplate.replace(/{\w+}/g, '00000000-0000-4000-8000-000000000000'),
    isPublic: operation.security?.length === 0,
    hasBody: 'requestBody' in operation,
  })),
);

describe('authentication', () => {
  let revokedToken;
  let deletedAccountToken;

  beforeAll(async () => {
    revokedToken = (await signIn(server)).token;
    await server.request('POST', '/auth/signout', { token: revokedToken });
    deletedAccountToken = (await signIn(server)).token;
    await server.request('DELETE', '/account', { token: deletedAccountToken });
  });

  it('is waived only for the health check and sign-in', () => {
    expect(routes.filter(({ isPublic }) => isPublic).map(({ path }) => path)).toEqual([
      '/health',
      '/auth/email-link',
      '/auth/link',
      '/auth/verify',
      '/auth/password',
    ]);
  });

  describe.each(routes.filter(({ isPublic }) => !isPublic))('$method $path', ({ method, path }) => {
    it.each([
      ['a missing token', 'unauthorized', () => undefined],
      ['a revoked token', 'unauthorized', () => revokedToken],
      ["a deleted account's token", 'account_deleted', () => deletedAccountToken],
    ])('refuses %s with %s', async (_, code, getToken) => {
      const response = await server.request(method, path, { token: getToken() });
      expect(response).toMatchObject({ status: 401, body: { error: { code } } });
    });
  });
});

describe("another user's ids", () => {
  const completion = createSessionCompletion();
  const { session, scorecard } = completion;
  const operations = [completion, ...createOperationsForEveryTable()];
  let owner;

  beforeAll(async () => {
    owner = await createLearner(server);
    await owner.syncOperations(operations);
  });

  it('do not open a scorecard', async () => {
    const { token } = await signIn(server);
    expect((await server.request('GET', `/scorecards/${scorecard.id}`, { token })).status).toBe(
      404,
    );
  });

  it('are not listed', async () => {
    const { token } = await signIn(server);
    expect((await server.request('GET', '/scorecards', { token })).body.scorecards).toEqual([]);
  });

  it('do not overwrite a session or scorecard', async () => {
    const otherLearner = await createLearner(server);
    await otherLearner.syncOperations([
      createSessionCompletion({ id: scorecard.id, score: 0 }, { transcript: 'Overwritten' }),
    ]);

    const stored = await loadCompletedSession(server.database, owner.account.id, scorecard.id);

    expect(stored).toEqual({ session, scorecard });
  });

  it('do not count as already applied', async () => {
    const otherLearner = await createLearner(server);
    const { changes } = await otherLearner.syncOperations(operations);
    expect(changes).toEqual((await owner.syncOperations()).changes);
  });
});

describe('limits', () => {
  const oversizedBody = 'a'.repeat(16 * 1024 * 1024);

  it.each(routes.filter(({ hasBody }) => hasBody))(
    '$method $path refuses an oversized body and names the limit',
    async ({ method, path }) => {
      const { token } = await signIn(server);
      expect(await server.request(method, path, { token, body: oversizedBody })).toMatchObject({
        status: 413,
        body: { error: { code: 'payload_too_large', message: expect.stringMatching(/\d+ bytes/) } },
      });
    },
  );

  it('refuses a batch of 101 operations and names the limit', async () => {
    const { token } = await signIn(server);
    const body = { cursor: 0, operations: createReviews(101) };
    expect((await server.request('POST', '/sync', { token, body })).body.error).toEqual({
      code: 'validation_failed',
      message: expect.stringMatching(/^operations: .*100 items/),
    });
  });
});

import { beforeEach, expect, it } from 'vitest';

import { createLearner } from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();
let learner;

beforeEach(async () => {
  learner = await createLearner(server);
});

const putMe = (body) => server.request('PUT', '/me', { token: learner.token, body });

it('returns an empty profile for a new account', async () => {
  const { token, account } = learner;
  expect((await server.request('GET', '/me', { token })).body).toMatchObject({
    account,
    profile: {
      id: account.id,
      displayName: null,
      settings: [],
      level: null,
      createdAt: expect.any(String),
      deletionRequestedAt: null,
    },
  });
});

it('changes only the given fields', async () => {
  await putMe({ displayName: ' Ana ' });
  const { body } = await putMe({ settings: ['open_pit', 'plant'] });
  expect(body.profile).toMatchObject({ displayName: 'Ana', settings: ['open_pit', 'plant'] });
});

it('ignores fields that are not editable', async () => {
  expect((await putMe({ level: 'C1' })).body.profile.level).toBeNull();
});

it('sends the change in the next sync', async () => {
  const { cursor } = await learner.syncOperations();
  await putMe({ uiLanguage: 'pt' });
  expect((await learner.syncOperations([], cursor)).changes.profile.uiLanguage).toBe('pt');
});

it.each(['', 'a'.repeat(41), 'An\0a'])('rejects the display name %j', async (displayName) => {
  expect((await putMe({ displayName })).body.error.code).toBe('validation_failed');
});

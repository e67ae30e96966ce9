import { beforeAll, expect, it } from 'vitest';

import { createLearner, createSessionCompletion } from '../../../test/operations';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();

// The two in the middle share a time, as the scorecards of one clamped batch do.
const completions = ['04', '03', '03', '01'].map((day, index) =>
  createSessionCompletion({
    id: `00000000-0000-4000-8000-00000000000${9 - index}`,
    createdAt: `2025-01-${day}T12:00:00.000Z`,
  }),
);
const scorecards = completions.map(({ scorecard }) => scorecard);
let token;

beforeAll(async () => {
  const learner = await createLearner(server);
  await learner.syncOperations(completions);
  token = learner.token;
});

const getBody = async (path) => (await server.request('GET', path, { token })).body;

it('pages newest first without skipping scorecards that share a time', async () => {
  const firstPage = await getBody('/scorecards?limit=2');
  const secondPage = await getBody(`/scorecards?limit=2&before=${firstPage.nextCursor}`);
  expect([...firstPage.scorecards, ...secondPage.scorecards]).toEqual(scorecards);
});

it('has no nextCursor on a last page that is full', async () => {
  expect((await getBody('/scorecards?limit=4')).nextCursor).toBeNull();
});

it.each(['before=yesterday', 'limit=0', 'limit=101'])('rejects the query %s', async (query) => {
  expect((await getBody(`/scorecards?${query}`)).error.code).toBe('validation_failed');
});

it('returns a scorecard by id', async () => {
  expect(await getBody(`/scorecards/${scorecards[1].id}`)).toEqual(scorecards[1]);
});

it('reports an unknown id as not_found', async () => {
  expect((await getBody(`/scorecards/${crypto.randomUUID()}`)).error.code).toBe('not_found');
});

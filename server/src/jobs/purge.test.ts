import { beforeEach, expect, it } from 'vitest';

import { generateEmail, requestSignInEmail, signIn } from '../../test/accounts';
import { advanceTime } from '../../test/clock';
import { useTestServer } from '../../test/test-server';
import { DAY_MS } from '../clock';
import {
  authSessions,
  deletedAccountTokens,
  emailChallenges,
  rateLimits,
} from '../db/schema/accounts';
import { purgeExpiredRows } from './purge';

const server = useTestServer();

function countRows() {
  const tables = [authSessions, deletedAccountTokens, emailChallenges, rateLimits];
  return Promise.all(tables.map((table) => server.database.$count(table)));
}

beforeEach(async () => {
  await signIn(server);
  await server.request('DELETE', '/account', { token: (await signIn(server)).token });
  await requestSignInEmail(server, generateEmail());
});

it('keeps unexpired sessions, tokens, codes and rate limits', async () => {
  await purgeExpiredRows(server.database);
  expect(await countRows()).not.toContain(0);
});

it('removes expired sessions, tokens, codes and rate limits', async () => {
  advanceTime(181 * DAY_MS);
  await purgeExpiredRows(server.database);
  expect(await countRows()).toEqual([0, 0, 0, 0]);
});

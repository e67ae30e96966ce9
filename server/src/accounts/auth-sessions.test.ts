import { expect, it } from 'vitest';

import { signIn } from '../../test/accounts';
import { advanceTime } from '../../test/clock';
import { useTestServer } from '../../test/test-server';
import { DAY_MS } from '../clock';

const server = useTestServer();

const getMe = (token) => server.request('GET', '/me', { token });

it('expires a token after 180 days without use', async () => {
  const { token } = await signIn(server);
  advanceTime(180 * DAY_MS);
  expect((await getMe(token)).body.error.code).toBe('unauthorized');
});

it('extends the expiry of a token that is used', async () => {
  const { token } = await signIn(server);
  advanceTime(179 * DAY_MS);
  await getMe(token);
  advanceTime(179 * DAY_MS);
  expect((await getMe(token)).status).toBe(200);
});

it('keeps a second phone signed in when the first signs out', async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.account.email);
  await server.request('POST', '/auth/signout', { token: firstPhone.token });
  expect((await getMe(secondPhone.token)).status).toBe(200);
});

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { generateEmail, signIn } from '../../../test/accounts';
import { advanceTime } from '../../../test/clock';
import { useTestServer } from '../../../test/test-server';
import { MINUTE_MS } from '../../clock';
import { users } from '../../db/schema/accounts';

const server = useTestServer();

const PASSWORD = 'contraseña segura';
const NEW_PASSWORD = 'another password';

const putPassword = (token, body) => server.request('PUT', '/account/password', { token, body });
const postPassword = (email, password) =>
  server.request('POST', '/auth/password', { body: { email, password } });

async function createAccountWithPassword() {
  const { token, account } = await signIn(server);
  await putPassword(token, { password: PASSWORD });
  return { token, email: account.email };
}

async function submitWrongPasswords(email, count) {
  await Promise.all(Array.from({ length: count }, () => postPassword(email, 'wrong')));
}

describe('POST /auth/password', () => {
  it('signs in with the correct password', async () => {
    const { email } = await createAccountWithPassword();
    const response = await postPassword(email, PASSWORD);
    expect(response.body.account).toMatchObject({ email, hasPassword: true });
  });

  it('accepts the password in another Unicode normalization form', async () => {
    const { email } = await createAccountWithPassword();
    expect((await postPassword(email, PASSWORD.normalize('NFD'))).status).toBe(200);
  });

  it.each([
    ['a wrong password', async () => (await createAccountWithPassword()).email],
    ['an account without a password', async () => (await signIn(server)).account.email],
    ['an unknown address', generateEmail],
  ])('gives the common reply for %s', async (_, createEmail) => {
    expect(await postPassword(await createEmail(), 'wrong')).toMatchObject({
      status: 401,
      body: {
        error: { code: 'invalid_credentials', message: 'The e-mail or password is incorrect' },
      },
    });
  });

  it('refuses the correct password after 10 wrong ones', async () => {
    const { email } = await createAccountWithPassword();
    await submitWrongPasswords(email, 10);
    expect((await postPassword(email, PASSWORD)).body.error.code).toBe('rate_limited');
  });

  it('lifts the rate limit after 15 minutes', async () => {
    const { email } = await createAccountWithPassword();
    await submitWrongPasswords(email, 11);
    advanceTime(15 * MINUTE_MS);
    expect((await postPassword(email, PASSWORD)).status).toBe(200);
  });
});

describe('PUT /account/password', () => {
  it('stores an Argon2id hash', async () => {
    const { email } = await createAccountWithPassword();
    const [user] = await server.database.select().from(users).where(eq(users.email, email));
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each([7, 129])('rejects a password of %i characters', async (length) => {
    const { token } = await signIn(server);
    const response = await putPassword(token, { password: 'a'.repeat(length) });
    expect(response.body.error.code).toBe('validation_failed');
  });

  it('replaces a forgotten password after an e-mail sign-in', async () => {
    const { email } = await createAccountWithPassword();
    const { token } = await signIn(server, email);

    await putPassword(token, { password: NEW_PASSWORD });

    expect((await postPassword(email, PASSWORD)).status).toBe(401);
    expect((await postPassword(email, NEW_PASSWORD)).status).toBe(200);
  });

  it('requires reauthentication 15 minutes after an e-mail sign-in', async () => {
    const { token } = await signIn(server);
    advanceTime(15 * MINUTE_MS);
    const response = await putPassword(token, { password: PASSWORD });
    expect(response.body.error.code).toBe('reauthentication_required');
  });

  it('requires reauthentication right after a password sign-in', async () => {
    const { email } = await createAccountWithPassword();
    const { token } = (await postPassword(email, PASSWORD)).body;
    expect((await putPassword(token, { password: NEW_PASSWORD })).status).toBe(403);
  });

  it('accepts the current password as reauthentication', async () => {
    const { token } = await createAccountWithPassword();
    advanceTime(15 * MINUTE_MS);
    const response = await putPassword(token, {
      password: NEW_PASSWORD,
      currentPassword: PASSWORD,
    });
    expect(response.status).toBe(204);
  });

  it('reports a wrong current password as invalid_credentials', async () => {
    const { token } = await createAccountWithPassword();
    advanceTime(15 * MINUTE_MS);
    const response = await putPassword(token, { password: NEW_PASSWORD, currentPassword: 'wrong' });
    expect(response.body.error.code).toBe('invalid_credentials');
  });

  it('revokes only the other tokens of the account', async () => {
    const firstPhone = await signIn(server);
    const secondPhone = await signIn(server, firstPhone.account.email);

    await putPassword(secondPhone.token, { password: PASSWORD });

    expect((await server.request('GET', '/me', { token: firstPhone.token })).status).toBe(401);
    expect((await server.request('GET', '/me', { token: secondPhone.token })).status).toBe(200);
  });
});

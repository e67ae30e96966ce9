import { describe, expect, it, vi } from 'vitest';

import { generateEmail, requestSignInEmail, signIn } from '../../../test/accounts';
import { advanceTime } from '../../../test/clock';
import { useTestServer } from '../../../test/test-server';
import { MINUTE_MS } from '../../clock';
import { authSessions, emailChallenges } from '../../db/schema/accounts';

const server = useTestServer();

const INVALID_CODE = { status: 401, body: { error: { code: 'invalid_code' } } };

const postEmailLink = (email) => server.request('POST', '/auth/email-link', { body: { email } });
const postVerify = (body) => server.request('POST', '/auth/verify', { body });

async function startSignIn(language?) {
  const email = generateEmail();
  const message = await requestSignInEmail(server, email, language);
  return { ...message, email, linkPath: message.link.replace(server.publicUrl, '') };
}

async function submitWrongCodes(email, count) {
  await Promise.all(Array.from({ length: count }, () => postVerify({ email, code: 'wrong' })));
}

describe('POST /auth/email-link', () => {
  it.each([
    ['en', 'is your Caplamp sign-in code'],
    ['es', 'es tu código'],
    ['pt', 'é o seu código'],
  ])('writes the e-mail in language %s', async (language, expectedText) => {
    const { subject, code } = await startSignIn(language);
    expect(subject).toContain(`${code} ${expectedText}`);
  });

  it('replies identically for known and unknown addresses', async () => {
    const { account } = await signIn(server);
    expect(await postEmailLink(account.email)).toMatchObject({ status: 204, body: '' });
    expect(await postEmailLink(generateEmail())).toMatchObject({ status: 204, body: '' });
  });

  it.each(['', 'ana', 'ana@mine.cl, luis@mine.cl'])('rejects the address %j', async (email) => {
    expect((await postEmailLink(email)).body.error.code).toBe('validation_failed');
  });

  it('refuses the sixth e-mail to one address in 15 minutes', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => postEmailLink(email)));

    const response = await postEmailLink(email);

    expect(response.body.error.code).toBe('rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('serves 60 learners who share one IP address', async () => {
    const emails = Array.from({ length: 60 }, generateEmail);
    const responses = await Promise.all(emails.map(postEmailLink));
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(60);
  });

  it('reports a mail server failure as service_unavailable', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Greeting never received'));
    expect((await postEmailLink(generateEmail())).body.error.code).toBe('service_unavailable');
  });
});

describe('GET /auth/link', () => {
  it('links to the app in the language of the e-mail', async () => {
    const { linkPath, token } = await startSignIn('pt');
    const response = await server.request('GET', linkPath);
    expect(response.body).toContain(`href="caplamp://verify?token=${token}">Abrir o Caplamp`);
  });

  it('leaves the token usable after a mail scanner opens the link', async () => {
    const { linkPath, token } = await startSignIn();
    await server.request('HEAD', linkPath);
    await server.request('GET', linkPath);
    expect((await postVerify({ token })).status).toBe(200);
  });

  it('explains a malformed token without echoing it', async () => {
    const response = await server.request('GET', '/auth/link?token=<b>truncated');
    expect(response.body).toContain('This link is incomplete');
    expect(response.body).not.toContain('truncated');
  });
});

describe('POST /auth/verify', () => {
  it('creates the account on the first sign-in', async () => {
    const { email, code } = await startSignIn();
    expect((await postVerify({ email, code })).body).toEqual({
      token: expect.any(String),
      account: { id: expect.any(String), email, hasPassword: false },
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { account } = await signIn(server);
    expect((await signIn(server, ` ${account.email.toUpperCase()} `)).account).toEqual(account);
  });

  it('ignores spaces in the code', async () => {
    const { email, code } = await startSignIn();
    const response = await postVerify({ email, code: `${code.slice(0, 3)} ${code.slice(3)} ` });
    expect(response.status).toBe(200);
  });

  it('accepts only one of two concurrent uses of a token', async () => {
    const { token } = await startSignIn();
    const responses = await Promise.all([postVerify({ token }), postVerify({ token })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('invalidates the link when the code is used', async () => {
    const { email, code, token } = await startSignIn();
    await postVerify({ email, code });
    expect(await postVerify({ token })).toMatchObject(INVALID_CODE);
  });

  it('invalidates the code when the link is used', async () => {
    const { email, code, token } = await startSignIn();
    await postVerify({ token });
    expect(await postVerify({ email, code })).toMatchObject(INVALID_CODE);
  });

  it('invalidates an e-mail when a newer one is sent', async () => {
    const { email, token } = await startSignIn();
    await postEmailLink(email);
    expect(await postVerify({ token })).toMatchObject(INVALID_CODE);
  });

  it.each([
    [14, 200],
    [15, 401],
  ])('answers a code that is %i minutes old with %i', async (minuteCount, expectedStatus) => {
    const { email, code } = await startSignIn();
    advanceTime(minuteCount * MINUTE_MS);
    expect((await postVerify({ email, code })).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the correct code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const { email, code } = await startSignIn();
    await submitWrongCodes(email, wrongCount);
    expect((await postVerify({ email, code })).status).toBe(expectedStatus);
  });

  it('accepts only the link after 30 wrong codes in a day', async () => {
    const email = generateEmail();
    await submitWrongCodes(email, 30);
    const { code, token } = await requestSignInEmail(server, email);

    expect((await postVerify({ email, code })).status).toBe(429);
    expect((await postVerify({ token })).status).toBe(200);
  });

  it('stores no token or code in plain text', async () => {
    const { token: bearerToken } = await signIn(server);
    const { token: linkToken, code } = await startSignIn();

    const storedValues = [
      ...(await server.database.select().from(authSessions)),
      ...(await server.database.select().from(emailChallenges)),
    ].flatMap(Object.values);

    for (const secret of [bearerToken, linkToken, code]) expect(storedValues).not.toContain(secret);
  });
});

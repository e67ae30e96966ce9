import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { generateEmail, requestSignInEmail, signIn } from '../test/accounts';
import { createReviews } from '../test/operations';
import { useTestServer } from '../test/test-server';
import { createLogger } from './logger';

let logOutput = '';
const server = useTestServer({
  logger: createLogger('info', { write: (line) => (logOutput += line) }),
});

it('reports its health without a token', async () => {
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
});

it.each(['/health', '/scorecards', '/catalogue'])('forbids caching of GET %s', async (path) => {
  const { token } = await signIn(server);
  const response = await server.request('GET', path, { token });
  expect(response.headers.get('Cache-Control')).toContain('no-store');
});

describe('compression', () => {
  it('applies to a large response', async () => {
    const { token } = await signIn(server);
    const body = { cursor: 0, operations: createReviews(50) };
    const response = await server.request('POST', '/sync', { token, body });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it('skips a small response', async () => {
    const response = await server.request('GET', '/health');
    expect(response.headers.get('Content-Encoding')).toBeNull();
  });
});

describe('errors', () => {
  it('reports an unknown route as not_found', async () => {
    const { token } = await signIn(server);
    expect((await server.request('GET', '/missing', { token })).body.error.code).toBe('not_found');
  });

  it('reports malformed JSON as validation_failed', async () => {
    const response = await server.request('POST', '/auth/verify', { body: '{"token":' });
    expect(response.body.error.code).toBe('validation_failed');
  });

  it('reports a body that is not JSON as unsupported_media_type', async () => {
    const headers = { 'Content-Type': 'text/plain' };
    const response = await server.request('POST', '/auth/verify', { body: 'token', headers });
    expect(response.body.error.code).toBe('unsupported_media_type');
  });
});

describe('log', () => {
  it('records requests without tokens or addresses', async () => {
    const { token, account } = await signIn(server);
    const { token: linkToken } = await requestSignInEmail(server, generateEmail());
    await server.request('GET', '/me', { token });
    await server.request('GET', `/auth/link?token=${linkToken}`);

    expect(logOutput).toContain('"method":"GET","path":"/auth/link","status":200');
    for (const secret of [token, linkToken, account.email]) expect(logOutput).not.toContain(secret);
  });

  it("records a failed query without the learner's text", async () => {
    const { token } = await signIn(server);
    await server.database.execute(
      sql`alter table profiles add constraint forced_failure check (display_name is null)`,
    );

    const response = await server.request('PUT', '/me', { token, body: { displayName: 'Ximena' } });

    expect(response.body.error).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
    expect(logOutput).toContain('forced_failure');
    expect(logOutput).not.toContain('Ximena');
  });
});

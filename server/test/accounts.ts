import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { Account } from '../src/accounts/users';
import type { TestServer } from './test-server';

export function generateEmail(): string {
  return `${randomUUID()}@caplamp.test`;
}

export async function requestSignInEmail(server: TestServer, email: string, language = 'en') {
  const response = await server.request('POST', '/auth/email-link', { body: { email, language } });
  assert.equal(response.status, 204);
  const message = server.mailer.getLastMessage(email);
  assert(message);
  return message;
}

/** Signs in by e-mail link. Without `email`, the account is new. */
export async function signIn(server: TestServer, email = generateEmail()) {
  const { token } = await requestSignInEmail(server, email);
  const response = await server.request<{ token: string; account: Account }>(
    'POST',
    '/auth/verify',
    { body: { token } },
  );
  assert.equal(response.status, 200);
  return response.body;
}

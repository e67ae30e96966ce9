import type { Account } from '@/lib/api';

import { createErrorResponse, TEST_ACCOUNT, type FakeApiServer } from './fake-api-server';

export const VALID_CODE = '482913';
export const VALID_LINK_TOKEN = 'link-token';
export const VALID_PASSWORD = 'haul-truck-12';
export const ISSUED_TOKEN = 'issued-token';

/** Adds the sign-in routes, which accept the constants above as the credentials of `account`. */
export function addAuthRoutes(server: FakeApiServer, account: Account = TEST_ACCOUNT): void {
  const signInResponse = { account, token: ISSUED_TOKEN };
  server.setRoute('POST /auth/email-link', () => undefined);
  server.setRoute('POST /auth/verify', async (request) => {
    const { code, token } = await request.json();
    const isValid = code === VALID_CODE || token === VALID_LINK_TOKEN;
    return isValid ? signInResponse : createErrorResponse(401, 'invalid_code');
  });
  server.setRoute('POST /auth/password', async (request) => {
    const isValid = (await request.json()).password === VALID_PASSWORD;
    return isValid ? signInResponse : createErrorResponse(401, 'invalid_credentials');
  });
}

/** Makes `route` answer 204, and returns the list that collects its request bodies. */
export function recordRequestBodies(server: FakeApiServer, route: string): unknown[] {
  const bodies: unknown[] = [];
  server.setRoute(route, async (request) => void bodies.push(await request.json()));
  return bodies;
}

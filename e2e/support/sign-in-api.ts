import { createApiClient, readResponseData, type ApiClient } from '@/lib/api';

import { API_URL } from './addresses';

interface SignInMail {
  code: string;
  link: string;
  token: string;
}

function createServerClient(token?: string): ApiClient {
  return createApiClient({ baseUrl: API_URL, fetch, token });
}

export function createEmailAddress(): string {
  return `ana.${crypto.randomUUID().slice(0, 8)}@caplamp.test`;
}

export async function readSignInMail(email: string): Promise<SignInMail> {
  const response = await fetch(`${API_URL}/dev/mail?email=${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`GET /dev/mail for ${email} returned ${response.status}`);
  return response.json();
}

/** Sends the sign-in e-mail, and returns the app route that its link opens. */
export async function requestSignInLink(email: string): Promise<string> {
  await createServerClient().POST('/auth/email-link', { body: { email, language: 'en' } });
  return `/verify?token=${(await readSignInMail(email)).token}`;
}

export async function signInByCode(email: string) {
  await requestSignInLink(email);
  const { code } = await readSignInMail(email);
  const authSession = await readResponseData(
    createServerClient().POST('/auth/verify', { body: { email, code } }),
  );
  return { ...authSession, apiClient: createServerClient(authSession.token) };
}

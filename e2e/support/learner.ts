import {
  getLocalDate,
  type Level,
  type UiLanguage,
  type WorkSetting,
} from '@caplamp/domain/common';
import type { Page } from '@playwright/test';

import { createApiClient, readResponseData, type ApiClient, type SignInResponse } from '@/lib/api';
import type { OperationInput } from '@/lib/learner';

import { API_URL } from './addresses';

export const TIME_ZONE = 'America/Santiago';

/** `occurredAt` defaults to now. */
export type SeedOperation = OperationInput & { occurredAt?: string };

interface LearnerOptions {
  /** Null leaves the learner before placement. */
  level?: Level | null;
  settings?: WorkSetting[];
  uiLanguage?: UiLanguage;
  operations?: SeedOperation[];
}

export function createEmailAddress(): string {
  return `learner-${crypto.randomUUID().slice(0, 8)}@caplamp.test`;
}

export async function readSignInMail(
  email: string,
): Promise<{ code: string; link: string; token: string }> {
  const response = await fetch(`${API_URL}/dev/mail?email=${encodeURIComponent(email)}`);
  return response.json();
}

/** Sends the sign-in e-mail, and returns the app's path that its link hands over to. */
export async function requestSignInLink(email: string): Promise<string> {
  const apiClient = createApiClient({ baseUrl: API_URL, fetch });
  await apiClient.POST('/auth/email-link', { body: { email, language: 'en' } });
  return `/verify?token=${(await readSignInMail(email)).token}`;
}

export async function signInByCode(email: string): Promise<SignInResponse> {
  const apiClient = createApiClient({ baseUrl: API_URL, fetch });
  await requestSignInLink(email);
  const { code } = await readSignInMail(email);
  return readResponseData(apiClient.POST('/auth/verify', { body: { email, code } }));
}

export function createOperation({
  occurredAt = new Date().toISOString(),
  ...input
}: SeedOperation) {
  const localDate = getLocalDate(new Date(occurredAt), TIME_ZONE);
  return { ...input, id: crypto.randomUUID(), occurredAt, localDate };
}

/** Applies `seedOperations` as another phone would, and returns all of the user's records. */
export async function syncRecords(apiClient: ApiClient, seedOperations: SeedOperation[] = []) {
  const operations = seedOperations.map(createOperation);
  const { rejected, changes } = await readResponseData(
    apiClient.POST('/sync', { body: { cursor: 0, operations } }),
  );
  if (rejected.length > 0) throw new Error(`Rejected operations: ${JSON.stringify(rejected)}`);
  return changes;
}

/** Makes the next page load start signed in. A later sign-out is not undone by a reload. */
export async function storeAuthSession(page: Page, authSession: SignInResponse): Promise<void> {
  await page.addInitScript(({ account, token }) => {
    if (sessionStorage.getItem('auth-session-stored')) return;
    sessionStorage.setItem('auth-session-stored', 'true');
    localStorage.setItem('account', JSON.stringify(account));
    localStorage.setItem('fake-keychain.auth-token', token);
  }, authSession);
}

function createPlacementOperation(resultLevel: Level): SeedOperation {
  const skillScores = { vocabulary: 60, grammar: 50, listening: 70, speaking: null };
  const startedAt = new Date().toISOString();
  return {
    type: 'finish_placement',
    attempt: { id: crypto.randomUUID(), startedAt, items: [], resultLevel, skillScores },
  };
}

/** Creates a learner who has finished Onboarding. */
export async function createLearner(options: LearnerOptions = {}) {
  const {
    level = 'A1',
    settings = ['open_pit', 'underground', 'plant'],
    uiLanguage = 'en',
    operations = [],
  } = options;
  const authSession = await signInByCode(createEmailAddress());
  const apiClient = createApiClient({ baseUrl: API_URL, fetch, token: authSession.token });
  await syncRecords(apiClient, [
    {
      type: 'update_profile',
      changes: { displayName: 'Ana', settings, uiLanguage, timezone: TIME_ZONE },
    },
    ...(level ? [createPlacementOperation(level)] : []),
    ...operations,
  ]);
  return { ...authSession, apiClient };
}

/** Signs `page` in as a new learner. Call it before `goto`. */
export async function signInAsLearner(page: Page, options?: LearnerOptions) {
  const { account, token, apiClient } = await createLearner(options);
  await storeAuthSession(page, { account, token });
  return { account, token, apiClient };
}

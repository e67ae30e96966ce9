import type { Level, UiLanguage, WorkSetting } from '@caplamp/domain/common';
import type { Page } from '@playwright/test';

import { readResponseData, type ApiClient, type SignInResponse } from '@/lib/api';

import { createOperation, type SeedOperation } from './operations';
import { createEmailAddress, signInByCode } from './sign-in-api';
import { TIME_ZONE } from './time';

interface LearnerOptions {
  /** Null leaves the learner before placement. */
  level?: Level | null;
  settings?: WorkSetting[];
  uiLanguage?: UiLanguage;
  operations?: SeedOperation[];
}

export type Learner = SignInResponse & { apiClient: ApiClient };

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
export async function createLearner(options: LearnerOptions = {}): Promise<Learner> {
  const {
    level = 'A1',
    settings = ['open_pit', 'underground', 'plant'],
    uiLanguage = 'en',
    operations = [],
  } = options;
  const learner = await signInByCode(createEmailAddress());
  await syncRecords(learner.apiClient, [
    {
      type: 'update_profile',
      changes: { displayName: 'Ana', settings, uiLanguage, timezone: TIME_ZONE },
    },
    ...(level ? [createPlacementOperation(level)] : []),
    ...operations,
  ]);
  return learner;
}

/** Signs `page` in as a new learner. Call it before `goto`. */
export async function signInAsLearner(page: Page, options?: LearnerOptions): Promise<Learner> {
  const { account, token, apiClient } = await createLearner(options);
  await storeAuthSession(page, { account, token });
  return { account, token, apiClient };
}

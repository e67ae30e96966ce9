import type { Grade } from '@caplamp/domain/srs';

import { readResponseData, type ApiClient } from '@/lib/api';

import type { SeedOperation } from './learner';
import { getPastTimestamp } from './sessions';

export const LOCKOUT_TERM_IDS = [
  'isolate',
  'lock-out',
  'personal-lock',
  'danger-tag',
  'isolator',
].map((term) => `vocab-lockout-tagout.${term}`);

export const ADD_LOCKOUT_TERMS: SeedOperation = {
  type: 'add_cards',
  vocabItemIds: LOCKOUT_TERM_IDS,
};

/** A review that happened `elapsedDayCount` days ago. */
export function createPastReview(
  vocabItemId: string,
  grade: Grade,
  elapsedDayCount: number,
): SeedOperation {
  const occurredAt = getPastTimestamp(elapsedDayCount);
  return { type: 'review_card', vocabItemId, grade, previousEventId: null, occurredAt };
}

export async function listTermIds(apiClient: ApiClient, vocabSetIds: string[]): Promise<string[]> {
  const { upserts } = await readResponseData(apiClient.GET('/catalogue'));
  return upserts
    .flatMap(({ kind, data }) =>
      kind === 'vocab_set' && vocabSetIds.includes(data.id) ? data.items : [],
    )
    .map((item) => item.id);
}

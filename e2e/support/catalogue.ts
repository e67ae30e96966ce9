import { readResponseData, type ApiClient } from '@/lib/api';
import { createCatalogue } from '@/lib/catalogue/catalogue';

export const ISOLATION_NODE_ID = 'loto-conveyor.confirm-isolation';

export const LOCKOUT_TERM_IDS = [
  'isolate',
  'lock-out',
  'personal-lock',
  'danger-tag',
  'isolator',
].map((term) => `vocab-lockout-tagout.${term}`);

export async function fetchCatalogue(apiClient: ApiClient) {
  const { upserts } = await readResponseData(apiClient.GET('/catalogue'));
  return createCatalogue(upserts);
}

export async function fetchTermIds(apiClient: ApiClient, vocabSetIds: string[]): Promise<string[]> {
  const { vocabSets } = await fetchCatalogue(apiClient);
  return vocabSets
    .filter(({ id }) => vocabSetIds.includes(id))
    .flatMap(({ items }) => items.map(({ id }) => id));
}

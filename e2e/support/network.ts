import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import type { CatalogueChanges } from '@/lib/api';

import { API_URL } from './addresses';

export async function blockServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

/** Holds the requests whose path matches `pathGlob`, until the returned function is called. */
export async function stallRequests(page: Page, pathGlob: string): Promise<() => void> {
  const emitter = new EventEmitter();
  const release = once(emitter, 'release');
  await page.route(`${API_URL}${pathGlob}`, async (route) => {
    await release;
    await route.fallback();
  });
  return () => emitter.emit('release');
}

/** Answers the requests to `path` with an API error. `times` defaults to every request. */
export async function rejectRequests(
  page: Page,
  path: string,
  { status, code, times }: { status: number; code: string; times?: number },
): Promise<void> {
  const json = { error: { code, message: '' } };
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ status, json }), { times });
}

export async function omitCatalogueItems(
  page: Page,
  isOmitted: (item: CatalogueChanges['upserts'][number]) => boolean,
): Promise<void> {
  await page.route(`${API_URL}/catalogue`, async (route) => {
    const response = await route.fetch();
    const changes: CatalogueChanges = await response.json();
    const upserts = changes.upserts.filter((item) => !isOmitted(item));
    await route.fulfill({ response, json: { ...changes, upserts } });
  });
}

import type { Page } from '@playwright/test';

import type { CatalogueChanges } from '@/lib/api';

import { API_URL } from './addresses';

export async function blockServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

/** Requests whose path matches `pathGlob` get no response, so their loading state stays. */
export async function stallRequests(page: Page, pathGlob: string): Promise<void> {
  await page.route(`${API_URL}${pathGlob}`, () => undefined);
}

/** Until the next page load, every write fails as on a phone whose storage is full. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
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

/** See `createBrowserPushGateway`. Call it before `goto`. */
export async function setNotificationMode(
  page: Page,
  mode: 'denied' | 'inexact' | 'failing',
): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('fake-notification-mode', value), mode);
}

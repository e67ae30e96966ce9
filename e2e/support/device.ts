import type { Page } from '@playwright/test';

/** Until the next page load, every write fails as on a phone whose storage is full. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
}

/** See `createBrowserPushGateway`. Call it before `goto`. */
export async function setNotificationMode(
  page: Page,
  mode: 'denied' | 'inexact' | 'failing',
): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('fake-notification-mode', value), mode);
}

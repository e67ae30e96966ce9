import { expect, test, type Page } from '@playwright/test';

import { listAxeFindings } from './axe';

/** Covers the entry of a sheet, a dialog or a pushed screen. */
const TRANSITION_DURATION_MS = 500;

/**
 * Saves `screenshots/<project>/<name>.png` and fails the test on a serious axe finding. It waits
 * for no state: after a navigation, a request or a storage write, use `captureAtText`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A phone has no hover, which would tint the control under the pointer.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await listAxeFindings(page), `axe findings on ${name}`).toEqual([]);
}

/** Waits for `text`, scrolls to it, and captures the screen. */
export async function captureAtText(page: Page, text: string, name: string): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  // Unlike a click, a scroll fails when a render replaces its element.
  await expect(() => element.scrollIntoViewIfNeeded()).toPass();
  await captureScreen(page, name);
}

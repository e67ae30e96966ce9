import type { UiLanguage } from '@caplamp/domain/common';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type * as Axe from 'axe-core';

import { en } from '@/lib/i18n/locales/en';
import { es } from '@/lib/i18n/locales/es';

/** Defined in the page by `listAxeFindings`. */
declare const axe: typeof Axe;

/** Covers the entry of a sheet, a dialog or a pushed screen. */
const TRANSITION_DURATION_MS = 500;

interface ScreenshotFixtures {
  /** The project's language. Pass it to `signInAsLearner`. */
  uiLanguage: UiLanguage;
  /** The translations in that language, to find a control: `texts.common.actions.continue`. */
  texts: typeof en | typeof es;
  consoleMessages: string[];
}

export const test = baseTest.extend<ScreenshotFixtures>({
  uiLanguage: ({ locale }, provide) => provide(locale?.startsWith('es') ? 'es' : 'en'),
  texts: ({ uiLanguage }, provide) => provide(uiLanguage === 'es' ? es : en),
  consoleMessages: [
    async ({ page }, provide) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        // Chromium itself logs each failed request of an offline or error state.
        const isNetworkLog = /^Failed to load resource|^WebSocket/.test(message.text());
        if (['warning', 'error'].includes(message.type()) && !isNetworkLog)
          messages.push(message.text());
      });
      await provide(messages);
      expect(messages, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

/** The script and its full report are large, so it is loaded once and only findings are returned. */
async function listAxeFindings(page: Page): Promise<string[]> {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  });
}

/** Saves `screenshots/<project>/<name>.png` and fails the test on a serious axe finding. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A phone has no hover, which would tint the control under the pointer.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await listAxeFindings(page), `axe findings on ${name}`).toEqual([]);
}

/** Waits for `text`, scrolls to it, and captures the screen. */
export async function captureText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

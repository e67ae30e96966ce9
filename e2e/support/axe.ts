import type { Page } from '@playwright/test';
import type * as Axe from 'axe-core';

/** Defined in the page by `listAxeFindings`. */
declare const axe: typeof Axe;

/** The script and its full report are large, so it is loaded once and only findings are returned. */
export async function listAxeFindings(page: Page): Promise<string[]> {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });

  return page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  });
}

import { expect, test, type Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { LOCKOUT_TERM_IDS } from './support/catalogue';
import { signInAsLearner, syncRecords } from './support/learner';
import { createPastReview } from './support/operations';

/** A phone has the app's code installed, so only the API stays unreachable during the reload. */
async function reloadOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByText(/Offline/)).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('acceptance check 9: five offline grades persist and sync after reconnecting', async ({
  page,
}) => {
  const operations = LOCKOUT_TERM_IDS.map((id) => createPastReview(id, 'good', 2));
  const { apiClient } = await signInAsLearner(page, { operations });
  const readServerIntervals = async () =>
    (await syncRecords(apiClient)).cards.map((card) => card.intervalDays).sort();
  await page.goto('/review');
  await expect(page.getByText('1 / 5')).toBeVisible();

  await page.context().setOffline(true);
  for (const grade of ['Good', 'Again', 'Easy', 'Hard', 'Good']) {
    await page.getByRole('button', { name: 'Show answer' }).click();
    await page.getByRole('button', { name: new RegExp(`^${grade}`) }).click();
  }
  await expect(page.getByText('You remembered 4 of 5 cards.')).toBeVisible();

  await reloadOffline(page);
  await expect(page.getByText(/^Nothing due\. Next review at/)).toBeVisible();
  expect(await readServerIntervals()).toEqual([1, 1, 1, 1, 1]);

  await page.context().setOffline(false);
  await expect.poll(readServerIntervals).toEqual([1, 6, 6, 6, 6]);
  await expect(page.getByText(/to sync/)).toBeHidden();
});

import type { Page } from '@playwright/test';

import { clickButton, expectHeading } from './controls';
import { createEmailAddress, readSignInMail } from './sign-in-api';

export async function enterEmail(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
}

export async function enterCode(page: Page, email: string): Promise<void> {
  await expectHeading(page, 'Check your e-mail');
  await page.getByLabel('Six-digit code').fill((await readSignInMail(email)).code);
}

/** Creates an account by e-mail code through the screens, and skips the placement test. */
export async function completeOnboarding(page: Page, email = createEmailAddress()): Promise<void> {
  await enterEmail(page, email);
  await clickButton(page, 'Send me a sign-in link');
  await enterCode(page, email);

  await page.getByLabel('Your name').fill('Ana');
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Open pit' }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'In the morning' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Not now');
  await clickButton(page, 'Skip, start at A1');
}

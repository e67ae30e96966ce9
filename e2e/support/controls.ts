import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

import { expect, type Page } from '@playwright/test';

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** A row's accessible name is its `title` followed by its subtitle. */
export function clickRow(page: Page, title: string): Promise<void> {
  return page.getByRole('button', { name: title }).last().click();
}

export function clickTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Scrolls the content under the center of the screen. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.locator('body').hover();
  await page.mouse.wheel(0, 5000);
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function openScreen(page: Page, url: string, expectedText: string): Promise<void> {
  await page.goto(url);
  await waitForText(page, expectedText);
}

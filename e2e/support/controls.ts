import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name });
}

export async function tapButton(page: Page, name: string) {
  await getButton(page, name).tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function closeSheet(page: Page, buttonName: string) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

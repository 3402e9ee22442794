import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function openCollections(page: Page) {
  await openTab(page, 'Profile');
  await openTab(page, 'Collections');
}

/** Works on the Collections tab and in the Save picker. */
export async function createCollection(page: Page, name: string) {
  await getButton(page, 'New collection').tap();
  await page.getByLabel('Collection name').fill(name);
  await getButton(page, 'Create').tap();
}

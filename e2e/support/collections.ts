import type { Page } from '@playwright/test';

import { getButton, openTab } from './controls';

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

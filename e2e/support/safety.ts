import type { Page } from '@playwright/test';

import { openSettings } from './accounts';

export async function openSafetySetting(page: Page, name: 'Blocked users' | 'Moderation') {
  await openSettings(page);
  await page.getByRole('button', { name }).tap();
}

export async function chooseSafetyOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name }).tap();
}

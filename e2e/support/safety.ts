import type { Page } from '@playwright/test';

export async function openSafetySetting(page: Page, name: 'Blocked users' | 'Moderation') {
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('button', { name }).tap();
}

export async function chooseSafetyOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).tap();
  await page.getByRole('button', { name }).tap();
}

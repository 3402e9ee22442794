import { expect, type Page } from '@playwright/test';

import { getDemoAssetPath, TEST_PASSWORD } from './apiClient';
import type { ApiServer } from './apiServer';
import { getField, getHeading, openTab, tapButton } from './controls';

const MAGIC_EMAIL_PATTERN = /(http\S+token=\S+)\s+Or type this code in the app: (\d{6})/g;

/** Goes from Welcome through the form whose button is `action`. */
export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  email: string,
  password = TEST_PASSWORD,
) {
  await tapButton(page, action);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await tapButton(page, action);
}

/** Waits for the code screen, and returns the last e-mail that the development mailer printed. */
export async function readMagicEmail(page: Page, server: ApiServer) {
  await expect(getHeading(page, 'Check your inbox')).toBeVisible();
  const [, link, code] = [...server.getOutput().matchAll(MAGIC_EMAIL_PATTERN)].at(-1)!;
  return { link: link!, code: code! };
}

/** Starts from Welcome. */
export async function requestMagicEmail(page: Page, server: ApiServer, email: string) {
  await tapButton(page, 'Sign in');
  await getField(page, 'E-mail').fill(email);
  await tapButton(page, 'E-mail me a magic link');
  return readMagicEmail(page, server);
}

/** Opens the landing page and follows its button, which launches the app. */
export async function followMagicLink(page: Page, link: string) {
  await page.goto(link);
  await page.getByRole('link', { name: 'Open Swingtag' }).tap();
}

export async function pickAvatar(page: Page) {
  await tapButton(page, 'Add profile photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(getDemoAssetPath('avatars/red-suit.jpg'));
  await expect(page.getByRole('button', { name: 'Change profile photo' })).toBeEnabled();
}

export async function openSettings(page: Page) {
  await openTab(page, 'Profile');
  await tapButton(page, 'Settings');
}

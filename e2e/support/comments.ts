import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ApiClient, TestUser } from './apiClient';
import { startTouch } from './touch';

// Covers a whole recording, and the browser's conversion of it to AAC.
const PREVIEW_TIMEOUT_MS = 120_000;

export function postComment(api: ApiClient, author: TestUser, lookId: string, body: string) {
  const request = { id: randomUUID(), kind: 'text', body };
  return api.sendRequest(author, 'POST', `/looks/${lookId}/comments`, request);
}

export async function openComments(page: Page) {
  await page.getByRole('button', { name: /^Comments/ }).tap();
  const composer = page.getByRole('textbox', { name: 'Write a comment' });
  await expect(composer).toBeInViewport({ ratio: 1 });
  // Hovering waits until the sheet has stopped moving.
  await composer.hover();
}

export async function sendComment(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

export async function waitForClipPreview(page: Page) {
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible({
    timeout: PREVIEW_TIMEOUT_MS,
  });
}

export async function holdMicrophone(page: Page) {
  const recordButton = page.getByRole('button', { name: 'Record a voice clip' });
  await expect(recordButton).toBeEnabled();
  return startTouch(recordButton);
}

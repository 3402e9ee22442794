import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Conversation, Message } from '../../src/types/api.generated';
import type { ApiClient, TestUser } from './apiClient';
import { openTab } from './controls';

export async function sendApiMessage(
  api: ApiClient,
  sender: TestUser,
  recipient: TestUser,
  content: { body: string } | { kind: 'look'; lookId: string },
) {
  const { id } = await api.sendRequest<Conversation>(sender, 'POST', '/conversations', {
    userId: recipient.id,
  });
  return api.sendRequest<Message>(sender, 'POST', `/conversations/${id}/messages`, {
    id: randomUUID(),
    kind: 'text',
    ...content,
  });
}

export async function openConversation(page: Page, handle: string) {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: new RegExp(`^@?${handle} `) }).tap();
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

export function getReceivedText(page: Page, body: string) {
  return page.getByRole('button', { name: body, exact: true });
}

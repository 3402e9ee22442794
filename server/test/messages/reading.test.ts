import { expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import {
  countUnreadConversations,
  createTestConversation,
  listConversations,
  listMessages,
  sendTestMessage,
} from '../support/messages.js';
import { db } from '../support/server.js';

function postRead(user, conversationId, lastMessageId?: string) {
  return user.api.post(`/conversations/${conversationId}/read`).query({ lastMessageId });
}

it("marks received messages as read, and leaves the reader's own unread", async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  await sendTestMessage(sender, conversationId);
  await sendTestMessage(recipient, conversationId);

  await postRead(recipient, conversationId).expect(204);

  expect(await listMessages(sender, conversationId)).toMatchObject([
    { senderId: recipient.id, readAt: null },
    { senderId: sender.id, readAt: expect.any(String) },
  ]);
  expect(await countUnreadConversations(recipient)).toBe(0);
  expect(await countUnreadConversations(sender)).toBe(1);
});

it('leaves messages after lastMessageId unread', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const firstMessage = await sendTestMessage(sender, conversationId);
  await sendTestMessage(sender, conversationId);

  await postRead(recipient, conversationId, firstMessage.id).expect(204);

  expect(await listConversations(recipient)).toMatchObject([{ unreadCount: 1 }]);
  expect(await countUnreadConversations(recipient)).toBe(1);
});

it('refuses a lastMessageId from another conversation', async () => {
  const { sender, conversationId } = await createTestConversation();
  const otherThread = await createTestConversation({ sender });
  const otherMessage = await sendTestMessage(sender, otherThread.conversationId);

  expectError(await postRead(sender, conversationId, otherMessage.id), 404, 'not_found');
});

it('accepts a read of an empty conversation', async () => {
  const { recipient, conversationId } = await createTestConversation();

  expect((await postRead(recipient, conversationId)).status).toBe(204);
});

it('keeps a conversation unread when its recipient sends without reading', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  await sendTestMessage(sender, conversationId);

  await sendTestMessage(recipient, conversationId);

  expect(await countUnreadConversations(recipient)).toBe(1);
});

it('does not count a message that a moderator has hidden', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const { id } = await sendTestMessage(sender, conversationId);

  await db.updateTable('messages').set({ status: 'hidden' }).where('id', '=', id).execute();

  expect(await countUnreadConversations(recipient)).toBe(0);
  expect(await listConversations(recipient)).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
});

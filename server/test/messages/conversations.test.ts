import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import {
  countUnreadConversations,
  createTestConversation,
  listConversations,
  listMessages,
  sendTestMessage,
} from '../support/messages.js';
import { db } from '../support/server.js';
import { createTestUser, createTestUsers, setUserStatus } from '../support/users.js';

describe('POST /conversations', () => {
  it('gives two users who open it at once the same conversation', async () => {
    const [mia, lena] = await createTestUsers(2);

    const [firstThread, secondThread] = await Promise.all([
      createTestConversation({ sender: mia, recipient: lena }),
      createTestConversation({ sender: lena, recipient: mia }),
    ]);

    expect(firstThread.conversationId).toBe(secondThread.conversationId);
  });

  it('refuses a conversation with oneself', async () => {
    const user = await createTestUser();

    const response = await user.api.post('/conversations').send({ userId: user.id.toUpperCase() });

    expectFieldError(response, 'userId');
  });

  it('responds with 404 for an unknown user', async () => {
    const user = await createTestUser();

    const response = await user.api.post('/conversations').send({ userId: randomUUID() });

    expectError(response, 404, 'not_found');
  });
});

describe('GET /conversations', () => {
  it('omits a conversation that has no message', async () => {
    const { sender, recipient } = await createTestConversation();

    expect(await listConversations(sender)).toEqual([]);
    expect(await listConversations(recipient)).toEqual([]);
  });

  it('shows each participant the other user, the last message and their unread count', async () => {
    const { sender, recipient, conversationId } = await createTestConversation();
    await sendTestMessage(sender, conversationId);

    const lastMessage = await sendTestMessage(sender, conversationId, { body: 'Second' });

    expect(await listConversations(recipient)).toMatchObject([
      { id: conversationId, user: { id: sender.id }, lastMessage, unreadCount: 2, canSend: true },
    ]);
    expect(await listConversations(sender)).toMatchObject([
      { user: { id: recipient.id }, lastMessage, unreadCount: 0 },
    ]);
  });

  it('pages by the most recent message', async () => {
    const { recipient, ...firstThread } = await createTestConversation();
    const secondThread = await createTestConversation({ recipient });
    await sendTestMessage(firstThread.sender, firstThread.conversationId);
    await sendTestMessage(secondThread.sender, secondThread.conversationId);
    await sendTestMessage(recipient, firstThread.conversationId);

    const { body: firstPage } = await recipient.api.get('/conversations').query({ limit: 1 });
    const { body: secondPage } = await recipient.api
      .get('/conversations')
      .query({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: firstThread.conversationId }]);
    expect(secondPage).toMatchObject({
      items: [{ id: secondThread.conversationId }],
      nextCursor: null,
    });
  });

  it('stops counting unread messages at 100', async () => {
    const { sender, recipient, conversationId } = await createTestConversation();
    const row = { conversationId, senderId: sender.id, kind: 'text', body: 'Hello' } as const;
    const rows = Array.from({ length: 100 }, () => ({ id: randomUUID(), ...row }));
    await db.insertInto('messages').values(rows).execute();

    await sendTestMessage(sender, conversationId);

    expect(await listConversations(recipient)).toMatchObject([{ unreadCount: 100 }]);
  });

  it('keeps a conversation with a deleted user, without their name or messages', async () => {
    const { sender, recipient, conversationId } = await createTestConversation();
    const ownMessage = await sendTestMessage(recipient, conversationId);
    await sendTestMessage(sender, conversationId);

    await setUserStatus(sender, 'deleted');

    expect(await listConversations(recipient)).toMatchObject([
      { user: { handle: 'deleted user' }, canSend: false, lastMessage: ownMessage, unreadCount: 0 },
    ]);
    expect(await listMessages(recipient, conversationId)).toEqual([ownMessage]);
    expect(await countUnreadConversations(recipient)).toBe(0);
  });
});

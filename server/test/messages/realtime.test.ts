import { expect, it } from 'vitest';
import { createTestLook } from '../support/looks.js';
import { createTestConversation, joinConversation, sendTestMessage } from '../support/messages.js';
import { startServerInstance } from '../support/server.js';
import {
  collectEvents,
  connectSocket,
  waitForEvent,
  waitForPendingEvents,
} from '../support/sockets.js';
import { createTestUser, insertBlock } from '../support/users.js';

it('emits a message to both participants, also outside the room', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const senderEvent = waitForEvent(await connectSocket(sender), 'message:new');
  const recipientEvent = waitForEvent(await connectSocket(recipient), 'message:new');

  const message = await sendTestMessage(sender, conversationId);

  expect(await senderEvent).toEqual(message);
  expect(await recipientEvent).toEqual(message);
});

it.each([
  ['a short message', 'Hello'],
  ['2,000 family emoji', '👨‍👩‍👧‍👦'.repeat(2000)],
])('passes %s between two server instances', async (_description, body) => {
  const secondInstance = await startServerInstance();
  const { sender, recipient, conversationId } = await createTestConversation();
  const { socket } = await joinConversation(recipient, conversationId, secondInstance.url);
  const event = waitForEvent(socket, 'message:new');

  const message = await sendTestMessage(sender, conversationId, { body });

  expect(await event).toEqual(message);
});

it('omits a shared look from the event of a recipient who blocked its creator', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const creator = await createTestUser();
  const { id: lookId } = await createTestLook(creator);
  await insertBlock(recipient, creator);
  const event = waitForEvent(await connectSocket(recipient), 'message:new');

  const message = await sendTestMessage(sender, conversationId, { kind: 'look', lookId });

  expect(message.look.id).toBe(lookId);
  expect(await event).toEqual({ ...message, look: null });
});

it("emits message:read to the room and to the reader's other devices", async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const message = await sendTestMessage(sender, conversationId);
  const { socket } = await joinConversation(sender, conversationId);
  const senderEvent = waitForEvent(socket, 'message:read');
  const readerEvent = waitForEvent(await connectSocket(recipient), 'message:read');

  await recipient.api.post(`/conversations/${conversationId}/read`).expect(204);

  const expectedReceipt = { conversationId, readerId: recipient.id, readUntil: message.createdAt };
  expect(await senderEvent).toMatchObject(expectedReceipt);
  expect(await readerEvent).toMatchObject(expectedReceipt);
});

it('emits no message:read to a socket that left the room', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  await sendTestMessage(sender, conversationId);
  const { socket } = await joinConversation(sender, conversationId);
  await socket.emitWithAck('conversation:leave', { conversationId });
  const receipts = collectEvents(socket, 'message:read');

  await recipient.api.post(`/conversations/${conversationId}/read`).expect(204);

  await waitForPendingEvents(socket);
  expect(receipts).toEqual([]);
});

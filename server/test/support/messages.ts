import { randomUUID } from 'node:crypto';
import { connectSocket } from './sockets.js';
import { createTestUser, type TestUser } from './users.js';

/** Opens a conversation between two users, who are new unless given. */
export async function createTestConversation(
  users: { sender?: TestUser; recipient?: TestUser } = {},
) {
  const sender = users.sender ?? (await createTestUser());
  const recipient = users.recipient ?? (await createTestUser());
  const response = await sender.api
    .post('/conversations')
    .send({ userId: recipient.id })
    .expect(200);
  return { sender, recipient, conversationId: response.body.id };
}

/** Returns the pending request, so that a test can expect a refusal. */
export function postMessage(user: Pick<TestUser, 'api'>, conversationId: string, fields = {}) {
  return user.api
    .post(`/conversations/${conversationId}/messages`)
    .send({ id: randomUUID(), kind: 'text', body: 'Hello', ...fields });
}

export async function sendTestMessage(...postArguments: Parameters<typeof postMessage>) {
  const response = await postMessage(...postArguments).expect(201);
  return response.body;
}

export async function listMessages(user: TestUser, conversationId: string) {
  const response = await user.api.get(`/conversations/${conversationId}/messages`).expect(200);
  return response.body.items;
}

export async function listConversations(user: TestUser) {
  const response = await user.api.get('/conversations').expect(200);
  return response.body.items;
}

export async function countUnreadConversations(user: TestUser) {
  const response = await user.api.get('/me/unread-conversations').expect(200);
  return response.body.count;
}

export async function joinConversation(user: TestUser, conversationId: string, url?: string) {
  const socket = await connectSocket(user, url);
  const acknowledgement = await socket.emitWithAck('conversation:join', { conversationId });
  return { socket, acknowledgement };
}

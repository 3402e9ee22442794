import { describe, expect, it } from 'vitest';
import { lockUsers } from '../../src/users/queries.js';
import { expectError } from '../support/assertions.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { buildVoiceFields } from '../support/media.js';
import {
  countUnreadConversations,
  createTestConversation,
  joinConversation,
  listConversations,
  postMessage,
  sendTestMessage,
} from '../support/messages.js';
import { api, db } from '../support/server.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import {
  createTestModerator,
  createTestUser,
  insertBlock,
  setUserStatus,
} from '../support/users.js';

describe('a third user', () => {
  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['post', '/read'],
  ])('gets 404 from %s /conversations/:id%s', async (method, suffix) => {
    const { sender, conversationId } = await createTestConversation();
    await sendTestMessage(sender, conversationId);
    const thirdUser = await createTestModerator();

    const response = await thirdUser.api[method](`/conversations/${conversationId}${suffix}`);

    expectError(response, 404, 'not_found');
  });

  it('cannot send to the conversation', async () => {
    const { conversationId } = await createTestConversation();

    expectError(await postMessage(await createTestUser(), conversationId), 404, 'not_found');
  });

  it('cannot join its room', async () => {
    const { conversationId } = await createTestConversation();

    const { acknowledgement } = await joinConversation(await createTestUser(), conversationId);

    expect(acknowledgement).toMatchObject({ ok: false, error: { code: 'not_found' } });
  });

  it('cannot fetch its audio, with or without a session', async () => {
    const { sender, conversationId } = await createTestConversation();
    const voiceFields = await buildVoiceFields(sender);
    const { audioUrl } = await sendTestMessage(sender, conversationId, voiceFields);
    const thirdUser = await createTestUser();

    expectError(await thirdUser.api.get(audioUrl), 404, 'not_found');
    expectError(await api.get(audioUrl), 401, 'session_invalid');
  });
});

describe.each(['sender', 'recipient'])('after a block by the %s', (blockerRole) => {
  async function createBlockedConversation() {
    const conversation = await createTestConversation();
    const { sender, recipient } = conversation;
    await sendTestMessage(recipient, conversation.conversationId);
    await (blockerRole === 'sender'
      ? insertBlock(sender, recipient)
      : insertBlock(recipient, sender));
    return conversation;
  }

  it('refuses a message with 403 and message:refused', async () => {
    const { sender, conversationId } = await createBlockedConversation();
    const refusal = waitForEvent(await connectSocket(sender), 'message:refused');

    const response = await postMessage(sender, conversationId);

    expectError(response, 403, 'user_blocked');
    expect(await refusal).toMatchObject({ conversationId });
  });

  it('refuses to open the conversation', async () => {
    const { sender, recipient } = await createBlockedConversation();

    const response = await sender.api.post('/conversations').send({ userId: recipient.id });

    expectError(response, 403, 'user_blocked');
  });

  it('hides the conversation, its messages and its unread count', async () => {
    const { sender, conversationId } = await createBlockedConversation();

    expect(await listConversations(sender)).toEqual([]);
    expect(await countUnreadConversations(sender)).toBe(0);
    await sender.api.get(`/conversations/${conversationId}/messages`).expect(404);
  });

  it('refuses to join the room', async () => {
    const { sender, conversationId } = await createBlockedConversation();

    const { acknowledgement } = await joinConversation(sender, conversationId);

    expect(acknowledgement.ok).toBe(false);
  });
});

it('refuses a message that arrives while a block is being committed', async () => {
  const { sender, recipient, conversationId } = await createTestConversation();
  const transaction = await db.startTransaction().execute();
  await lockUsers(transaction, [sender.id, recipient.id]);
  await transaction
    .insertInto('blocks')
    .values({ blockerId: recipient.id, blockedId: sender.id })
    .execute();

  const response = Promise.resolve(postMessage(sender, conversationId));
  await waitForBlockedQuery();
  await transaction.commit().execute();

  expectError(await response, 403, 'user_blocked');
});

it.each(['suspended', 'deleted'] as const)('refuses a message to a %s user', async (status) => {
  const { sender, recipient, conversationId } = await createTestConversation();
  await setUserStatus(recipient, status);

  expectError(await postMessage(sender, conversationId), 404, 'not_found');
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { sendNotification } from '../../src/notifications/service.js';
import { expectFieldError } from '../support/assertions.js';
import { createTestConversation, sendTestMessage } from '../support/messages.js';
import { context, db, listPushPayloads, startServerInstance } from '../support/server.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createApiClient, createTestUser, createTestUsers, insertBlock } from '../support/users.js';

const TARGETS = [
  { kind: 'message', conversationId: randomUUID() },
  { kind: 'comment', lookId: randomUUID(), commentId: randomUUID() },
  { kind: 'follower' },
] as const;

async function sendEveryKind(actor, recipient) {
  for (const target of TARGETS) {
    await sendNotification(context, {
      actorId: actor.id,
      recipientId: recipient.id,
      body: 'Hi',
      target,
    });
  }
}

describe('notifications', () => {
  it('delivers a message notification to the recipient only', async () => {
    const { sender, recipient, conversationId } = await createTestConversation();
    const event = waitForEvent(await connectSocket(recipient), 'notification:new');

    await sendTestMessage(sender, conversationId, { body: 'Love the coat' });

    expect(await event).toMatchObject({
      title: `@${sender.handle}`,
      body: 'Love the coat',
      actor: { id: sender.id },
      target: { kind: 'message', conversationId },
    });
    expect(listPushPayloads(sender)).toEqual([]);
  });

  it('truncates a long body between characters', async () => {
    const { sender, recipient, conversationId } = await createTestConversation();

    await sendTestMessage(sender, conversationId, { body: '👍🏽'.repeat(121) });

    expect(listPushPayloads(recipient)).toMatchObject([{ body: `${'👍🏽'.repeat(120)}…` }]);
  });

  it.each([
    ['messages', ['comment', 'follower']],
    ['comments', ['message', 'follower']],
    ['followers', ['message', 'comment']],
  ])('sends only the other kinds when %s is off', async (setting, expectedKinds) => {
    const [actor, recipient] = await createTestUsers(2);
    const settings = { messages: true, comments: true, followers: true, [setting]: false };
    const response = await recipient.api.put('/me/notification-settings').send(settings);

    await sendEveryKind(actor, recipient);

    expect(response.body.notificationSettings).toEqual(settings);
    expect(listPushPayloads(recipient).map(({ target }) => target.kind)).toEqual(expectedKinds);
  });

  it('sends nothing across a block, in either direction', async () => {
    const [blocker, blocked] = await createTestUsers(2);
    await insertBlock(blocker, blocked);

    await sendEveryKind(blocker, blocked);
    await sendEveryKind(blocked, blocker);

    expect([...listPushPayloads(blocker), ...listPushPayloads(blocked)]).toEqual([]);
  });

  it("sends nothing for a user's own action", async () => {
    const user = await createTestUser();

    await sendEveryKind(user, user);

    expect(listPushPayloads(user)).toEqual([]);
  });

  it('logs a PushService failure and still accepts the message', async () => {
    const pushService = {
      register: vi.fn(),
      send: vi.fn().mockRejectedValue(new Error('Timeout')),
    };
    const instance = await startServerInstance({ pushService });
    const logError = vi.spyOn(instance.context.logger, 'error').mockReturnValue();
    const { sender, conversationId } = await createTestConversation();

    await sendTestMessage({ api: createApiClient(sender.token, instance.url) }, conversationId);

    expect(logError).toHaveBeenCalledOnce();
  });
});

describe('PUT /me/push-token', () => {
  function putPushToken(user, token) {
    return user.api.put('/me/push-token').send({ token, platform: 'ios' });
  }

  function listTokenOwners(token) {
    return db.selectFrom('pushTokens').select('userId').where('token', '=', token).execute();
  }

  it('moves a device token to the user who registered it last', async () => {
    const [firstUser, secondUser] = await createTestUsers(2);
    await putPushToken(firstUser, 'shared-device').expect(204);

    await putPushToken(secondUser, 'shared-device').expect(204);

    expect(await listTokenOwners('shared-device')).toEqual([{ userId: secondUser.id }]);
  });

  it('revokes the token on sign-out', async () => {
    const user = await createTestUser();
    await putPushToken(user, 'own-device').expect(204);

    await user.api.post('/auth/logout').expect(204);

    expect(await listTokenOwners('own-device')).toEqual([]);
  });

  it('refuses a token over 512 characters', async () => {
    expectFieldError(await putPushToken(await createTestUser(), 'a'.repeat(513)), 'token');
  });
});

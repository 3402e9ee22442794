import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { createTestLook, getFeedLookIds } from '../support/looks.js';
import { createTestConversation, listConversations, postMessage } from '../support/messages.js';
import { blockUser } from '../support/safety.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { createTestUser, createTestUsers, getProfile, insertFollow } from '../support/users.js';

const RACE_REPEAT_COUNT = 10;
const NO_FOLLOWS = { followerCount: 0, followingCount: 0 };

async function listBlockedIds(user) {
  const response = await user.api.get('/me/blocks').expect(200);
  return response.body.items.map(({ id }) => id);
}

describe('blocking', () => {
  it('removes the follows in both directions', async () => {
    const [blocker, blocked] = await createTestUsers(2);
    await insertFollow(blocker, blocked);
    await insertFollow(blocked, blocker);

    await blockUser(blocker, blocked);

    expect(await getProfile(blocker, blocker.id)).toMatchObject(NO_FOLLOWS);
    expect(await getProfile(blocker, blocked.id)).toMatchObject({ ...NO_FOLLOWS, isBlocked: true });
  });

  it('lists each blocked user once, to the blocker only', async () => {
    const [blocker, blocked] = await createTestUsers(2);

    await blockUser(blocker, blocked);
    await blockUser(blocker, blocked);

    expect(await listBlockedIds(blocker)).toEqual([blocked.id]);
    expect(await listBlockedIds(blocked)).toEqual([]);
  });

  it('omits a deleted account from the list', async () => {
    const [blocker, blocked] = await createTestUsers(2);
    await blockUser(blocker, blocked);

    await blocked.api.delete('/me').expect(204);

    expect(await listBlockedIds(blocker)).toEqual([]);
  });

  it('emits user:unavailable to both users', async () => {
    const [blocker, blocked] = await createTestUsers(2);
    const sockets = [await connectSocket(blocker), await connectSocket(blocked)];
    const events = Promise.all(sockets.map((socket) => waitForEvent(socket, 'user:unavailable')));

    await blockUser(blocker, blocked);

    expect(await events).toEqual([{ userId: blocked.id }, { userId: blocker.id }]);
  });

  it("refuses the user's own id", async () => {
    const user = await createTestUser();

    expectError(await user.api.put(`/users/${user.id}/block`), 403, 'forbidden');
  });

  it('refuses an unknown id', async () => {
    const user = await createTestUser();

    expectError(await user.api.put(`/users/${randomUUID()}/block`), 404, 'not_found');
  });
});

describe('unblocking', () => {
  it("restores the user's looks to the feed", async () => {
    const [blocker, blocked] = await createTestUsers(2);
    const look = await createTestLook(blocked);
    await blockUser(blocker, blocked);

    await blocker.api.delete(`/users/${blocked.id}/block`).expect(204);

    expect(await getFeedLookIds(blocker)).toContain(look.id);
  });

  it("keeps the other user's block", async () => {
    const [firstUser, secondUser] = await createTestUsers(2);
    await blockUser(firstUser, secondUser);
    await blockUser(secondUser, firstUser);

    await firstUser.api.delete(`/users/${secondUser.id}/block`).expect(204);

    expectError(await firstUser.api.get(`/users/${secondUser.id}`), 404, 'not_found');
  });
});

describe('a request that races a block', () => {
  it('leaves no follow', { repeats: RACE_REPEAT_COUNT }, async () => {
    const [blocker, blocked] = await createTestUsers(2);

    const [followResponse] = await Promise.all([
      blocked.api.put(`/users/${blocker.id}/follow`),
      blockUser(blocker, blocked),
      blocker.api.put(`/users/${blocked.id}/follow`),
    ]);

    expect(followResponse.status).toBeLessThan(500);
    expect(await getProfile(blocker, blocker.id)).toMatchObject(NO_FOLLOWS);
  });

  it('leaves no visible message', { repeats: RACE_REPEAT_COUNT }, async () => {
    const { sender, recipient, conversationId } = await createTestConversation();

    const [messageResponse] = await Promise.all([
      postMessage(sender, conversationId),
      blockUser(recipient, sender),
    ]);

    expect(messageResponse.status).toBeOneOf([201, 403]);
    expect(await listConversations(recipient)).toEqual([]);
    await recipient.api.get(`/conversations/${conversationId}/messages`).expect(404);
  });
});

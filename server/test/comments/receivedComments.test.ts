import { describe, expect, it } from 'vitest';
import {
  createCommentThread,
  createTestComment,
  createTestVoiceComment,
} from '../support/comments.js';
import { listPushPayloads } from '../support/server.js';
import { insertBlock } from '../support/users.js';

async function getReceivedComments(user) {
  const response = await user.api.get('/me/received-comments').expect(200);
  return response.body;
}

function getNotificationBodies(user) {
  return listPushPayloads(user).map(({ body }) => body);
}

describe('GET /me/received-comments', () => {
  it("lists others' comments on the viewer's look, with its thumbnail", async () => {
    const { creator, author, look } = await createCommentThread();
    const { id } = await createTestComment(author, look.id);
    await createTestComment(creator, look.id);

    const expectedLook = { id: look.id, thumbnailUrl: look.photos[0].thumbnailUrl };
    expect(await getReceivedComments(creator)).toMatchObject({
      items: [{ id, readAt: null, look: expectedLook }],
      unreadCount: 1,
    });
  });

  it("lists a reply to the viewer on another creator's look", async () => {
    const { author, reader, lookId } = await createCommentThread();
    const question = await createTestComment(reader, lookId);
    const reply = await createTestComment(author, lookId, { replyToCommentId: question.id });

    expect((await getReceivedComments(reader)).items).toMatchObject([reply]);
  });

  it('lists a reply to the creator once', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(creator, lookId);
    await createTestComment(author, lookId, { replyToCommentId: id });

    expect((await getReceivedComments(creator)).items).toHaveLength(1);
  });

  it('counts a comment as read once its recipient has replied to it', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    await createTestComment(author, lookId);

    await createTestComment(creator, lookId, { replyToCommentId: id });

    expect((await getReceivedComments(creator)).unreadCount).toBe(1);
  });

  it('counts only what arrived after the list was marked as read', async () => {
    const { creator, author, lookId } = await createCommentThread();
    await createTestComment(author, lookId);

    await creator.api.post('/me/received-comments/read').expect(204);
    await createTestComment(author, lookId);

    expect(await getReceivedComments(creator)).toMatchObject({
      items: [{ readAt: null }, { readAt: expect.any(String) }],
      unreadCount: 1,
    });
  });

  it.each([
    ['a deleted comment', ({ author }, id) => author.api.delete(`/comments/${id}`).expect(204)],
    ["a blocked user's comment", ({ creator, author }) => insertBlock(creator, author)],
  ])('omits %s from items and unreadCount', async (_description, hideComment) => {
    const thread = await createCommentThread();
    const { id } = await createTestComment(thread.author, thread.lookId);

    await hideComment(thread, id);

    expect(await getReceivedComments(thread.creator)).toMatchObject({ items: [], unreadCount: 0 });
  });
});

describe('comment notifications', () => {
  it('go to the creator and to the quoted author', async () => {
    const { creator, author, reader, lookId } = await createCommentThread();
    const { id } = await createTestVoiceComment(reader, lookId);
    await createTestComment(author, lookId, { body: 'Agreed', replyToCommentId: id });

    expect(getNotificationBodies(creator)).toEqual(['Left a voice comment', 'Commented: Agreed']);
    expect(getNotificationBodies(reader)).toEqual(['Replied: Agreed']);
  });

  it('are not repeated by a retry', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);

    await createTestComment(author, lookId, { id });

    expect(getNotificationBodies(creator)).toHaveLength(1);
  });
});

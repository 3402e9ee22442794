import { describe, expect, it } from 'vitest';
import { createCommentThread, createTestComment } from '../support/comments.js';
import { createTestLook } from '../support/looks.js';
import { serverUrl, startServerInstance } from '../support/server.js';
import {
  collectEvents,
  connectSocket,
  waitForEvent,
  waitForPendingEvents,
} from '../support/sockets.js';
import { insertBlock } from '../support/users.js';

async function joinLook(user, lookId, url = serverUrl) {
  const socket = await connectSocket(user, url);
  expect(await socket.emitWithAck('look:join', { lookId })).toEqual({ ok: true });
  return socket;
}

async function collectNewComments(socket, runAction) {
  await waitForPendingEvents(socket);
  const comments = collectEvents(socket, 'comment:new');
  await runAction();
  await waitForPendingEvents(socket);
  return comments;
}

describe('look:join', () => {
  it('is refused for a look that the user may not see', async () => {
    const { creator, reader, lookId } = await createCommentThread();
    await insertBlock(creator, reader);
    const socket = await connectSocket(reader);

    expect(await socket.emitWithAck('look:join', { lookId })).toMatchObject({
      ok: false,
      error: { code: 'not_found' },
    });
  });
});

describe('comment:new', () => {
  it("reaches another instance, even past PostgreSQL's 8 KB notification limit", async () => {
    const { author, reader, lookId } = await createCommentThread();
    const socket = await joinLook(reader, lookId, (await startServerInstance()).url);
    const event = waitForEvent(socket, 'comment:new');

    const comment = await createTestComment(author, lookId, { body: '👨‍👩‍👧‍👦'.repeat(500) });

    expect(await event).toEqual(comment);
  });

  it.each([
    ['in', joinLook],
    ['outside', (user) => connectSocket(user)],
  ])("reaches the creator once %s the look's room", async (_description, openSocket) => {
    const { creator, author, lookId } = await createCommentThread();
    const socket = await openSocket(creator, lookId);

    expect(await collectNewComments(socket, () => createTestComment(author, lookId))).toHaveLength(
      1,
    );
  });

  it('stops after look:leave', async () => {
    const { author, reader, lookId } = await createCommentThread();
    const socket = await joinLook(reader, lookId);

    await socket.emitWithAck('look:leave', { lookId });

    expect(await collectNewComments(socket, () => createTestComment(author, lookId))).toEqual([]);
  });

  it("does not reach another look's room", async () => {
    const { author, reader, lookId } = await createCommentThread();
    const socket = await joinLook(reader, (await createTestLook()).id);

    expect(await collectNewComments(socket, () => createTestComment(author, lookId))).toEqual([]);
  });

  it.each(['author', 'creator'])(
    'skips a reader whom the %s blocked after the join',
    async (role) => {
      const thread = await createCommentThread();
      const socket = await joinLook(thread.reader, thread.lookId);

      await insertBlock(thread[role], thread.reader);

      expect(
        await collectNewComments(socket, () => createTestComment(thread.author, thread.lookId)),
      ).toEqual([]);
    },
  );

  it('omits the quote for a reader who blocked its author', async () => {
    const { creator, author, reader, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    await insertBlock(reader, author);
    const socket = await joinLook(reader, lookId);

    const comments = await collectNewComments(socket, () =>
      createTestComment(creator, lookId, { replyToCommentId: id }),
    );

    expect(comments).toMatchObject([{ author: { id: creator.id }, replyTo: null }]);
  });
});

describe('comment:deleted', () => {
  it("reaches the look's room", async () => {
    const { author, reader, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    const event = waitForEvent(await joinLook(reader, lookId), 'comment:deleted');

    await author.api.delete(`/comments/${id}`).expect(204);

    expect(await event).toEqual({ lookId, commentId: id });
  });
});

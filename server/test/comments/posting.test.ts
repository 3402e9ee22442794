import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/assertions.js';
import {
  createCommentThread,
  createTestComment,
  createTestVoiceComment,
  getCommentPage,
  postComment,
} from '../support/comments.js';
import { createTestLook, getLook, hideLook } from '../support/looks.js';
import { buildVoiceFields } from '../support/media.js';
import { consumeRateLimit } from '../support/rateLimits.js';
import { api } from '../support/server.js';
import { insertBlock } from '../support/users.js';

describe('POST /looks/:id/comments', () => {
  it('stores trimmed text as typed', async () => {
    const { author, lookId } = await createCommentThread();

    const comment = await createTestComment(author, lookId, { body: '  <b>Love</b> it & you\n' });

    expect(comment).toMatchObject({ body: '<b>Love</b> it & you', author: { id: author.id } });
  });

  it("increments the look's commentCount", async () => {
    const { author, lookId } = await createCommentThread();

    await createTestComment(author, lookId);

    expect(await getLook(author, lookId)).toMatchObject({ commentCount: 1 });
  });

  it('counts a family emoji as one character', async () => {
    const { author, lookId } = await createCommentThread();
    const body = '👨‍👩‍👧‍👦'.repeat(500);

    expect(await createTestComment(author, lookId, { body })).toMatchObject({ body });
  });

  it.each([
    ['only whitespace', ' \n '],
    ['501 characters', 'a'.repeat(501)],
    ['a NUL character', 'a\0b'],
  ])('refuses a body with %s', async (_description, body) => {
    const { author, lookId } = await createCommentThread();

    expectFieldError(await postComment(author, lookId, { body }), 'body');
  });

  it('gives a voice comment the measured duration, its waveform and seekable audio', async () => {
    const { author, lookId } = await createCommentThread();
    const waveform = Array.from({ length: 40 }, (_, index) => index);

    const comment = await createTestVoiceComment(author, lookId, { waveform, durationSec: 42 });

    expect(comment).toMatchObject({ kind: 'voice', body: null, durationSec: 3, waveform });
    await api.get(comment.audioUrl).set('Range', 'bytes=0-99').expect(206);
  });

  it("refuses another user's clip", async () => {
    const { author, reader, lookId } = await createCommentThread();

    const response = await postComment(author, lookId, await buildVoiceFields(reader));

    expectError(response, 409, 'media_expired');
  });

  it('posts once when the same request arrives concurrently', async () => {
    const { author, lookId } = await createCommentThread();
    const request = { id: randomUUID(), ...(await buildVoiceFields(author)) };

    await Promise.all(Array.from({ length: 5 }, () => createTestComment(author, lookId, request)));

    expect(await getCommentPage(author, lookId)).toMatchObject({
      items: [{ id: request.id }],
      commentCount: 1,
    });
  });

  it("refuses the id of another user's comment", async () => {
    const { author, reader, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);

    expectError(await postComment(reader, lookId, { id }), 409, 'id_conflict');
  });

  it('refuses the 61st comment in a minute', async () => {
    const { author, lookId } = await createCommentThread();
    await createTestComment(author, lookId);
    await consumeRateLimit('commentsAndMessages', author.id, 59);

    expectError(await postComment(author, lookId), 429, 'rate_limited');
  });

  it('returns the first result to a retry past the rate limit', async () => {
    const { author, lookId } = await createCommentThread();
    const comment = await createTestComment(author, lookId);
    await consumeRateLimit('commentsAndMessages', author.id, 59);

    expect(await createTestComment(author, lookId, { id: comment.id })).toEqual(comment);
  });

  it('refuses a user whom the creator blocked', async () => {
    const { creator, author, lookId } = await createCommentThread();
    await insertBlock(creator, author);

    expectError(await postComment(author, lookId), 404, 'not_found');
  });

  it('refuses even the creator while the look is hidden', async () => {
    const { creator, lookId } = await createCommentThread();
    await hideLook(lookId);

    expectError(await postComment(creator, lookId), 403, 'forbidden');
  });
});

describe('a reply', () => {
  it('quotes the comment that it answers', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId, { body: 'True to size?' });

    const reply = await createTestComment(creator, lookId, { replyToCommentId: id });

    expect(reply.replyTo).toMatchObject({ id, body: 'True to size?', author: { id: author.id } });
  });

  it('is posted without a quote when that comment was deleted meanwhile', async () => {
    const { creator, author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, lookId);
    await author.api.delete(`/comments/${id}`).expect(204);

    const reply = await createTestComment(creator, lookId, { replyToCommentId: id });

    expect(reply.replyTo).toBeNull();
  });

  it('cannot quote a comment on another look', async () => {
    const { author, lookId } = await createCommentThread();
    const { id } = await createTestComment(author, (await createTestLook()).id);

    expectError(await postComment(author, lookId, { replyToCommentId: id }), 404, 'not_found');
  });
});
